import fc from 'fast-check';

import { BinaryReader } from './BinaryReader';
import { DecodingError } from './DecodingError';
import { decodeDataValue, decodeVariant, encodeDataValue, encodeVariant } from './variantCodec';
import { dataValueArbitrary } from '../../../tests/support/builtInArbitraries';
import { encodeToBytes } from '../../../tests/support/encodeToBytes';
import { opcua } from '../../../tests/support/nodeOpcUa';
import { BuiltInType } from '../builtInTypes';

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

it('decodes every value unchanged after node-opcua has decoded and encoded it', () => {
  fc.assert(
    fc.property(dataValueArbitrary, ({ builtInType, value }) => {
      // node-opcua alters random values of the later types, such as an unknown StatusCode.
      fc.pre(builtInType <= BuiltInType.ExpandedNodeId);
      const bytes = encodeToBytes(encodeVariant, { builtInType, value });
      const theirVariant = new opcua.Variant();
      theirVariant.decode(new opcua.BinaryStream(Buffer.from(bytes)));
      const stream = new opcua.BinaryStream(theirVariant.binaryStoreSize());
      theirVariant.encode(stream);

      const reader = new BinaryReader(new Uint8Array(stream.buffer));
      expect(decodeVariant(reader)).toEqual({ builtInType, value });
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
