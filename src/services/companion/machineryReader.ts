import { millisecondsInHour } from 'date-fns/constants';

import type { ServerSession } from '@/models/connection/ServerSession';
import { BuiltInType, type DataValue, type NodeId } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { isBadStatus } from '@/opcua/statusCodes';

import { findMembers } from './findNodes';
import { formatDetail } from './formatDetail';
import type { MachineReader } from './MachineReader';
import { getBuildingBlockPaths, getStateMachinePaths } from './machineryPaths';
import { findStateMachine, type StateTable } from './StateMachine';

const ITEM_STATE_PATHS = getStateMachinePaths('machinery:MachineryItemState');
const ITEM_STATES: StateTable = {
  namespaceName: 'machinery',
  stateIds: {
    'Out of service': 5004,
    'Not available': 5005,
    Executing: 5006,
    'Not executing': 5007,
  },
};

const OPERATION_MODE_PATHS = getStateMachinePaths('machinery:MachineryOperationMode');
const OPERATION_MODES: StateTable = {
  namespaceName: 'machinery',
  stateIds: { None: 5024, Maintenance: 5025, Processing: 5026, Setup: 5027 },
};

const MEMBER_PATHS = {
  model: getBuildingBlockPaths('di:Identification', 'di:Model'),
  manufacturer: getBuildingBlockPaths('di:Identification', 'di:Manufacturer'),
  serialNumber: getBuildingBlockPaths('di:Identification', 'di:SerialNumber'),
  yearOfConstruction: getBuildingBlockPaths('di:Identification', 'machinery:YearOfConstruction'),
  location: getBuildingBlockPaths('di:Identification', 'machinery:Location'),
  operationDuration: getBuildingBlockPaths('di:OperationCounters', 'di:OperationDuration'),
};

/** The value of a machine without the optional MachineryItemState. */
const ABSENT_STATE_VALUE: DataValue = {
  builtInType: BuiltInType.Null,
  value: null,
  statusCode: StatusCodes.Good,
  sourceTimestampMs: null,
  serverTimestampMs: null,
};

function formatHours(duration: DataValue | undefined): string | undefined {
  if (typeof duration?.value !== 'number' || isBadStatus(duration.statusCode)) return undefined;
  return `${Math.floor(duration.value / millisecondsInHour)} h`;
}

export async function createMachineryReader(
  session: ServerSession,
  objectId: NodeId,
): Promise<MachineReader> {
  const [members, itemState, operationMode] = await Promise.all([
    findMembers(session, objectId, MEMBER_PATHS),
    findStateMachine(session, objectId, ITEM_STATE_PATHS, ITEM_STATES),
    findStateMachine(session, objectId, OPERATION_MODE_PATHS, OPERATION_MODES),
  ]);
  const stateNodeIds = [itemState, operationMode].flatMap((machine) => machine?.nodeIds ?? []);

  return {
    nodeIds: [...stateNodeIds, ...Object.values(members)],
    async createSample(values) {
      const state = await itemState?.createSample(values);
      const mode = await operationMode?.createSample(values);
      const details = {
        mode: mode?.valueName,
        model: formatDetail(values.get(members.model)),
        manufacturer: formatDetail(values.get(members.manufacturer)),
        serialNumber: formatDetail(values.get(members.serialNumber)),
        yearOfConstruction: formatDetail(values.get(members.yearOfConstruction)),
        location: formatDetail(values.get(members.location)),
        operatingTime: formatHours(values.get(members.operationDuration)),
      };
      return { dataValue: ABSENT_STATE_VALUE, ...state, details };
    },
  };
}
