import {
  unstable_scheduleCallback as scheduleCallback,
  unstable_NormalPriority as NormalPriority,
} from 'scheduler';

import { NotificationQueue } from './NotificationQueue';

const MAX_DELAY_MS = 500;

/** Creates a queue with a batch size of 2, and the listeners `a`, `b` and `c`. */
function createQueue() {
  const queue = new NotificationQueue({ batchSize: 2, maxDelayMs: MAX_DELAY_MS });
  const notifiedNames = [];
  const listeners = ['a', 'b', 'c'].map((name) => () => notifiedNames.push(name));
  const addListeners = () => listeners.forEach((listener) => queue.addListener(listener));
  return { queue, listeners, notifiedNames, addListeners };
}

/** In Node, the scheduler starts each task with `setImmediate`. */
async function waitForTasks(taskCount) {
  for (let index = 0; index < taskCount; index++) await new Promise(setImmediate);
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'queueMicrotask', 'nextTick'] }));
afterEach(async () => {
  await waitForTasks(3);
  jest.useRealTimers();
});

it('notifies one batch in each task', async () => {
  const { notifiedNames, addListeners } = createQueue();

  addListeners();
  await waitForTasks(1);

  expect(notifiedNames).toEqual(['a', 'b']);
});

it('notifies a listener once when it is added twice before its batch', async () => {
  const { notifiedNames, addListeners } = createQueue();

  addListeners();
  addListeners();
  await waitForTasks(5);

  expect(notifiedNames).toEqual(['a', 'b', 'c']);
});

it('notifies the listener that has been pending longest first', async () => {
  const { notifiedNames, addListeners } = createQueue();
  addListeners();
  await waitForTasks(1);

  addListeners();
  await waitForTasks(5);

  expect(notifiedNames).toEqual(['a', 'b', 'c', 'a', 'b']);
});

it('does not notify a listener that is removed while it is pending', async () => {
  const { queue, listeners, notifiedNames, addListeners } = createQueue();

  addListeners();
  queue.removeListener(listeners[0]);
  await waitForTasks(5);

  expect(notifiedNames).toEqual(['b', 'c']);
});

it('notifies after the render that a later scroll event has scheduled', async () => {
  const { notifiedNames, addListeners } = createQueue();

  addListeners();
  scheduleCallback(NormalPriority, () => void notifiedNames.push('render'));
  await waitForTasks(5);

  expect(notifiedNames).toEqual(['render', 'a', 'b', 'c']);
});

it('notifies all listeners after maxDelayMs when no batch has run', () => {
  const { notifiedNames, addListeners } = createQueue();

  addListeners();
  jest.advanceTimersByTime(MAX_DELAY_MS);

  expect(notifiedNames).toEqual(['a', 'b', 'c']);
});

it('does not postpone the deadline of a listener that is added again', () => {
  const { notifiedNames, addListeners } = createQueue();
  addListeners();
  jest.advanceTimersByTime(MAX_DELAY_MS - 1);

  addListeners();
  jest.advanceTimersByTime(1);

  expect(notifiedNames).toEqual(['a', 'b', 'c']);
});

it('gives each listener its own deadline when the queue never empties', async () => {
  const { notifiedNames, addListeners } = createQueue();
  addListeners();
  await waitForTasks(1);
  jest.advanceTimersByTime(100);
  addListeners();

  jest.advanceTimersByTime(MAX_DELAY_MS - 100);
  expect(notifiedNames).toEqual(['a', 'b', 'c']);
  jest.advanceTimersByTime(100);
  expect(notifiedNames).toEqual(['a', 'b', 'c', 'a', 'b']);
});
