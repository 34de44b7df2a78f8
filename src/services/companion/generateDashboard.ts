import { UserError } from '@/lib/UserError';
import type { ServerSession } from '@/models/connection/ServerSession';
import type { CompanionSpec } from '@/models/dashboards/companionSpecs';
import type { DashboardTemplate, WidgetTemplate } from '@/models/dashboards/dashboardEdits';
import { getVariableSettings } from '@/models/dashboards/widgetScale';
import { DEFAULT_DECIMALS } from '@/models/dashboards/widgetTypes';
import type { BrowsedNode } from '@/models/nodes/BrowsedNode';
import type { NodeBinding } from '@/models/records/dashboard';
import type { NodeId } from '@/opcua/builtInTypes';
import { createNodeBindings } from '@/services/dashboards/createNodeBindings';
import { locateNodes } from '@/services/nodes/locateNodes';
import { readVariableDetails } from '@/services/nodes/readVariableDetails';
import type { WorkspaceRepository } from '@/services/storage/WorkspaceRepository';

import type { GeneratedFrame, GeneratedWidget } from './GeneratedFrame';
import { generatePackMlFrames } from './packMlFrames';
import { generateRoboticsFrames } from './roboticsFrames';

type Equipment = Pick<BrowsedNode, 'nodeId' | 'displayName'>;
type NodeSettings = Pick<WidgetTemplate, 'unit' | 'min' | 'max'> & { binding: NodeBinding };

async function generateFrames(
  session: ServerSession,
  { nodeId, displayName }: Equipment,
  spec: CompanionSpec,
): Promise<GeneratedFrame[]> {
  switch (spec) {
    case 'packml':
      return generatePackMlFrames(session, nodeId);
    case 'robotics':
      return generateRoboticsFrames(session, nodeId);
    case 'machinery':
      return [
        { title: 'Machinery', widgets: [{ type: 'machineryCard', label: displayName, nodeId }] },
      ];
  }
}

async function readNodeSettings(
  workspaceRepository: WorkspaceRepository,
  session: ServerSession,
  nodeIds: readonly NodeId[],
): Promise<Map<NodeId | undefined, NodeSettings>> {
  const nodes = (await locateNodes(session, nodeIds)).filter((node) => node !== null);
  const detailsList = await readVariableDetails(
    session,
    nodes.map((node) => node.nodeId),
  );
  return new Map(
    createNodeBindings(workspaceRepository, session, nodes).map((binding, index) => [
      nodes[index]?.nodeId,
      { ...getVariableSettings(detailsList[index]), binding },
    ]),
  );
}

/** Returns a dashboard with widgets for those nodes of `specs` that `equipment` has. */
export async function generateDashboard(
  workspaceRepository: WorkspaceRepository,
  session: ServerSession,
  equipment: Equipment,
  specs: readonly CompanionSpec[],
): Promise<DashboardTemplate> {
  const frameLists = await Promise.all(
    specs.map((spec) => generateFrames(session, equipment, spec)),
  );
  const generatedFrames = frameLists.flat();
  const nodeIds = generatedFrames.flatMap(({ widgets }) =>
    widgets.flatMap(({ nodeId }) => nodeId ?? []),
  );
  const settingsByNodeId = await readNodeSettings(workspaceRepository, session, nodeIds);

  function bindWidget({ nodeId, bindingOptions, ...widget }: GeneratedWidget): WidgetTemplate[] {
    const settings = settingsByNodeId.get(nodeId);
    if (!settings) return [];
    const binding = { ...settings.binding, ...bindingOptions };
    return [{ decimals: DEFAULT_DECIMALS, ...widget, ...settings, binding }];
  }

  const frames = generatedFrames
    .map(({ title, widgets }) => ({ title, widgets: widgets.flatMap(bindWidget) }))
    .filter(({ widgets }) => widgets.length > 0);
  if (frames.length === 0) {
    throw new UserError(`${equipment.displayName} has none of the standard values to show.`);
  }
  return { name: equipment.displayName, kind: specs[0] ?? 'custom', frames };
}
