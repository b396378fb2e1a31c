import { setImmediate } from "node:timers/promises";
import { JobText } from "@local-job-map/core/contract/job-text";
import { postingClosed, wrongStatus } from "@local-job-map/core/contract/postings";
import { areaPoint } from "@local-job-map/core/rules/distance";
import { scamSigns } from "@local-job-map/core/rules/posting-checks";
import { type PostingEvent, postingStatusAfter } from "@local-job-map/core/rules/posting-status";
import type { Row, Trx } from "../../db/database";
import { nextRevision } from "../../db/revision";
import type { StoredJobText } from "../../db/tables/postings";
import { jobTextOf, type NamedPosting } from "./job-text";

export type Changes = Partial<NamedPosting>;

const TEXT_KEYS = Object.keys(JobText.entries).map((key) =>
  key.replace(/^pay(Min|Max)$/, "$&Cents"),
) as (keyof StoredJobText)[];
/** All that seekers read, bar the deadline. */
const REVIEWED_KEYS = TEXT_KEYS.filter((key) => key !== "applyBy");
const ROWS_A_STATEMENT = 100;

export const differs = (
  posting: NamedPosting,
  changes: Changes,
  keys = Object.keys(changes) as (keyof Changes)[],
): boolean => keys.some((key) => key in changes && String(posting[key]) !== String(changes[key]));

/** An area-only posting's street and exact point are never written to its row. */
export const publicPlace = (
  { id, street, city, state, zip, lat, lng }: Row<"locations">,
  showFullAddress: boolean,
) => ({
  ...{ locationId: id, showFullAddress, city, state, zip },
  ...(showFullAddress ? { street, lat, lng } : { street: null, ...areaPoint({ lat, lng }) }),
});

/** The posting as it stands after an event. Every change to one passes through here. */
export function after(posting: NamedPosting, event: PostingEvent, changes: Changes, now: number): NamedPosting {
  const status = postingStatusAfter(posting.status, event);
  if (!status) throw posting.status === "closed" ? postingClosed() : wrongStatus();

  const next = { ...posting, ...changes, status, version: posting.version + 1, updatedAt: now };
  const snapshot = () => Object.fromEntries(TEXT_KEYS.map((key) => [key, posting[key]])) as StoredJobText;
  const suspect =
    event === "publish" ? scamSigns(jobTextOf(next)).length > 0 : event === "amend" && posting.waitingSince !== null;
  return {
    ...next,
    lastLive: status === "live" ? null : posting.status === "live" ? snapshot() : posting.lastLive,
    liveAt: posting.liveAt ?? (status === "live" ? now : null),
    rejectReason: status === "live" ? null : next.rejectReason,
    waitingSince: status === "pending" || suspect ? (posting.waitingSince ?? now) : null,
  };
}

/** The posting after its owner submits it. Trust skips review, except for a posting that a reviewer turned down. */
export function submitted(posting: NamedPosting, changes: Changes, trusted: boolean, now: number): NamedPosting {
  if (posting.status === "live" && !differs(posting, changes, REVIEWED_KEYS))
    return after(posting, "amend", changes, now);
  return after(posting, trusted && posting.rejectReason === null ? "publish" : "sendToReview", changes, now);
}

/** The posting after its business is renamed or its location moves. */
export const carriedAlong = (posting: NamedPosting, changes: Changes, trusted: boolean, now: number): NamedPosting =>
  posting.status === "live" ? submitted(posting, changes, trusted, now) : after(posting, "amend", changes, now);

/** Writes new or changed postings under one revision. */
export async function storePostings(trx: Trx, postings: NamedPosting[]): Promise<void> {
  if (postings.length === 0) return;
  const revision = await nextRevision(trx);
  for (let start = 0; start < postings.length; start += ROWS_A_STATEMENT) {
    // Others' reads get a turn during a large import.
    if (start > 0) await setImmediate();
    const rows = postings
      .slice(start, start + ROWS_A_STATEMENT)
      .map(({ employerName: _, shifts, lastLive, ...row }) => ({
        ...row,
        revision,
        shifts: JSON.stringify(shifts),
        lastLive: lastLive && JSON.stringify(lastLive),
      }));
    const columns = Object.keys(rows[0] ?? {}).filter((column) => column !== "id") as (keyof Row<"postings">)[];
    await trx
      .insertInto("postings")
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .column("id")
          .doUpdateSet((eb) => Object.fromEntries(columns.map((column) => [column, eb.ref(`excluded.${column}`)]))),
      )
      .execute();
  }
}
