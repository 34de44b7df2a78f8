import { hex } from '@scure/base';

/** Joins hex strings, typically one for each field, into bytes. Whitespace is ignored. */
export function parseHex(...fields: string[]): Uint8Array {
  return hex.decode(fields.join('').replace(/\s/g, ''));
}
