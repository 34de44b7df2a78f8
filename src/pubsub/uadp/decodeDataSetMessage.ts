import type { DataValue } from '@/opcua/builtInTypes';
import type { BinaryReader } from '@/opcua/encoding/BinaryReader';
import { DecodingError } from '@/opcua/encoding/DecodingError';
import { decodeDataValue, decodeVariant } from '@/opcua/encoding/variantCodec';

import { convertVariantField } from '../fieldValues';
import type {
  DataSetField,
  DataSetLayout,
  DataSetMessage,
  DataSetMessageType,
  LayoutProvider,
  WriterGroupAddress,
} from '../messages';
import { decodeRawField } from './decodeRawField';

// DataSetFlags1
const IS_VALID = 0x01;
const FIELD_ENCODING_MASK = 0x06;
const FIELD_ENCODING_VARIANT = 0x00;
const FIELD_ENCODING_RAW_DATA = 0x02;
const FIELD_ENCODING_DATA_VALUE = 0x04;
const HAS_SEQUENCE_NUMBER = 0x08;
const HAS_STATUS = 0x10;
const HAS_MAJOR_VERSION = 0x20;
const HAS_MINOR_VERSION = 0x40;
const HAS_FLAGS_2 = 0x80;

// DataSetFlags2
const MESSAGE_TYPE_MASK = 0x0f;
const HAS_TIMESTAMP = 0x10;
const HAS_PICOSECONDS = 0x20;

const MESSAGE_TYPES: DataSetMessageType[] = ['keyFrame', 'deltaFrame', 'event', 'keepAlive'];

export interface DataSetContext {
  group: WriterGroupAddress;
  layouts: LayoutProvider;
  /** Used when the DataSetMessage has no MajorVersion. */
  defaultMajorVersion: number | null;
}

/** OPC 10000-14 §7.2.4.5 */
export function decodeDataSetMessage(
  reader: BinaryReader,
  dataSetWriterId: number | null,
  { group, layouts, defaultMajorVersion }: DataSetContext,
): DataSetMessage {
  const flags1 = reader.readByte();
  const flags2 = flags1 & HAS_FLAGS_2 ? reader.readByte() : 0;
  const messageType = MESSAGE_TYPES[flags2 & MESSAGE_TYPE_MASK];
  if (!messageType) throw new DecodingError(`DataSetFlags2 ${flags2} has an unknown message type`);

  const sequenceNumber = flags1 & HAS_SEQUENCE_NUMBER ? reader.readUInt16() : null;
  if (flags2 & HAS_TIMESTAMP) reader.skipBytes(8);
  if (flags2 & HAS_PICOSECONDS) reader.skipBytes(2);
  // The header holds the upper 16 bits of the StatusCode.
  const statusCode = flags1 & HAS_STATUS ? reader.readUInt16() * 0x1_0000 : 0;
  const majorVersion = flags1 & HAS_MAJOR_VERSION ? reader.readUInt32() : defaultMajorVersion;
  if (flags1 & HAS_MINOR_VERSION) reader.skipBytes(4);

  const isValid = (flags1 & IS_VALID) !== 0;
  const isHeartbeat = messageType === 'keyFrame' && reader.remainingByteCount === 0;
  const hasFields = isValid && messageType !== 'keepAlive' && !isHeartbeat;
  const fieldEncoding = flags1 & FIELD_ENCODING_MASK;
  const layout = layouts.findLayout(group, dataSetWriterId, majorVersion);
  const isLayoutMissing = hasFields && fieldEncoding === FIELD_ENCODING_RAW_DATA && layout === null;
  return {
    dataSetWriterId,
    messageType,
    isValid,
    sequenceNumber,
    statusCode,
    majorVersion,
    layout,
    isLayoutMissing,
    fields:
      hasFields && !isLayoutMissing ? decodeFields(reader, messageType, fieldEncoding, layout) : [],
  };
}

function decodeFields(
  reader: BinaryReader,
  messageType: DataSetMessageType,
  fieldEncoding: number,
  layout: DataSetLayout | null,
): DataSetField[] {
  const isDeltaFrame = messageType === 'deltaFrame';
  const isFieldCountOmitted = fieldEncoding === FIELD_ENCODING_RAW_DATA && !isDeltaFrame;
  const fieldCount = isFieldCountOmitted && layout ? layout.fields.length : reader.readUInt16();

  const fields: DataSetField[] = [];
  for (let position = 0; position < fieldCount; position++) {
    const index = isDeltaFrame ? reader.readUInt16() : position;
    const dataValue = decodeFieldValue(reader, fieldEncoding, layout, index);
    fields[position] = { index, name: null, dataValue };
  }
  return fields;
}

function decodeFieldValue(
  reader: BinaryReader,
  fieldEncoding: number,
  layout: DataSetLayout | null,
  index: number,
): DataValue {
  switch (fieldEncoding) {
    case FIELD_ENCODING_VARIANT:
      return convertVariantField(decodeVariant(reader));
    case FIELD_ENCODING_DATA_VALUE:
      return decodeDataValue(reader);
    case FIELD_ENCODING_RAW_DATA: {
      const field = layout?.fields[index];
      if (!field) throw new DecodingError(`FieldIndex ${index} is not in the layout`);
      return decodeRawField(reader, field);
    }
    default:
      throw new DecodingError(`fieldEncoding ${fieldEncoding} is reserved`);
  }
}
