import type { StatusCode } from './builtInTypes';
import { StatusCodes } from './generated/StatusCodes';

// The top two bits are the severity, and the low 16 bits are flags (OPC 10000-4 §7.39.1).
const SEVERITY_SHIFT = 30;
const FLAG_BIT_COUNT = 16;

const STATUS_NAMES = new Map(
  Object.entries(StatusCodes).map(([name, statusCode]) => [statusCode >>> FLAG_BIT_COUNT, name]),
);

export function isGoodStatus(statusCode: StatusCode): boolean {
  return statusCode >>> SEVERITY_SHIFT === 0;
}

/** A status that is neither Good nor Bad is Uncertain. */
export function isBadStatus(statusCode: StatusCode): boolean {
  return statusCode >>> SEVERITY_SHIFT >= 2;
}

/** Returns the standard's name, or for a vendor's code its severity and value: `Bad (0x80FF0000)`. */
export function getStatusName(statusCode: StatusCode): string {
  return STATUS_NAMES.get(statusCode >>> FLAG_BIT_COUNT) ?? formatUnknownStatus(statusCode);
}

function formatUnknownStatus(statusCode: StatusCode): string {
  const hexDigits = statusCode.toString(16).toUpperCase().padStart(8, '0');
  return `${getSeverityName(statusCode)} (0x${hexDigits})`;
}

function getSeverityName(statusCode: StatusCode): string {
  if (isGoodStatus(statusCode)) return 'Good';
  return isBadStatus(statusCode) ? 'Bad' : 'Uncertain';
}
