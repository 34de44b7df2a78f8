import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { enterText, pressControl, renderApp } from '../support/renderApp';

beforeEach(async () => {
  await renderApp();
  await pressControl('New workspace');
});

it('closes when its screen loses focus', () => {
  act(() => router.navigate('/settings'));
  act(() => router.back());

  expect(screen.queryByLabelText('Name')).toBeNull();
});

it('keeps typed text when its screen loses focus', async () => {
  await enterText('Name', 'Line 1');

  act(() => router.navigate('/settings'));
  act(() => router.back());

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Line 1');
});

it('closes when a swipe starts its closing animation', () => {
  fireEvent(screen.UNSAFE_getByType(BottomSheetModal), 'animate', 0, -1);

  expect(screen.queryByLabelText('Name')).toBeNull();
});

it('has VoiceOver read the error of an input', async () => {
  await pressControl('Create');

  const [announcement] = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock
    .lastCall;
  expect(screen.getByRole('alert')).toHaveTextContent(announcement);
});
