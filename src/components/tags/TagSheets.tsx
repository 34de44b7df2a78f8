import type { ReactElement } from 'react';

import { NodePickerSheet } from '@/components/nodes/NodePickerSheet';
import { NameSheet } from '@/components/ui/NameSheet';
import { useUpdateWorkspace } from '@/hooks/useUpdateWorkspace';
import { updateRecord } from '@/lib/records';
import type { Tag } from '@/models/records/monitoring';
import type { Server } from '@/models/records/server';
import type { WriteTarget } from '@/models/tags/writeTarget';
import { NodeClass } from '@/opcua/serviceTypes';
import { readTagNodes } from '@/services/tags/readTagNodes';

import { TagDetailSheet } from './TagDetailSheet';
import { useRelinkTags } from './useRelinkTags';
import type { TableSource } from './useTagReading';
import { WriteSheet } from './WriteSheet';

const PICKABLE_NODE_CLASSES = [NodeClass.Variable];

export type TagSheet =
  | { kind: 'details' | 'rename' | 'relink'; tag: Tag }
  | { kind: 'write'; tag: Tag; target: WriteTarget };

interface TagSheetsProps {
  sheet: TagSheet;
  server: Server;
  source: TableSource;
  onChangeSheet(sheet: TagSheet | null): void;
  onDelete(): void;
}

/** Shows the open sheet of one tag. */
export function TagSheets({
  sheet,
  server,
  source,
  onChangeSheet,
  onDelete,
}: TagSheetsProps): ReactElement {
  const { tag } = sheet;
  const updateWorkspace = useUpdateWorkspace();
  const relinkTags = useRelinkTags();
  const onClose = (): void => onChangeSheet(null);
  const tagProps = { server, tag, source, onClose };

  function renameTag(label: string): boolean {
    return updateWorkspace((document) => ({
      ...document,
      tags: updateRecord(document.tags, tag.id, { label }),
    }));
  }

  switch (sheet.kind) {
    case 'details':
      return (
        <TagDetailSheet
          {...tagProps}
          onWrite={(target) => onChangeSheet({ kind: 'write', tag, target })}
          onRename={() => onChangeSheet({ kind: 'rename', tag })}
          onRelink={() => onChangeSheet({ kind: 'relink', tag })}
          onDelete={onDelete}
        />
      );
    case 'write':
      return (
        <WriteSheet
          {...tagProps}
          initialTarget={sheet.target}
          onOpenDetails={() => onChangeSheet({ kind: 'details', tag })}
        />
      );
    case 'rename':
      return (
        <NameSheet
          title="Rename tag"
          initialName={tag.label}
          submitLabel="Save"
          onSubmit={renameTag}
          onClose={onClose}
        />
      );
    case 'relink':
      return (
        <NodePickerSheet
          title={`Re-link ${tag.label}`}
          serverId={server.id}
          nodeClasses={PICKABLE_NODE_CLASSES}
          onSelect={(node, session) =>
            relinkTags(session, () => readTagNodes(session, [{ tagId: tag.id, node }]))
          }
          onClose={onClose}
        />
      );
  }
}
