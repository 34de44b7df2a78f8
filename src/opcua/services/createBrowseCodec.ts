import { BinaryReader } from '../encoding/BinaryReader';
import {
  decodeExpandedNodeId,
  decodeExpandedNodeIdStart,
  decodeNodeId,
} from '../encoding/nodeIdCodec';
import type { ServiceCodec } from '../encoding/ServiceCodec';
import { StringBatch } from '../encoding/StringBatch';
import { decodeDistinctText } from '../encoding/textCodecs';
import { isNullNodeId } from '../nodeId';
import type { BrowseOutcome, Reference } from '../serviceTypes';

/** A BrowseResult (OPC 10000-4 §7.6). */
export interface BrowsePage extends BrowseOutcome {
  continuationPoint: Uint8Array | null;
}

/**
 * Makes Browse or BrowseNext decode straight to `Reference`s. Converting the generated types
 * afterwards would take about a third more CPU time for a large folder. Decoding overwrites the
 * response message.
 */
export function createBrowseCodec<Request>(
  service: ServiceCodec<Request, unknown>,
  namespaceUris: readonly string[],
): ServiceCodec<Request, { results: BrowsePage[] }> {
  return {
    ...service,
    decodeResponse: (reader) => ({
      results: decodePages(reader.readBytes(reader.remainingByteCount), namespaceUris),
    }),
  };
}

/** Overwrites `bytes`, so the pages hold no view of it. */
function decodePages(bytes: Uint8Array, namespaceUris: readonly string[]): BrowsePage[] {
  const strings = new StringBatch(bytes);

  /** A ReferenceDescription (OPC 10000-4 §7.30), without the two Strings that it adds to `strings`. */
  function decodeReference(reader: BinaryReader): Reference {
    const referenceTypeId = decodeNodeId(reader);
    reader.skipBytes(1); // isForward
    const nodeId = decodeExpandedNodeIdStart(reader, namespaceUris, strings);
    const browseName = { namespaceIndex: reader.readUInt16(), name: '' };
    const nameByteCount = reader.readStringLength();
    const nameOffset = reader.skipBytes(nameByteCount);
    const displayName = decodeDistinctText(reader, nameOffset, nameByteCount) ?? '';
    strings.addString(nameOffset, nameByteCount);
    const nodeClass = reader.readInt32();
    const typeDefinition = decodeExpandedNodeId(reader, namespaceUris);
    const typeDefinitionId = isNullNodeId(typeDefinition) ? null : typeDefinition;
    return { referenceTypeId, nodeId, browseName, displayName, nodeClass, typeDefinitionId };
  }

  const pages = new BinaryReader(bytes).readArray((reader) => ({
    statusCode: reader.readUInt32(),
    continuationPoint: reader.readByteString()?.slice() ?? null,
    references: reader.readArray(decodeReference),
  }));
  completeReferences(pages, strings.decodeStrings());
  return pages;
}

/** `texts` holds the remainder of the NodeId and the name of each reference, in order. */
function completeReferences(pages: readonly BrowsePage[], texts: readonly string[]): void {
  let textIndex = 0;
  for (const { references } of pages) {
    references.forEach((reference) => {
      reference.nodeId += texts[textIndex++];
      reference.browseName.name = texts[textIndex++] as string;
      reference.displayName ||= reference.browseName.name;
    });
  }
}
