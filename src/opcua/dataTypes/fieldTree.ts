import type { BuiltInTypeId, ExtensionObject, ScalarValue } from '../builtInTypes';

/** Also a valid `Variant`. */
export interface ScalarNode {
  kind: 'scalar';
  builtInType: BuiltInTypeId;
  value: ScalarValue;
  enumName: string | null;
}

export interface ArrayNode {
  kind: 'array';
  /** A matrix is flat, with the last index varying fastest. */
  elements: FieldNode[];
  /** Present only for a matrix. */
  arrayDimensions?: number[];
}

export interface StructureNode {
  kind: 'structure';
  typeName: string;
  /** Without absent optional fields. A union has its selected field, or none. */
  fields: { name: string; node: FieldNode }[];
}

export interface UndecodedNode {
  kind: 'undecoded';
  typeName: string;
  body: ExtensionObject['body'];
  /**
   * `definitionMissing`: the server has no DataTypeDefinition for the type or for one of its
   * fields, like every server before version 1.04. `bodyMismatch`: the body is XML or does not
   * match the definition.
   */
  reason: 'definitionMissing' | 'bodyMismatch';
}

/** A decoded structure, or one of its fields. A null ExtensionObject is a scalar of type Null. */
export type FieldNode = ScalarNode | ArrayNode | StructureNode | UndecodedNode;
