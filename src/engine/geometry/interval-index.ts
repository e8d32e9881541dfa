const CELL_SIZE_MM = 1000;

/** Buckets items by their interval on one axis, so that a search does not scan every item. */
export class IntervalIndex<Item> {
  private readonly cells = new Map<number, Item[]>();
  private readonly marginMm: number;

  /** Every interval is extended by marginMm at both ends. */
  constructor(marginMm = 0) {
    this.marginMm = marginMm;
  }

  /** startMm and endMm can be in either order. */
  addItem(item: Item, startMm: number, endMm = startMm): void {
    const { cells, marginMm } = this;
    const isAscending = startMm < endMm;
    const firstIndex = Math.floor(((isAscending ? startMm : endMm) - marginMm) / CELL_SIZE_MM);
    const maxMm = (isAscending ? endMm : startMm) + marginMm;
    for (let index = firstIndex; index * CELL_SIZE_MM <= maxMm; index++) {
      const cell = cells.get(index);
      if (cell) cell.push(item);
      else cells.set(index, [item]);
    }
  }

  /** Returns a superset of the items whose interval contains positionMm, in insertion order. */
  getCandidates(positionMm: number): readonly Item[] {
    return this.cells.get(Math.floor(positionMm / CELL_SIZE_MM)) ?? [];
  }

  /** Returns the candidates from minMm to maxMm. An item repeats unless its interval is a point. */
  getCandidatesInRange(minMm: number, maxMm: number): Item[] {
    const candidates: Item[] = [];
    for (let index = Math.floor(minMm / CELL_SIZE_MM); index * CELL_SIZE_MM <= maxMm; index++) {
      const cell = this.cells.get(index);
      if (cell) candidates.push(...cell);
    }
    return candidates;
  }
}
