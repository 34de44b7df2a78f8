const BUCKET_DURATION_MS = 100;

/** Groups items by expiry time, so that finding the due ones does not visit the others. */
export class ExpiryQueue<Item> {
  private readonly items = new Set<Item>();
  private readonly bucketsByStartMs = new Map<number, Item[]>();

  /** An item that is already queued keeps its time. */
  addItem(item: Item, expiryTimeMs: number): void {
    if (this.items.has(item)) return;
    this.items.add(item);
    const startMs = Math.floor(expiryTimeMs / BUCKET_DURATION_MS) * BUCKET_DURATION_MS;
    const bucket = this.bucketsByStartMs.get(startMs) ?? [];
    bucket.push(item);
    this.bucketsByStartMs.set(startMs, bucket);
  }

  /** Returns an item up to `BUCKET_DURATION_MS` early, and never late. */
  removeDueItems(nowMs: number): Item[] {
    const dueBuckets = [...this.bucketsByStartMs].filter(([startMs]) => startMs <= nowMs);
    dueBuckets.forEach(([startMs]) => this.bucketsByStartMs.delete(startMs));
    const dueItems = dueBuckets.flatMap(([, bucket]) => bucket);
    dueItems.forEach((item) => this.items.delete(item));
    return dueItems;
  }
}
