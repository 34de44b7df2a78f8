import ChartLine from 'lucide-react-native/icons/chart-line';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListTree from 'lucide-react-native/icons/list-tree';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { GenerateDashboardButton } from '@/components/dashboards/GenerateDashboardButton';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { ValueDetail } from '@/components/values/ValueDetail';
import { useShowToast } from '@/hooks/useShowToast';
import { useVariableSnapshot } from '@/hooks/useVariableSnapshot';
import { formatTime } from '@/lib/formatTime';
import type { ServerSession } from '@/models/connection/ServerSession';
import { type BrowsedNode, getNodeClassName } from '@/models/nodes/BrowsedNode';
import { NodeClass } from '@/opcua/serviceTypes';
import type { NodeTree } from '@/services/nodes/NodeTree';

import { NodeAttributeRows } from './NodeAttributeRows';
import { openHistoryScreen, openMethodScreen } from './nodeRoutes';

interface NodeDetailProps {
  tree: NodeTree;
  /** The session that `node` belongs to. */
  session: ServerSession;
  node: BrowsedNode;
  onAddToTable(): void;
  onClose(): void;
}

function VariableDetail({
  tree,
  session,
  node,
  onAddToTable,
  onClose,
}: NodeDetailProps): ReactElement {
  const { snapshot, errorMessage, isReading, readAgain } = useVariableSnapshot(
    session,
    node.nodeId,
  );

  function openHistory(): void {
    onClose();
    openHistoryScreen(session.serverId, node.nodeId);
  }

  function showChildren(): void {
    onClose();
    void tree.expandNode(node);
  }

  return (
    <>
      {snapshot && (
        <ValueDetail
          dataValue={snapshot.dataValue}
          details={snapshot.details}
          dataTypes={session.dataTypes}
          staleLabel={`Read at ${formatTime(snapshot.readTimeMs)}`}
        />
      )}
      {errorMessage !== null && <Notice tone="danger" title="Read failed" message={errorMessage} />}
      {!snapshot && errorMessage === null && <SkeletonRows rowCount={1} />}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          label="Read"
          icon={RefreshCw}
          variant="outline"
          isLoading={isReading}
          className="min-w-[45%] grow"
          onPress={readAgain}
        />
        <Button label="Add to table" className="min-w-[45%] grow" onPress={onAddToTable} />
      </View>
      <NodeAttributeRows address={node} details={snapshot?.details} />
      <RowGroup>
        <ListRow title="History" icon={ChartLine} onPress={openHistory} />
        {node.browsePath && (
          <ListRow
            title="Show child nodes"
            icon={ListTree}
            accessory={null}
            onPress={showChildren}
          />
        )}
      </RowGroup>
    </>
  );
}

function MethodDetail({ session, node, onClose }: NodeDetailProps): ReactElement {
  function openMethod(): void {
    onClose();
    openMethodScreen(session.serverId, node);
  }

  return (
    <>
      <NodeAttributeRows address={node} />
      {node.browsePath && <Button label="Open method" icon={Play} onPress={openMethod} />}
    </>
  );
}

function ObjectDetail({ tree, session, node, onClose }: NodeDetailProps): ReactElement {
  const showToast = useShowToast();
  const specs = useStore(tree.store, (state) => state.specsByNodeId.get(node.nodeId));

  async function selectVariables(): Promise<void> {
    onClose();
    const variableCount = await tree.selectChildVariables(node);
    if (variableCount === 0) showToast({ message: `No variables directly in ${node.displayName}` });
  }

  return (
    <>
      <NodeAttributeRows address={node} />
      {specs && (
        <GenerateDashboardButton
          session={session}
          node={node}
          specs={specs}
          onGenerated={onClose}
        />
      )}
      {node.browsePath && (
        <Button
          label="Select all variables"
          icon={ListChecks}
          variant="outline"
          onPress={() => void selectVariables()}
        />
      )}
    </>
  );
}

const DETAIL_COMPONENTS: Record<number, (props: NodeDetailProps) => ReactElement> = {
  [NodeClass.Variable]: VariableDetail,
  [NodeClass.Method]: MethodDetail,
};

/** The attributes and actions of one node. A variable is read once when the sheet opens. */
export function NodeDetailSheet(props: NodeDetailProps): ReactElement {
  const { node, onClose } = props;
  const Detail = DETAIL_COMPONENTS[node.nodeClass] ?? ObjectDetail;
  return (
    <Sheet title={node.displayName} subtitle={getNodeClassName(node.nodeClass)} onClose={onClose}>
      <Detail {...props} />
    </Sheet>
  );
}
