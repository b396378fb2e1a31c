/**
 * What a search found, in columns that the next search writes over: read them before any `await`.
 * A callback for each job would box every number that it is passed.
 */
export class Matches {
  count = 0;
  slot = new Int32Array(0);
  /** Projected. */
  x = new Float64Array(0);
  y = new Float64Array(0);
  /** Grows with the miles from home. */
  distance = new Float64Array(0);
  topYearlyCents = new Float64Array(0);

  /** Empties the columns, with room for this many. */
  reset(room: number): void {
    this.count = 0;
    if (room <= this.slot.length) return;
    this.slot = new Int32Array(room * 2);
    this.x = new Float64Array(room * 2);
    this.y = new Float64Array(room * 2);
    this.distance = new Float64Array(room * 2);
    this.topYearlyCents = new Float64Array(room * 2);
  }

  slots(): number[] {
    return Array.from(this.slot.subarray(0, this.count));
  }
}
