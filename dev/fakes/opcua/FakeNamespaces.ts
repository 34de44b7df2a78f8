import type { NodeId, QualifiedName } from '@/opcua/builtInTypes';
import { getNamespaceIndex, replaceNamespaceIndex } from '@/opcua/nodeId';

import { EXTRA_NAMESPACE_URI, NamespaceUris } from '../../simulator/model/nodeIds';

const MODEL_URIS: string[] = Object.values(NamespaceUris);
const UNKNOWN_NAMESPACE_INDEX = 0xffff;

export function getModelNamespaceIndex(namespaceName: keyof typeof NamespaceUris): number {
  return MODEL_URIS.indexOf(NamespaceUris[namespaceName]);
}

/** Maps between the fixed indexes of the stored nodes and the indexes that clients see. */
export class FakeNamespaces {
  /** The NamespaceArray. Any order is valid while index 0 stays the standard namespace. */
  uris = [...MODEL_URIS];

  insertNamespace(): void {
    this.uris.splice(2, 0, EXTRA_NAMESPACE_URI);
  }

  toServerNodeId(modelNodeId: NodeId): NodeId {
    const serverIndex = mapIndex(getNamespaceIndex(modelNodeId), MODEL_URIS, this.uris);
    return replaceNamespaceIndex(modelNodeId, serverIndex);
  }

  toModelNodeId(serverNodeId: NodeId): NodeId {
    const modelIndex = mapIndex(getNamespaceIndex(serverNodeId), this.uris, MODEL_URIS);
    return replaceNamespaceIndex(serverNodeId, modelIndex);
  }

  toServerName({ namespaceIndex, name }: QualifiedName): QualifiedName {
    return { namespaceIndex: mapIndex(namespaceIndex, MODEL_URIS, this.uris), name };
  }
}

function mapIndex(sourceIndex: number, sourceUris: string[], targetUris: string[]): number {
  const targetIndex = targetUris.indexOf(sourceUris[sourceIndex] ?? '');
  return targetIndex < 0 ? UNKNOWN_NAMESPACE_INDEX : targetIndex;
}
