import * as v from "valibot";
import { SCAM_SIGNS } from "../rules/posting-checks";
import { POSTING_STATUSES } from "../rules/posting-status";
import { Location } from "./business";
import { Cursor, Id, Nothing, pageOf, paragraphs, say, Timestamp } from "./fields";
import { JobText } from "./job-text";
import { Version } from "./postings";
import { group } from "./procedure";

export const MAX_REASON_LENGTH = 500;
export const Reason = paragraphs(MAX_REASON_LENGTH);

export const STAFF_ACTIONS = [
  "approve",
  "reject",
  "remove",
  "withdrawTrust",
  "suspend",
  "restore",
  "dismissReport",
] as const;
export type StaffActionKind = (typeof STAFF_ACTIONS)[number];

const StaffAction = v.object({
  id: v.string(),
  action: v.picklist(STAFF_ACTIONS),
  reviewerName: v.string(),
  /** The account that it concerned. */
  userId: v.string(),
  userName: v.string(),
  suspended: v.boolean(),
  postingId: v.nullable(v.string()),
  title: v.nullable(v.string()),
  reason: v.string(),
  createdAt: Timestamp,
});
export type StaffAction = v.InferOutput<typeof StaffAction>;

const Waiting = v.object({
  postingId: v.string(),
  version: v.number(),
  status: v.picklist(POSTING_STATUSES),
  ...v.pick(JobText, ["title", "employerName", "payType", "payMin", "payMax", "city", "state"]).entries,
  signs: v.array(v.picklist(SCAM_SIGNS)),
  /** Null when it needs no decision. */
  waitingSince: v.nullable(Timestamp),
});
export type Waiting = v.InferOutput<typeof Waiting>;

const Dossier = v.object({
  ...Waiting.entries,
  text: JobText,
  /** The version that was last live, if this one isn't. */
  lastLive: v.nullable(JobText),
  location: Location,
  employer: v.object({
    userId: v.string(),
    name: v.string(),
    email: v.nullable(v.string()),
    createdAt: Timestamp,
    trusted: v.boolean(),
    suspended: v.boolean(),
    approvedCount: v.number(),
  }),
  history: v.array(StaffAction),
});
export type Dossier = v.InferOutput<typeof Dossier>;

const STAFF = ["reviewer"] as const;

export const reviews = group("reviews", {
  queue: {
    summary: "Pending postings, and live ones with signs of a scam, oldest first",
    access: STAFF,
    kind: "read",
    input: v.object({ cursor: Cursor }),
    output: pageOf(Waiting),
  },
  get: {
    summary: "A posting with its employer's details and history",
    access: STAFF,
    kind: "read",
    input: v.object({ postingId: Id }),
    output: Dossier,
  },
  decide: {
    summary: "Approve or reject the version of a posting that the reviewer saw",
    access: STAFF,
    kind: "write",
    input: v.pipe(
      v.object({
        postingId: Id,
        version: Version,
        decision: v.picklist(["approve", "reject"]),
        reason: v.nullish(paragraphs(MAX_REASON_LENGTH, { required: false }), ""),
      }),
      v.forward(
        v.check(
          ({ decision, reason }) => decision === "approve" || reason !== "",
          say({ en: "Give the employer a reason.", es: "Dale un motivo al empleador." }),
        ),
        ["reason"],
      ),
    ),
    output: Nothing,
  },
  remove: {
    summary: "Remove a posting, close its applications and withdraw its employer's trust",
    access: STAFF,
    kind: "write",
    input: v.object({ postingId: Id, reason: Reason }),
    output: Nothing,
  },
  withdrawTrust: {
    summary: "Return an employer's live postings to review, and start their count again",
    access: STAFF,
    kind: "write",
    input: v.object({ userId: Id, reason: Reason }),
    output: Nothing,
  },
  suspend: {
    summary: "Suspend an account, closing its postings and applications, or let it sign in again",
    access: STAFF,
    kind: "write",
    input: v.object({ userId: Id, suspended: v.boolean(), reason: Reason }),
    output: Nothing,
  },
  record: {
    summary: "Every staff action, newest first",
    access: STAFF,
    kind: "read",
    input: v.object({ cursor: Cursor }),
    output: pageOf(StaffAction),
  },
});
