import { metersBetween, type Point } from "@local-job-map/core/rules/distance";
import type { AddressPoint } from "../imported/address-index";
import type { Site } from "../match";
import { least } from "./least";

/** Known houses further off in number than this say little about a missing one. */
export const NEIGHBOUR_NUMBERS = 600;
/** Points of one street name that are further apart than this are on different streets. */
const SAME_STREET_METERS = 1_500;
const MAX_STREETS = 8;
/** Between neighbours further apart than this, the street may bend or break off. */
const MAX_GAP_METERS = 600;
/** How far past the last known house a number is still placed with confidence. */
const MAX_OVERHANG_NUMBERS = 100;
const MAX_OVERHANG_METERS = 60;

/** Where a missing house number would be, on each separate street that the points belong to. */
export function interpolate(points: AddressPoint[], position: number): Site[] {
  let rest = points.toSorted((a, b) => Math.abs(a.position - position) - Math.abs(b.position - position));
  const sites: Site[] = [];
  for (let count = 0; count < MAX_STREETS; count++) {
    const [nearest] = rest;
    if (!nearest) break;
    const onStreet = new Set(rest.filter((point) => metersBetween(point, nearest) <= SAME_STREET_METERS));
    const point = estimate([...onStreet], position);
    if (point) sites.push({ ...(least(onStreet, (other) => metersBetween(other, point)) ?? nearest), ...point });
    rest = rest.filter((other) => !onStreet.has(other));
  }
  return sites;
}

/** `street` is ordered by nearness in number. Odd and even numbers face each other, so the own side comes first. */
function estimate(street: AddressPoint[], position: number): Point | undefined {
  const ownSide = street.filter((point) => (point.position - position) % 2 === 0);
  const otherSide = street.filter((point) => (point.position - position) % 2 !== 0);
  return (
    between(ownSide, position) ??
    alongside(ownSide, otherSide, position) ??
    beyond(ownSide, position) ??
    between(otherSide, position) ??
    beyond(otherSide, position)
  );
}

function onLineThrough(a: AddressPoint, b: AddressPoint, position: number): Point {
  const share = a.position === b.position ? 0 : (position - a.position) / (b.position - a.position);
  return { lat: a.lat + (b.lat - a.lat) * share, lng: a.lng + (b.lng - a.lng) * share };
}

function between(side: AddressPoint[], position: number): Point | undefined {
  const below = side.find((point) => point.position <= position);
  const above = side.find((point) => point.position >= position);
  if (!below || !above || metersBetween(below, above) > MAX_GAP_METERS) return undefined;
  return onLineThrough(below, above, position);
}

/** Past the last house of its own side, a number moves as the numbers across the street do. */
function alongside([anchor]: AddressPoint[], otherSide: AddressPoint[], position: number): Point | undefined {
  const from = anchor && between(otherSide, anchor.position);
  const to = between(otherSide, position);
  if (!anchor || !from || !to) return undefined;
  return { lat: anchor.lat + to.lat - from.lat, lng: anchor.lng + to.lng - from.lng };
}

/** Carries on past the nearest house, in the direction that the street was going. */
function beyond(side: AddressPoint[], position: number): Point | undefined {
  const [last] = side;
  if (!last || Math.abs(last.position - position) > MAX_OVERHANG_NUMBERS) return undefined;
  const overhang = position - last.position;
  const earlier = side.find((point) => (last.position - point.position) / overhang >= 1);
  const point = earlier && onLineThrough(earlier, last, position);
  return point && metersBetween(point, last) <= MAX_OVERHANG_METERS ? point : { lat: last.lat, lng: last.lng };
}
