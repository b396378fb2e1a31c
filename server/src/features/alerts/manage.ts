import { randomUUID } from "node:crypto";
import { alerts, MAX_ALERTS, tooManyAlerts } from "@local-job-map/core/contract/alerts";
import { notFound } from "@local-job-map/core/contract/refusal";
import type { Db } from "../../db/database";
import { handle } from "../../feature";

export const alertsOf = (db: Db, seekerId: string) =>
  db
    .selectFrom("alerts")
    .select(["id", "filters", "createdAt"])
    .where("seekerId", "=", seekerId)
    .orderBy("createdAt")
    .execute();

/** The digest's row stays, so that starting again can't bring a second mail in one day. */
export async function endAlerts(db: Db, seekerId: string): Promise<void> {
  await db.deleteFrom("alerts").where("seekerId", "=", seekerId).execute();
}

export const create = handle(alerts.create, ({ filters }, { db, user, now }) =>
  db.transaction().execute(async (trx) => {
    const existing = await alertsOf(trx, user.id);
    const same = existing.find((alert) => JSON.stringify(alert.filters) === JSON.stringify(filters));
    if (same) return same;
    if (existing.length >= MAX_ALERTS) throw tooManyAlerts();

    const alert = { id: randomUUID(), seekerId: user.id, filters: JSON.stringify(filters), createdAt: now() };
    await trx.insertInto("alerts").values(alert).execute();
    await trx
      .insertInto("digests")
      .values({ seekerId: user.id, coveredTo: now(), dueAt: now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return alert;
  }),
);

export const list = handle(alerts.list, async (_, { db, user }) => ({
  items: await alertsOf(db, user.id),
  nextCursor: null,
}));

export const remove = handle(alerts.remove, async ({ id }, { db, user }) => {
  const removed = await db
    .deleteFrom("alerts")
    .where("id", "=", id)
    .where("seekerId", "=", user.id)
    .returning("id")
    .execute();
  if (removed.length === 0) throw notFound();
  return {};
});
