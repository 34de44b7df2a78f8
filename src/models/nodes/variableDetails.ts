import { clamp } from '@/lib/clamp';
import type { DataTypeInfo } from '@/opcua/dataTypes/dataTypeInfo';
import type { Range } from '@/opcua/generated/types';

/** The bits of AccessLevel and UserAccessLevel (OPC 10000-3 §8.57). */
const AccessBit = { CurrentRead: 0x01, CurrentWrite: 0x02, HistoryRead: 0x04 } as const;

const ACCESS_LABELS = [
  [AccessBit.CurrentRead, 'Read'],
  [AccessBit.CurrentWrite, 'Write'],
  [AccessBit.HistoryRead, 'History'],
] as const;

/** Bounds the length of a type name, whatever ValueRank a server states. */
const MAX_DISPLAYED_RANK = 4;

/** Valid for one session, because UserAccessLevel depends on the session's user. */
export interface VariableAttributes {
  dataType: DataTypeInfo;
  /** The number of dimensions when positive (OPC 10000-3 §5.6.2). */
  valueRank: number;
  accessLevel: number;
  userAccessLevel: number;
}

export interface VariableDetails extends VariableAttributes {
  /** The symbol of the EngineeringUnits property. */
  unit: string | null;
  /** The EURange property: the values expected in normal operation. */
  range: Range | null;
}

function hasAccess({ accessLevel, userAccessLevel }: VariableAttributes, bit: number): boolean {
  return (accessLevel & userAccessLevel & bit) !== 0;
}

/** AccessLevel ignores the user's rights, so both attributes must allow the write. */
export function hasWriteAccess(attributes: VariableAttributes): boolean {
  return hasAccess(attributes, AccessBit.CurrentWrite);
}

/** Whether another user could write the variable. */
export function isWriteDeniedToUser(attributes: VariableAttributes): boolean {
  return (attributes.accessLevel & AccessBit.CurrentWrite) !== 0 && !hasWriteAccess(attributes);
}

/** Lists what the session's user may do, such as `Read, Write`. */
export function formatAccessLevel(attributes: VariableAttributes): string {
  const grantedEntries = ACCESS_LABELS.filter(([bit]) => hasAccess(attributes, bit));
  return grantedEntries.map(([, label]) => label).join(', ') || 'No access';
}

/** Returns the name of the DataType with one `[]` for each dimension. */
export function formatDataType({
  dataType,
  valueRank,
}: Pick<VariableAttributes, 'dataType' | 'valueRank'>): string {
  return dataType.name + '[]'.repeat(clamp(valueRank, 0, MAX_DISPLAYED_RANK));
}

export function formatRange({ low, high }: Range): string {
  return `${low} to ${high}`;
}
