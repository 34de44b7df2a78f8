import type { DiscoveredWriter } from '@/stores/pubSubStore';

/** Keeps the fields whose name contains `searchText`, and the writers that have any. */
export function filterWriters(
  writers: readonly DiscoveredWriter[],
  searchText: string,
): readonly DiscoveredWriter[] {
  const query = searchText.trim().toLowerCase();
  if (query === '') return writers;
  return writers
    .map((writer) => ({
      ...writer,
      fields: writer.fields.filter(({ name }) => name.toLowerCase().includes(query)),
    }))
    .filter(({ fields }) => fields.length > 0);
}
