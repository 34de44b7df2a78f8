import { act, renderHook } from '@testing-library/react-native';

import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { createTagValueStore } from '@/stores/tagValueStore';

import { createTableSource, useTagReading } from './useTagReading';

/** Renders the hook for `tag-1`, by default as a row of a live table. Strings stand in for readings. */
function renderRow({ isLive = true, isBatched = true } = {}) {
  const store = createTagValueStore();
  store.setState({ isLive });
  const source = createTableSource({ store }, true);
  const row = renderHook((tagId) => useTagReading(source, tagId, { isBatched }), {
    initialProps: 'tag-1',
  });
  const setReading = (tagId, reading) =>
    act(() =>
      store.setState(({ readings }) => ({ readings: new Map(readings).set(tagId, reading) })),
    );
  return { row, store, source, setReading };
}

function runQueue() {
  act(() => jest.runAllTimers());
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('updates a live row when the queue runs', () => {
  const { row, setReading } = renderRow();

  setReading('tag-1', 'changed');
  expect(row.result.current.reading).toBeUndefined();
  runQueue();

  expect(row.result.current.reading).toBe('changed');
});

it.each([{ isLive: false }, { isBatched: false }])('bypasses the queue with %j', (options) => {
  const { row, setReading } = renderRow(options);

  setReading('tag-1', 'changed');

  expect(row.result.current.reading).toBe('changed');
});

it('bypasses the queue when the status changes', () => {
  const { row, setReading } = renderRow();
  const badReading = { dataValue: { statusCode: StatusCodes.BadSensorFailure } };
  setReading('tag-1', { dataValue: { statusCode: StatusCodes.Good } });
  runQueue();

  setReading('tag-1', badReading);

  expect(row.result.current.reading).toBe(badReading);
});

it('does not enqueue a row when only another tag changes', () => {
  const { source, setReading } = renderRow();
  const enqueueSpy = jest.spyOn(source.rowQueue, 'enqueueListener');

  setReading('tag-2', 'changed');

  expect(enqueueSpy).not.toHaveBeenCalled();
});

it('removes an unmounted row from the queue', () => {
  const { row, source, setReading } = renderRow();
  const enqueueSpy = jest.spyOn(source.rowQueue, 'enqueueListener');
  const removeSpy = jest.spyOn(source.rowQueue, 'removeListener');
  setReading('tag-1', 'changed');

  row.unmount();

  expect(removeSpy).toHaveBeenCalledWith(enqueueSpy.mock.calls[0][0]);
});

it('follows the new tag of a recycled row', () => {
  const { row, setReading } = renderRow();
  row.rerender('tag-2');

  setReading('tag-2', 'changed');
  runQueue();

  expect(row.result.current.reading).toBe('changed');
});

it('marks a row as stale without waiting for the queue', () => {
  const { row, store } = renderRow();

  act(() => store.setState({ isLive: false }));

  expect(row.result.current.staleLabel).toBe('Stale');
});
