import { useEffect, useState } from 'react';

import { NodeTree } from '@/services/nodes/NodeTree';

import { useServerSession } from './useServerSession';

/** Connects the server, and returns its address space, which is loaded again in each session. */
export function useNodeTree(serverId: string): NodeTree {
  const session = useServerSession(serverId);
  const [tree] = useState(() => new NodeTree());
  useEffect(() => {
    if (session) void tree.loadTree(session);
  }, [tree, session]);
  return tree;
}
