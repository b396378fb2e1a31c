import type { Language } from "@local-job-map/core/rules/language";

export function setPageLanguage(language: Language): void {
  document.documentElement.lang = language;
}

export function reloadPage(): void {
  location.reload();
}
