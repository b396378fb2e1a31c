import { EARTH_RADIUS_MILES, METERS_PER_MILE, type Point } from "@local-job-map/core/rules/distance";

export type Line = [lng: number, lat: number][];

/** Metres east and north. */
export interface Offset {
  x: number;
  y: number;
}

const METERS_PER_DEGREE = (EARTH_RADIUS_MILES * METERS_PER_MILE * Math.PI) / 180;

/** A flat map around the origin, true to a few centimetres over a kilometre. */
export function planeAt(origin: Point) {
  const metersPerLng = METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return {
    flatten: ({ lat, lng }: Point): Offset => ({
      x: (lng - origin.lng) * metersPerLng,
      y: (lat - origin.lat) * METERS_PER_DEGREE,
    }),
    raise: ({ x, y }: Offset): Point => ({
      lat: origin.lat + y / METERS_PER_DEGREE,
      lng: origin.lng + x / metersPerLng,
    }),
  };
}

const asPoint = ([lng, lat]: Line[number] = [0, 0]): Point => ({ lat, lng });

export const endsOf = (line: Line): Point[] => [asPoint(line[0]), asPoint(line.at(-1))];

/** Each straight piece: where it starts, its unit direction, its length and the length before it. */
function piecesOf(line: Line, origin: Point) {
  const corners = line.map((corner) => planeAt(origin).flatten(asPoint(corner)));
  let total = 0;
  const pieces = corners.flatMap((start, index) => {
    const end = corners[index + 1] ?? start;
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    if (length === 0) return [];
    total += length;
    return [{ start, dx: (end.x - start.x) / length, dy: (end.y - start.y) / length, length, before: total - length }];
  });
  return { pieces, total };
}

/** The point at a share of the line's length, `leftMeters` to its left (or right, if negative). */
export function pointAlong(line: Line, share: number, leftMeters = 0): Point {
  const origin = asPoint(line[0]);
  const { pieces, total } = piecesOf(line, origin);
  const piece = pieces.findLast(({ before }) => before <= share * total);
  if (!piece) return origin;
  const { start, dx, dy, before } = piece;
  const run = share * total - before;
  return planeAt(origin).raise({ x: start.x + dx * run - dy * leftMeters, y: start.y + dy * run + dx * leftMeters });
}

/** Where the line passes nearest to the point: how near, at what share of its length, and 1 if the point is left. */
export function nearestOnLine(line: Line, point: Point): { meters: number; share: number; side: number } {
  const { pieces, total } = piecesOf(line, point);
  let nearest = { meters: Number.POSITIVE_INFINITY, share: 0, side: 1 };
  for (const { start, dx, dy, length, before } of pieces) {
    const run = Math.min(length, Math.max(0, -start.x * dx - start.y * dy));
    const meters = Math.hypot(start.x + dx * run, start.y + dy * run);
    const side = dy * start.x - dx * start.y >= 0 ? 1 : -1;
    if (meters < nearest.meters) nearest = { meters, share: (before + run) / total, side };
  }
  return nearest;
}
