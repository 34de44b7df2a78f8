import type { BinaryReader, Decoder } from '@/opcua/encoding/BinaryReader';
import { DecodingError } from '@/opcua/encoding/DecodingError';

import { UnreadableMessageError } from '../UnreadableMessageError';

// UADPFlags
const VERSION_MASK = 0x0f;
const UADP_VERSION = 1;
const HAS_PUBLISHER_ID = 0x10;
const HAS_GROUP_HEADER = 0x20;
const HAS_PAYLOAD_HEADER = 0x40;
const HAS_EXTENDED_FLAGS_1 = 0x80;

// ExtendedFlags1
const PUBLISHER_ID_TYPE_MASK = 0x07;
const HAS_DATA_SET_CLASS_ID = 0x08;
const HAS_SECURITY_HEADER = 0x10;
const HAS_TIMESTAMP = 0x20;
const HAS_PICOSECONDS = 0x40;
const HAS_EXTENDED_FLAGS_2 = 0x80;

// ExtendedFlags2
const IS_CHUNK = 0x01;
const HAS_PROMOTED_FIELDS = 0x02;
const MESSAGE_TYPE_MASK = 0x1c;
const MESSAGE_TYPE_DATA = 0x00;
const MESSAGE_TYPE_ANNOUNCEMENT = 0x08;
const HAS_ACTION_HEADER = 0x20;

// GroupFlags
const HAS_WRITER_GROUP_ID = 0x01;
const HAS_GROUP_VERSION = 0x02;
const HAS_NETWORK_MESSAGE_NUMBER = 0x04;
const HAS_SEQUENCE_NUMBER = 0x08;

/** Indexed by the PublisherId type. */
const PUBLISHER_ID_DECODERS: Decoder<number | bigint | string | null>[] = [
  (reader) => reader.readByte(),
  (reader) => reader.readUInt16(),
  (reader) => reader.readUInt32(),
  (reader) => reader.readUInt64(),
  (reader) => reader.readString(),
];

export interface NetworkMessageHeader {
  publisherId: string | null;
  writerGroupId: number | null;
  groupVersion: number | null;
  networkMessageNumber: number;
  /** `null` without a payload header. */
  dataSetWriterIds: number[] | null;
  isAnnouncement: boolean;
  isChunk: boolean;
  hasSecurityHeader: boolean;
}

/**
 * Decodes the fields before the security header (OPC 10000-14 §7.2.4.4.2). Returns `null` for a
 * discovery probe or an Action, which carry no published data.
 */
export function decodeNetworkMessageHeader(reader: BinaryReader): NetworkMessageHeader | null {
  const flags = reader.readByte();
  if ((flags & VERSION_MASK) !== UADP_VERSION) {
    throw new UnreadableMessageError('notUadp', `UADPVersion ${flags & VERSION_MASK} is not 1`);
  }
  const flags1 = flags & HAS_EXTENDED_FLAGS_1 ? reader.readByte() : 0;
  const flags2 = flags1 & HAS_EXTENDED_FLAGS_2 ? reader.readByte() : 0;
  const isAnnouncement = (flags2 & MESSAGE_TYPE_MASK) === MESSAGE_TYPE_ANNOUNCEMENT;
  if (!isAnnouncement && (flags2 & MESSAGE_TYPE_MASK) !== MESSAGE_TYPE_DATA) return null;
  if (flags2 & HAS_ACTION_HEADER) return null;
  const isChunk = (flags2 & IS_CHUNK) !== 0;

  const publisherId = flags & HAS_PUBLISHER_ID ? decodePublisherId(reader, flags1) : null;
  if (flags1 & HAS_DATA_SET_CLASS_ID) reader.skipBytes(16);

  const groupFlags = flags & HAS_GROUP_HEADER ? reader.readByte() : 0;
  const writerGroupId = groupFlags & HAS_WRITER_GROUP_ID ? reader.readUInt16() : null;
  const groupVersion = groupFlags & HAS_GROUP_VERSION ? reader.readUInt32() : null;
  const networkMessageNumber = groupFlags & HAS_NETWORK_MESSAGE_NUMBER ? reader.readUInt16() : 1;
  if (groupFlags & HAS_SEQUENCE_NUMBER) reader.skipBytes(2);

  const hasPayloadHeader = flags & HAS_PAYLOAD_HEADER && (isChunk || !isAnnouncement);
  const dataSetWriterIds = hasPayloadHeader ? decodePayloadHeader(reader, isChunk) : null;

  if (flags1 & HAS_TIMESTAMP) reader.skipBytes(8);
  if (flags1 & HAS_PICOSECONDS) reader.skipBytes(2);
  // Promoted fields repeat fields of the payload.
  if (flags2 & HAS_PROMOTED_FIELDS) reader.skipBytes(reader.readUInt16());

  return {
    publisherId,
    writerGroupId,
    groupVersion,
    networkMessageNumber: Math.max(networkMessageNumber, 1),
    dataSetWriterIds,
    isAnnouncement,
    isChunk,
    hasSecurityHeader: (flags1 & HAS_SECURITY_HEADER) !== 0,
  };
}

function decodePublisherId(reader: BinaryReader, flags1: number): string | null {
  const publisherIdType = flags1 & PUBLISHER_ID_TYPE_MASK;
  const decodeId = PUBLISHER_ID_DECODERS[publisherIdType];
  if (!decodeId) throw new DecodingError(`publisherIdType ${publisherIdType} is reserved`);
  return decodeId(reader)?.toString() ?? null;
}

/** The payload header of a chunk is one writer id without a count. */
function decodePayloadHeader(reader: BinaryReader, isChunk: boolean): number[] {
  return reader.readElements(isChunk ? 1 : reader.readByte(), () => reader.readUInt16());
}
