import { base64, base64nopad } from '@scure/base';

import { UserError } from '@/lib/UserError';

import { type ExpandedNodeId, GUID_PATTERN, type NodeId } from './builtInTypes';

export const NULL_NODE_ID: NodeId = 'i=0';

/** Each identifier type has a null value (OPC 10000-3 §8.2.4). */
const NULL_NODE_IDS = new Set([NULL_NODE_ID, 's=', 'b=', 'g=00000000-0000-0000-0000-000000000000']);

const MAX_NAMESPACE_INDEX = 0xffff;
const MAX_NUMERIC_IDENTIFIER = 0xffff_ffff;

const EXPANDED_PREFIX_PATTERN = /^(?:svr=(\d+);)?(?:nsu=([^;]*);)?/;
const TYPED_PREFIX_PATTERN = /^(?:ns\s*=\s*(\d+)\s*;|nsu\s*=\s*([^;\s][^;]*);)?\s*([isgb])\s*=/i;
const TYPOGRAPHIC_QUOTES = /[“”„]/g;

interface ExpandedNodeIdParts {
  serverIndex: number;
  /** When set, it replaces the namespace index of `nodeId`. */
  namespaceUri: string | null;
  nodeId: NodeId;
}

export function isNullNodeId(nodeId: NodeId): boolean {
  return NULL_NODE_IDS.has(nodeId);
}

/** `identifier` includes its type, as in `i=1001` or `s=Speed`. */
export function formatNodeId(namespaceIndex: number, identifier: string): NodeId {
  return namespaceIndex === 0 ? identifier : `ns=${namespaceIndex};${identifier}`;
}

export function getNamespaceIndex(nodeId: NodeId): number {
  return nodeId.startsWith('ns=') ? Number(nodeId.slice(3, nodeId.indexOf(';'))) : 0;
}

/** Returns the identifier with its type, as in `i=1001` or `s=Speed`. */
export function getIdentifier(nodeId: NodeId): string {
  return nodeId.startsWith('ns=') ? nodeId.slice(nodeId.indexOf(';') + 1) : nodeId;
}

export function replaceNamespaceIndex(nodeId: NodeId, namespaceIndex: number): NodeId {
  return formatNodeId(namespaceIndex, getIdentifier(nodeId));
}

export function formatExpandedNodeId(parts: ExpandedNodeIdParts): ExpandedNodeId {
  const serverPrefix = parts.serverIndex === 0 ? '' : `svr=${parts.serverIndex};`;
  if (parts.namespaceUri === null) return serverPrefix + parts.nodeId;
  const escapedUri = parts.namespaceUri.replace(/[%;]/g, encodeURIComponent);
  return `${serverPrefix}nsu=${escapedUri};${getIdentifier(parts.nodeId)}`;
}

function unescapeNamespaceUri(escapedUri: string | undefined): string | null {
  return escapedUri?.replace(/%25|%3B/gi, decodeURIComponent) ?? null;
}

export function splitExpandedNodeId(expandedNodeId: ExpandedNodeId): ExpandedNodeIdParts {
  const [prefix = '', serverIndex, escapedUri] = EXPANDED_PREFIX_PATTERN.exec(expandedNodeId) ?? [];
  return {
    serverIndex: Number(serverIndex ?? 0),
    namespaceUri: unescapeNamespaceUri(escapedUri),
    nodeId: expandedNodeId.slice(prefix.length),
  };
}

/** Returns `null` for a node on another server or in a namespace that `namespaceUris` lacks. */
export function resolveExpandedNodeId(
  expandedNodeId: ExpandedNodeId,
  namespaceUris: readonly string[],
): NodeId | null {
  const { serverIndex, namespaceUri, nodeId } = splitExpandedNodeId(expandedNodeId);
  if (serverIndex !== 0) return null;
  if (namespaceUri === null) return nodeId;
  const namespaceIndex = namespaceUris.indexOf(namespaceUri);
  return namespaceIndex < 0 ? null : replaceNamespaceIndex(nodeId, namespaceIndex);
}

/**
 * Returns the canonical form of a NodeId that a user typed or pasted, or throws a `UserError`.
 * The result keeps an `nsu=` prefix, which `resolveExpandedNodeId` resolves.
 */
export function parseNodeIdText(text: string): ExpandedNodeId {
  const trimmedText = text.trim();
  const match = TYPED_PREFIX_PATTERN.exec(trimmedText);
  if (match === null) {
    throw new UserError('Enter a NodeId such as ns=3;s="Motor"."Speed" or ns=2;i=1001.');
  }
  const [prefix, namespaceIndexText, escapedUri, identifierType = ''] = match;
  const namespaceIndex = Number(namespaceIndexText ?? 0);
  if (namespaceIndex > MAX_NAMESPACE_INDEX) {
    throw new UserError(`The number after ns= must be from 0 to ${MAX_NAMESPACE_INDEX}.`);
  }
  const identifier = parseIdentifier(
    identifierType.toLowerCase(),
    trimmedText.slice(prefix.length),
  );
  return formatExpandedNodeId({
    serverIndex: 0,
    namespaceUri: unescapeNamespaceUri(escapedUri?.trim()),
    nodeId: formatNodeId(namespaceIndex, identifier),
  });
}

function parseIdentifier(identifierType: string, text: string): string {
  switch (identifierType) {
    case 'i':
      return `i=${parseNumericIdentifier(text.trim())}`;
    case 'g':
      return `g=${parseGuidIdentifier(text.trim())}`;
    case 'b':
      return `b=${parseOpaqueIdentifier(text.trim())}`;
    default:
      return `s=${parseStringIdentifier(text)}`;
  }
}

function parseNumericIdentifier(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_NUMERIC_IDENTIFIER) {
    throw new UserError(`After i=, enter a whole number from 0 to ${MAX_NUMERIC_IDENTIFIER}.`);
  }
  return Number(text);
}

function parseGuidIdentifier(text: string): string {
  const guid = text.replace(/^\{(.*)\}$/, '$1');
  if (!GUID_PATTERN.test(guid)) {
    throw new UserError('After g=, enter a GUID such as 09087e75-8e5e-499b-954f-f2a9603db28a.');
  }
  return guid.toLowerCase();
}

function parseOpaqueIdentifier(text: string): string {
  try {
    return base64.encode(base64nopad.decode(text.replace(/={1,2}$/, '')));
  } catch {
    throw new UserError('After b=, enter Base64 text.');
  }
}

/** Keeps every character, except the quotes of a Siemens name that a keyboard or editor curled. */
function parseStringIdentifier(text: string): string {
  if (text === '') throw new UserError('After s=, enter the name of the node.');
  return text.search(TYPOGRAPHIC_QUOTES) === 0 ? text.replace(TYPOGRAPHIC_QUOTES, '"') : text;
}
