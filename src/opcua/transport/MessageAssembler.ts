import { concatBytes } from '@/lib/bytes';

import { ResponseMissingError } from '../errors';
import type { MessageChunk } from './ChunkCodec';
import { decodeErrorBody, MAX_CHUNK_COUNT, MAX_MESSAGE_SIZE } from './connectionProtocol';
import { StatusCodes } from '../generated/StatusCodes';

const SIZE_STATUS_CODES: readonly number[] = [
  StatusCodes.BadResponseTooLarge,
  StatusCodes.BadEncodingLimitsExceeded,
  StatusCodes.BadTcpMessageTooLarge,
];

/** Joins the chunks of one response (OPC 10000-6 §6.7.3). */
export class MessageAssembler {
  private readonly bodies: Uint8Array[] = [];
  private messageSize = 0;

  /**
   * Returns the message after its final chunk, and otherwise `null`. Throws a
   * `ResponseMissingError` when the message is aborted or exceeds the limits stated in Hello.
   */
  addChunk({ chunkType, body }: MessageChunk): Uint8Array | null {
    if (chunkType === 'abort') {
      const { statusCode, description } = decodeErrorBody(body);
      throw new ResponseMissingError(
        SIZE_STATUS_CODES.includes(statusCode) ? 'responseTooLarge' : 'responseMalformed',
        `server aborted the response with ${description}`,
      );
    }
    const chunkCount = this.bodies.push(body);
    this.messageSize += body.length;
    if (this.messageSize > MAX_MESSAGE_SIZE) {
      throw new ResponseMissingError(
        'responseTooLarge',
        `messageSize ${this.messageSize} exceeds maxMessageSize ${MAX_MESSAGE_SIZE}`,
      );
    }
    if (chunkCount > MAX_CHUNK_COUNT) {
      throw new ResponseMissingError(
        'responseTooLarge',
        `chunkCount ${chunkCount} exceeds maxChunkCount ${MAX_CHUNK_COUNT}`,
      );
    }
    if (chunkType === 'intermediate') return null;
    return chunkCount === 1 ? body : concatBytes(this.bodies);
  }
}
