import type { PubSubField } from '@/models/records/pubSub';
import type { WorkspaceDocument } from '@/models/records/workspace';
import type { DataSetLayout } from '@/pubsub/messages';

import {
  areVersionsDifferent,
  getFieldKey,
  getWriterKey,
  isUnnamedField,
  type WriterAddress,
} from './fieldAddress';

type FieldContent = Omit<PubSubField, 'id'>;

function getRecordKey(field: FieldContent): string {
  return `${getFieldKey(field, field.payloadKey)}/${field.majorVersion}/${field.metadataName}`;
}

/** Finds or creates the record for each of `contents`. Returns `document` itself if all exist. */
export function addMissingFields(
  document: WorkspaceDocument,
  contents: readonly FieldContent[],
  createId: () => string,
): { document: WorkspaceDocument; records: PubSubField[] } {
  const recordsByKey = new Map(document.fields.map((field) => [getRecordKey(field), field]));
  const records = contents.map((content) => {
    const record = recordsByKey.get(getRecordKey(content)) ?? { ...content, id: createId() };
    recordsByKey.set(getRecordKey(content), record);
    return record;
  });
  const fields = [...new Set([...document.fields, ...records])];
  return {
    document: fields.length === document.fields.length ? document : { ...document, fields },
    records,
  };
}

function listWriterFields(document: WorkspaceDocument, writer: WriterAddress): PubSubField[] {
  const writerKey = getWriterKey(writer);
  return document.fields.filter((field) => getWriterKey(field) === writerKey);
}

/** Merges `getChanges` into each field of `writer`. Returns `document` itself if nothing differs. */
export function updateWriterFields(
  document: WorkspaceDocument,
  writer: WriterAddress,
  getChanges: (field: PubSubField) => Partial<PubSubField>,
): WorkspaceDocument {
  const changedFields = new Map<PubSubField, PubSubField>();
  for (const field of listWriterFields(document, writer)) {
    const changes = getChanges(field);
    const keys = Object.keys(changes) as (keyof PubSubField)[];
    if (keys.some((key) => changes[key] !== field[key])) {
      changedFields.set(field, { ...field, ...changes });
    }
  }
  if (changedFields.size === 0) return document;
  return { ...document, fields: document.fields.map((field) => changedFields.get(field) ?? field) };
}

/** Moves the UADP fields of `writer` to the indexes that their names have in `metadata`. */
export function remapFields(
  document: WorkspaceDocument,
  writer: WriterAddress,
  metadata: DataSetLayout,
): WorkspaceDocument {
  // A name that occurs twice does not identify a field.
  const indexesByName = new Map<string, number | null>();
  metadata.fields.forEach(({ name }, index) => {
    indexesByName.set(name, indexesByName.has(name) ? null : index);
  });

  return updateWriterFields(document, writer, (field) => {
    const { payloadKey } = field;
    const isIndexCurrent =
      typeof payloadKey === 'number' &&
      !areVersionsDifferent(field.majorVersion, metadata.majorVersion);
    const nameAtIndex = isIndexCurrent ? metadata.fields[payloadKey]?.name : undefined;
    const metadataName = field.metadataName ?? nameAtIndex;
    if (!metadataName) return {};

    return {
      payloadKey:
        metadataName === nameAtIndex ? payloadKey : (indexesByName.get(metadataName) ?? null),
      majorVersion: metadata.majorVersion ?? undefined,
      metadataName,
      name: isUnnamedField(field) ? metadataName : field.name,
    };
  });
}

/** Declares the stored indexes of `writer` valid for `majorVersion`, unless a newer record has one. */
export function keepFieldOrder(
  document: WorkspaceDocument,
  writer: WriterAddress,
  majorVersion: number,
): WorkspaceDocument {
  const usedKeys = new Set(
    listWriterFields(document, writer)
      .filter((field) => !areVersionsDifferent(field.majorVersion, majorVersion))
      .map((field) => field.payloadKey),
  );
  return updateWriterFields(document, writer, ({ payloadKey }) => {
    if (usedKeys.has(payloadKey)) return {};
    usedKeys.add(payloadKey);
    return { majorVersion };
  });
}
