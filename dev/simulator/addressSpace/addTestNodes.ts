import {
  coerceExpandedNodeId,
  coerceNodeId,
  DataType,
  DataValue,
  DiagnosticInfo,
  LocalizedText,
  QualifiedName,
  Range,
  StatusCodes,
  type UAObject,
  VariantArrayType,
} from 'node-opcua';

import type { BuiltInTypeName } from '@/opcua/builtInTypes';

import { addTag } from './addTag';
import type { LineAddressSpace } from './LineAddressSpace';
import { toVariant } from './variants';
import { readLongHistory } from '../model/history';
import {
  getArrayNodeId,
  getLargeFolderChildId,
  getScalarNodeId,
  LARGE_BYTE_STRING_LENGTH,
  LARGE_FOLDER_CHILD_COUNT,
  TestNodeIds,
} from '../model/nodeIds';
import type { TagDefinition } from '../model/tags';
import type { SimulatorOptions } from '../simulatorTypes';

/** Each array variable starts with two copies of the scalar. */
const INITIAL_SCALARS: Record<Exclude<BuiltInTypeName, 'Null'>, unknown> = {
  Boolean: true,
  SByte: -128,
  Byte: 255,
  Int16: -32768,
  UInt16: 65535,
  Int32: -2147483648,
  UInt32: 4294967295,
  Int64: -9223372036854775808n,
  UInt64: 18446744073709551615n,
  Float: 0.1,
  Double: Math.PI,
  String: 'Füller 灌装机',
  DateTime: Date.UTC(2025, 0, 2, 3, 4, 5, 678),
  Guid: '72962b91-fa75-4ae6-8d28-b404dc7daf63',
  ByteString: Uint8Array.of(1, 2, 3),
  XmlElement: '<Recipe/>',
  NodeId: coerceNodeId('ns=3;s="DB"."Tag"'),
  ExpandedNodeId: coerceExpandedNodeId('ns=2;i=70000'),
  StatusCode: StatusCodes.BadSensorFailure,
  QualifiedName: new QualifiedName({ namespaceIndex: 3, name: 'Filler' }),
  LocalizedText: new LocalizedText({ locale: 'de', text: 'Füller' }),
  ExtensionObject: new Range({ low: 0, high: 100 }),
  DataValue: new DataValue({ value: toVariant(DataType.Int32, 7) }),
  Variant: toVariant(DataType.Int32, 7),
  DiagnosticInfo: new DiagnosticInfo({ additionalInfo: 'detail' }),
};

function addBuiltInTypes(line: LineAddressSpace, parent: UAObject): void {
  for (const [name, scalar] of Object.entries(INITIAL_SCALARS)) {
    const typeName = name as BuiltInTypeName;
    const dataType = DataType[typeName];
    const sharedOptions = { componentOf: parent, dataType: coerceNodeId(dataType) };
    parent.namespace.addVariable({
      ...sharedOptions,
      nodeId: line.resolveNodeId(getScalarNodeId(typeName)),
      browseName: typeName,
      // A Variant cannot hold a scalar Variant (OPC 10000-6 §5.1.9).
      value: typeName === 'Variant' ? toVariant(DataType.Int32, 7) : toVariant(dataType, scalar),
    });
    parent.namespace.addVariable({
      ...sharedOptions,
      nodeId: line.resolveNodeId(getArrayNodeId(typeName)),
      browseName: `${typeName}Array`,
      valueRank: 1,
      value: toVariant(dataType, [scalar, scalar]),
    });
  }
  parent.namespace.addVariable({
    componentOf: parent,
    nodeId: line.resolveNodeId(TestNodeIds.matrix),
    browseName: 'Matrix',
    dataType: DataType.Int32,
    valueRank: 2,
    arrayDimensions: [2, 3],
    value: {
      dataType: DataType.Int32,
      arrayType: VariantArrayType.Matrix,
      dimensions: [2, 3],
      value: [1, 2, 3, 4, 5, 6],
    },
  });
}

function addLargeByteString(line: LineAddressSpace, parent: UAObject): void {
  // The period is prime, so that reordered chunks change the value.
  const value = Uint8Array.from({ length: LARGE_BYTE_STRING_LENGTH }, (_, index) => index % 251);
  addTag(
    line,
    { parent, nodeId: TestNodeIds.largeByteString, browseName: 'LargeByteString' },
    { typeName: 'ByteString', value, isWritable: true },
  );
}

function createMixedTag(childIndex: number): TagDefinition {
  switch (childIndex % 5) {
    case 0:
      return { typeName: 'Double', value: childIndex + 0.25 };
    case 1:
      return { typeName: 'Int32', value: childIndex };
    case 2:
      return { typeName: 'Boolean', value: childIndex % 2 === 0 };
    case 3:
      return { typeName: 'Float', value: childIndex + 0.5 };
    default:
      return { typeName: 'String', value: `Value ${childIndex}` };
  }
}

function addLargeFolder(
  line: LineAddressSpace,
  parent: UAObject,
  { largeFolderChildCount = LARGE_FOLDER_CHILD_COUNT }: SimulatorOptions,
): void {
  const folder = parent.namespace.addFolder(parent, {
    nodeId: line.resolveNodeId(TestNodeIds.largeFolder),
    browseName: 'LargeFolder',
  });
  for (let childIndex = 0; childIndex < largeFolderChildCount; childIndex++) {
    addTag(
      line,
      { parent: folder, nodeId: getLargeFolderChildId(childIndex), browseName: `Tag${childIndex}` },
      createMixedTag(childIndex),
    );
  }
}

function addLongHistory(line: LineAddressSpace, parent: UAObject): void {
  addTag(
    line,
    { parent, nodeId: TestNodeIds.longHistory, browseName: 'LongHistory' },
    { typeName: 'Double', value: 0, history: readLongHistory },
  );
}

const BUILDERS = {
  builtInTypes: addBuiltInTypes,
  largeByteString: addLargeByteString,
  largeFolder: addLargeFolder,
  longHistory: addLongHistory,
};

export function addTestNodes(line: LineAddressSpace, options: SimulatorOptions): void {
  const folder = line.getNamespace('test').addFolder(line.addressSpace.rootFolder.objects, {
    nodeId: line.resolveNodeId(TestNodeIds.folder),
    browseName: 'Test',
  });
  options.testNodes?.forEach((nodeSet) => BUILDERS[nodeSet](line, folder, options));
}
