import type { ServerSession } from '@/models/connection/ServerSession';
import type { SessionInfo } from '@/opcua/connectionTypes';
import { DataTypeCatalog } from '@/opcua/dataTypes/DataTypeCatalog';
import { NotConnectedError } from '@/opcua/errors';
import type { OpcUaServices } from '@/opcua/OpcUaClient';

/** Returns a session that forwards to `services` until `endedSignal` is aborted. */
export function createServerSession(
  serverId: string,
  services: OpcUaServices,
  info: SessionInfo,
  endedSignal: AbortSignal,
): ServerSession {
  function getServices(): OpcUaServices {
    if (endedSignal.aborted) throw new NotConnectedError(`session of serverId ${serverId} ended`);
    return services;
  }

  const client: OpcUaServices = {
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
  return { serverId, client, info, dataTypes: new DataTypeCatalog(client) };
}
