import type { JobSummary } from "@local-job-map/core/contract/jobs";
import type { Bbox } from "@local-job-map/core/rules/distance";
import { type Sort, sortKey } from "@local-job-map/core/rules/filters";
import type { Place } from "../../db/paging";
import type { LiveJobs, Search } from "./live-jobs";

interface Ranking {
  sort: Sort;
  limit: number;
  after?: Place;
  bbox?: Bbox;
}

interface Ranked {
  key: number;
  job: JobSummary;
}

const precedes = (key: number, id: string, other: Ranked) =>
  key < other.key || (key === other.key && id < other.job.id);

/** The first `limit` matches past `after`, and how many match in all, without sorting the rest. */
export function rank(jobs: LiveJobs, search: Search, { sort, limit, after, bbox }: Ranking) {
  const [afterKey, afterId] = after ?? [Number.NEGATIVE_INFINITY, ""];
  const best: Ranked[] = [];
  let worstKept = Number.POSITIVE_INFINITY;

  const { count: total, slot: slots, distance, topYearlyCents } = jobs.search(search, bbox);
  for (let at = 0; at < total; at++) {
    const slot = slots[at] as number;
    const key = sortKey(
      sort,
      distance[at] as number,
      topYearlyCents[at] as number,
      sort === "newest" ? jobs.summary(slot).liveAt : 0,
    );
    if (key > worstKept || key < afterKey) continue;
    const job = jobs.summary(slot);
    if (key === afterKey && job.id <= afterId) continue;

    let [low, high] = [0, best.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (precedes(key, job.id, best[middle] as Ranked)) high = middle;
      else low = middle + 1;
    }
    if (low === limit) continue;
    best.splice(low, 0, { key, job });
    if (best.length > limit) best.pop();
    if (best.length === limit) worstKept = (best[limit - 1] as Ranked).key;
  }
  return { best, total };
}
