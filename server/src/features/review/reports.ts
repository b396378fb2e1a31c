import { randomUUID } from "node:crypto";
import { notFound } from "@local-job-map/core/contract/refusal";
import { reports } from "@local-job-map/core/contract/reports";
import { HOUR } from "@local-job-map/core/rules/calendar";
import type { Db, Row, Trx } from "../../db/database";
import { page } from "../../db/paging";
import { handle } from "../../feature";
import type { Limit } from "../../http/limits";
import { otherSide, ownThread, selectApplications, userOn } from "../applications/access";
import { visibleJob } from "../jobs/access";
import { underReview } from "./queue";
import { staffAction } from "./record";

const REPORTS: Limit = { name: "reports", max: 30, windowMs: HOUR };
const MESSAGES_SHOWN = 200;

export async function resolveReports(trx: Trx, which: Partial<Row<"reports">>, now: number): Promise<void> {
  await trx
    .updateTable("reports")
    .set({ resolvedAt: now })
    .where("resolvedAt", "is", null)
    .where((eb) => eb.and(which))
    .execute();
}

const openReports = (db: Db) =>
  db
    .selectFrom("reports")
    .innerJoin("postings", "postings.id", "reports.postingId")
    .innerJoin("employers", "employers.id", "postings.employerId")
    .innerJoin("users", "users.id", "reports.reportedUserId")
    .selectAll("reports")
    .select([
      "postings.title",
      "employers.businessName as employerName",
      "users.displayName as reportedName",
      "users.role as reportedRole",
    ])
    .where("reports.resolvedAt", "is", null);

async function openReport(db: Db, id: string) {
  const report = await openReports(db).where("reports.id", "=", id).executeTakeFirst();
  if (!report) throw notFound();
  return report;
}

export const create = handle(
  reports.create,
  async ({ postingId = "", applicationId, ...why }, { db, user, now, limiter }) => {
    await limiter.spend(REPORTS, user.id);
    await db.transaction().execute(async (trx) => {
      const thread = applicationId ? await ownThread(trx, user, applicationId) : undefined;
      if (!thread) await visibleJob(trx, user, postingId, now());
      const about = thread
        ? {
            postingId: thread.postingId,
            applicationId: thread.id,
            reportedUserId: userOn(otherSide(thread.side), thread),
          }
        : { postingId, applicationId: null, reportedUserId: (await underReview(trx, postingId)).employer.userId };

      // Reporting the same thing again replaces the open report.
      const report = { ...about, reporterId: user.id, resolvedAt: null };
      await trx
        .deleteFrom("reports")
        .where((eb) => eb.and(report))
        .execute();
      await trx
        .insertInto("reports")
        .values({ id: randomUUID(), ...report, ...why, createdAt: now() })
        .execute();
    });
    return {};
  },
);

export const list = handle(reports.list, ({ cursor }, { db }) =>
  page(openReports(db), {
    cursor,
    by: ["reports.createdAt", "reports.id"],
    direction: "asc",
    placeOf: (row) => [row.createdAt, row.id],
  }),
);

/** The only way that staff read a thread, and only while its report is open. */
export const get = handle(reports.get, async ({ id }, { db }) => {
  const report = await openReport(db, id);
  const application = await selectApplications(db)
    .where("applications.id", "=", report.applicationId)
    .executeTakeFirst();
  if (!application) return { ...report, messages: [] };
  const latest = await db
    .selectFrom("messages")
    .selectAll()
    .where("applicationId", "=", application.id)
    .orderBy("position", "desc")
    .limit(MESSAGES_SHOWN)
    .execute();
  const opening = {
    id: application.id,
    position: 0,
    sender: "seeker",
    kind: "text",
    body: application.message,
    sentAt: application.createdAt,
  } as const;
  return { ...report, messages: [opening, ...latest.reverse()] };
});

export const dismiss = handle(reports.dismiss, ({ id }, context) =>
  staffAction(context, async (trx, now) => {
    const { reportedUserId, postingId } = await openReport(trx, id);
    await resolveReports(trx, { id }, now);
    return { action: "dismissReport", userId: reportedUserId, postingId };
  }),
);
