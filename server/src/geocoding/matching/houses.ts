import type { Precision } from "@local-job-map/core/contract/geocode";
import { metersBetween } from "@local-job-map/core/rules/distance";
import { positionOf } from "../imported/address-file";
import type { AddressIndex, Block } from "../imported/address-index";
import type { Site } from "../match";
import { joinLine } from "../text/street-line";
import type { Candidates } from "./candidates";
import { interpolate, NEIGHBOUR_NUMBERS } from "./interpolate";
import { least } from "./least";
import { placeCost } from "./place-cost";
import { isOnSide, pointInRange } from "./ranges";
import type { StreetGuess } from "./street-guesses";

/** On the scale of `SLIP`: a number that the data lacks is likelier than a wrong suffix, but not by much. */
const COST = { otherLetter: 1, otherZero: 2.5, inRange: 0.4, interpolated: 2, streetOnly: 3.5 } as const;

const streetText = ({ name, reading: { line } }: StreetGuess, number = line.number): string =>
  joinLine(number, name.label, line.unit);

function offerNew(found: Candidates, guess: StreetGuess, site: Site, precision: Precision, cost: number): void {
  const street = streetText(guess);
  if (!found.covers(street, site)) found.offer({ site, precision, street, reading: guess.reading, cost });
}

/** The address points that have the typed number. */
export function offerPoints(index: AddressIndex, guess: StreetGuess, found: Candidates): void {
  const { name, reading, cost } = guess;
  const { number } = reading.line;
  if (!number) return;
  const position = positionOf(number);
  const offer = (site: Site, precision: Precision, street: string, extra: number) =>
    found.offer({ site, precision, street, reading, cost: cost + extra });

  const points = index.pointsBetween(name.id, position, position);
  for (const point of points) {
    const exact = point.number === number;
    if (!exact && points.some((other) => other.number === number && other.zip === point.zip)) continue;
    offer(point, exact ? "address" : "interpolated", streetText(guess), exact ? 0 : COST.otherLetter);
  }
  // Mountain counties pad numbers with zeros that their data leaves out, and people leave out Portland's.
  if (!found.admits(cost + COST.otherZero)) return;
  for (const point of index.pointsBetween(name.id, -position, -position)) {
    offer(point, "address", streetText(guess, point.number), COST.otherZero);
  }
}

/** The typed number's place between its neighbours, or else in a Census range. */
export function offerEstimates(index: AddressIndex, guess: StreetGuess, found: Candidates): void {
  const { name, reading, cost } = guess;
  if (!reading.line.number || !found.admits(cost + COST.inRange)) return;
  const position = positionOf(reading.line.number);
  const inRanges = (wanted: number): Site[] =>
    index
      .rangesHolding({ nameId: name.id, position: wanted })
      .filter((range) => isOnSide(range, wanted))
      .map((range) => ({ ...range, ...pointInRange(range, wanted) }));
  const ranged = inRanges(position);
  if (ranged.length === 0 && position < 0) ranged.push(...inRanges(-position));

  if (ranged.length > 0 || found.admits(cost + COST.interpolated)) {
    const neighbours = index
      .pointsBetween(name.id, position - NEIGHBOUR_NUMBERS, position + NEIGHBOUR_NUMBERS)
      .filter((point) => found.admits(cost + placeCost(reading, point) - COST.streetOnly));
    for (const site of interpolate(neighbours, position)) {
      const confirmed = ranged.some((other) => metersBetween(other, site) < CONFIRMING_METERS);
      offerNew(found, guess, site, "interpolated", cost + (confirmed ? COST.inRange : COST.interpolated));
    }
  }
  for (const site of ranged) offerNew(found, guess, site, "interpolated", cost + COST.inRange);
}

/** A range spreads its numbers evenly, so real neighbours place a house better; the range shows that it can exist. */
const CONFIRMING_METERS = 500;

/** The street alone, once in each town: at the block nearest in number, or in its middle. */
export function offerStreet(index: AddressIndex, guess: StreetGuess, found: Candidates): void {
  const { name, reading } = guess;
  const { number } = reading.line;
  const cost = guess.cost + (number ? COST.streetOnly : 0);
  if (!found.admits(cost)) return;

  const byTown = new Map<string, Block[]>();
  for (const block of index.blocksOf(name.id)) {
    const key = `${block.city} ${block.state} ${block.zip === reading.zip?.zip}`;
    if (!byTown.get(key)?.push(block)) byTown.set(key, [block]);
  }
  const sites = [...byTown.values()].flatMap((blocks) => {
    const position = number ? positionOf(number) : (blocks.sort((a, b) => a.low - b.low)[blocks.length >> 1]?.low ?? 0);
    return least(blocks, ({ low, high }) => Math.max(0, low - position, position - high)) ?? [];
  });
  sites.sort((a, b) => placeCost(reading, a) - placeCost(reading, b));
  for (const site of sites) offerNew(found, guess, site, "street", cost);
}
