import {
  unstable_flushAllWithoutAsserting as flushScheduler,
  unstable_NormalPriority as NORMAL_PRIORITY,
  unstable_scheduleCallback as scheduleCallback,
} from 'scheduler';

import { NotificationQueue } from './NotificationQueue';

jest.mock('scheduler', () => jest.requireActual('scheduler/unstable_mock'));

const OPTIONS = { batchSize: 2, intervalMs: 10, maxDelayMs: 500, timeoutMs: 70 };
const DELAY_MS = 100;

/** Creates a queue, and enqueues the listeners `a`, `b` and `c`. */
function createQueue() {
  const queue = new NotificationQueue(OPTIONS);
  const notifiedNames = [];
  const listeners = ['a', 'b', 'c'].map((name) => () => notifiedNames.push(name));
  const enqueueListeners = () => listeners.forEach((listener) => queue.enqueueListener(listener));
  enqueueListeners();
  return { queue, listeners, notifiedNames, enqueueListeners };
}

/** Advances the clock, and then runs the scheduler's tasks. */
function advanceTime(durationMs) {
  jest.advanceTimersByTime(durationMs);
  flushScheduler();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  flushScheduler();
  jest.useRealTimers();
});

it('notifies the first batch without a delay', () => {
  const { notifiedNames } = createQueue();

  advanceTime(0);

  expect(notifiedNames).toEqual(['a', 'b']);
});

it('notifies the next batch after intervalMs', () => {
  const { notifiedNames } = createQueue();
  advanceTime(0);

  advanceTime(OPTIONS.intervalMs - 1);
  expect(notifiedNames).toEqual(['a', 'b']);
  advanceTime(1);

  expect(notifiedNames).toEqual(['a', 'b', 'c']);
});

it('runs a batch after a render that was scheduled later', () => {
  const { notifiedNames } = createQueue();
  jest.advanceTimersByTime(0);

  scheduleCallback(NORMAL_PRIORITY, () => notifiedNames.push('render'));
  flushScheduler();

  expect(notifiedNames).toEqual(['render', 'a', 'b']);
});

it('notifies a listener once when it is enqueued twice before its batch', () => {
  const { notifiedNames, enqueueListeners } = createQueue();

  enqueueListeners();
  jest.runAllTimers();

  expect(notifiedNames).toEqual(['a', 'b', 'c']);
});

it('notifies the listener that has been pending longest first', () => {
  const { notifiedNames, enqueueListeners } = createQueue();
  advanceTime(0);

  enqueueListeners();
  jest.runAllTimers();

  expect(notifiedNames).toEqual(['a', 'b', 'c', 'a', 'b']);
});

it('does not notify a listener that is removed while it is pending', () => {
  const { queue, listeners, notifiedNames } = createQueue();

  queue.removeListener(listeners[0]);
  jest.runAllTimers();

  expect(notifiedNames).toEqual(['b', 'c']);
});

it('leaves no timer once it is empty', () => {
  createQueue();

  advanceTime(0);
  advanceTime(OPTIONS.intervalMs);

  expect(jest.getTimerCount()).toBe(0);
});

describe('delayNextBatch', () => {
  it('does not delay the batch that is already scheduled', () => {
    const { queue, notifiedNames } = createQueue();

    queue.delayNextBatch(DELAY_MS);
    advanceTime(0);

    expect(notifiedNames).toEqual(['a', 'b']);
  });

  it('delays the following batch until delayMs after the call', () => {
    const firstBatchTimeMs = 30;
    const { queue, notifiedNames } = createQueue();
    queue.delayNextBatch(DELAY_MS);
    advanceTime(firstBatchTimeMs);

    advanceTime(DELAY_MS - firstBatchTimeMs - 1);
    expect(notifiedNames).toEqual(['a', 'b']);
    advanceTime(1);

    expect(notifiedNames).toEqual(['a', 'b', 'c']);
  });

  it('delays a listener by at most maxDelayMs since it was first enqueued', () => {
    const { queue, listeners, notifiedNames } = createQueue();
    queue.delayNextBatch(10 * OPTIONS.maxDelayMs);
    jest.advanceTimersByTime(1);
    queue.enqueueListener(listeners[2]);
    advanceTime(0);

    advanceTime(OPTIONS.maxDelayMs - 1);

    expect(notifiedNames).toEqual(['a', 'b', 'c']);
  });

  it('has no effect after delayMs', () => {
    const { queue, notifiedNames } = createQueue();
    queue.delayNextBatch(DELAY_MS);
    advanceTime(0);
    advanceTime(DELAY_MS);

    queue.enqueueListener(() => notifiedNames.push('d'));
    advanceTime(0);

    expect(notifiedNames).toEqual(['a', 'b', 'c', 'd']);
  });
});

describe('while the scheduler is busy', () => {
  it('notifies no listener before timeoutMs', () => {
    const { notifiedNames } = createQueue();

    jest.advanceTimersByTime(OPTIONS.timeoutMs - 1);

    expect(notifiedNames).toEqual([]);
  });

  it('notifies each batch timeoutMs after it is due', () => {
    const { notifiedNames } = createQueue();

    jest.advanceTimersByTime(OPTIONS.timeoutMs);
    expect(notifiedNames).toEqual(['a', 'b']);
    jest.advanceTimersByTime(OPTIONS.intervalMs + OPTIONS.timeoutMs);

    expect(notifiedNames).toEqual(['a', 'b', 'c']);
  });

  it('does not restart the timeout when a listener is enqueued again', () => {
    const { notifiedNames, enqueueListeners } = createQueue();
    jest.advanceTimersByTime(OPTIONS.timeoutMs - 1);

    enqueueListeners();
    jest.advanceTimersByTime(1);

    expect(notifiedNames).toEqual(['a', 'b']);
  });

  it('cancels the scheduler task of a batch that has timed out', () => {
    const { notifiedNames } = createQueue();
    jest.advanceTimersByTime(OPTIONS.timeoutMs);

    flushScheduler();

    expect(notifiedNames).toEqual(['a', 'b']);
  });
});
