import { NotificationQueue } from './NotificationQueue';
import { installIdleCallbacks } from '../../tests/support/installIdleCallbacks';

const IDLE_TIMEOUT_MS = 70;
const IDLE_DELAY_MS = 10;
const BUSY_DURATION_MS = 60_000;

/** Creates a queue with a batch size of 2, and enqueues the listeners `a`, `b` and `c`. */
function createQueue({ idleDelayMs = IDLE_DELAY_MS } = {}) {
  installIdleCallbacks(idleDelayMs);
  const queue = new NotificationQueue({ batchSize: 2, idleTimeoutMs: IDLE_TIMEOUT_MS });
  const notifiedNames = [];
  const listeners = ['a', 'b', 'c'].map((name) => () => notifiedNames.push(name));
  const enqueueListeners = () => listeners.forEach((listener) => queue.enqueueListener(listener));
  enqueueListeners();
  return { queue, listeners, notifiedNames, enqueueListeners };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['requestIdleCallback', 'cancelIdleCallback'] }));
afterEach(() => jest.useRealTimers());

it('notifies one batch in each idle callback', () => {
  const { notifiedNames } = createQueue();

  jest.advanceTimersByTime(IDLE_DELAY_MS);

  expect(notifiedNames).toEqual(['a', 'b']);
});

it('notifies a listener once when it is enqueued twice before its batch', () => {
  const { notifiedNames, enqueueListeners } = createQueue();

  enqueueListeners();
  jest.runAllTimers();

  expect(notifiedNames).toEqual(['a', 'b', 'c']);
});

it('notifies the listener that has been pending longest first', () => {
  const { notifiedNames, enqueueListeners } = createQueue();
  jest.advanceTimersByTime(IDLE_DELAY_MS);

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

  jest.advanceTimersByTime(2 * IDLE_DELAY_MS);

  expect(jest.getTimerCount()).toBe(0);
});

describe('while the thread is busy', () => {
  it('notifies no listener before idleTimeoutMs', () => {
    const { notifiedNames } = createQueue({ idleDelayMs: BUSY_DURATION_MS });

    jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

    expect(notifiedNames).toEqual([]);
  });

  it('notifies one batch after each idleTimeoutMs', () => {
    const { notifiedNames } = createQueue({ idleDelayMs: BUSY_DURATION_MS });

    jest.advanceTimersByTime(IDLE_TIMEOUT_MS + 1);
    expect(notifiedNames).toEqual(['a', 'b']);
    jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

    expect(notifiedNames).toEqual(['a', 'b', 'c']);
  });

  it('does not restart the timeout when a listener is enqueued again', () => {
    const { notifiedNames, enqueueListeners } = createQueue({ idleDelayMs: BUSY_DURATION_MS });
    jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

    enqueueListeners();
    jest.advanceTimersByTime(1);

    expect(notifiedNames).toEqual(['a', 'b']);
  });
});
