import {
  BuiltInType,
  type BuiltInTypeId,
  type ExtensionObject,
  type NodeId,
  type ScalarValue,
  type Variant,
} from '../builtInTypes';
import type { DataTypeRecord, FieldLayout, StructureLayout } from './DataTypeRecord';
import type { FieldNode, StructureNode } from './fieldTree';
import { BinaryReader, type Decoder } from '../encoding/BinaryReader';
import { DecodingError } from '../encoding/DecodingError';
import { decodeMatrix, getScalarDecoder } from '../encoding/variantCodec';
import { StructureType } from '../generated/enumerations';

// A definition can recurse, or multiply empty structures, without consuming a byte.
const MAX_DEPTH = 32;
const MAX_FIELD_COUNT = 200_000;

export interface DataTypeLookup {
  getDataType(dataTypeId: NodeId): DataTypeRecord | undefined;
  getEncodedDataType(encodingId: NodeId): DataTypeRecord | undefined;
}

export interface DecodedTree {
  node: FieldNode;
  /** The encoding of every ExtensionObject that was reached. */
  encodingIds: NodeId[];
  /** Those with a body that did not match its definition. */
  mismatchedEncodingIds: NodeId[];
}

/** Decodes the structures in one value by their definitions (OPC 10000-6 §5.2.6 to §5.2.8). */
export function decodeFieldTree(
  variant: Variant,
  declaredDataTypeId: NodeId,
  lookup: DataTypeLookup,
): DecodedTree {
  const decoder = new FieldTreeDecoder(lookup);
  return {
    node: decoder.decodeVariant(variant, lookup.getDataType(declaredDataTypeId), 0),
    encodingIds: [...decoder.encodingIds],
    mismatchedEncodingIds: [...decoder.mismatchedEncodingIds],
  };
}

class DefinitionMissingError extends DecodingError {}

class FieldTreeDecoder {
  readonly encodingIds = new Set<NodeId>();
  readonly mismatchedEncodingIds = new Set<NodeId>();
  private fieldCount = 0;

  constructor(private readonly lookup: DataTypeLookup) {}

  decodeVariant(
    variant: Variant,
    declaredType: DataTypeRecord | undefined,
    depth: number,
  ): FieldNode {
    const { builtInType, value, arrayDimensions } = variant;
    if (!Array.isArray(value)) return this.createNode(builtInType, value, declaredType, depth);
    const elements = value.map((element) =>
      this.createNode(builtInType, element, declaredType, depth),
    );
    return { kind: 'array', elements, ...(arrayDimensions && { arrayDimensions }) };
  }

  private createNode(
    builtInType: BuiltInTypeId,
    value: ScalarValue,
    declaredType: DataTypeRecord | undefined,
    depth: number,
  ): FieldNode {
    if (builtInType === BuiltInType.Variant) {
      return this.decodeVariant(value as Variant, undefined, depth);
    }
    if (builtInType === BuiltInType.ExtensionObject) {
      return this.decodeExtensionObject(value as ExtensionObject, declaredType, depth);
    }
    const enumValue = declaredType?.info.enumValues?.find((candidate) => candidate.value === value);
    return { kind: 'scalar', builtInType, value, enumName: enumValue?.name ?? null };
  }

  private decodeExtensionObject(
    { typeId, body }: ExtensionObject,
    declaredType: DataTypeRecord | undefined,
    depth: number,
  ): FieldNode {
    if (body === null) return this.createNode(BuiltInType.Null, null, undefined, depth);
    this.encodingIds.add(typeId);
    const dataType = this.lookup.getEncodedDataType(typeId) ?? getConcreteStructure(declaredType);
    try {
      if (!dataType) throw new DefinitionMissingError(`encodingId ${typeId} has no DataType`);
      return this.decodeBody(body, dataType, depth);
    } catch (error) {
      if (!(error instanceof DecodingError)) throw error;
      const reason = error instanceof DefinitionMissingError ? 'definitionMissing' : 'bodyMismatch';
      if (reason === 'bodyMismatch') this.mismatchedEncodingIds.add(typeId);
      return { kind: 'undecoded', typeName: dataType?.info.name ?? typeId, body, reason };
    }
  }

  private decodeBody(
    body: Uint8Array | string,
    dataType: DataTypeRecord,
    depth: number,
  ): FieldNode {
    if (typeof body === 'string') throw new DecodingError('the body is XML');
    const reader = new BinaryReader(body);
    const node = this.decodeStructure(reader, dataType, depth);
    // Leftover bytes show that the definition is wrong, and with it any of the decoded fields.
    if (reader.remainingByteCount > 0) {
      throw new DecodingError(
        `remainingByteCount ${reader.remainingByteCount} after the last field`,
      );
    }
    return node;
  }

  private decodeStructure(
    reader: BinaryReader,
    { info, layout }: DataTypeRecord,
    depth: number,
  ): StructureNode {
    if (!layout) throw new DefinitionMissingError(`DataType ${info.dataTypeId} has no definition`);
    this.fieldCount += layout.fields.length;
    if (depth > MAX_DEPTH || this.fieldCount > MAX_FIELD_COUNT) {
      throw new DecodingError(`depth ${depth} or fieldCount ${this.fieldCount} exceeds its limit`);
    }
    const fields = decodePresentFields(reader, layout).map((field) => ({
      name: field.name ?? '',
      node: decodeField(reader, field, this.getElementDecoder(layout, field, depth + 1)),
    }));
    return { kind: 'structure', typeName: info.name, fields };
  }

  private getElementDecoder(
    layout: StructureLayout,
    field: FieldLayout,
    depth: number,
  ): Decoder<FieldNode> {
    const dataType = this.lookup.getDataType(field.dataType);
    const builtInType = dataType?.info.builtInType;
    if (!builtInType) throw new DefinitionMissingError(`DataType ${field.dataType} is unknown`);
    // A structure is embedded without an ExtensionObject unless the field can hold subtypes.
    if (getConcreteStructure(dataType) && !allowsSubtypes(layout, field)) {
      return (reader) => this.decodeStructure(reader, dataType, depth);
    }
    const decodeScalar = getScalarDecoder(builtInType);
    return (reader) => this.createNode(builtInType, decodeScalar(reader), dataType, depth);
  }
}

function getConcreteStructure(dataType: DataTypeRecord | undefined): DataTypeRecord | undefined {
  const isStructure = dataType?.info.builtInType === BuiltInType.ExtensionObject;
  return isStructure && !dataType.isAbstract ? dataType : undefined;
}

/** In these two structure types, IsOptional means AllowSubTypes (OPC 10000-3 §8.51). */
function allowsSubtypes({ structureType }: StructureLayout, { isOptional }: FieldLayout): boolean {
  return (
    isOptional &&
    (structureType === StructureType.StructureWithSubtypedValues ||
      structureType === StructureType.UnionWithSubtypedValues)
  );
}

function decodePresentFields(reader: BinaryReader, layout: StructureLayout): FieldLayout[] {
  switch (layout.structureType) {
    case StructureType.StructureWithOptionalFields:
      return selectMaskedFields(layout.fields, reader.readUInt32());
    case StructureType.Union:
    case StructureType.UnionWithSubtypedValues:
      return selectUnionField(layout.fields, reader.readUInt32());
    default:
      return layout.fields;
  }
}

function selectMaskedFields(fields: FieldLayout[], encodingMask: number): FieldLayout[] {
  const optionalFields = fields.filter(({ isOptional }) => isOptional);
  if (optionalFields.length > 32 || encodingMask >= 2 ** optionalFields.length) {
    throw new DecodingError(
      `encodingMask ${encodingMask} does not fit ${optionalFields.length} fields`,
    );
  }
  return fields.filter(
    (field) => !field.isOptional || (encodingMask >>> optionalFields.indexOf(field)) & 1,
  );
}

/** `switchField` counts from 1, and 0 selects no field. */
function selectUnionField(fields: FieldLayout[], switchField: number): FieldLayout[] {
  if (switchField > fields.length) {
    throw new DecodingError(`switchField ${switchField} exceeds fieldCount ${fields.length}`);
  }
  return fields.filter((_, index) => index + 1 === switchField);
}

function decodeField(
  reader: BinaryReader,
  { valueRank }: FieldLayout,
  decodeElement: Decoder<FieldNode>,
): FieldNode {
  if (valueRank < 0) return decodeElement(reader);
  if (valueRank < 2) return { kind: 'array', elements: reader.readArray(decodeElement) };
  return { kind: 'array', ...decodeMatrix(reader, decodeElement) };
}
