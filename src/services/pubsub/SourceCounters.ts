import { shallow } from 'zustand/vanilla/shallow';

import { UnreadableMessageError } from '@/pubsub/UnreadableMessageError';
import { EMPTY_STATISTICS, type SourceStatistics } from '@/stores/pubSubStore';

const RATE_SAMPLE_COUNT = 11;

/** The mutable counters of one source, from which the store takes snapshots. */
export class SourceCounters {
  readonly values: SourceStatistics = { ...EMPTY_STATISTICS };
  messageCount = 0;
  private rateSamples: { timeMs: number; messageCount: number }[] = [];
  private snapshot = EMPTY_STATISTICS;

  countUnreadableMessage(error: unknown): void {
    this.values.unreadableCount++;
    this.values.lastUnreadableReason =
      error instanceof UnreadableMessageError ? error.reason : 'malformed';
  }

  /** Averages over several samples, so that a slow publisher does not alternate between 0 and 2. */
  sampleRate(timeMs: number): void {
    const { messageCount } = this;
    const sample = { timeMs, messageCount };
    this.rateSamples = [...this.rateSamples.slice(1 - RATE_SAMPLE_COUNT), sample];
    const [oldest = sample] = this.rateSamples;
    if (oldest.timeMs === timeMs) return;
    const rate = ((messageCount - oldest.messageCount) * 1_000) / (timeMs - oldest.timeMs);
    this.values.messagesPerSecond = Number(rate.toFixed(rate < 10 ? 1 : 0));
  }

  resetRate(): void {
    this.rateSamples = [];
    this.values.messagesPerSecond = 0;
  }

  resetFaults(): void {
    const { messagesPerSecond, isFieldLimitReached } = this.values;
    Object.assign(this.values, EMPTY_STATISTICS, { messagesPerSecond, isFieldLimitReached });
  }

  getSnapshot(): SourceStatistics {
    if (!shallow(this.snapshot, this.values)) this.snapshot = { ...this.values };
    return this.snapshot;
  }
}
