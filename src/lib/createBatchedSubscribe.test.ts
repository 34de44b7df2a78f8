import {
  unstable_scheduleCallback as scheduleCallback,
  unstable_UserBlockingPriority as UserBlockingPriority,
} from 'scheduler';
import { createStore } from 'zustand/vanilla';

import { createBatchedSubscribe } from './createBatchedSubscribe';

/** Subscribes the listeners `a`, `b` and `c` with a batch size of 2. */
function subscribeListeners() {
  const store = createStore(() => 0);
  const subscribe = createBatchedSubscribe(store.subscribe, 2);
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

afterEach(() => waitForTasks(3));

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
  scheduleCallback(UserBlockingPriority, () => void notifiedNames.push('render'));
  await waitForTasks(5);

  expect(notifiedNames).toEqual(['render', 'a', 'b', 'c']);
});
