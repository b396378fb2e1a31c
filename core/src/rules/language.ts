export const LANGUAGES = ["en", "es"] as const;
export type Language = (typeof LANGUAGES)[number];

/** One sentence in every language, so that a missing translation fails the type check. */
export type Phrase = Record<Language, string>;

/** The first language of ours in an Accept-Language header or a device's locale tag. */
export function languageOf(tags: string | undefined): Language {
  return /(?:^|,)\s*(en|es)\b/i.exec(tags ?? "")?.[1]?.toLowerCase() === "es" ? "es" : "en";
}
