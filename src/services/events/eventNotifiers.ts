import type { ServerSession } from '@/models/connection/ServerSession';
import type { Server } from '@/models/records/server';
import type { NodeId } from '@/opcua/builtInTypes';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { readAttributes } from '@/services/nodes/readAttributes';
import { resolveStoredNodes } from '@/services/nodes/resolveStoredNodes';

/** A bit of the EventNotifier attribute (OPC 10000-3 §8.59). */
const SUBSCRIBE_TO_EVENTS_BIT = 0x01;

/** Returns `null` when the notifier that the user chose does not resolve in `session`. */
export async function resolveNotifier(
  session: ServerSession,
  { eventNotifier, namespaceUris }: Server,
): Promise<NodeId | null> {
  if (!eventNotifier) return NodeIds.Server;
  const [resolution] = await resolveStoredNodes(session, namespaceUris, [eventNotifier]);
  return resolution?.state === 'resolved' ? resolution.nodeId : null;
}

/**
 * Some servers accept a subscription to any object and then send nothing. An unreadable attribute
 * gives true, which leaves the decision to the subscription.
 */
export async function canReportEvents({ client }: ServerSession, nodeId: NodeId): Promise<boolean> {
  const [attributes] = await readAttributes(client, [nodeId], ['EventNotifier']);
  const value = attributes?.EventNotifier.value;
  return typeof value !== 'number' || (value & SUBSCRIBE_TO_EVENTS_BIT) !== 0;
}
