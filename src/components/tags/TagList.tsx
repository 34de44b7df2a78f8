import { type ReactElement, useCallback, useState } from 'react';
import { RefreshControl } from 'react-native';

import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { useServerSession } from '@/hooks/useServerSession';
import { useShowToast } from '@/hooks/useShowToast';
import { useUpdateWorkspace } from '@/hooks/useUpdateWorkspace';
import { removeRecord } from '@/lib/records';
import type { Tag } from '@/models/records/monitoring';
import type { Server } from '@/models/records/server';
import { restoreTag } from '@/models/tags/tagEdits';
import { getWriteTarget } from '@/models/tags/writeTarget';
import { useThemeColors } from '@/styles/themeColors';

import { type TagAction, TagRow } from './TagRow';
import { type TagSheet, TagSheets } from './TagSheets';
import type { TableSource } from './useTagReading';

/** Three rows. Rows outside the viewport also render on each poll. */
const DRAW_DISTANCE = 192;
/** Leaves most frames of a scroll without row updates. */
const SCROLL_BATCH_DELAY_MS = 100;

interface TagListProps {
  server: Server;
  tags: readonly Tag[];
  source: TableSource;
}

/** Rows are recycled within a type, so that scrolling does not mount and unmount their icons. */
function getRowType(tag: Tag): string {
  return tag.writable ? 'writable' : 'readOnly';
}

function GestureHint(): ReactElement {
  return (
    <Text variant="caption" color="foreground-muted" className="px-6 pt-4 text-center">
      Swipe or hold a row for details, rename and delete.
    </Text>
  );
}

/** Returns a stable function that deletes a tag and offers Undo. */
function useDeleteTag(): (tag: Tag) => void {
  const updateWorkspace = useUpdateWorkspace();
  const showToast = useShowToast();
  return useCallback(
    (tag) => {
      updateWorkspace((document) => ({ ...document, tags: removeRecord(document.tags, tag.id) }));
      const onPress = (): boolean => updateWorkspace((document) => restoreTag(document, tag));
      showToast({ message: `Deleted ${tag.label}`, action: { label: 'Undo', onPress } });
    },
    [updateWorkspace, showToast],
  );
}

/** The rows of a Monitor Table, with the sheets that they open. */
export function TagList({ server, tags, source }: TagListProps): ReactElement {
  const { poller, isCyclic, rowQueue } = source;
  const colors = useThemeColors();
  const session = useServerSession(server.id);
  const deleteTag = useDeleteTag();
  const [sheet, setSheet] = useState<TagSheet | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const runAction = useCallback(
    (tag: Tag, action: TagAction) => {
      if (action === 'delete') {
        setSheet(null);
        deleteTag(tag);
        return;
      }
      if (!isCyclic) void poller.readTags([tag.id]);
      const target = getWriteTarget(poller.store.getState().readings.get(tag.id), session);
      const opensWrite = action === 'open' && target.isWritable;
      setSheet(opensWrite ? { kind: 'write', tag, target } : { kind: 'details', tag });
    },
    [poller, isCyclic, session, deleteTag],
  );

  function refreshTags(): void {
    setIsRefreshing(true);
    void poller.readTags().then(() => setIsRefreshing(false));
  }

  return (
    <>
      <List
        testID="tag-list"
        data={tags}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={(tag) => tag.id}
        getItemType={getRowType}
        renderItem={({ item }) => <TagRow tag={item} source={source} onAction={runAction} />}
        ListFooterComponent={GestureHint}
        onScroll={() => rowQueue.delayNextBatch(SCROLL_BATCH_DELAY_MS)}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            colors={[colors.primary]}
            tintColor={colors['foreground-muted']}
            progressBackgroundColor={colors.card}
            onRefresh={refreshTags}
          />
        }
      />
      {sheet && (
        <TagSheets
          key={sheet.tag.id}
          sheet={sheet}
          server={server}
          source={source}
          onChangeSheet={setSheet}
          onDelete={() => runAction(sheet.tag, 'delete')}
        />
      )}
    </>
  );
}
