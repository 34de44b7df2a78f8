import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Network from 'lucide-react-native/icons/network';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { WorkspaceDocument } from '@/models/records/workspace';

import { formatWorkspaceCounts } from './formatWorkspaceCounts';

interface WorkspaceCardProps {
  document: WorkspaceDocument;
  isActive: boolean;
  onPress(): void;
  onOpenMenu(): void;
}

export function WorkspaceCard({
  document,
  isActive,
  onPress,
  onOpenMenu,
}: WorkspaceCardProps): ReactElement {
  const { name } = document.workspace;
  return (
    <Card className="justify-center">
      <HapticPressable
        className="flex-row items-center gap-3 py-3.5 pr-14 pl-3.5 active:bg-surface-muted"
        onPress={onPress}
      >
        <View className="size-11 items-center justify-center rounded-lg bg-surface-muted">
          <Icon icon={Network} color={isActive ? 'foreground' : 'foreground-muted'} size={22} />
        </View>
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="subheading" numberOfLines={2} className="shrink">
              {name}
            </Text>
            {isActive && <Badge label="Active" tone="info" />}
          </View>
          <Text variant="secondary" color="foreground-muted">
            {formatWorkspaceCounts(document)}
          </Text>
        </View>
      </HapticPressable>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={`Menu for ${name}`}
        className="absolute right-1.5"
        onPress={onOpenMenu}
      />
    </Card>
  );
}
