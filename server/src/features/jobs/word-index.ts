/** Which jobs have each term. Slots are never reused, so a job that has gone needs no removing. */
export class WordIndex {
  private readonly slotsByTerm = new Map<string, { slots: Uint32Array; used: number }>();
  private slotCount = 0;

  add(slot: number, terms: Iterable<string>): void {
    this.slotCount = slot + 1;
    for (const term of terms) {
      let list = this.slotsByTerm.get(term);
      if (!list) {
        list = { slots: new Uint32Array(2), used: 0 };
        this.slotsByTerm.set(term, list);
      } else if (list.used === list.slots.length) {
        const grown = new Uint32Array(Math.ceil(list.used * 1.5));
        grown.set(list.slots);
        list.slots = grown;
      }
      list.slots[list.used++] = slot;
    }
  }

  /** By slot, how many of these terms the job has. */
  count(terms: string[]): Uint8Array {
    const counts = new Uint8Array(this.slotCount);
    for (const term of terms) {
      const { slots, used } = this.slotsByTerm.get(term) ?? { slots: counts, used: 0 };
      for (let at = 0; at < used; at++) (counts[slots[at] as number] as number)++;
    }
    return counts;
  }
}
