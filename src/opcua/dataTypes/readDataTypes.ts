import {
  BuiltInType,
  type DataValue,
  type LocalizedText,
  type NodeId,
  type QualifiedName,
} from '../builtInTypes';
import { unpackExtensionObject } from '../encoding/extensionObject';
import {
  decodeEnumDefinition,
  decodeEnumValueType,
  decodeStructureDefinition,
} from '../generated/decoders';
import { NodeIds } from '../generated/NodeIds';
import type { OpcUaServices } from '../OpcUaClient';
import { AttributeId } from '../serviceTypes';
import type { EnumValue } from './dataTypeInfo';
import type { DataTypeRecord } from './DataTypeRecord';
import { STANDARD_DATA_TYPES } from './standardDataTypes';

export type DataTypeServices = Pick<OpcUaServices, 'browse' | 'read'>;

/** Ends the search in a hierarchy that has a cycle. */
const MAX_HIERARCHY_DEPTH = 16;

const ATTRIBUTE_IDS = [
  AttributeId.BrowseName,
  AttributeId.IsAbstract,
  AttributeId.DataTypeDefinition,
];

/** The properties with an enumeration's names before version 1.04 (OPC 10000-3 §5.8.3). */
const ENUM_PROPERTY_NAMES = ['EnumStrings', 'EnumValues'];

/** Takes one Browse for each level of the type hierarchy and at most three further requests. */
export async function readDataTypes(
  services: DataTypeServices,
  dataTypeIds: readonly NodeId[],
): Promise<DataTypeRecord[]> {
  const [attributes, standardTypeIds] = await Promise.all([
    services.read(
      dataTypeIds.flatMap((nodeId) =>
        ATTRIBUTE_IDS.map((attributeId) => ({ nodeId, attributeId })),
      ),
    ),
    findStandardSupertypes(services, dataTypeIds),
  ]);
  const records = dataTypeIds.map((dataTypeId, index) =>
    createRecord(
      dataTypeId,
      standardTypeIds[index] ?? null,
      attributes.slice(index * ATTRIBUTE_IDS.length, (index + 1) * ATTRIBUTE_IDS.length),
    ),
  );
  const unnamedEnumerations = records.filter(
    ({ info }, index) => standardTypeIds[index] === NodeIds.Enumeration && info.enumValues === null,
  );
  if (unnamedEnumerations.length > 0) await addEnumPropertyValues(services, unnamedEnumerations);
  return records;
}

/** Returns, by node, the source of its first inverse reference of the type, or `null`. */
export async function findReferenceSources(
  services: DataTypeServices,
  nodeIds: readonly NodeId[],
  referenceTypeId: NodeId,
): Promise<Map<NodeId, NodeId | null>> {
  const outcomes = await services.browse(
    nodeIds.map((nodeId) => ({ nodeId, referenceTypeId, isInverse: true })),
  );
  return new Map(
    nodeIds.map((nodeId, index) => [nodeId, outcomes[index]?.references[0]?.nodeId ?? null]),
  );
}

function isUnknownType(dataTypeId: NodeId | null): dataTypeId is NodeId {
  return dataTypeId !== null && !STANDARD_DATA_TYPES.has(dataTypeId);
}

async function findStandardSupertypes(
  services: DataTypeServices,
  dataTypeIds: readonly NodeId[],
): Promise<(NodeId | null)[]> {
  let ancestorIds: (NodeId | null)[] = [...dataTypeIds];
  for (let depth = 0; depth < MAX_HIERARCHY_DEPTH && ancestorIds.some(isUnknownType); depth++) {
    const unknownIds = [...new Set(ancestorIds.filter(isUnknownType))];
    const supertypeIds = await findReferenceSources(services, unknownIds, NodeIds.HasSubtype);
    ancestorIds = ancestorIds.map((id) =>
      isUnknownType(id) ? (supertypeIds.get(id) ?? null) : id,
    );
  }
  return ancestorIds;
}

function createRecord(
  dataTypeId: NodeId,
  standardTypeId: NodeId | null,
  [browseName, isAbstract, definition]: DataValue[],
): DataTypeRecord {
  const hasName = browseName?.builtInType === BuiltInType.QualifiedName;
  const standardType = standardTypeId === null ? null : STANDARD_DATA_TYPES.get(standardTypeId);
  return {
    info: {
      dataTypeId,
      name: (hasName && (browseName.value as QualifiedName).name) || dataTypeId,
      builtInType: standardType?.info.builtInType ?? null,
      enumValues: standardTypeId === NodeIds.Enumeration ? getDefinedEnumValues(definition) : null,
    },
    isAbstract: isAbstract?.value === true,
    layout: unpackExtensionObject(
      definition?.value,
      NodeIds.StructureDefinition_Encoding_DefaultBinary,
      decodeStructureDefinition,
    ),
  };
}

function getDefinedEnumValues(definition: DataValue | undefined): EnumValue[] | null {
  const encodingId = NodeIds.EnumDefinition_Encoding_DefaultBinary;
  const fields = unpackExtensionObject(definition?.value, encodingId, decodeEnumDefinition)?.fields;
  if (!fields?.length) return null;
  return fields.flatMap(({ value, name, displayName }) =>
    createEnumValue(value, displayName.text || name),
  );
}

async function addEnumPropertyValues(
  services: DataTypeServices,
  records: DataTypeRecord[],
): Promise<void> {
  const outcomes = await services.browse(
    records.map(({ info }) => ({ nodeId: info.dataTypeId, referenceTypeId: NodeIds.HasProperty })),
  );
  const properties = records.flatMap(({ info }, index) => {
    const property = outcomes[index]?.references.find(({ browseName }) =>
      ENUM_PROPERTY_NAMES.includes(browseName.name),
    );
    return property ? { info, nodeId: property.nodeId } : [];
  });
  const values = await services.read(
    properties.map(({ nodeId }) => ({ nodeId, attributeId: AttributeId.Value })),
  );
  properties.forEach(({ info }, index) => {
    info.enumValues = getPropertyEnumValues(values[index]);
  });
}

/** EnumStrings is indexed by value, and EnumValues lists each value with its name. */
export function getPropertyEnumValues(property: DataValue | undefined): EnumValue[] | null {
  if (!Array.isArray(property?.value)) return null;
  const enumValues = property.value.flatMap((element, index) => {
    if (property.builtInType === BuiltInType.LocalizedText) {
      return createEnumValue(index, (element as LocalizedText).text);
    }
    const encodingId = NodeIds.EnumValueType_Encoding_DefaultBinary;
    const entry = unpackExtensionObject(element, encodingId, decodeEnumValueType);
    return entry ? createEnumValue(entry.value, entry.displayName.text) : [];
  });
  return enumValues.length > 0 ? enumValues : null;
}

/** Returns no element for a value without a name, such as a gap in EnumStrings. */
function createEnumValue(value: number | bigint, name: string | null): EnumValue[] {
  return name ? [{ value: Number(value), name }] : [];
}
