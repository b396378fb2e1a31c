import { dateIn, HOUR } from "./calendar";
import type { SignUpRole } from "./roles";

export const MINIMUM_AGE: Record<SignUpRole, number> = { seeker: 16, employer: 18 };

/** The last service area to reach a date, so that nobody counts as older than they are. */
const AGE_TIME_ZONE = "America/Los_Angeles";

// The map query asks for an age on every call, and the date there changes only on the hour.
let known = { hour: Number.NaN, today: "" };

/** Whole years, negative for a date to come. A 29 February birthday falls on 1 March in other years. */
export function ageAt(birthDate: string, now: number): number {
  const hour = Math.floor(now / HOUR);
  if (hour !== known.hour) known = { hour, today: dateIn(AGE_TIME_ZONE, now) };
  const years = Number(known.today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return known.today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

export const isOldEnough = (role: SignUpRole, birthDate: string, now: number): boolean =>
  ageAt(birthDate, now) >= MINIMUM_AGE[role];
