import { base64 } from '@scure/base';
import fc from 'fast-check';

import {
  BuiltInType,
  type BuiltInTypeName,
  type DataValue,
  type Variant,
} from '@/opcua/builtInTypes';
import { MAX_DATE_TIME_MS, MIN_DATE_TIME_MS } from '@/opcua/encoding/dateTime';

const uint16 = fc.nat(0xffff);
const uint32 = fc.integer({ min: 0, max: 0xffff_ffff });
const text = fc.string({ unit: 'binary' });
const timestamp = fc.integer({ min: MIN_DATE_TIME_MS + 1, max: MAX_DATE_TIME_MS });

const identifier = fc.oneof(
  fc.oneof(fc.nat(300), fc.nat(70_000), uint32).map((value) => `i=${value}`),
  text.map((value) => `s=${value}`),
  fc.uuid().map((guid) => `g=${guid}`),
  fc.uint8Array().map((bytes) => `b=${base64.encode(bytes)}`),
);

const nodeId = fc
  .tuple(fc.oneof(fc.nat(3), uint16), identifier)
  .map(([index, suffix]) => (index === 0 ? suffix : `ns=${index};${suffix}`));

const expandedNodeId = fc
  .tuple(
    fc.constantFrom('', 'svr=7;'),
    fc.oneof(
      nodeId,
      identifier.map((suffix) => `nsu=urn:plant%3B100%25;${suffix}`),
    ),
  )
  .map((parts) => parts.join(''));

const diagnosticInfo = fc.record(
  {
    symbolicId: fc.integer(),
    namespaceUri: fc.integer(),
    locale: fc.integer(),
    localizedText: fc.integer(),
    additionalInfo: fc.option(text),
    innerStatusCode: uint32,
    innerDiagnosticInfo: fc.record({ symbolicId: fc.integer() }),
  },
  { requiredKeys: [] },
);

const NON_RECURSIVE_SCALARS = {
  Boolean: fc.boolean(),
  SByte: fc.integer({ min: -0x80, max: 0x7f }),
  Byte: fc.nat(0xff),
  Int16: fc.integer({ min: -0x8000, max: 0x7fff }),
  UInt16: uint16,
  Int32: fc.integer(),
  UInt32: uint32,
  Int64: fc.bigInt(-(2n ** 63n), 2n ** 63n - 1n),
  UInt64: fc.bigInt(0n, 2n ** 64n - 1n),
  Float: fc.float(),
  Double: fc.double(),
  String: fc.option(text),
  DateTime: timestamp,
  Guid: fc.uuid(),
  ByteString: fc.option(fc.uint8Array()),
  XmlElement: fc.option(text),
  NodeId: nodeId,
  ExpandedNodeId: expandedNodeId,
  StatusCode: uint32,
  QualifiedName: fc.record({ namespaceIndex: uint16, name: text }),
  LocalizedText: fc.record({ locale: fc.option(text), text: fc.option(text) }),
  ExtensionObject: fc.record({ typeId: nodeId, body: fc.option(fc.oneof(fc.uint8Array(), text)) }),
  DiagnosticInfo: diagnosticInfo,
};

function createVariantArbitrary(scalars: Record<string, fc.Arbitrary<unknown>>) {
  const variants = Object.entries(scalars).map(([typeName, scalar]) =>
    fc.record({
      builtInType: fc.constant(BuiltInType[typeName as BuiltInTypeName]),
      value: fc.oneof(scalar, fc.array(scalar, { maxLength: 4 })),
    }),
  );
  return fc.oneof(...variants) as fc.Arbitrary<Variant>;
}

function createDataValueArbitrary(variant: fc.Arbitrary<Variant>): fc.Arbitrary<DataValue> {
  const metadata = fc.record({
    statusCode: uint32,
    sourceTimestampMs: fc.option(timestamp),
    serverTimestampMs: fc.option(timestamp),
  });
  return fc.tuple(variant, metadata).map((parts) => Object.assign({}, ...parts));
}

const innerVariant = createVariantArbitrary(NON_RECURSIVE_SCALARS);

/** DataValues with scalars and arrays of all 25 built-in types. */
export const dataValueArbitrary = createDataValueArbitrary(
  createVariantArbitrary({
    ...NON_RECURSIVE_SCALARS,
    DataValue: createDataValueArbitrary(innerVariant),
    Variant: innerVariant,
  }),
);
