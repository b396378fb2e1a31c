import type { JobText } from "@local-job-map/core/contract/job-text";
import { toDollars } from "@local-job-map/core/rules/pay";
import type { Db, Row } from "../../db/database";
import type { StoredJobText } from "../../db/tables/postings";

export type NamedPosting = Row<"postings"> & { employerName: string };

/** Whole postings, each with its employer's name. */
export const selectPostings = (db: Db) =>
  db
    .selectFrom("postings")
    .innerJoin("employers", "employers.id", "postings.employerId")
    .selectAll("postings")
    .select("employers.businessName as employerName");

/** Whether seekers can find it and apply. */
export const isOpen = ({ status, expiresAt }: Pick<Row<"postings">, "status" | "expiresAt">, now: number): boolean =>
  status === "live" && expiresAt > now;

export const jobTextOf = ({ payMinCents, payMaxCents, ...text }: StoredJobText): JobText => ({
  ...text,
  payMin: toDollars(payMinCents),
  payMax: payMaxCents === null ? null : toDollars(payMaxCents),
});

/** What a seeker may read of a posting: its last live version, never text that awaits review. */
export const lastLiveText = (posting: NamedPosting): JobText | undefined => {
  const text = posting.status === "live" ? posting : posting.lastLive;
  return text ? jobTextOf(text) : undefined;
};
