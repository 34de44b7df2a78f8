import type { NodeId, StatusCode } from '@/opcua/builtInTypes';
import { ServiceError } from '@/opcua/errors';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import type {
  ConditionAction,
  ConditionState,
  EventSubscriptionListener,
  ServerEvent,
} from '@/opcua/serviceTypes';

import type { FakeAddressSpace } from './FakeAddressSpace';
import type { AlarmDefinition, PlainEvent } from '../../simulator/model/alarms';
import { LineNodeIds, splitLineNodeId } from '../../simulator/model/nodeIds';

const SYSTEM_EVENT_TYPE_ID = 'i=2130';

type AlarmState = Pick<ConditionState, 'active' | 'acked' | 'confirmed' | 'comment'>;

interface Alarm {
  definition: AlarmDefinition;
  lastEvent: ServerEvent & { condition: ConditionState };
}

interface Subscription {
  notifierId: NodeId;
  listener: EventSubscriptionListener;
}

/** The Server object and the line report every event, and a machine reports its own. */
function isReportedBy(notifierId: NodeId, sourceId: NodeId): boolean {
  return [NodeIds.Server, LineNodeIds.line, sourceId].includes(notifierId);
}

function getSourceId({ conditionId }: AlarmDefinition): NodeId {
  return splitLineNodeId(conditionId).parentId;
}

/** The fake server's alarms, events and event subscriptions. */
export class FakeEventSource {
  readonly subscriptions = new Set<Subscription>();
  private readonly alarms = new Map<NodeId, Alarm>();
  private eventCount = 0;

  constructor(private readonly addressSpace: FakeAddressSpace) {}

  /** Repeats the retained conditions, and returns a function that ends the subscription. */
  subscribe(serverNotifierId: NodeId, listener: EventSubscriptionListener): () => void {
    const notifier = this.addressSpace.findServerNode(serverNotifierId);
    if (!notifier?.isNotifier) {
      const statusCode = notifier ? StatusCodes.BadNotReadable : StatusCodes.BadNodeIdUnknown;
      throw new ServiceError(statusCode, `notifierId ${serverNotifierId} is not an event notifier`);
    }
    const subscription = { notifierId: notifier.nodeId, listener };
    this.subscriptions.add(subscription);
    this.refreshConditions(subscription);
    return () => this.subscriptions.delete(subscription);
  }

  emitEvents(events: PlainEvent[]): void {
    this.publishEvents(
      LineNodeIds.line,
      events.map((event) => this.createEvent(SYSTEM_EVENT_TYPE_ID, event)),
    );
  }

  raiseAlarm(definition: AlarmDefinition): void {
    const confirmed = definition.hasConfirmedState ? false : null;
    this.updateAlarm(definition, { active: true, acked: false, confirmed, comment: null });
  }

  clearAlarm(definition: AlarmDefinition): void {
    const condition = this.alarms.get(definition.conditionId)?.lastEvent.condition;
    if (condition?.active) this.updateAlarm(definition, { ...condition, active: false });
  }

  /** Acknowledges or confirms (OPC 10000-9 §5.7.3, §5.7.4). */
  applyAction(stateName: 'acked' | 'confirmed', action: ConditionAction): StatusCode {
    const alarm = this.alarms.get(this.addressSpace.namespaces.toModelNodeId(action.conditionId));
    if (alarm?.lastEvent.eventId !== action.eventId) return StatusCodes.BadEventIdUnknown;
    const { condition } = alarm.lastEvent;
    if (condition[stateName] === null) return StatusCodes.BadMethodInvalid;
    if (condition[stateName]) {
      return stateName === 'acked'
        ? StatusCodes.BadConditionBranchAlreadyAcked
        : StatusCodes.BadConditionBranchAlreadyConfirmed;
    }
    const comment = action.comment || condition.comment;
    this.updateAlarm(alarm.definition, { ...condition, [stateName]: true, comment });
    return StatusCodes.Good;
  }

  private updateAlarm(definition: AlarmDefinition, state: AlarmState): void {
    const condition = {
      ...state,
      conditionId: this.addressSpace.namespaces.toServerNodeId(definition.conditionId),
      branchId: null,
      conditionName: splitLineNodeId(definition.conditionId).browseName,
      retain: state.active === true || state.acked === false || state.confirmed === false,
    };
    const lastEvent = { ...this.createEvent(NodeIds.AlarmConditionType, definition), condition };
    this.alarms.set(definition.conditionId, { definition, lastEvent });
    this.publishEvents(getSourceId(definition), [lastEvent]);
  }

  private refreshConditions({ notifierId, listener }: Subscription): void {
    const retainedEvents = [...this.alarms.values()]
      .filter(({ definition }) => isReportedBy(notifierId, getSourceId(definition)))
      .map(({ lastEvent }) => lastEvent)
      .filter(({ condition }) => condition.retain);
    listener.onRefreshStart();
    if (retainedEvents.length > 0) listener.onEvents(retainedEvents);
    listener.onRefreshEnd();
  }

  private createEvent(eventTypeId: NodeId, event: PlainEvent): ServerEvent {
    const { sourceName, message, severity } = event;
    const eventId = btoa(`event ${++this.eventCount}`);
    const timeMs = Date.now();
    return { eventId, eventTypeId, timeMs, sourceName, message, severity, condition: null };
  }

  private publishEvents(sourceId: NodeId, events: ServerEvent[]): void {
    for (const { notifierId, listener } of this.subscriptions) {
      if (isReportedBy(notifierId, sourceId)) listener.onEvents(events);
    }
  }
}
