/**
 * The three nested state machines of OPC 30050, outermost first. `stateIds` holds numeric
 * identifiers in the PackML namespace; `parentState` is the state that activates the next machine.
 */
export const PACKML_STATE_MACHINES = [
  {
    browseName: 'BaseStateMachine',
    typeId: 3,
    typeName: 'PackMLBaseStateMachineType',
    stateIds: { Aborting: 61, Aborted: 62 },
    parentState: { name: 'Cleared', id: 71 },
  },
  {
    browseName: 'MachineState',
    typeId: 2,
    typeName: 'PackMLMachineStateMachineType',
    stateIds: { Clearing: 55, Stopped: 53, Stopping: 54 },
    parentState: { name: 'Running', id: 75 },
  },
  {
    browseName: 'ExecuteState',
    typeId: 1,
    typeName: 'PackMLExecuteStateMachineType',
    stateIds: {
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
    parentState: null,
  },
] as const;

type KeysOfUnion<Union> = Union extends unknown ? keyof Union : never;
export type PackMlStateName = KeysOfUnion<(typeof PACKML_STATE_MACHINES)[number]['stateIds']>;

interface CurrentState {
  name: string;
  id: number;
}

/** Returns the current state of each active machine, outermost first. The others are inactive. */
export function getActiveStates(stateName: PackMlStateName): CurrentState[] {
  const parentStates: CurrentState[] = [];
  for (const machine of PACKML_STATE_MACHINES) {
    const stateIds: Partial<Record<PackMlStateName, number>> = machine.stateIds;
    const id = stateIds[stateName];
    if (id !== undefined) return [...parentStates, { name: stateName, id }];
    if (machine.parentState) parentStates.push(machine.parentState);
  }
  throw new Error(`stateName ${stateName} is not a PackML state`);
}
