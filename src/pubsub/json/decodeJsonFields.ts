import { BuiltInType, type BuiltInTypeId, type DataValue } from '@/opcua/builtInTypes';
import { DecodingError } from '@/opcua/encoding/DecodingError';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { createStatusValue } from '../fieldValues';
import type { DataSetField, DataSetLayout } from '../messages';
import { decodeJsonValue, isPlainStructure } from './jsonValues';
import type { JsonObject } from './parseJsonPayload';

/** Longer names are not prefixed to members, since each member would repeat them. */
const MAX_STRUCTURE_NAME_LENGTH = 256;

const fieldIndexesByLayout = new WeakMap<DataSetLayout, Map<string, number>>();

function getFieldIndexes(layout: DataSetLayout): Map<string, number> {
  let fieldIndexes = fieldIndexesByLayout.get(layout);
  if (!fieldIndexes) {
    fieldIndexes = new Map(layout.fields.map(({ name }, index) => [name, index]));
    fieldIndexesByLayout.set(layout, fieldIndexes);
  }
  return fieldIndexes;
}

/** Confines a malformed value to its field, so that the other fields keep their alarms. */
export function decodeJsonField(json: unknown, declaredType: BuiltInTypeId | null): DataValue {
  try {
    return decodeJsonValue(json, declaredType);
  } catch (error) {
    if (error instanceof DecodingError) return createStatusValue(StatusCodes.BadDecodingError);
    throw error;
  }
}

/** Each member of a bare structure becomes a field of its own, such as `Motor.Speed`. */
export function decodeJsonFields(
  payload: JsonObject,
  layout: DataSetLayout | null,
): DataSetField[] {
  const fieldIndexes = layout && getFieldIndexes(layout);
  const fields: DataSetField[] = [];

  function appendMembers(object: JsonObject, namePrefix: string): void {
    for (const key in object) {
      const name = namePrefix + key;
      const json = object[key];
      const index = fieldIndexes?.get(name);
      const type = index === undefined ? null : (layout?.fields[index]?.builtInType ?? null);
      const mayBeStructure = type === null || type === BuiltInType.ExtensionObject;
      if (mayBeStructure && isPlainStructure(json) && name.length <= MAX_STRUCTURE_NAME_LENGTH) {
        appendMembers(json, `${name}.`);
      } else {
        fields.push({
          index: index ?? fields.length,
          name,
          dataValue: decodeJsonField(json, type),
        });
      }
    }
  }

  appendMembers(payload, '');
  return fields;
}
