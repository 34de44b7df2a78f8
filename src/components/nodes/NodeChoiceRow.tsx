import type { LucideIcon } from 'lucide-react-native';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { BrowsedNode } from '@/models/nodes/BrowsedNode';
import { formatParentPath } from '@/models/nodes/NodeChoice';

interface NodeChoiceRowProps {
  /** What the node is to the screen, such as `Variable`. */
  label: string;
  icon: LucideIcon;
  node: BrowsedNode;
  onPress(): void;
}

/** The node that a screen works on. Pressing it opens the caller's picker. */
export function NodeChoiceRow({ label, icon, node, onPress }: NodeChoiceRowProps): ReactElement {
  return (
    <HapticPressable
      aria-label={`${label}: ${node.displayName}`}
      className="min-h-13 flex-row items-center gap-3 px-4 py-2 active:bg-surface-muted"
      onPress={onPress}
    >
      <Icon icon={icon} color="chart-series" />
      <View className="flex-1">
        <Text font="medium" numberOfLines={1}>
          {node.displayName}
        </Text>
        <Text variant="caption" color="foreground-muted" numberOfLines={1} ellipsizeMode="head">
          {formatParentPath(node)}
        </Text>
      </View>
      <Icon icon={ChevronsUpDown} size={16} />
    </HapticPressable>
  );
}
