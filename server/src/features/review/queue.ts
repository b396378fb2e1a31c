import { notFound } from "@local-job-map/core/contract/refusal";
import { reviews } from "@local-job-map/core/contract/review";
import { scamSigns } from "@local-job-map/core/rules/posting-checks";
import type { Db } from "../../db/database";
import { page } from "../../db/paging";
import { handle } from "../../feature";
import { locationOf } from "../postings/access";
import { jobTextOf, type NamedPosting, selectPostings } from "../postings/job-text";
import { staffRecord } from "./record";

/** A posting that has been submitted, with its employer and the employer's account. */
export async function underReview(db: Db, postingId: string) {
  const posting = await selectPostings(db)
    .where("postings.id", "=", postingId)
    .where("status", "!=", "draft")
    .executeTakeFirst();
  if (!posting) throw notFound();
  const employer = await db
    .selectFrom("employers")
    .innerJoin("users", "users.id", "employers.userId")
    .select([
      "employers.userId",
      "employers.trusted",
      "users.displayName as name",
      "users.email",
      "users.createdAt",
      "users.suspendedAt",
    ])
    .where("employers.id", "=", posting.employerId)
    .executeTakeFirstOrThrow();
  return { posting, employer };
}

export async function approvedCount(db: Db, employerId: string): Promise<number> {
  const approvals = db.selectFrom("approvals").where("employerId", "=", employerId);
  return (await approvals.select(db.fn.countAll<number>().as("count")).executeTakeFirstOrThrow()).count;
}

function summary(posting: NamedPosting) {
  const text = jobTextOf(posting);
  return { ...posting, ...text, postingId: posting.id, signs: scamSigns(text), text };
}

export const queue = handle(reviews.queue, async ({ cursor }, { db }) => {
  const { items, nextCursor } = await page(selectPostings(db).where("postings.waitingSince", "is not", null), {
    cursor,
    by: ["postings.waitingSince", "postings.id"],
    direction: "asc",
    placeOf: (row) => [row.waitingSince ?? 0, row.id],
  });
  return { items: items.map(summary), nextCursor };
});

export const dossier = handle(reviews.get, async ({ postingId }, { db }) => {
  const { posting, employer } = await underReview(db, postingId);
  return {
    ...summary(posting),
    lastLive: posting.lastLive && jobTextOf(posting.lastLive),
    location: await locationOf(db, posting),
    employer: {
      ...employer,
      suspended: employer.suspendedAt !== null,
      approvedCount: await approvedCount(db, posting.employerId),
    },
    history: (await staffRecord(db, { userId: employer.userId })).items,
  };
});

export const record = handle(reviews.record, ({ cursor }, { db }) => staffRecord(db, { cursor }));
