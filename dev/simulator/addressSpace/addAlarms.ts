import { DataType, StatusCodes, type UAAlarmConditionEx } from 'node-opcua';

import type { LineAddressSpace } from './LineAddressSpace';
import { toVariant } from './variants';
import {
  type AlarmDefinition,
  type AlarmName,
  createNumberedEvents,
  LINE_ALARMS,
  type PlainEvent,
} from '../model/alarms';
import { LineNodeIds, splitLineNodeId } from '../model/nodeIds';
import type { LineControls } from '../simulatorTypes';

type AlarmControls = Pick<LineControls, 'raiseAlarm' | 'clearAlarm' | 'emitEvent' | 'emitEvents'>;

function addAlarm(line: LineAddressSpace, definition: AlarmDefinition): void {
  const { parentId, browseName } = splitLineNodeId(definition.conditionId);
  const machine = line.getNode(parentId);
  const alarm = line.getNamespace('line').instantiateAlarmCondition('AlarmConditionType', {
    nodeId: line.resolveNodeId(definition.conditionId),
    browseName,
    conditionName: browseName,
    conditionSource: machine,
    inputNode: line.resolveNodeId('i=0'),
    optionals: definition.hasConfirmedState ? ['ConfirmedState', 'Confirm'] : [],
  });
  line.setValue(alarm.sourceName, definition.sourceName);

  // node-opcua clears Retain after these two methods, even while the alarm is active.
  function restoreRetain(): void {
    const branch = alarm.currentBranch();
    if (branch.getRetain() || !branch.getActiveState()) return;
    branch.setRetain(true);
    alarm.raiseNewBranchState(branch);
  }
  alarm.on('acknowledged', restoreRetain);
  alarm.on('confirmed', restoreRetain);
}

export function addAlarms(line: LineAddressSpace): AlarmControls {
  line.addressSpace.installAlarmsAndConditionsService();
  Object.values(LINE_ALARMS).forEach((definition) => addAlarm(line, definition));

  function setAlarmActive(alarmName: AlarmName, isActive: boolean): void {
    const { conditionId, message, severity, hasConfirmedState } = LINE_ALARMS[alarmName];
    const alarm = line.getNode<UAAlarmConditionEx>(conditionId);
    const branch = alarm.currentBranch();
    if (!isActive && !branch.getActiveState()) return;
    branch.setActiveState(isActive);
    if (isActive) {
      branch.setAckedState(false);
      branch.setComment('');
      if (hasConfirmedState) branch.setConfirmedState(false);
    }
    const isUnconfirmed = hasConfirmedState && !branch.getConfirmedState();
    const retain = isActive || !branch.getAckedState() || isUnconfirmed;
    alarm.raiseNewCondition({ message, severity, retain, quality: StatusCodes.Good });
  }

  function emitEvent({ sourceName, message, severity }: PlainEvent): void {
    line.getNode(LineNodeIds.line).raiseEvent('SystemEventType', {
      sourceName: toVariant(DataType.String, sourceName),
      message: toVariant(DataType.LocalizedText, message),
      severity: toVariant(DataType.UInt16, severity),
    });
  }

  return {
    raiseAlarm: (alarmName) => setAlarmActive(alarmName, true),
    clearAlarm: (alarmName) => setAlarmActive(alarmName, false),
    emitEvent,
    emitEvents: (eventCount) => createNumberedEvents(eventCount).forEach(emitEvent),
  };
}
