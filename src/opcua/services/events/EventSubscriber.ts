import type { NodeId } from '../../builtInTypes';
import { unpackExtensionObject } from '../../encoding/extensionObject';
import { ServiceError } from '../../errors';
import { decodeEventNotificationList } from '../../generated/decoders';
import { NodeIds } from '../../generated/NodeIds';
import { StatusCodes } from '../../generated/StatusCodes';
import type { NotificationMessage } from '../../generated/types';
import type { EventSubscription, EventSubscriptionListener, ServerEvent } from '../../serviceTypes';
import type { RequestSender } from '../RequestSender';
import { ConditionRefresher } from './ConditionRefresher';
import { createEventMonitoredItem } from './createEventMonitoredItem';
import { createServerEvent } from './eventFields';
import type { Subscription } from './Subscription';
import type { SubscriptionManager } from './SubscriptionManager';

const EVENT_LIST_ENCODING_ID = NodeIds.EventNotificationList_Encoding_DefaultBinary;

/** Events about the subscription itself, which the listener does not get as events. */
const CONTROL_EVENT_TYPE_IDS = new Set<NodeId>([
  NodeIds.RefreshStartEventType,
  NodeIds.RefreshEndEventType,
  NodeIds.RefreshRequiredEventType,
  NodeIds.EventQueueOverflowEventType,
]);

/** Delivers the events of one notifier, and replaces the subscription when the server loses it. */
export class EventSubscriber implements EventSubscription {
  private subscription: Subscription | null = null;
  private refresher: ConditionRefresher | null = null;
  /** True from a RefreshStart until its RefreshEnd, unless events are lost in between. */
  private isRefreshIntact = false;
  private isReplacement = false;

  constructor(
    private readonly sender: RequestSender,
    private readonly subscriptionManager: SubscriptionManager,
    private readonly notifierId: NodeId,
    /** `null` once closed. */
    private listener: EventSubscriptionListener | null,
  ) {}

  async open(): Promise<void> {
    this.sender.connectionEndedSignal.addEventListener('abort', this.stop);
    try {
      await this.subscribe();
    } catch (error) {
      await this.close();
      throw error;
    }
  }

  close(): Promise<void> {
    this.stop();
    return this.unsubscribe();
  }

  private readonly stop = (): void => {
    this.sender.connectionEndedSignal.removeEventListener('abort', this.stop);
    this.listener = null;
    this.refresher?.stop();
  };

  private async subscribe(): Promise<void> {
    const subscription = await this.subscriptionManager.createSubscription({
      onMessage: (message) => this.handleMessage(message),
      onMessageLost: () => this.handleLostEvents(),
      onSubscriptionLost: () => void this.resubscribe(),
    });
    const refresher = new ConditionRefresher(
      this.sender,
      subscription.subscriptionId,
      (statusCode) => this.listener?.onRefreshRefused(statusCode),
    );
    this.subscription = subscription;
    this.refresher = refresher;
    if (this.listener === null) return this.unsubscribe();
    await createEventMonitoredItem(this.sender, subscription.subscriptionId, this.notifierId);
    void refresher.requestRefresh();
  }

  private async unsubscribe(): Promise<void> {
    if (this.subscription === null) return;
    const { subscriptionId } = this.subscription;
    this.subscription = null;
    this.isRefreshIntact = false;
    this.refresher?.stop();
    await this.subscriptionManager.deleteSubscription(subscriptionId);
  }

  private async resubscribe(): Promise<void> {
    try {
      // Replacing a replacement that never worked would repeat forever without telling the user.
      if (this.isReplacement && !this.subscription?.hasPublished) {
        const message = `the subscription to notifierId ${this.notifierId} never published`;
        throw new ServiceError(StatusCodes.BadNoSubscription, message);
      }
      this.isReplacement = true;
      await this.unsubscribe();
      await this.subscribe();
    } catch (error) {
      const { listener } = this;
      void this.close();
      listener?.onError(error as Error);
    }
  }

  private handleMessage({ notificationData, publishTime }: NotificationMessage): void {
    for (const data of notificationData) {
      if (data.typeId !== EVENT_LIST_ENCODING_ID) continue;
      const list = unpackExtensionObject(data, EVENT_LIST_ENCODING_ID, decodeEventNotificationList);
      if (list === null) {
        this.handleLostEvents();
      } else {
        this.handleEvents(
          list.events.map(({ eventFields }) => createServerEvent(eventFields, publishTime)),
        );
      }
    }
  }

  /** Delivers the events between two control events in one call. */
  private handleEvents(events: ServerEvent[]): void {
    let batch: ServerEvent[] = [];
    for (const event of events) {
      if (CONTROL_EVENT_TYPE_IDS.has(event.eventTypeId)) {
        if (batch.length > 0) this.listener?.onEvents(batch);
        batch = [];
        this.handleControlEvent(event.eventTypeId);
      } else {
        batch.push(event);
      }
    }
    if (batch.length > 0) this.listener?.onEvents(batch);
  }

  private handleControlEvent(eventTypeId: NodeId): void {
    switch (eventTypeId) {
      case NodeIds.RefreshStartEventType:
        this.isRefreshIntact = true;
        this.listener?.onRefreshStart();
        break;
      case NodeIds.RefreshEndEventType:
        // After an incomplete refresh, the listener would drop conditions that are still retained.
        if (!this.isRefreshIntact) break;
        this.isRefreshIntact = false;
        this.refresher?.resetBackoff();
        this.listener?.onRefreshEnd();
        break;
      default:
        this.handleLostEvents();
    }
  }

  private handleLostEvents(): void {
    this.isRefreshIntact = false;
    this.refresher?.scheduleRefresh();
  }
}
