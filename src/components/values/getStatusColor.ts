import type { StatusCode } from '@/opcua/builtInTypes';
import { isBadStatus, isGoodStatus } from '@/opcua/statusCodes';

/** The colour of a status name. Good is neutral, so that only a fault draws attention. */
export function getStatusColor(statusCode: StatusCode): 'foreground-muted' | 'warning' | 'danger' {
  if (isGoodStatus(statusCode)) return 'foreground-muted';
  return isBadStatus(statusCode) ? 'danger' : 'warning';
}
