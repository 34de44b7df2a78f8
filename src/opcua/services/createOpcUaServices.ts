import { NodeIds } from '../generated/NodeIds';
import type { OpcUaServices } from '../OpcUaClient';
import { createBrowseBatcher } from './browse';
import { callConditionMethod, callMethod, writeValue } from './commands';
import { EventSubscriber } from './events/EventSubscriber';
import { SubscriptionManager } from './events/SubscriptionManager';
import { createReadBatcher } from './read';
import { readHistory } from './readHistory';
import type { RequestSender } from './RequestSender';
import { createBrowsePathBatcher } from './translateBrowsePaths';

/** The result holds state of one connection, such as its subscriptions: create one per connect. */
export function createOpcUaServices(sender: RequestSender): OpcUaServices {
  const browseBatcher = createBrowseBatcher(sender);
  const browsePathBatcher = createBrowsePathBatcher(sender);
  const readBatcher = createReadBatcher(sender);
  const subscriptionManager = new SubscriptionManager(sender);

  return {
    browse: (items) => browseBatcher.sendItems(items),
    translateBrowsePaths: (items) => browsePathBatcher.sendItems(items),
    read: (items) => readBatcher.sendItems(items),
    write: (item) => writeValue(sender, item),
    call: (methodCall) => callMethod(sender, methodCall),
    readHistory: (query) => readHistory(sender, query),
    async subscribeToEvents(notifierId, listener) {
      const subscriber = new EventSubscriber(sender, subscriptionManager, notifierId, listener);
      await subscriber.open();
      return subscriber;
    },
    acknowledgeCondition: (action) =>
      callConditionMethod(sender, NodeIds.AcknowledgeableConditionType_Acknowledge, action),
    confirmCondition: (action) =>
      callConditionMethod(sender, NodeIds.AcknowledgeableConditionType_Confirm, action),
  };
}
