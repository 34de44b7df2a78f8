import { base64 } from '@scure/base';

import { clamp } from '@/lib/clamp';

import { BuiltInType, type LocalizedText, type NodeId, type Variant } from '../../builtInTypes';
import { MIN_DATE_TIME_MS } from '../../encoding/dateTime';
import { NodeIds } from '../../generated/NodeIds';
import type { SimpleAttributeOperand } from '../../generated/types';
import { isNullNodeId } from '../../nodeId';
import { AttributeId, type ConditionState, type ServerEvent } from '../../serviceTypes';

const MIN_SEVERITY = 1;
const MAX_SEVERITY = 1_000;

/** With BaseEventType, the server evaluates the path on any event type (OPC 10000-4 §7.22.3). */
function createSelectClause(path: string): SimpleAttributeOperand {
  return {
    typeDefinitionId: NodeIds.BaseEventType,
    browsePath: path.split('/').map((name) => ({ namespaceIndex: 0, name })),
    attributeId: AttributeId.Value,
    indexRange: null,
  };
}

/** The fields of every event, in the order in which `createServerEvent` reads them. */
export const BASE_SELECT_CLAUSES = [
  'EventId',
  'EventType',
  'Time',
  'SourceName',
  'Message',
  'Severity',
].map(createSelectClause);

/** The further fields of a condition, in the order in which `createConditionState` reads them. */
export const CONDITION_SELECT_CLAUSES: SimpleAttributeOperand[] = [
  // ConditionId is not a named field but the NodeId of the condition (OPC 10000-9 §5.5.2).
  {
    typeDefinitionId: NodeIds.ConditionType,
    browsePath: [],
    attributeId: AttributeId.NodeId,
    indexRange: null,
  },
  ...[
    'BranchId',
    'ConditionName',
    'Retain',
    'ActiveState/Id',
    'AckedState/Id',
    'ConfirmedState/Id',
    'Comment',
  ].map(createSelectClause),
];

/**
 * A field that the event lacks is null or a StatusCode, so each is checked for its type. An event
 * without a time gets `publishTimeMs`.
 */
export function createServerEvent(fields: Variant[], publishTimeMs: number): ServerEvent {
  const [eventId, eventType, time, sourceName, message, severity, ...conditionFields] = fields;
  return {
    eventId: getBase64(eventId),
    eventTypeId: getNodeId(eventType) ?? NodeIds.BaseEventType,
    timeMs: getTimeMs(time) ?? publishTimeMs,
    sourceName: getText(sourceName) ?? '',
    message: getText(message) ?? '',
    severity: getSeverity(severity),
    condition: createConditionState(conditionFields),
  };
}

function createConditionState(fields: Variant[]): ConditionState | null {
  const [nodeId, branchId, conditionName, retain, active, acked, confirmed, comment] = fields;
  const conditionId = getNodeId(nodeId);
  if (conditionId === null) return null;
  return {
    conditionId,
    branchId: getNodeId(branchId),
    conditionName: getText(conditionName),
    retain: getBoolean(retain) ?? false,
    active: getBoolean(active),
    acked: getBoolean(acked),
    confirmed: getBoolean(confirmed),
    comment: getText(comment),
  };
}

function getBase64(field: Variant | undefined): string {
  if (field?.builtInType !== BuiltInType.ByteString || !ArrayBuffer.isView(field.value)) return '';
  return base64.encode(field.value as Uint8Array);
}

function getNodeId(field: Variant | undefined): NodeId | null {
  if (field?.builtInType !== BuiltInType.NodeId || typeof field.value !== 'string') return null;
  return isNullNodeId(field.value) ? null : field.value;
}

function getTimeMs(field: Variant | undefined): number | null {
  if (field?.builtInType !== BuiltInType.DateTime || typeof field.value !== 'number') return null;
  return field.value === MIN_DATE_TIME_MS ? null : field.value;
}

function getText(field: Variant | undefined): string | null {
  if (field?.builtInType === BuiltInType.LocalizedText) {
    return (field.value as LocalizedText).text || null;
  }
  return typeof field?.value === 'string' ? field.value : null;
}

function getSeverity(field: Variant | undefined): number {
  if (field?.builtInType === BuiltInType.StatusCode || typeof field?.value !== 'number') {
    return MIN_SEVERITY;
  }
  return clamp(field.value, MIN_SEVERITY, MAX_SEVERITY);
}

function getBoolean(field: Variant | undefined): boolean | null {
  return typeof field?.value === 'boolean' ? field.value : null;
}
