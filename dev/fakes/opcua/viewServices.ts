import type { NodeId } from '@/opcua/builtInTypes';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import type {
  BrowseItem,
  BrowseOutcome,
  BrowsePathItem,
  BrowsePathOutcome,
} from '@/opcua/serviceTypes';

import type { FakeAddressSpace } from './FakeAddressSpace';

/** OPC 10000-3 §7.1. */
const REFERENCE_SUPERTYPES: Record<NodeId, NodeId> = {
  [NodeIds.HierarchicalReferences]: NodeIds.References,
  [NodeIds.Organizes]: NodeIds.HierarchicalReferences,
  [NodeIds.HasEventSource]: NodeIds.HierarchicalReferences,
  [NodeIds.HasNotifier]: NodeIds.HasEventSource,
  [NodeIds.HasChild]: NodeIds.HierarchicalReferences,
  [NodeIds.HasSubtype]: NodeIds.HasChild,
  [NodeIds.Aggregates]: NodeIds.HasChild,
  [NodeIds.HasProperty]: NodeIds.Aggregates,
  [NodeIds.HasComponent]: NodeIds.Aggregates,
  [NodeIds.HasAddIn]: NodeIds.HasComponent,
  [NodeIds.NonHierarchicalReferences]: NodeIds.References,
  [NodeIds.HasTypeDefinition]: NodeIds.NonHierarchicalReferences,
  [NodeIds.HasEncoding]: NodeIds.NonHierarchicalReferences,
};

function isSubtypeOf(typeId: NodeId | undefined, supertypeId: NodeId): boolean {
  if (typeId === undefined) return false;
  return typeId === supertypeId || isSubtypeOf(REFERENCE_SUPERTYPES[typeId], supertypeId);
}

export function browseNode(addressSpace: FakeAddressSpace, item: BrowseItem): BrowseOutcome {
  const { referenceTypeId = NodeIds.HierarchicalReferences, isInverse = false } = item;
  const node = addressSpace.findServerNode(item.nodeId);
  if (!node) return { statusCode: StatusCodes.BadNodeIdUnknown, references: [] };

  const { namespaces } = addressSpace;
  const references = node.references
    .filter((reference) => reference.isInverse === isInverse)
    .filter((reference) => isSubtypeOf(reference.referenceTypeId, referenceTypeId))
    .map(({ target, ...reference }) => ({
      referenceTypeId: reference.referenceTypeId,
      nodeId: namespaces.toServerNodeId(target.nodeId),
      browseName: namespaces.toServerName(target.browseName),
      displayName: target.browseName.name,
      nodeClass: target.nodeClass,
      typeDefinitionId:
        target.typeDefinitionId && namespaces.toServerNodeId(target.typeDefinitionId),
    }));
  return { statusCode: StatusCodes.Good, references };
}

export function translateBrowsePath(
  addressSpace: FakeAddressSpace,
  { startingNodeId, browseNames }: BrowsePathItem,
): BrowsePathOutcome {
  if (!addressSpace.findServerNode(startingNodeId)) {
    return { statusCode: StatusCodes.BadNodeIdUnknown, targetIds: [] };
  }
  if (browseNames.length === 0) return { statusCode: StatusCodes.BadNothingToDo, targetIds: [] };

  let targetIds = [startingNodeId];
  for (const { namespaceIndex, name } of browseNames) {
    const matches = targetIds
      .flatMap((nodeId) => browseNode(addressSpace, { nodeId }).references)
      .filter(
        ({ browseName }) =>
          browseName.namespaceIndex === namespaceIndex && browseName.name === name,
      );
    targetIds = [...new Set(matches.map(({ nodeId }) => nodeId))];
  }
  const statusCode = targetIds.length > 0 ? StatusCodes.Good : StatusCodes.BadNoMatch;
  return { statusCode, targetIds };
}
