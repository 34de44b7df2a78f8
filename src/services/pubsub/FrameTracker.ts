import { isBadStatus } from '@/opcua/statusCodes';
import type { DataSetMessage } from '@/pubsub/messages';
import { type SequenceOutcome, SequenceTracker } from '@/pubsub/SequenceTracker';

interface FrameListener {
  onMessagesLost(lostCount: number): void;
  /** A delta frame confirmed the other fields, `elapsedMs` after their previous confirmation. */
  onFieldsConfirmed(elapsedMs: number): void;
}

/** Decides which messages of one writer are current, and which values its delta frames confirm. */
export class FrameTracker {
  private readonly sequenceTracker: SequenceTracker;
  /** Whether every change since the last key frame has arrived. */
  private isComplete = false;
  private keyFrameAtMs = Infinity;
  /** When the fields of the last key frame were last known to be current. */
  private confirmedAtMs = -Infinity;

  constructor(
    sequenceNumberBitCount: 16 | 32,
    private readonly listener: FrameListener,
  ) {
    this.sequenceTracker = new SequenceTracker(sequenceNumberBitCount);
  }

  /** Returns whether `message` carries values that are newer than the current ones. */
  trackMessage(message: DataSetMessage, nowMs: number): boolean {
    const { messageType, sequenceNumber } = message;
    if (messageType === 'keepAlive') {
      this.applyOutcome(this.sequenceTracker.trackKeepAlive(sequenceNumber, nowMs));
      return false;
    }
    // A JSON keep-alive without MessageType looks like this, and its number is not consumed.
    if (messageType === 'keyFrame' && message.fields.length === 0 && !message.isLayoutMissing) {
      return false;
    }
    const outcome = this.sequenceTracker.trackMessage(sequenceNumber, nowMs);
    this.applyOutcome(outcome);
    if (!outcome.isAccepted) return false;

    if (messageType === 'keyFrame') {
      this.isComplete = true;
      this.keyFrameAtMs = nowMs;
      this.confirmedAtMs = nowMs;
    } else if (
      messageType === 'deltaFrame' &&
      this.isComplete &&
      !isBadStatus(message.statusCode)
    ) {
      this.listener.onFieldsConfirmed(nowMs - this.confirmedAtMs);
      this.confirmedAtMs = nowMs;
    }
    return true;
  }

  /** Returns when the value that arrived at `receivedAtMs` was last known to be current. */
  getRefreshTimeMs(receivedAtMs: number): number {
    const isConfirmable = receivedAtMs >= this.keyFrameAtMs;
    return isConfirmable ? Math.max(receivedAtMs, this.confirmedAtMs) : receivedAtMs;
  }

  /** Called when the connection ends, after which messages are lost unnoticed. */
  reset(): void {
    this.isComplete = false;
    this.sequenceTracker.reset();
  }

  private applyOutcome({ isAccepted, isContiguous, lostCount }: SequenceOutcome): void {
    if (isAccepted && !isContiguous) this.isComplete = false;
    if (lostCount > 0) this.listener.onMessagesLost(lostCount);
  }
}
