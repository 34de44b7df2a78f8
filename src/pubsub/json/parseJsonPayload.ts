import { gunzipSync } from 'fflate';
import { parse as parseLosslessJson } from 'lossless-json';

import { BinaryReader } from '@/opcua/encoding/BinaryReader';

import { MAX_JSON_DEPTH } from '../limits';
import { checkMessageSize, UnreadableMessageError } from '../UnreadableMessageError';

export type JsonObject = Record<string, unknown>;

export const INTEGER_PATTERN = /^-?\d{1,20}$/;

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

function decompressGzip(bytes: Uint8Array): Uint8Array {
  // fflate allocates the size that the trailer states (RFC 1952 §2.3.1), and never more.
  checkMessageSize(new BinaryReader(bytes.subarray(-4)).readUInt32());
  return gunzipSync(bytes);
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
