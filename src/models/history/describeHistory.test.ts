import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { describeMissingHistory, getUnreadRange } from './describeHistory';
import { createHistoryResult, HISTORY_START_MS } from '../../../tests/support/historyFixtures';

it.each([
  ['Good', 'empty'],
  ['GoodNoData', 'empty'],
  ['BadNoData', 'empty'],
  ['BadHistoryOperationUnsupported', 'unsupported'],
  ['BadNotReadable', 'unsupported'],
  ['BadUserAccessDenied', 'denied'],
  ['BadInternalError', 'failed'],
])('describes %s without values as %s', (statusName, expectedKind) => {
  const result = createHistoryResult('Double', [], { statusCode: StatusCodes[statusName] });

  expect(describeMissingHistory(result).kind).toBe(expectedKind);
});

it.each(['stalled', 'cancelled'] as const)('does not call a %s read empty', (completion) => {
  const result = createHistoryResult('Double', [], { completion });

  expect(describeMissingHistory(result).kind).toBe('failed');
});

it.each([
  { completion: 'limitReached' },
  { completion: 'stalled' },
  { completion: 'cancelled' },
  { statusCode: StatusCodes.BadContinuationPointInvalid },
] as const)('leaves the range after the last value unread for %j', (overrides) => {
  const result = createHistoryResult('Double', [1, 2], overrides);

  expect(getUnreadRange(result)?.startTimeMs).toBe(HISTORY_START_MS + 1_000);
});

it('leaves nothing unread after a complete read', () => {
  expect(getUnreadRange(createHistoryResult('Double', [1, 2]))).toBeNull();
});
