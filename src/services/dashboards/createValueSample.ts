import { findFieldNode, type ValuePath } from '@/models/dashboards/valuePath';
import type { ResolvedTagLink } from '@/models/tags/tagReading';
import type { DataValue } from '@/opcua/builtInTypes';
import { getNamespaceIndex } from '@/opcua/nodeId';
import { isBadStatus } from '@/opcua/statusCodes';
import { findNamespaceIndex } from '@/services/companion/namespaces';
import type { NodeSample } from '@/stores/nodeWidgetStore';

/** Turns `MANUAL_HIGH_SPEED` into `Manual high speed`. */
function formatConstantName(name: string): string {
  return name.charAt(0) + name.slice(1).toLowerCase().replace(/_/g, ' ');
}

/** Selects the scalar at `valuePath` and names an enumeration value. Returns `null` if none is there. */
export async function createValueSample(
  { session, details: { dataType } }: ResolvedTagLink,
  dataValue: DataValue,
  valuePath: ValuePath = [],
): Promise<NodeSample | null> {
  if (isBadStatus(dataValue.statusCode)) return { dataValue };
  if (valuePath.length === 0) {
    const enumValue = dataType.enumValues?.find(({ value }) => value === dataValue.value);
    // Only the names of OPC 40010-1 are known to hold no acronym, such as a vendor's `CIP`.
    const isRoboticsType =
      getNamespaceIndex(dataType.dataTypeId) === findNamespaceIndex(session, 'robotics');
    const name = enumValue?.name;
    return { dataValue, valueName: name && isRoboticsType ? formatConstantName(name) : name };
  }
  const tree = await session.dataTypes.decodeValue(dataValue, dataType.dataTypeId);
  const node = findFieldNode(tree, valuePath);
  if (node?.kind !== 'scalar') return null;
  return {
    dataValue: { ...dataValue, builtInType: node.builtInType, value: node.value },
    valueName: node.enumName ?? undefined,
  };
}
