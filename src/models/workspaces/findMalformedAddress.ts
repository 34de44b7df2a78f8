import { parseBrokerUrl, parseUdpAddress } from '@/models/pubsub/sourceAddress';
import type { StoredNode } from '@/models/records/common';
import type { Widget } from '@/models/records/dashboard';
import type { PubSubSource } from '@/models/records/pubSub';
import type { Server } from '@/models/records/server';
import type { WorkspaceDocument } from '@/models/records/workspace';
import { BinaryReader } from '@/opcua/encoding/BinaryReader';
import { BinaryWriter } from '@/opcua/encoding/BinaryWriter';
import { decodeNodeId, encodeNodeId } from '@/opcua/encoding/nodeIdCodec';
import { parseEndpointUrl } from '@/opcua/endpointUrl';

const STORED_BROWSE_NAME_PATTERN = /^\d+:/;

function tryParse<Value>(parseValue: () => Value): Value | null {
  try {
    return parseValue();
  } catch {
    return null;
  }
}

/** Returns the NodeId that a server would receive for `nodeId`, such as `i=16` for `i=0x10`. */
function roundTripNodeId(nodeId: string): string {
  const writer = new BinaryWriter();
  encodeNodeId(writer, nodeId);
  return decodeNodeId(new BinaryReader(writer.toBytes()));
}

function listNodeFaults({ nodeId, browsePath }: StoredNode, nodePath: string): string[] {
  if (tryParse(() => roundTripNodeId(nodeId)) !== nodeId) return [`${nodePath}.nodeId`];
  return (browsePath ?? []).flatMap((browseName, index) =>
    STORED_BROWSE_NAME_PATTERN.test(browseName) ? [] : `${nodePath}.browsePath[${index}]`,
  );
}

function listServerFaults({ endpointUrl, eventNotifier }: Server, index: number): string[] {
  if (!tryParse(() => parseEndpointUrl(endpointUrl))) return [`servers[${index}].endpointUrl`];
  return eventNotifier ? listNodeFaults(eventNotifier, `servers[${index}].eventNotifier`) : [];
}

function listSourceFaults(source: PubSubSource, index: number): string[] {
  if (source.transport === 'mqtt') {
    const brokerUrl = tryParse(() => parseBrokerUrl(source.brokerUrl, source.tls));
    return brokerUrl ? [] : [`sources[${index}].brokerUrl`];
  }
  const address = tryParse(() => parseUdpAddress(source.address, source.port).address);
  return address === source.address ? [] : [`sources[${index}].address`];
}

function listWidgetFaults({ binding }: Widget, index: number): string[] {
  return binding?.kind === 'node' ? listNodeFaults(binding, `widgets[${index}].binding`) : [];
}

/**
 * Returns the path of the first malformed URL, IP address, NodeId or browse name, such as
 * `tags[3].nodeId`. The record schemas accept any text there, so that stored data always opens.
 */
export function findMalformedAddress(document: WorkspaceDocument): string | undefined {
  return [
    ...document.servers.flatMap(listServerFaults),
    ...document.tags.flatMap((tag, index) => listNodeFaults(tag, `tags[${index}]`)),
    ...document.sources.flatMap(listSourceFaults),
    ...document.widgets.flatMap(listWidgetFaults),
  ][0];
}
