import { TERM_NAMES } from "@local-job-map/core/rules/job-terms";
import { useLanguage } from "../../i18n/language";

/** Choices for categories, shifts and the like, in the person's language. */
export function useTermOptions() {
  const language = useLanguage();
  return <Term extends keyof typeof TERM_NAMES>(terms: readonly Term[]) =>
    terms.map((value) => ({ value, label: TERM_NAMES[value][language] }));
}
