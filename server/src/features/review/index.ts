import type { Feature } from "../../feature";
import { decide, remove, suspend, withdrawTrust } from "./decisions";
import { decided } from "./notice";
import { dossier, queue, record } from "./queue";
import { create, dismiss, get, list } from "./reports";

export const reviewFeature: Feature = {
  handlers: [queue, dossier, record, decide, remove, withdrawTrust, suspend, create, list, get, dismiss],
  notices: [decided],
  personalData: {
    export: async (db, user) => ({
      reports: await db
        .selectFrom("reports")
        .select(["postingId", "reason", "details", "createdAt"])
        .where("reporterId", "=", user.id)
        .execute(),
    }),
    async erase(trx, user) {
      await trx.updateTable("reports").set({ details: "" }).where("reporterId", "=", user.id).execute();
    },
  },
};
