import { BuiltInType, type NodeId, type Variant } from '@/opcua/builtInTypes';
import { packExtensionObject } from '@/opcua/encoding/extensionObject';
import { encodeNodeId } from '@/opcua/encoding/nodeIdCodec';
import { StructureType } from '@/opcua/generated/enumerations';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { AttributeId, type BrowseItem, type ReadItem } from '@/opcua/serviceTypes';

interface ScriptedNode {
  supertypeId?: NodeId;
  /** For an encoding node: the source of its HasEncoding reference. */
  encodedTypeId?: NodeId;
  /** The NodeId of a property, whose string identifier is its browse name. */
  propertyId?: NodeId;
  isAbstract?: boolean;
  definition?: Variant;
  value?: Variant;
}

const NULL_VARIANT = { builtInType: BuiltInType.Null, value: null };

function getBrowseName(nodeId: NodeId) {
  return { namespaceIndex: 0, name: nodeId.replace('s=', '') };
}

/** A structure type. Each field is a DataType id, or an object with `dataType` and options. */
export function defineStructure(
  fields: Record<string, NodeId | object>,
  { structureType = StructureType.Structure, defaultEncodingId = 'i=0' } = {},
): ScriptedNode {
  const value = packExtensionObject(
    NodeIds.StructureDefinition_Encoding_DefaultBinary,
    (writer) => {
      encodeNodeId(writer, defaultEncodingId);
      encodeNodeId(writer, NodeIds.Structure);
      writer.writeInt32(structureType);
      writer.writeArray(Object.entries(fields), (_, [name, field]) => {
        const { dataType = field, valueRank = -1, isOptional = false } = field;
        writer.writeString(name);
        writer.writeByte(0); // description
        encodeNodeId(writer, dataType);
        writer.writeInt32(valueRank);
        writer.writeInt32(-1); // arrayDimensions
        writer.writeUInt32(0); // maxStringLength
        writer.writeBoolean(isOptional);
      });
    },
    null,
  );
  return {
    supertypeId: NodeIds.Structure,
    definition: { builtInType: BuiltInType.ExtensionObject, value },
  };
}

/** Answers the requests of a `DataTypeCatalog`. It has no node of the standard's own types. */
export class ScriptedTypeServer {
  requestCount = 0;

  constructor(readonly nodes: Record<NodeId, ScriptedNode>) {}

  async browse(items: readonly BrowseItem[]) {
    this.requestCount++;
    return items.map(({ nodeId, referenceTypeId, isInverse }) => {
      const node = this.nodes[nodeId] ?? {};
      const targetIds = isInverse
        ? { [NodeIds.HasSubtype]: node.supertypeId, [NodeIds.HasEncoding]: node.encodedTypeId }
        : { [NodeIds.HasProperty]: node.propertyId };
      const targetId = targetIds[referenceTypeId];
      return {
        references: targetId ? [{ nodeId: targetId, browseName: getBrowseName(targetId) }] : [],
      };
    });
  }

  async read(items: readonly ReadItem[]) {
    this.requestCount++;
    return items.map(({ nodeId, attributeId }) => {
      const node = this.nodes[nodeId];
      const attributes = node && {
        [AttributeId.BrowseName]: {
          builtInType: BuiltInType.QualifiedName,
          value: getBrowseName(nodeId),
        },
        [AttributeId.IsAbstract]: {
          builtInType: BuiltInType.Boolean,
          value: node.isAbstract ?? false,
        },
        [AttributeId.DataTypeDefinition]: node.definition,
        [AttributeId.Value]: node.value,
      };
      return attributes?.[attributeId] ?? NULL_VARIANT;
    });
  }
}
