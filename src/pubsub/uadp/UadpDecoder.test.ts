import { DecodingError } from '@/opcua/encoding/DecodingError';

import { parseHex } from '../../../tests/support/parseHex';
import { createDecoder, findRecording } from '../../../tests/support/pubSubRecordings';
import { MAX_MESSAGE_BYTE_LENGTH } from '../limits';

/** UADPFlags with a payload header, Count 1 and DataSetWriterId 1. */
const WRITER_1_HEADER = '41 01 0100';

function decodeBytes(bytes, decoderInputs = {}) {
  return createDecoder({ encoding: 'uadp', ...decoderInputs }).decodeMessage(bytes, 'origin');
}

function decodeValues(hexText, decoderInputs) {
  const [{ dataSetMessages }] = decodeBytes(parseHex(hexText), decoderInputs);
  return dataSetMessages.map(({ fields }) => fields.map(({ dataValue }) => dataValue.value));
}

function matchReason(reason) {
  return expect.objectContaining({ reason });
}

describe('RawData', () => {
  const countField = { name: 'Count', builtInType: 'Byte' };

  it('asks for a layout when a fixed-layout message has no payload header', () => {
    const [bytes] = findRecording('raw-data-fixed-layout').messages;

    expect(decodeBytes(bytes)[0].dataSetMessages).toMatchObject([
      { dataSetWriterId: null, isLayoutMissing: true, fields: [] },
    ]);
  });

  it('decodes the other DataSetMessages when one has no layout', () => {
    const [bytes] = findRecording('mixed-data-set-messages').messages;

    const fieldCounts = decodeBytes(bytes)[0].dataSetMessages.map(({ fields }) => fields.length);

    expect(fieldCounts).toEqual([4, 0, 0, 1]);
  });

  it('skips the padding of an array that is shorter than its dimension', () => {
    const zonesField = { name: 'Zones', builtInType: 'Int16', arrayDimensions: [3] };
    const body = [
      '03' /* flags */,
      '01000000' /* length */,
      '0500',
      '0000 0000' /* padding */,
      '07',
    ];

    const values = decodeValues(WRITER_1_HEADER + body.join(''), {
      fieldLayout: { 1: [zonesField, countField] },
    });

    expect(values).toEqual([[[5], 7]]);
  });

  it.each([
    ['with', '02000000'],
    ['without', ''],
  ])('decodes a matrix %s the count of its dimensions', (_title, countHex) => {
    const fieldLayout = { 1: [{ name: 'Grid', builtInType: 'Byte', arrayDimensions: [2, 3] }] };
    const body = ['03' /* flags */, countHex, '02000000 03000000' /* dimensions */, '010203040506'];

    expect(decodeValues(WRITER_1_HEADER + body.join(''), { fieldLayout })).toEqual([
      [[1, 2, 3, 4, 5, 6]],
    ]);
  });

  it.each([
    [1, ''],
    [2, ''],
    [1, '00000000 00000000'],
  ])(
    'does not read the matrix element %i as a dimension, with padding "%s"',
    (first, paddingHex) => {
      const gridField = { name: 'Grid', builtInType: 'Int32', arrayDimensions: [2, 2] };
      const elementsHex = `0${first}000000 05000000 06000000 07000000`;
      const body = ['03' /* flags */, '02000000 02000000' /* dimensions */, elementsHex, '09'];

      const values = decodeValues(WRITER_1_HEADER + body.join('') + paddingHex, {
        fieldLayout: { 1: [gridField, countField] },
      });

      expect(values).toEqual([[[first, 5, 6, 7], 9]]);
    },
  );

  it('expects no padding after an array whose elements vary in length', () => {
    const namesField = { name: 'Names', builtInType: 'String', arrayDimensions: [2] };
    const body = ['03' /* flags */, '01000000' /* length */, '01000000 61', '07'];

    const values = decodeValues(WRITER_1_HEADER + body.join(''), {
      fieldLayout: { 1: [namesField, countField] },
    });

    expect(values).toEqual([[['a'], 7]]);
  });

  it('skips an invalid message of a fixed layout', () => {
    const fieldLayout = { 1: [countField], 2: [countField] };

    expect(decodeValues('01' + '02 05' + '03 06', { fieldLayout })).toEqual([[], [6]]);
  });

  it('decodes a delta frame by the types of its field indexes', () => {
    const layout = [{ name: 'Temp', builtInType: 'Double' }, countField];
    const body = ['83 01' /* flags */, '0100' /* FieldCount */, '0100' /* FieldIndex */, '07'];

    expect(decodeValues(WRITER_1_HEADER + body.join(''), { fieldLayout: { 1: layout } })).toEqual([
      [7],
    ]);
  });

  it('rejects a layout that is longer than the message', () => {
    const fieldLayout = { 1: [countField, countField] };

    expect(() => decodeValues(`${WRITER_1_HEADER} 03 07`, { fieldLayout })).toThrow(DecodingError);
  });
});

describe('message structure', () => {
  it('decodes a heartbeat key frame, which ends after its header', () => {
    expect(decodeValues(`${WRITER_1_HEADER} 09 0500`)).toEqual([[]]);
  });

  it('decodes consecutive DataSetMessages without a payload header up to the padding', () => {
    expect(decodeValues('01' + '01 0100 0305' + '01 0100 0306' + '0000')).toEqual([[5], [6]]);
  });

  it('reads the header status as the upper half of a StatusCode', () => {
    const [{ dataSetMessages }] = decodeBytes(parseHex(`${WRITER_1_HEADER} 11 3180 0000`));

    expect(dataSetMessages[0].statusCode).toBe(0x8031_0000);
  });

  it('ignores a discovery probe', () => {
    expect(decodeBytes(parseHex('81 80 04 01'))).toEqual([]);
  });

  it('ignores a message with an ActionHeader', () => {
    expect(decodeBytes(parseHex('c1 80 20 01 0100 01 0100 0305'))).toEqual([]);
  });

  it('recognises JSON as another encoding', () => {
    expect(() => decodeBytes(Buffer.from('{"Temp":85}'))).toThrow(matchReason('notUadp'));
  });

  it('refuses a message above the size limit', () => {
    expect(() => decodeBytes(new Uint8Array(MAX_MESSAGE_BYTE_LENGTH + 1))).toThrow(
      matchReason('tooLarge'),
    );
  });
});

describe('metadata announcements', () => {
  const bodyHex = findRecording('metadata-body-temp').hex;
  const structureLengthHex = (bodyHex.length / 2 - 6).toString(16).padEnd(8, '0');

  it.each([
    ['with a security header', `81 90 08 00 00000000 00 02 0000 ${bodyHex}`],
    [
      'with a length before the structure',
      `81 80 08 02 0000 4df4 ${structureLengthHex} ${bodyHex.slice(4)}`,
    ],
  ])('decodes an announcement %s', (_title, hexText) => {
    expect(decodeBytes(parseHex(hexText))[0].metadata).toMatchObject({
      name: 'Oven',
      fields: [{ name: 'Temp' }],
    });
  });

  it('ignores the endpoints announcement of UA-.NETStandard 1.5, whose type is also 2', () => {
    expect(decodeBytes(parseHex('81 90 08 02 0000 00000000 00000000'))[0].metadata).toBeNull();
  });

  it('ignores metadata with a Bad status', () => {
    const bytes = parseHex(`81 80 08 02 0000 ${bodyHex.slice(0, -8)} 00000080`);

    expect(decodeBytes(bytes)[0].metadata).toBeNull();
  });
});
