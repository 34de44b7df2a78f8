import {
  unstable_scheduleCallback as scheduleCallback,
  unstable_NormalPriority as NormalPriority,
} from 'scheduler';
import { createStore } from 'zustand/vanilla';

import { createBatchedSubscribe } from './createBatchedSubscribe';

const MAX_DELAY_MS = 500;

/** Subscribes the listeners `a`, `b` and `c` with a batch size of 2. */
function subscribeListeners() {
  const store = createStore(() => 0);
  const subscribe = createBatchedSubscribe(store.subscribe, {
    batchSize: 2,
    maxDelayMs: MAX_DELAY_MS,
  });
  const notifiedNames = [];
  const [unsubscribeFirst] = ['a', 'b', 'c'].map((name) =>
    subscribe(() => notifiedNames.push(name)),
  );
  const changeStore = () => store.setState((count) => count + 1);
  return { notifiedNames, changeStore, unsubscribeFirst };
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
  const { notifiedNames, changeStore } = subscribeListeners();

  changeStore();
  await waitForTasks(1);

  expect(notifiedNames).toEqual(['a', 'b']);
});

it('notifies each listener once for changes that precede its batch', async () => {
  const { notifiedNames, changeStore } = subscribeListeners();

  changeStore();
  changeStore();
  await waitForTasks(5);

  expect(notifiedNames).toEqual(['a', 'b', 'c']);
});

it('notifies the listener that has been pending longest first', async () => {
  const { notifiedNames, changeStore } = subscribeListeners();
  changeStore();
  await waitForTasks(1);

  changeStore();
  await waitForTasks(5);

  expect(notifiedNames).toEqual(['a', 'b', 'c', 'a', 'b']);
});

it('does not notify a listener that unsubscribes while it is pending', async () => {
  const { notifiedNames, changeStore, unsubscribeFirst } = subscribeListeners();

  changeStore();
  unsubscribeFirst();
  await waitForTasks(5);

  expect(notifiedNames).toEqual(['b', 'c']);
});

it('notifies after the render that a later scroll event has scheduled', async () => {
  const { notifiedNames, changeStore } = subscribeListeners();

  changeStore();
  scheduleCallback(NormalPriority, () => void notifiedNames.push('render'));
  await waitForTasks(5);

  expect(notifiedNames).toEqual(['render', 'a', 'b', 'c']);
});

it('notifies all listeners after maxDelayMs when no batch has run', () => {
  const { notifiedNames, changeStore } = subscribeListeners();

  changeStore();
  jest.advanceTimersByTime(MAX_DELAY_MS);

  expect(notifiedNames).toEqual(['a', 'b', 'c']);
});

it('does not postpone the deadline for a later change', () => {
  const { notifiedNames, changeStore } = subscribeListeners();
  changeStore();
  jest.advanceTimersByTime(MAX_DELAY_MS - 1);

  changeStore();
  jest.advanceTimersByTime(1);

  expect(notifiedNames).toEqual(['a', 'b', 'c']);
});

it('gives each listener its own deadline when the queue never empties', async () => {
  const { notifiedNames, changeStore } = subscribeListeners();
  changeStore();
  await waitForTasks(1);
  jest.advanceTimersByTime(100);
  changeStore();

  jest.advanceTimersByTime(MAX_DELAY_MS - 100);
  expect(notifiedNames).toEqual(['a', 'b', 'c']);
  jest.advanceTimersByTime(100);
  expect(notifiedNames).toEqual(['a', 'b', 'c', 'a', 'b']);
});
