import fc from 'fast-check';

import { splitBytes } from '@/lib/bytes';

import { mutateChunkStreams } from '../../../tests/soak/mutateChunkStreams';
import { decodeSegments, encodeChunks } from '../../../tests/support/chunkStream';
import { MESSAGE_MODES } from '../connectionTypes';
import { MAX_CHUNK_COUNT } from './connectionProtocol';
import { FrameReader } from './FrameReader';
import { MessageAssembler } from './MessageAssembler';

const SEED = 4840;
const messageModes = fc.constantFrom(...MESSAGE_MODES);
const messageLists = fc.array(fc.uint8Array({ minLength: 1, maxLength: 600, size: 'max' }), {
  maxLength: 4,
});
const chunkSizes = fc.integer({ min: 80, max: 400 });
const segmentSizes = fc.integer({ min: 1, max: 500 });

it('restores any messages from any chunk size and TCP segment size', () => {
  fc.assert(
    fc.property(
      messageModes,
      messageLists,
      chunkSizes,
      segmentSizes,
      (messageMode, messages, maxChunkSize, segmentSize) => {
        const { stream } = encodeChunks(messageMode, messages, maxChunkSize);
        const decodedMessages: Uint8Array[] = [];

        decodeSegments(messageMode, splitBytes(stream, segmentSize), (message) =>
          decodedMessages.push(message),
        );

        expect(decodedMessages).toEqual(messages);
      },
    ),
    { seed: SEED, numRuns: 200 },
  );
});

it('never exceeds the chunk size', () => {
  fc.assert(
    fc.property(messageModes, messageLists, chunkSizes, (messageMode, messages, maxChunkSize) => {
      const { chunks } = encodeChunks(messageMode, messages, maxChunkSize);
      return chunks.every((chunk) => chunk.length <= maxChunkSize);
    }),
    { seed: SEED, numRuns: 200 },
  );
});

it('answers a mutated stream with a typed error and never with a changed signed message', () => {
  expect(mutateChunkStreams(3_000, SEED)).toEqual([]);
});

it.each([0, 8, 65_537, 0xffff_ffff])('refuses messageSize %d before allocating', (messageSize) => {
  const header = Buffer.from('MSGF....');
  header.writeUInt32LE(messageSize, 4);

  expect(() => new FrameReader(jest.fn()).pushBytes(header)).toThrow(`messageSize ${messageSize}`);
});

it('refuses an endless series of empty chunks', () => {
  const assembler = new MessageAssembler();
  const chunk = { chunkType: 'intermediate', requestId: 1, body: new Uint8Array(0) } as const;
  for (let chunkIndex = 0; chunkIndex < MAX_CHUNK_COUNT; chunkIndex++) assembler.addChunk(chunk);

  expect(() => assembler.addChunk(chunk)).toThrow('exceeds maxChunkCount');
});
