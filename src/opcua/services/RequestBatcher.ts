import type { StatusCode } from '../builtInTypes';
import { ResponseMissingError, ServiceError } from '../errors';
import { checkResultCount } from './operationResults';
import { StatusCodes } from '../generated/StatusCodes';

const DEFAULT_OPERATION_LIMIT = 1_000;

/** Faults that the size of a batch, or one of its items, can cause. */
const BATCH_FAULTS = new Set<StatusCode>([
  StatusCodes.BadTooManyOperations,
  StatusCodes.BadRequestTooLarge,
  StatusCodes.BadResponseTooLarge,
  StatusCodes.BadEncodingLimitsExceeded,
  StatusCodes.BadEncodingError,
]);

interface RequestBatcherOptions<Item, Result> {
  /** 0 if the server states none. */
  operationLimit: number;
  maxConcurrentBatchCount: number;
  sendBatch(items: readonly Item[]): Promise<Result[]>;
  createBadResult(statusCode: StatusCode): Result;
}

function getBatchFault(error: unknown): StatusCode | null {
  if (error instanceof ServiceError && BATCH_FAULTS.has(error.statusCode)) return error.statusCode;
  if (error instanceof ResponseMissingError) {
    if (error.reason === 'responseTooLarge') return StatusCodes.BadResponseTooLarge;
    if (error.reason === 'responseMalformed') return StatusCodes.BadDecodingError;
  }
  return null;
}

/**
 * Sends the operations of one idempotent service in batches. A refused batch is halved until it
 * succeeds or the fault is confined to one item, which gets a Bad result.
 */
export class RequestBatcher<Item, Result> {
  private operationLimit: number;
  private activeBatchCount = 0;
  private activeOperationCount = 0;
  private readonly queuedBatches: { operationCount: number; start(): void }[] = [];

  constructor(private readonly options: RequestBatcherOptions<Item, Result>) {
    this.operationLimit = options.operationLimit || DEFAULT_OPERATION_LIMIT;
  }

  async sendItems(items: readonly Item[], maxBatchSize = Infinity): Promise<Result[]> {
    let results: Result[] = [];
    while (results.length < items.length) {
      const batchSize = Math.min(maxBatchSize, this.operationLimit);
      const batch = items.slice(results.length, results.length + batchSize);
      results = results.concat(await this.sendOrSplitBatch(batch));
    }
    return results;
  }

  private async sendOrSplitBatch(batch: readonly Item[]): Promise<Result[]> {
    try {
      return await this.sendQueuedBatch(batch);
    } catch (error) {
      const fault = getBatchFault(error);
      if (fault === null) throw error;
      if (batch.length === 1) return [this.options.createBadResult(fault)];
      const halfSize = Math.ceil(batch.length / 2);
      // The other faults depend on the items, so they say nothing about later batches.
      if (fault === StatusCodes.BadTooManyOperations) {
        this.operationLimit = Math.min(this.operationLimit, halfSize);
      }
      return this.sendItems(batch, halfSize);
    }
  }

  private async sendQueuedBatch(batch: readonly Item[]): Promise<Result[]> {
    await new Promise<void>((start) => {
      this.queuedBatches.push({ operationCount: batch.length, start });
      this.startQueuedBatches();
    });
    try {
      const results = await this.options.sendBatch(batch);
      checkResultCount(results, batch.length);
      return results;
    } finally {
      this.activeBatchCount--;
      this.activeOperationCount -= batch.length;
      this.startQueuedBatches();
    }
  }

  private startQueuedBatches(): void {
    const [batch] = this.queuedBatches;
    if (!batch || !this.hasCapacity(batch.operationCount)) return;
    this.queuedBatches.shift();
    this.activeBatchCount++;
    this.activeOperationCount += batch.operationCount;
    batch.start();
    this.startQueuedBatches();
  }

  /** Some servers apply their limit to the sum of all concurrent requests. */
  private hasCapacity(operationCount: number): boolean {
    if (this.activeBatchCount === 0) return true;
    return (
      this.activeBatchCount < this.options.maxConcurrentBatchCount &&
      this.activeOperationCount + operationCount <= this.operationLimit
    );
  }
}
