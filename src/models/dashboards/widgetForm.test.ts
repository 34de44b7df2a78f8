import { createPreviewDraft, createWidgetFormSchema } from './widgetForm';
import { createNodeBinding } from '../../../tests/support/dashboardFixtures';

const VALUES = {
  type: 'gauge',
  frameId: 'frame-1',
  binding: createNodeBinding('ns=1;i=1'),
  chosenField: null,
  sampleValue: 2.46,
  label: 'Pressure',
  unit: '',
  decimals: '2',
  min: '',
  max: '',
  lowAlarm: '',
  highAlarm: '',
};

function parseForm(changes) {
  return createWidgetFormSchema(',').safeParse({ ...VALUES, ...changes });
}

it('accepts a decimal comma and a Unicode minus', () => {
  expect(parseForm({ min: '−1,5', max: ' 6 ' }).data.settings).toMatchObject({ min: -1.5, max: 6 });
});

it('derives the empty limits of a gauge from its value and thresholds', () => {
  expect(parseForm({ highAlarm: '4.8' }).data.settings).toMatchObject({ min: 0, max: 6 });
});

it('leaves the empty limits of a sparkline automatic', () => {
  expect(parseForm({ type: 'sparkline' }).data.settings).toMatchObject({
    min: undefined,
    max: undefined,
  });
});

it('stores the thresholds of a node in its binding', () => {
  expect(parseForm({ lowAlarm: '1' }).data.settings.binding.lowAlarm).toBe(1);
});

it('ignores an invalid input that the type hides', () => {
  expect(parseForm({ type: 'number', max: 'abc' }).success).toBe(true);
});

it('accepts an event log without a binding', () => {
  expect(parseForm({ type: 'eventLog', binding: null }).success).toBe(true);
});

it.each([
  [{ binding: null }, 'binding', 'Choose what this widget shows'],
  [{ label: ' ' }, 'label', 'Enter a name'],
  [{ decimals: '11' }, 'decimals', 'Enter 0 to 10'],
  [{ min: '5', max: '5' }, 'max', 'Must be above the minimum'],
  [{ lowAlarm: '3', highAlarm: '2' }, 'highAlarm', 'Must be above the low alarm'],
])('refuses %j', (changes, inputName, expectedMessage) => {
  expect(parseForm(changes).error.issues).toMatchObject([
    { path: [inputName], message: expectedMessage },
  ]);
});

it('previews the valid inputs while another is incomplete', () => {
  const { thresholds } = createPreviewDraft({ ...VALUES, lowAlarm: '-', highAlarm: '4' }, ',');

  expect(thresholds).toEqual({ highAlarm: 4 });
});
