import type { DataTypeInfo } from './dataTypeInfo';
import type { StructureDefinition, StructureField } from '../generated/types';

export type FieldLayout = Pick<StructureField, 'name' | 'dataType' | 'valueRank' | 'isOptional'>;

/** The parts of a StructureDefinition that determine the encoding. */
export interface StructureLayout extends Pick<
  StructureDefinition,
  'defaultEncodingId' | 'structureType'
> {
  fields: FieldLayout[];
}

/** Everything that the catalog knows about one DataType. */
export interface DataTypeRecord {
  info: DataTypeInfo;
  isAbstract: boolean;
  /** `null` unless the type is a structure with a DataTypeDefinition. */
  layout: StructureLayout | null;
}
