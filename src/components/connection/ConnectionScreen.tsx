import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen, ScreenFooter, ScreenScrollView } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useConnectionState } from '@/hooks/useConnectionState';
import { useFailureDescription } from '@/hooks/useFailureDescription';
import { useServices } from '@/hooks/useServices';
import { useWakeLock } from '@/hooks/useWakeLock';
import type { Server } from '@/models/records/server';

import { ConnectButton } from './ConnectButton';
import { ConnectionDetails } from './ConnectionDetails';
import { ConnectionSummary } from './ConnectionSummary';
import { RemedyButton } from './RemedyButton';
import { ServerStatusLine } from './ServerStatusLine';

function ConnectionActions({ serverId }: { serverId: string }): ReactElement {
  const { connectionManager } = useServices();
  const { state } = useConnectionState(serverId);
  const action = useFailureDescription(serverId)?.action;
  const isActive = state === 'connecting' || state === 'connected' || state === 'reconnecting';
  // The user watches for the next attempt while working on the PLC.
  useWakeLock(state === 'reconnecting');

  return (
    <ScreenFooter>
      {action && <RemedyButton serverId={serverId} action={action} />}
      <View className="flex-row gap-2.5">
        {isActive && (
          <Button
            label="Disconnect"
            variant="outline"
            className="flex-1"
            onPress={() => connectionManager.disconnect(serverId)}
          />
        )}
        {state === 'connected' ? (
          <Button
            label="Browse nodes"
            className="flex-1"
            onPress={() => router.navigate(`/server/${serverId}/browser`)}
          />
        ) : (
          <ConnectButton
            serverId={serverId}
            variant={action ? 'outline' : 'primary'}
            className="flex-1"
          />
        )}
      </View>
    </ScreenFooter>
  );
}

export function ConnectionScreen({ server }: { server: Server }): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Connection" subtitle={<ServerStatusLine serverId={server.id} />}>
        <IconButton
          icon={Pencil}
          accessibilityLabel={`Edit ${server.name}`}
          onPress={() => router.navigate(`/server/${server.id}/edit`)}
        />
      </ScreenHeader>
      <ScreenScrollView>
        <ConnectionSummary server={server} />
        <ConnectionDetails server={server} />
      </ScreenScrollView>
      <ConnectionActions serverId={server.id} />
    </Screen>
  );
}
