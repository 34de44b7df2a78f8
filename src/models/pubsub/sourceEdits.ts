import { removeRecord, updateRecord } from '@/lib/records';
import { UserError } from '@/lib/UserError';
import type { PubSubSource, RawDataLayout } from '@/models/records/pubSub';
import type { WorkspaceDocument } from '@/models/records/workspace';

import { getWriterKey } from './fieldAddress';
import { updateWriterFields } from './fieldEdits';
import type { LayoutFormResult } from './layoutForm';

/** Deletes a source with its field records. Widgets keep their bindings and show them as missing. */
export function deleteSource(document: WorkspaceDocument, sourceId: string): WorkspaceDocument {
  return {
    ...document,
    sources: removeRecord(document.sources, sourceId),
    fields: document.fields.filter((field) => field.sourceId !== sourceId),
  };
}

export function getLayoutWriterKey(source: PubSubSource, layout: RawDataLayout): string {
  return getWriterKey({ ...layout, sourceId: source.id });
}

export function findStoredLayout(
  source: PubSubSource,
  writerKey: string | undefined,
): RawDataLayout | undefined {
  return source.layouts?.find((layout) => getLayoutWriterKey(source, layout) === writerKey);
}

export function deleteLayout(
  document: WorkspaceDocument,
  source: PubSubSource,
  layout: RawDataLayout,
): WorkspaceDocument {
  const layouts = source.layouts?.filter((storedLayout) => storedLayout !== layout);
  return { ...document, sources: updateRecord(document.sources, source.id, { layouts }) };
}

/**
 * Adds a layout or replaces `storedLayout`. Field records follow their rows, or in a new layout
 * their names, so that inserting a row moves no widget or threshold to another value.
 */
export function saveLayout(
  document: WorkspaceDocument,
  source: PubSubSource,
  storedLayout: RawDataLayout | undefined,
  { rows, ...settings }: LayoutFormResult & Pick<RawDataLayout, 'majorVersion'>,
): WorkspaceDocument {
  const layout = { ...settings, fields: rows.map(({ field }) => field) };
  const conflictingLayout = findStoredLayout(source, getLayoutWriterKey(source, layout));
  if (conflictingLayout && conflictingLayout !== storedLayout) {
    throw new UserError(`Writer ${layout.dataSetWriterId} of this publisher already has a layout.`);
  }
  const layouts = [...(source.layouts ?? []).filter((other) => other !== storedLayout), layout];
  const updated = { ...document, sources: updateRecord(document.sources, source.id, { layouts }) };

  const { publisherId, writerGroupId, dataSetWriterId, majorVersion } = layout;
  return updateWriterFields(
    updated,
    { ...(storedLayout ?? layout), sourceId: source.id },
    (record) => {
      const { payloadKey, name } = record;
      if (typeof payloadKey !== 'number' || record.metadataName !== undefined) return {};
      const row = rows.find(({ storedIndex, field }) =>
        storedLayout ? storedIndex === payloadKey : field.name === name,
      );
      if (!row) return storedLayout ? { payloadKey: null } : {};
      const hasLayoutName = name === storedLayout?.fields[payloadKey]?.name;
      return {
        publisherId,
        writerGroupId,
        dataSetWriterId,
        majorVersion,
        payloadKey: rows.indexOf(row),
        name: hasLayoutName ? row.field.name : name,
      };
    },
  );
}
