import type { Language } from "@local-job-map/core/rules/language";

/** Words for a YYYY-MM-DD date or a YYYY-MM-DDTHH:mm clock time. Both are read as UTC, so no zone can shift them. */
export function formatDay(day: string, language: Language, options: Intl.DateTimeFormatOptions): string {
  const moment = new Date(day.includes("T") ? `${day}Z` : day);
  return moment.toLocaleString(`${language}-US`, { ...options, timeZone: "UTC" });
}

/** The YYYY-MM that is `by` months from `month`. */
export function shiftMonth(month: string, by: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + by);
  return first.toISOString().slice(0, 7);
}

/** The whole weeks, Sunday first, that cover a YYYY-MM month. */
export function weeksOf(month: string): string[][] {
  const first = new Date(`${month}-01`);
  const dayAt = (cell: number) =>
    new Date(Date.UTC(first.getUTCFullYear(), first.getUTCMonth(), 1 + cell - first.getUTCDay()))
      .toISOString()
      .slice(0, 10);
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => dayAt(week * 7 + weekday)),
  ).filter((week) => week.some((day) => day.startsWith(month)));
}
