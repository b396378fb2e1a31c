import type { Language } from "@local-job-map/core/rules/language";
import { setPageLanguage } from "../platform/page";
import { storage } from "../platform/storage";
import { currentLanguage, i18n } from "./language";

const KEY = "language";

/** Each in its own words, for someone who can't read the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", es: "Español" };

function show(language: Language) {
  setPageLanguage(language);
  if (language !== currentLanguage()) i18n.changeLanguage(language);
}

/** The device's language stands until a person chooses one. */
export async function restoreLanguage(): Promise<void> {
  show((await storage.read<Language>(KEY)) ?? currentLanguage());
}

export function chooseLanguage(language: Language): void {
  show(language);
  storage.write(KEY, language).catch(console.warn);
}
