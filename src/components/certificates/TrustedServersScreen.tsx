import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { navigateBack } from '@/components/layout/navigateBack';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { HapticPressable } from '@/components/ui/HapticPressable';
import { Icon } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { formatCount } from '@/lib/formatCount';
import { formatDate } from '@/lib/formatTime';
import {
  type NamedTrustedServer,
  nameTrustedServers,
} from '@/models/connection/nameTrustedServers';

import { TrustedServerSheet } from './TrustedServerSheet';

interface TrustedServerRowProps {
  trustedServer: NamedTrustedServer;
  onPress(): void;
}

function TrustedServerRow({ trustedServer, onPress }: TrustedServerRowProps): ReactElement {
  const { name, endpointUrl, firstSeen } = trustedServer;
  return (
    <HapticPressable
      aria-label={`${name}, ${endpointUrl}`}
      className="flex-row items-center gap-3 px-4 py-3 active:bg-surface-muted"
      onPress={onPress}
    >
      <Icon icon={ShieldCheck} color="success" />
      <View className="flex-1 gap-0.5">
        <Text font="medium" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="secondary" font="mono" color="foreground-muted" numberOfLines={2}>
          {endpointUrl}
        </Text>
        <Text variant="secondary" color="foreground-muted">
          {`Trusted since ${formatDate(firstSeen)}`}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} />
    </HapticPressable>
  );
}

export function TrustedServersScreen(): ReactElement {
  const documents = useStore(useServices().workspaceRepository.store, (state) => state.documents);
  const trustedServers = useSettings((settings) => settings.trustedServers);
  const [selected, setSelected] = useState<NamedTrustedServer | null>(null);
  const isEmpty = trustedServers.length === 0;

  return (
    <Screen>
      <ScreenHeader
        title="Trusted Servers"
        subtitle={
          isEmpty
            ? undefined
            : `${formatCount(trustedServers.length, 'certificate')} · All workspaces`
        }
      />
      {isEmpty ? (
        <EmptyState
          icon={ShieldCheck}
          title="No trusted servers"
          message="Connect to a server in secure mode and trust its certificate. The app then rejects any other certificate at that address."
        >
          <Button label="Go back" variant="outline" onPress={navigateBack} />
        </EmptyState>
      ) : (
        <List
          data={nameTrustedServers(trustedServers, documents)}
          keyExtractor={({ endpointUrl }) => endpointUrl}
          ItemSeparatorComponent={Divider}
          ListFooterComponent={Divider}
          renderItem={({ item }) => (
            <TrustedServerRow trustedServer={item} onPress={() => setSelected(item)} />
          )}
        />
      )}
      {selected && (
        <TrustedServerSheet trustedServer={selected} onClose={() => setSelected(null)} />
      )}
    </Screen>
  );
}
