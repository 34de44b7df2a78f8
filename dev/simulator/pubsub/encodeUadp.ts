import type { BuiltInTypeId, Variant } from '@/opcua/builtInTypes';
import { BinaryWriter } from '@/opcua/encoding/BinaryWriter';
import { encodeNodeId } from '@/opcua/encoding/nodeIdCodec';
import { encodeVariant } from '@/opcua/encoding/variantCodec';

export const PUBLISHER_ID = 2234;
const WRITER_GROUP_ID = 100;

const MESSAGE_TYPE_FLAGS = { keyFrame: 0, deltaFrame: 1, keepAlive: 3 };
const NULL_GUID = new Uint8Array(16);

interface UadpDataSetMessage {
  dataSetWriterId: number;
  messageType?: keyof typeof MESSAGE_TYPE_FLAGS;
  sequenceNumber?: number;
  majorVersion?: number;
  /** By field index. A delta frame omits the entries that are `null`. */
  values: (Variant | null)[];
}

export interface DataSetDescription {
  dataSetWriterId: number;
  name: string;
  majorVersion: number;
  fields: { name: string; builtInType: BuiltInTypeId }[];
}

/** Encodes a NetworkMessage with one DataSetMessage of Variant fields (OPC 10000-14 §7.2.4). */
export function encodeUadpData(message: UadpDataSetMessage): Uint8Array {
  const {
    dataSetWriterId,
    messageType = 'keyFrame',
    sequenceNumber,
    majorVersion,
    values,
  } = message;
  const writer = new BinaryWriter();
  writer.writeByte(0xf1); // Version 1, PublisherId, group header, payload header, ExtendedFlags1
  writer.writeByte(0x01); // UInt16 PublisherId
  writer.writeUInt16(PUBLISHER_ID);
  writer.writeByte(0x01); // GroupFlags: WriterGroupId
  writer.writeUInt16(WRITER_GROUP_ID);
  writer.writeByte(1); // Count
  writer.writeUInt16(dataSetWriterId);

  const sequenceNumberFlag = sequenceNumber === undefined ? 0 : 0x08;
  const majorVersionFlag = majorVersion === undefined ? 0 : 0x20;
  writer.writeByte(0x81 | sequenceNumberFlag | majorVersionFlag); // Valid, DataSetFlags2
  writer.writeByte(MESSAGE_TYPE_FLAGS[messageType]);
  if (sequenceNumber !== undefined) writer.writeUInt16(sequenceNumber % 0x1_0000);
  if (majorVersion !== undefined) writer.writeUInt32(majorVersion);

  if (messageType !== 'keepAlive') writer.writeUInt16(values.filter(Boolean).length);
  values.forEach((value, index) => {
    if (value === null) return;
    if (messageType === 'deltaFrame') writer.writeUInt16(index);
    encodeVariant(writer, value);
  });
  return writer.toBytes();
}

/** Encodes a DataSetMetaData announcement of scalar fields (OPC 10000-14 §7.2.4.6). */
export function encodeUadpMetadata(dataSet: DataSetDescription): Uint8Array {
  const writer = new BinaryWriter();
  writer.writeByte(0x91); // Version 1, PublisherId, ExtendedFlags1
  writer.writeByte(0x91); // UInt16 PublisherId, security header, ExtendedFlags2
  writer.writeByte(0x08); // Discovery announcement
  writer.writeUInt16(PUBLISHER_ID);
  writer.writeBytes(new Uint8Array(6)); // SecurityFlags, SecurityTokenId, NonceLength
  writer.writeByte(2); // AnnouncementType
  writer.writeUInt16(0); // SequenceNumber
  writer.writeUInt16(dataSet.dataSetWriterId);

  writer.writeBytes(new Uint8Array(16)); // No namespaces, structures, enumerations or simple types
  writer.writeString(dataSet.name);
  writer.writeByte(0); // Description
  writer.writeArray(dataSet.fields, encodeFieldMetadata);
  writer.writeBytes(NULL_GUID); // DataSetClassId
  writer.writeUInt32(dataSet.majorVersion);
  writer.writeUInt32(dataSet.majorVersion); // MinorVersion
  writer.writeUInt32(0); // StatusCode
  return writer.toBytes();
}

function encodeFieldMetadata(
  writer: BinaryWriter,
  field: DataSetDescription['fields'][number],
): void {
  writer.writeString(field.name);
  writer.writeByte(0); // Description
  writer.writeUInt16(0); // FieldFlags
  writer.writeByte(field.builtInType);
  encodeNodeId(writer, `i=${field.builtInType}`);
  writer.writeInt32(-1); // ValueRank
  writer.writeInt32(0); // ArrayDimensions
  writer.writeUInt32(0); // MaxStringLength
  writer.writeBytes(NULL_GUID); // DataSetFieldId
  writer.writeInt32(0); // Properties
}
