import type { Point } from "@local-job-map/core/rules/distance";
import type { Range } from "../imported/address-index";
import { pointAlong } from "./lines";

/** From a street's centre line to a typical front door. */
const SETBACK_METERS = 15;

const stepOf = (range: Range): number => (range.bothParities ? 1 : 2);

export const isOnSide = (range: Range, position: number): boolean => (position - range.low) % stepOf(range) === 0;

/** Each number gets an equal lot and stands in its middle, so none is on the corner itself. */
export function pointInRange(range: Range, position: number): Point {
  const step = stepOf(range);
  const share = (position - range.low + step / 2) / (range.high - range.low + step);
  return pointAlong(JSON.parse(range.shape), range.descending ? 1 - share : share, range.side * SETBACK_METERS);
}

/** The house number at a share of the line's length. */
export function positionInRange(range: Range, share: number): number {
  const step = stepOf(range);
  const lots = Math.floor((range.high - range.low) / step) + 1;
  const lot = Math.min(lots - 1, Math.floor((range.descending ? 1 - share : share) * lots));
  return range.low + lot * step;
}
