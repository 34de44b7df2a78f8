/** The messages of the OPC UA Connection Protocol (OPC 10000-6 §7.1.2). */
import type { StatusCode } from '../builtInTypes';
import { BinaryReader } from '../encoding/BinaryReader';
import { BinaryWriter } from '../encoding/BinaryWriter';
import { ChannelError } from '../errors';
import { getStatusName } from '../statusCodes';

export const PROTOCOL_VERSION = 0;

/** MessageType (3 bytes), chunk type (1 byte) and MessageSize (4 bytes). */
export const MESSAGE_HEADER_SIZE = 8;
export const MESSAGE_SIZE_OFFSET = 4;

/** Moderate, because some servers read the sizes in Hello as signed integers. */
export const BUFFER_SIZE = 65_535;
export const MAX_MESSAGE_SIZE = 16 * 1024 * 1024;

const MIN_BUFFER_SIZE = 8_192;
/** An upper bound for the headers, padding and signature of a symmetric chunk. */
const MAX_CHUNK_OVERHEAD = 128;
/** Suffices for `MAX_MESSAGE_SIZE` even when the server chooses the smallest buffer. */
export const MAX_CHUNK_COUNT = Math.ceil(MAX_MESSAGE_SIZE / (MIN_BUFFER_SIZE - MAX_CHUNK_OVERHEAD));

const MAX_REASON_LENGTH = 256;

/** What the server accepts in one request. A limit that it does not state is `Infinity`. */
export interface RequestLimits {
  maxChunkSize: number;
  maxMessageSize: number;
  maxChunkCount: number;
}

/** Returns the three letters that start `frame`, such as `MSG`. */
export function getMessageType(frame: Uint8Array): string {
  return String.fromCharCode(frame[0] ?? 0, frame[1] ?? 0, frame[2] ?? 0);
}

/** Starts a frame with the four letters of `frameType`, such as `MSGF`, and a MessageSize of 0. */
export function createFrameWriter(frameType: string): BinaryWriter {
  const writer = new BinaryWriter();
  for (const letter of frameType) writer.writeByte(letter.charCodeAt(0));
  writer.writeUInt32(0);
  return writer;
}

/** Sets the MessageSize field of `frame` to its length. */
export function setMessageSize(frame: Uint8Array): void {
  new DataView(frame.buffer, frame.byteOffset).setUint32(MESSAGE_SIZE_OFFSET, frame.length, true);
}

export function encodeHello(endpointUrl: string): Uint8Array {
  const writer = createFrameWriter('HELF');
  writer.writeUInt32(PROTOCOL_VERSION);
  writer.writeUInt32(BUFFER_SIZE); // ReceiveBufferSize
  writer.writeUInt32(BUFFER_SIZE); // SendBufferSize
  writer.writeUInt32(MAX_MESSAGE_SIZE);
  writer.writeUInt32(MAX_CHUNK_COUNT);
  writer.writeString(endpointUrl);
  const frame = writer.toBytes();
  setMessageSize(frame);
  return frame;
}

export function decodeAcknowledge(body: Uint8Array): RequestLimits {
  const reader = new BinaryReader(body);
  reader.readUInt32(); // ProtocolVersion
  const receiveBufferSize = reader.readUInt32();
  reader.readUInt32(); // SendBufferSize
  if (receiveBufferSize < MIN_BUFFER_SIZE) {
    throw new ChannelError(
      'protocolViolation',
      `receiveBufferSize ${receiveBufferSize} is less than ${MIN_BUFFER_SIZE}`,
    );
  }
  return {
    maxChunkSize: Math.min(receiveBufferSize, BUFFER_SIZE),
    maxMessageSize: reader.readUInt32() || Infinity,
    maxChunkCount: reader.readUInt32() || Infinity,
  };
}

/** Decodes the body of an Error message or of an abort chunk. */
export function decodeErrorBody(body: Uint8Array): { statusCode: StatusCode; description: string } {
  const reader = new BinaryReader(body);
  const statusCode = reader.readUInt32();
  const reason = reader.readString()?.slice(0, MAX_REASON_LENGTH);
  return { statusCode, description: getStatusName(statusCode) + (reason ? `: ${reason}` : '') };
}
