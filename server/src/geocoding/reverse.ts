import {
  type Bbox,
  boxAround,
  boxHolds,
  METERS_PER_MILE,
  metersBetween,
  type Point,
} from "@local-job-map/core/rules/distance";
import { gazetteer } from "./bundled/gazetteer";
import { cellOf, cellsAround, cellsIn, numberAt } from "./imported/address-file";
import type { AddressIndex, AddressPoint, Range } from "./imported/address-index";
import { type Match, toMatch } from "./match";
import { least } from "./matching/least";
import { nearestOnLine } from "./matching/lines";
import { pointInRange, positionInRange } from "./matching/ranges";
import { joinLine } from "./text/street-line";

/** Further than this from any known address, a point is only "in" its ZIP code. */
const NEAR_METERS = 150;
/** A real house this close beats any number worked out from a range. */
const AT_HOUSE_METERS = 50;
/** Less than a street is wide: enough to prefer the side that the point is on. */
const OTHER_SIDE_METERS = 5;

function nearestRange(index: AddressIndex, point: Point): { range: Range; share: number } | undefined {
  const ranges = index
    .rangesIn(...boxAround(point, NEAR_METERS / METERS_PER_MILE))
    .map((range) => ({ range, ...nearestOnLine(JSON.parse(range.shape), point) }))
    .filter(({ meters }) => meters <= NEAR_METERS);
  return least(ranges, ({ range, meters, side }) => meters + (side === range.side ? 0 : OTHER_SIDE_METERS));
}

/** A Census street knows its county exactly, while the bundled outlines can be a few hundred metres off. */
export const countyAt = (index: AddressIndex, point: Point): string | undefined =>
  nearestRange(index, point)?.range.county ?? gazetteer().countyAt(point);

export const housesIn = (index: AddressIndex, bbox: Bbox): AddressPoint[] =>
  index
    .blocksIn(cellsIn(bbox))
    .flatMap(({ nameId, low, high, cell, zip, city }) =>
      index
        .pointsBetween(nameId, low, high)
        .filter((house) => cellOf(house) === cell && house.zip === zip && house.city === city && boxHolds(bbox, house)),
    );

export function reverse(index: AddressIndex, point: Point): Match | undefined {
  const distance = (other: Point) => metersBetween(other, point);
  const house = least(housesIn(index, boxAround(point, NEAR_METERS / METERS_PER_MILE)), distance);
  const onRange = house && distance(house) <= AT_HOUSE_METERS ? undefined : nearestRange(index, point);

  if (onRange) {
    const { range, share } = onRange;
    const position = positionInRange(range, share);
    const street = joinLine(numberAt(position), index.name(range.nameId).label);
    return toMatch({ ...range, ...pointInRange(range, position) }, "interpolated", street);
  }
  if (house && distance(house) <= NEAR_METERS) {
    return toMatch(house, "address", joinLine(house.number, index.name(house.nameId).label));
  }

  const county = gazetteer().countyAt(point);
  if (!county) return undefined;
  const locality = least(index.blocksIn(cellsAround(cellOf(point))), distance) ?? gazetteer().nearestZip(point, county);
  return locality && toMatch({ ...locality, ...point, county }, "zip", "");
}
