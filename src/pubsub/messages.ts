import type { BuiltInTypeId, DataValue, StatusCode } from '@/opcua/builtInTypes';

/** A number in the standard. Some JSON publishers send a name instead. */
export type DataSetWriterId = number | string;

export interface WriterGroupAddress {
  /** `origin` when the message has no PublisherId. */
  publisherId: string;
  writerGroupId: number | null;
  /** The MQTT topic or the address of the UDP sender. */
  origin: string;
}

/** The part of FieldMetaData (OPC 10000-14 §6.2.3.2.4) that decoding needs. */
export interface FieldLayout {
  name: string;
  builtInType: BuiltInTypeId;
  /** `SCALAR_VALUE_RANK`, or the number of dimensions. */
  valueRank: number;
  /** The maximum length of each dimension, where 0 is unlimited. */
  arrayDimensions: number[];
  /** 0 is unlimited. */
  maxStringLength: number;
  /** RawData encodes a field of a concrete structure type without an ExtensionObject header. */
  isConcreteStructure?: boolean;
}

/** The fields of a DataSet in order, from the publisher's metadata or from the user. */
export interface DataSetLayout {
  majorVersion: number | null;
  /** The byte length to which each DataSetMessage is padded, including its header. */
  configuredSize?: number;
  fields: FieldLayout[];
}

export interface DataSetMetadata extends DataSetLayout {
  dataSetWriterId: DataSetWriterId;
  name: string | null;
  minorVersion: number | null;
}

/** Supplies what messages omit. */
export interface LayoutProvider {
  /** Returns a layout only if it applies to `majorVersion`. */
  findLayout(
    group: WriterGroupAddress,
    dataSetWriterId: DataSetWriterId | null,
    majorVersion: number | null,
  ): DataSetLayout | null;
  /** Returns, in ascending order, the configured writers of a message without writer ids. */
  listWriterIds(group: WriterGroupAddress, networkMessageNumber: number): readonly number[];
}

export interface DataSetField {
  index: number;
  /** `null` in UADP, whose data messages carry no names. */
  name: string | null;
  /** Set when `name` is a NodeId and the publisher also sends a readable name. */
  displayName?: string;
  dataValue: DataValue;
}

export type DataSetMessageType = 'keyFrame' | 'deltaFrame' | 'event' | 'keepAlive';

export interface DataSetMessage {
  dataSetWriterId: DataSetWriterId | null;
  /** JSON only. Identifies the writer when the header has no id. */
  dataSetWriterName?: string | null;
  messageType: DataSetMessageType;
  isValid: boolean;
  sequenceNumber: number | null;
  /** The status of the whole DataSet. */
  statusCode: StatusCode;
  /** The MajorVersion, or the GroupVersion of a fixed UADP layout, which has none. */
  majorVersion: number | null;
  layout: DataSetLayout | null;
  /** Whether `fields` is empty because they are RawData and `layout` is `null`. */
  isLayoutMissing: boolean;
  fields: DataSetField[];
}

export interface NetworkMessage {
  publisherId: string | null;
  writerGroupId: number | null;
  /** The position among the NetworkMessages of one publishing interval, from 1. */
  networkMessageNumber: number;
  dataSetMessages: DataSetMessage[];
  metadata: DataSetMetadata | null;
}

export interface MessageDecoder {
  /**
   * Returns no NetworkMessage for an incomplete chunk or a type that subscribers ignore, and several
   * for a JSON batch. Throws a `DecodingError`.
   */
  decodeMessage(bytes: Uint8Array, origin: string): NetworkMessage[];
}

/** Whether the publisher sent `layout`, as opposed to the user entering it. */
export function isMetadata(layout: DataSetLayout | null): layout is DataSetMetadata {
  return layout !== null && 'dataSetWriterId' in layout;
}
