import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from 'expo-router/react-navigation';
import {
  type PropsWithChildren,
  type ReactElement,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from 'zustand';

import { IsInSheetContext } from './IsInSheetContext';
import { SHEET_ANIMATION_MS, SheetContainer } from './SheetContainer';

const MAX_SHEET_WIDTH = 600;
/** Leaves the development-mode banner visible above a full-height sheet. */
const TOP_MARGIN = 36;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };
const CLOSED_INDEX = -1;

export interface SheetModalProps extends PropsWithChildren {
  /**
   * Whether a swipe, a tap on the backdrop or a navigation closes the sheet. Set it to false while
   * the sheet holds typed text or a pending command. The Android back button always calls `onClose`.
   */
  isDismissible?: boolean;
  /** Asks the owner to unmount the sheet. */
  onClose(): void;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      style={style}
      className="pointer-events-none rounded-t-3xl border border-b-0 border-border bg-card"
    />
  );
}

function SheetHandle(): ReactElement {
  return <View className="my-2.5 h-1 w-11 self-center rounded-full bg-stale" />;
}

interface SheetLayoutProps {
  isFullHeight?: boolean;
  /** Leaves pan gestures to the content, so that only the handle drags the sheet. */
  hasDraggableContent?: boolean;
}

/** A bottom sheet that opens when it mounts and closes when it unmounts. */
export function SheetModal({
  isFullHeight = false,
  hasDraggableContent = false,
  isDismissible = true,
  onClose,
  children,
}: SheetModalProps & SheetLayoutProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  // The content outlives this component by one animation, so React state cannot reach it.
  const [isClosingStore] = useState(() => createStore(() => false));
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const marginHorizontal = Math.max(insets.left, insets.right, (width - MAX_SHEET_WIDTH) / 2);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isClosingStore.setState(true);
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, [isClosingStore]);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  // A toast's action or a link can navigate while a sheet is open.
  const navigation = use(NavigationContext);
  const handleBlur = useEffectEvent(() => {
    if (isDismissible) onClose();
  });
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);

  const renderContainer = useCallback(
    (props: PropsWithChildren) => <SheetContainer isClosingStore={isClosingStore} {...props} />,
    [isClosingStore],
  );
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={CLOSED_INDEX}
        pressBehavior={isDismissible ? 'close' : 'none'}
      />
    ),
    [isDismissible],
  );

  function handleDismiss(): void {
    if (!isClosingStore.getState()) {
      onClose();
    }
  }

  /** The library omits `onDismiss` when a keyboard or layout change cancels the animation. */
  function handleAnimate(_fromIndex: number, toIndex: number): void {
    if (toIndex === CLOSED_INDEX) handleDismiss();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + TOP_MARGIN}
      style={{ marginHorizontal }}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      enablePanDownToClose={isDismissible}
      enableContentPanningGesture={!hasDraggableContent}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION_CONFIG}
      containerComponent={renderContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onAnimate={handleAnimate}
      onDismiss={handleDismiss}
    >
      <IsInSheetContext value>{children}</IsInSheetContext>
    </BottomSheetModal>
  );
}
