import type { Point } from "@local-job-map/core/rules/distance";
import { type StreetMode, streetLimit, transitMinutes } from "@local-job-map/core/rules/travel";
import { LRUCache } from "lru-cache";
import type { Logger } from "pino";
import type { Db } from "../db/database";
import { createDeadline } from "./deadline";
import { formulaReach } from "./formula-provider";
import { rememberLegs } from "./legs";
import { Origin } from "./origin";
import type { TravelTimeProvider } from "./provider";
import type { Reach, Travel } from "./travel";
import { cachedTimes, TIMES_LIFETIME_MS } from "./trip-times";

/** About 30 MB. */
const MAX_POINTS_HELD = 500_000;
const ORIGIN_OVERHEAD_POINTS = 20;
const NOWHERE: Reach = { maxMiles: 0, includes: () => false, area: [], approximate: true };

export interface TravelContext {
  db: Db;
  log: Pick<Logger, "info" | "warn" | "error">;
  now(): number;
}

/** Puts caches, the deadline and the fallback to the formula around a provider. */
export function createTravel(provider: TravelTimeProvider, context: TravelContext): Travel {
  const inTime = createDeadline(context.log, context.now);
  const findLeg = rememberLegs(provider);
  const origins = new LRUCache<string, { origin: Origin }>({
    maxSize: MAX_POINTS_HELD,
    sizeCalculation: ({ origin }) => ORIGIN_OVERHEAD_POINTS + origin.size,
    ttl: TIMES_LIFETIME_MS,
    noUpdateTTL: true,
  });

  function originAt({ lat, lng }: Point, mode: StreetMode): Origin {
    const key = `${provider.id()} ${mode} ${lat} ${lng}`;
    const known = origins.get(key);
    if (known) return known.origin;
    // The cache measures an entry again only when given a new value, hence the wrapper.
    const store = () => origins.set(key, { origin });
    const origin: Origin = new Origin(provider, { lat, lng }, mode, store);
    store();
    return origin;
  }

  return {
    timesFor: cachedTimes({ ...context, providerId: () => provider.id(), findLeg, inTime }),

    async route(home, destination, mode) {
      if (mode === "transit") return null;
      const { value: leg } = await inTime(findLeg(home, destination, mode));
      return leg?.line ?? null;
    },

    async minutesTo(home, destinations, mode) {
      const origin = originAt(home, mode === "transit" ? "drive" : mode);
      await inTime(origin.measure(destinations, "quick"));
      const found = destinations.map((point) => origin.minutesTo(point));
      return mode === "transit" ? found.map((drive) => ({ ...drive, minutes: transitMinutes(drive.minutes) })) : found;
    },

    async reach(home, commute, jobs, options) {
      const { mode, maxMinutes } = streetLimit(commute);
      if (maxMinutes < 1) return NOWHERE;
      const origin = originAt(home, mode);
      const settled = origin.settledReach(maxMinutes, jobs.revision);
      if (settled) return settled;
      const outcome = await inTime(origin.reach(maxMinutes, jobs), options?.wait);
      return "missed" in outcome
        ? { ...formulaReach(home, commute), pending: outcome.missed === "late" }
        : outcome.value;
    },

    close: () => provider.close(),
  };
}
