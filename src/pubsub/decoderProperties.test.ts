import fc from 'fast-check';

import { BuiltInType } from '@/opcua/builtInTypes';
import { DecodingError } from '@/opcua/encoding/DecodingError';

import { encodeUadpData } from '../../dev/simulator/pubsub/encodeUadp';
import { mutatePubSubMessages } from '../../tests/soak/mutatePubSubMessages';
import { createDecoder } from '../../tests/support/pubSubRecordings';

const PARAMETERS = { seed: 14, numRuns: 500 };

const variantArbitrary = fc.oneof(
  ...Object.entries({
    Boolean: fc.boolean(),
    Int32: fc.integer(),
    Int64: fc.bigInt(-(2n ** 63n), 2n ** 63n - 1n),
    Float: fc.float(),
    Double: fc.double(),
    String: fc.string({ unit: 'grapheme' }),
  }).map(([typeName, valueArbitrary]) =>
    valueArbitrary.map((value) => ({ builtInType: BuiltInType[typeName], value })),
  ),
);

/** Objects made of the standard's member names reach far more branches than random JSON. */
const { json: messageLikeArbitrary } = fc.letrec((tie) => ({
  json: fc.oneof(
    { maxDepth: 4 },
    fc.oneof(
      fc.nat(26),
      fc.constantFrom('ua-data', 'ua-metadata', 'NaN'),
      fc.jsonValue({ maxDepth: 1 }),
    ),
    fc.array(tie('json'), { maxLength: 3 }),
    fc.dictionary(
      fc.constantFrom(
        ...[
          'MessageType',
          'Messages',
          'Payload',
          'MetaData',
          'Fields',
          'DataSetWriterId',
          'Status',
        ],
        ...['UaType', 'Type', 'Value', 'Body', 'Dimensions', 'Code', 'Id', 'Text', '__proto__'],
      ),
      tie('json'),
      { maxKeys: 3 },
    ),
  ),
}));

function decodeValues(encoding, bytes) {
  const [{ dataSetMessages }] = createDecoder({ encoding }).decodeMessage(bytes, 'origin');
  return dataSetMessages[0].fields.map(({ dataValue }) => dataValue);
}

function isDecodedOrRejected(encoding, bytes) {
  try {
    return Array.isArray(createDecoder({ encoding }).decodeMessage(bytes, 'origin'));
  } catch (error) {
    return error instanceof DecodingError;
  }
}

it('decodes every encoded UADP key frame to its values', () => {
  const property = fc.property(fc.array(variantArbitrary), (values) => {
    expect(decodeValues('uadp', encodeUadpData({ dataSetWriterId: 1, values }))).toMatchObject(
      values,
    );
  });

  fc.assert(property, PARAMETERS);
});

it('keeps every 64-bit JSON integer exact, quoted or not', () => {
  const property = fc.property(fc.bigInt(-(2n ** 63n), 2n ** 63n - 1n), (value) => {
    const text = `{"Quoted":{"UaType":8,"Value":"${value}"},"Unquoted":{"Type":8,"Body":${value}}}`;
    expect(decodeValues('json', Buffer.from(text))).toMatchObject([{ value }, { value }]);
  });

  fc.assert(property, PARAMETERS);
});

it.each(['uadp', 'json'])('throws nothing but DecodingError for random bytes as %s', (encoding) => {
  const inputs = fc.sample(fc.uint8Array({ maxLength: 64 }), { ...PARAMETERS, numRuns: 3_000 });

  expect(inputs.filter((bytes) => !isDecodedOrRejected(encoding, bytes))).toEqual([]);
});

it('throws nothing but DecodingError for JSON with misplaced members', () => {
  const texts = fc
    .sample(messageLikeArbitrary, { ...PARAMETERS, numRuns: 3_000 })
    .flatMap((json) => [JSON.stringify(json), JSON.stringify({ Field: json })]);

  expect(texts.filter((text) => !isDecodedOrRejected('json', Buffer.from(text)))).toEqual([]);
});

it('throws nothing but DecodingError for mutated and truncated recordings', () => {
  expect(mutatePubSubMessages(5_000, PARAMETERS.seed)).toEqual([]);
});
