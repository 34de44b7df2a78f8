import type { OpcUaServices } from './OpcUaClient';

/** Forwards each call to the result of `getServices`, and rejects when that throws. */
export function delegateServices(getServices: () => OpcUaServices): OpcUaServices {
  return {
    browse: async (items) => getServices().browse(items),
    translateBrowsePaths: async (items) => getServices().translateBrowsePaths(items),
    read: async (items) => getServices().read(items),
    write: async (item) => getServices().write(item),
    call: async (methodCall) => getServices().call(methodCall),
    readHistory: async (query) => getServices().readHistory(query),
    subscribeToEvents: async (notifierId, listener) =>
      getServices().subscribeToEvents(notifierId, listener),
    acknowledgeCondition: async (action) => getServices().acknowledgeCondition(action),
    confirmCondition: async (action) => getServices().confirmCondition(action),
  };
}
