import type { DataValue, NodeId } from '@/opcua/builtInTypes';
import type { OpcUaServices } from '@/opcua/OpcUaClient';
import { AttributeId } from '@/opcua/serviceTypes';

type AttributeName = keyof typeof AttributeId;

/** Reads the same attributes of all `nodeIds` in one call, and returns one record for each node. */
export async function readAttributes<Name extends AttributeName>(
  client: OpcUaServices,
  nodeIds: readonly NodeId[],
  attributeNames: readonly Name[],
): Promise<Record<Name, DataValue>[]> {
  if (nodeIds.length === 0) return [];
  const values = await client.read(
    nodeIds.flatMap((nodeId) =>
      attributeNames.map((name) => ({ nodeId, attributeId: AttributeId[name] })),
    ),
  );
  return nodeIds.map((_, nodeIndex) => {
    const offset = nodeIndex * attributeNames.length;
    const entries = attributeNames.map((name, index) => [name, values[offset + index]]);
    return Object.fromEntries(entries) as Record<Name, DataValue>;
  });
}

export async function readValues(
  client: OpcUaServices,
  nodeIds: readonly NodeId[],
): Promise<DataValue[]> {
  if (nodeIds.length === 0) return [];
  return client.read(nodeIds.map((nodeId) => ({ nodeId, attributeId: AttributeId.Value })));
}

export async function readValue(client: OpcUaServices, nodeId: NodeId): Promise<DataValue> {
  const [dataValue] = await readValues(client, [nodeId]);
  return dataValue as DataValue;
}
