import { messages } from "@local-job-map/core/contract/messages";
import { idTaken } from "@local-job-map/core/contract/refusal";
import { page } from "../../db/paging";
import { type Feature, handle } from "../../feature";
import { checkWritable, ownThread } from "../applications/access";
import { append, markRead } from "../applications/thread";

const send = handle(messages.send, ({ id, applicationId, body }, { db, user, now }) =>
  db.transaction().execute(async (trx) => {
    const thread = await ownThread(trx, user, applicationId);
    const repeated = await trx.selectFrom("messages").selectAll().where("id", "=", id).executeTakeFirst();
    if (repeated?.applicationId === applicationId && repeated.sender === thread.side) return repeated;
    if (repeated) throw idTaken();
    await checkWritable(trx, thread);
    return append(trx, thread, { id, kind: "text", body }, now());
  }),
);

const byApplication = handle(messages.byApplication, async ({ applicationId, cursor, newestFirst }, { db, user }) => {
  await ownThread(db, user, applicationId);
  return page(db.selectFrom("messages").selectAll().where("applicationId", "=", applicationId), {
    cursor,
    by: ["position", "id"],
    direction: newestFirst ? "desc" : "asc",
    placeOf: (row) => [row.position, row.id],
  });
});

const read = handle(messages.markRead, async ({ applicationId, position }, { db, user }) => {
  await db.transaction().execute(async (trx) => markRead(trx, await ownThread(trx, user, applicationId), position));
  return {};
});

export const messagesFeature: Feature = { handlers: [send, byApplication, read] };
