import { outsideAreas } from "@local-job-map/core/contract/business";
import { POSTING_FIELDS, type PostingFields } from "@local-job-map/core/contract/posting-form";
import { toCents } from "@local-job-map/core/rules/pay";
import type { Business, Location } from "./access";
import { checkApplyBy, deadline, defaultApplyBy } from "./deadline";
import { jobTextOf, type NamedPosting } from "./job-text";
import { differs, publicPlace, submitted } from "./lifecycle";

export interface Composing {
  id: string;
  business: Business;
  location: Location;
  existing?: NamedPosting;
  now: number;
}

/** The columns that an employer's fields set. With no apply-by date, one that is still ahead stays. */
export function columnsOf(fields: PostingFields, { location, existing, now }: Composing) {
  const { payMin, payMax, showFullAddress, applyBy: wanted, ...text } = fields;
  const applyBy =
    wanted ?? (existing && existing.expiresAt > now ? existing.applyBy : defaultApplyBy(location.timeZone, now));
  const due = deadline(applyBy, location.timeZone, now);
  return {
    ...text,
    payMinCents: toCents(payMin),
    payMaxCents: payMax === null ? null : toCents(payMax),
    ...publicPlace(location, showFullAddress),
    ...due,
    remindAt: existing?.applyBy === applyBy ? existing.remindAt : due.remindAt,
  };
}

/** A stored posting's fields, as its employer would send them. */
export function fieldsOf(posting: NamedPosting): PostingFields {
  const entries = Object.entries(jobTextOf(posting)).filter(([key]) => key in POSTING_FIELDS);
  return Object.fromEntries(entries) as PostingFields;
}

export const newDraft = (columns: ReturnType<typeof columnsOf>, { id, business, now }: Composing): NamedPosting => ({
  ...{
    id,
    jobId: id,
    employerId: business.id,
    employerName: business.businessName,
    status: "draft",
    version: 0,
    revision: 0,
  },
  ...{ lastLive: null, rejectReason: null, waitingSince: null, createdAt: now, updatedAt: now, liveAt: null },
  ...columns,
});

/** Whether submitting these fields would only repeat what is stored. */
export const repeats = (fields: PostingFields, composing: Composing): boolean =>
  composing.existing !== undefined &&
  composing.existing.status !== "draft" &&
  !differs(composing.existing, columnsOf(fields, composing));

/** The posting that submitting these fields makes. `original` is the same job at another location, if there is one. */
export function compose(fields: PostingFields, composing: Composing, original?: { jobId: string }): NamedPosting {
  const { business, location, existing, now } = composing;
  if (!location.inServiceArea) throw outsideAreas();
  const columns = columnsOf(fields, composing);
  checkApplyBy(columns.applyBy, location.timeZone, now);

  const posting = existing ?? newDraft(columns, composing);
  const jobId = posting.status === "draft" && original ? original.jobId : posting.jobId;
  return submitted(posting, { ...columns, jobId }, business.trusted, now);
}
