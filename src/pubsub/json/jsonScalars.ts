import { base64 } from '@scure/base';
import { stringify as stringifyLosslessJson } from 'lossless-json';

import { clamp } from '@/lib/clamp';
import {
  BuiltInType,
  type BuiltInTypeId,
  type ExpandedNodeId,
  type ExtensionObject,
  type LocalizedText,
  type QualifiedName,
  type ScalarValue,
  type StatusCode,
} from '@/opcua/builtInTypes';
import { MAX_DATE_TIME_MS, MIN_DATE_TIME_MS } from '@/opcua/encoding/dateTime';
import { DecodingError } from '@/opcua/encoding/DecodingError';
import { NULL_EXTENSION_OBJECT } from '@/opcua/encoding/extensionObject';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { formatExpandedNodeId, formatNodeId, NULL_NODE_ID } from '@/opcua/nodeId';

import { INTEGER_PATTERN, isJsonObject, type JsonObject } from './parseJsonPayload';

export const NON_FINITE_NUMBERS: unknown[] = ['NaN', 'Infinity', '-Infinity'];

const STATUS_CODES_BY_SYMBOL = new Map<unknown, StatusCode>(Object.entries(StatusCodes));
/** Indexed by IdType. */
const IDENTIFIER_TYPES = ['i', 's', 'g', 'b'];
const BINARY_BODY_ENCODING = 1;

/** The decoders of the types that contain no other value (OPC 10000-6 §5.4.2). */
export const JSON_SCALAR_DECODERS: Partial<Record<BuiltInTypeId, (json: unknown) => ScalarValue>> =
  {
    [BuiltInType.Boolean]: decodeBoolean,
    [BuiltInType.SByte]: decodeInteger,
    [BuiltInType.Byte]: decodeInteger,
    [BuiltInType.Int16]: decodeInteger,
    [BuiltInType.UInt16]: decodeInteger,
    [BuiltInType.Int32]: decodeInteger,
    [BuiltInType.UInt32]: decodeInteger,
    [BuiltInType.Int64]: decodeBigInt,
    [BuiltInType.UInt64]: decodeBigInt,
    [BuiltInType.Float]: (json) => Math.fround(decodeDouble(json)),
    [BuiltInType.Double]: decodeDouble,
    [BuiltInType.String]: decodeString,
    [BuiltInType.DateTime]: decodeDateTime,
    [BuiltInType.Guid]: (json) => decodeString(json).toLowerCase(),
    [BuiltInType.ByteString]: decodeByteString,
    [BuiltInType.XmlElement]: decodeString,
    [BuiltInType.NodeId]: decodeNodeId,
    [BuiltInType.ExpandedNodeId]: decodeNodeId,
    [BuiltInType.StatusCode]: decodeStatusCode,
    [BuiltInType.QualifiedName]: decodeQualifiedName,
    [BuiltInType.LocalizedText]: decodeLocalizedText,
    [BuiltInType.ExtensionObject]: decodeExtensionObject,
  };

/** What the null of each nullable type decodes to in the binary encoding (OPC 10000-6 §5.1.2). */
export const NULL_VALUES: Partial<Record<BuiltInTypeId, ScalarValue>> = {
  [BuiltInType.String]: null,
  [BuiltInType.DateTime]: MIN_DATE_TIME_MS,
  [BuiltInType.Guid]: '00000000-0000-0000-0000-000000000000',
  [BuiltInType.ByteString]: null,
  [BuiltInType.XmlElement]: null,
  [BuiltInType.NodeId]: NULL_NODE_ID,
  [BuiltInType.ExpandedNodeId]: NULL_NODE_ID,
  [BuiltInType.QualifiedName]: { namespaceIndex: 0, name: '' },
  [BuiltInType.LocalizedText]: { locale: null, text: null },
  [BuiltInType.ExtensionObject]: NULL_EXTENSION_OBJECT,
};

function rejectValue(json: unknown, expectedType: string): never {
  throw new DecodingError(`JSON value of type ${typeof json} is not a valid ${expectedType}`);
}

function decodeBoolean(json: unknown): boolean {
  return typeof json === 'boolean' ? json : rejectValue(json, 'Boolean');
}

export function decodeString(json: unknown): string {
  return typeof json === 'string' ? json : rejectValue(json, 'String');
}

export function decodeObject(json: unknown): JsonObject {
  return isJsonObject(json) ? json : rejectValue(json, 'object');
}

/** Returns `null` for a member that is absent or `null`. */
export function decodeOptional<Value>(
  json: unknown,
  decode: (json: unknown) => Value,
): Value | null {
  return json === undefined || json === null ? null : decode(json);
}

/** Also accepts a quoted integer, and an enumeration in the form `<name>_<value>`. */
export function decodeInteger(json: unknown): number {
  const number = typeof json === 'string' ? Number(/(?:^|_)(-?\d{1,10})$/.exec(json)?.[1]) : json;
  return Number.isSafeInteger(number) ? (number as number) : rejectValue(json, 'integer');
}

function decodeBigInt(json: unknown): bigint {
  const text = typeof json === 'object' ? '' : String(json);
  return INTEGER_PATTERN.test(text) ? BigInt(text) : rejectValue(json, '64-bit integer');
}

function decodeDouble(json: unknown): number {
  if (typeof json === 'number') return json;
  const isNumber = typeof json === 'bigint' || NON_FINITE_NUMBERS.includes(json);
  return isNumber ? Number(json) : rejectValue(json, 'number');
}

export function decodeDateTime(json: unknown): number {
  // ECMAScript defines parsing for three fraction digits only.
  const timeMs = Date.parse(decodeString(json).replace(/(\.\d{3})\d+/, '$1'));
  if (Number.isNaN(timeMs)) rejectValue(json, 'DateTime');
  return clamp(timeMs, MIN_DATE_TIME_MS, MAX_DATE_TIME_MS);
}

function decodeByteString(json: unknown): Uint8Array {
  try {
    return base64.decode(decodeString(json));
  } catch {
    return rejectValue(json, 'ByteString');
  }
}

/** Accepts a number, a symbol or `{Code, Symbol}`. An absent status is Good. */
export function decodeStatusCode(json: unknown): StatusCode {
  const code = (isJsonObject(json) ? (json.Code ?? json.Symbol) : json) ?? 0;
  return STATUS_CODES_BY_SYMBOL.get(code) ?? decodeInteger(code) >>> 0;
}

/** A string in 1.05, and `{IdType, Id, Namespace, ServerUri}` in 1.04. */
function decodeNodeId(json: unknown): ExpandedNodeId {
  const nodeId = isJsonObject(json) ? formatNodeIdObject(json) : decodeString(json);
  return nodeId.replace(
    /^((?:(?:svr|svu|nsu?)=[^;]*;)*g=)(.*)/,
    (_match, prefix: string, guid: string) => prefix + guid.toLowerCase(),
  );
}

function formatNodeIdObject({ IdType = 0, Id = 0, Namespace = 0, ServerUri }: JsonObject): string {
  const identifierType = IDENTIFIER_TYPES[decodeInteger(IdType)] ?? rejectValue(IdType, 'IdType');
  const identifier = identifierType === 'i' ? decodeInteger(Id) : decodeString(Id);
  const hasUri = typeof Namespace === 'string';
  return formatExpandedNodeId({
    serverIndex: typeof ServerUri === 'number' ? ServerUri : 0,
    namespaceUri: hasUri ? Namespace : null,
    nodeId: formatNodeId(hasUri ? 0 : decodeInteger(Namespace), `${identifierType}=${identifier}`),
  });
}

/** `<index>:<name>` in 1.05, and `{Name, Uri}` in 1.04. A namespace URI stays part of the name. */
function decodeQualifiedName(json: unknown): QualifiedName {
  if (typeof json === 'string') {
    const [prefix = '', namespaceIndex = 0] = /^(\d+):/.exec(json) ?? [];
    return { namespaceIndex: Number(namespaceIndex), name: json.slice(prefix.length) };
  }
  const { Name, Uri = 0 } = decodeObject(json);
  const name = decodeString(Name ?? '');
  return typeof Uri === 'string'
    ? { namespaceIndex: 0, name: `nsu=${Uri};${name}` }
    : { namespaceIndex: decodeInteger(Uri), name };
}

function decodeLocalizedText(json: unknown): LocalizedText {
  if (typeof json === 'string') return { locale: null, text: json };
  const { Locale, Text } = decodeObject(json);
  return { locale: decodeOptional(Locale, decodeString), text: decodeOptional(Text, decodeString) };
}

/** A structure that is itself JSON is kept as JSON text. */
function decodeExtensionObject(json: unknown): ExtensionObject {
  const { UaTypeId, UaEncoding, UaBody, ...members } = decodeObject(json);
  const { TypeId, Encoding, Body } =
    'TypeId' in members ? members : { TypeId: UaTypeId, Encoding: UaEncoding, Body: UaBody };
  const typeId = decodeOptional(TypeId, decodeNodeId) ?? NULL_NODE_ID;
  if (Encoding === BINARY_BODY_ENCODING) {
    return { typeId, body: decodeOptional(Body, decodeByteString) };
  }
  const body = typeof Body === 'string' ? Body : stringifyLosslessJson(Body ?? members);
  return { typeId, body: body ?? null };
}
