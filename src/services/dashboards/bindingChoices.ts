import { UserError } from '@/lib/UserError';
import type { ServerSession } from '@/models/connection/ServerSession';
import { COMPANION_SPEC_LABELS } from '@/models/dashboards/companionSpecs';
import { formatValuePath, listScalars } from '@/models/dashboards/valuePath';
import { getVariableSettings, type Scale } from '@/models/dashboards/widgetScale';
import { isCompanionType } from '@/models/dashboards/widgetTypes';
import type { BrowsedNode } from '@/models/nodes/BrowsedNode';
import type { Binding, NodeBinding, WidgetType } from '@/models/records/dashboard';
import type { DataValue } from '@/opcua/builtInTypes';
import { detectCompanionSpecs } from '@/services/companion/detectCompanionSpecs';
import { readValue } from '@/services/nodes/readAttributes';
import { readVariableDetails } from '@/services/nodes/readVariableDetails';
import type { WorkspaceRepository } from '@/services/storage/WorkspaceRepository';
import type { DiscoveredField } from '@/stores/pubSubStore';

import { createNodeBindings } from './createNodeBindings';

const WIDGET_SPECS = { packmlBadge: 'packml', machineryCard: 'machinery' } as const;

/** A binding that the user can choose, with what prefills the widget's other settings. */
export interface BindingChoice extends Partial<Scale> {
  binding: Binding;
  name: string;
  dataValue: DataValue | null;
  unit?: string;
  field?: DiscoveredField['record'];
}

/** Returns one choice for a scalar variable, and one for each scalar in an array or structure. */
async function listVariableChoices(
  session: ServerSession,
  node: BrowsedNode,
  binding: NodeBinding,
): Promise<BindingChoice[]> {
  const [[details], dataValue] = await Promise.all([
    readVariableDetails(session, [node.nodeId]),
    readValue(session.client, node.nodeId),
  ]);
  const choice = { ...getVariableSettings(details), binding, name: node.displayName, dataValue };
  const tree = await session.dataTypes.decodeValue(dataValue, details?.dataType.dataTypeId);
  const elements = tree.kind === 'scalar' ? [] : listScalars(tree);
  if (elements.length === 0) return [choice];
  return elements.map(({ path, scalar: { builtInType, value } }) => ({
    ...choice,
    binding: { ...binding, valuePath: path },
    name: node.displayName + formatValuePath(path),
    dataValue: { ...dataValue, builtInType, value },
  }));
}

/** Rejects with a `UserError` when a widget of `type` cannot show `node`. */
export async function listNodeChoices(
  workspaceRepository: WorkspaceRepository,
  session: ServerSession,
  node: BrowsedNode,
  type: WidgetType,
): Promise<BindingChoice[]> {
  const [binding] = createNodeBindings(workspaceRepository, session, [node]) as [NodeBinding];
  if (!isCompanionType(type)) return listVariableChoices(session, node, binding);

  const spec = WIDGET_SPECS[type];
  const specsByNodeId = await detectCompanionSpecs(session, [node]);
  if (!specsByNodeId.get(node.nodeId)?.includes(spec)) {
    throw new UserError(`${node.displayName} is not ${COMPANION_SPEC_LABELS[spec]} equipment.`);
  }
  return [{ binding, name: node.displayName, dataValue: null }];
}
