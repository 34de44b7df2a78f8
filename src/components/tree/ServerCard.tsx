import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { openConnectionScreen } from '@/components/connection/openConnectionScreen';
import { useConnectionStatus } from '@/components/connection/useConnectionStatus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EndpointSummary } from '@/components/ui/EndpointSummary';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { IconButton } from '@/components/ui/IconButton';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Server } from '@/models/records/server';
import { getCategoriesOfServer } from '@/models/workspaces/treeQueries';

import { CategorySection } from './CategorySection';
import type { OpenTreeSheet } from './treeSheet';

function ServerSummary({ server }: { server: Server }): ReactElement {
  const { tone, label } = useConnectionStatus(server.id);
  return (
    <HapticPressable
      className="active:bg-surface-muted"
      onPress={() => openConnectionScreen(server.id)}
    >
      <EndpointSummary name={server.name} address={server.endpointUrl} tone={tone} status={label} />
    </HapticPressable>
  );
}

interface ServerCardProps {
  server: Server;
  onOpenSheet: OpenTreeSheet;
}

export function ServerCard({ server, onOpenSheet }: ServerCardProps): ReactElement {
  const categories = useWorkspace((document) => getCategoriesOfServer(document, server.id));
  const record = { level: 'servers', id: server.id, name: server.name } as const;

  return (
    <Card>
      <View className="justify-center">
        <ServerSummary server={server} />
        <IconButton
          icon={Ellipsis}
          accessibilityLabel={`Menu for ${server.name}`}
          className="absolute right-1"
          onPress={() => onOpenSheet({ kind: 'menu', ...record })}
        />
      </View>
      {categories.map((category) => (
        <CategorySection key={category.id} category={category} onOpenSheet={onOpenSheet} />
      ))}
      {categories.length === 0 && (
        <View className="flex-row flex-wrap gap-2 border-t border-border p-3">
          <Button
            label="Browse nodes"
            icon={FolderTree}
            variant="primaryOutline"
            size="small"
            className="grow"
            onPress={() => router.navigate(`/server/${server.id}/browser`)}
          />
          <Button
            label="Add category"
            icon={Plus}
            variant="outline"
            size="small"
            className="grow"
            onPress={() => onOpenSheet({ kind: 'addChild', ...record })}
          />
        </View>
      )}
    </Card>
  );
}
