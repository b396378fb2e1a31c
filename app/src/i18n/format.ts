import { DAY } from "@local-job-map/core/rules/calendar";
import type { Language } from "@local-job-map/core/rules/language";
import { formatPay, type Pay } from "@local-job-map/core/rules/pay";
import { useLanguage } from "./language";

/** Milliseconds since 1970, or a YYYY-MM-DD. */
type Moment = number | string;

const WORDS = {
  en: { hour: "hr", today: "Today", yesterday: "Yesterday" },
  es: { hour: "h", today: "Hoy", yesterday: "Ayer" },
};

// A bare date would be read as midnight UTC, which is the day before in America.
const toDate = (moment: Moment) => new Date(typeof moment === "string" ? `${moment}T12:00:00` : moment);

const daysBefore = (moment: Moment, now: number) =>
  Math.round((toDate(now).setHours(0, 0, 0, 0) - toDate(moment).setHours(0, 0, 0, 0)) / DAY);

function formatsFor(language: Language) {
  const locale = `${language}-US`;
  const words = WORDS[language];

  // Making a formatter costs far more than using one, so each is made once, on first use.
  function dateFormat(options: Intl.DateTimeFormatOptions) {
    let formatter: Intl.DateTimeFormat | undefined;
    return (moment: Moment) => {
      formatter ??= new Intl.DateTimeFormat(locale, options);
      return formatter.format(toDate(moment));
    };
  }

  const date = dateFormat({ month: "short", day: "numeric", year: "numeric" });
  const monthAndDay = dateFormat({ month: "short", day: "numeric" });
  const time = dateFormat({ hour: "numeric", minute: "2-digit" });

  function day(moment: Moment, now = Date.now()): string {
    const sameYear = toDate(moment).getFullYear() === toDate(now).getFullYear();
    return [words.today, words.yesterday][daysBefore(moment, now)] ?? (sameYear ? monthAndDay : date)(moment);
  }

  return {
    /** "Jan 15, 2027" */
    date,
    /** "3:05 PM" */
    time,
    /** "Fri, Jan 15, 3:05 PM" */
    dateTime: dateFormat({ weekday: "short", month: "short", day: "numeric", hour: "numeric", minute: "2-digit" }),
    /** "Today", "Yesterday", "Jan 15" */
    day,
    /** For a row: the time if it was today, or else the day. */
    when: (moment: number, now = Date.now()) => (daysBefore(moment, now) === 0 ? time(moment) : day(moment, now)),
    /** "0.4 mi", "6 mi", "12 mi" */
    miles: (miles: number) => `${miles < 10 ? Math.round(miles * 10) / 10 : Math.round(miles)} mi`,
    /** "8 min", "1 hr 5 min" */
    minutes: (minutes: number) =>
      [
        minutes >= 60 && `${Math.floor(minutes / 60)} ${words.hour}`,
        (minutes < 60 || minutes % 60 > 0) && `${minutes % 60} min`,
      ]
        .filter(Boolean)
        .join(" "),
    /** "1,204" */
    number: (count: number) => count.toLocaleString(locale),
    /** "$18–$22/hr" */
    pay: (pay: Pay) => formatPay(pay, language),
  };
}

export const formats = { en: formatsFor("en"), es: formatsFor("es") };

export const useFormat = () => formats[useLanguage()];
