import polyline from "@googlemaps/polyline-codec";
import { metersBetween, type Point } from "@local-job-map/core/rules/distance";
import type { StreetMode } from "@local-job-map/core/rules/travel";
import * as v from "valibot";
import type { Line, Polygon } from "../travel";
import { type Engine, NoRoute } from "./engine";
import { COSTING, findPlaces } from "./places";

/** Enough for the long way round a river, yet a job with no way in doesn't send the search across the state. */
const DETOUR = { factor: 2, meters: 25_000 };
const OUTLINE_TOLERANCE_METERS: Record<StreetMode, number> = { drive: 150, bike: 60, walk: 25 };
const MAX_CONTOUR_MINUTES = 120;
const POLYLINE_DECIMALS = 6;

const Rings = v.array(v.array(v.tuple([v.number(), v.number()])));
const RouteAnswer = v.object({
  trip: v.object({ summary: v.object({ time: v.number() }), legs: v.tuple([v.object({ shape: v.string() })]) }),
});
const MatrixAnswer = v.object({
  sources_to_targets: v.object({ durations: v.tuple([v.array(v.nullable(v.number()))]) }),
});
const IsochroneAnswer = v.object({
  features: v.array(
    v.object({
      geometry: v.variant("type", [
        v.object({ type: v.literal("Polygon"), coordinates: Rings }),
        v.object({ type: v.literal("MultiPolygon"), coordinates: v.array(Rings) }),
      ]),
    }),
  ),
});

type Ask = Engine["ask"];

function nullIfNoRoute(error: unknown): null {
  if (error instanceof NoRoute) return null;
  throw error;
}

export async function findRoute(ask: Ask, from: Point, to: Point, mode: StreetMode) {
  const places = await findPlaces(ask, [from, to], mode);
  if (!places.has(from) || !places.has(to)) return null;
  const request = { locations: [places.get(from), places.get(to)], costing: COSTING[mode], directions_type: "none" };
  const answer = await ask("route", request).catch(nullIfNoRoute);
  if (!answer) return null;
  const { summary, legs } = v.parse(RouteAnswer, answer).trip;
  const line: Line = polyline.decode(legs[0].shape, POLYLINE_DECIMALS).map(([lat, lng]) => [lng, lat]);
  return { seconds: summary.time, line };
}

/** Seconds to each of `to` that streets lead to. */
export async function findDurations(ask: Ask, from: Point, to: Point[], mode: StreetMode): Promise<Map<Point, number>> {
  const places = await findPlaces(ask, [from, ...to], mode);
  const seconds = new Map<Point, number>();

  async function measure(targets: Point[]): Promise<void> {
    if (targets.length === 0) return;
    const farthest = Math.max(...targets.map((target) => metersBetween(from, target)));
    const answer = await ask("sources_to_targets", {
      sources: [places.get(from)],
      targets: targets.map((target) => places.get(target)),
      costing: COSTING[mode],
      verbose: false,
      expansion_max_distance: Math.round(farthest * DETOUR.factor + DETOUR.meters),
    }).catch(nullIfNoRoute);
    if (answer) {
      const [durations] = v.parse(MatrixAnswer, answer).sources_to_targets.durations;
      targets.forEach((target, index) => {
        const duration = durations[index];
        if (typeof duration === "number") seconds.set(target, duration);
      });
    } else if (targets.length > 1) {
      // A target on an island of the network fails the whole matrix, so halve until it is alone.
      await measure(targets.slice(0, targets.length >> 1));
      await measure(targets.slice(targets.length >> 1));
    }
  }

  if (places.has(from)) await measure(to.filter((target) => places.has(target)));
  return seconds;
}

/** The outline of what is within `minutes`, or null when `from` isn't covered. */
export async function findOutline(ask: Ask, from: Point, mode: StreetMode, minutes: number): Promise<Polygon[] | null> {
  // Far from any road, Valhalla doesn't refuse: it draws a speck around the point.
  const start = (await findPlaces(ask, [from], mode)).get(from);
  if (!start) return null;
  const answer = await ask("isochrone", {
    locations: [start],
    costing: COSTING[mode],
    contours: [{ time: Math.min(minutes, MAX_CONTOUR_MINUTES) }],
    polygons: true,
    // Keeps every island, such as the streets around a distant freeway exit.
    denoise: 0,
    generalize: OUTLINE_TOLERANCE_METERS[mode],
  }).catch(nullIfNoRoute);
  if (!answer) return null;
  return v
    .parse(IsochroneAnswer, answer)
    .features.flatMap(({ geometry }) => (geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates))
    .filter((polygon) => polygon.length > 0);
}
