import type { Point } from "@local-job-map/core/rules/distance";

/** A ring is a flat list of longitudes and latitudes. Counts the edges due east of the point: inside, there is an odd number. */
export function ringsHold(rings: readonly number[][], { lat, lng }: Point): boolean {
  let inside = false;
  for (const ring of rings) {
    for (let at = 0; at + 3 < ring.length; at += 2) {
      const [x1, y1, x2, y2] = [ring[at] ?? 0, ring[at + 1] ?? 0, ring[at + 2] ?? 0, ring[at + 3] ?? 0];
      if (y1 > lat !== y2 > lat && lng < x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1)) inside = !inside;
    }
  }
  return inside;
}
