/** The built-in types and their ids (OPC 10000-6 §5.1.2). */
export const BuiltInType = {
  Null: 0,
  Boolean: 1,
  SByte: 2,
  Byte: 3,
  Int16: 4,
  UInt16: 5,
  Int32: 6,
  UInt32: 7,
  Int64: 8,
  UInt64: 9,
  Float: 10,
  Double: 11,
  String: 12,
  DateTime: 13,
  Guid: 14,
  ByteString: 15,
  XmlElement: 16,
  NodeId: 17,
  ExpandedNodeId: 18,
  StatusCode: 19,
  QualifiedName: 20,
  LocalizedText: 21,
  ExtensionObject: 22,
  DataValue: 23,
  Variant: 24,
  DiagnosticInfo: 25,
} as const;

export type BuiltInTypeName = keyof typeof BuiltInType;
export type BuiltInTypeId = (typeof BuiltInType)[BuiltInTypeName];

/** Indexed by `BuiltInTypeId`. */
export const BUILT_IN_TYPE_NAMES = Object.keys(BuiltInType) as BuiltInTypeName[];

export function getBuiltInTypeName(builtInType: BuiltInTypeId): BuiltInTypeName {
  return BUILT_IN_TYPE_NAMES[builtInType] as BuiltInTypeName;
}

/** The string form of a Guid (OPC 10000-6 §5.1.3). */
export const GUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/**
 * The canonical string form (OPC 10000-6 §5.1.12), such as `i=85` or `ns=3;s="DB"."Tag"`, so that
 * `===` and `Map` compare NodeIds. Namespace 0 is omitted and a Guid is lower case.
 */
export type NodeId = string;

/** A `NodeId`, prefixed by `svr=` or `nsu=` when it has a server index or a namespace URI. */
export type ExpandedNodeId = string;

/** An unsigned 32-bit status code (OPC 10000-4 §7.39). */
export type StatusCode = number;

export interface QualifiedName {
  namespaceIndex: number;
  name: string;
}

export interface LocalizedText {
  locale: string | null;
  text: string | null;
}

/** An encoded structure. `typeId` identifies the encoding; an XML body is a string. */
export interface ExtensionObject {
  typeId: NodeId;
  body: Uint8Array | string | null;
}

export interface DiagnosticInfo {
  symbolicId?: number;
  namespaceUri?: number;
  locale?: number;
  localizedText?: number;
  additionalInfo?: string | null;
  innerStatusCode?: StatusCode;
  innerDiagnosticInfo?: DiagnosticInfo;
}

/**
 * Int64 and UInt64 are `bigint`. DateTime is a `number` of whole milliseconds since the Unix epoch.
 * Guid, XmlElement, NodeId and ExpandedNodeId are `string`. ByteString is `Uint8Array`.
 */
export type ScalarValue =
  | null
  | boolean
  | number
  | bigint
  | string
  | Uint8Array
  | QualifiedName
  | LocalizedText
  | ExtensionObject
  | DataValue
  | Variant
  | DiagnosticInfo;

export interface Variant {
  builtInType: BuiltInTypeId;
  /** An array is a plain `Array`. A matrix is flat, with the last index varying fastest. */
  value: ScalarValue | ScalarValue[];
  /** Present only for a matrix. */
  arrayDimensions?: number[];
}

/** Extends `Variant` instead of containing one, so that a decoded value is one allocation. */
export interface DataValue extends Variant {
  statusCode: StatusCode;
  sourceTimestampMs: number | null;
  serverTimestampMs: number | null;
}

/** The ValueRank of a value that is not an array (OPC 10000-3 §5.6.2). */
export const SCALAR_VALUE_RANK = -1;
