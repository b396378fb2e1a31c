import { TZDate } from "@date-fns/tz";
import { invalidField } from "@local-job-map/core/contract/refusal";
import { addDays, DAY, dateIn } from "@local-job-map/core/rules/calendar";
import { APPLY_BY_DAYS } from "@local-job-map/core/rules/posting-status";
import { LRUCache } from "lru-cache";

const REMINDER_DAYS = 3;
const REMINDER_TIME = "09:00";

// Working out a zone's offset is slow, and an import asks for the same few thousands of times.
const instants = new LRUCache<string, number>({ max: 1000 });

/** The instant at which clocks in `timeZone` show YYYY-MM-DDTHH:mm. */
export function instantOf(wallTime: string, timeZone: string): number {
  const [year = 0, month = 1, day = 1, hour = 0, minute = 0] = wallTime.split(/\D/).map(Number);
  const key = `${wallTime} ${timeZone}`;
  const instant = instants.get(key) ?? new TZDate(year, month - 1, day, hour, minute, timeZone).getTime();
  instants.set(key, instant);
  return instant;
}

export const defaultApplyBy = (timeZone: string, now: number): string =>
  addDays(dateIn(timeZone, now), APPLY_BY_DAYS.default);

export function checkApplyBy(applyBy: string, timeZone: string, now: number): void {
  const today = dateIn(timeZone, now);
  if (applyBy >= today && applyBy <= addDays(today, APPLY_BY_DAYS.most)) return;
  throw invalidField("applyBy", {
    en: `Choose a date from today to ${APPLY_BY_DAYS.most} days ahead.`,
    es: `Elige una fecha entre hoy y dentro de ${APPLY_BY_DAYS.most} días.`,
  });
}

/** A posting is open until its apply-by day ends at its location. One that runs only a few days gets no reminder. */
export function deadline(applyBy: string, timeZone: string, now: number) {
  const remindAt = instantOf(`${addDays(applyBy, -REMINDER_DAYS)}T${REMINDER_TIME}`, timeZone);
  return {
    applyBy,
    expiresAt: instantOf(`${addDays(applyBy, 1)}T00:00`, timeZone),
    remindAt: remindAt > now + DAY / 2 ? remindAt : null,
  };
}
