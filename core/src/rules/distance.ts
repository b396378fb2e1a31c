export interface Point {
  lat: number;
  lng: number;
}

export type Bbox = [west: number, south: number, east: number, north: number];

export const EARTH_RADIUS_MILES = 3958.7613;
export const METERS_PER_MILE = 1609.344;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Haversine distance. */
export function milesBetween(a: Point, b: Point): number {
  const northward = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const eastward = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    northward ** 2 + Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE) * eastward ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const metersBetween = (a: Point, b: Point): number => milesBetween(a, b) * METERS_PER_MILE;

/** The smallest box that holds every point within `miles` of `center`. */
export function boxAround(center: Point, miles: number): Bbox {
  const arc = miles / EARTH_RADIUS_MILES;
  const latSpan = arc / RADIANS_PER_DEGREE;
  const lngSpan =
    Math.asin(Math.min(1, Math.sin(arc) / Math.cos(center.lat * RADIANS_PER_DEGREE))) / RADIANS_PER_DEGREE;
  return [center.lng - lngSpan, center.lat - latSpan, center.lng + lngSpan, center.lat + latSpan];
}

export const boxHolds = ([west, south, east, north]: Bbox, { lat, lng }: Point): boolean =>
  lng >= west && lng <= east && lat >= south && lat <= north;

/** Two decimals, about 1 km: all that anyone may learn of where an area-only posting is. */
export const areaPoint = ({ lat, lng }: Point): Point => ({
  lat: Math.round(lat * 100) / 100,
  lng: Math.round(lng * 100) / 100,
});
