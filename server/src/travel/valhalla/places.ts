import type { Point } from "@local-job-map/core/rules/distance";
import type { StreetMode } from "@local-job-map/core/rules/travel";
import * as v from "valibot";
import type { Engine } from "./engine";

export const COSTING: Record<StreetMode, string> = { drive: "auto", bike: "bicycle", walk: "pedestrian" };
/** A point farther than this from a usable road isn't covered. Valhalla's default would jump 35 km to find one. */
export const SNAP_METERS = 300;
/** A road is well connected when this many junctions lead to it and away from it. */
const CONNECTED_JUNCTIONS = 50;

const Position = v.object({ correlated_lat: v.number(), correlated_lon: v.number() });
const Road = v.object({
  ...Position.entries,
  distance: v.number(),
  inbound_reach: v.number(),
  outbound_reach: v.number(),
});
const BriefAnswer = v.array(v.object({ edges: v.nullish(v.array(Position), []) }));
const VerboseAnswer = v.array(v.object({ edges: v.array(Road) }));

/** A location in Valhalla's terms, which it puts on the nearest road and no other. */
export type Place = ReturnType<typeof placeAt>;

const placeAt = (lat: number, lon: number) => ({ lat, lon, search_cutoff: SNAP_METERS, minimum_reachability: 0 });

function bestOf(roads: v.InferOutput<typeof Road>[]): Place | undefined {
  const nearestFirst = roads.toSorted((a, b) => a.distance - b.distance);
  const best =
    nearestFirst.find((road) => Math.min(road.inbound_reach, road.outbound_reach) >= CONNECTED_JUNCTIONS) ??
    nearestFirst[0];
  return best && placeAt(best.correlated_lat, best.correlated_lon);
}

/**
 * Ties each point that has a road nearby to a single one. Beside a poorly connected road, Valhalla offers a second;
 * its routes and its matrices then choose differently, and their times can differ by five minutes.
 */
export async function findPlaces(ask: Engine["ask"], points: Point[], mode: StreetMode): Promise<Map<Point, Place>> {
  function locate(asked: Point[], verbose: boolean) {
    const locations = asked.map(({ lat, lng }) => ({
      ...placeAt(lat, lng),
      minimum_reachability: CONNECTED_JUNCTIONS,
    }));
    return ask("locate", { locations, costing: COSTING[mode], verbose });
  }

  const places = new Map<Point, Place>();
  const brief = v.parse(BriefAnswer, await locate(points, false));
  const undecided = points.filter((point, index) => {
    const positions = new Set(brief[index]?.edges.map((edge) => `${edge.correlated_lat} ${edge.correlated_lon}`));
    if (positions.size === 1) places.set(point, placeAt(point.lat, point.lng));
    return positions.size > 1;
  });
  if (undecided.length === 0) return places;

  // A verbose answer is kilobytes a point, so it is asked for these few alone.
  const verbose = v.parse(VerboseAnswer, await locate(undecided, true));
  undecided.forEach((point, index) => {
    const place = bestOf(verbose[index]?.edges ?? []);
    if (place) places.set(point, place);
  });
  return places;
}
