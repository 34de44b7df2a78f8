import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { useIsSheetCovered } from './SheetProvider';

export const SHEET_ANIMATION_MS = 240;
export const SHEET_CLOSE_TIMEOUT_MS = 2 * SHEET_ANIMATION_MS;

/** Blocks input while `isClosing`, so that a double tap cannot repeat the sheet's action. */
function SheetDialog({
  isClosing,
  children,
}: PropsWithChildren<{ isClosing: boolean }>): ReactElement {
  const isCovered = useIsSheetCovered();
  return (
    <View
      role="dialog"
      collapsable={false}
      aria-hidden={isClosing}
      // `View` does not map `aria-modal` to this prop.
      accessibilityViewIsModal={!isClosing && !isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      className="absolute inset-0"
    >
      {children}
      {isClosing && <View collapsable={false} className="absolute inset-0" />}
    </View>
  );
}

/**
 * Removes a closing sheet after a timeout. The library removes it only when its animation
 * completes, and a keyboard or layout change cancels that animation.
 */
export function SheetContainer({
  isClosingStore,
  children,
}: PropsWithChildren<{ isClosingStore: StoreApi<boolean> }>): ReactElement | null {
  const isClosing = useStore(isClosingStore);
  const [isClosed, setIsClosed] = useState(false);

  useEffect(() => {
    if (!isClosing) return undefined;
    const timer = setTimeout(() => setIsClosed(true), SHEET_CLOSE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return isClosed ? null : <SheetDialog isClosing={isClosing}>{children}</SheetDialog>;
}
