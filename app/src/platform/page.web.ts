import type { Language } from "@local-job-map/core/rules/language";

export function setPageLanguage(language: Language): void {
  document.documentElement.lang = language;
}

export function reloadPage(): void {
  location.reload();
}

/** When the focused control has left with its screen, the keyboard and a screen reader start at the new heading. */
export function focusNewScreen(): void {
  const isShown = (element: HTMLElement) => element.offsetParent !== null;
  requestAnimationFrame(() => {
    if (document.activeElement instanceof HTMLElement && isShown(document.activeElement)) return;
    const heading = [...document.querySelectorAll("h1")].find(isShown);
    heading?.setAttribute("tabindex", "-1");
    heading?.focus({ preventScroll: true });
  });
}
