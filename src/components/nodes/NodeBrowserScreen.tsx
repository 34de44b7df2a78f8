import { type ReactElement, useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { Screen } from '@/components/layout/Screen';
import { useNodeTree } from '@/hooks/useNodeTree';
import { useServerSession } from '@/hooks/useServerSession';
import type { ServerSession } from '@/models/connection/ServerSession';
import type { BrowsedNode } from '@/models/nodes/BrowsedNode';
import type { MonitorTable } from '@/models/records/monitoring';

import { BrowserNodeRow } from './BrowserNodeRow';
import { GoToNodeSheet } from './GoToNodeSheet';
import { NodeBrowserHeader } from './NodeBrowserHeader';
import { NodeDetailSheet } from './NodeDetailSheet';
import { NodeTreeList } from './NodeTreeList';
import { SelectionFooter } from './SelectionFooter';
import { TableChoiceSheet } from './TableChoiceSheet';
import { type NodeSelection, useAddToTable } from './useAddToTable';

type BrowserSheet =
  | { kind: 'goToNode' }
  | { kind: 'details'; session: ServerSession; node: BrowsedNode }
  | { kind: 'tableChoice'; selection: NodeSelection };

interface NodeBrowserScreenProps {
  serverId: string;
  /** The table that opened the browser. Tags are added to it without a question. */
  targetTable: MonitorTable | undefined;
}

export function NodeBrowserScreen({ serverId, targetTable }: NodeBrowserScreenProps): ReactElement {
  const session = useServerSession(serverId);
  const tree = useNodeTree(serverId);
  const treeSession = useStore(tree.store, (state) => state.session);
  const [filterText, setFilterText] = useState<string | null>(null);
  const [highlightedNode, setHighlightedNode] = useState<BrowsedNode | null>(null);
  const [sheet, setSheet] = useState<BrowserSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const [isAdding, addToTable] = useAddToTable({
    returnsToTable: targetTable !== undefined,
    onAdded({ nodes }) {
      closeSheet();
      tree.setSelected(nodes, false);
    },
  });

  const openDetails = useCallback(
    (node: BrowsedNode) => setSheet(treeSession && { kind: 'details', session: treeSession, node }),
    [treeSession],
  );

  function startAdding(selection: NodeSelection): void {
    if (targetTable) addToTable(selection, targetTable);
    else setSheet({ kind: 'tableChoice', selection });
  }

  function showLocatedNode(node: BrowsedNode, nodeSession: ServerSession): void {
    setSheet((current) =>
      current?.kind === 'goToNode' ? { kind: 'details', session: nodeSession, node } : current,
    );
    setFilterText(null);
    void tree.expandAncestors(node).then(() => setHighlightedNode(node));
  }

  return (
    <Screen>
      <NodeBrowserHeader
        serverId={serverId}
        isConnected={session !== null}
        filterText={filterText}
        onChangeFilter={setFilterText}
        onGoToNode={() => setSheet({ kind: 'goToNode' })}
        onReload={() => session && void tree.loadTree(session)}
      />
      {treeSession && <ConnectionBanner serverId={serverId} />}
      <NodeTreeList
        serverId={serverId}
        tree={tree}
        filterText={filterText ?? ''}
        highlightedNode={highlightedNode}
        renderNodeRow={(rowProps) => (
          <BrowserNodeRow {...rowProps} serverId={serverId} onOpenDetails={openDetails} />
        )}
        onClearFilter={() => setFilterText(null)}
      />
      {treeSession && (
        <SelectionFooter
          tree={tree}
          isPending={isAdding}
          isDisabled={treeSession !== session}
          onAdd={(nodes) => startAdding({ session: treeSession, nodes })}
        />
      )}

      {sheet?.kind === 'goToNode' && (
        <GoToNodeSheet serverId={serverId} onLocate={showLocatedNode} onClose={closeSheet} />
      )}
      {sheet?.kind === 'details' && sheet.session === treeSession && (
        <NodeDetailSheet
          tree={tree}
          session={sheet.session}
          node={sheet.node}
          onAddToTable={() => startAdding({ session: sheet.session, nodes: [sheet.node] })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'tableChoice' && sheet.selection.session === treeSession && (
        <TableChoiceSheet
          serverId={serverId}
          tagCount={sheet.selection.nodes.length}
          suggestedName={sheet.selection.nodes[0]?.parent?.displayName ?? ''}
          isPending={isAdding}
          onChoose={(table) => addToTable(sheet.selection, table)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
