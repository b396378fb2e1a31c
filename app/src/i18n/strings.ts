import { LANGUAGES, type Phrase } from "@local-job-map/core/rules/language";
import { useTranslation } from "react-i18next";
import { i18n } from "./language";

type Phrases = Record<string, Phrase>;

type Placeholder<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}` ? Name | Placeholder<Rest> : never;

/** `jobs_one` and `jobs_other` are both asked for as `jobs`, with a `count`. */
type Key<All extends Phrases> = {
  [Name in keyof All & string]: Name extends `${infer Stem}_${"one" | "other"}` ? Stem : Name;
}[keyof All & string];

type ValueName<All extends Phrases, Name extends string> = Name extends keyof All
  ? Placeholder<All[Name]["en" | "es"]>
  : "count" | Placeholder<All[`${Name}_other`]["en" | "es"]>;

type Translate<All extends Phrases> = <Name extends Key<All>>(
  key: Name,
  ...values: [ValueName<All, Name>] extends [never] ? [] : [Record<ValueName<All, Name>, string | number>]
) => string;

/** Registers a feature's strings when its code loads, and returns the hook that gives its `t`. */
export function defineStrings<const All extends Phrases>(namespace: string, phrases: All): () => Translate<All> {
  for (const language of LANGUAGES) {
    const texts = Object.entries(phrases).map(([key, phrase]) => [key, phrase[language]]);
    i18n.addResourceBundle(language, namespace, Object.fromEntries(texts));
  }
  return function useStrings() {
    const t: unknown = useTranslation(namespace).t;
    return t as Translate<All>;
  };
}
