import ChartLine from 'lucide-react-native/icons/chart-line';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NodeAttributeRows } from '@/components/nodes/NodeAttributeRows';
import { openHistoryScreen } from '@/components/nodes/nodeRoutes';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ValueDetail } from '@/components/values/ValueDetail';
import { useServerSession } from '@/hooks/useServerSession';
import type { Tag } from '@/models/records/monitoring';
import type { Server } from '@/models/records/server';
import { getWriteTarget, type WriteTarget } from '@/models/tags/writeTarget';

import { UNRESOLVED_TEXTS } from './unresolvedTexts';
import { type TableSource, useTagReading } from './useTagReading';

interface TagDetailProps {
  server: Server;
  tag: Tag;
  source: TableSource;
  onWrite(target: WriteTarget): void;
  onRename(): void;
  onRelink(): void;
  onDelete(): void;
  onClose(): void;
}

function TagDetail({ server, tag, source, ...actions }: TagDetailProps): ReactElement {
  const session = useServerSession(server.id);
  const { reading, staleLabel } = useTagReading(source, tag.id);
  const link = reading?.link.state === 'resolved' ? reading.link : null;
  const writeTarget = getWriteTarget(reading, session);

  function openHistory(): void {
    actions.onClose();
    if (link) openHistoryScreen(server.id, link.nodeId);
  }

  return (
    <>
      {reading && reading.link.state !== 'resolved' && (
        <Notice tone="danger" icon={Unlink} {...UNRESOLVED_TEXTS[reading.link.state]}>
          <Button label="Choose the node" size="small" onPress={actions.onRelink} />
        </Notice>
      )}
      {link && reading?.dataValue && (
        <ValueDetail
          dataValue={reading.dataValue}
          details={link.details}
          dataTypes={link.session.dataTypes}
          staleLabel={staleLabel}
        />
      )}
      <View className="flex-row flex-wrap gap-x-2.5 gap-y-1.5">
        <Button
          label="History"
          icon={ChartLine}
          variant="outline"
          isDisabled={link?.session !== session}
          className="min-w-[45%] grow"
          onPress={openHistory}
        />
        <Button
          label="Write"
          icon={Pencil}
          isDisabled={!writeTarget.isWritable}
          className="min-w-[45%] grow"
          onPress={() => writeTarget.isWritable && actions.onWrite(writeTarget)}
        />
        {!writeTarget.isWritable && (
          <Text variant="secondary" color="foreground-muted" className="w-full text-right">
            {writeTarget.reason}
          </Text>
        )}
      </View>
      <NodeAttributeRows
        address={{ nodeId: link?.nodeId ?? tag.nodeId, browsePath: tag.browsePath }}
        details={link?.details}
      />
      <RowGroup>
        <ListRow title="Rename" icon={TextCursorInput} onPress={actions.onRename} />
        <ListRow title="Re-link" icon={Link} onPress={actions.onRelink} />
        <ListRow
          title="Delete"
          icon={Trash}
          isDestructive
          accessory={null}
          onPress={actions.onDelete}
        />
      </RowGroup>
    </>
  );
}

export function TagDetailSheet(props: TagDetailProps): ReactElement {
  return (
    <Sheet title={props.tag.label} subtitle={props.server.name} onClose={props.onClose}>
      <TagDetail {...props} />
    </Sheet>
  );
}
