import type { Filters } from "@local-job-map/core/rules/filters";
import { TERM_NAMES } from "@local-job-map/core/rules/job-terms";
import { NO_EXPERIENCE } from "@local-job-map/core/rules/job-wording";
import { useFormat } from "../../../i18n/format";
import { useLanguage } from "../../../i18n/language";
import { useStrings } from "../strings";

/** Each part of the filters in words, or "" where it isn't set: a chip's label, and an alert's. */
export function useDescribeFilters() {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const names = (...terms: (keyof typeof TERM_NAMES | undefined)[]) =>
    terms.flatMap((term) => (term ? TERM_NAMES[term][language] : []));

  return ({
    text,
    commute,
    minPay,
    payType,
    maxMiles,
    categories = [],
    employmentType,
    shifts = [],
    noExperience,
  }: Filters) => {
    const least =
      minPay &&
      format.pay({ payType: minPay.unit === "hourly" ? "hourly" : "salaried", payMin: minPay.amount, payMax: null });
    return {
      text: text ? `“${text}”` : "",
      commute: commute ? `${t(commute.mode)}, ${format.minutes(commute.maxMinutes)}` : "",
      pay: [...(least ? [`${least}+`] : []), ...names(payType)].join(", "),
      maxMiles: maxMiles ? format.miles(maxMiles) : "",
      categories: names(...categories).join(", "),
      hours: names(employmentType, ...shifts).join(", "),
      noExperience: noExperience ? NO_EXPERIENCE[language] : "",
    };
  };
}
