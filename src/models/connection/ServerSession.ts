import type { SessionInfo } from '@/opcua/connectionTypes';
import type { DataTypeCatalog } from '@/opcua/dataTypes/DataTypeCatalog';
import type { OpcUaServices } from '@/opcua/OpcUaClient';

/** A new object for each successful connect, so it can key anything that is cached per session. */
export interface ServerSession {
  serverId: string;
  /**
   * Rejects with a `NotConnectedError` once this connection has ended, so a NodeId that was
   * resolved in it never reaches a later connection.
   */
  client: OpcUaServices;
  info: SessionInfo;
  dataTypes: DataTypeCatalog;
}
