import type { BinaryReader } from '../encoding/BinaryReader';
import { decodeExpandedNodeId, decodeNodeId } from '../encoding/nodeIdCodec';
import type { ServiceCodec } from '../encoding/ServiceCodec';
import { TextBlockReader } from '../encoding/TextBlockReader';
import { decodeDistinctText, decodeQualifiedName } from '../encoding/textCodecs';
import { isNullNodeId } from '../nodeId';
import type { BrowseOutcome, Reference } from '../serviceTypes';

/** A BrowseResult (OPC 10000-4 §7.6). */
export interface BrowsePage extends BrowseOutcome {
  continuationPoint: Uint8Array | null;
}

/**
 * Makes Browse or BrowseNext decode straight to `Reference`s. Converting the generated types
 * afterwards would take about a third more CPU time for a large folder.
 */
export function createBrowseCodec<Request>(
  service: ServiceCodec<Request, unknown>,
  namespaceUris: readonly string[],
): ServiceCodec<Request, { results: BrowsePage[] }> {
  /** A ReferenceDescription (OPC 10000-4 §7.30). */
  function decodeReference(reader: BinaryReader): Reference {
    const referenceTypeId = decodeNodeId(reader);
    reader.skipBytes(1); // isForward
    const nodeId = decodeExpandedNodeId(reader, namespaceUris);
    const browseNameOffset = reader.offset;
    const browseName = decodeQualifiedName(reader);
    const displayName = decodeDistinctText(reader, browseNameOffset) || browseName.name;
    const nodeClass = reader.readInt32();
    const typeDefinition = decodeExpandedNodeId(reader, namespaceUris);
    const typeDefinitionId = isNullNodeId(typeDefinition) ? null : typeDefinition;
    return { referenceTypeId, nodeId, browseName, displayName, nodeClass, typeDefinitionId };
  }

  function decodePage(reader: BinaryReader): BrowsePage {
    return {
      statusCode: reader.readUInt32(),
      continuationPoint: reader.readByteString(),
      references: reader.readArray(decodeReference),
    };
  }

  function decodeResponse(reader: BinaryReader): { results: BrowsePage[] } {
    const resultsReader = new TextBlockReader(reader.readBytes(reader.remainingByteCount));
    return { results: resultsReader.readArray(decodePage) };
  }

  return { ...service, decodeResponse };
}
