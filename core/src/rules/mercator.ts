/** The map's projection: x runs east and y south, each from 0 to 1. */
const EDGE_LATITUDE = 85.06;

export const xOf = (lng: number): number => lng / 360 + 0.5;

export function yOf(lat: number): number {
  const radians = (Math.max(-EDGE_LATITUDE, Math.min(EDGE_LATITUDE, lat)) * Math.PI) / 180;
  return 0.5 - Math.atanh(Math.sin(radians)) / (2 * Math.PI);
}

export const lngOf = (x: number): number => (x - 0.5) * 360;

export const latOf = (y: number): number => (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
