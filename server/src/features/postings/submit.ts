import { postingClosed, postings, staleVersion } from "@local-job-map/core/contract/postings";
import { idTaken } from "@local-job-map/core/contract/refusal";
import type { Trx } from "../../db/database";
import { handle } from "../../feature";
import { type Business, ownBusiness, ownLocation, ownPosting } from "./access";
import { type Composing, columnsOf, compose, fieldsOf, newDraft, repeats } from "./compose";
import { selectPostings } from "./job-text";
import { after, differs, storePostings } from "./lifecycle";

interface Target {
  id: string;
  locationId?: string;
}

async function begin(trx: Trx, business: Business, { id, locationId }: Target, now: number): Promise<Composing> {
  const existing = await selectPostings(trx).where("postings.id", "=", id).executeTakeFirst();
  if (existing && existing.employerId !== business.id) throw idTaken();
  // A draft may be of a location that has since been retired.
  const kept = business.locations.find((location) => location.id === existing?.locationId);
  return { id, business, existing, now, location: ownLocation(business, locationId ?? kept?.id) };
}

function checkEditable({ existing }: Composing, version: number | undefined): void {
  if (existing?.status === "closed") throw postingClosed();
  if (existing && version !== undefined && version !== existing.version) throw staleVersion();
}

export const submit = handle(postings.submit, ({ id, locationId, version, copies, ...fields }, { db, user, now }) =>
  db.transaction().execute(async (trx) => {
    const business = await ownBusiness(trx, user.id);

    async function submitOne(target: Target, seenVersion?: number) {
      const composing = await begin(trx, business, target, now());
      const { existing } = composing;
      // Naming a rejected posting's current version asks for another review, even of the same text.
      const askingAgain = existing?.status === "rejected" && seenVersion === existing.version;
      if (existing && !askingAgain && repeats(fields, composing)) return existing;
      checkEditable(composing, seenVersion);

      const original = await trx
        .selectFrom("postings")
        .select("jobId")
        .where("employerId", "=", business.id)
        .where("title", "=", fields.title)
        .where("locationId", "!=", composing.location.id)
        .where("description", "=", fields.description)
        .limit(1)
        .executeTakeFirst();
      const posting = compose(fields, composing, original);
      await storePostings(trx, [posting]);
      return posting;
    }

    const posting = await submitOne({ id, locationId }, version);
    for (const copy of copies) await submitOne(copy);
    return posting;
  }),
);

export const saveDraft = handle(postings.saveDraft, ({ id, locationId, version, ...fields }, { db, user, now }) =>
  db.transaction().execute(async (trx) => {
    const composing = await begin(trx, await ownBusiness(trx, user.id), { id, locationId }, now());
    const { existing } = composing;
    const columns = columnsOf(fields, composing);
    if (existing && !differs(existing, columns)) return existing;
    checkEditable(composing, version);
    const draft = after(existing ?? newDraft(columns, composing), "saveDraft", columns, now());
    await storePostings(trx, [draft]);
    return draft;
  }),
);

export const repost = handle(postings.repost, ({ id, newId }, { db, user, now }) =>
  db.transaction().execute(async (trx) => {
    const original = await ownPosting(trx, user.id, id);
    const business = await ownBusiness(trx, user.id);
    const locationId = business.locations.find((location) => location.id === original.locationId)?.id;
    const composing = await begin(trx, business, { id: newId, locationId }, now());
    if (composing.existing) return composing.existing;

    const columns = columnsOf({ ...fieldsOf(original), applyBy: undefined }, composing);
    const draft = after(newDraft(columns, composing), "saveDraft", { jobId: original.jobId }, now());
    await storePostings(trx, [draft]);
    return draft;
  }),
);
