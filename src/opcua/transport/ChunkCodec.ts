import { splitBytes } from '@/lib/bytes';

import { extractPayload, getMaxPayloadSize, secureChunk } from './chunkLayout';
import {
  createFrameWriter,
  getMessageType,
  MESSAGE_HEADER_SIZE,
  type RequestLimits,
} from './connectionProtocol';
import type { SecurityTokens } from './SecurityTokens';
import { getNextSequenceNumber, isNextSequenceNumber } from './sequenceNumbers';
import { BinaryReader } from '../encoding/BinaryReader';
import { BinaryWriter } from '../encoding/BinaryWriter';
import { ChannelError, ServiceError } from '../errors';
import { StatusCodes } from '../generated/StatusCodes';
import type { ChannelSecurity } from '../security/ChannelSecurity';
import type { ChunkCipher } from '../security/chunkCiphers';

export type SecureMessageType = 'OPN' | 'MSG' | 'CLO';

export interface MessageChunk {
  chunkType: 'intermediate' | 'final' | 'abort';
  requestId: number;
  body: Uint8Array;
}

const CHUNK_TYPE_OFFSET = 3;
const CHUNK_TYPES: Record<string, MessageChunk['chunkType']> = {
  C: 'intermediate',
  F: 'final',
  A: 'abort',
};
const SEQUENCE_HEADER_SIZE = 8;

/** Converts between messages and the secured, numbered chunks of one channel (OPC 10000-6 §6.7.2). */
export class ChunkCodec {
  private lastSentSequenceNumber = 0;
  private lastReceivedSequenceNumber: number | null = null;

  constructor(
    private readonly security: ChannelSecurity,
    private readonly tokens: SecurityTokens,
  ) {}

  /**
   * Copies `message` into chunks, all of which the caller must send. Throws a `ServiceError`
   * beyond `limits`.
   */
  encodeMessage(
    messageType: SecureMessageType,
    requestId: number,
    message: Uint8Array,
    { maxChunkSize, maxChunkCount, maxMessageSize }: RequestLimits,
  ): Uint8Array[] {
    const cipher =
      messageType === 'OPN' ? this.security.asymmetricCipher : this.tokens.getSendingToken().cipher;
    const finalHeader = this.encodeHeader(messageType, 'F');
    const maxBodySize =
      getMaxPayloadSize(cipher, maxChunkSize - finalHeader.length) - SEQUENCE_HEADER_SIZE;
    const sizeLimit = maxBodySize > 0 ? Math.min(maxMessageSize, maxBodySize * maxChunkCount) : 0;
    // Closing must succeed whatever limit the server has stated.
    if (message.length > sizeLimit && messageType !== 'CLO') {
      throw new ServiceError(
        StatusCodes.BadRequestTooLarge,
        `messageSize ${message.length} exceeds maxMessageSize ${sizeLimit}`,
      );
    }

    const bodies = splitBytes(message, maxBodySize);
    return bodies.map((body, chunkIndex) => {
      const isFinal = chunkIndex === bodies.length - 1;
      const header = isFinal ? finalHeader : this.encodeHeader(messageType, 'C');
      return secureChunk(cipher, header, this.encodeSequenceHeader(requestId), body);
    });
  }

  /** Overwrites `chunk`. After a `ChannelError` or `DecodingError`, the channel must be closed. */
  decodeChunk(chunk: Uint8Array): MessageChunk {
    const chunkType = CHUNK_TYPES[String.fromCharCode(chunk[CHUNK_TYPE_OFFSET] ?? 0)];
    if (!chunkType) {
      throw new ChannelError('protocolViolation', `IsFinal ${chunk[CHUNK_TYPE_OFFSET]} is unknown`);
    }
    const headerReader = new BinaryReader(chunk);
    headerReader.skipBytes(MESSAGE_HEADER_SIZE);
    const cipher = this.decodeSecurityHeader(getMessageType(chunk), headerReader);

    const reader = new BinaryReader(extractPayload(cipher, chunk, headerReader.offset));
    this.verifySequenceNumber(reader.readUInt32());
    const requestId = reader.readUInt32();
    return { chunkType, requestId, body: reader.readBytes(reader.remainingByteCount) };
  }

  private encodeHeader(messageType: SecureMessageType, chunkTypeLetter: 'C' | 'F'): Uint8Array {
    const writer = createFrameWriter(messageType + chunkTypeLetter);
    writer.writeUInt32(this.tokens.channelId);
    if (messageType === 'OPN') {
      const { asymmetricHeader } = this.security;
      writer.writeString(asymmetricHeader.securityPolicyUri);
      writer.writeByteString(asymmetricHeader.senderCertificate);
      writer.writeByteString(asymmetricHeader.receiverCertificateThumbprint);
    } else {
      writer.writeUInt32(this.tokens.getSendingToken().tokenId);
    }
    return writer.toBytes();
  }

  private encodeSequenceHeader(requestId: number): Uint8Array {
    this.lastSentSequenceNumber = getNextSequenceNumber(this.lastSentSequenceNumber);
    const writer = new BinaryWriter();
    writer.writeUInt32(this.lastSentSequenceNumber);
    writer.writeUInt32(requestId);
    return writer.toBytes();
  }

  /** Returns the cipher that the header selects. */
  private decodeSecurityHeader(messageType: string, reader: BinaryReader): ChunkCipher | null {
    const channelId = reader.readUInt32();
    if (messageType === 'MSG') {
      return this.tokens.getReceivingToken(channelId, reader.readUInt32()).cipher;
    }
    if (messageType !== 'OPN') {
      throw new ChannelError('protocolViolation', `messageType ${messageType} is unexpected`);
    }
    const securityPolicyUri = reader.readString();
    const expectedUri = this.security.asymmetricHeader.securityPolicyUri;
    if (securityPolicyUri !== expectedUri) {
      throw new ChannelError('protocolViolation', `securityPolicyUri is not ${expectedUri}`);
    }
    this.security.verifySenderCertificate(reader.readByteString());
    // ReceiverCertificateThumbprint: a chunk for another certificate fails to decrypt.
    reader.readByteString();
    return this.security.asymmetricCipher;
  }

  private verifySequenceNumber(sequenceNumber: number): void {
    const previousNumber = this.lastReceivedSequenceNumber;
    if (previousNumber !== null && !isNextSequenceNumber(previousNumber, sequenceNumber)) {
      throw new ChannelError(
        'protocolViolation',
        `sequenceNumber ${sequenceNumber} does not follow ${previousNumber}`,
      );
    }
    this.lastReceivedSequenceNumber = sequenceNumber;
  }
}
