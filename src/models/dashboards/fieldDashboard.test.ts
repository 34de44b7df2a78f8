import { BuiltInType } from '@/opcua/builtInTypes';

import { createFieldDashboard } from './fieldDashboard';
import { createDataValue } from '../../../tests/support/dashboardFixtures';
import { createFieldRecord } from '../../../tests/support/pubSubFixtures';

it.each([
  [
    'a field with a threshold',
    { highAlarm: 80 },
    createDataValue(72),
    { type: 'gauge', min: 0, max: 100 },
  ],
  ['another measurement', {}, createDataValue(2.46), { type: 'sparkline', decimals: 2 }],
  ['an integer', {}, createDataValue(148, { builtInType: BuiltInType.Int32 }), { type: 'number' }],
  ['a field without a value', {}, null, { type: 'number' }],
])('chooses the widget for %s', (_description, thresholds, dataValue, expectedWidget) => {
  const { frames } = createFieldDashboard('Line', [
    { record: createFieldRecord(thresholds), dataValue },
  ]);

  expect(frames[0].widgets).toMatchObject([expectedWidget]);
});

it('creates a frame for each writer and one for the alarm log', () => {
  const fields = [1, 2, 1].map((dataSetWriterId) => ({
    record: createFieldRecord({ dataSetWriterId }),
    dataValue: null,
  }));

  const { frames } = createFieldDashboard('Line', fields);

  expect(frames.map(({ title, widgets }) => [title, widgets.length])).toEqual([
    ['Publisher 2234 · Group 100 · Writer 1', 2],
    ['Publisher 2234 · Group 100 · Writer 2', 1],
    ['Alarms', 1],
  ]);
});

it('widens an unpaired sparkline to fill its row', () => {
  const field = { record: createFieldRecord({}), dataValue: createDataValue(2.46) };

  const { frames } = createFieldDashboard('Line', [field, field, field]);

  expect(frames[0].widgets.map(({ w }) => w)).toEqual([3, 3, 6]);
});
