import type { OpcUaClient } from '@/opcua/OpcUaClient';
import { AttributeId } from '@/opcua/serviceTypes';
import { createServerSession } from '@/services/connection/createServerSession';

import { createConnectOptions } from './testClient';
import { FakeOpcUaClient } from '../../dev/fakes/FakeOpcUaClient';
import type { FakeOpcUaServer } from '../../dev/fakes/FakeOpcUaServer';
import { LineNodeIds } from '../../dev/simulator/model/nodeIds';

export async function openSession(client: OpcUaClient, endpointUrl: string) {
  const info = await client.connect(createConnectOptions(endpointUrl));
  return createServerSession('server-1', client, info, new AbortController().signal);
}

export function openFakeSession(server: FakeOpcUaServer) {
  return openSession(new FakeOpcUaClient(server), 'opc.tcp://192.168.0.1:4840');
}

/** Counts the Browse, TranslateBrowsePathsToNodeIds and Read calls so far. */
export function countRequests({ requests }: FakeOpcUaServer): number {
  return requests.browse.length + requests.translateBrowsePaths.length + requests.read.length;
}

export function countValueReads({ requests }: FakeOpcUaServer, nodeId: string): number {
  const items = requests.read.flat();
  return items.filter((item) => item.nodeId === nodeId && item.attributeId === AttributeId.Value)
    .length;
}

/** Adds Objects/Line1/Bulk with the Int16 variables `Tag0`, `Tag1`, … and returns their NodeIds. */
export function addBulkFolder({ addressSpace }: FakeOpcUaServer, tagCount: number): string[] {
  const parentId = 'ns=3;s="Bulk"';
  addressSpace.addObject({ nodeId: parentId, parentId: LineNodeIds.line, browseName: 'Bulk' });
  return Array.from({ length: tagCount }, (_, value) => {
    const options = { parentId, browseName: `Tag${value}` };
    return addressSpace.addTag(options, { typeName: 'Int16', value }).nodeId;
  });
}

/** Simulates a download that gives the NodeId of SpeedSP to another variable, and SpeedSP a new one. */
export function reassignSpeedSetpointId({ addressSpace }: FakeOpcUaServer): string {
  const { filler: parentId, speedSetpoint } = LineNodeIds;
  const tag = { typeName: 'Int16', isWritable: true } as const;
  addressSpace.removeNode(speedSetpoint);
  addressSpace.addTag(
    { nodeId: speedSetpoint, parentId, browseName: 'Stroke' },
    { ...tag, value: 77 },
  );
  const options = { nodeId: 'ns=3;i=9001', parentId, browseName: 'SpeedSP' };
  return addressSpace.addTag(options, { ...tag, value: 900 }).nodeId;
}
