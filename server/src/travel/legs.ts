import type { Point } from "@local-job-map/core/rules/distance";
import type { StreetMode } from "@local-job-map/core/rules/travel";
import { LRUCache } from "lru-cache";
import type { Leg, TravelTimeProvider } from "./provider";

const MAX_LINE_POINTS = 100_000;
const LEG_OVERHEAD_POINTS = 10;
const LIFETIME_MS = 60 * 60 * 1000;

export type FindLeg = (from: Point, to: Point, mode: StreetMode) => Promise<Leg>;

/** Remembers recent legs, so that a job's times and its line are one computation and a late one isn't wasted. */
export function rememberLegs(provider: TravelTimeProvider): FindLeg {
  const legs = new LRUCache<string, Leg, () => Promise<Leg>>({
    maxSize: MAX_LINE_POINTS,
    sizeCalculation: (leg) => LEG_OVERHEAD_POINTS + (leg.line?.length ?? 0),
    ttl: LIFETIME_MS,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: compute }) => compute(),
  });

  return (from, to, mode) =>
    legs.forceFetch([provider.id(), mode, from.lat, from.lng, to.lat, to.lng].join(), {
      context: () => provider.leg(from, to, mode),
    });
}
