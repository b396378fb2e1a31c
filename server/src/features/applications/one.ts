import { applications, threadClosed } from "@local-job-map/core/contract/applications";
import type { Outcome } from "@local-job-map/core/rules/application-status";
import { type Context, handle } from "../../feature";
import { locationOf } from "../postings/access";
import { blockersAmong, otherSide, ownThread, userOn } from "./access";
import { append, markRead } from "./thread";

export const get = handle(applications.get, async ({ id }, { db, user }) => {
  const thread = await ownThread(db, user, id);
  const blockers = await blockersAmong(db, thread.seekerId, thread.employerUserId);
  const { timeZone, street, city, state } = await locationOf(db, thread);
  const interview = await db.selectFrom("interviews").selectAll().where("applicationId", "=", id).executeTakeFirst();
  return {
    ...thread,
    writable: !thread.readOnly && blockers.length === 0,
    blockedByMe: blockers.includes(user.id),
    interview: interview ? { ...interview, timeZone } : null,
    timeZone,
    address: thread.side === "employer" ? `${street}, ${city}, ${state}` : null,
  };
});

export const markViewed = handle(applications.markViewed, async ({ id }, { db, user }) => {
  await db.transaction().execute(async (trx) => markRead(trx, await ownThread(trx, user, id), 0));
  return {};
});

async function conclude({ db, user, now }: Context, id: string, outcome: Outcome, message = "") {
  await db.transaction().execute(async (trx) => {
    const thread = await ownThread(trx, user, id);
    if (thread.outcome === outcome) return;
    if (thread.status === "closed") throw threadClosed();
    // A block stops words and mail, not the outcome.
    const quietly = (await blockersAmong(trx, thread.seekerId, thread.employerUserId)).length > 0;
    await append(trx, thread, { kind: outcome, body: quietly ? "" : message }, now(), { quietly });
    await trx
      .updateTable("applications")
      .set({ status: "closed", outcome, readOnly: outcome !== "hired" })
      .where("id", "=", id)
      .execute();
  });
  return {};
}

export const decide = handle(applications.decide, ({ id, outcome, message }, context) =>
  conclude(context, id, outcome, message),
);

export const withdraw = handle(applications.withdraw, ({ id }, context) => conclude(context, id, "withdrawn"));

export const block = handle(applications.block, async ({ id, blocked }, { db, user }) => {
  const thread = await ownThread(db, user, id);
  const pair = { blockerId: user.id, blockedId: userOn(otherSide(thread.side), thread) };
  if (blocked)
    await db
      .insertInto("blocks")
      .values(pair)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  else
    await db
      .deleteFrom("blocks")
      .where((eb) => eb.and(pair))
      .execute();
  return {};
});
