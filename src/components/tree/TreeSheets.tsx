import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { NameSheet } from '@/components/ui/NameSheet';
import { ReorderSheet } from '@/components/ui/ReorderSheet';
import { usePlatform } from '@/hooks/useDependencies';
import { useUpdateWorkspace } from '@/hooks/useUpdateWorkspace';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatCount } from '@/lib/formatCount';
import type { WorkspaceDocument } from '@/models/records/workspace';
import {
  addCategory,
  addTable,
  deleteTreeRecord,
  renameTreeRecord,
  reorderTreeRecords,
} from '@/models/workspaces/treeEdits';
import { getSiblings } from '@/models/workspaces/treeQueries';

import type { TreeRecord } from './treeSheet';

const LEVEL_NOUNS = { servers: 'server', categories: 'category', tables: 'table' } as const;

interface TreeSheetProps {
  record: TreeRecord;
  onClose(): void;
}

/** Adds a category to a server, or a table to a category. */
export function AddChildSheet({ record, onClose }: TreeSheetProps): ReactElement {
  const { crypto } = usePlatform();
  const updateWorkspace = useUpdateWorkspace();
  const isCategory = record.level === 'servers';

  function addChild(name: string): boolean {
    const id = crypto.createUuid();
    return updateWorkspace((document) =>
      isCategory
        ? addCategory(document, { id, name, serverId: record.id })
        : addTable(document, { id, name, categoryId: record.id }),
    );
  }

  return (
    <NameSheet
      title={isCategory ? 'New category' : 'New table'}
      subtitle={`In ${record.name}`}
      placeholder={isCategory ? 'Process' : 'Tank and valves'}
      submitLabel="Create"
      onSubmit={addChild}
      onClose={onClose}
    />
  );
}

export function RenameRecordSheet({ record, onClose }: TreeSheetProps): ReactElement {
  const updateWorkspace = useUpdateWorkspace();
  return (
    <NameSheet
      title={`Rename ${LEVEL_NOUNS[record.level]}`}
      initialName={record.name}
      submitLabel="Save"
      onSubmit={(name) =>
        updateWorkspace((document) => renameTreeRecord(document, record.level, record.id, name))
      }
      onClose={onClose}
    />
  );
}

export function ReorderSiblingsSheet({
  record: { level, id },
  onClose,
}: TreeSheetProps): ReactElement {
  const siblings = useWorkspace((document) => getSiblings(document, level, id));
  const updateWorkspace = useUpdateWorkspace();
  return (
    <ReorderSheet
      title={`Reorder ${level}`}
      items={siblings}
      onReorder={(ids) => updateWorkspace((document) => reorderTreeRecords(document, level, ids))}
      onClose={onClose}
    />
  );
}

function getDeleteMessage(document: WorkspaceDocument, { level, id }: TreeRecord): string {
  const remaining = deleteTreeRecord(document, level, id);
  const tables = formatCount(document.tables.length - remaining.tables.length, 'table');
  const tags = formatCount(document.tags.length - remaining.tags.length, 'tag');
  const losses = {
    servers: `its login, ${tables} and ${tags}`,
    categories: `${tables} and ${tags}`,
    tables: tags,
  }[level];
  return `This deletes the ${LEVEL_NOUNS[level]} with ${losses} from this phone. It cannot be undone.`;
}

export function DeleteRecordSheet({ record, onClose }: TreeSheetProps): ReactElement {
  const { level, id, name } = record;
  const message = useWorkspace((document) => getDeleteMessage(document, record));
  const updateWorkspace = useUpdateWorkspace();
  return (
    <ConfirmSheet
      title={`Delete ${name}?`}
      message={message}
      confirmLabel={`Delete ${LEVEL_NOUNS[level]}`}
      isDestructive
      onConfirm={() => updateWorkspace((document) => deleteTreeRecord(document, level, id))}
      onClose={onClose}
    />
  );
}
