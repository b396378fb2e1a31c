import { addDays, isRealDate } from "@local-job-map/core/rules/calendar";

const YEAR_FIRST = /^(\d{4})[-/.]?(\d\d?)[-/.]?(\d\d?)(?:[T ].*)?$/;
const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)(?: .*)?$/;
const WITH_MONTH_NAME = /^(?=.*[a-z]{3})(?=\D*\d+\D+\d+\D*$)/i;
const SPREADSHEET_DAY_ZERO = "1899-12-30";

const iso = (year = "", month = "", day = "") =>
  `${year.padStart(4, "20")}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;

/**
 * Reads the dates of one column. Whether 03/04 has its day or its month first is settled by the column's other
 * dates. If they don't tell, the month comes first, unless both readings are `plausible`: then both are returned.
 */
export function dateReader(column: string[], plausible: (date: string) => boolean): (cell: string) => string[] {
  const parts = column.map((cell) => YEAR_LAST.exec(cell));
  const dayFirst = parts.some((part) => Number(part?.[1]) > 12);
  const monthFirst = parts.some((part) => Number(part?.[2]) > 12);

  function readings(cell: string): string[] {
    if (/^\d{5}$/.test(cell)) return [addDays(SPREADSHEET_DAY_ZERO, Number(cell))];
    const [, year, month, day] = YEAR_FIRST.exec(cell) ?? [];
    if (year) return [iso(year, month, day)];

    const [, first, second, lastYear] = YEAR_LAST.exec(cell) ?? [];
    if (lastYear) {
      const both = [iso(lastYear, first, second), iso(lastYear, second, first)];
      if (dayFirst !== monthFirst) return both.slice(Number(dayFirst)).slice(0, 1);
      return first !== second && both.every((date) => isRealDate(date) && plausible(date)) ? both : both.slice(0, 1);
    }
    const time = WITH_MONTH_NAME.test(cell)
      ? Date.parse(`${cell.replace(/(\d)(st|nd|rd|th)\b/i, "$1")} UTC`)
      : Number.NaN;
    return Number.isNaN(time) ? [] : [new Date(time).toISOString().slice(0, 10)];
  }
  return (cell) => readings(cell).filter(isRealDate);
}
