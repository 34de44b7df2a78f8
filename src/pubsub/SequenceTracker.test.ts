import { SequenceTracker } from './SequenceTracker';

function trackMessages(sequenceNumbers, bitCount = 16) {
  const tracker = new SequenceTracker(bitCount);
  const outcomes = sequenceNumbers.map((sequenceNumber) => tracker.trackMessage(sequenceNumber, 0));
  return {
    tracker,
    acceptedNumbers: sequenceNumbers.filter((_, index) => outcomes[index].isAccepted),
    lostCounts: outcomes.map(({ lostCount }) => lostCount),
  };
}

it.each([
  ['rejects a duplicate', [7, 7, 8], [7, 8]],
  ['rejects a late message', [7, 9, 8, 10], [7, 9, 10]],
  ['accepts the wrap from 65535 to 0', [65_535, 0], [65_535, 0]],
  ['rejects a single implausible jump', [7, 30_000, 8], [7, 8]],
  ['follows a restarted publisher from its third message', [500, 1, 2, 3, 4], [500, 3, 4]],
  ['follows a restart when every datagram is duplicated', [500, 1, 1, 2, 2, 3, 3], [500, 3]],
  ['takes no repeated duplicate for a restart', [7, 7, 7, 7, 7], [7]],
  ['accepts every message without a number', [null, null], [null, null]],
])('%s', (_title, sequenceNumbers, expectedNumbers) => {
  expect(trackMessages(sequenceNumbers).acceptedNumbers).toEqual(expectedNumbers);
});

it('counts the messages in a gap, also across the wrap', () => {
  expect(trackMessages([65_530, 65_534, 1]).lostCounts).toEqual([0, 3, 2]);
});

it('wraps JSON numbers at 32 bits', () => {
  expect(trackMessages([2 ** 32 - 1, 1], 32).lostCounts).toEqual([0, 1]);
});

it('accepts JSON numbers that wrap at 16 bits', () => {
  expect(trackMessages([65_535, 0], 32).acceptedNumbers).toEqual([65_535, 0]);
});

it('accepts any number after 10 s without an accepted message', () => {
  const { tracker } = trackMessages([500]);

  expect(tracker.trackMessage(1, 10_000).isAccepted).toBe(true);
});

it('does not let a keep-alive consume the number that it announces', () => {
  const { tracker } = trackMessages([7]);

  tracker.trackKeepAlive(8, 0);

  expect(tracker.trackMessage(8, 0).isContiguous).toBe(true);
});

it('counts a loss that a keep-alive reveals once', () => {
  const { tracker } = trackMessages([7]);

  expect([tracker.trackKeepAlive(10, 0).lostCount, tracker.trackMessage(10, 0).lostCount]).toEqual([
    2, 0,
  ]);
});
