import { encodeDoubles } from '../../../tests/support/pubSubFixtures';
import { startFakeReceiver } from '../../../tests/support/startPubSubReceiver';

let harness;

beforeEach(async () => {
  harness = await startFakeReceiver();
});

function listStaleFlags() {
  const { liveFields } = harness.receiver.store.getState();
  return harness.listFields().map(({ key }) => liveFields.get(key).isStale);
}

function encodeDelta(numbers, sequenceNumber) {
  return encodeDoubles(numbers, { messageType: 'deltaFrame', sequenceNumber });
}

function encodeKeepAlive(sequenceNumber) {
  return encodeDoubles([], { messageType: 'keepAlive', sequenceNumber });
}

describe('after a key frame of two fields', () => {
  beforeEach(() => harness.publishMessages(encodeDoubles([1, 2], { sequenceNumber: 1 })));

  it('keeps the fields live for just under 10 s', () => {
    jest.advanceTimersByTime(9_800);

    expect(listStaleFlags()).toEqual([false, false]);
  });

  it('marks the fields stale after 10 s', () => {
    jest.advanceTimersByTime(9_900);

    expect(listStaleFlags()).toEqual([true, true]);
  });

  it('ignores a change of the wall clock', () => {
    jest.setSystemTime(Date.now() + 3_600_000);
    jest.advanceTimersByTime(100);

    expect(listStaleFlags()).toEqual([false, false]);
  });

  it('merges a delta frame by field index', () => {
    harness.publishMessages(encodeDelta([null, 20], 2));

    expect(
      ['Field 1', 'Field 2'].map((name) => harness.getLiveField(name).dataValue.value),
    ).toEqual([1, 20]);
  });

  it('refreshes stale fields by a delta frame that follows without a loss', () => {
    jest.advanceTimersByTime(15_000);

    harness.publishMessages(encodeDelta([10], 2));

    expect(listStaleFlags()).toEqual([false, false]);
  });

  it('marks the fields stale 10 s after the last delta frame', () => {
    jest.advanceTimersByTime(6_000);
    harness.publishMessages(encodeDelta([10], 2));

    jest.advanceTimersByTime(9_900);

    expect(listStaleFlags()).toEqual([true, true]);
  });

  it('counts a gap in the sequence without discarding the data', () => {
    harness.publishMessages(encodeDelta([10], 5));

    expect([
      harness.getStatistics().lostCount,
      harness.getLiveField('Field 1').dataValue.value,
    ]).toEqual([3, 10]);
  });

  it.each([
    ['a delta frame refreshes the other fields', [encodeDelta([10], 2)], [false, false]],
    [
      'a delta frame after a loss refreshes only its own fields',
      [encodeDelta([10], 3), encodeDelta([11], 4)],
      [false, true],
    ],
    [
      'a delta frame without a sequence number refreshes only its own fields',
      [encodeDelta([10])],
      [false, true],
    ],
    ['a keep-alive refreshes no field', [encodeKeepAlive(2)], [true, true]],
    [
      'a loss that a keep-alive reveals ends the refreshing',
      [encodeKeepAlive(3), encodeDelta([10], 3)],
      [false, true],
    ],
    [
      'another writer refreshes no field',
      [encodeDoubles([3], { dataSetWriterId: 2 })],
      [true, true, false],
    ],
  ])('%s', (_title, messages, expectedStaleFlags) => {
    jest.advanceTimersByTime(6_000);
    harness.publishMessages(...messages);
    jest.advanceTimersByTime(6_000);

    expect(listStaleFlags()).toEqual(expectedStaleFlags);
  });

  it.each([
    ['the app enters the background', () => harness.platform.appState.setForeground(false)],
    ['the user stops the source', () => harness.receiver.stopSource('source-1')],
    ['the transport fails', () => harness.transport.failReceivers('reset')],
  ])('marks the fields stale at once when %s', (_title, interruptSource) => {
    interruptSource();

    expect(listStaleFlags()).toEqual([true, true]);
  });

  it('does not replace a received value with retained data', () => {
    harness.transport.publishBytes(encodeDoubles([99]), { isRetained: true });
    jest.advanceTimersByTime(100);

    expect(harness.getLiveField('Field 1')).toMatchObject({
      dataValue: { value: 1 },
      isStale: false,
    });
  });
});

it('shows retained data as stale, without an age', () => {
  harness.transport.publishBytes(encodeDoubles([85]), { isRetained: true });
  jest.advanceTimersByTime(100);

  expect(harness.getLiveField('Field 1')).toMatchObject({
    dataValue: { value: 85 },
    isStale: true,
    lastReceivedAtMs: null,
  });
});
