import Binary from 'lucide-react-native/icons/binary';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { NoticeButton } from '@/components/ui/NoticeButton';
import { Text } from '@/components/ui/Text';
import { useUpdateWorkspace } from '@/hooks/useUpdateWorkspace';
import { keepFieldOrder } from '@/models/pubsub/fieldEdits';
import type { DiscoveredWriter } from '@/stores/pubSubStore';

import { openLayoutEditor } from './sourceRoutes';

export function WriterHeader({ writer }: { writer: DiscoveredWriter }): ReactElement {
  const { address, majorVersion } = writer;
  const updateWorkspace = useUpdateWorkspace();
  return (
    <View className="gap-2.5 border-b border-border px-4 pt-6 pb-2.5">
      <Text role="heading" variant="overline" color="foreground-muted" numberOfLines={3}>
        {writer.title}
      </Text>
      {writer.isLayoutMissing && (
        <Notice
          tone="info"
          icon={Binary}
          title="Layout needed"
          message="This writer sends RawData, which has neither names nor types. Enter its fields in the publisher’s order."
        >
          <NoticeButton
            label="Enter layout"
            onPress={() => openLayoutEditor(address.sourceId, writer.key)}
          />
        </Notice>
      )}
      {writer.hasOutdatedFields && !writer.isLayoutMissing && majorVersion !== null && (
        <Notice
          tone="warning"
          title="The publisher changed its fields"
          message="It sent no names, so your names, thresholds and widgets are on hold. Link them again only if the order of the fields is the same."
        >
          <NoticeButton
            label="The order is the same"
            onPress={() =>
              updateWorkspace((document) => keepFieldOrder(document, address, majorVersion))
            }
          />
        </Notice>
      )}
    </View>
  );
}
