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

/** Joins lines that meet end to end. A highway comes in short pieces, and a shield needs a long one. */
export function joinLines(lines: Position[][]): Position[][] {
  const byEnd = new Map<string, Position[]>();
  const joined = new Set<Position[]>();
  const endsOf = (line: Position[]) => [`${line[0]}`, `${line.at(-1)}`];

  function withNeighbourAtEnd(line: Position[]): Position[] {
    const end = `${line.at(-1)}`;
    const next = byEnd.get(end);
    if (!next || !joined.delete(next)) return line;
    return line.concat((`${next[0]}` === end ? next : next.toReversed()).slice(1));
  }

  for (const piece of lines) {
    const line = withNeighbourAtEnd(withNeighbourAtEnd(piece).toReversed());
    joined.add(line);
    for (const end of endsOf(line)) byEnd.set(end, line);
  }
  return [...joined];
}
