import { randomUUID } from "node:crypto";
import type { Db, Row, Trx } from "../../db/database";
import { page } from "../../db/paging";
import type { Context } from "../../feature";

type Action = Pick<Row<"staffActions">, "action" | "userId"> &
  Partial<Pick<Row<"staffActions">, "postingId" | "reason">>;

/** Runs what a reviewer does and records it, in one transaction. */
export async function staffAction({ db, user, now }: Context, act: (trx: Trx, now: number) => Promise<Action>) {
  await db.transaction().execute(async (trx) => {
    const action = await act(trx, now());
    await trx
      .insertInto("staffActions")
      .values({ id: randomUUID(), reviewerId: user.id, createdAt: now(), reason: "", ...action })
      .execute();
  });
  return {};
}

export async function staffRecord(db: Db, { cursor, userId }: { cursor?: string | null; userId?: string }) {
  let query = db
    .selectFrom("staffActions")
    .innerJoin("users as reviewers", "reviewers.id", "staffActions.reviewerId")
    .innerJoin("users", "users.id", "staffActions.userId")
    .leftJoin("employers", "employers.userId", "users.id")
    .leftJoin("postings", "postings.id", "staffActions.postingId")
    .selectAll("staffActions")
    .select([
      "reviewers.displayName as reviewerName",
      "users.displayName",
      "users.suspendedAt",
      "employers.businessName",
      "postings.title",
    ]);
  if (userId) query = query.where("staffActions.userId", "=", userId);

  const { items, nextCursor } = await page(query, {
    cursor,
    by: ["staffActions.createdAt", "staffActions.id"],
    direction: "desc",
    placeOf: (row) => [row.createdAt, row.id],
  });
  return {
    nextCursor,
    items: items.map((row) => ({
      ...row,
      userName: row.businessName ?? row.displayName,
      suspended: row.suspendedAt !== null,
    })),
  };
}
