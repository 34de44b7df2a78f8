import type { Socket } from 'node:net';

import { concatBytes, splitBytes } from '@/lib/bytes';
import { BinaryReader } from '@/opcua/encoding/BinaryReader';
import { getLeafCertificate } from '@/opcua/security/certificateChain';
import { createChannelSecurity, NO_SECURITY } from '@/opcua/security/ChannelSecurity';
import type { ChunkCipher } from '@/opcua/security/chunkCiphers';
import { extractPayload, getMaxPayloadSize, secureChunk } from '@/opcua/transport/chunkLayout';
import {
  createFrameWriter,
  getMessageType,
  MESSAGE_HEADER_SIZE,
  setMessageSize,
} from '@/opcua/transport/connectionProtocol';
import { FrameReader } from '@/opcua/transport/FrameReader';

import { encodeErrorBody } from './serverMessages';
import type { ServerScript } from './ServerScript';
import { nodeCrypto } from '../../../dev/node/nodeCrypto';

export const CHANNEL_ID = 7;

type MessageListener = (message: Uint8Array, requestId: number, chunkSizes: number[]) => void;

function encodeUInt32s(...values: number[]) {
  return new Uint8Array(Uint32Array.from(values).buffer);
}

/** The server's end of one SecureChannel. Tests change its public fields to misbehave. */
export class ScriptedChannel {
  hello = { bufferSizes: [0, 0], maxMessageSize: 0, maxChunkCount: 0, endpointUrl: '' };
  security = NO_SECURITY;
  /** Indexed by tokenId. */
  readonly symmetricCiphers: (ChunkCipher | null)[] = [null];
  /** The token for responses. Each request sets it to its own. */
  tokenId = 0;
  nextSequenceNumber = 1;
  readonly receivedSequenceNumbers: number[] = [];

  private receivedChunks: { body: Uint8Array; size: number }[] = [];

  constructor(
    readonly socket: Socket,
    private readonly script: ServerScript,
    private readonly onMessage: MessageListener,
  ) {
    const frameReader = new FrameReader((frame) => this.handleFrame(frame));
    socket.on('data', (bytes) => frameReader.pushBytes(bytes));
  }

  sendMessage(messageType: 'OPN' | 'MSG', requestId: number, message: Uint8Array) {
    const availableSize = this.script.bufferSize - this.encodeHeader(`${messageType}F`).length;
    const maxBodySize = getMaxPayloadSize(this.getCipher(messageType), availableSize) - 8;
    splitBytes(message, maxBodySize).forEach((body, index, bodies) => {
      this.sendChunk(messageType + (index === bodies.length - 1 ? 'F' : 'C'), requestId, body);
    });
  }

  sendChunk(frameType: string, requestId: number, body: Uint8Array) {
    const sequenceHeader = encodeUInt32s(this.nextSequenceNumber++, requestId);
    const header = this.encodeHeader(frameType);
    this.socket.write(secureChunk(this.getCipher(frameType), header, sequenceHeader, body));
  }

  sendError(statusCode: number) {
    this.sendFrame('ERRF', encodeErrorBody(statusCode));
    this.socket.end();
  }

  private sendFrame(frameType: string, body: Uint8Array) {
    const frame = concatBytes([createFrameWriter(frameType).toBytes(), body]);
    setMessageSize(frame);
    this.socket.write(frame);
  }

  private getCipher(frameType: string) {
    return frameType.startsWith('OPN')
      ? this.security.asymmetricCipher
      : (this.symmetricCiphers[this.tokenId] ?? null);
  }

  private encodeHeader(frameType: string) {
    const writer = createFrameWriter(frameType);
    writer.writeUInt32(CHANNEL_ID);
    if (frameType.startsWith('OPN')) {
      writer.writeString(this.security.asymmetricHeader.securityPolicyUri);
      writer.writeByteString(this.security.asymmetricHeader.senderCertificate);
      writer.writeByteString(null);
    } else {
      writer.writeUInt32(this.tokenId);
    }
    return writer.toBytes();
  }

  private handleFrame(frame: Uint8Array) {
    const messageType = getMessageType(frame);
    const reader = new BinaryReader(frame);
    reader.skipBytes(MESSAGE_HEADER_SIZE + 4); // and ProtocolVersion or SecureChannelId
    if (messageType === 'HEL') return this.handleHello(reader);
    if (messageType === 'CLO') return void this.socket.end();
    if (messageType === 'OPN') this.readAsymmetricHeader(reader);
    else this.tokenId = reader.readUInt32();

    const payload = extractPayload(this.getCipher(messageType), frame, reader.offset);
    const payloadReader = new BinaryReader(payload);
    this.receivedSequenceNumbers.push(payloadReader.readUInt32());
    const requestId = payloadReader.readUInt32();
    this.receivedChunks.push({ body: payload.subarray(payloadReader.offset), size: frame.length });
    if (String.fromCharCode(frame[3]) !== 'F') return;
    const chunks = this.receivedChunks.splice(0);
    const chunkSizes = chunks.map(({ size }) => size);
    this.onMessage(concatBytes(chunks.map(({ body }) => body)), requestId, chunkSizes);
  }

  private handleHello(reader: BinaryReader) {
    this.hello = {
      bufferSizes: [reader.readInt32(), reader.readInt32()],
      maxMessageSize: reader.readInt32(),
      maxChunkCount: reader.readInt32(),
      endpointUrl: reader.readString() ?? '',
    };
    const { bufferSize, maxMessageSize, maxChunkCount } = this.script;
    this.sendFrame('ACKF', encodeUInt32s(0, bufferSize, bufferSize, maxMessageSize, maxChunkCount));
  }

  private readAsymmetricHeader(reader: BinaryReader) {
    reader.readString(); // SecurityPolicyUri
    const certificateDer = getLeafCertificate(reader.readByteString());
    reader.readByteString(); // ReceiverCertificateThumbprint
    const { securityPolicy, messageMode, credentials } = this.script;
    if (!certificateDer || securityPolicy === 'None') return;
    this.security = createChannelSecurity(nodeCrypto, {
      securityPolicy,
      messageMode,
      localCredentials: credentials,
      remoteCertificate: { certificateDer, thumbprintSha1: '', applicationUri: '' },
    });
  }
}
