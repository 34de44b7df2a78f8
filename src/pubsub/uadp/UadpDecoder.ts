import { BinaryReader } from '@/opcua/encoding/BinaryReader';
import { DecodingError } from '@/opcua/encoding/DecodingError';

import type { DataSetMessage, LayoutProvider, MessageDecoder, NetworkMessage } from '../messages';
import { checkMessageSize } from '../UnreadableMessageError';
import { ChunkAssembler } from './ChunkAssembler';
import { decodeAnnouncement, isLegacyAnnouncementType } from './decodeAnnouncement';
import { type DataSetContext, decodeDataSetMessage } from './decodeDataSetMessage';
import {
  decodeSecurityHeader,
  type MessageSecurity,
  NO_SECURITY_HEADER,
  readPayload,
} from './messageSecurity';
import { decodeNetworkMessageHeader, type NetworkMessageHeader } from './networkMessageHeader';

/** The largest Count of a payload header. */
const MAX_DATA_SET_MESSAGE_COUNT = 255;

/** Decodes the UADP NetworkMessages of one source (OPC 10000-14 §7.2.4). */
export class UadpDecoder implements MessageDecoder {
  private readonly chunkAssembler = new ChunkAssembler();

  constructor(
    private readonly layouts: LayoutProvider,
    private readonly security: MessageSecurity,
  ) {}

  decodeMessage(bytes: Uint8Array, origin: string): NetworkMessage[] {
    checkMessageSize(bytes.length);
    const reader = new BinaryReader(bytes);
    const header = decodeNetworkMessageHeader(reader);
    if (header === null) return [];
    const { publisherId, writerGroupId, networkMessageNumber, isAnnouncement } = header;

    const isLegacy =
      isAnnouncement && header.hasSecurityHeader && isLegacyAnnouncementType(bytes[reader.offset]);
    const hasSecurityHeader = header.hasSecurityHeader && !isLegacy;
    const securityHeader = hasSecurityHeader ? decodeSecurityHeader(reader) : NO_SECURITY_HEADER;
    let payload: Uint8Array | null = readPayload(reader, bytes, securityHeader, this.security);

    if (header.isChunk) {
      const writerKey = JSON.stringify([
        origin,
        publisherId,
        writerGroupId,
        header.dataSetWriterIds,
        isAnnouncement,
      ]);
      payload = this.chunkAssembler.addChunk(writerKey, payload, performance.now());
      if (payload === null) return [];
    }
    return [
      {
        publisherId,
        writerGroupId,
        networkMessageNumber,
        dataSetMessages: isAnnouncement ? [] : this.decodePayload(payload, header, origin),
        metadata: isAnnouncement ? decodeAnnouncement(payload, isLegacy) : null,
      },
    ];
  }

  private decodePayload(
    payload: Uint8Array,
    header: NetworkMessageHeader,
    origin: string,
  ): DataSetMessage[] {
    const { layouts } = this;
    const reader = new BinaryReader(payload);
    const group = {
      publisherId: header.publisherId ?? origin,
      writerGroupId: header.writerGroupId,
      origin,
    };
    if (header.dataSetWriterIds) {
      const context = { group, layouts, defaultMajorVersion: null };
      return decodeListedMessages(reader, header.dataSetWriterIds, context);
    }
    const context = { group, layouts, defaultMajorVersion: header.groupVersion };
    const writerIds = layouts.listWriterIds(group, header.networkMessageNumber);
    return writerIds.length > 0
      ? decodeConfiguredMessages(reader, writerIds, context)
      : decodeUnidentifiedMessages(reader, payload, context);
  }
}

/** With a payload header, a Sizes array delimits the messages when there are several. */
function decodeListedMessages(
  reader: BinaryReader,
  writerIds: number[],
  context: DataSetContext,
): DataSetMessage[] {
  if (writerIds.length === 1) {
    return writerIds.map((writerId) => decodeDataSetMessage(reader, writerId, context));
  }
  return writerIds
    .map((writerId) => ({ writerId, size: reader.readUInt16() }))
    .map(({ writerId, size }) =>
      decodeDataSetMessage(new BinaryReader(reader.readBytes(size)), writerId, context),
    );
}

/** Without a payload header, the configuration gives the order of the writers and their sizes. */
function decodeConfiguredMessages(
  reader: BinaryReader,
  writerIds: readonly number[],
  context: DataSetContext,
): DataSetMessage[] {
  const messages: DataSetMessage[] = [];
  for (const writerId of writerIds) {
    const startOffset = reader.offset;
    const message = decodeDataSetMessage(reader, writerId, context);
    messages.push(message);
    const configuredSize = message.layout?.configuredSize;
    if (configuredSize !== undefined) {
      if (message.isValid && reader.offset > startOffset + configuredSize) {
        throw new DecodingError(`writer ${writerId} exceeds configuredSize ${configuredSize}`);
      }
      reader.offset = startOffset;
      reader.skipBytes(configuredSize);
    }
    if (reader.remainingByteCount === 0) break;
  }
  return messages;
}

/** Without a payload header or a configuration, messages follow each other up to any zero padding. */
function decodeUnidentifiedMessages(
  reader: BinaryReader,
  payload: Uint8Array,
  context: DataSetContext,
): DataSetMessage[] {
  const messages: DataSetMessage[] = [];
  while (messages.length < MAX_DATA_SET_MESSAGE_COUNT) {
    messages.push(decodeDataSetMessage(reader, null, context));
    if (!payload[reader.offset]) return messages;
  }
  throw new DecodingError(`payload has more than ${MAX_DATA_SET_MESSAGE_COUNT} DataSetMessages`);
}
