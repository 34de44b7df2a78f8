import { BuiltInType } from '@/opcua/builtInTypes';

import { evaluateWriteInput, getInitialInput } from './writeInput';
import { getWriteTarget } from './writeTarget';

const SESSION = {};

function createReading(typeName, variant, detailOverrides = {}) {
  const details = {
    dataType: { name: typeName, builtInType: BuiltInType[typeName], enumValues: null },
    valueRank: -1,
    accessLevel: 3,
    userAccessLevel: 3,
    unit: null,
    range: null,
    ...detailOverrides,
  };
  return {
    link: { state: 'resolved', nodeId: 'i=1', session: SESSION, details },
    dataValue: variant && { builtInType: BuiltInType[typeName], statusCode: 0, ...variant },
  };
}

it('refuses a link from an earlier session', () => {
  expect(getWriteTarget(createReading('Int16', { value: 1 }), {}).isWritable).toBe(false);
});

it('keeps the declared type when the server returns a value of another type', () => {
  const reading = createReading('Int16', { builtInType: BuiltInType.Double, value: 1 });

  expect(getWriteTarget(reading, SESSION).valueType.builtInType).toBe(BuiltInType.Int16);
});

it('takes the type of the current value for an abstract type', () => {
  const reading = createReading('Variant', { builtInType: BuiltInType.Float, value: 1 });

  expect(getWriteTarget(reading, SESSION).valueType.builtInType).toBe(BuiltInType.Float);
});

it('does not guess the type of an abstract variable without a value', () => {
  expect(getWriteTarget(createReading('Variant', null), SESSION).isWritable).toBe(false);
});

it('writes a Byte array as a ByteString when the server returns it as one', () => {
  const variant = { builtInType: BuiltInType.ByteString, value: Uint8Array.of(1) };

  expect(getWriteTarget(createReading('Byte', variant, { valueRank: 1 }), SESSION)).toMatchObject({
    isArray: false,
    valueType: { builtInType: BuiltInType.ByteString },
  });
});

it('refuses a matrix', () => {
  const reading = createReading('Int16', { value: [1, 2], arrayDimensions: [1, 2] });

  expect(getWriteTarget(reading, SESSION).reason).toMatch(/more than one dimension/);
});

it('does not prefill the input with part of a long String', () => {
  const reading = createReading('String', { value: 'a'.repeat(10_000) });

  expect(getInitialInput(getWriteTarget(reading, SESSION), reading.dataValue).valueText).toBe('');
});

it('warns about a value outside EURange and still allows it', () => {
  const reading = createReading('Int16', { value: 1 }, { range: { low: 0, high: 100 } });
  const input = { valueText: '101', indexText: '', isEdited: true };

  expect(
    evaluateWriteInput(input, getWriteTarget(reading, SESSION), reading.dataValue, ','),
  ).toMatchObject({
    confirmLabel: 'Write 101',
    rangeWarning: 'Outside the normal range of 0 to 100',
  });
});

it('counts a Float at the limit of EURange as inside it', () => {
  const reading = createReading('Float', { value: 0 }, { range: { low: 0, high: 4.8 } });
  const input = { valueText: '4.8', indexText: '', isEdited: true };

  const evaluation = evaluateWriteInput(input, getWriteTarget(reading, SESSION), null, ',');

  expect(evaluation.rangeWarning).toBeNull();
});
