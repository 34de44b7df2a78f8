import type { ServerSession } from '@/models/connection/ServerSession';
import type { VariableAttributes, VariableDetails } from '@/models/nodes/variableDetails';
import { type DataValue, type NodeId, SCALAR_VALUE_RANK } from '@/opcua/builtInTypes';
import type { DataTypeInfo } from '@/opcua/dataTypes/dataTypeInfo';
import { getPropertyEnumValues } from '@/opcua/dataTypes/readDataTypes';
import { unpackExtensionObject } from '@/opcua/encoding/extensionObject';
import { decodeEUInformation, decodeRange } from '@/opcua/generated/decoders';
import { NodeIds } from '@/opcua/generated/NodeIds';
import type { OpcUaServices } from '@/opcua/OpcUaClient';

import { readAttributes, readValues } from './readAttributes';

/** The properties of analog and multi-state variables (OPC 10000-8 §5.3.2, §5.3.3). */
const PROPERTY_NAMES = ['EngineeringUnits', 'EURange', 'EnumStrings', 'EnumValues'];

type PropertyValues = Partial<Record<string, DataValue>>;

function getNumber({ value }: DataValue, defaultValue: number): number {
  return typeof value === 'number' ? value : defaultValue;
}

/** Takes one Read call, plus the calls for DataTypes that the session has not resolved yet. */
export async function readVariableAttributes(
  { client, dataTypes }: ServerSession,
  nodeIds: readonly NodeId[],
): Promise<VariableAttributes[]> {
  const attributeList = await readAttributes(client, nodeIds, [
    'DataType',
    'ValueRank',
    'AccessLevel',
    'UserAccessLevel',
  ]);
  const dataTypeList = await dataTypes.resolveDataTypes(
    attributeList.map(({ DataType }) =>
      typeof DataType.value === 'string' ? DataType.value : NodeIds.BaseDataType,
    ),
  );
  return attributeList.map(({ ValueRank, AccessLevel, UserAccessLevel }, index) => {
    const accessLevel = getNumber(AccessLevel, 0);
    return {
      dataType: dataTypeList[index] as DataTypeInfo,
      valueRank: getNumber(ValueRank, SCALAR_VALUE_RANK),
      accessLevel,
      userAccessLevel: getNumber(UserAccessLevel, accessLevel),
    };
  });
}

async function readProperties(
  client: OpcUaServices,
  nodeIds: readonly NodeId[],
): Promise<PropertyValues[]> {
  const outcomes = await client.browse(
    nodeIds.map((nodeId) => ({ nodeId, referenceTypeId: NodeIds.HasProperty })),
  );
  const referenceLists = outcomes.map(({ references }) =>
    references.filter(({ browseName }) => PROPERTY_NAMES.includes(browseName.name)),
  );
  const propertyIds = referenceLists.flat().map(({ nodeId }) => nodeId);
  const values = await readValues(client, propertyIds);
  const valuesById = new Map(propertyIds.map((nodeId, index) => [nodeId, values[index]]));
  return referenceLists.map((references) =>
    Object.fromEntries(
      references.map(({ browseName, nodeId }) => [browseName.name, valuesById.get(nodeId)]),
    ),
  );
}

function addProperties(
  attributes: VariableAttributes,
  { EngineeringUnits, EURange, EnumStrings, EnumValues }: PropertyValues,
): VariableDetails {
  const { dataType } = attributes;
  const enumValues = getPropertyEnumValues(EnumValues ?? EnumStrings);
  const unitInformation = unpackExtensionObject(
    EngineeringUnits?.value,
    NodeIds.EUInformation_Encoding_DefaultBinary,
    decodeEUInformation,
  );
  return {
    ...attributes,
    dataType: enumValues ? { ...dataType, enumValues } : dataType,
    unit: unitInformation?.displayName.text || null,
    range: unpackExtensionObject(EURange?.value, NodeIds.Range_Encoding_DefaultBinary, decodeRange),
  };
}

/** Like `readVariableAttributes`, with one more Browse and one more Read for the properties. */
export async function readVariableDetails(
  session: ServerSession,
  nodeIds: readonly NodeId[],
): Promise<VariableDetails[]> {
  if (nodeIds.length === 0) return [];
  const [attributeList, propertyList] = await Promise.all([
    readVariableAttributes(session, nodeIds),
    readProperties(session.client, nodeIds),
  ]);
  return attributeList.map((attributes, index) =>
    addProperties(attributes, propertyList[index] ?? {}),
  );
}
