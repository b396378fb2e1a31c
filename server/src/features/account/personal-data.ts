import { account } from "@local-job-map/core/contract/account";
import { HOUR } from "@local-job-map/core/rules/calendar";
import { forgetErasedRows } from "../../db/database";
import { handle, type PersonalData } from "../../feature";
import type { Limit } from "../../http/limits";
import { endSessions } from "../../http/sessions";
import { forgetCode } from "./codes";
import { ownAccount } from "./users";

const EXPORTS: Limit = { name: "exports", max: 10, windowMs: HOUR };

export const exportAccount = (stores: PersonalData[]) =>
  handle(account.export, async (_, { db, user, limiter }) => {
    await limiter.spend(EXPORTS, user.id);
    const parts = await Promise.all(stores.map((store) => store.export(db, user)));
    return Object.assign({ account: await ownAccount(db, user.id) }, ...parts);
  });

export const deleteAccount = (stores: PersonalData[]) =>
  handle(account.delete, async (_, { db, user, now }) => {
    await db.transaction().execute(async (trx) => {
      await forgetCode(trx, (await ownAccount(trx, user.id)).email);
      for (const store of stores) await store.erase(trx, user, now());
      await trx.deleteFrom("outbox").where("userId", "=", user.id).execute();
      await endSessions(trx, user.id);
      await trx
        .updateTable("users")
        .set({ email: null, displayName: "", birthDate: null, passwordHash: null, mailOn: false, deletedAt: now() })
        .where("id", "=", user.id)
        .execute();
    });
    await forgetErasedRows(db);
    return {};
  });
