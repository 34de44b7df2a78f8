import { EMPTY_TREND, listTrendSamples } from '@/models/values/trend';
import { BuiltInType } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { applyDataValue, applyTagLink } from './tagReading';

const LINK = { state: 'resolved', nodeId: 'i=1', details: { dataType: { enumValues: null } } };

function createDataValue(value, overrides = {}) {
  const timestamps = { sourceTimestampMs: 1_000, serverTimestampMs: 1_000 };
  return { builtInType: BuiltInType.Double, value, statusCode: 0, ...timestamps, ...overrides };
}

function createReading(...values) {
  return values.reduce(
    (reading, value) => applyDataValue(reading, createDataValue(value), 'append'),
    applyTagLink(undefined, LINK),
  );
}

it('keeps the reading when only the server timestamp changes', () => {
  const reading = createReading([1, 2]);
  const dataValue = createDataValue([1, 2], { serverTimestampMs: 2_000 });

  expect(applyDataValue(reading, dataValue, 'append')).toBe(reading);
});

it.each([{ value: 6 }, { sourceTimestampMs: 2_000 }, { statusCode: StatusCodes.Uncertain }])(
  'takes the change %j',
  (change) => {
    const reading = applyDataValue(createReading(5), createDataValue(5, change), 'append');

    expect(reading.dataValue).toMatchObject(change);
  },
);

it('drops the value of a tag that no longer resolves', () => {
  expect(applyTagLink(createReading(1, 2), { state: 'missing' })).toMatchObject({
    dataValue: null,
    trend: EMPTY_TREND,
  });
});

it('leaves a gap in the trend for a Bad status', () => {
  const dataValue = createDataValue(0, { statusCode: StatusCodes.BadSensorFailure });
  const reading = applyDataValue(createReading(1, 2), dataValue, 'append');

  expect(listTrendSamples(reading.trend)).toEqual([1, 2, NaN]);
});

it('leaves a gap in the trend for an interruption', () => {
  const reading = applyDataValue(createReading(1, 2), createDataValue(3), 'resume');

  expect(listTrendSamples(reading.trend)).toEqual([1, 2, NaN, 3]);
});
