import fc from 'fast-check';

import { BinaryReader } from './BinaryReader';
import { DecodingError } from './DecodingError';
import { decodeDataValue, encodeDataValue } from './variantCodec';
import { dataValueArbitrary } from '../../../tests/support/builtInArbitraries';
import { encodeToBytes } from '../../../tests/support/encodeToBytes';

const PARAMETERS = { seed: 4840, numRuns: 2_000 };

it('decodes every value to what was encoded', () => {
  fc.assert(
    fc.property(dataValueArbitrary, (dataValue) => {
      const reader = new BinaryReader(encodeToBytes(encodeDataValue, dataValue));

      expect(decodeDataValue(reader)).toEqual(dataValue);
      expect(reader.remainingByteCount).toBe(0);
    }),
    PARAMETERS,
  );
});

it('throws a DecodingError for every truncated value', () => {
  fc.assert(
    fc.property(dataValueArbitrary, fc.nat(), (dataValue, position) => {
      const bytes = encodeToBytes(encodeDataValue, dataValue);
      const reader = new BinaryReader(bytes.subarray(0, position % bytes.length));

      expect(() => decodeDataValue(reader)).toThrow(DecodingError);
    }),
    PARAMETERS,
  );
});
