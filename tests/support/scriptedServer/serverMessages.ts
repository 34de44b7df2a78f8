/** The server's direction of the messages that connecting needs, which the app has no codec for. */
import type { StatusCode } from '@/opcua/builtInTypes';
import { BinaryReader } from '@/opcua/encoding/BinaryReader';
import { BinaryWriter } from '@/opcua/encoding/BinaryWriter';
import {
  decodeExtensionObject,
  encodeExtensionObject,
  NULL_EXTENSION_OBJECT,
} from '@/opcua/encoding/extensionObject';
import { decodeNodeId, encodeNodeId } from '@/opcua/encoding/nodeIdCodec';
import {
  decodeLocalizedText,
  decodeQualifiedName,
  encodeLocalizedText,
} from '@/opcua/encoding/textCodecs';
import { encodeDataValue } from '@/opcua/encoding/variantCodec';
import { NodeIds } from '@/opcua/generated/NodeIds';
import * as services from '@/opcua/generated/services';
import type * as types from '@/opcua/generated/types';

const REQUEST_DECODERS = {
  OpenSecureChannel(reader: BinaryReader) {
    reader.skipBytes(12); // clientProtocolVersion, requestType, securityMode
    return { clientNonce: reader.readByteString() };
  },
  GetEndpoints: (reader: BinaryReader) => ({ endpointUrl: reader.readString() }),
  CreateSession: (reader: BinaryReader) => ({
    applicationUri: reader.readString(),
    productUri: reader.readString(),
    applicationName: decodeLocalizedText(reader),
    applicationType: reader.readUInt32(),
    gatewayServerUri: reader.readString(),
    discoveryProfileUri: reader.readString(),
    discoveryUrls: reader.readArray(() => reader.readString()),
    serverUri: reader.readString(),
    endpointUrl: reader.readString(),
    sessionName: reader.readString(),
    clientNonce: reader.readByteString(),
    clientCertificate: reader.readByteString(),
  }),
  ActivateSession(reader: BinaryReader) {
    reader.readString(); // clientSignature.algorithm
    reader.readByteString(); // clientSignature.signature
    reader.skipBytes(8); // clientSoftwareCertificates and localeIds, both empty
    const { typeId, body } = decodeExtensionObject(reader);
    const tokenReader = new BinaryReader(body as Uint8Array);
    const hasPassword = typeId === NodeIds.UserNameIdentityToken_Encoding_DefaultBinary;
    return {
      policyId: tokenReader.readString(),
      userName: hasPassword ? tokenReader.readString() : null,
      password: hasPassword ? tokenReader.readByteString() : null,
      encryptionAlgorithm: hasPassword ? tokenReader.readString() : null,
    };
  },
  Read(reader: BinaryReader) {
    reader.skipBytes(12); // maxAge, timestampsToReturn
    const nodesToRead = reader.readArray(() => ({
      nodeId: decodeNodeId(reader),
      attributeId: reader.readUInt32(),
      indexRange: reader.readString(),
      dataEncoding: decodeQualifiedName(reader),
    }));
    return { nodesToRead };
  },
  CloseSession: () => ({}),
};

export type ServiceName = keyof typeof REQUEST_DECODERS;
export type RequestOf<Name extends ServiceName> = ReturnType<(typeof REQUEST_DECODERS)[Name]>;
export type ResponseOf<Name extends ServiceName> = Parameters<(typeof RESPONSE_ENCODERS)[Name]>[1];

function encodeEndpoint(writer: BinaryWriter, endpoint: types.EndpointDescription) {
  writer.writeString(endpoint.endpointUrl);
  writer.writeString(endpoint.server.applicationUri);
  writer.writeString(null); // productUri
  encodeLocalizedText(writer, endpoint.server.applicationName);
  writer.writeUInt32(endpoint.server.applicationType);
  writer.writeString(null); // gatewayServerUri
  writer.writeString(null); // discoveryProfileUri
  writer.writeInt32(0); // discoveryUrls
  writer.writeByteString(endpoint.serverCertificate);
  writer.writeUInt32(endpoint.securityMode);
  writer.writeString(endpoint.securityPolicyUri);
  writer.writeArray(endpoint.userIdentityTokens, (_, policy) => {
    writer.writeString(policy.policyId);
    writer.writeUInt32(policy.tokenType);
    writer.writeString(null); // issuedTokenType
    writer.writeString(null); // issuerEndpointUrl
    writer.writeString(policy.securityPolicyUri);
  });
  writer.writeString(endpoint.transportProfileUri);
  writer.writeByte(endpoint.securityLevel);
}

const RESPONSE_ENCODERS = {
  OpenSecureChannel(
    writer: BinaryWriter,
    response: types.ChannelSecurityToken & { serverNonce: Uint8Array | null },
  ) {
    writer.writeUInt32(0); // serverProtocolVersion
    writer.writeUInt32(response.channelId);
    writer.writeUInt32(response.tokenId);
    writer.writeDateTime(response.createdAt);
    writer.writeUInt32(response.revisedLifetime);
    writer.writeByteString(response.serverNonce);
  },
  GetEndpoints(writer: BinaryWriter, response: types.GetEndpointsResponse) {
    writer.writeArray(response.endpoints, encodeEndpoint);
  },
  CreateSession(
    writer: BinaryWriter,
    response: Omit<types.CreateSessionResponse, 'sessionId' | 'serverSoftwareCertificates'>,
  ) {
    encodeNodeId(writer, 'ns=1;i=1'); // sessionId
    encodeNodeId(writer, response.authenticationToken);
    writer.writeDouble(response.revisedSessionTimeout);
    writer.writeByteString(response.serverNonce);
    writer.writeByteString(response.serverCertificate);
    writer.writeArray(response.serverEndpoints, encodeEndpoint);
    writer.writeInt32(0); // serverSoftwareCertificates
    writer.writeString(response.serverSignature.algorithm);
    writer.writeByteString(response.serverSignature.signature);
    writer.writeUInt32(response.maxRequestMessageSize);
  },
  ActivateSession(writer: BinaryWriter, response: { serverNonce: Uint8Array | null }) {
    writer.writeByteString(response.serverNonce);
    writer.writeInt32(0); // results
    writer.writeInt32(0); // diagnosticInfos
  },
  Read(writer: BinaryWriter, response: Pick<types.ReadResponse, 'results'>) {
    writer.writeArray(response.results, encodeDataValue);
    writer.writeInt32(0); // diagnosticInfos
  },
  CloseSession(_writer: BinaryWriter, _response: object) {},
};

export function decodeRequest(message: Uint8Array) {
  const reader = new BinaryReader(message);
  const encodingId = decodeNodeId(reader);
  decodeNodeId(reader); // authenticationToken
  reader.skipBytes(16); // timestamp, requestHandle, returnDiagnostics
  reader.readString(); // auditEntryId
  reader.skipBytes(4); // timeoutHint
  decodeExtensionObject(reader); // additionalHeader
  const service = Object.values(services).find((codec) => codec.requestEncodingId === encodingId);
  const serviceName = service?.name as ServiceName;
  return { serviceName, request: REQUEST_DECODERS[serviceName](reader) };
}

function createResponseWriter(encodingId: string, timestampMs: number, serviceResult: StatusCode) {
  const writer = new BinaryWriter();
  encodeNodeId(writer, encodingId);
  writer.writeDateTime(timestampMs);
  writer.writeUInt32(0); // requestHandle
  writer.writeUInt32(serviceResult);
  writer.writeByte(0); // serviceDiagnostics
  writer.writeInt32(0); // stringTable
  encodeExtensionObject(writer, NULL_EXTENSION_OBJECT);
  return writer;
}

export function encodeResponse(serviceName: ServiceName, response: object, timestampMs: number) {
  const { responseEncodingId } = services[`${serviceName}Service`];
  const writer = createResponseWriter(responseEncodingId, timestampMs, 0);
  RESPONSE_ENCODERS[serviceName](writer, response as never);
  return writer.toBytes();
}

export function encodeServiceFault(statusCode: StatusCode) {
  return createResponseWriter(NodeIds.ServiceFault_Encoding_DefaultBinary, 0, statusCode).toBytes();
}

/** Returns the body of an Error message or of an abort chunk. */
export function encodeErrorBody(statusCode: StatusCode) {
  const writer = new BinaryWriter();
  writer.writeUInt32(statusCode);
  writer.writeString(null);
  return writer.toBytes();
}
