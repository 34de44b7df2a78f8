import {
  BuiltInType,
  type ExtensionObject,
  type NodeId,
  type StatusCode,
} from '@/opcua/builtInTypes';
import { packExtensionObject } from '@/opcua/encoding/extensionObject';
import { encodeVariant } from '@/opcua/encoding/variantCodec';
import { NodeIds } from '@/opcua/generated/NodeIds';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import type { PublishResponse } from '@/opcua/generated/types';

import { createFault, ScriptedSender, type ServiceHandlers } from './ScriptedSender';

/** The scripted keep-alive interval of 5 s plus the client's margin. */
export const KEEP_ALIVE_TIMEOUT_MS = 20_000;

/** Each event has only its type, which the listener's log then shows. */
export function createEventList(...eventTypeIds: NodeId[]): ExtensionObject {
  return packExtensionObject(
    NodeIds.EventNotificationList_Encoding_DefaultBinary,
    (writer) =>
      writer.writeArray(eventTypeIds, (_, eventTypeId) => {
        const eventId = { builtInType: BuiltInType.ByteString, value: Uint8Array.of(1) };
        const eventType = { builtInType: BuiltInType.NodeId, value: eventTypeId };
        writer.writeUInt32(1); // clientHandle
        writer.writeArray([eventId, eventType], encodeVariant);
      }),
    null,
  );
}

export function createResultResponse(statusCode: StatusCode) {
  return { results: [{ statusCode }] };
}

/** A server that accepts subscriptions and holds Publish requests. Needs Jest's fake timers. */
export class ScriptedEventServer {
  readonly sender: ScriptedSender;
  /** One entry for each call of the listener. Events appear as an array of their types. */
  readonly log: unknown[] = [];
  readonly pendingPublishes: ((response: unknown) => void)[] = [];

  constructor(handlers: ServiceHandlers = {}) {
    let subscriptionId = 0;
    this.sender = new ScriptedSender({
      CreateSubscription: () => ({
        subscriptionId: ++subscriptionId,
        revisedPublishingInterval: 250,
        revisedMaxKeepAliveCount: 20,
      }),
      CreateMonitoredItems: () => createResultResponse(StatusCodes.Good),
      Call: () => createResultResponse(StatusCodes.Good),
      DeleteSubscriptions: () => ({ results: [StatusCodes.Good] }),
      Publish: () => new Promise((resolve) => this.pendingPublishes.push(resolve)),
      ...handlers,
    });
  }

  subscribe() {
    return this.sender.services.subscribeToEvents(NodeIds.Server, {
      onEvents: (events) => this.log.push(events.map(({ eventTypeId }) => eventTypeId)),
      onRefreshStart: () => this.log.push('refreshStart'),
      onRefreshEnd: () => this.log.push('refreshEnd'),
      onRefreshRefused: (statusCode) => this.log.push({ refreshRefused: statusCode }),
      onError: (error) => this.log.push(error),
    });
  }

  /** Answers the pending Publish request. Without `notificationData` this is a keep-alive. */
  publish(
    sequenceNumber: number,
    notificationData: ExtensionObject[] = [],
    overrides: Partial<PublishResponse> = {},
  ) {
    return this.settlePublish({
      subscriptionId: 1,
      availableSequenceNumbers: [],
      notificationMessage: { sequenceNumber, publishTime: 0, notificationData },
      ...overrides,
    });
  }

  refusePublish(statusCode: StatusCode) {
    return this.settlePublish(Promise.reject(createFault(statusCode)));
  }

  /** Returns the subscription id of each ConditionRefresh call. */
  getRefreshedSubscriptionIds() {
    return this.sender
      .getRequests('Call')
      .map(({ methodsToCall }) => methodsToCall[0].inputArguments[0].value);
  }

  getDeletedSubscriptionIds() {
    return this.sender
      .getRequests('DeleteSubscriptions')
      .flatMap(({ subscriptionIds }) => subscriptionIds);
  }

  private async settlePublish(response: unknown) {
    const [resolvePublish] = this.pendingPublishes.splice(0, 1);
    resolvePublish(response);
    await jest.advanceTimersByTimeAsync(0);
  }
}
