interface SortableRecord {
  id: string;
  sortIndex: number;
}

/** Returns a copy of `records` in ascending `sortIndex` order. */
export function sortBySortIndex<T extends { sortIndex: number }>(records: readonly T[]): T[] {
  return [...records].sort((left, right) => left.sortIndex - right.sortIndex);
}

/** Returns the `sortIndex` that orders a new record after all of `records`. */
export function getNextSortIndex(records: readonly { sortIndex: number }[]): number {
  return records.reduce((nextIndex, record) => Math.max(nextIndex, record.sortIndex + 1), 0);
}

/** Sets the `sortIndex` of each record in `orderedIds` to its index there, and keeps the others. */
export function applySortOrder<T extends SortableRecord>(
  records: readonly T[],
  orderedIds: readonly string[],
): T[] {
  const sortIndexById = new Map(orderedIds.map((id, index) => [id, index]));
  return records.map((record) => {
    const sortIndex = sortIndexById.get(record.id) ?? record.sortIndex;
    return sortIndex === record.sortIndex ? record : { ...record, sortIndex };
  });
}
