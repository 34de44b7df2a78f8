import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/** Takes the place of the children of a server or category that has none. */
export function AddRow({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <HapticPressable
      className="min-h-12 flex-row items-center gap-3 pr-4 pl-9 active:bg-surface-muted"
      onPress={onPress}
    >
      <Icon icon={Plus} color="primary" />
      <Text font="medium" color="primary">
        {label}
      </Text>
    </HapticPressable>
  );
}
