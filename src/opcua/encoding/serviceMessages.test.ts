import { BinaryWriter } from './BinaryWriter';
import { DecodingError } from './DecodingError';
import { decodeResponseMessage, encodeRequestMessage } from './serviceMessages';
import { mutateBinaryMessages } from '../../../tests/soak/mutateBinaryMessages';
import { opcua } from '../../../tests/support/nodeOpcUa';
import {
  REFERENCE_FAULT,
  REFERENCE_RESPONSES,
  REFERENCE_TIME_MS,
} from '../../../tests/support/referenceResponses';
import { BuiltInType } from '../builtInTypes';
import * as services from '../generated/services';
import { StatusCodes } from '../generated/StatusCodes';

function decodeReference(serviceName) {
  return decodeResponseMessage(services[serviceName], REFERENCE_RESPONSES[serviceName]);
}

describe('a response that node-opcua encoded', () => {
  it('has its header decoded', () => {
    expect(decodeReference('ReadService').responseHeader).toMatchObject({
      timestamp: REFERENCE_TIME_MS,
      requestHandle: 7,
      stringTable: ['diagnostic'],
    });
  });

  it('has its values decoded', () => {
    const { results } = decodeReference('ReadService').response;

    expect(results.map(({ value }) => value)).toEqual([
      1.5,
      'Füller',
      '72962b91-fa75-4ae6-8d28-b404dc7daf63',
      'ns=300;b=AQI=',
      { locale: 'de', text: 'Füller' },
      { typeId: 'i=886', body: new Uint8Array(16) },
      [1, -1],
      [{ builtInType: BuiltInType.Boolean, value: true }],
    ]);
  });

  it('has the status and timestamps of a value decoded', () => {
    expect(decodeReference('ReadService').response.results[0]).toMatchObject({
      statusCode: StatusCodes.UncertainLastUsableValue,
      sourceTimestampMs: REFERENCE_TIME_MS,
      serverTimestampMs: REFERENCE_TIME_MS,
    });
  });

  it('has a reference to another server decoded', () => {
    expect(decodeReference('BrowseService').response.results[0].references).toMatchObject([
      { nodeId: 'svr=2;nsu=urn:plant;s=a;b', typeDefinition: 'ns=2;i=1001' },
    ]);
  });

  it('throws the serviceResult of a ServiceFault', () => {
    expect(() => decodeResponseMessage(services.ReadService, REFERENCE_FAULT)).toThrow(
      expect.objectContaining({
        name: 'ServiceError',
        statusCode: StatusCodes.BadSessionIdInvalid,
      }),
    );
  });

  it('is rejected as the response of another service', () => {
    const bytes = REFERENCE_RESPONSES.ReadService;

    expect(() => decodeResponseMessage(services.WriteService, bytes)).toThrow(DecodingError);
  });

  it.each(Object.keys(REFERENCE_RESPONSES))('is rejected by %s at every truncation', (name) => {
    const bytes = REFERENCE_RESPONSES[name];

    for (let length = 0; length < bytes.length; length++) {
      expect(() => decodeResponseMessage(services[name], bytes.subarray(0, length))).toThrow(
        DecodingError,
      );
    }
  });

  it('is decoded or rejected with a typed error after any mutation', () => {
    expect(mutateBinaryMessages(5_000, 4840)).toEqual([]);
  });
});

describe('a request that node-opcua decodes', () => {
  function transcodeCall(...inputArguments) {
    const header = { authenticationToken: 'b=AQI=', requestHandle: 7, timeoutHint: 15_000 };
    const methodsToCall = [{ objectId: 'i=85', methodId: 'i=1', inputArguments }];
    const bytes = encodeRequestMessage(services.CallService, header, { methodsToCall });
    const stream = new opcua.BinaryStream(Buffer.from(bytes));
    const encodingId = opcua.decodeNodeId(stream);
    const request = new opcua.CallRequest();
    request.decode(stream);
    return { encodingId, request };
  }

  it('has its encoding id and header', () => {
    const { encodingId, request } = transcodeCall();

    expect(encodingId.value).toBe(opcua.ObjectIds.CallRequest_Encoding_DefaultBinary);
    expect(request.requestHeader).toMatchObject({
      authenticationToken: { value: Buffer.from([1, 2]) },
      requestHandle: 7,
      timeoutHint: 15_000,
    });
  });

  it.each([
    ['DateTime', REFERENCE_TIME_MS, new Date(REFERENCE_TIME_MS)],
    ['Guid', '72962b91-fa75-4ae6-8d28-b404dc7daf63', '72962B91-FA75-4AE6-8D28-B404DC7DAF63'],
    [
      'ExpandedNodeId',
      'svr=2;nsu=a%3Bb;s=c;d',
      { serverIndex: 2, namespaceUri: 'a;b', value: 'c;d' },
    ],
    ['DiagnosticInfo', { locale: 1, localizedText: 2 }, { locale: 1, localizedText: 2 }],
  ])('has its %s', (typeName, value, expectedValue) => {
    const { request } = transcodeCall({ builtInType: BuiltInType[typeName], value });

    expect(request.methodsToCall[0].inputArguments).toMatchObject([{ value: expectedValue }]);
  });
});

describe('a request in a reused writer', () => {
  function encodeCall(text, writer) {
    const header = { authenticationToken: 'i=0', requestHandle: 7, timeoutHint: 15_000 };
    const inputArguments = [{ builtInType: BuiltInType.String, value: text }];
    const methodsToCall = [{ objectId: 'i=85', methodId: 'i=1', inputArguments }];
    return encodeRequestMessage(services.CallService, header, { methodsToCall }, writer);
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('shares the buffer of the previous request', () => {
    const writer = new BinaryWriter();

    expect(encodeCall('first', writer).buffer).toBe(encodeCall('next', writer).buffer);
  });

  it('contains no byte of a longer previous request', () => {
    const writer = new BinaryWriter();
    encodeCall('previous'.repeat(100), writer);

    expect(encodeCall('next', writer)).toEqual(encodeCall('next', new BinaryWriter()));
  });

  it('contains no byte of a previous request that could not be encoded', () => {
    const writer = new BinaryWriter();
    expect(() => encodeCall(42, writer)).toThrow('cannot be encoded');

    expect(encodeCall('next', writer)).toEqual(encodeCall('next', new BinaryWriter()));
  });
});
