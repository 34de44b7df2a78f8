import {
  type AddressSpace,
  type BaseNode,
  coerceNodeId,
  coerceStatusCode,
  type Namespace,
  NodeId,
  type UAObject,
  type UAObjectType,
  type UAVariable,
} from 'node-opcua';

import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { toVariant } from './variants';
import { LineNodeIds, NamespaceUris, splitLineNodeId } from '../model/nodeIds';
import { getCurrentValue } from '../model/tags';

const UPDATE_INTERVAL_MS = 250;

type NamespaceName = keyof typeof NamespaceUris;

/** Finds nodes in node-opcua's address space and updates the values that depend on time. */
export class LineAddressSpace {
  private readonly valueUpdaters = new Map<UAVariable, () => void>();

  constructor(readonly addressSpace: AddressSpace) {
    setInterval(() => this.valueUpdaters.forEach((update) => update()), UPDATE_INTERVAL_MS);
  }

  getNamespace(namespaceName: NamespaceName): Namespace {
    return this.addressSpace.getNamespace(NamespaceUris[namespaceName]) as Namespace;
  }

  /** Maps a NodeId of model/nodeIds.ts to this server's namespace indexes. */
  resolveNodeId(modelNodeId: string): NodeId {
    const { identifierType, value, namespace } = coerceNodeId(modelNodeId);
    const namespaceUri = Object.values(NamespaceUris)[namespace] ?? '';
    return new NodeId(identifierType, value, this.addressSpace.getNamespaceIndex(namespaceUri));
  }

  getNode<Node extends BaseNode = UAObject>(modelNodeId: string): Node {
    const node = this.addressSpace.findNode(this.resolveNodeId(modelNodeId));
    if (!node) throw new Error(`nodeId ${modelNodeId} is not in the address space`);
    return node as Node;
  }

  getObjectType(namespaceName: NamespaceName, browseName: string): UAObjectType {
    const objectType = this.getNamespace(namespaceName).findObjectType(browseName);
    if (!objectType) throw new Error(`namespace ${namespaceName} has no type ${browseName}`);
    return objectType;
  }

  /** Instantiates `objectType` in the line's folder, with the optional children in `optionals`. */
  addMachine(modelNodeId: string, objectType: UAObjectType, optionals: string[] = []): UAObject {
    const namespace = this.getNamespace('line');
    return objectType.instantiate({
      namespace,
      nodeId: this.resolveNodeId(modelNodeId),
      browseName: {
        namespaceIndex: namespace.index,
        name: splitLineNodeId(modelNodeId).browseName,
      },
      organizedBy: this.getNode(LineNodeIds.line),
      optionals,
    });
  }

  /** `value` is a constant, or a function of time that is evaluated until the next call. */
  setValue(variable: UAVariable, value: unknown, statusCode: number = StatusCodes.Good): void {
    const dataType = variable.getBasicDataType();
    function updateValue(): void {
      const currentValue = getCurrentValue(value);
      variable.setValueFromSource(toVariant(dataType, currentValue), coerceStatusCode(statusCode));
    }
    updateValue();
    if (typeof value === 'function') this.valueUpdaters.set(variable, updateValue);
    else this.valueUpdaters.delete(variable);
  }

  /** The keys of `valuesByPath` are paths for `getDescendant`. */
  setValues(root: BaseNode, valuesByPath: Record<string, unknown>): void {
    for (const [path, value] of Object.entries(valuesByPath)) {
      this.setValue(getDescendant(root, path), value);
    }
  }
}

/** `path` is a list of browse names without namespaces, separated by dots. */
export function getDescendant<Node extends BaseNode = UAObject>(
  root: BaseNode,
  path: string,
): Node {
  let node = root;
  for (const browseName of path.split('.')) {
    const child = node
      .findReferencesExAsObject('HierarchicalReferences')
      .find((candidate) => candidate.browseName.name === browseName);
    if (!child) throw new Error(`node ${node.browseName} has no child ${browseName}`);
    node = child;
  }
  return node as Node;
}
