import { type Bbox, boxAround, EARTH_RADIUS_MILES, type Point } from "@local-job-map/core/rules/distance";
import { type Criteria, meets } from "@local-job-map/core/rules/filters";
import { xOf, yOf } from "@local-job-map/core/rules/mercator";
import { Matches } from "./matches";

/** Cells are about 2.3 miles wide in Denver. */
const CELLS_ACROSS = 8192;

// A job is this run of numbers in its cell's array. EARTH_* is its place on a unit sphere.
const SLOT = 0;
const TRAITS = 1;
const PAY = 2;
const EXPIRES = 3;
const X = 4;
const Y = 5;
const EARTH_X = 6;
const EARTH_Y = 7;
const EARTH_Z = 8;
const STRIDE = 9;

export interface GridEntry extends Point {
  slot: number;
  traits: number;
  topYearlyCents: number;
  expiresAt: number;
}

const lineOf = (projected: number) => Math.floor(projected * CELLS_ACROSS);
const cellOf = ({ lat, lng }: Point) => lineOf(yOf(lat)) * CELLS_ACROSS + lineOf(xOf(lng));

function onSphere({ lat, lng }: Point): [number, number, number] {
  const [north, east] = [(lat * Math.PI) / 180, (lng * Math.PI) / 180];
  return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
}

/** The live jobs by place, packed so that a search reads memory in order and makes no objects. */
export class Grid {
  private readonly cells = new Map<number, { numbers: Float64Array; used: number }>();
  private readonly matches = new Matches();

  add(entry: GridEntry): void {
    const key = cellOf(entry);
    const cell = this.cells.get(key) ?? { numbers: new Float64Array(STRIDE), used: 0 };
    this.cells.set(key, cell);
    if (cell.used === cell.numbers.length) {
      const grown = new Float64Array(Math.ceil((cell.used / STRIDE) * 1.5) * STRIDE);
      grown.set(cell.numbers);
      cell.numbers = grown;
    }
    const { slot, traits, topYearlyCents, expiresAt, lat, lng } = entry;
    cell.numbers.set([slot, traits, topYearlyCents, expiresAt, xOf(lng), yOf(lat), ...onSphere(entry)], cell.used);
    cell.used += STRIDE;
  }

  remove(slot: number, point: Point): void {
    const cell = this.cells.get(cellOf(point));
    for (let at = 0; cell && at < cell.used; at += STRIDE) {
      if (cell.numbers[at + SLOT] !== slot) continue;
      cell.used -= STRIDE;
      cell.numbers.copyWithin(at, cell.used, cell.used + STRIDE);
      return;
    }
  }

  /** The jobs that meet the criteria, within their distance of home and inside the box, and whose slot is `wanted`. */
  search(home: Point, criteria: Criteria, bbox: Bbox | undefined, wanted?: (slot: number) => boolean): Matches {
    const around = boxAround(home, criteria.maxMiles * 1.0001);
    const [west, south, east, north] = bbox ?? around;
    const left = xOf(Math.max(west, around[0]));
    const right = xOf(Math.min(east, around[2]));
    const top = yOf(Math.min(north, around[3]));
    const bottom = yOf(Math.max(south, around[1]));
    // The haversine is a quarter of the squared chord, so comparing chords is exact and needs no trigonometry.
    const longestChord = (2 * Math.sin(criteria.maxMiles / EARTH_RADIUS_MILES / 2)) ** 2;
    const [homeX, homeY, homeZ] = onSphere(home);

    const cells = this.cellsIn(left, top, right, bottom);
    this.matches.reset(cells.reduce((room, { used }) => room + used / STRIDE, 0));
    const { slot: slots, x: xs, y: ys, distance: distances, topYearlyCents: pays } = this.matches;
    let count = 0;
    for (const { numbers: jobs, used } of cells) {
      for (let at = 0; at < used; at += STRIDE) {
        const pay = jobs[at + PAY] as number;
        if (!meets(criteria, jobs[at + TRAITS] as number, pay, jobs[at + EXPIRES] as number)) continue;
        const x = jobs[at + X] as number;
        const y = jobs[at + Y] as number;
        if (x < left || x > right || y < top || y > bottom) continue;
        const dx = (jobs[at + EARTH_X] as number) - homeX;
        const dy = (jobs[at + EARTH_Y] as number) - homeY;
        const dz = (jobs[at + EARTH_Z] as number) - homeZ;
        const chord = dx * dx + dy * dy + dz * dz;
        const slot = (jobs[at + SLOT] as number) | 0;
        if (chord > longestChord || (wanted && !wanted(slot))) continue;
        slots[count] = slot;
        xs[count] = x;
        ys[count] = y;
        distances[count] = chord;
        pays[count++] = pay;
      }
    }
    this.matches.count = count;
    return this.matches;
  }

  private cellsIn(left: number, top: number, right: number, bottom: number) {
    const cells = [];
    for (let row = lineOf(top); row <= lineOf(bottom); row++) {
      for (let column = lineOf(left); column <= lineOf(right); column++) {
        const cell = this.cells.get(row * CELLS_ACROSS + column);
        if (cell) cells.push(cell);
      }
    }
    return cells;
  }
}
