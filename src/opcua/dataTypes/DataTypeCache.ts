import type { NodeId } from '../builtInTypes';
import type { DataTypeRecord } from './DataTypeRecord';
import type { DataTypeLookup } from './decodeFieldTree';
import { type DataTypeServices, findReferenceSources, readDataTypes } from './readDataTypes';
import { STANDARD_DATA_TYPES } from './standardDataTypes';
import { NodeIds } from '../generated/NodeIds';
import { STANDARD_STRUCTURES } from '../generated/standardStructures';

/** The DataTypes and encodings loaded so far. A failed request caches nothing. */
export class DataTypeCache implements DataTypeLookup {
  private readonly records = new Map(STANDARD_DATA_TYPES);
  /** `null` for an encoding without an inverse HasEncoding reference. */
  private readonly dataTypeIdsByEncodingId = new Map<NodeId, NodeId | null>(
    STANDARD_STRUCTURES.map(({ defaultEncodingId, dataTypeId }) => [defaultEncodingId, dataTypeId]),
  );
  private lastLoad: Promise<unknown> = Promise.resolve();

  constructor(private readonly services: DataTypeServices) {}

  getDataType(dataTypeId: NodeId): DataTypeRecord | undefined {
    return this.records.get(dataTypeId);
  }

  /** Prefers the HasEncoding reference, because some servers state a wrong DefaultEncodingId. */
  getEncodedDataType(encodingId: NodeId): DataTypeRecord | undefined {
    const dataTypeId = this.dataTypeIdsByEncodingId.get(encodingId);
    if (dataTypeId === undefined) return undefined;
    if (dataTypeId !== null) return this.records.get(dataTypeId);
    return [...this.records.values()].find(
      ({ layout }) => layout?.defaultEncodingId === encodingId,
    );
  }

  hasEncoding(encodingId: NodeId): boolean {
    return this.dataTypeIdsByEncodingId.has(encodingId);
  }

  /** Loads run one at a time, so that concurrent callers do not request the same type twice. */
  async loadDataTypes(dataTypeIds: readonly NodeId[]): Promise<void> {
    if (dataTypeIds.every((id) => this.records.has(id))) return;
    const load = this.lastLoad.then(() => this.readMissingDataTypes(dataTypeIds));
    this.lastLoad = Promise.allSettled([load]);
    await load;
  }

  /** Also loads the types of the fields, recursively. */
  async loadStructures(dataTypeIds: readonly NodeId[]): Promise<void> {
    const visitedIds = new Set<NodeId>();
    let levelIds = dataTypeIds;
    while (levelIds.length > 0) {
      await this.loadDataTypes(levelIds);
      for (const id of levelIds) visitedIds.add(id);
      const fields = levelIds.flatMap((id) => this.records.get(id)?.layout?.fields ?? []);
      const fieldTypeIds = new Set(fields.map(({ dataType }) => dataType));
      levelIds = [...fieldTypeIds].filter((id) => !visitedIds.has(id));
    }
  }

  /** Loads the structures that the encodings belong to. */
  async loadEncodings(encodingIds: readonly NodeId[]): Promise<void> {
    const dataTypeIds = await findReferenceSources(this.services, encodingIds, NodeIds.HasEncoding);
    await this.loadStructures([...dataTypeIds.values()].filter((id) => id !== null));
    for (const [encodingId, id] of dataTypeIds) this.dataTypeIdsByEncodingId.set(encodingId, id);
  }

  private async readMissingDataTypes(dataTypeIds: readonly NodeId[]): Promise<void> {
    const missingIds = [...new Set(dataTypeIds)].filter((id) => !this.records.has(id));
    if (missingIds.length === 0) return;
    for (const record of await readDataTypes(this.services, missingIds)) {
      this.records.set(record.info.dataTypeId, record);
    }
  }
}
