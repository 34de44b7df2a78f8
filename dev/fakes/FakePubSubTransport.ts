import { utf8 } from '@scure/base';

import {
  type PubSubTransport,
  PubSubTransportError,
  type PubSubTransportErrorReason,
  type ReceivedMessage,
  type ReceiveListener,
  type ReceiveOptions,
} from '@/pubsub/PubSubTransport';

import { getRecordedMessages } from './pubSubRecordings';

const BROKER_THUMBPRINT = 'B'.repeat(40);

type MessageOptions = Partial<Omit<ReceivedMessage, 'bytes'>>;

/** Delivers recorded or given messages to every open receiver, without a socket. */
export class FakePubSubTransport implements PubSubTransport {
  /** The options of every `openReceiver` call, oldest first. */
  readonly openAttempts: ReceiveOptions[] = [];
  /** While set, `openReceiver` rejects with this reason. */
  openErrorReason: PubSubTransportErrorReason | null = null;

  private readonly listeners = new Set<ReceiveListener>();

  get openReceiverCount(): number {
    return this.listeners.size;
  }

  async openReceiver(
    options: ReceiveOptions,
    listener: ReceiveListener,
    signal: AbortSignal,
  ): Promise<void> {
    this.openAttempts.push(options);
    const reason = signal.aborted ? 'aborted' : this.findErrorReason(options);
    if (reason) throw new PubSubTransportError(reason, `simulated failure with reason ${reason}`);
    this.listeners.add(listener);
    signal.addEventListener('abort', () => this.listeners.delete(listener));
  }

  /** Replays the case `name` of dev/recordings, such as `temp-85` or `reversible-temp-85`. */
  replayRecording(encoding: 'uadp' | 'json', name: string): void {
    getRecordedMessages(encoding, name).forEach((bytes) => this.publishBytes(bytes));
  }

  publishJson(json: unknown, options?: MessageOptions): void {
    this.publishBytes(utf8.decode(JSON.stringify(json)), options);
  }

  publishBytes(bytes: Uint8Array, options?: MessageOptions): void {
    const message = { bytes, origin: '192.168.0.20', isRetained: false, ...options };
    this.listeners.forEach((listener) => listener.onMessage(message));
  }

  reportDroppedMessages(droppedCount: number): void {
    this.listeners.forEach((listener) => listener.onMessagesDropped(droppedCount));
  }

  /** Closes every open receiver with an error. */
  failReceivers(reason: PubSubTransportErrorReason): void {
    const error = new PubSubTransportError(reason, `simulated failure with reason ${reason}`);
    const listeners = [...this.listeners];
    this.listeners.clear();
    listeners.forEach((listener) => listener.onError(error));
  }

  private findErrorReason(options: ReceiveOptions): PubSubTransportErrorReason | null {
    if (this.openErrorReason || options.transport === 'udp') return this.openErrorReason;
    if (options.tls.mode === 'pinned' && !options.tls.isBrokerTrusted(BROKER_THUMBPRINT)) {
      return 'brokerUntrusted';
    }
    return null;
  }
}
