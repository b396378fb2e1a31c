import { jobs as contract, OFFLINE_JOBS } from "@local-job-map/core/contract/jobs";
import { milesBetween } from "@local-job-map/core/rules/distance";
import { fromCursor, toCursor } from "../../db/paging";
import { handle } from "../../feature";
import { isOpen, jobTextOf, selectPostings } from "../postings/job-text";
import { prepareSearch } from "./prepare-search";
import { rank } from "./rank";

/** Few enough for their routes to be found within the travel deadline. */
const JOBS_A_PAGE = 30;
/** Of long text. A phone stores about 1.5 million in all, so very wordy jobs come fewer at a time. */
const OFFLINE_CHARACTERS = 700_000;

export const list = handle(contract.list, async ({ filters, sort, cursor, bbox, mode }, context) => {
  const after = cursor ? fromCursor(cursor) : undefined;
  const { jobs, search, commuteState } = await prepareSearch(context, context.user, filters);
  const { best, total } = rank(jobs, search, { sort, limit: JOBS_A_PAGE + 1, after, bbox });
  const shown = best.slice(0, JOBS_A_PAGE).map(({ job }) => job);
  const last = best.length > JOBS_A_PAGE ? best[JOBS_A_PAGE - 1] : undefined;

  const timed = shown.filter(({ showFullAddress }) => showFullAddress);
  const times = mode ? await context.travel.minutesTo(search.home, timed, mode) : [];
  const items = shown.map((job) => {
    const time = times[timed.indexOf(job)];
    return {
      distanceMiles: milesBetween(search.home, job),
      minutes: time?.minutes ?? null,
      approximate: time?.approximate ?? false,
      ...job,
    };
  });
  return { items, nextCursor: last ? toCursor([last.key, last.job.id]) : null, total, ...commuteState };
});

export const nearest = handle(contract.nearest, async (_, context) => {
  const { jobs, search } = await prepareSearch(context, context.user, {});
  const { best, total } = rank(jobs, search, { sort: "distance", limit: OFFLINE_JOBS });
  const ids = best.map(({ job }) => job.id);
  const rows = ids.length > 0 ? await selectPostings(context.db).where("postings.id", "in", ids).execute() : [];
  const open = new Map(rows.filter((row) => isOpen(row, context.now())).map((row) => [row.id, row]));
  let room = OFFLINE_CHARACTERS;
  const items = ids.flatMap((id) => {
    const row = open.get(id);
    room -= row ? row.description.length + row.benefits.length : 0;
    return row && room >= 0 ? { ...jobTextOf(row), id, liveAt: row.liveAt ?? 0, expiresAt: row.expiresAt } : [];
  });
  return { items, total };
});
