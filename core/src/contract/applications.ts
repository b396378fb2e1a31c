import * as v from "valibot";
import { APPLICATION_STATUSES, OUTCOMES } from "../rules/application-status";
import { Cursor, Id, Nothing, pageOf, paragraphs, say, Timestamp } from "./fields";
import { group } from "./procedure";
import { refusal } from "./refusal";

export const MAX_MESSAGE_LENGTH = 1000;
export const MessageText = paragraphs(MAX_MESSAGE_LENGTH);

export const jobClosed = refusal("JOB_CLOSED", 409, {
  en: "This job is no longer open.",
  es: "Este empleo ya no está disponible.",
});

export const alreadyApplied = refusal("ALREADY_APPLIED", 409, {
  en: "You've already applied to this job.",
  es: "Ya enviaste una solicitud para este empleo.",
});

export const tooYoungForJob = refusal("TOO_YOUNG_FOR_JOB", 403, {
  en: "This job has a minimum age that you haven't reached.",
  es: "Este empleo pide una edad mínima que aún no tienes.",
});

export const blocked = refusal("BLOCKED", 409, {
  en: "You can't contact each other, because one of you blocked the other.",
  es: "No pueden contactarse porque una de las partes bloqueó a la otra.",
});

export const threadClosed = refusal("THREAD_CLOSED", 409, {
  en: "This conversation is closed.",
  es: "Esta conversación está cerrada.",
});

const BAD_PHONE = say({
  en: "Enter ten digits, like (303) 555-0142.",
  es: "Escribe diez dígitos, como (303) 555-0142.",
});

/** A US number in one form, or another country's after a plus sign. Empty means none. */
const Phone = v.pipe(
  v.string(),
  v.maxLength(40, BAD_PHONE),
  v.transform((typed) =>
    typed.replace(/[\s().\p{Pd}\p{Cf}]/gu, "").replace(/^(?:\+?1)?(\d{3})(\d{3})(\d{4})$/, "($1) $2-$3"),
  ),
  v.regex(/^(|\(\d{3}\) \d{3}-\d{4}|\+[2-9]\d{7,14})$/, BAD_PHONE),
);

export const APPLICATION_FIELDS = { message: MessageText, phone: v.nullish(Phone) };

const Status = v.picklist(APPLICATION_STATUSES);

/** Both sides get this, so it must hold nothing that an employer may not know. */
const Application = v.object({
  id: v.string(),
  postingId: v.string(),
  title: v.string(),
  employerName: v.string(),
  /** Empty once the seeker has deleted their account. */
  seekerName: v.string(),
  seekerCity: v.string(),
  seekerZip: v.string(),
  message: v.string(),
  phone: v.nullable(v.string()),
  status: Status,
  outcome: v.nullable(v.picklist(OUTCOMES)),
  createdAt: Timestamp,
  /** For whoever is asking. */
  unread: v.number(),
});
export type Application = v.InferOutput<typeof Application>;

const Applicant = v.object({ ...Application.entries, locationId: v.string() });
export type Applicant = v.InferOutput<typeof Applicant>;

const Interview = v.object({
  place: v.string(),
  times: v.array(Timestamp),
  minutes: v.number(),
  timeZone: v.string(),
  chosenTime: v.nullable(Timestamp),
});
export type Interview = v.InferOutput<typeof Interview>;

const Thread = v.object({
  ...Application.entries,
  /** Rises with each entry, so that an open thread can ask for this alone. */
  lastPosition: v.number(),
  writable: v.boolean(),
  blockedByMe: v.boolean(),
  interview: v.nullable(Interview),
  timeZone: v.string(),
  /** For the employer, to offer as an interview's place. */
  address: v.nullable(v.string()),
});
export type Thread = v.InferOutput<typeof Thread>;

export const APPLICANT_FILTERS = { postingId: v.optional(Id), locationId: v.optional(Id), status: v.optional(Status) };
export const BOTH_SIDES = ["seeker", "employer"] as const;

export const applications = group("applications", {
  create: {
    summary: "Apply to a job, sharing a name, city and ZIP code; safe to repeat",
    access: ["seeker"],
    kind: "write",
    input: v.object({ id: Id, postingId: Id, ...APPLICATION_FIELDS }),
    output: v.object({ id: v.string(), status: Status }),
  },
  mine: {
    summary: "The seeker's applications, latest activity first",
    access: ["seeker"],
    kind: "read",
    input: v.object({ cursor: Cursor }),
    output: pageOf(Application),
  },
  forPosting: {
    summary: "One posting's applicants, latest activity first",
    access: ["employer"],
    kind: "read",
    input: v.object({ ...APPLICANT_FILTERS, postingId: Id, cursor: Cursor }),
    output: pageOf(Applicant),
  },
  forEmployer: {
    summary: "Applicants across all postings, latest activity first",
    access: ["employer"],
    kind: "read",
    input: v.object({ ...APPLICANT_FILTERS, cursor: Cursor }),
    output: pageOf(Applicant),
  },
  export: {
    summary: "Applicants as CSV",
    access: ["employer"],
    kind: "write",
    input: v.object(APPLICANT_FILTERS),
    output: v.object({ csv: v.string() }),
  },
  get: {
    summary: "One application and the state of its thread",
    access: BOTH_SIDES,
    kind: "read",
    input: v.object({ id: Id }),
    output: Thread,
  },
  unread: {
    summary: "How many threads have something unread",
    access: BOTH_SIDES,
    kind: "read",
    input: Nothing,
    output: v.object({ count: v.number() }),
  },
  markViewed: {
    summary: "Record that the employer opened an application",
    access: ["employer"],
    kind: "write",
    input: v.object({ id: Id }),
    output: Nothing,
  },
  decide: {
    summary: "Hire or decline an applicant, with a message",
    access: ["employer"],
    kind: "write",
    input: v.object({ id: Id, outcome: v.picklist(["hired", "declined"]), message: MessageText }),
    output: Nothing,
  },
  withdraw: {
    summary: "Withdraw an application",
    access: ["seeker"],
    kind: "write",
    input: v.object({ id: Id }),
    output: Nothing,
  },
  block: {
    summary: "Block or unblock the other side of a thread",
    access: BOTH_SIDES,
    kind: "write",
    input: v.object({ id: Id, blocked: v.boolean() }),
    output: Nothing,
  },
});
