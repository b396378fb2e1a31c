import * as v from "valibot";
import { POSTING_STATUSES } from "../rules/posting-status";
import { MAX_LOCATIONS } from "./business";
import { CalendarDate, Cursor, Id, Nothing, pageOf } from "./fields";
import { JobText } from "./job-text";
import { DRAFT_FIELDS, POSTING_FIELDS, payRules } from "./posting-form";
import { group } from "./procedure";
import { refusal } from "./refusal";

export const staleVersion = refusal("STALE_VERSION", 409, {
  en: "This posting changed while you had it open. Look at it again.",
  es: "Este anuncio cambió mientras lo tenías abierto. Revísalo de nuevo.",
});

export const postingClosed = refusal("POSTING_CLOSED", 409, {
  en: "This posting is closed. Repost it to make changes.",
  es: "Este anuncio está cerrado. Vuelve a publicarlo para hacer cambios.",
});

export const wrongStatus = refusal("WRONG_STATUS", 409, {
  en: "That can't be done to this posting as it stands. Look at it again.",
  es: "No se puede hacer eso con el anuncio en su estado actual. Revísalo de nuevo.",
});

export const Version = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(2 ** 31 - 1));

const WHICH = { id: Id, locationId: v.optional(Id), version: v.optional(Version) };
const Stored = v.object({ id: v.string(), status: v.picklist(POSTING_STATUSES), version: v.number() });

/** A posting as its owner sees it. */
const OwnPosting = v.object({
  ...Stored.entries,
  ...JobText.entries,
  locationId: v.string(),
  /** Why staff rejected it or, if it is closed, removed it. */
  rejectReason: v.nullable(v.string()),
  /** Live, but past its apply-by date. */
  expired: v.boolean(),
});
export type OwnPosting = v.InferOutput<typeof OwnPosting>;

const PostingRow = v.object({
  ...v.omit(OwnPosting, ["description", "benefits"]).entries,
  applicants: v.number(),
  newApplicants: v.number(),
});
export type PostingRow = v.InferOutput<typeof PostingRow>;

export const postings = group("postings", {
  submit: {
    summary: "Post a job, or edit one; it goes live or to review",
    access: ["employer"],
    kind: "write",
    input: v.pipe(
      v.object({
        ...WHICH,
        ...POSTING_FIELDS,
        /** The same job at further locations, each with an id of its own. */
        copies: v.optional(v.pipe(v.array(v.object({ id: Id, locationId: Id })), v.maxLength(MAX_LOCATIONS)), []),
      }),
      payRules(),
    ),
    output: Stored,
  },
  saveDraft: {
    summary: "Keep an unfinished posting",
    access: ["employer"],
    kind: "write",
    input: v.object({ ...WHICH, ...DRAFT_FIELDS }),
    output: Stored,
  },
  close: {
    summary: "Close a posting and its applications, or delete a draft",
    access: ["employer"],
    kind: "write",
    input: v.object({ id: Id }),
    output: Nothing,
  },
  extend: {
    summary: "Set a later apply-by date; 30 days from today unless given",
    access: ["employer"],
    kind: "write",
    input: v.object({ id: Id, applyBy: v.optional(CalendarDate) }),
    output: v.object({ applyBy: v.string() }),
  },
  repost: {
    summary: "Copy a posting into a new draft",
    access: ["employer"],
    kind: "write",
    input: v.object({ id: Id, newId: Id }),
    output: Stored,
  },
  own: {
    summary: "One of the employer's postings, for editing",
    access: ["employer"],
    kind: "read",
    input: v.object({ id: Id }),
    output: OwnPosting,
  },
  mine: {
    summary: "The employer's postings, newest first",
    access: ["employer"],
    kind: "read",
    input: v.object({ cursor: Cursor, locationId: v.optional(Id), status: v.optional(v.picklist(POSTING_STATUSES)) }),
    output: pageOf(PostingRow),
  },
});
