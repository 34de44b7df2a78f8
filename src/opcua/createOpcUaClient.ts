import type { Platform } from '@/platform/Platform';

import { delegateServices } from './delegateServices';
import { NotConnectedError } from './errors';
import type { OpcUaClient, OpcUaServices } from './OpcUaClient';
import { type ClientTimeouts, DEFAULT_TIMEOUTS } from './session/ClientContext';
import { toConnectError } from './session/connectErrors';
import { Connection } from './session/Connection';
import { discoverEndpoints } from './session/discoverEndpoints';

export function createOpcUaClient(
  { tcp, crypto }: Pick<Platform, 'tcp' | 'crypto'>,
  timeouts: Partial<ClientTimeouts> = {},
): OpcUaClient {
  const context = { tcp, crypto, ...DEFAULT_TIMEOUTS, ...timeouts };
  let connection: Connection | null = null;

  function getServices(): OpcUaServices {
    if (!connection?.services) throw new NotConnectedError('client has no active session');
    return connection.services;
  }

  return {
    ...delegateServices(getServices),
    async getEndpoints(address) {
      try {
        const { endpoints } = await discoverEndpoints(context, address);
        return endpoints.map(({ endpoint }) => endpoint);
      } catch (error) {
        throw toConnectError(error, { stage: 'endpoint' });
      }
    },
    connect(options) {
      connection?.suspend();
      connection = new Connection(context, options, connection?.takeSession() ?? null);
      return connection.open();
    },
    suspend: () => connection?.suspend(),
    async disconnect() {
      const closingConnection = connection;
      connection = null;
      await closingConnection?.close();
    },
  };
}
