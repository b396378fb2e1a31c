import { type Language, languageOf, type Phrase } from "@local-job-map/core/rules/language";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next, useTranslation } from "react-i18next";

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: languageOf(
    getLocales()
      .map(({ languageTag }) => languageTag)
      .join(),
  ),
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // React escapes text already, and a person's "{{name}}" must stay as typed.
  interpolation: { escapeValue: false, skipOnVariables: true },
  react: { useSuspense: false },
});

export const currentLanguage = (): Language => languageOf(i18n.language);

export function useLanguage(): Language {
  return languageOf(useTranslation().i18n.language);
}

/** Picks from a phrase that core supplies, such as a category's name or a refusal. */
export function usePhrase(): (phrase: Phrase) => string {
  const language = useLanguage();
  return (phrase) => phrase[language];
}
