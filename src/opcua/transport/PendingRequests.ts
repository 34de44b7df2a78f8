import { ResponseMissingError } from '../errors';
import type { MessageChunk } from './ChunkCodec';
import { MessageAssembler } from './MessageAssembler';
import { DecodingError } from '../encoding/DecodingError';

interface PendingRequest {
  serviceName: string;
  assembler: MessageAssembler;
  timer: ReturnType<typeof setTimeout>;
  resolveWithMessage(message: Uint8Array): void;
  reject(error: unknown): void;
}

/** Matches response chunks to their requests by requestId, and times the requests out. */
export class PendingRequests {
  private readonly requests = new Map<number, PendingRequest>();

  /** `decodeMessage` runs before the next chunk of the channel is processed. */
  waitForResponse<Result>(
    requestId: number,
    serviceName: string,
    timeoutMs: number,
    decodeMessage: (message: Uint8Array) => Result,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        const message = `${serviceName} exceeded timeoutMs ${timeoutMs}`;
        this.removeRequest(requestId);
        reject(new ResponseMissingError('timeout', message));
      }, timeoutMs);
      this.requests.set(requestId, {
        serviceName,
        assembler: new MessageAssembler(),
        timer,
        resolveWithMessage: (message) => resolve(decodeMessage(message)),
        reject,
      });
    });
  }

  /** Discards the chunks of a request that has already failed, for example by timeout. */
  handleChunk(chunk: MessageChunk): void {
    const request = this.requests.get(chunk.requestId);
    if (!request) return;
    try {
      const message = request.assembler.addChunk(chunk);
      if (!message) return;
      request.resolveWithMessage(message);
    } catch (error) {
      const message = `${request.serviceName} response is malformed: ${error}`;
      request.reject(
        error instanceof DecodingError
          ? new ResponseMissingError('responseMalformed', message)
          : error,
      );
    }
    this.removeRequest(chunk.requestId);
  }

  rejectAll(cause: Error): void {
    for (const [requestId, request] of this.requests) {
      const message = `connection ended during ${request.serviceName}: ${cause.message}`;
      this.removeRequest(requestId);
      request.reject(new ResponseMissingError('connectionLost', message, { cause }));
    }
  }

  private removeRequest(requestId: number): void {
    clearTimeout(this.requests.get(requestId)?.timer);
    this.requests.delete(requestId);
  }
}
