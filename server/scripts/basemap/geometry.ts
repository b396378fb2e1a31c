import type { Geometry, Position } from "geojson";

export const polygonsOf = (geometry: Geometry): Position[][][] =>
  geometry.type === "MultiPolygon" ? geometry.coordinates : geometry.type === "Polygon" ? [geometry.coordinates] : [];

export const linesOf = (geometry: Geometry): Position[][] =>
  geometry.type === "MultiLineString"
    ? geometry.coordinates
    : geometry.type === "LineString"
      ? [geometry.coordinates]
      : [];

/** In square degrees. */
const areaOf = (ring: Position[]) =>
  Math.abs(
    ring.reduce((sum, [x = 0, y = 0], index) => {
      const [nextX = x, nextY = y] = ring[index + 1] ?? [];
      return sum + x * nextY - nextX * y;
    }, 0) / 2,
  );

/** The zoom at which a polygon first covers about 12 square points. */
export const zoomToSee = ([outline = []]: Position[][]) =>
  Math.ceil(Math.log2((360 / 512) * Math.sqrt(12 / areaOf(outline))));

/** Chaikin's corner cutting. The sources are drawn at 1:10 million, so their corners mean nothing up close. */
const cutCorners = (line: Position[]): Position[] =>
  line.slice(1).flatMap(([x = 0, y = 0], index) => {
    const [lastX = x, lastY = y] = line[index] ?? [];
    return [0.25, 0.75].map((part) => [lastX + (x - lastX) * part, lastY + (y - lastY) * part]);
  });

export const smoothLine = (line: Position[]) => [
  ...line.slice(0, 1),
  ...cutCorners(cutCorners(line)),
  ...line.slice(-1),
];

export function smoothRing(ring: Position[]): Position[] {
  const closed = (open: Position[]) => [...open, ...open.slice(0, 1)];
  return closed(cutCorners(closed(cutCorners(ring))));
}
