import { noHome } from "@local-job-map/core/contract/home";
import { ageAt } from "@local-job-map/core/rules/age";
import type { Point } from "@local-job-map/core/rules/distance";
import { criteriaOf, type Filters } from "@local-job-map/core/rules/filters";
import { termsOfQuery } from "@local-job-map/core/rules/words";
import { prepared } from "../../db/prepared";
import type { Services } from "../../services";
import type { LiveJobs, Search } from "./live-jobs";

export interface Seeker {
  id: string;
  birthDate: string | null;
}

export const ageOf = ({ birthDate }: Seeker, now: number): number => (birthDate ? ageAt(birthDate, now) : 0);

const homeAndRevision = prepared((db, userId: string) =>
  db
    .selectFrom(["homes", "installation"])
    .select(["homes.lat", "homes.lng", "homes.radiusMiles", "installation.revision"])
    .where("homes.userId", "=", userId),
);

/** Every live job's point, whatever its terms. */
function pointsWithin(jobs: LiveJobs, home: Point, radiusMiles: number): Point[] {
  const criteria = criteriaOf({}, { age: Number.POSITIVE_INFINITY, radiusMiles }, 0);
  return jobs
    .search({ home, criteria, terms: [] })
    .slots()
    .map((slot) => jobs.summary(slot));
}

/** Turns a seeker's filters into a search of the jobs as they are now. */
export async function prepareSearch(services: Services, seeker: Seeker, filters: Filters, options?: { wait: boolean }) {
  const [found] = await homeAndRevision(services.db, seeker.id);
  if (!found) throw noHome();
  const { lat, lng, radiusMiles, revision } = found;
  const [home, now] = [{ lat, lng }, services.now()];
  const jobs = await services.jobIndex.at(revision);

  const reach =
    filters.commute &&
    (await services.travel.reach(
      home,
      filters.commute,
      { revision, pointsWithin: (center, miles) => pointsWithin(jobs, center, miles) },
      options,
    ));
  const criteria = criteriaOf(filters, { age: ageOf(seeker, now), radiusMiles }, now);
  // A reach of nothing must not keep a job at the very door.
  if (reach) criteria.maxMiles = reach.maxMiles > 0 ? Math.min(criteria.maxMiles, reach.maxMiles) : -1;

  const search: Search = { home, criteria, terms: termsOfQuery(filters.text), reaches: reach?.includes };
  const commuteState = { approximate: reach?.approximate ?? false, pending: reach?.pending ?? false };
  return { jobs, search, area: reach?.area ?? [], commuteState };
}
