import { isMulticastAddress } from '@/models/pubsub/sourceAddress';
import type { PubSubSource } from '@/models/records/pubSub';
import type { ReceivedMessage } from '@/pubsub/PubSubTransport';
import { type SourceStatus, STOPPED_STATUS } from '@/stores/pubSubStore';

import type { ProcessingBudget } from './ProcessingBudget';
import type { PubSubContext } from './PubSubContext';
import { STALE_TIMEOUT_MS } from './ReceivedField';
import { SourceConnection } from './SourceConnection';
import { SourceReader, type SourceReaderContext } from './SourceReader';

const RECEIVING_STATUS: SourceStatus = { ...STOPPED_STATUS, state: 'receiving' };

interface SourceSessionContext extends PubSubContext, SourceReaderContext {
  processingBudget: ProcessingBudget;
  onStatusChanged(): void;
}

/** The connection and the received data of one source, for as long as its settings stay the same. */
export class SourceSession {
  readonly reader: SourceReader;
  readonly connection: SourceConnection;
  /** `null` when the current connection has received nothing. */
  private lastMessageAtMs: number | null = null;

  constructor(
    readonly source: PubSubSource,
    private readonly context: SourceSessionContext,
  ) {
    this.reader = new SourceReader(source, context);
    this.connection = new SourceConnection(source, context, {
      onMessage: (message) => this.handleMessage(message),
      onMessagesDropped: (droppedCount) =>
        (this.reader.counters.values.droppedCount += droppedCount),
      onKeysLoaded: (keys) => (this.reader.security.keys = keys),
      onStatusChanged: () => this.handleStatusChange(),
    });
  }

  get isOpen(): boolean {
    return this.connection.status.state === 'listening';
  }

  getStatus(nowMs: number): SourceStatus {
    return this.isOpen && this.hasRecentMessage(nowMs) ? RECEIVING_STATUS : this.connection.status;
  }

  /** Replugging between two polls of the interface list ends a group membership unnoticed. */
  rejoinAfterTimeout(nowMs: number): void {
    const { source } = this;
    const hasTimedOut = this.lastMessageAtMs !== null && !this.hasRecentMessage(nowMs);
    if (hasTimedOut && source.transport === 'udp' && isMulticastAddress(source.address)) {
      this.connection.open();
    }
  }

  private hasRecentMessage(nowMs: number): boolean {
    return this.lastMessageAtMs !== null && nowMs - this.lastMessageAtMs < STALE_TIMEOUT_MS;
  }

  private handleMessage(message: ReceivedMessage): void {
    const { processingBudget } = this.context;
    const nowMs = performance.now();
    this.lastMessageAtMs = nowMs;
    this.reader.counters.messageCount++;
    // A broker sends retained metadata only once, and in a burst that ends.
    if (processingBudget.isExhausted(nowMs) && !message.isRetained) {
      this.reader.counters.values.droppedCount++;
      return;
    }
    this.reader.handleMessage(message, nowMs);
    processingBudget.addProcessingTime(performance.now() - nowMs);
  }

  private handleStatusChange(): void {
    if (!this.isOpen) {
      this.lastMessageAtMs = null;
      this.reader.markStale();
    }
    this.context.onStatusChanged();
  }
}
