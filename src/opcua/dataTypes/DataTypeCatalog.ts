import type { NodeId, Variant } from '../builtInTypes';
import { DataTypeCache } from './DataTypeCache';
import type { DataTypeInfo } from './dataTypeInfo';
import type { DataTypeRecord } from './DataTypeRecord';
import { type DecodedTree, decodeFieldTree } from './decodeFieldTree';
import type { FieldNode } from './fieldTree';
import type { DataTypeServices } from './readDataTypes';
import { NodeIds } from '../generated/NodeIds';

/**
 * Resolves a server's DataTypes and decodes its structures. Create one for each session, because
 * types can change between sessions. A method rejects only when a request fails.
 */
export class DataTypeCatalog {
  private cache: DataTypeCache;
  /** The encodings whose cached definition has matched a value. */
  private readonly matchedEncodingIds = new Set<NodeId>();

  constructor(private readonly services: DataTypeServices) {
    this.cache = new DataTypeCache(services);
  }

  /** The number of requests depends on the depth of the type hierarchy, not on the type count. */
  async resolveDataTypes(dataTypeIds: readonly NodeId[]): Promise<DataTypeInfo[]> {
    const { cache } = this;
    await cache.loadDataTypes(dataTypeIds);
    return dataTypeIds.map((dataTypeId) => (cache.getDataType(dataTypeId) as DataTypeRecord).info);
  }

  async resolveDataType(dataTypeId: NodeId): Promise<DataTypeInfo> {
    const [info] = await this.resolveDataTypes([dataTypeId]);
    return info as DataTypeInfo;
  }

  /**
   * Decodes every structure in `variant`; one that cannot be decoded becomes an `undecoded` node.
   * `declaredDataTypeId` is the variable's DataType, which identifies the structure on a server
   * that omits HasEncoding references.
   */
  async decodeValue(
    variant: Variant,
    declaredDataTypeId: NodeId = NodeIds.BaseDataType,
  ): Promise<FieldNode> {
    const { node, encodingIds, mismatchedEncodingIds } = await this.loadAndDecode(
      variant,
      declaredDataTypeId,
    );
    if (mismatchedEncodingIds.length === 0) {
      for (const encodingId of encodingIds) this.matchedEncodingIds.add(encodingId);
    }
    if (!mismatchedEncodingIds.some((id) => this.matchedEncodingIds.has(id))) return node;

    // A definition that matched before and no longer does was changed by a download to the PLC.
    this.cache = new DataTypeCache(this.services);
    this.matchedEncodingIds.clear();
    return (await this.loadAndDecode(variant, declaredDataTypeId)).node;
  }

  /** Repeats the decoding, because a nested ExtensionObject shows only once its parent is decoded. */
  private async loadAndDecode(variant: Variant, declaredDataTypeId: NodeId): Promise<DecodedTree> {
    const { cache } = this;
    await cache.loadStructures([declaredDataTypeId]);
    for (;;) {
      const tree = decodeFieldTree(variant, declaredDataTypeId, cache);
      const unknownEncodingIds = tree.encodingIds.filter((id) => !cache.hasEncoding(id));
      if (unknownEncodingIds.length === 0) return tree;
      await cache.loadEncodings(unknownEncodingIds);
    }
  }
}
