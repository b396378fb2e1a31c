import { account } from "@local-job-map/core/contract/account";
import { handle } from "../../feature";
import { ownAccount } from "./users";

export const getAccount = handle(account.get, (_, { db, user }) => ownAccount(db, user.id));

export const updateAccount = handle(account.update, async (changes, { db, user }) => {
  if (Object.keys(changes).length > 0) {
    await db.updateTable("users").set(changes).where("id", "=", user.id).where("deletedAt", "is", null).execute();
  }
  return ownAccount(db, user.id);
});

/** A session has one token, and a phone that changes hands notifies only whoever signed in last. */
export const registerDevice = handle(account.registerDevice, async ({ platform, token }, { db, user }) => {
  await db.transaction().execute(async (trx) => {
    await trx
      .deleteFrom("devices")
      .where((eb) => eb.or({ token, sessionId: user.sessionId }))
      .execute();
    await trx.insertInto("devices").values({ token, platform, userId: user.id, sessionId: user.sessionId }).execute();
  });
  return {};
});
