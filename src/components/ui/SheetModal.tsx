import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, type StoreApi, useStore } from 'zustand';

import { IsInSheetContext } from './IsInSheetContext';

const MAX_SHEET_WIDTH = 600;
/** Leaves the development-mode banner visible above a full-height sheet. */
const TOP_MARGIN = 36;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: 240 };

export interface SheetModalProps extends PropsWithChildren {
  /**
   * Whether a swipe or a tap on the backdrop closes the sheet. Set it to false while the sheet
   * holds typed text or a pending command. The Android back button always calls `onClose`.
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

/** Blocks input to a sheet that is animating out, so that a double tap cannot repeat its action. */
function SheetContainer({
  isClosingStore,
  children,
}: PropsWithChildren<{ isClosingStore: StoreApi<boolean> }>): ReactElement {
  const isClosing = useStore(isClosingStore);
  return (
    <View
      role="dialog"
      aria-modal={!isClosing}
      aria-hidden={isClosing}
      className="absolute inset-0"
    >
      {children}
      {isClosing && <View collapsable={false} className="absolute inset-0" />}
    </View>
  );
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
        disappearsOnIndex={-1}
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

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + TOP_MARGIN}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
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
      onDismiss={handleDismiss}
    >
      <IsInSheetContext value>{children}</IsInSheetContext>
    </BottomSheetModal>
  );
}
