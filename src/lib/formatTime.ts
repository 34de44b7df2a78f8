import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';

/** Milliseconds since the Unix epoch, or an ISO 8601 string. All formats use the device's zone. */
type Timestamp = number | string;

/** `09:41:07` */
export function formatTime(timestamp: Timestamp): string {
  return lightFormat(timestamp, 'HH:mm:ss');
}

/** `09:41:07.250` */
export function formatPreciseTime(timestamp: Timestamp): string {
  return lightFormat(timestamp, 'HH:mm:ss.SSS');
}

/** `12 Nov 2026` */
export function formatDate(timestamp: Timestamp): string {
  return format(timestamp, 'd MMM yyyy');
}

/** `12 Nov 2026, 09:41:07` */
export function formatDateTime(timestamp: Timestamp): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}
