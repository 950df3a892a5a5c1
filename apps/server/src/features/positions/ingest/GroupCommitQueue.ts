import { setImmediate } from 'node:timers/promises';

export interface GroupLimits {
  /** A group of this weight takes no more items, and commits beside the commits in progress. */
  fullWeight: number;
  /** The time for which a smaller group waits for the commits in progress. */
  maxDelayMs: number;
  maxCommitCount: number;
}

interface Group<Item, Result> {
  items: Item[];
  resolvers: ((result: Promise<Result>) => void)[];
  weight: number;
  isOverdue: boolean;
}

/** Collects the items that arrive during a commit into the next one. An idle queue adds no delay. */
export class GroupCommitQueue<Item, Result> {
  private readonly waitingGroups: Group<Item, Result>[] = [];
  private commitCount = 0;

  constructor(
    private readonly limits: GroupLimits,
    private readonly commitItems: (items: Item[]) => Promise<Result>,
  ) {}

  /** Resolves with the result of the commit that held `item`. That commit starts after this call. */
  submitItem(item: Item, weight: number): Promise<Result> {
    const lastGroup = this.waitingGroups.at(-1);
    const group = lastGroup && !this.isFull(lastGroup) ? lastGroup : this.addGroup();
    const result = new Promise<Result>((resolve) => group.resolvers.push(resolve));
    group.items.push(item);
    group.weight += weight;
    if (this.isFull(group)) this.startCommits();
    return result;
  }

  private isFull(group: Group<Item, Result>): boolean {
    return group.weight >= this.limits.fullWeight;
  }

  private addGroup(): Group<Item, Result> {
    const group: Group<Item, Result> = { items: [], resolvers: [], weight: 0, isOverdue: false };
    this.waitingGroups.push(group);
    void this.startCommitsAfterArrivals();
    setTimeout(() => {
      group.isOverdue = true;
      this.startCommits();
    }, this.limits.maxDelayMs);
    return group;
  }

  private canCommit(group: Group<Item, Result>): boolean {
    if (this.commitCount === 0) return true;
    return this.commitCount < this.limits.maxCommitCount && (this.isFull(group) || group.isOverdue);
  }

  /** Waits for an event loop iteration that adds no item, so that the requests that have yet to be parsed join too. */
  private async startCommitsAfterArrivals(): Promise<void> {
    // The current iteration has already polled its sockets.
    await setImmediate();
    let itemCount;
    while (itemCount !== this.waitingGroups[0]?.items.length) {
      itemCount = this.waitingGroups[0]?.items.length;
      await setImmediate();
    }
    this.startCommits();
  }

  private startCommits(): void {
    for (const group of [...this.waitingGroups]) {
      if (!this.canCommit(group)) return;
      this.waitingGroups.shift();
      this.commitGroup(group);
    }
  }

  private commitGroup({ items, resolvers }: Group<Item, Result>): void {
    this.commitCount++;
    const result = this.commitItems(items).finally(() => {
      this.commitCount--;
      void this.startCommitsAfterArrivals();
    });
    for (const resolve of resolvers) resolve(result);
  }
}
