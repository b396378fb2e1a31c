import * as v from "valibot";
import { ROLES } from "../rules/roles";
import { CHOOSE_ONE, Cursor, Id, Nothing, pageOf, paragraphs, say, Timestamp } from "./fields";
import { Message } from "./messages";
import { group } from "./procedure";
import { MAX_REASON_LENGTH } from "./review";

export const REPORT_REASONS = ["scam", "harassment", "discrimination", "wrong", "other"] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_FIELDS = {
  reason: v.picklist(REPORT_REASONS, CHOOSE_ONE),
  details: v.optional(paragraphs(MAX_REASON_LENGTH, { required: false }), ""),
};

const Report = v.object({
  id: v.string(),
  postingId: v.string(),
  title: v.string(),
  employerName: v.string(),
  /** Set for a report of a thread. */
  applicationId: v.nullable(v.string()),
  reason: v.picklist(REPORT_REASONS),
  details: v.string(),
  reportedUserId: v.string(),
  reportedName: v.string(),
  reportedRole: v.picklist(ROLES),
  createdAt: Timestamp,
});
export type Report = v.InferOutput<typeof Report>;

export const reports = group("reports", {
  create: {
    summary: "Report a posting or a thread to staff",
    access: ROLES,
    kind: "write",
    input: v.pipe(
      v.object({ postingId: v.optional(Id), applicationId: v.optional(Id), ...REPORT_FIELDS }),
      v.check(
        ({ postingId, applicationId }) => Boolean(postingId) !== Boolean(applicationId),
        say({ en: "Give either a postingId or an applicationId.", es: "Indica un postingId o un applicationId." }),
      ),
    ),
    output: Nothing,
  },
  list: {
    summary: "Open reports, oldest first",
    access: ["reviewer"],
    kind: "read",
    input: v.object({ cursor: Cursor }),
    output: pageOf(Report),
  },
  get: {
    summary: "An open report, with the latest messages of a reported thread",
    access: ["reviewer"],
    kind: "read",
    input: v.object({ id: Id }),
    output: v.object({ ...Report.entries, messages: v.array(Message) }),
  },
  dismiss: {
    summary: "End a report with no further action",
    access: ["reviewer"],
    kind: "write",
    input: v.object({ id: Id }),
    output: Nothing,
  },
});
