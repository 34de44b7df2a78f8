import { NotConnectedError } from '../../errors';
import {
  CreateSubscriptionService,
  DeleteSubscriptionsService,
  PublishService,
} from '../../generated/services';
import { StatusCodes } from '../../generated/StatusCodes';
import type {
  CreateSubscriptionRequest,
  PublishResponse,
  SubscriptionAcknowledgement,
} from '../../generated/types';
import { isServiceFault } from '../operationResults';
import type { RequestSender } from '../RequestSender';
import { sendCleanupRequest } from '../sendCleanupRequest';
import { Subscription, type SubscriptionListener } from './Subscription';

/** A keep-alive every 5 s, and a lifetime of 60 s without Publish requests. */
const SUBSCRIPTION_PARAMETERS: CreateSubscriptionRequest = {
  requestedPublishingInterval: 250,
  requestedMaxKeepAliveCount: 20,
  requestedLifetimeCount: 240,
  // Keeps the decoding of one message short enough not to block the UI.
  maxNotificationsPerPublish: 250,
  publishingEnabled: true,
  priority: 0,
};

const PUBLISH_RETRY_DELAY_MS = 1_000;

/**
 * The subscriptions of one connection, and the Publish loop that they share (OPC 10000-4 §5.14).
 * One Publish request is outstanding at a time, which every server accepts.
 *
 * A reactivated session may still hold orphans: subscriptions of its previous connection. Their
 * ids are learned from Publish responses, and they are deleted.
 */
export class SubscriptionManager {
  private readonly subscriptions = new Map<number, Subscription>();
  private acknowledgements: SubscriptionAcknowledgement[] = [];
  private pendingCreationCount = 0;
  private isPublishing = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly sender: RequestSender) {
    sender.connectionEndedSignal.addEventListener('abort', () => {
      for (const subscriptionId of this.subscriptions.keys())
        this.removeSubscription(subscriptionId);
    });
  }

  async createSubscription(listener: SubscriptionListener): Promise<Subscription> {
    try {
      return await this.addSubscription(listener);
    } catch (error) {
      const isAtLimit = isServiceFault(error, StatusCodes.BadTooManySubscriptions);
      if (!isAtLimit || !(await this.deleteOneOrphan())) throw error;
      return this.addSubscription(listener);
    }
  }

  /** Never rejects. */
  deleteSubscription(subscriptionId: number): Promise<void> {
    this.removeSubscription(subscriptionId);
    return sendCleanupRequest(this.sender, DeleteSubscriptionsService, {
      subscriptionIds: [subscriptionId],
    });
  }

  private async addSubscription(listener: SubscriptionListener): Promise<Subscription> {
    this.pendingCreationCount++;
    try {
      const { sender } = this;
      const response = await sender.sendRequest(CreateSubscriptionService, SUBSCRIPTION_PARAMETERS);
      if (sender.connectionEndedSignal.aborted) {
        throw new NotConnectedError('the connection ended during CreateSubscription');
      }
      const subscription = new Subscription(sender, response, listener);
      this.subscriptions.set(subscription.subscriptionId, subscription);
      void this.runPublishLoop();
      return subscription;
    } finally {
      this.pendingCreationCount--;
    }
  }

  private removeSubscription(subscriptionId: number): void {
    this.subscriptions.get(subscriptionId)?.stop();
    this.subscriptions.delete(subscriptionId);
    if (this.subscriptions.size === 0) clearTimeout(this.retryTimer);
  }

  /** Returns whether there was one. While subscriptions exist, the Publish loop does this. */
  private async deleteOneOrphan(): Promise<boolean> {
    if (this.subscriptions.size > 0) return false;
    try {
      const request = { subscriptionAcknowledgements: [] };
      await this.handlePublishResponse(await this.sender.sendRequest(PublishService, request));
      return true;
    } catch {
      return false;
    }
  }

  private async runPublishLoop(): Promise<void> {
    if (this.isPublishing) return;
    clearTimeout(this.retryTimer);
    this.isPublishing = true;
    try {
      while (this.subscriptions.size > 0) {
        const response = await this.sendPublishRequest();
        if (response === null) break;
        await this.handlePublishResponse(response);
      }
    } finally {
      this.isPublishing = false;
      if (this.subscriptions.size > 0) {
        this.retryTimer = setTimeout(() => void this.runPublishLoop(), PUBLISH_RETRY_DELAY_MS);
      }
    }
  }

  /** Returns `null` on failure. If failures persist, each subscription's keep-alive times out. */
  private async sendPublishRequest(): Promise<PublishResponse | null> {
    // BadNoSubscription says nothing about a subscription that is created after this request.
    const subscriptions = [...this.subscriptions.values()];
    const timeoutMs = Math.max(
      ...subscriptions.map(({ keepAliveTimeoutMs }) => keepAliveTimeoutMs),
    );
    const subscriptionAcknowledgements = this.acknowledgements.filter(({ subscriptionId }) =>
      this.subscriptions.has(subscriptionId),
    );
    try {
      return await this.sender.sendRequest(
        PublishService,
        { subscriptionAcknowledgements },
        timeoutMs,
      );
    } catch (error) {
      if (isServiceFault(error, StatusCodes.BadNoSubscription)) {
        for (const subscription of subscriptions) subscription.reportLoss();
      }
      return null;
    }
  }

  private async handlePublishResponse(response: PublishResponse): Promise<void> {
    const { subscriptionId } = response;
    const subscription = this.subscriptions.get(subscriptionId);
    this.acknowledgements = [];
    if (subscription) {
      for (const sequenceNumber of await subscription.handlePublishResponse(response)) {
        this.acknowledgements.push({ subscriptionId, sequenceNumber });
      }
    } else if (this.pendingCreationCount === 0) {
      // During a creation, the unknown id may be that of the new subscription.
      await this.deleteSubscription(subscriptionId);
    }
  }
}
