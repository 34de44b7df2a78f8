import type { ExtensionObject, NodeId, QualifiedName, StatusCode } from '@/opcua/builtInTypes';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { formatNodeId, getIdentifier, getNamespaceIndex } from '@/opcua/nodeId';
import { NodeClass } from '@/opcua/serviceTypes';

import { FakeNamespaces } from './FakeNamespaces';
import { packArgument, packRange, packUnit } from './structures';
import {
  type ArgumentDefinition,
  getDataTypeId,
  type MethodDefinition,
} from '../../simulator/model/methods';
import type { TagDefinition } from '../../simulator/model/tags';

const BASE_ANALOG_TYPE_ID = 'i=15318';

interface FakeReference {
  referenceTypeId: NodeId;
  isInverse: boolean;
  target: FakeNode;
}

export interface FakeNode {
  nodeId: NodeId;
  nodeClass: number;
  browseName: QualifiedName;
  typeDefinitionId: NodeId | null;
  references: FakeReference[];
  isNotifier?: boolean;
  tag?: TagDefinition;
  method?: MethodDefinition;
  getDataTypeDefinition?(): ExtensionObject;
}

export interface NodeOptions {
  /** Defaults to `getChildId(parentId, browseName)`. */
  nodeId?: NodeId;
  /** `null` for the root of a hierarchy. The parent of a type is its supertype. */
  parentId: NodeId | null;
  /** A string is in the namespace of `nodeId`. */
  browseName: string | QualifiedName;
  /** Of the reference from the parent. Defaults to HasComponent. */
  referenceTypeId?: NodeId;
  typeDefinitionId?: NodeId;
}

/** The fake server's nodes, under the NodeIds of dev/simulator/model/nodeIds.ts. */
export class FakeAddressSpace {
  readonly namespaces = new FakeNamespaces();
  private readonly nodes = new Map<NodeId, FakeNode>();

  /** Takes a NodeId with the namespace index that clients see. */
  findServerNode(serverNodeId: NodeId): FakeNode | undefined {
    return this.nodes.get(this.namespaces.toModelNodeId(serverNodeId));
  }

  getNode(nodeId: NodeId): FakeNode {
    const node = this.nodes.get(nodeId);
    if (!node) throw new Error(`nodeId ${nodeId} is not in the fake address space`);
    return node;
  }

  getTag(nodeId: NodeId): TagDefinition {
    const { tag } = this.getNode(nodeId);
    if (!tag) throw new Error(`nodeId ${nodeId} is not a variable`);
    return tag;
  }

  setValue(nodeId: NodeId, value: TagDefinition['value'], statusCode?: StatusCode): void {
    Object.assign(this.getTag(nodeId), { value, statusCode });
  }

  addObject(options: NodeOptions): FakeNode {
    return this.addNode(NodeClass.Object, { typeDefinitionId: NodeIds.BaseObjectType, ...options });
  }

  addType(nodeClass: number, options: NodeOptions): FakeNode {
    return this.addNode(nodeClass, { referenceTypeId: NodeIds.HasSubtype, ...options });
  }

  addTag(options: NodeOptions, tag: TagDefinition): FakeNode {
    const typeDefinitionId = tag.unit ? BASE_ANALOG_TYPE_ID : NodeIds.BaseDataVariableType;
    const node = this.addNode(NodeClass.Variable, { typeDefinitionId, ...options });
    node.tag = { ...tag };
    const typeName = 'ExtensionObject';
    if (tag.unit)
      this.addProperty(node, 'EngineeringUnits', { typeName, value: packUnit(tag.unit) });
    if (tag.range) this.addProperty(node, 'EURange', { typeName, value: packRange(tag.range) });
    return node;
  }

  addProperty(parent: FakeNode, name: string, tag: TagDefinition, namespaceIndex = 0): FakeNode {
    const options = {
      parentId: parent.nodeId,
      browseName: { namespaceIndex, name },
      referenceTypeId: NodeIds.HasProperty,
      typeDefinitionId: NodeIds.PropertyType,
    };
    return this.addTag(options, tag);
  }

  addMethod(options: NodeOptions, method: MethodDefinition): FakeNode {
    const node = this.addNode(NodeClass.Method, options);
    node.method = method;
    this.addArguments(node, 'InputArguments', method.inputArguments);
    this.addArguments(node, 'OutputArguments', method.outputArguments);
    return node;
  }

  addReference(sourceId: NodeId, referenceTypeId: NodeId, targetId: NodeId): void {
    const source = this.getNode(sourceId);
    const target = this.getNode(targetId);
    source.references.push({ referenceTypeId, isInverse: false, target });
    target.references.push({ referenceTypeId, isInverse: true, target: source });
  }

  /** Also removes the node's components and properties. */
  removeNode(nodeId: NodeId): void {
    const node = this.getNode(nodeId);
    this.nodes.delete(nodeId);
    for (const { referenceTypeId, isInverse, target } of node.references) {
      target.references = target.references.filter((reference) => reference.target !== node);
      const isAggregated =
        referenceTypeId === NodeIds.HasComponent || referenceTypeId === NodeIds.HasProperty;
      if (isAggregated && !isInverse) this.removeNode(target.nodeId);
    }
  }

  private addArguments(node: FakeNode, name: string, definitions: ArgumentDefinition[]): void {
    if (definitions.length === 0) return;
    this.addProperty(node, name, {
      typeName: 'ExtensionObject',
      // Encoded on each read, because the namespace indexes can change.
      value: () =>
        definitions.map((argument) => {
          const dataTypeId = this.namespaces.toServerNodeId(getDataTypeId(argument));
          return packArgument(argument.name, dataTypeId, argument.description);
        }),
    });
  }

  private addNode(nodeClass: number, options: NodeOptions): FakeNode {
    const { parentId, browseName, referenceTypeId = NodeIds.HasComponent } = options;
    const name = typeof browseName === 'string' ? browseName : browseName.name;
    const nodeId = options.nodeId ?? getChildId(parentId ?? NodeIds.RootFolder, name);
    const typeDefinitionId = options.typeDefinitionId ?? null;
    if (this.nodes.has(nodeId)) throw new Error(`nodeId ${nodeId} already exists`);
    const node = {
      nodeId,
      nodeClass,
      browseName:
        typeof browseName === 'string'
          ? { namespaceIndex: getNamespaceIndex(nodeId), name }
          : browseName,
      typeDefinitionId,
      references: [],
    };
    this.nodes.set(nodeId, node);
    if (parentId !== null) this.addReference(parentId, referenceTypeId, nodeId);
    if (typeDefinitionId !== null && this.nodes.has(typeDefinitionId)) {
      this.addReference(nodeId, NodeIds.HasTypeDefinition, typeDefinitionId);
    }
    return node;
  }
}

/** Appends `name` to the identifier of `parentId`, in the style of `getLineNodeId`. */
export function getChildId(parentId: NodeId, name: string): NodeId {
  const parentIdentifier = getIdentifier(parentId).slice('s='.length);
  return formatNodeId(getNamespaceIndex(parentId), `s=${parentIdentifier}."${name}"`);
}
