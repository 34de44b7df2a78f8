import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServerSession } from '@/models/connection/ServerSession';
import type { CompanionSpec } from '@/models/dashboards/companionSpecs';
import type { TreeContent } from '@/models/nodes/treeRows';
import type { VariableAttributes } from '@/models/nodes/variableDetails';
import type { NodeId } from '@/opcua/builtInTypes';

export interface NodeTreeState extends TreeContent {
  /** The session that the loaded nodes belong to. It may have ended. */
  session: ServerSession | null;
  selectedKeys: ReadonlySet<string>;
  attributesByNodeId: ReadonlyMap<NodeId, VariableAttributes | undefined>;
  specsByNodeId: ReadonlyMap<NodeId, CompanionSpec[]>;
}

export function createNodeTreeStore(): StoreApi<NodeTreeState> {
  return createStore<NodeTreeState>(() => ({
    session: null,
    branches: new Map(),
    expandedKeys: new Set(),
    selectedKeys: new Set(),
    attributesByNodeId: new Map(),
    specsByNodeId: new Map(),
  }));
}
