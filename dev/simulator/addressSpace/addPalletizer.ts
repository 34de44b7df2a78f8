import type { UAObject } from 'node-opcua';

import { createUnit } from './addTag';
import { getDescendant, type LineAddressSpace } from './LineAddressSpace';
import { LineNodeIds } from '../model/nodeIds';
import { createSignal } from '../model/signals';

/** Enumeration values of OPC 40010-1. */
const ARTICULATED_ROBOT_CATEGORY = 1;
const ROTARY_MOTION_PROFILE = 1;
const CONTINUOUS_EXECUTION_MODE = 1;
const AUTOMATIC_OPERATIONAL_MODE = 3;

const CYCLE_SECONDS = 12;
const AXIS_POSITIONS = {
  A1: createSignal(0, 1, [85, CYCLE_SECONDS]),
  A2: createSignal(-60, 1, [22, CYCLE_SECONDS / 2]),
  A3: createSignal(95, 1, [-18, CYCLE_SECONDS / 2]),
  A4: createSignal(0, 1, [-90, CYCLE_SECONDS]),
};

function createNameplate(model: string, productCode: string): Record<string, string> {
  return {
    Manufacturer: 'Example Robotics AB',
    Model: model,
    ProductCode: productCode,
    SerialNumber: `${productCode}-23-0051`,
  };
}

export function addPalletizer(line: LineAddressSpace): void {
  /** The last browse name of `path` names the new object; the others lead to its parent. */
  function addComponent(
    root: UAObject,
    path: `${string}.${string}`,
    typeName: string,
    values: Record<string, unknown>,
  ): UAObject {
    const [folderName = '', name] = path.split('.');
    const component = line.getObjectType('robotics', typeName).instantiate({
      namespace: root.namespace,
      browseName: { namespaceIndex: root.namespace.index, name },
      componentOf: getDescendant(root, folderName),
      optionals: Object.keys(values),
    });
    line.setValues(component, values);
    return component;
  }

  const systemType = line.getObjectType('robotics', 'MotionDeviceSystemType');
  const system = line.addMachine(LineNodeIds.palletizer, systemType);
  const deviceSet = getDescendant(line.addressSpace.rootFolder.objects, 'DeviceSet');
  deviceSet.addReference({ referenceType: 'HasComponent', nodeId: system });

  const arm = addComponent(system, 'MotionDevices.Arm', 'MotionDeviceType', {
    ...createNameplate('Palletizing robot PR-180', 'PR180'),
    MotionDeviceCategory: ARTICULATED_ROBOT_CATEGORY,
    'ParameterSet.SpeedOverride': 80,
    'ParameterSet.InControl': true,
    'ParameterSet.OnPath': true,
  });
  for (const [axisName, getPosition] of Object.entries(AXIS_POSITIONS)) {
    addComponent(arm, `Axes.${axisName}`, 'AxisType', {
      MotionProfile: ROTARY_MOTION_PROFILE,
      'ParameterSet.ActualPosition': getPosition,
      'ParameterSet.ActualPosition.EngineeringUnits': createUnit('°'),
    });
  }
  const controller = addComponent(system, 'Controllers.Controller', 'ControllerType', {
    ...createNameplate('Robot controller RC-5', 'RC5'),
    'CurrentUser.Level': 'Operator',
  });
  addComponent(controller, 'TaskControls.MainTask', 'TaskControlType', {
    ComponentName: 'Main task',
    'ParameterSet.TaskProgramName': 'Pallet_6x4',
    'ParameterSet.TaskProgramLoaded': true,
    'ParameterSet.ExecutionMode': CONTINUOUS_EXECUTION_MODE,
  });
  addComponent(system, 'SafetyStates.Safety', 'SafetyStateType', {
    'ParameterSet.EmergencyStop': false,
    'ParameterSet.ProtectiveStop': false,
    'ParameterSet.OperationalMode': AUTOMATIC_OPERATIONAL_MODE,
  });
}
