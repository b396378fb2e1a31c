import { postings } from "@local-job-map/core/contract/postings";
import type { Trx } from "../../db/database";
import { handle } from "../../feature";
import { closeApplications } from "../applications/close";
import { ownPosting } from "./access";
import { type NamedPosting, selectPostings } from "./job-text";
import { after, type Changes, storePostings } from "./lifecycle";

export const postingsOf = (trx: Trx, employerId: string) =>
  selectPostings(trx).where("postings.employerId", "=", employerId);

export async function closePostings(
  trx: Trx,
  closing: NamedPosting[],
  now: number,
  changes: Changes = {},
): Promise<void> {
  // A reason on a closed posting means that staff removed it.
  await storePostings(
    trx,
    closing.map((posting) => after(posting, "close", { rejectReason: null, ...changes }, now)),
  );
}

/** For a suspension or a deletion. */
export async function closeBusiness(trx: Trx, employerId: string, now: number): Promise<void> {
  await closePostings(
    trx,
    await postingsOf(trx, employerId).where("status", "not in", ["draft", "closed"]).execute(),
    now,
  );
  await closeApplications(trx, { employerId });
}

export const close = handle(postings.close, async ({ id }, { db, user, now }) => {
  await db.transaction().execute(async (trx) => {
    const posting = await ownPosting(trx, user.id, id);
    if (posting.status === "draft") await trx.deleteFrom("postings").where("id", "=", id).execute();
    else if (posting.status !== "closed") {
      await closePostings(trx, [posting], now());
      await closeApplications(trx, { postingId: id }, { spareHired: true });
    }
  });
  return {};
});
