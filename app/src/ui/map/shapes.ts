import { boxAround, type Point } from "@local-job-map/core/rules/distance";
import type { Feature, FeatureCollection, Geometry } from "geojson";
import { useMemo } from "react";
import type { Colors } from "../tokens";
import type { JobMapProps, Ring } from "./props";

const CIRCLE_SIDES = 96;

/** At 50 miles this ellipse is within 1% of the true circle. */
function circle(center: Point, miles: number): Ring {
  const [, , east, north] = boxAround(center, miles);
  return Array.from({ length: CIRCLE_SIDES + 1 }, (_, side) => {
    const angle = (2 * Math.PI * (side % CIRCLE_SIDES)) / CIRCLE_SIDES;
    return [center.lng + (east - center.lng) * Math.cos(angle), center.lat + (north - center.lat) * Math.sin(angle)];
  });
}

type Shape = "radius" | "reach" | "route";

const shape = (name: Shape, geometry: Geometry): Feature => ({
  type: "Feature",
  properties: { shape: name },
  geometry,
});

export function useShapes({ home, movablePin, radiusMiles, reach, route }: JobMapProps): FeatureCollection {
  const { lat, lng } = home ?? movablePin?.point ?? {};
  return useMemo(() => {
    const features: Feature[] = [];
    if (lat !== undefined && lng !== undefined && radiusMiles) {
      features.push(shape("radius", { type: "Polygon", coordinates: [circle({ lat, lng }, radiusMiles)] }));
    }
    if (reach?.length) features.push(shape("reach", { type: "MultiPolygon", coordinates: reach }));
    if (route) features.push(shape("route", { type: "LineString", coordinates: route }));
    return { type: "FeatureCollection", features };
  }, [lat, lng, radiusMiles, reach, route]);
}

/** The style that shapes and markers are drawn on while the basemap is out of reach. */
export const NO_BASEMAP = { version: 8 as const, sources: {}, layers: [] };

const only = (name: Shape): ["==", ["get", "shape"], Shape] => ["==", ["get", "shape"], name];

/** How both map engines paint the shapes, bottom first. */
export const shapePaints = ({ accent, ground }: Colors) => ({
  fills: [
    { id: "radius-fill", filter: only("radius"), color: accent, opacity: 0.04 },
    { id: "reach-fill", filter: only("reach"), color: accent, opacity: 0.16 },
  ],
  lines: [
    { id: "radius", filter: only("radius"), color: accent, width: 2 },
    { id: "reach", filter: only("reach"), color: accent, width: 1 },
    { id: "route-edge", filter: only("route"), color: ground, width: 8 },
    { id: "route", filter: only("route"), color: accent, width: 4 },
  ],
});
