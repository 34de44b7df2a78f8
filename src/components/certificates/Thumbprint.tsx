import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text, type TextColor } from '@/components/ui/Text';
import { useCopyText } from '@/hooks/useCopyText';
import { formatThumbprint } from '@/models/certificates/formatThumbprint';

interface ThumbprintProps {
  label?: string;
  /** `null` when no certificate was presented. */
  thumbprint: string | null;
  color?: TextColor;
}

export function Thumbprint({
  label = 'SHA-1 thumbprint',
  thumbprint,
  color,
}: ThumbprintProps): ReactElement {
  return (
    <View accessible className="shrink gap-1">
      <Text variant="overline" color="foreground-muted">
        {label}
      </Text>
      <Text font="mono" color={color} className="text-[14px] leading-[21px]">
        {thumbprint === null ? 'No certificate' : formatThumbprint(thumbprint)}
      </Text>
    </View>
  );
}

/** A `Thumbprint` with a copy button, as a row of a `RowGroup`. */
export function ThumbprintRow({
  label,
  thumbprint,
}: {
  label?: string;
  thumbprint: string;
}): ReactElement {
  const copyText = useCopyText();
  return (
    <View className="flex-row items-center justify-between py-3 pr-1 pl-4">
      <Thumbprint label={label} thumbprint={thumbprint} />
      <IconButton
        icon={Copy}
        accessibilityLabel="Copy thumbprint"
        onPress={() => copyText('Thumbprint', thumbprint)}
      />
    </View>
  );
}
