import { act, renderHook } from '@testing-library/react-native';

import { createTagValueStore } from '@/stores/tagValueStore';

import { createTableSource, useTagReading } from './useTagReading';

/** Renders the hook as the row of `tag-1` in a live table. Strings stand in for the readings. */
function renderRow() {
  const store = createTagValueStore();
  store.setState({ isLive: true });
  const source = createTableSource({ store }, true);
  const row = renderHook((tagId) => useTagReading(source, tagId, { isBatched: true }), {
    initialProps: 'tag-1',
  });
  const setReading = (tagId, reading) =>
    store.setState(({ readings }) => ({ readings: new Map(readings).set(tagId, reading) }));
  return { row, store, source, setReading };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('does not queue a row when only another tag changes', () => {
  const { source, setReading } = renderRow();
  const addListenerSpy = jest.spyOn(source.rowQueue, 'addListener');

  setReading('tag-2', 'changed');

  expect(addListenerSpy).not.toHaveBeenCalled();
});

it('follows the new tag of a recycled row', async () => {
  const { row, setReading } = renderRow();
  row.rerender('tag-2');

  setReading('tag-2', 'changed');
  await act(() => jest.runAllTimersAsync());

  expect(row.result.current.reading).toBe('changed');
});

it('marks a row as stale without waiting for the queue', () => {
  const { row, store } = renderRow();

  act(() => store.setState({ isLive: false }));

  expect(row.result.current.staleLabel).toBe('Stale');
});
