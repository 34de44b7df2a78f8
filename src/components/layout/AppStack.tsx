import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'slide_from_right',
  // From iOS 26, a swipe anywhere goes back by default, which competes with charts and widgets.
  fullScreenGestureEnabled: false,
} as const;

/** A stack whose screens draw their own headers. */
export function AppStack({ children }: PropsWithChildren): ReactElement {
  return <Stack screenOptions={SCREEN_OPTIONS}>{children}</Stack>;
}
