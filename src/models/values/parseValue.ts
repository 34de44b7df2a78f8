import { hex } from '@scure/base';

import { getUserMessage } from '@/lib/UserError';
import {
  BuiltInType,
  type BuiltInTypeId,
  GUID_PATTERN,
  type ScalarValue,
  type Variant,
} from '@/opcua/builtInTypes';
import type { DataTypeInfo } from '@/opcua/dataTypes/dataTypeInfo';
import { parseNodeIdText, resolveExpandedNodeId } from '@/opcua/nodeId';

import { formatValue } from './formatValue';
import { INTEGER_RANGES, type IntegerRange } from './numericTypes';
import { parseDateTime } from './parseDateTime';
import { parseDecimal, parseInteger, parseSinglePrecision } from './parseNumber';
import { acceptInput, type ParseResult, rejectInput } from './parseResult';

/** What an input needs to know about a DataType. */
export type ValueType = Pick<DataTypeInfo, 'name' | 'builtInType' | 'enumValues'>;

type ScalarParser = (text: string, groupingSeparator: string) => ParseResult<ScalarValue>;

function parseBoolean(text: string): ParseResult<boolean> {
  return text === 'true' || text === 'false'
    ? acceptInput(text === 'true')
    : rejectInput('Choose true or false');
}

/** Each group must hold whole bytes, so that `1 2` is not read as the single byte 0x12. */
function parseBytes(text: string): ParseResult<Uint8Array> {
  const groups = text.split(/[\s,:-]+/).map((group) => group.toLowerCase().replace(/^0x/, ''));
  return groups.every((group) => group.length % 2 === 0 && /^[0-9a-f]*$/.test(group))
    ? acceptInput(hex.decode(groups.join('')))
    : rejectInput('Enter each byte as two hex digits, such as 0A FF 10');
}

function parseGuid(text: string): ParseResult<string> {
  const guid = text.trim().replace(/^\{(.*)\}$/, '$1');
  return GUID_PATTERN.test(guid)
    ? acceptInput(guid.toLowerCase())
    : rejectInput('Enter a GUID, such as 09087e75-8e5e-499b-954f-f2a9603db28a');
}

function parseNodeId(text: string): ParseResult<string> {
  try {
    const nodeId = resolveExpandedNodeId(parseNodeIdText(text), []);
    return nodeId === null ? rejectInput('Use ns= instead of nsu=') : acceptInput(nodeId);
  } catch (error) {
    return rejectInput(getUserMessage(error, 'Enter a NodeId'));
  }
}

function createIntegerParser(builtInType: BuiltInTypeId, range: IntegerRange): ScalarParser {
  const is64Bit = builtInType === BuiltInType.Int64 || builtInType === BuiltInType.UInt64;
  return (text) => {
    const result = parseInteger(text, range);
    return result.isValid && !is64Bit ? acceptInput(Number(result.value)) : result;
  };
}

const NON_INTEGER_PARSERS: Partial<Record<BuiltInTypeId, ScalarParser>> = {
  [BuiltInType.Boolean]: parseBoolean,
  [BuiltInType.Float]: parseSinglePrecision,
  [BuiltInType.Double]: parseDecimal,
  [BuiltInType.String]: acceptInput,
  [BuiltInType.DateTime]: parseDateTime,
  [BuiltInType.Guid]: parseGuid,
  [BuiltInType.ByteString]: parseBytes,
  [BuiltInType.XmlElement]: acceptInput,
  [BuiltInType.NodeId]: parseNodeId,
  [BuiltInType.LocalizedText]: (text) => acceptInput({ locale: null, text }),
};

function findParser(builtInType: BuiltInTypeId): ScalarParser | undefined {
  const range = INTEGER_RANGES[builtInType];
  return range ? createIntegerParser(builtInType, range) : NON_INTEGER_PARSERS[builtInType];
}

export function isEditableType({ builtInType }: ValueType): boolean {
  return builtInType !== null && findParser(builtInType) !== undefined;
}

/**
 * Parses `text` as a scalar of exactly `valueType`. A Boolean is `true` or `false`, and an
 * enumeration is its number. `groupingSeparator` is that of the device's locale.
 */
export function parseValue(
  text: string,
  { name, builtInType, enumValues }: ValueType,
  groupingSeparator: string,
): ParseResult<Variant> {
  const parseScalar = builtInType !== null && findParser(builtInType);
  if (!parseScalar) return rejectInput(`Values of type ${name} cannot be entered`);
  if (enumValues && !enumValues.some(({ value }) => String(value) === text)) {
    return rejectInput('Choose a value');
  }
  const result = parseScalar(text, groupingSeparator);
  return result.isValid ? acceptInput({ builtInType, value: result.value }) : result;
}

/**
 * Formats a parsed value for confirmation: text is quoted, so that spaces around it are visible,
 * and an enumeration has both its name and its number.
 */
export function formatInputValue(variant: Variant, enumValues?: ValueType['enumValues']): string {
  const text = formatValue(variant, enumValues);
  if (enumValues) return `${text} (${formatValue(variant)})`;
  const isText =
    variant.builtInType === BuiltInType.String || variant.builtInType === BuiltInType.LocalizedText;
  return isText || text === '' ? `“${text}”` : text;
}
