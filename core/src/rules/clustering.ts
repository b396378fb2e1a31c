import type { Bbox, Point } from "./distance";
import { latOf, lngOf, xOf, yOf } from "./mercator";

/** In screen points. The room that each marker gets to itself. */
export const MARKER = { pinWidth: 76, clusterWidth: 48, height: 44 };
const CELL = { width: 84, height: 60 };
/** A big monitor gets bigger cells rather than a bigger answer. */
const MAX_CELLS = 160;
/** Up to this many jobs skip the cells, so that each one with room shows its pay. */
const FEW = 120;
const SMALLEST_SPAN = 1e-9;

export interface Cluster extends Point {
  count: number;
  /** Holds all of its jobs: the box to zoom to, or to list if they share an address. */
  bbox: Bbox;
}

/** The jobs of one cell, in projected coordinates. */
class Group {
  count = 0;
  sumX = 0;
  sumY = 0;
  left = 1;
  top = 1;
  right = 0;
  bottom = 0;
  x = 0;
  y = 0;
  constructor(readonly firstJob: number) {}

  add(x: number, y: number): this {
    this.count++;
    this.sumX += x;
    this.sumY += y;
    this.cover(x, y);
    return this;
  }

  cover(x: number, y: number): void {
    if (x < this.left) this.left = x;
    if (x > this.right) this.right = x;
    if (y < this.top) this.top = y;
    if (y > this.bottom) this.bottom = y;
  }
}

/**
 * Turns the jobs in a box into pins and clusters that never overlap, in one pass.
 * Cells are fixed to the world rather than to the screen, so that markers stay put during a pan.
 */
export class Clustering {
  private readonly groups: (Group | undefined)[];
  private readonly firstFew: [job: number, x: number, y: number][] = [];
  private readonly unitsPerPoint: number;
  private readonly columnsPerUnit: number;
  private readonly rowsPerUnit: number;
  private readonly firstColumn: number;
  private readonly firstRow: number;
  private readonly columns: number;

  constructor([west, south, east, north]: Bbox, screen: { width: number; height: number }) {
    const [left, top, right, bottom] = [xOf(west), yOf(north), xOf(east), yOf(south)];
    const scale = Math.max((right - left) / screen.width, (bottom - top) / screen.height, SMALLEST_SPAN);
    // Rounded up to a quarter of a zoom level, so that rounding noise doesn't move the cells.
    this.unitsPerPoint = 2 ** (Math.ceil(Math.log2(scale) * 4 - 1e-6) / 4);
    const growth = Math.max(1, Math.sqrt((screen.width * screen.height) / (CELL.width * CELL.height * MAX_CELLS)));
    this.columnsPerUnit = 1 / (CELL.width * growth * this.unitsPerPoint);
    this.rowsPerUnit = 1 / (CELL.height * growth * this.unitsPerPoint);
    this.firstColumn = Math.floor(left * this.columnsPerUnit);
    this.firstRow = Math.floor(top * this.rowsPerUnit);
    this.columns = Math.floor(right * this.columnsPerUnit) - this.firstColumn + 1;
    this.groups = new Array(this.columns * (Math.floor(bottom * this.rowsPerUnit) - this.firstRow + 1)).fill(undefined);
  }

  /** `x` and `y` are projected and inside the box. `job` is any number by which the caller knows the job. */
  add(job: number, x: number, y: number): void {
    const row = Math.floor(y * this.rowsPerUnit) - this.firstRow;
    const cell = row * this.columns + Math.floor(x * this.columnsPerUnit) - this.firstColumn;
    this.groups[cell] ??= new Group(job);
    const group = this.groups[cell];
    group.add(x, y);
    if (this.firstFew.length <= FEW) this.firstFew.push([job, x, y]);
  }

  finish(): { total: number; pins: number[]; clusters: Cluster[] } {
    const markers = this.withoutOverlaps();
    return {
      total: markers.reduce((total, { count }) => total + count, 0),
      pins: markers.filter(({ count }) => count === 1).map(({ firstJob }) => firstJob),
      clusters: markers.filter(({ count }) => count > 1).map(toCluster),
    };
  }

  /** Bigger groups stay where they are, and take in any that would overlap them. */
  private withoutOverlaps(): Group[] {
    const groups =
      this.firstFew.length <= FEW
        ? this.firstFew.sort((a, b) => a[2] - b[2] || a[1] - b[1]).map(([job, x, y]) => new Group(job).add(x, y))
        : this.groups.filter((cell) => cell !== undefined).sort((a, b) => b.count - a.count);
    const apartY = MARKER.height * this.unitsPerPoint;
    const halfWidth = ({ count }: Group) =>
      ((count === 1 ? MARKER.pinWidth : MARKER.clusterWidth) * this.unitsPerPoint) / 2;
    const markers: Group[] = [];
    for (const group of groups) {
      group.x = group.sumX / group.count;
      group.y = group.sumY / group.count;
      const host = markers.find(
        (marker) =>
          Math.abs(marker.y - group.y) < apartY && Math.abs(marker.x - group.x) < halfWidth(marker) + halfWidth(group),
      );
      if (host) {
        host.count += group.count;
        host.cover(group.left, group.top);
        host.cover(group.right, group.bottom);
      } else markers.push(group);
    }
    return markers;
  }
}

/** To a millionth of a degree, about 10 cm. The box is one step wider, since projecting and back isn't exact. */
const rounded = (degrees: number, steps = 0) => (Math.round(degrees * 1e6) + steps) / 1e6;

const toCluster = ({ x, y, count, left, top, right, bottom }: Group): Cluster => ({
  lat: rounded(latOf(y)),
  lng: rounded(lngOf(x)),
  count,
  bbox: [rounded(lngOf(left), -1), rounded(latOf(bottom), -1), rounded(lngOf(right), 1), rounded(latOf(top), 1)],
});
