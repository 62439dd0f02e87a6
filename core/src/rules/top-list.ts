/** Keeps the first `limit` of the items added, in the order of `isBefore`, without sorting all of them. */
export class TopList<Item> {
  readonly items: Item[] = [];
  /** The last item of a full list. Only an item before it can still enter. */
  cutoff: Item | undefined;

  constructor(
    private readonly limit: number,
    private readonly isBefore: (first: Item, second: Item) => boolean,
  ) {}

  accepts(item: Item): boolean {
    return this.cutoff === undefined || this.isBefore(item, this.cutoff);
  }

  add(item: Item): void {
    if (!this.accepts(item)) return;
    const { items, limit } = this;
    items.splice(this.findInsertIndex(item), 0, item);
    if (items.length > limit) items.pop();
    this.cutoff = items[limit - 1];
  }

  private findInsertIndex(item: Item): number {
    let low = 0;
    let high = this.items.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.isBefore(item, this.items[middle] as Item)) high = middle;
      else low = middle + 1;
    }
    return low;
  }
}
