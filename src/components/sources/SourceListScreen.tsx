import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NetworkSummary } from '@/components/connection/NetworkSummary';
import { Screen } from '@/components/layout/Screen';
import { TabTitle } from '@/components/layout/TabTitle';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { useStartedSources } from '@/hooks/usePubSub';
import { useWorkspace } from '@/hooks/useWorkspace';

import { SourceCard } from './SourceCard';

function openNewSource(): void {
  router.navigate('/source/new');
}

export function SourceListScreen(): ReactElement {
  const sources = useWorkspace((document) => document.sources);
  useStartedSources(sources.map(({ id }) => id));

  return (
    <Screen>
      <TabTitle title="Pub/Sub" subtitle={<NetworkSummary />}>
        {sources.length > 0 && (
          <Button
            label="Add"
            accessibilityLabel="Add source"
            icon={Plus}
            variant="outline"
            size="small"
            onPress={openNewSource}
          />
        )}
      </TabTitle>
      {sources.length === 0 ? (
        <EmptyState
          icon={Radio}
          title="Listen to a publisher"
          message="Receive OPC UA Pub/Sub over UDP or from an MQTT broker. Fields appear as soon as the first message arrives."
        >
          <Button label="Add source" icon={Plus} onPress={openNewSource} />
        </EmptyState>
      ) : (
        <List
          data={sources}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View className="px-4 pb-3">
              <SourceCard key={item.id} source={item} />
            </View>
          )}
        />
      )}
    </Screen>
  );
}
