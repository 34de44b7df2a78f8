/** Service responses encoded by node-opcua, as samples that the app's encoder had no part in. */
import { opcua } from './nodeOpcUa';

const { DataType, StatusCodes, VariantArrayType } = opcua;

export const REFERENCE_TIME_MS = Date.UTC(2025, 0, 2, 3, 4, 5, 678);

const timestamp = new Date(REFERENCE_TIME_MS);
const responseHeader = { timestamp, requestHandle: 7, stringTable: ['diagnostic'] };
const continuationPoint = Buffer.from([1, 2]);

const variants = [
  { dataType: DataType.Double, value: 1.5 },
  { dataType: DataType.String, value: 'Füller' },
  { dataType: DataType.Guid, value: '72962b91-fa75-4ae6-8d28-b404dc7daf63' },
  { dataType: DataType.NodeId, value: opcua.coerceNodeId('ns=300;b=AQI=') },
  { dataType: DataType.LocalizedText, value: { locale: 'de', text: 'Füller' } },
  { dataType: DataType.ExtensionObject, value: new opcua.Range({ low: 0, high: 0 }) },
  {
    dataType: DataType.Int16,
    arrayType: VariantArrayType.Matrix,
    dimensions: [2, 1],
    value: [1, -1],
  },
  {
    dataType: DataType.Variant,
    arrayType: VariantArrayType.Array,
    value: [new opcua.Variant({ dataType: DataType.Boolean, value: true })],
  },
];

const dataValues = variants.map((value) => ({
  value,
  statusCode: StatusCodes.UncertainLastUsableValue,
  sourceTimestamp: timestamp,
  sourcePicoseconds: 10,
  serverTimestamp: timestamp,
}));

function encodeResponse(response): Uint8Array {
  const stream = new opcua.BinaryStream(4 + response.binaryStoreSize());
  opcua.encodeNodeId(response.schema.encodingDefaultBinary, stream);
  response.encode(stream);
  return new Uint8Array(stream.buffer);
}

const remoteReference = new opcua.ReferenceDescription({
  referenceTypeId: 'i=35',
  browseName: { namespaceIndex: 2, name: 'Tank' },
  displayName: 'Tank 1',
  nodeClass: opcua.NodeClass.Object,
  typeDefinition: opcua.coerceExpandedNodeId('ns=2;i=1001'),
});
const browseResponse = new opcua.BrowseResponse({
  responseHeader,
  results: [{ continuationPoint, references: [remoteReference] }],
});
// Assigned afterwards, because the constructors drop these two fields.
Object.assign(browseResponse.results[0].references[0], {
  nodeId: new opcua.ExpandedNodeId(opcua.NodeIdType.STRING, 'a;b', 0, 'urn:plant', 2),
});

export const REFERENCE_FAULT = encodeResponse(
  new opcua.ServiceFault({ responseHeader: { serviceResult: StatusCodes.BadSessionIdInvalid } }),
);

/** By the name of the service's codec in src/opcua/generated/services.ts. */
export const REFERENCE_RESPONSES = {
  OpenSecureChannelService: encodeResponse(
    new opcua.OpenSecureChannelResponse({
      responseHeader,
      securityToken: { channelId: 1, tokenId: 2, createdAt: timestamp, revisedLifetime: 3 },
      serverNonce: Buffer.alloc(32),
    }),
  ),
  CreateSessionService: encodeResponse(
    new opcua.CreateSessionResponse({
      responseHeader,
      serverEndpoints: [
        {
          endpointUrl: 'opc.tcp://plc',
          server: { discoveryUrls: ['opc.tcp://plc'] },
          userIdentityTokens: [{ policyId: 'anonymous' }],
        },
      ],
      maxRequestMessageSize: 8_192,
    }),
  ),
  ReadService: encodeResponse(
    new opcua.ReadResponse({
      responseHeader,
      results: dataValues,
      diagnosticInfos: [new opcua.DiagnosticInfo({ additionalInfo: 'detail' })],
    }),
  ),
  BrowseService: encodeResponse(browseResponse),
  CallService: encodeResponse(
    new opcua.CallResponse({
      responseHeader,
      results: [{ inputArgumentResults: [StatusCodes.Good], outputArguments: variants }],
    }),
  ),
  HistoryReadService: encodeResponse(
    new opcua.HistoryReadResponse({
      responseHeader,
      results: [{ continuationPoint, historyData: new opcua.HistoryData({ dataValues }) }],
    }),
  ),
  PublishService: encodeResponse(
    new opcua.PublishResponse({
      responseHeader,
      availableSequenceNumbers: [4],
      notificationMessage: {
        sequenceNumber: 4,
        publishTime: timestamp,
        notificationData: [
          new opcua.EventNotificationList({ events: [{ eventFields: variants }] }),
        ],
      },
    }),
  ),
};
