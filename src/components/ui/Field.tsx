import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Icon } from './Icon';
import { Text } from './Text';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

/** The bordered box of a text or select field. */
export const fieldBoxStyles = tv({
  base: 'min-h-12 flex-row items-center gap-2 rounded-lg border border-border px-3',
  variants: {
    isInSheet: { true: 'bg-background', false: 'bg-card' },
    isFocused: { true: 'border-primary' },
    hasError: { true: 'border-danger' },
  },
});

export interface FieldProps {
  label: string;
  /** Shown at the end of the label's line, such as a data type badge. */
  labelAccessory?: ReactNode;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

export function FieldError({ message }: { message: string }): ReactElement {
  useVoiceOverAnnouncement(message);
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={CircleAlert} color="danger" size={14} />
      </View>
      <Text variant="secondary" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** Puts a label above a control, and its hint or error below. */
export function Field({
  label,
  labelAccessory,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="secondary" font="medium" className="shrink">
          {label}
        </Text>
        {labelAccessory}
      </View>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="secondary" color="foreground-muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
