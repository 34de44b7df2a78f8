const RESTART_TIMEOUT_MS = 10_000;
/** This many rejected messages in a row that count upwards mean that the publisher restarted. */
const RESTART_MESSAGE_COUNT = 3;
const MAX_UINT16 = 0xffff;

export interface SequenceOutcome {
  isAccepted: boolean;
  /** Whether it is certain that nothing was lost since the previous accepted message. */
  isContiguous: boolean;
  lostCount: number;
}

const REJECTED: SequenceOutcome = { isAccepted: false, isContiguous: false, lostCount: 0 };
const UNRELATED: SequenceOutcome = { isAccepted: true, isContiguous: false, lostCount: 0 };

/** Orders the DataSetMessages of one writer (OPC 10000-14 §7.2.3). */
export class SequenceTracker {
  private readonly modulus: number;
  private lastAccepted: number | null = null;
  private lastAcceptedAtMs = 0;
  private lastRejected = 0;
  private ascendingRejectedCount = 0;

  constructor(bitCount: 16 | 32) {
    this.modulus = 2 ** bitCount;
  }

  /** Rejects duplicates and late messages. A message without a number is always accepted. */
  trackMessage(sequenceNumber: number | null, nowMs: number): SequenceOutcome {
    if (sequenceNumber === null) return UNRELATED;
    const outcome = this.classifyMessage(sequenceNumber, nowMs);
    if (outcome.isAccepted) this.acceptNumber(sequenceNumber, nowMs);
    return outcome;
  }

  /** A keep-alive announces the next number without consuming it. */
  trackKeepAlive(nextSequenceNumber: number | null, nowMs: number): SequenceOutcome {
    if (nextSequenceNumber === null) return REJECTED;
    const outcome = this.classifyMessage(nextSequenceNumber, nowMs);
    if (outcome.isAccepted) this.acceptNumber(nextSequenceNumber - 1, nowMs);
    return outcome;
  }

  /** Accepts any number next, as after a reconnect, when the publisher may have restarted. */
  reset(): void {
    this.lastAccepted = null;
  }

  private acceptNumber(sequenceNumber: number, nowMs: number): void {
    this.lastAccepted = sequenceNumber;
    this.lastAcceptedAtMs = nowMs;
    this.ascendingRejectedCount = 0;
  }

  private classifyMessage(sequenceNumber: number, nowMs: number): SequenceOutcome {
    if (this.lastAccepted === null) return UNRELATED;
    const lostCount = this.countSkippedNumbers(this.lastAccepted, sequenceNumber);
    if (lostCount !== null) return { isAccepted: true, isContiguous: lostCount === 0, lostCount };

    // A network that duplicates every datagram must not hide a restart.
    if (sequenceNumber !== this.lastRejected || this.ascendingRejectedCount === 0) {
      const isAscending = this.countSkippedNumbers(this.lastRejected, sequenceNumber) !== null;
      this.ascendingRejectedCount = isAscending ? this.ascendingRejectedCount + 1 : 1;
      this.lastRejected = sequenceNumber;
    }
    const hasRestarted =
      this.ascendingRejectedCount >= RESTART_MESSAGE_COUNT ||
      nowMs - this.lastAcceptedAtMs >= RESTART_TIMEOUT_MS;
    return hasRestarted ? UNRELATED : REJECTED;
  }

  /** Returns `null` unless `current` is newer, which is within a quarter of the range ahead. */
  private countSkippedNumbers(previous: number, current: number): number | null {
    // Publishers that share one counter between both encodings wrap JSON numbers at 16 bits.
    if (previous === MAX_UINT16 && current === 0) return 0;
    const distance = (((current - previous - 1) % this.modulus) + this.modulus) % this.modulus;
    return distance < this.modulus / 4 ? distance : null;
  }
}
