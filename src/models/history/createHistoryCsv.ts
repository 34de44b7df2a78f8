import Papa from 'papaparse';

import { formatValue } from '@/models/values/formatValue';
import { isNumericType } from '@/models/values/numericTypes';
import type { DataValue } from '@/opcua/builtInTypes';
import { getStatusName, isBadStatus } from '@/opcua/statusCodes';

import { getSampleTimeMs, type HistoryResult } from './historyResult';

const COLUMN_NAMES = ['Timestamp', 'Variable', 'Value', 'Unit', 'Status'];
/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern misses a formula that has leading spaces or a line break. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;
/** Where the list separator is a semicolon, Excel splits at these even inside a quoted cell. */
const SEPARATOR_BEFORE_FORMULA_PATTERN = /[;\t\r\n](?=[ "]*[=+\-@])/g;

function escapeInnerFormulas(text: string): string {
  return text.replace(SEPARATOR_BEFORE_FORMULA_PATTERN, (separator) => `${separator}'`);
}

/** Papa Parse escapes only strings, so a negative number must not be passed as one. */
function getValueCell(dataValue: DataValue): string | number | bigint {
  const { builtInType, value, statusCode } = dataValue;
  if (value === null || isBadStatus(statusCode)) return '';
  if (typeof value === 'bigint') return value;
  const text = formatValue(dataValue);
  return isNumericType(builtInType) && Number.isFinite(value)
    ? Number(text)
    : escapeInnerFormulas(text);
}

/** Returns one row for each value, oldest first. docs/events.md describes the format. */
export function createHistoryCsv({ values, variableName, details }: HistoryResult): string {
  const data = values.map((dataValue) => {
    const timeMs = getSampleTimeMs(dataValue);
    return [
      timeMs === null ? '' : new Date(timeMs).toISOString(),
      escapeInnerFormulas(variableName),
      getValueCell(dataValue),
      escapeInnerFormulas(details.unit ?? ''),
      getStatusName(dataValue.statusCode),
    ];
  });
  const csv = Papa.unparse({ fields: COLUMN_NAMES, data }, { escapeFormulae: FORMULA_PATTERN });
  return BYTE_ORDER_MARK + csv;
}
