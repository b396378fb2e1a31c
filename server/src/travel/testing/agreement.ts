import { type Bbox, milesBetween, type Point } from "@local-job-map/core/rules/distance";
import { type Commute, formulaReachMiles, type TravelMode, type TravelTimes } from "@local-job-map/core/rules/travel";
import type { LiveJobs, Reach, Travel } from "../travel";

/** Where the west Portland extract has every street. */
export const WEST_PORTLAND: Bbox = [-122.796, 45.451, -122.643, 45.546];

/** Limits that fit inside that extract. */
export const COMMUTES: Commute[] = [
  { mode: "drive", maxMinutes: 8 },
  { mode: "bike", maxMinutes: 20 },
  { mode: "walk", maxMinutes: 30 },
  { mode: "transit", maxMinutes: 25 },
];

const DETAIL_FIELD: Record<TravelMode, keyof TravelTimes> = {
  drive: "driveMin",
  bike: "bikeMin",
  walk: "walkMin",
  transit: "transitEstMin",
};

/** Numbers in [0, 1), the same for the same seed. */
export function seededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export const scatter = ([west, south, east, north]: Bbox, count: number, random: () => number): Point[] =>
  Array.from({ length: count }, () => ({
    lat: south + random() * (north - south),
    lng: west + random() * (east - west),
  }));

export const liveJobs = (points: Point[], revision = 1): LiveJobs => ({
  revision,
  pointsWithin: (center, miles) => points.filter((point) => milesBetween(center, point) <= miles),
});

export const keeps = (reach: Reach, home: Point, job: Point): boolean =>
  milesBetween(home, job) < reach.maxMiles && (reach.includes?.(job.lat, job.lng) ?? true);

interface Trial {
  travel: Travel;
  seekerId: string;
  commute: Commute;
  /** Homes and jobs are drawn from these. */
  places: Point[];
  homes: number;
  jobsPerHome: number;
  random(): number;
}

/** Sets the commute filter and the list's minutes against Job Detail, which routes each pair by itself. */
export async function measureAgreement({ travel, seekerId, commute, places, homes, jobsPerHome, random }: Trial) {
  const draw = (from: Point[], count: number) =>
    Array.from({ length: count }, () => from[Math.floor(random() * from.length)]).filter(
      (point) => point !== undefined,
    );
  const tally = { pairs: 0, within: 0, agreed: 0, worstOver: 0, sameInList: 0, approximate: 0 };

  for (const [version, home] of draw(places, homes).entries()) {
    // Streets are slower than the formula, so a little beyond its circle about half of the jobs fit.
    const nearby = places.filter((place) => milesBetween(home, place) < formulaReachMiles(commute) * 1.1);
    const jobs = draw(nearby, jobsPerHome);
    const reach = await travel.reach(home, commute, liveJobs(jobs), { wait: true });
    const listed = await travel.minutesTo(home, jobs, commute.mode);

    for (const [index, job] of jobs.entries()) {
      const times = await travel.timesFor({
        seekerId,
        home: { ...home, version },
        posting: { ...job, id: `job-${index}` },
      });
      if (!times) throw new Error("Job Detail had no times");
      const minutes = times[DETAIL_FIELD[commute.mode]];
      const fits = minutes <= commute.maxMinutes;
      const kept = keeps(reach, home, job);
      tally.pairs += 1;
      tally.within += Number(fits);
      tally.agreed += Number(fits === kept);
      tally.sameInList += Number(listed[index]?.minutes === minutes);
      tally.approximate += Number(listed[index]?.approximate);
      if (kept) tally.worstOver = Math.max(tally.worstOver, minutes - commute.maxMinutes);
    }
  }
  return tally;
}
