import { blocked, threadClosed } from "@local-job-map/core/contract/applications";
import { notFound } from "@local-job-map/core/contract/refusal";
import type { InferResult } from "kysely";
import type { Db } from "../../db/database";
import type { Side } from "../../db/tables/applications";
import type { Viewer } from "../../http/sessions";

export const selectApplications = (db: Db) =>
  db
    .selectFrom("applications")
    .innerJoin("postings", "postings.id", "applications.postingId")
    .innerJoin("employers", "employers.id", "applications.employerId")
    .innerJoin("users as seekers", "seekers.id", "applications.seekerId")
    .selectAll("applications")
    .select(["postings.title", "postings.lastLive", "postings.locationId", "seekers.displayName as seekerName"])
    .select(["employers.businessName as employerName", "employers.userId as employerUserId"]);

export type ApplicationRow = InferResult<ReturnType<typeof selectApplications>>[number];

export const otherSide = (side: Side): Side => (side === "seeker" ? "employer" : "seeker");

export const userOn = (side: Side, row: ApplicationRow): string =>
  side === "seeker" ? row.seekerId : row.employerUserId;

/** An application as one side reads it. A seeker gets the posting's last live words, never ones that await review. */
export function seenBy(side: Side, row: ApplicationRow) {
  const { title, employerName } = (side === "seeker" && row.lastLive) || row;
  return { ...row, title, employerName, side, unread: row[`${side}Unread`] };
}

export type OwnThread = ReturnType<typeof seenBy>;

/** Only its seeker and its employer may open an application. */
export async function ownThread(db: Db, user: Viewer, id: string): Promise<OwnThread> {
  const row = await selectApplications(db).where("applications.id", "=", id).executeTakeFirst();
  const side = row && (["seeker", "employer"] as const).find((candidate) => userOn(candidate, row) === user.id);
  if (!row || !side) throw notFound();
  return seenBy(side, row);
}

/** Those of the two who have blocked the other. */
export async function blockersAmong(db: Db, ...pair: [string, string]): Promise<string[]> {
  const rows = await db
    .selectFrom("blocks")
    .select("blockerId")
    .where("blockerId", "in", pair)
    .where("blockedId", "in", pair)
    .execute();
  return rows.map(({ blockerId }) => blockerId);
}

export async function checkWritable(db: Db, thread: OwnThread): Promise<void> {
  if (thread.readOnly) throw threadClosed();
  if ((await blockersAmong(db, thread.seekerId, thread.employerUserId)).length > 0) throw blocked();
}
