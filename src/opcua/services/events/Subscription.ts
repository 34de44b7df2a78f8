import { NodeIds } from '../../generated/NodeIds';
import { RepublishService } from '../../generated/services';
import type {
  CreateSubscriptionResponse,
  NotificationMessage,
  PublishResponse,
} from '../../generated/types';
import type { RequestSender } from '../RequestSender';

const KEEP_ALIVE_MARGIN_MS = 15_000;
const MAX_KEEP_ALIVE_INTERVAL_MS = 3_600_000;

export interface SubscriptionListener {
  onMessage(message: NotificationMessage): void;
  /** The server sent a message that did not arrive and cannot be repeated. */
  onMessageLost(): void;
  /** The server no longer has the subscription, or has stopped sending its keep-alives. */
  onSubscriptionLost(): void;
}

/** One subscription on the server: its message sequence and keep-alive (OPC 10000-4 §5.14.1). */
export class Subscription {
  readonly subscriptionId: number;
  readonly keepAliveTimeoutMs: number;
  /** Whether the server has answered a Publish request for this subscription. */
  hasPublished = false;
  private expectedSequenceNumber = 1;
  private keepAliveTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly sender: RequestSender,
    response: CreateSubscriptionResponse,
    private listener: SubscriptionListener | null,
  ) {
    const intervalMs = response.revisedPublishingInterval * response.revisedMaxKeepAliveCount;
    const keepAliveIntervalMs =
      intervalMs > 0 ? Math.min(intervalMs, MAX_KEEP_ALIVE_INTERVAL_MS) : 0;
    this.subscriptionId = response.subscriptionId;
    this.keepAliveTimeoutMs = Math.ceil(keepAliveIntervalMs) + KEEP_ALIVE_MARGIN_MS;
    this.restartKeepAliveTimer();
  }

  /** Delivers the message after any that were skipped. Returns the numbers to acknowledge. */
  async handlePublishResponse(response: PublishResponse): Promise<number[]> {
    this.hasPublished = true;
    this.restartKeepAliveTimer();
    const message = response.notificationMessage;
    const skippedCount = message.sequenceNumber - this.expectedSequenceNumber;
    const messages = skippedCount > 0 ? await this.republishSkippedMessages(response) : [];
    const isMessageLost = messages.length < skippedCount;

    // A keep-alive has no data, and carries the number of the next message without consuming it.
    const isKeepAlive = message.notificationData.length === 0;
    this.expectedSequenceNumber = isKeepAlive
      ? Math.max(this.expectedSequenceNumber, message.sequenceNumber)
      : message.sequenceNumber + 1;
    if (!isKeepAlive) messages.push(message);

    if (isMessageLost) this.listener?.onMessageLost();
    for (const deliveredMessage of messages) this.deliverMessage(deliveredMessage);
    return messages.map(({ sequenceNumber }) => sequenceNumber);
  }

  reportLoss(): void {
    this.listener?.onSubscriptionLost();
  }

  /** Ends the keep-alive monitoring and all calls to the listener. */
  stop(): void {
    this.listener = null;
    clearTimeout(this.keepAliveTimer);
  }

  /** Returns the unbroken run of skipped messages that directly precedes the received one. */
  private async republishSkippedMessages(
    response: PublishResponse,
  ): Promise<NotificationMessage[]> {
    const messages: NotificationMessage[] = [];
    let sequenceNumber = response.notificationMessage.sequenceNumber - 1;
    while (
      sequenceNumber >= this.expectedSequenceNumber &&
      response.availableSequenceNumbers.includes(sequenceNumber)
    ) {
      const message = await this.republishMessage(sequenceNumber--);
      if (message === null) break;
      messages.unshift(message);
    }
    return messages;
  }

  private async republishMessage(sequenceNumber: number): Promise<NotificationMessage | null> {
    try {
      const response = await this.sender.sendRequest(RepublishService, {
        subscriptionId: this.subscriptionId,
        retransmitSequenceNumber: sequenceNumber,
      });
      return response.notificationMessage;
    } catch {
      return null;
    }
  }

  private deliverMessage(message: NotificationMessage): void {
    this.listener?.onMessage(message);
    // A server reports only a subscription's timeout or its transfer to another session this way.
    const hasStatusChange = message.notificationData.some(
      ({ typeId }) => typeId === NodeIds.StatusChangeNotification_Encoding_DefaultBinary,
    );
    if (hasStatusChange) this.reportLoss();
  }

  private restartKeepAliveTimer(): void {
    clearTimeout(this.keepAliveTimer);
    this.keepAliveTimer = setTimeout(() => this.reportLoss(), this.keepAliveTimeoutMs);
  }
}
