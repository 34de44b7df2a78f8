import { MAX_FIELD_COUNT } from '@/pubsub/limits';

import { ReceivedField } from './ReceivedField';
import { createFieldRecord, encodeDoubles } from '../../../tests/support/pubSubFixtures';
import { startFakeReceiver } from '../../../tests/support/startPubSubReceiver';

let harness;

beforeEach(async () => {
  harness = await startFakeReceiver();
});

function publishSteadily(messageCount, intervalMs) {
  for (let index = 0; index < messageCount; index++) {
    harness.transport.publishBytes(encodeDoubles([index]));
    jest.advanceTimersByTime(intervalMs);
  }
}

it('updates the store 10 times for 1,000 messages in a second', () => {
  const listener = jest.fn();
  harness.receiver.store.subscribe(listener);

  publishSteadily(1_000, 1);

  expect(listener).toHaveBeenCalledTimes(10);
});

it('does not update the store while nothing arrives', () => {
  const listener = jest.fn();
  harness.receiver.store.subscribe(listener);

  jest.advanceTimersByTime(5_000);

  expect(listener).not.toHaveBeenCalled();
});

it('keeps the identity of everything but the changed field', () => {
  harness.publishMessages(encodeDoubles([1, 2]));
  const [writers, unchangedField] = [harness.getWriters(), harness.getLiveField('Field 2')];

  harness.publishMessages(encodeDoubles([10, 2]));

  expect(harness.getWriters()).toBe(writers);
  expect(harness.getLiveField('Field 2')).toBe(unchangedField);
});

it('visits only the changed field in a store update', () => {
  harness.publishMessages(encodeDoubles([1, 2, 3]));
  const getExpiryTimeMs = jest.spyOn(ReceivedField.prototype, 'getExpiryTimeMs');

  harness.publishMessages(encodeDoubles([null, 20], { messageType: 'deltaFrame' }));
  const visitedIndexes = getExpiryTimeMs.mock.contexts.map(({ payloadKey }) => payloadKey);
  getExpiryTimeMs.mockRestore();

  expect(visitedIndexes).toEqual([1]);
});

it('measures the message rate', () => {
  publishSteadily(100, 50);

  expect(harness.getStatistics().messagesPerSecond).toBe(20);
});

it('counts a malformed message and decodes the next one', () => {
  harness.publishMessages(encodeDoubles([1]).subarray(0, -1), encodeDoubles([85]));

  expect(harness.getStatistics()).toMatchObject({
    unreadableCount: 1,
    lastUnreadableReason: 'malformed',
  });
  expect(harness.getLiveField('Field 1').dataValue.value).toBe(85);
});

it('resets the counts on request', () => {
  harness.publishMessages(Uint8Array.of(0));

  harness.receiver.resetCounts('source-1');

  expect(harness.getStatistics()).toMatchObject({ unreadableCount: 0, lastUnreadableReason: null });
});

it('counts the messages that the transport dropped', () => {
  harness.transport.reportDroppedMessages(7);
  jest.advanceTimersByTime(100);

  expect(harness.getStatistics().droppedCount).toBe(7);
});

it('drops and counts messages once processing has used its share of a second', () => {
  const nowMs = performance.now();
  const clock = jest.spyOn(performance, 'now');
  clock.mockReturnValueOnce(nowMs).mockReturnValueOnce(nowMs + 600);

  harness.publishMessages(encodeDoubles([1]), encodeDoubles([2]), encodeDoubles([3]));
  jest.advanceTimersByTime(1_000);
  harness.publishMessages(encodeDoubles([4]));
  clock.mockRestore();

  expect(harness.getStatistics().droppedCount).toBe(2);
});

describe('at the field limit', () => {
  const oversizedMessage = encodeDoubles(Array(MAX_FIELD_COUNT + 2).fill(1));

  it('omits further fields and reports the limit', () => {
    harness.publishMessages(oversizedMessage);

    expect([harness.listFields().length, harness.getStatistics().isFieldLimitReached]).toEqual([
      MAX_FIELD_COUNT,
      true,
    ]);
  });

  it('still receives a field that has a record', () => {
    harness.updateDocument({ fields: [createFieldRecord({ payloadKey: MAX_FIELD_COUNT + 1 })] });

    harness.publishMessages(oversizedMessage);

    expect(harness.getLiveField('Temp').dataValue.value).toBe(1);
  });
});
