import { BUILT_IN_TYPE_NAMES, BuiltInType, type BuiltInTypeId, type NodeId } from '../builtInTypes';
import type { DataTypeRecord } from './DataTypeRecord';
import { StructureType } from '../generated/enumerations';
import { NodeIds } from '../generated/NodeIds';
import { STANDARD_STRUCTURES } from '../generated/standardStructures';

function createRecord(
  dataTypeId: NodeId,
  name: string,
  builtInType: BuiltInTypeId,
): DataTypeRecord {
  return {
    info: { dataTypeId, name, builtInType, enumValues: null },
    isAbstract: false,
    layout: null,
  };
}

function createNamedRecord(name: keyof typeof NodeIds, builtInType: BuiltInTypeId): DataTypeRecord {
  return createRecord(NodeIds[name], name, builtInType);
}

/** The DataType of a built-in type has the type's id as its numeric identifier. */
const BUILT_IN_RECORDS = BUILT_IN_TYPE_NAMES.filter((name) => name !== 'Null').map((name) =>
  createRecord(`i=${BuiltInType[name]}`, name, BuiltInType[name]),
);

const NAMED_RECORDS = [
  // These two replace the built-in types ExtensionObject and Variant, which have the same ids.
  { ...createNamedRecord('Structure', BuiltInType.ExtensionObject), isAbstract: true },
  createNamedRecord('BaseDataType', BuiltInType.Variant),
  createNamedRecord('Number', BuiltInType.Variant),
  createNamedRecord('Integer', BuiltInType.Variant),
  createNamedRecord('UInteger', BuiltInType.Variant),
  createNamedRecord('Enumeration', BuiltInType.Int32),
  createNamedRecord('Duration', BuiltInType.Double),
  createNamedRecord('UtcTime', BuiltInType.DateTime),
];

const STRUCTURE_RECORDS = STANDARD_STRUCTURES.map(({ dataTypeId, name, ...layout }) => ({
  ...createRecord(dataTypeId, name, BuiltInType.ExtensionObject),
  layout: { ...layout, structureType: StructureType.Structure },
}));

/** The types of namespace 0 that need no request. Small servers do not even have their nodes. */
export const STANDARD_DATA_TYPES: ReadonlyMap<NodeId, DataTypeRecord> = new Map(
  [...BUILT_IN_RECORDS, ...NAMED_RECORDS, ...STRUCTURE_RECORDS].map((record) => [
    record.info.dataTypeId,
    record,
  ]),
);
