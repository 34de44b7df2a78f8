import type { ServerSession } from '@/models/connection/ServerSession';
import type { SessionInfo } from '@/opcua/connectionTypes';
import { DataTypeCatalog } from '@/opcua/dataTypes/DataTypeCatalog';
import { delegateServices } from '@/opcua/delegateServices';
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

  const client = delegateServices(getServices);
  return { serverId, client, info, dataTypes: new DataTypeCatalog(client) };
}
