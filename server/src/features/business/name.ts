import { business } from "@local-job-map/core/contract/business";
import type { Trx } from "../../db/database";
import { handle } from "../../feature";
import { type Business, ownBusiness } from "../postings/access";
import { postingsOf } from "../postings/close";
import { carriedAlong, storePostings } from "../postings/lifecycle";

/** Seekers read the name on every posting, so it is reviewed like any other text. */
export async function rename(
  trx: Trx,
  { id, trusted, businessName }: Business,
  name: string,
  now: number,
): Promise<void> {
  if (name === businessName) return;
  const postings = await postingsOf(trx, id).where("status", "in", ["live", "pending"]).execute();
  await storePostings(
    trx,
    postings.map((posting) => carriedAlong(posting, { employerName: name }, trusted, now)),
  );
  await trx.updateTable("employers").set({ businessName: name }).where("id", "=", id).execute();
}

export const renameBusiness = handle(business.rename, async ({ businessName }, { db, user, now }) => {
  await db.transaction().execute(async (trx) => rename(trx, await ownBusiness(trx, user.id), businessName, now()));
  return {};
});
