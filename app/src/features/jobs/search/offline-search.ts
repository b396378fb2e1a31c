import type { Home } from "@local-job-map/core/contract/home";
import type { JobRow, WholeJob } from "@local-job-map/core/contract/jobs";
import { Clustering } from "@local-job-map/core/rules/clustering";
import { type Bbox, boxHolds, milesBetween } from "@local-job-map/core/rules/distance";
import { criteriaOf, type Filters, meets, type Sort, sortKey, traitsOf } from "@local-job-map/core/rules/filters";
import { xOf, yOf } from "@local-job-map/core/rules/mercator";
import { topYearlyCents } from "@local-job-map/core/rules/pay";
import { formulaMinutes, type TravelMode } from "@local-job-map/core/rules/travel";
import { termsOfJob, termsOfQuery } from "@local-job-map/core/rules/words";
import type { Viewport } from "../../../ui/map/props";

export type Match = WholeJob & { distanceMiles: number };

/** The server's search, by the same rules, over the jobs that the phone has kept. */
export function matchOffline(jobs: WholeJob[], filters: Filters, home: Home, age: number, now: number): Match[] {
  const criteria = criteriaOf(filters, { age, radiusMiles: home.radiusMiles }, now);
  const wanted = termsOfQuery(filters.text);
  const { commute } = filters;
  return jobs
    .map((job) => ({ ...job, distanceMiles: milesBetween(home, job) }))
    .filter((job) => {
      if (job.distanceMiles > criteria.maxMiles || !meets(criteria, traitsOf(job), topYearlyCents(job), job.expiresAt))
        return false;
      if (commute && formulaMinutes(commute.mode, job.distanceMiles) > commute.maxMinutes) return false;
      const terms = wanted.length > 0 ? termsOfJob(job) : undefined;
      return wanted.every((term) => terms?.has(term));
    });
}

export function markersOffline(matches: Match[], { bbox, ...screen }: Viewport) {
  const clustering = new Clustering(bbox, screen);
  for (const [index, job] of matches.entries())
    if (boxHolds(bbox, job)) clustering.add(index, xOf(job.lng), yOf(job.lat));
  const { pins, clusters } = clustering.finish();
  return { pins: pins.flatMap((index) => matches[index] ?? []), clusters };
}

export function rowsOffline(
  matches: Match[],
  { sort, mode, bbox }: { sort: Sort; mode: TravelMode; bbox?: Bbox },
): JobRow[] {
  const key = (job: Match) => sortKey(sort, job.distanceMiles, topYearlyCents(job), job.liveAt);
  return matches
    .filter((job) => !bbox || boxHolds(bbox, job))
    .sort((a, b) => key(a) - key(b) || (a.id < b.id ? -1 : 1))
    .map((job) => ({
      ...job,
      minutes: job.showFullAddress ? formulaMinutes(mode, job.distanceMiles) : null,
      approximate: true,
    }));
}
