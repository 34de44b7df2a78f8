import { formatValue } from '@/models/values/formatValue';
import type { DataValue } from '@/opcua/builtInTypes';
import { isBadStatus } from '@/opcua/statusCodes';

/** Returns `undefined` for a variable that is absent, unreadable or empty. */
export function formatDetail(dataValue: DataValue | undefined): string | undefined {
  if (!dataValue || dataValue.value === null || isBadStatus(dataValue.statusCode)) return undefined;
  return formatValue(dataValue) || undefined;
}
