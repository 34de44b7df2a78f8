import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createStore } from 'zustand';

import { SHEET_ANIMATION_MS, SHEET_CLOSE_TIMEOUT_MS, SheetContainer } from './SheetContainer';
import { SheetProvider } from './SheetProvider';

jest.useFakeTimers();

/** Renders one sheet for each title, and returns a function that closes the topmost. */
function renderSheets(titles) {
  const isClosingStores = titles.map(() => createStore(() => false));
  render(
    <SheetProvider>
      {titles.map((title, index) => (
        <SheetContainer key={title} isClosingStore={isClosingStores[index]}>
          <Text>{title}</Text>
        </SheetContainer>
      ))}
    </SheetProvider>,
  );
  return () => act(() => isClosingStores.at(-1).setState(true));
}

function querySheet(title) {
  return screen.queryByText(title, { includeHiddenElements: true });
}

function getPropValues(propName) {
  return screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && propName in props).map(
    ({ props }) => props[propName],
  );
}

it('keeps a closing sheet for the duration of its animation', () => {
  const closeSheet = renderSheets(['Write']);

  closeSheet();
  act(() => jest.advanceTimersByTime(SHEET_ANIMATION_MS));

  expect(querySheet('Write')).not.toBeNull();
});

it('removes a closing sheet whose animation never completes', () => {
  const closeSheet = renderSheets(['Write']);

  closeSheet();
  act(() => jest.advanceTimersByTime(SHEET_CLOSE_TIMEOUT_MS));

  expect(querySheet('Write')).toBeNull();
});

it('confines VoiceOver to the topmost sheet', () => {
  renderSheets(['Write', 'Options']);

  expect(getPropValues('accessibilityViewIsModal')).toEqual([false, true]);
});

it('hides the screen and the covered sheet from TalkBack', () => {
  renderSheets(['Write', 'Options']);

  expect(getPropValues('importantForAccessibility')).toEqual([
    'no-hide-descendants',
    'no-hide-descendants',
    'auto',
  ]);
});

it('exposes the screen to TalkBack after the last sheet has closed', () => {
  const closeSheet = renderSheets(['Write']);

  closeSheet();
  act(() => jest.advanceTimersByTime(SHEET_CLOSE_TIMEOUT_MS));

  expect(getPropValues('importantForAccessibility')).toEqual(['auto']);
});
