import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { usePlatform } from '@/hooks/useDependencies';
import { ShowToastContext, type Toast } from '@/hooks/useShowToast';

import { HapticPressable } from './HapticPressable';
import { Icon } from './Icon';
import { Text } from './Text';

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 7_000;

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    right: 16,
    bottom: 0,
    left: 16,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});

function ToastCard({ toast, onHide }: { toast: Toast; onHide(): void }): ReactElement {
  const { message, isError, action } = toast;

  function handleAction(): void {
    onHide();
    action?.onPress();
  }

  return (
    <View className="mb-safe-offset-22 min-h-12 max-w-full flex-row items-center gap-2.5 rounded-2xl bg-foreground px-4">
      {isError && <Icon icon={CircleAlert} color="background" size={18} />}
      <Text variant="compact" role="alert" color="background" className="shrink py-3">
        {message}
      </Text>
      {action && (
        <HapticPressable
          className="-mr-4 min-h-12 justify-center px-4 active:opacity-60"
          onPress={handleAction}
        >
          <Text variant="compact" font="semibold" color="background" className="underline">
            {action.label}
          </Text>
        </HapticPressable>
      )}
    </View>
  );
}

/** Shows the latest toast above `children` and the keyboard. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { device } = usePlatform();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.isError) {
      device.playHaptic('error');
    }
    const durationMs = toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, device]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView style={styles.overlay}>
          <ToastCard toast={toast} onHide={() => setToast(null)} />
        </KeyboardStickyView>
      )}
    </ShowToastContext>
  );
}
