import type { BinaryReader } from '@/opcua/encoding/BinaryReader';
import { DecodingError } from '@/opcua/encoding/DecodingError';

import type {
  DataSetMessage,
  DataSetMessageType,
  LayoutProvider,
  WriterGroupAddress,
} from '../messages';
import { decodeFields, type FieldEncoding, skipFields } from './decodeFields';

// DataSetFlags1
const IS_VALID = 0x01;
const FIELD_ENCODING_MASK = 0x06;
const HAS_SEQUENCE_NUMBER = 0x08;
const HAS_STATUS = 0x10;
const HAS_MAJOR_VERSION = 0x20;
const HAS_MINOR_VERSION = 0x40;
const HAS_FLAGS_2 = 0x80;

// DataSetFlags2
const MESSAGE_TYPE_MASK = 0x0f;
const HAS_TIMESTAMP = 0x10;
const HAS_PICOSECONDS = 0x20;

const FIELD_ENCODINGS: FieldEncoding[] = ['Variant', 'RawData', 'DataValue'];
const MESSAGE_TYPES: DataSetMessageType[] = ['keyFrame', 'deltaFrame', 'event', 'keepAlive'];

export interface DataSetContext {
  group: WriterGroupAddress;
  layouts: LayoutProvider;
  /** Used when the DataSetMessage has no MajorVersion. */
  defaultMajorVersion: number | null;
}

/**
 * Decodes one DataSetMessage (OPC 10000-14 §7.2.4.5). Leaves `reader` after its fields, or at the
 * end of the input when their length is unknown.
 */
export function decodeDataSetMessage(
  reader: BinaryReader,
  dataSetWriterId: number | null,
  { group, layouts, defaultMajorVersion }: DataSetContext,
): DataSetMessage {
  const flags1 = reader.readByte();
  const flags2 = flags1 & HAS_FLAGS_2 ? reader.readByte() : 0;
  const messageType = MESSAGE_TYPES[flags2 & MESSAGE_TYPE_MASK];
  if (!messageType) throw new DecodingError(`DataSetFlags2 ${flags2} has an unknown message type`);
  const fieldEncoding = FIELD_ENCODINGS[(flags1 & FIELD_ENCODING_MASK) >> 1];
  if (!fieldEncoding) throw new DecodingError(`DataSetFlags1 ${flags1} has a reserved encoding`);

  const sequenceNumber = flags1 & HAS_SEQUENCE_NUMBER ? reader.readUInt16() : null;
  if (flags2 & HAS_TIMESTAMP) reader.skipBytes(8);
  if (flags2 & HAS_PICOSECONDS) reader.skipBytes(2);
  // The header holds the upper 16 bits of the StatusCode.
  const statusCode = flags1 & HAS_STATUS ? reader.readUInt16() * 0x1_0000 : 0;
  const majorVersion = flags1 & HAS_MAJOR_VERSION ? reader.readUInt32() : defaultMajorVersion;
  if (flags1 & HAS_MINOR_VERSION) reader.skipBytes(4);

  const isValid = (flags1 & IS_VALID) !== 0;
  const isHeartbeat = messageType === 'keyFrame' && reader.remainingByteCount === 0;
  const hasFields = messageType !== 'keepAlive' && !isHeartbeat;
  const layout = layouts.findLayout(group, dataSetWriterId, majorVersion);
  const isLayoutMissing = isValid && hasFields && fieldEncoding === 'RawData' && layout === null;
  const format = { messageType, fieldEncoding, layout };
  const isDecodable = isValid && !isLayoutMissing;
  if (hasFields && !isDecodable) skipFields(reader, format);
  return {
    dataSetWriterId,
    messageType,
    isValid,
    sequenceNumber,
    statusCode,
    majorVersion,
    layout,
    isLayoutMissing,
    fields: hasFields && isDecodable ? decodeFields(reader, format) : [],
  };
}
