import type { BuiltInTypeName, NodeId } from '@/opcua/builtInTypes';

/** The NamespaceArray, in order. The NodeIds of this module use these indexes. */
export const NamespaceUris = {
  standard: 'http://opcfoundation.org/UA/',
  application: 'urn:panelprobe:simulator',
  test: 'urn:panelprobe:simulator:test',
  line: 'urn:panelprobe:simulator:line',
  di: 'http://opcfoundation.org/UA/DI/',
  ia: 'http://opcfoundation.org/UA/IA/',
  machinery: 'http://opcfoundation.org/UA/Machinery/',
  packMl: 'http://opcfoundation.org/UA/PackML/',
  robotics: 'http://opcfoundation.org/UA/Robotics/',
} as const;

/** Inserted at index 2 to shift the indexes, as a reconfigured server does. */
export const EXTRA_NAMESPACE_URI = 'urn:panelprobe:simulator:extra';

/** Returns a Siemens-style NodeId such as `ns=3;s="Filler"."SpeedSP"`. */
export function getLineNodeId(...browseNames: string[]): NodeId {
  return `ns=3;s=${browseNames.map((browseName) => `"${browseName}"`).join('.')}`;
}

/** The inverse of `getLineNodeId`. */
export function getLineBrowseNames(nodeId: NodeId): string[] {
  return nodeId.slice(nodeId.indexOf('"') + 1, -1).split('"."');
}

/** Splits a NodeId from `getLineNodeId` into its parent's NodeId and its own browse name. */
export function splitLineNodeId(nodeId: NodeId): { parentId: NodeId; browseName: string } {
  const browseNames = getLineBrowseNames(nodeId);
  const browseName = browseNames.pop() ?? '';
  return { parentId: getLineNodeId(...browseNames), browseName };
}

/** Below Objects/Line1, each identifier spells the node's browse path. */
export const LineNodeIds = {
  line: getLineNodeId('Line1'),

  filler: getLineNodeId('Filler'),
  tankLevel: getLineNodeId('Filler', 'TankLevel'),
  productTemperature: getLineNodeId('Filler', 'ProductTemperature'),
  speedSetpoint: getLineNodeId('Filler', 'SpeedSP'),
  actualSpeed: getLineNodeId('Filler', 'ActualSpeed'),
  inletValveOpen: getLineNodeId('Filler', 'InletValveOpen'),
  linePressure: getLineNodeId('Filler', 'LinePressure'),
  flowRate: getLineNodeId('Filler', 'FlowRate'),
  recipe: getLineNodeId('Filler', 'Recipe'),
  bottlesFilled: getLineNodeId('Filler', 'BottlesFilled'),
  encoderPulses: getLineNodeId('Filler', 'EncoderPulses'),
  fillMode: getLineNodeId('Filler', 'FillMode'),
  fillVolume: getLineNodeId('Filler', 'FillVolume'),
  nozzleOffsets: getLineNodeId('Filler', 'NozzleOffsets'),
  pumpRunning: getLineNodeId('Filler', 'PumpRunning'),
  lastCleaning: getLineNodeId('Filler', 'LastCleaning'),
  batchCode: getLineNodeId('Filler', 'BatchCode'),
  activeRecipe: getLineNodeId('Filler', 'ActiveRecipe'),
  resetCounters: getLineNodeId('Filler', 'ResetCounters'),
  testNozzle: getLineNodeId('Filler', 'TestNozzle'),
  loadRecipe: getLineNodeId('Filler', 'LoadRecipe'),

  capper: getLineNodeId('Capper'),
  hopperLevel: getLineNodeId('Capper', 'HopperLevel'),
  headTorques: getLineNodeId('Capper', 'HeadTorques'),
  torqueLimit: getLineNodeId('Capper', 'TorqueLimit'),
  headHeight: getLineNodeId('Capper', 'HeadHeight'),
  lastInspection: getLineNodeId('Capper', 'LastInspection'),
  rejectCause: getLineNodeId('Capper', 'RejectCause'),

  labeller: getLineNodeId('Labeller'),
  palletizer: getLineNodeId('Palletizer'),
} as const;

/** The vendor types. addressSpace/lineTypes.xml defines the data types. */
export const LineTypeIds = {
  fillerType: 'ns=3;i=1001',
  fillMode: 'ns=3;i=3001',
  recipe: 'ns=3;i=3003',
  inspection: 'ns=3;i=3004',
  rejectCause: 'ns=3;i=3005',
  vendorString: 'ns=3;i=3014',
} as const;

/** Below Objects/Test. They exist only with the simulator's `testNodes` option. */
export const TestNodeIds = {
  folder: 'ns=2;s=Test',
  matrix: 'ns=2;s=Matrix',
  largeByteString: 'ns=2;s=LargeByteString',
  largeFolder: 'ns=2;s=LargeFolder',
  longHistory: 'ns=2;s=LongHistory',
} as const;

export const LARGE_BYTE_STRING_LENGTH = 1024 * 1024;
export const LARGE_FOLDER_CHILD_COUNT = 5_000;

export function getScalarNodeId(typeName: BuiltInTypeName): NodeId {
  return `ns=2;s=Scalar.${typeName}`;
}

export function getArrayNodeId(typeName: BuiltInTypeName): NodeId {
  return `ns=2;s=Array.${typeName}`;
}

export function getLargeFolderChildId(childIndex: number): NodeId {
  return `ns=2;s=LargeFolder.Tag${childIndex}`;
}
