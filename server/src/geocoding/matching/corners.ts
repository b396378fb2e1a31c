import { boxAround, METERS_PER_MILE, metersBetween, type Point } from "@local-job-map/core/rules/distance";
import { cellsAround } from "../imported/address-file";
import type { AddressIndex, Block } from "../imported/address-index";
import type { Reading } from "../text/read-address";
import type { Candidates } from "./candidates";
import { least } from "./least";
import { endsOf, type Offset, planeAt } from "./lines";
import { placeCost } from "./place-cost";
import { guessStreets, type StreetGuess, typedForms } from "./street-guesses";

/** How much of each street, around where they come closest, shows its direction. */
const STRETCH_METERS = 450;
/** Streets that cross at a sharper angle than this (20°) run side by side as far as houses can tell. */
const MIN_CROSSING_SINE = 0.34;
/** With a house of each street this near, the corner is sure; up to the larger figure, it is approximate. */
const SURE_METERS = 120;
const PLAUSIBLE_METERS = 300;
const UNSURE_COST = 1.5;
const MAX_GUESSES = 40;
/** People name a corner without directions or suffixes, so leaving them out counts for less. */
const NAME_WEIGHT = 0.5;

/** "5th and Burnside". */
export function offerCorners(index: AddressIndex, reading: Reading, found: Candidates): void {
  const { street, number } = reading.line;
  const at = street.findIndex((word) => word === "AND" || word === "AT");
  if (number || at < 1) return;

  const [firsts = [], seconds = []] = [street.slice(0, at), street.slice(at + 1)].map((words) => {
    const forms = typedForms(words, reading);
    const spelt = guessStreets(index, reading, forms, "namesKeyed");
    const guesses = spelt.length > 0 ? spelt : guessStreets(index, reading, forms, "namesMisspelt");
    return guesses.slice(0, MAX_GUESSES).map((guess) => ({ ...guess, blocks: blocksInPlace(index, guess) }));
  });

  for (const second of seconds) {
    const reached = new Set(second.blocks.flatMap(({ cell }) => cellsAround(cell).flatMap(cellsAround)));
    for (const first of firsts) {
      const cost = (first.cost + second.cost) * NAME_WEIGHT;
      let near = first.name.id === second.name.id ? [] : first.blocks.filter(({ cell }) => reached.has(cell));
      const street = `${first.name.label} & ${second.name.label}`;
      // Streets of these names may meet in several towns.
      while (found.admits(cost)) {
        const block = least(near, (own) => Math.min(...second.blocks.map((other) => metersBetween(own, other))));
        if (!block) break;
        const corner = sharedEnd(index, block, second.name.id) ?? crossing(index, block, first.blocks, second.blocks);
        if (corner) {
          const precision = corner.sure ? "interpolated" : "street";
          const site = { ...block, ...corner.point };
          found.offer({ site, precision, street, reading, cost: cost + (corner.sure ? 0 : UNSURE_COST) });
        }
        near = near.filter((other) => metersBetween(other, block) > 3 * STRETCH_METERS);
      }
    }
  }
}

const blocksInPlace = (index: AddressIndex, { name, reading }: StreetGuess): Block[] =>
  index.blocksOf(name.id).filter((block) => Number.isFinite(placeCost(reading, block)));

interface Corner {
  point: Point;
  sure: boolean;
}

/** Census segments end at every corner. */
function sharedEnd(index: AddressIndex, block: Block, otherId: number): Corner | undefined {
  const ranges = index.rangesIn(...boxAround(block, (2 * STRETCH_METERS) / METERS_PER_MILE));
  const ends = (id: number) => ranges.flatMap(({ nameId, shape }) => (nameId === id ? endsOf(JSON.parse(shape)) : []));
  const others = ends(otherId);
  const point = ends(block.nameId).find((end) => others.some((other) => metersBetween(end, other) < 1));
  return point && { point, sure: true };
}

/** Where straight lines through the houses of the two streets cross. */
function crossing(index: AddressIndex, block: Block, firsts: Block[], seconds: Block[]): Corner | undefined {
  const plane = planeAt(block);
  const [a = [], b = []] = [firsts, seconds].map((blocks) => {
    const center = least(blocks, (other) => metersBetween(other, block)) ?? block;
    const stretch = blocks.filter((other) => metersBetween(other, center) <= STRETCH_METERS);
    const [low, high] = [Math.min(...stretch.map(({ low }) => low)), Math.max(...stretch.map(({ high }) => high))];
    const houses = index.pointsBetween(center.nameId, low, high);
    return houses.filter((house) => metersBetween(house, center) <= STRETCH_METERS).map(plane.flatten);
  });
  if (a.length < 2 || b.length < 2) return undefined;

  const [p, q] = [axisOf(a), axisOf(b)];
  const sine = p.dx * q.dy - p.dy * q.dx;
  if (Math.abs(sine) < MIN_CROSSING_SINE) return undefined;
  const run = ((q.x - p.x) * q.dy - (q.y - p.y) * q.dx) / sine;
  const corner = { x: p.x + p.dx * run, y: p.y + p.dy * run };
  const gap = Math.max(
    ...[a, b].map((houses) => Math.min(...houses.map(({ x, y }) => Math.hypot(x - corner.x, y - corner.y)))),
  );
  return gap <= PLAUSIBLE_METERS ? { point: plane.raise(corner), sure: gap <= SURE_METERS } : undefined;
}

/** The centre of the points and the direction in which they spread most. */
function axisOf(points: Offset[]) {
  const mean = (value: (point: Offset) => number) => points.reduce((sum, each) => sum + value(each), 0) / points.length;
  const [x, y] = [mean((point) => point.x), mean((point) => point.y)];
  const covariance = mean((point) => (point.x - x) * (point.y - y));
  const angle =
    Math.atan2(
      2 * covariance,
      mean((point) => (point.x - x) ** 2 - (point.y - y) ** 2),
    ) / 2;
  return { x, y, dx: Math.cos(angle), dy: Math.sin(angle) };
}
