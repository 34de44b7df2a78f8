import type { PubSubField } from '@/models/records/pubSub';

export type WriterAddress = Pick<
  PubSubField,
  'sourceId' | 'publisherId' | 'writerGroupId' | 'dataSetWriterId'
>;

/** The index (UADP) or name (JSON) of a field in its DataSetMessage. */
export type PayloadKey = number | string;

export function getWriterKey(address: WriterAddress): string {
  const { sourceId, publisherId, writerGroupId, dataSetWriterId } = address;
  return JSON.stringify([sourceId, publisherId, writerGroupId, dataSetWriterId]);
}

export function getFieldKey(address: WriterAddress, payloadKey: PayloadKey | null): string {
  return getWriterKey(address) + JSON.stringify(payloadKey);
}

export function formatWriterTitle(address: Omit<WriterAddress, 'sourceId'>): string {
  const parts = [`Publisher ${address.publisherId}`];
  if (address.writerGroupId !== null) parts.push(`Group ${address.writerGroupId}`);
  if (address.dataSetWriterId !== null) parts.push(`Writer ${address.dataSetWriterId}`);
  return parts.join(' · ');
}

/** The name of a field that neither the publisher nor the user has named. */
export function getDefaultFieldName(payloadKey: PayloadKey): string {
  return typeof payloadKey === 'number' ? `Field ${payloadKey + 1}` : payloadKey;
}

export function isUnnamedField({
  name,
  payloadKey,
}: Pick<PubSubField, 'name' | 'payloadKey'>): boolean {
  return typeof payloadKey === 'number' && name === getDefaultFieldName(payloadKey);
}

/** An unknown version on either side is no evidence of a change. */
export function areVersionsDifferent(
  left: number | null | undefined,
  right: number | null | undefined,
): boolean {
  return typeof left === 'number' && typeof right === 'number' && left !== right;
}
