import type { ServerSession } from '@/models/connection/ServerSession';
import type { NodeId } from '@/opcua/builtInTypes';
import { NodeClass, type Reference } from '@/opcua/serviceTypes';

import { browseTargets, findNodes } from './findNodes';
import type { GeneratedFrame, GeneratedWidget } from './GeneratedFrame';

/** Widgets by the BrowseName of their variable in a component's ParameterSet (OPC 40010-1). */
type ParameterWidgets = Record<string, Omit<GeneratedWidget, 'nodeId'>>;

/** A Boolean counts as 0 or 1, so an active stop is a high alarm. */
const STOP_ALARM = { highAlarm: 0 };

const SAFETY_WIDGETS: ParameterWidgets = {
  EmergencyStop: { type: 'number', label: 'Emergency stop', bindingOptions: STOP_ALARM },
  ProtectiveStop: { type: 'number', label: 'Protective stop', bindingOptions: STOP_ALARM },
  OperationalMode: { type: 'number', label: 'Operating mode', w: 6 },
};

const TASK_WIDGETS: ParameterWidgets = {
  TaskProgramName: { type: 'number', label: 'Program', w: 6 },
  TaskProgramLoaded: { type: 'number', label: 'Loaded' },
  ExecutionMode: { type: 'number', label: 'Execution mode' },
};

const MOTION_DEVICE_WIDGETS: ParameterWidgets = {
  SpeedOverride: { type: 'bar', label: 'Speed override', unit: '%', min: 0, max: 100, decimals: 0 },
};

async function listComponents(
  session: ServerSession,
  parentId: NodeId,
  folderName: string,
): Promise<Reference[]> {
  const [nodeId] = await findNodes(session, [{ parentId, paths: [[`robotics:${folderName}`]] }]);
  const [children = []] = await browseTargets(session, nodeId ? [{ nodeId }] : []);
  return children.filter((child) => child.nodeClass === NodeClass.Object);
}

async function bindParameters(
  session: ServerSession,
  component: Reference,
  widgets: ParameterWidgets,
): Promise<GeneratedWidget[]> {
  const nodeIds = await findNodes(
    session,
    Object.keys(widgets).map((browseName) => ({
      parentId: component.nodeId,
      paths: [['di:ParameterSet', `robotics:${browseName}`]],
    })),
  );
  return Object.values(widgets).map((widget, index) => ({ ...widget, nodeId: nodeIds[index] }));
}

/** Returns one frame for each of `components`, whose name is added to `title` if there are several. */
function generateComponentFrames(
  session: ServerSession,
  components: readonly Reference[],
  title: string,
  widgets: ParameterWidgets,
): Promise<GeneratedFrame>[] {
  return components.map(async (component) => ({
    title: components.length > 1 ? `${title} · ${component.displayName}` : title,
    widgets: await bindParameters(session, component, widgets),
  }));
}

async function generateMotionDeviceFrame(
  session: ServerSession,
  device: Reference,
): Promise<GeneratedFrame> {
  const axes = await listComponents(session, device.nodeId, 'Axes');
  const widgets = await Promise.all([
    bindParameters(session, device, MOTION_DEVICE_WIDGETS),
    ...axes.map((axis) =>
      bindParameters(session, axis, {
        ActualPosition: { type: 'sparkline', label: axis.displayName, w: 3, h: 5 },
      }),
    ),
  ]);
  return { title: device.displayName, widgets: widgets.flat() };
}

export async function generateRoboticsFrames(
  session: ServerSession,
  systemId: NodeId,
): Promise<GeneratedFrame[]> {
  const [safetyStates, devices, controllers] = await Promise.all([
    listComponents(session, systemId, 'SafetyStates'),
    listComponents(session, systemId, 'MotionDevices'),
    listComponents(session, systemId, 'Controllers'),
  ]);
  const tasks = await Promise.all(
    controllers.map((controller) => listComponents(session, controller.nodeId, 'TaskControls')),
  );
  return Promise.all([
    ...generateComponentFrames(session, safetyStates, 'Safety', SAFETY_WIDGETS),
    ...devices.map((device) => generateMotionDeviceFrame(session, device)),
    ...generateComponentFrames(session, tasks.flat(), 'Task', TASK_WIDGETS),
  ]);
}
