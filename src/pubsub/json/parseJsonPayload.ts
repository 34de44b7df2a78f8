import { Gunzip } from 'fflate';
import { parse as parseLosslessJson } from 'lossless-json';

import { concatBytes } from '@/lib/bytes';

import { MAX_JSON_DEPTH } from '../limits';
import { checkMessageSize, UnreadableMessageError } from '../UnreadableMessageError';

export type JsonObject = Record<string, unknown>;

export const INTEGER_PATTERN = /^-?\d{1,20}$/;

const GZIP_SLICE_BYTE_LENGTH = 1_024;

const utf8Decoder = new TextDecoder();

export function isJsonObject(json: unknown): json is JsonObject {
  return typeof json === 'object' && json !== null && !Array.isArray(json);
}

/** Parses plain or gzip-compressed JSON. An integer beyond 2^53 becomes a `bigint`. */
export function parseJsonPayload(bytes: Uint8Array): unknown {
  checkMessageSize(bytes.length);
  try {
    const isGzip = bytes[0] === 0x1f && bytes[1] === 0x8b;
    const text = utf8Decoder.decode(isGzip ? decompressGzip(bytes) : bytes);
    const json: unknown = JSON.parse(text);
    // The lossless parser is interpreted, so it runs only when the native one has rounded.
    return containsUnsafeInteger(json, 1) ? parseLosslessJson(text, null, parseNumber) : json;
  } catch (error) {
    if (error instanceof UnreadableMessageError) throw error;
    throw new UnreadableMessageError('notJson', String(error));
  }
}

/** Inflates in slices, so that a payload is refused as soon as it expands past the size limit. */
function decompressGzip(bytes: Uint8Array): Uint8Array {
  const parts: Uint8Array[] = [];
  let byteLength = 0;
  const gunzip = new Gunzip((part) => {
    byteLength += part.length;
    checkMessageSize(byteLength);
    parts.push(part);
  });
  for (let offset = 0; offset < bytes.length; offset += GZIP_SLICE_BYTE_LENGTH) {
    const endOffset = offset + GZIP_SLICE_BYTE_LENGTH;
    gunzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }
  return concatBytes(parts);
}

function parseNumber(text: string): number | bigint {
  const number = Number(text);
  return !Number.isSafeInteger(number) && INTEGER_PATTERN.test(text) ? BigInt(text) : number;
}

/** Also enforces `MAX_JSON_DEPTH`, which bounds every later recursion over `json`. */
function containsUnsafeInteger(json: unknown, depth: number): boolean {
  if (typeof json === 'number') return Math.abs(json) > Number.MAX_SAFE_INTEGER;
  if (typeof json !== 'object' || json === null) return false;
  if (depth > MAX_JSON_DEPTH) {
    throw new UnreadableMessageError('tooDeep', `depth exceeds MAX_JSON_DEPTH ${MAX_JSON_DEPTH}`);
  }
  const members = Object.values(json);
  let isFound = false;
  for (let index = 0; index < members.length; index++) {
    if (containsUnsafeInteger(members[index], depth + 1)) isFound = true;
  }
  return isFound;
}
