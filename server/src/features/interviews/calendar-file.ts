import { TZDate } from "@date-fns/tz";
import { MINUTE } from "@local-job-map/core/rules/calendar";
import type { Language } from "@local-job-map/core/rules/language";
import ical from "ical-generator";
import { tzlib_get_ical_block } from "timezones-ical-library";
import type { OwnThread } from "../applications/access";

interface Booking {
  start: number;
  minutes: number;
  place: string;
  timeZone: string;
}

/** It has no organiser or attendee, since iCalendar names those by email address. */
export function calendarFile(
  thread: OwnThread,
  { start, minutes, place, timeZone }: Booking,
  { language, siteUrl, now }: { language: Language; siteUrl: string; now: number },
): string {
  const other = thread.side === "seeker" ? thread.employerName : thread.seekerName;
  const calendar = ical({
    prodId: { company: "Local Job Map", product: "Interviews" },
    timezone: { name: null, generator: (zone) => tzlib_get_ical_block(zone)[0] ?? null },
  });
  calendar.createEvent({
    // The same id with a higher sequence makes a calendar replace an earlier booking.
    id: thread.id,
    sequence: thread.lastPosition,
    stamp: new Date(now),
    timezone: timeZone,
    start: new TZDate(start, timeZone),
    end: new TZDate(start + minutes * MINUTE, timeZone),
    summary: `${{ en: "Interview", es: "Entrevista" }[language]}: ${thread.title}, ${other}`,
    location: place,
    url: `${siteUrl}/thread/${thread.id}`,
  });
  return calendar.toString();
}
