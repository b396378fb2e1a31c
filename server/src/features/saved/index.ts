import { MAX_SAVED, saved, tooManySaved } from "@local-job-map/core/contract/saved";
import type { Db } from "../../db/database";
import { page } from "../../db/paging";
import { type Feature, handle } from "../../feature";
import { visibleJob } from "../jobs/access";
import { ageOf } from "../jobs/prepare-search";
import { isOpen, lastLiveText, selectPostings } from "../postings/job-text";

const savedBy = (db: Db, seekerId: string) => db.selectFrom("savedJobs").where("seekerId", "=", seekerId);

const toggle = handle(saved.toggle, async ({ postingId, saved: wanted }, { db, user, now }) => {
  await db.transaction().execute(async (trx) => {
    if (!wanted) {
      await trx.deleteFrom("savedJobs").where("seekerId", "=", user.id).where("postingId", "=", postingId).execute();
      return;
    }
    if ((await visibleJob(trx, user, postingId, now())).saved) return;
    const { count } = await savedBy(trx, user.id)
      .select(trx.fn.countAll<number>().as("count"))
      .executeTakeFirstOrThrow();
    if (count >= MAX_SAVED) throw tooManySaved();
    await trx.insertInto("savedJobs").values({ seekerId: user.id, postingId, savedAt: now() }).execute();
  });
  return {};
});

const list = handle(saved.list, async ({ cursor }, { db, user, now }) => {
  const query = selectPostings(db)
    .innerJoin("savedJobs", "savedJobs.postingId", "postings.id")
    .select("savedJobs.savedAt")
    .where("savedJobs.seekerId", "=", user.id);
  const { items, nextCursor } = await page(query, {
    cursor,
    by: ["savedJobs.savedAt", "savedJobs.postingId"],
    direction: "desc",
    placeOf: (row) => [row.savedAt, row.id],
  });
  return {
    nextCursor,
    items: items.flatMap((posting) => {
      const text = lastLiveText(posting);
      const visible = text && text.minimumAge <= ageOf(user, now());
      return visible ? { ...text, postingId: posting.id, open: isOpen(posting, now()) } : [];
    }),
  };
});

const marks = handle(saved.marks, async (_, { db, user }) => {
  const idsOf = (rows: { postingId: string }[]) => rows.map(({ postingId }) => postingId);
  return {
    saved: idsOf(await savedBy(db, user.id).select("postingId").execute()),
    applied: idsOf(await db.selectFrom("applications").select("postingId").where("seekerId", "=", user.id).execute()),
  };
});

export const savedFeature: Feature = {
  handlers: [toggle, list, marks],
  personalData: {
    export: async (db, user) => ({ savedJobs: await savedBy(db, user.id).select(["postingId", "savedAt"]).execute() }),
    async erase(trx, user) {
      await trx.deleteFrom("savedJobs").where("seekerId", "=", user.id).execute();
    },
  },
};
