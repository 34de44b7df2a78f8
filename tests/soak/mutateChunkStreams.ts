import { MESSAGE_MODES } from '@/opcua/connectionTypes';
import { DecodingError } from '@/opcua/encoding/DecodingError';
import { ChannelError, ResponseMissingError } from '@/opcua/errors';

import { decodeSegments, encodeChunks } from '../support/chunkStream';
import { generateMutations } from '../support/mutateBytes';

const TYPED_ERRORS = [ChannelError, DecodingError, ResponseMissingError];
const MAX_CHUNK_SIZE = 96;
const MESSAGES = [5, 100, 20].map((length) => Uint8Array.from({ length }, (_, index) => index));

/**
 * Decodes mutated TCP streams in every message mode. Returns the violations: an untyped error, or a
 * signed message that arrives changed, repeated or out of order.
 */
export function mutateChunkStreams(mutationCount: number, seed: number): string[] {
  const streams = MESSAGE_MODES.map((mode) => encodeChunks(mode, MESSAGES, MAX_CHUNK_SIZE).stream);
  const violations: string[] = [];
  for (const { sampleIndex, bytes } of generateMutations(streams, mutationCount, seed)) {
    const messageMode = MESSAGE_MODES[sampleIndex]!;
    const expectedMessages = [...MESSAGES];
    try {
      decodeSegments(messageMode, [bytes], (message) => {
        const isExpected = Buffer.from(expectedMessages.shift() ?? []).equals(message);
        if (messageMode !== 'None' && !isExpected) throw new Error('accepted a changed message');
      });
    } catch (error) {
      if (TYPED_ERRORS.some((errorType) => error instanceof errorType)) continue;
      violations.push(`${messageMode} stream ${Buffer.from(bytes).toString('hex')}: ${error}`);
    }
  }
  return violations;
}
