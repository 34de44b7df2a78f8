import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

const ICON_SIZE = 72;

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScreenScrollView>
        <View className="items-center gap-1 py-4">
          <Image
            aria-hidden
            source={require('../../../assets/icon.png')}
            className="mb-2 rounded-2xl"
            style={{ width: ICON_SIZE, height: ICON_SIZE }}
          />
          <Text variant="title">PanelProbe</Text>
          <Text variant="secondary" color="foreground-muted">
            Version {Constants.expoConfig?.version}
          </Text>
        </View>
        <Section title="Privacy">
          <Card className="gap-3 p-4">
            <Text>PanelProbe collects and shares no data. It has no account and no telemetry.</Text>
            <Text color="foreground-muted">
              It talks only to the servers and brokers that you add. Workspaces stay on this phone
              unless you export them. Passwords and private keys stay in this phone’s secure storage
              and are never exported.
            </Text>
          </Card>
        </Section>
        <Section title="Safety">
          <Card className="gap-3 p-4">
            <Text>Writes and method calls can move machinery.</Text>
            <Text color="foreground-muted">
              Each one is sent once, after you confirm it, and is never repeated automatically.
              Monitoring and alarms stop while the app is in the background.
            </Text>
          </Card>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
