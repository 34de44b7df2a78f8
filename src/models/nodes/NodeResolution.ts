import type { NodeId } from '@/opcua/builtInTypes';

export interface ResolvedNode {
  state: 'resolved';
  /** Valid only in the session that resolved it. */
  nodeId: NodeId;
}

export type UnresolvedNode =
  /** The stored NodeId and browse path disagree. `pathNodeId` is the node now at that path. */
  | { state: 'conflict'; pathNodeId: NodeId | null }
  /** The server has neither the stored NodeId nor the browse path. */
  | { state: 'missing' };

/** What a `StoredNode` addresses in one session. */
export type NodeResolution = ResolvedNode | UnresolvedNode;
