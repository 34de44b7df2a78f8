import fc from 'fast-check';

/** Values that are most likely to break a length, count or index field. */
const BOUNDARY_VALUES = [0, 1, 0xff, 0xffff, 0x7fff_ffff, 0x8000_0000, 0xffff_fffe, 0xffff_ffff];
const MAX_EDIT_COUNT = 4;
const BATCH_SIZE = 10_000;

type Edit = (bytes: number[], index: number, operand: number) => void;

function encodeBoundaryValue(operand: number): number[] {
  const value = BOUNDARY_VALUES[operand % BOUNDARY_VALUES.length] ?? 0;
  return [0, 8, 16, 24].map((shift) => (value >>> shift) & 0xff);
}

const EDITS: Record<string, Edit> = {
  flipBit: (bytes, index, operand) =>
    bytes.splice(index, 1, (bytes[index] ?? 0) ^ (1 << (operand % 8))),
  replaceByte: (bytes, index, operand) => bytes.splice(index, 1, operand),
  replaceUInt32: (bytes, index, operand) => bytes.splice(index, 4, ...encodeBoundaryValue(operand)),
  insertByte: (bytes, index, operand) => bytes.splice(index, 0, operand),
  deleteByte: (bytes, index) => bytes.splice(index, 1),
  repeatRange: (bytes, index, operand) =>
    bytes.splice(index, 0, ...bytes.slice(index, index + operand)),
  truncate: (bytes, index) => bytes.splice(index),
};

const editListArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...Object.values(EDITS)), fc.nat(), fc.nat(0xff)),
  { minLength: 1, maxLength: MAX_EDIT_COUNT },
);

/** Yields `mutationCount` copies of the samples, each with a few edits that `seed` determines. */
export function* generateMutations(
  samples: readonly Uint8Array[],
  mutationCount: number,
  seed: number,
): Generator<{ sampleIndex: number; bytes: Uint8Array }> {
  const mutationArbitrary = fc.tuple(fc.nat(samples.length - 1), editListArbitrary);
  for (let firstIndex = 0; firstIndex < mutationCount; firstIndex += BATCH_SIZE) {
    const numRuns = Math.min(BATCH_SIZE, mutationCount - firstIndex);
    const parameters = { seed: seed + firstIndex, numRuns, unbiased: true };
    for (const [sampleIndex, edits] of fc.sample(mutationArbitrary, parameters)) {
      const bytes = Array.from(samples[sampleIndex] ?? []);
      for (const [applyEdit, position, operand] of edits) {
        applyEdit(bytes, position % Math.max(bytes.length, 1), operand);
      }
      yield { sampleIndex, bytes: Uint8Array.from(bytes) };
    }
  }
}
