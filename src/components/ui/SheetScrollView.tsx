import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, TextInput, View } from 'react-native';

/** Keeps the error line and the buttons below the focused input visible. */
const FOCUSED_INPUT_MARGIN = 100;

/** The scrolling body of a sheet. It reveals the focused input when the keyboard shortens it. */
export function SheetScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedInput({ nativeEvent: { layout: viewport } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    // The callback does not run for an input outside the content.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = Math.min(top, top + height + FOCUSED_INPUT_MARGIN - viewport.height);
        if (offset > scrollOffsetRef.current) {
          scrollViewRef.current?.scrollTo({ y: offset, animated: false });
        }
      },
    );
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef}>{children}</View>
    </BottomSheetScrollView>
  );
}
