import { router } from 'expo-router';
import FileKey from 'lucide-react-native/icons/file-key';
import Info from 'lucide-react-native/icons/info';
import ServerIcon from 'lucide-react-native/icons/server';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';

import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useSettings } from '@/hooks/useSettings';
import { formatInterval } from '@/lib/formatInterval';

import { PollIntervalSheet } from './PollIntervalSheet';
import { ProStatusCard } from './ProStatusCard';
import { SecurityModeRow } from './SecurityModeRow';

export function SettingsScreen(): ReactElement {
  const { trustedServers, clientCertificate, defaultPollMs } = useSettings((settings) => settings);
  const [isEditingInterval, setIsEditingInterval] = useState(false);

  return (
    <Screen>
      <ScreenHeader title="Settings" isModal />
      <ScreenScrollView>
        <Section title="Security">
          <RowGroup>
            <SecurityModeRow />
            <ListRow
              title="Trusted Servers"
              icon={ServerIcon}
              value={trustedServers.length === 0 ? 'None' : String(trustedServers.length)}
              onPress={() => router.navigate('/settings/trusted-servers')}
            />
            <ListRow
              title="Client certificate"
              icon={FileKey}
              value={clientCertificate ? undefined : 'None'}
              onPress={() => router.navigate('/settings/certificate')}
            />
          </RowGroup>
        </Section>
        <Section title="Monitoring">
          <RowGroup>
            <ListRow
              title="Default poll interval"
              icon={Timer}
              value={formatInterval(defaultPollMs)}
              onPress={() => setIsEditingInterval(true)}
            />
          </RowGroup>
        </Section>
        <Section title="App">
          <ProStatusCard />
          <RowGroup>
            <ListRow title="About" icon={Info} onPress={() => router.navigate('/settings/about')} />
          </RowGroup>
        </Section>
      </ScreenScrollView>
      {isEditingInterval && <PollIntervalSheet onClose={() => setIsEditingInterval(false)} />}
    </Screen>
  );
}
