import { resolveExpandedNodeId } from '@/opcua/nodeId';
import type { BrowseOutcome, Reference } from '@/opcua/serviceTypes';

/**
 * Returns one reference for each target of `outcome`. Omits a target on another server, which the
 * session cannot address.
 */
export function listLocalTargets(outcome: BrowseOutcome | undefined): Reference[] {
  const referencesById = new Map<string, Reference>();
  for (const reference of outcome?.references ?? []) {
    // The client has already replaced every namespace URI that the session knows by its index.
    const isLocal = resolveExpandedNodeId(reference.nodeId, []) !== null;
    if (isLocal) referencesById.set(reference.nodeId, reference);
  }
  return [...referencesById.values()];
}
