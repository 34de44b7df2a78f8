import { nativeAppState } from './nativeAppState';
import { deviceEvents } from '../../../tests/support/native/reactNativeMock';

jest.mock('react-native', () =>
  jest.requireActual('../../../tests/support/native/reactNativeMock'),
);

it.each([
  ['a system prompt on iOS', ['inactive', 'active'], []],
  ['a switch to another app and back on iOS', ['inactive', 'background', 'active'], [false, true]],
  ['a switch to another app and back on Android', ['background', 'active'], [false, true]],
])('reports the foreground changes of %s', (_title, states, expectedChanges) => {
  const changes = [];
  const unsubscribe = nativeAppState.subscribeToChanges((isForeground) =>
    changes.push(isForeground),
  );

  states.forEach((state) => deviceEvents.emit('change', state));
  unsubscribe();

  expect(changes).toEqual(expectedChanges);
});
