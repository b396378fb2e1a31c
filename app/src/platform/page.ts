import type { Language } from "@local-job-map/core/rules/language";

/** Tells a screen reader which language the page is in. Only the web has a page. */
export function setPageLanguage(_language: Language): void {}

/** Starts the web app again from the server's newest release. A phone app has nothing to fetch. */
export function reloadPage(): void {}

/** Phones move a screen reader to a new screen by themselves. */
export function focusNewScreen(): void {}
