import { useEffect, useState } from 'react';

import type { ServerSession } from '@/models/connection/ServerSession';
import { describeRequestError } from '@/models/describeRequestError';
import type { BrowsedNode } from '@/models/nodes/BrowsedNode';
import { createNodeChoice, type NodeChoice } from '@/models/nodes/NodeChoice';
import type { NodeId } from '@/opcua/builtInTypes';
import { locateNodeChoice } from '@/services/nodes/nodeChoices';

export interface NodeChoiceState {
  choice: NodeChoice | null;
  /** Whether the initial node has been neither found nor replaced yet. */
  isLocating: boolean;
  /** Why the initial node was not found in the present session. */
  errorMessage: string | null;
  chooseNode(node: BrowsedNode, session: ServerSession): void;
}

/** Holds the node that a screen works on, starting with the node that its route names. */
export function useNodeChoice(
  session: ServerSession | null,
  initialNodeId: NodeId | undefined,
  initialParentId?: NodeId,
): NodeChoiceState {
  const [choice, setChoice] = useState<NodeChoice | null>(null);
  const [failure, setFailure] = useState<{ session: ServerSession; cause: string } | null>(null);
  const errorMessage = failure && failure.session === session ? failure.cause : null;
  const isLocating = initialNodeId !== undefined && choice === null && errorMessage === null;

  useEffect(() => {
    if (!session || !isLocating) return undefined;
    let isCurrent = true;
    locateNodeChoice(session, initialNodeId, initialParentId).then(
      (initialChoice) => isCurrent && setChoice(initialChoice),
      (error: unknown) => isCurrent && setFailure({ session, cause: describeRequestError(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [session, isLocating, initialNodeId, initialParentId]);

  return {
    choice,
    isLocating,
    errorMessage,
    chooseNode: (node, nodeSession) => setChoice(createNodeChoice(node, nodeSession)),
  };
}
