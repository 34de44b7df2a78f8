interface IdentifiedRecord {
  id: string;
}

/** Returns a copy of `records` in which `changes` are merged into the record with `id`. */
export function updateRecord<T extends IdentifiedRecord>(
  records: readonly T[],
  id: string,
  changes: Partial<NoInfer<T>>,
): T[] {
  return records.map((record) => (record.id === id ? { ...record, ...changes } : record));
}

/** Returns a copy of `records` in which `newRecord` replaces the record with its id or is appended. */
export function upsertRecord<T extends IdentifiedRecord>(records: readonly T[], newRecord: T): T[] {
  return records.some((record) => record.id === newRecord.id)
    ? records.map((record) => (record.id === newRecord.id ? newRecord : record))
    : [...records, newRecord];
}

export function removeRecord<T extends IdentifiedRecord>(records: readonly T[], id: string): T[] {
  return records.filter((record) => record.id !== id);
}
