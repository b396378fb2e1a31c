import type { Point } from "@local-job-map/core/rules/distance";
import type { StreetMode } from "@local-job-map/core/rules/travel";
import { formulaLeg, formulaReach } from "./formula-provider";
import type { Lane, TravelTimeProvider } from "./provider";
import type { LiveJobs, Minutes, Reach } from "./travel";

/** Past this many distinct job sites within one reach, the formula answers. */
export const MAX_SITES = 50_000;
/** Valhalla's stock limit is 2,500. Smaller batches let other seekers' work in between. */
const BATCH_SIZE = 1000;
const NO_STREETS = 0;

/** One number for a point, to about a metre. */
const siteKey = (lat: number, lng: number): number => Math.round(lat * 1e5) * 1e8 + Math.round(lng * 1e5);

interface Limit {
  bound?: Reach;
  latest?: { revision: number; answer: Promise<Reach> };
  settled?: { revision: number; reach: Reach };
}

/** What is known of travel from one home by one mode. The map, the list and alerts all read these same minutes. */
export class Origin {
  private readonly minutesBySite = new Map<number, number>();
  private readonly limits = new Map<number, Limit>();
  private drawnPoints = 0;

  constructor(
    private readonly provider: TravelTimeProvider,
    private readonly home: Point,
    private readonly mode: StreetMode,
    private readonly onGrowth: () => void,
  ) {}

  /** In points held, each about 60 bytes. */
  get size(): number {
    return this.minutesBySite.size + this.drawnPoints;
  }

  /** By the formula for a point that hasn't been measured. */
  minutesTo(point: Point): Minutes {
    const minutes = this.minutesBySite.get(siteKey(point.lat, point.lng));
    return minutes ? { minutes, approximate: false } : formulaLeg(this.home, point, this.mode);
  }

  /** Asks the provider about the points that are new. */
  async measure(points: Iterable<Point>, lane: Lane): Promise<void> {
    const unknown = new Map<number, Point>();
    for (const { lat, lng } of points) {
      const key = siteKey(lat, lng);
      if (!this.minutesBySite.has(key)) unknown.set(key, { lat, lng });
      if (unknown.size > MAX_SITES) throw new TooManySites();
    }
    const sites = [...unknown.values()];
    for (let start = 0; start < sites.length; start += BATCH_SIZE) {
      const batch = sites.slice(start, start + BATCH_SIZE);
      const answers = await this.provider.minutes(this.home, batch, this.mode, lane);
      batch.forEach(({ lat, lng }, index) => {
        const answer = answers[index];
        if (answer) this.minutesBySite.set(siteKey(lat, lng), answer.approximate ? NO_STREETS : answer.minutes);
      });
      this.onGrowth();
    }
  }

  /** The finished answer, unless jobs have changed since. */
  settledReach(maxMinutes: number, revision: number): Reach | undefined {
    const settled = this.limits.get(maxMinutes)?.settled;
    return settled?.revision === revision ? settled.reach : undefined;
  }

  /** Everyone who asks at one revision shares one computation. A later revision queues behind it and adds only what is new. */
  reach(maxMinutes: number, jobs: LiveJobs): Promise<Reach> {
    const limit = this.limits.get(maxMinutes) ?? {};
    this.limits.set(maxMinutes, limit);
    const { revision } = jobs;
    if (limit.latest?.revision === revision) return limit.latest.answer;

    const answer = Promise.resolve(limit.latest?.answer).then(async () => {
      const reach = await this.workOut(limit, maxMinutes, jobs);
      limit.settled = { revision, reach };
      return reach;
    });
    limit.latest = { revision, answer };
    answer.catch(() => {
      limit.latest = undefined;
    });
    return answer;
  }

  private async workOut(limit: Limit, maxMinutes: number, jobs: LiveJobs): Promise<Reach> {
    limit.bound ??= await this.findBound(maxMinutes);
    if (limit.bound.approximate) return limit.bound;
    try {
      await this.measure(jobs.pointsWithin(this.home, limit.bound.maxMiles), "bulk");
    } catch (error) {
      if (!(error instanceof TooManySites)) throw error;
      limit.bound = formulaReach(this.home, { mode: this.mode, maxMinutes });
      return limit.bound;
    }
    return { ...limit.bound, includes: (lat, lng) => this.minutesTo({ lat, lng }).minutes <= maxMinutes };
  }

  private async findBound(maxMinutes: number): Promise<Reach> {
    const bound = await this.provider.area(this.home, this.mode, maxMinutes);
    this.drawnPoints += bound.area.flat(2).length;
    this.onGrowth();
    return bound;
  }
}

class TooManySites extends Error {}
