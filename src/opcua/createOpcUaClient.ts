import type { Platform } from '@/platform/Platform';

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
