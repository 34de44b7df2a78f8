import fc from 'fast-check';

import { BinaryWriter } from '@/opcua/encoding/BinaryWriter';

import { MAX_MESSAGE_BYTE_LENGTH, MAX_PENDING_CHUNKED_MESSAGE_COUNT } from '../limits';
import { ChunkAssembler } from './ChunkAssembler';

function addChunk(
  assembler,
  { sequenceNumber = 1, offset = 0, totalSize = 4, bytes, nowMs = 0, writerKey = 'writer' },
) {
  const writer = new BinaryWriter();
  writer.writeUInt16(sequenceNumber);
  writer.writeUInt32(offset);
  writer.writeUInt32(totalSize);
  writer.writeByteString(Uint8Array.from(bytes));
  return assembler.addChunk(writerKey, writer.toBytes(), nowMs);
}

it('assembles chunks in any order', () => {
  const property = fc.property(fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }), (offsets) => {
    const assembler = new ChunkAssembler();

    const results = offsets.map((offset) => addChunk(assembler, { offset, bytes: [offset + 10] }));

    expect(results).toEqual([null, null, null, Uint8Array.of(10, 11, 12, 13)]);
  });

  fc.assert(property, { seed: 14 });
});

describe('after the first half of a message', () => {
  let assembler;

  beforeEach(() => {
    assembler = new ChunkAssembler();
    addChunk(assembler, { bytes: [1, 2] });
  });

  it('ignores a duplicate chunk', () => {
    expect(addChunk(assembler, { bytes: [1, 2] })).toBeNull();
  });

  it('keeps the chunks of another writer apart', () => {
    expect(addChunk(assembler, { offset: 2, bytes: [3, 4], writerKey: 'other' })).toBeNull();
  });

  it('expires the message after 5 s', () => {
    expect(addChunk(assembler, { offset: 2, bytes: [3, 4], nowMs: 5_001 })).toBeNull();
  });

  it('rejects overlapping chunks', () => {
    expect(() => addChunk(assembler, { offset: 1, bytes: [2, 3] })).toThrow('chunks overlap');
  });

  it('discards the oldest message when too many are incomplete', () => {
    for (let index = 1; index < MAX_PENDING_CHUNKED_MESSAGE_COUNT; index++) {
      addChunk(assembler, { sequenceNumber: 1 + index, bytes: [1] });
    }

    expect(() => addChunk(assembler, { sequenceNumber: 99, bytes: [1] })).toThrow('writer/1/4');
  });
});

it('refuses a total size above the limit at the first chunk', () => {
  const chunk = { totalSize: MAX_MESSAGE_BYTE_LENGTH + 1, bytes: [1] };

  expect(() => addChunk(new ChunkAssembler(), chunk)).toThrow('MAX_MESSAGE_BYTE_LENGTH');
});
