import { createHash } from 'node:crypto';

/** A reproducible sequence of random values. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an integer from 0 to `limit - 1`. */
  drawInteger(limit: number) {
    return createHash('sha256').update(`${this.seed}:${this.drawCount++}`).digest().readUInt32BE() % limit;
  }

  drawBoolean(truePercentage = 50) {
    return this.drawInteger(100) < truePercentage;
  }

  /** Returns undefined for an empty array. */
  drawItem<Item>(items: readonly Item[]) {
    return items[this.drawInteger(items.length)];
  }

  drawWeightedItem<Item>(weightedItems: [Item, number][]) {
    return this.drawItem(weightedItems.flatMap(([item, weight]) => Array.from({ length: weight }, () => item)));
  }
}
