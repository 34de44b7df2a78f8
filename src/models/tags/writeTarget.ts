import type { ServerSession } from '@/models/connection/ServerSession';
import { hasWriteAccess, isWriteDeniedToUser } from '@/models/nodes/variableDetails';
import { isEditableType, type ValueType } from '@/models/values/parseValue';
import { BuiltInType, type DataValue, getBuiltInTypeName } from '@/opcua/builtInTypes';

import type { ResolvedTagLink, TagReading } from './tagReading';

const UNVERIFIED_REASON = 'The server has not confirmed this tag yet.';

/** How a tag is written. For an array, `valueType` is the type of one element. */
export interface WriteTarget {
  isWritable: true;
  link: ResolvedTagLink;
  valueType: ValueType;
  isArray: boolean;
}

interface WriteRestriction {
  isWritable: false;
  /** Text for users. */
  reason: string;
}

/**
 * The declared type, unless the value shows that it does not fix the encoding: an abstract type
 * takes the type of its current value, and a Byte array may be a ByteString (OPC 10000-4 §5.11.4).
 */
function getValueType(declaredType: ValueType, dataValue: DataValue | null): ValueType {
  const { builtInType } = declaredType;
  const currentType = dataValue?.builtInType ?? BuiltInType.Null;
  const isAbstract = builtInType === null || builtInType === BuiltInType.Variant;
  const isByteArray = builtInType === BuiltInType.Byte && currentType === BuiltInType.ByteString;
  return (isAbstract && currentType !== BuiltInType.Null) || isByteArray
    ? { ...declaredType, name: getBuiltInTypeName(currentType), builtInType: currentType }
    : declaredType;
}

function restrictWrite(reason: string): WriteRestriction {
  return { isWritable: false, reason };
}

/** Decides from the attributes read in the current `session`, never from the stored `writable` marker. */
export function getWriteTarget(
  reading: TagReading | undefined,
  session: ServerSession | null,
): WriteTarget | WriteRestriction {
  if (!session) return restrictWrite('The server is not connected.');
  if (!reading) return restrictWrite(UNVERIFIED_REASON);
  const { link, dataValue } = reading;
  if (link.state !== 'resolved') return restrictWrite('Re-link the tag before you write to it.');
  if (link.session !== session) return restrictWrite(UNVERIFIED_REASON);
  const { details } = link;
  if (isWriteDeniedToUser(details)) return restrictWrite('This user may not write this tag.');
  if (!hasWriteAccess(details)) return restrictWrite('This tag is read-only.');
  if (details.valueRank > 1 || dataValue?.arrayDimensions) {
    return restrictWrite('The app cannot write arrays with more than one dimension.');
  }
  const valueType = getValueType(details.dataType, dataValue);
  if (!isEditableType(valueType)) {
    return restrictWrite(`The app cannot write values of type ${valueType.name}.`);
  }
  const currentValue = dataValue?.value ?? null;
  const isArray = currentValue === null ? details.valueRank >= 0 : Array.isArray(currentValue);
  return { isWritable: true, link, valueType, isArray };
}
