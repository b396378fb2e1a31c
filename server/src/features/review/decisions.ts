import { staleVersion } from "@local-job-map/core/contract/postings";
import { notFound } from "@local-job-map/core/contract/refusal";
import { reviews } from "@local-job-map/core/contract/review";
import { APPROVALS_FOR_TRUST } from "@local-job-map/core/rules/posting-status";
import type { Trx } from "../../db/database";
import { handle } from "../../feature";
import { endSessions } from "../../http/sessions";
import { notify } from "../../notifications/notice";
import { closeApplications } from "../applications/close";
import { findBusiness } from "../postings/access";
import { closeBusiness, closePostings, postingsOf } from "../postings/close";
import type { NamedPosting } from "../postings/job-text";
import { after, storePostings } from "../postings/lifecycle";
import { decided } from "./notice";
import { approvedCount, underReview } from "./queue";
import { staffAction } from "./record";
import { resolveReports } from "./reports";

async function countTowardTrust(trx: Trx, { employerId, jobId }: NamedPosting): Promise<void> {
  await trx
    .insertInto("approvals")
    .values({ employerId, jobId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if ((await approvedCount(trx, employerId)) < APPROVALS_FOR_TRUST) return;
  await trx.updateTable("employers").set({ trusted: true }).where("id", "=", employerId).execute();
}

async function distrust(trx: Trx, employerId: string, now: number): Promise<void> {
  await trx.updateTable("employers").set({ trusted: false }).where("id", "=", employerId).execute();
  await trx.deleteFrom("approvals").where("employerId", "=", employerId).execute();
  const live = await postingsOf(trx, employerId).where("status", "=", "live").execute();
  await storePostings(
    trx,
    live.map((posting) => after(posting, "sendToReview", {}, now)),
  );
}

export const decide = handle(reviews.decide, ({ postingId, version, decision, reason }, context) =>
  staffAction(context, async (trx, now) => {
    const { posting, employer } = await underReview(trx, postingId);
    if (posting.version !== version || posting.waitingSince === null) throw staleVersion();
    await storePostings(trx, [after(posting, decision, { rejectReason: reason }, now)]);
    if (decision === "approve") await countTowardTrust(trx, posting);

    const { userId } = employer;
    // Clearing a posting that was already live is no news to its employer.
    if (decision === "reject" || posting.status === "pending") {
      await notify(trx, decided, {
        userId,
        refs: { postingId },
        now,
        burstKey: `${posting.jobId}:${decision}:${version}`,
      });
    }
    return { action: decision, userId, postingId, reason };
  }),
);

export const remove = handle(reviews.remove, ({ postingId, reason }, context) =>
  staffAction(context, async (trx, now) => {
    const { posting, employer } = await underReview(trx, postingId);
    await closePostings(trx, [posting], now, { rejectReason: reason });
    await closeApplications(trx, { postingId });
    await distrust(trx, posting.employerId, now);
    await resolveReports(trx, { postingId, reportedUserId: employer.userId }, now);
    await notify(trx, decided, { userId: employer.userId, refs: { postingId }, now });
    return { action: "remove", userId: employer.userId, postingId, reason };
  }),
);

export const withdrawTrust = handle(reviews.withdrawTrust, ({ userId, reason }, context) =>
  staffAction(context, async (trx, now) => {
    const business = await findBusiness(trx, userId);
    if (!business) throw notFound();
    await distrust(trx, business.id, now);
    return { action: "withdrawTrust", userId, reason };
  }),
);

export const suspend = handle(reviews.suspend, ({ userId, suspended, reason }, context) =>
  staffAction(context, async (trx, now) => {
    const found = await trx
      .updateTable("users")
      .set({ suspendedAt: suspended ? now : null })
      .where("id", "=", userId)
      .where("role", "!=", "reviewer")
      .returning("id")
      .executeTakeFirst();
    if (!found) throw notFound();
    if (!suspended) return { action: "restore", userId, reason };

    await endSessions(trx, userId);
    await closeApplications(trx, { seekerId: userId });
    await resolveReports(trx, { reportedUserId: userId }, now);
    const business = await findBusiness(trx, userId);
    if (business) {
      await closeBusiness(trx, business.id, now);
      await distrust(trx, business.id, now);
    }
    return { action: "suspend", userId, reason };
  }),
);
