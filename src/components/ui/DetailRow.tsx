import Copy from 'lucide-react-native/icons/copy';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useCopyText } from '@/hooks/useCopyText';

import { IconButton } from './IconButton';
import { Text, type TextColor } from './Text';

interface DetailRowProps extends PropsWithChildren {
  label: string;
  value: string;
  valueColor?: TextColor;
  isMono?: boolean;
  isCopyable?: boolean;
}

/** A label, its value and `children`. A value that does not fit beside the label wraps below it. */
export function DetailRow({
  label,
  value,
  valueColor,
  isMono = false,
  isCopyable = false,
  children,
}: DetailRowProps): ReactElement {
  const copyText = useCopyText();
  return (
    <View className="min-h-12 flex-row items-center px-4">
      <View
        accessible
        className="flex-1 flex-row flex-wrap items-center justify-between gap-x-4 py-2.5"
      >
        <Text variant="compact" color="foreground-muted">
          {label}
        </Text>
        <Text
          variant="compact"
          font={isMono ? 'mono' : 'regular'}
          color={valueColor}
          className="max-w-full"
        >
          {value}
        </Text>
      </View>
      {children}
      {isCopyable && (
        <IconButton
          icon={Copy}
          accessibilityLabel={`Copy ${label}`}
          className="-mr-3"
          onPress={() => copyText(label, value)}
        />
      )}
    </View>
  );
}
