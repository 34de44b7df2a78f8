import type { CommandFailure } from '@/models/commandOutcome';
import type { StoredNode } from '@/models/records/common';
import type { StatusCode, Variant } from '@/opcua/builtInTypes';

import type { ResolvedTagLink } from './tagReading';

export interface WriteRequest {
  link: ResolvedTagLink;
  /** The tag and its server's namespace table, with which `link` is verified. */
  storedNode: StoredNode;
  namespaceUris: readonly string[];
  /** A scalar. */
  value: Variant;
  /** Set to write one element of a one-dimensional array. */
  elementIndex?: number;
  /** Writes the element by reading and writing the whole array, instead of by IndexRange. */
  rewritesArray?: boolean;
}

export type WriteOutcome =
  /** `readBack` is the written scalar or element as read afterwards, or `null` if that failed. */
  | { kind: 'written'; statusCode: StatusCode; readBack: Variant | null }
  | CommandFailure
  /** Refused with a status that suggests that the server cannot write by IndexRange. */
  | { kind: 'elementRefused'; statusCode: StatusCode }
  /** Not sent, because the tag no longer resolves to the node of `link`. */
  | { kind: 'nodeChanged' };

export interface WriteResult {
  request: WriteRequest;
  outcome: WriteOutcome;
}
