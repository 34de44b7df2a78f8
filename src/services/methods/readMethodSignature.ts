import { UserError } from '@/lib/UserError';
import type { ServerSession } from '@/models/connection/ServerSession';
import type { MethodArgument, MethodSignature } from '@/models/methods/methodSignature';
import type { NodeChoice } from '@/models/nodes/NodeChoice';
import type { LocalizedText, NodeId, StatusCode } from '@/opcua/builtInTypes';
import type { DataTypeInfo } from '@/opcua/dataTypes/dataTypeInfo';
import { unpackExtensionObject } from '@/opcua/encoding/extensionObject';
import { decodeArgument } from '@/opcua/generated/decoders';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import type { Reference } from '@/opcua/serviceTypes';
import { getStatusName, isBadStatus } from '@/opcua/statusCodes';
import { listLocalTargets } from '@/services/nodes/listLocalTargets';
import { resolveNodeChoice } from '@/services/nodes/nodeChoices';
import { readAttributes, readValue } from '@/services/nodes/readAttributes';

/** Unreadable arguments must not be mistaken for a method without arguments. */
function createArgumentsError(statusCode: StatusCode): UserError {
  return new UserError(`The method’s arguments could not be read: ${getStatusName(statusCode)}.`);
}

async function browseProperties({ client }: ServerSession, nodeId: NodeId): Promise<Reference[]> {
  const [outcome] = await client.browse([{ nodeId, referenceTypeId: NodeIds.HasProperty }]);
  if (outcome && isBadStatus(outcome.statusCode)) throw createArgumentsError(outcome.statusCode);
  return listLocalTargets(outcome);
}

/** A method without arguments has no such property (OPC 10000-3 §5.7). */
async function readArguments(
  session: ServerSession,
  properties: readonly Reference[],
  propertyName: 'InputArguments' | 'OutputArguments',
): Promise<MethodArgument[]> {
  const property = properties.find(({ browseName }) => browseName.name === propertyName);
  if (!property) return [];
  const { value, statusCode } = await readValue(session.client, property.nodeId);
  if (isBadStatus(statusCode)) throw createArgumentsError(statusCode);
  const definitions = [value ?? []].flat().map((element) => {
    const encodingId = NodeIds.Argument_Encoding_DefaultBinary;
    const definition = unpackExtensionObject(element, encodingId, decodeArgument);
    if (!definition) throw createArgumentsError(StatusCodes.BadDecodingError);
    return definition;
  });
  const dataTypes = await session.dataTypes.resolveDataTypes(
    definitions.map(({ dataType }) => dataType),
  );
  return definitions.map(({ name, description, valueRank }, index) => ({
    name: name || `Argument ${index + 1}`,
    description: description.text || null,
    dataType: dataTypes[index] as DataTypeInfo,
    valueRank,
  }));
}

/** Resolves `method` and its object in `session`, and reads how the method is called. */
export async function readMethodSignature(
  session: ServerSession,
  method: NodeChoice,
): Promise<MethodSignature> {
  const { parent } = method.node;
  const [methodId, objectId] = await Promise.all([
    resolveNodeChoice(session, method),
    parent ? resolveNodeChoice(session, { ...method, node: parent }) : NodeIds.ObjectsFolder,
  ]);
  const properties = await browseProperties(session, methodId);
  const [[attributes], inputArguments, outputArguments] = await Promise.all([
    readAttributes(session.client, [methodId], ['Description', 'Executable', 'UserExecutable']),
    readArguments(session, properties, 'InputArguments'),
    readArguments(session, properties, 'OutputArguments'),
  ]);
  return {
    session,
    method,
    objectId,
    methodId,
    description: (attributes?.Description.value as LocalizedText | null)?.text || null,
    isExecutable: attributes?.Executable.value !== false,
    isUserExecutable: attributes?.UserExecutable.value !== false,
    inputArguments,
    outputArguments,
  };
}
