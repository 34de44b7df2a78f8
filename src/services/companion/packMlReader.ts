import type { ServerSession } from '@/models/connection/ServerSession';
import { BuiltInType, type DataValue, type NodeId } from '@/opcua/builtInTypes';
import type { NodeSample } from '@/stores/nodeWidgetStore';

import { findMembers, type RelativePath } from './findNodes';
import { formatDetail } from './formatDetail';
import type { PolledValues, MachineReader } from './MachineReader';
import { findStateMachine, type StateMachine, type StateTable } from './StateMachine';

const PACKML_STATES: StateTable = {
  namespaceName: 'packml',
  stateIds: {
    Aborting: 61,
    Aborted: 62,
    Cleared: 71,
    Clearing: 55,
    Stopped: 53,
    Stopping: 54,
    Running: 75,
    Resetting: 27,
    Idle: 28,
    Starting: 29,
    Suspending: 30,
    Suspended: 31,
    Unsuspending: 32,
    Holding: 33,
    Held: 34,
    Unholding: 35,
    Execute: 36,
    Completing: 37,
    Complete: 38,
  },
};

/** The states in which the next nested machine is active (OPC 30050). */
const PARENT_STATE_NAMES = new Set<string | undefined>(['Cleared', 'Running']);

/**
 * The paths of the nested machines, outermost first. The bound node is a PackML object or one of
 * its state machines.
 */
const NESTED_MACHINE_PATHS: RelativePath[][] = [
  [['packml:BaseStateMachine'], []],
  [['packml:BaseStateMachine', 'packml:MachineState'], ['packml:MachineState']],
  [
    ['packml:BaseStateMachine', 'packml:MachineState', 'packml:ExecuteState'],
    ['packml:MachineState', 'packml:ExecuteState'],
    ['packml:ExecuteState'],
  ],
];

/** Inactive machines report BadStateNotActive or an outdated state, so they are not evaluated. */
async function getEffectiveState(
  machines: readonly StateMachine[],
  values: PolledValues,
): Promise<NodeSample | null> {
  let sample = null;
  for (const machine of machines) {
    sample = await machine.createSample(values);
    if (!PARENT_STATE_NAMES.has(sample?.valueName)) break;
  }
  return sample;
}

/** `supportedModes` holds the NodeId of the machine's own enumeration of modes. */
async function getModeName(
  session: ServerSession,
  mode: DataValue | undefined,
  supportedModes: DataValue | undefined,
): Promise<string | undefined> {
  const modeNumber = formatDetail(mode);
  if (modeNumber === undefined) return undefined;
  const enumeration =
    supportedModes?.builtInType === BuiltInType.NodeId
      ? await session.dataTypes.resolveDataType(supportedModes.value as NodeId)
      : undefined;
  const enumValue = enumeration?.enumValues?.find(({ value }) => value === mode?.value);
  return enumValue?.name ?? `Mode ${modeNumber}`;
}

export async function createPackMlReader(
  session: ServerSession,
  objectId: NodeId,
): Promise<MachineReader> {
  const [members, ...optionalMachines] = await Promise.all([
    findMembers(session, objectId, {
      mode: [['packml:Status', 'packml:UnitModeCurrent']],
      supportedModes: [['packml:Status', 'packml:UnitSupportedModes']],
    }),
    ...NESTED_MACHINE_PATHS.map((paths) =>
      findStateMachine(session, objectId, paths, PACKML_STATES),
    ),
  ]);
  const machines = optionalMachines.filter((machine) => machine !== undefined);

  return {
    nodeIds: [...machines.flatMap((machine) => machine.nodeIds), ...Object.values(members)],
    async createSample(values) {
      const state = await getEffectiveState(machines, values);
      if (!state) return null;
      const supportedModes = values.get(members.supportedModes);
      const mode = await getModeName(session, values.get(members.mode), supportedModes);
      return { ...state, details: { mode } };
    },
  };
}
