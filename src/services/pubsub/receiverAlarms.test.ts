import { BuiltInType } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { encodeUadpData } from '../../../dev/simulator/pubsub/encodeUadp';
import { createFieldRecord, encodeDoubles } from '../../../tests/support/pubSubFixtures';
import { startFakeReceiver } from '../../../tests/support/startPubSubReceiver';

let harness;

beforeEach(async () => {
  harness = await startFakeReceiver({ fields: [createFieldRecord({ highAlarm: 80 })] });
});

function getAlarmState() {
  return harness.getLiveField('Temp').alarmState;
}

function getAlarmLog() {
  return harness.receiver.store.getState().alarmLog;
}

function encodeVariant(builtInType, value) {
  return encodeUadpData({ dataSetWriterId: 1, values: [{ builtInType, value }] });
}

it('raises a high alarm above the threshold', () => {
  harness.publishMessages(encodeDoubles([85]));

  expect(getAlarmState()).toBe('high');
});

it('logs a one-message spike between two store updates', () => {
  harness.publishMessages(encodeDoubles([70]), encodeDoubles([85]), encodeDoubles([70]));

  expect(getAlarmLog()).toMatchObject([
    { fieldName: 'Temp', alarmState: 'normal', value: 70, threshold: null },
    { fieldName: 'Temp', alarmState: 'high', value: 85, threshold: 80 },
  ]);
});

it('plays one haptic for a burst of spikes', () => {
  harness.publishMessages(...[85, 70, 85, 70].map((value) => encodeDoubles([value])));

  expect(harness.platform.device.playedHaptics).toEqual(['warning']);
});

it('keeps the newest 1,000 log entries', () => {
  const values = Array.from({ length: 1_200 }, (_, index) => (index % 2 === 0 ? 85 : -index));

  harness.publishMessages(...values.map((value) => encodeDoubles([value])));

  expect([getAlarmLog().length, getAlarmLog()[0].value]).toEqual([1_000, -1_199]);
});

it.each([
  ['NaN', encodeDoubles([NaN])],
  ['a Bad status', encodeVariant(BuiltInType.StatusCode, StatusCodes.BadSensorFailure)],
  ['a text', encodeVariant(BuiltInType.String, '0')],
])('does not clear an alarm on %s', (_title, message) => {
  harness.publishMessages(encodeDoubles([85]), message);

  expect(getAlarmState()).toBe('high');
});

it('raises no alarm for a late message', () => {
  harness.publishMessages(
    encodeDoubles([70], { sequenceNumber: 9 }),
    encodeDoubles([85], { sequenceNumber: 8 }),
  );

  expect(getAlarmLog()).toEqual([]);
});

it('raises no alarm for retained data', () => {
  harness.transport.publishBytes(encodeDoubles([85]), { isRetained: true });
  jest.advanceTimersByTime(100);

  expect(getAlarmLog()).toEqual([]);
});

it('applies a changed threshold to the current value at once', () => {
  harness.publishMessages(encodeDoubles([75]));

  harness.updateDocument({ fields: [createFieldRecord({ lowAlarm: 78 })] });

  expect(getAlarmState()).toBe('low');
});

describe('when a threshold is lowered below a stale value', () => {
  beforeEach(() => {
    harness.publishMessages(encodeDoubles([75]));
    jest.advanceTimersByTime(10_000);
    harness.updateDocument({ fields: [createFieldRecord({ highAlarm: 70 })] });
  });

  it('raises no alarm', () => {
    expect(getAlarmLog()).toEqual([]);
  });

  it('raises the alarm with the next value', () => {
    harness.publishMessages(encodeDoubles([76]));

    expect(getAlarmLog()).toMatchObject([{ alarmState: 'high', value: 76 }]);
  });
});

it('applies no hysteresis to a changed threshold', () => {
  harness.publishMessages(encodeDoubles([85]));

  harness.updateDocument({ fields: [createFieldRecord({ highAlarm: 85.1 })] });

  expect(getAlarmState()).toBe('normal');
});

it('does not take a Float that reads 4.8 for above 4.8', () => {
  harness.updateDocument({ fields: [createFieldRecord({ highAlarm: 4.8 })] });

  harness.publishMessages(encodeVariant(BuiltInType.Float, 4.8));

  expect(getAlarmState()).toBe('normal');
});

it('samples the trend of a record twice a second', () => {
  for (const value of [1, 2, 3]) {
    harness.publishMessages(encodeDoubles([value]));
    jest.advanceTimersByTime(500);
  }

  expect(harness.receiver.store.getState().trends.get('field-1')).toEqual([1, 2, 3]);
});
