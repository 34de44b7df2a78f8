import type { Tag } from '@/models/records/monitoring';
import type { Server } from '@/models/records/server';
import type { WorkspaceDocument } from '@/models/records/workspace';

import { createTestServer, createTestTag, createTestTree } from './workspaceFixtures';
import { getLineBrowseNames, NamespaceUris } from '../../dev/simulator/model/nodeIds';
import { LINE_TAGS } from '../../dev/simulator/model/tags';

export const LINE_NAMESPACE_URIS: string[] = Object.values(NamespaceUris);

/** The tag of a variable below Objects/Line1. Its id and label are the variable's browse name. */
export function createLineTag(nodeId: string, overrides: Partial<Tag> = {}): Tag {
  const browseNames = getLineBrowseNames(nodeId);
  const name = browseNames.at(-1) ?? '';
  const definition = LINE_TAGS[nodeId];
  return createTestTag({
    id: name,
    label: name,
    nodeId,
    browsePath: ['Line1', ...browseNames].map((browseName) => `3:${browseName}`),
    dataType: definition?.typeName ?? 'Structure',
    writable: definition?.isWritable ?? false,
    unit: definition?.unit,
    ...overrides,
  });
}

/** A workspace whose table `table-1` holds `tags` of the simulated line, in the given order. */
export function createTableWorkspace(
  tags: Tag[],
  { cyclic = true, ...serverOverrides }: Partial<Server> & { cyclic?: boolean } = {},
): WorkspaceDocument {
  const document = createTestTree({
    servers: [createTestServer({ namespaceUris: LINE_NAMESPACE_URIS, ...serverOverrides })],
    tags: tags.map((tag, sortIndex) => ({ ...tag, sortIndex })),
  });
  return { ...document, tables: document.tables.map((table) => ({ ...table, cyclic })) };
}
