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

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('notifies one batch in each task', () => {
  const { notifiedNames, changeStore } = subscribeListeners();

  changeStore();
  jest.runOnlyPendingTimers();

  expect(notifiedNames).toEqual(['a', 'b']);
});

it('notifies each listener once for changes that precede its batch', () => {
  const { notifiedNames, changeStore } = subscribeListeners();

  changeStore();
  changeStore();
  jest.runAllTimers();

  expect(notifiedNames).toEqual(['a', 'b', 'c']);
});

it('notifies the listener that has been pending longest first', () => {
  const { notifiedNames, changeStore } = subscribeListeners();
  changeStore();
  jest.runOnlyPendingTimers();

  changeStore();
  jest.runOnlyPendingTimers();

  expect(notifiedNames).toEqual(['a', 'b', 'c', 'a']);
});

it('does not notify a listener that unsubscribes while it is pending', () => {
  const { notifiedNames, changeStore, unsubscribeFirst } = subscribeListeners();

  changeStore();
  unsubscribeFirst();
  jest.runAllTimers();

  expect(notifiedNames).toEqual(['b', 'c']);
});
