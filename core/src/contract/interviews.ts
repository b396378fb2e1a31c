import * as v from "valibot";
import { isRealDate } from "../rules/calendar";
import { BOTH_SIDES } from "./applications";
import { Id, line, Nothing, say, Timestamp } from "./fields";
import { group } from "./procedure";
import { refusal } from "./refusal";

export const MAX_INTERVIEW_TIMES = 5;

export const timeNotOffered = refusal("TIME_NOT_OFFERED", 409, {
  en: "That time is no longer on offer. Choose another, or write to the employer.",
  es: "Ese horario ya no está disponible. Elige otro o escribe al empleador.",
});

const DATE_AND_TIME = say({ en: "Choose a date and a time.", es: "Elige una fecha y una hora." });

/** YYYY-MM-DDTHH:mm, on the clock of the job's location. */
const WallTime = v.pipe(
  v.string(DATE_AND_TIME),
  v.isoDateTime(DATE_AND_TIME),
  v.check((time) => isRealDate(time.slice(0, 10)), DATE_AND_TIME),
);

export const OFFER_FIELDS = {
  place: line(200),
  times: v.pipe(v.array(WallTime), v.minLength(1, DATE_AND_TIME), v.maxLength(MAX_INTERVIEW_TIMES)),
  minutes: v.optional(v.pipe(v.number(), v.integer(), v.minValue(10), v.maxValue(240)), 30),
};

export const interviews = group("interviews", {
  offer: {
    summary: "Offer a place and times for an interview, in place of any earlier offer",
    access: ["employer"],
    kind: "write",
    input: v.object({ applicationId: Id, ...OFFER_FIELDS }),
    output: Nothing,
  },
  pick: {
    summary: "Book one of the offered times",
    access: ["seeker"],
    kind: "write",
    input: v.object({ applicationId: Id, time: Timestamp }),
    output: Nothing,
  },
  calendar: {
    summary: "The booked interview as an iCalendar file",
    access: BOTH_SIDES,
    kind: "read",
    input: v.object({ applicationId: Id }),
    output: v.object({ ics: v.string() }),
  },
});
