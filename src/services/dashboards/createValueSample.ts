import { findFieldNode, type ValuePath } from '@/models/dashboards/valuePath';
import type { ResolvedTagLink } from '@/models/tags/tagReading';
import type { DataValue } from '@/opcua/builtInTypes';
import { isBadStatus } from '@/opcua/statusCodes';
import type { NodeSample } from '@/stores/nodeWidgetStore';

/** Selects the scalar at `valuePath` and names an enumeration value. Returns `null` if none is there. */
export async function createValueSample(
  { session, details: { dataType } }: ResolvedTagLink,
  dataValue: DataValue,
  valuePath: ValuePath = [],
): Promise<NodeSample | null> {
  if (isBadStatus(dataValue.statusCode)) return { dataValue };
  if (valuePath.length === 0) {
    const enumValue = dataType.enumValues?.find(({ value }) => value === dataValue.value);
    return { dataValue, valueName: enumValue?.name };
  }
  const tree = await session.dataTypes.decodeValue(dataValue, dataType.dataTypeId);
  const node = findFieldNode(tree, valuePath);
  if (node?.kind !== 'scalar') return null;
  return {
    dataValue: { ...dataValue, builtInType: node.builtInType, value: node.value },
    valueName: node.enumName ?? undefined,
  };
}
