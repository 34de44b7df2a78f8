import {
  type ApplicationCredentials,
  type ConnectOptions,
  type MessageMode,
  needsApplicationCredentials,
  SECURITY_POLICIES,
  type SecurityPolicy,
} from '@/opcua/connectionTypes';
import { createOpcUaClient } from '@/opcua/createOpcUaClient';
import { NodeIds } from '@/opcua/generated/NodeIds';
import type { OpcUaClient } from '@/opcua/OpcUaClient';
import { AttributeId } from '@/opcua/serviceTypes';
import type { ClientTimeouts } from '@/opcua/session/ClientContext';

import { nodeCrypto } from '../../dev/node/nodeCrypto';
import { nodeTcp } from '../../dev/node/nodeTcp';
import { createTestCredentials } from '../../dev/simulator/testCredentials';

export const SECURITY_PAIRS = SECURITY_POLICIES.flatMap(
  (securityPolicy): { securityPolicy: SecurityPolicy; messageMode: MessageMode }[] =>
    securityPolicy === 'None'
      ? [{ securityPolicy, messageMode: 'None' }]
      : [
          { securityPolicy, messageMode: 'Sign' },
          { securityPolicy, messageMode: 'SignAndEncrypt' },
        ],
);

export const SIGNED = { securityPolicy: 'Basic256Sha256', messageMode: 'Sign' } as const;
export const ENCRYPTED = { ...SIGNED, messageMode: 'SignAndEncrypt' } as const;

let clientCredentials: ApplicationCredentials | undefined;

function getClientCredentials(): ApplicationCredentials {
  clientCredentials ??= createTestCredentials({ commonName: 'Test client' });
  return clientCredentials;
}

/** The app's client on Node's sockets and cryptography. */
export function createTestClient(timeouts?: Partial<ClientTimeouts>): OpcUaClient {
  return createOpcUaClient({ tcp: nodeTcp, crypto: nodeCrypto }, timeouts);
}

/** Defaults to policy None, an anonymous user and trust in any server. */
export function createConnectOptions(
  endpointUrl: string,
  overrides: Partial<ConnectOptions> = {},
): ConnectOptions {
  const { securityPolicy = 'None', userIdentity = { authType: 'anonymous' } } = overrides;
  return {
    endpointUrl,
    networkInterface: null,
    securityPolicy,
    messageMode: 'None',
    applicationCredentials: needsApplicationCredentials(securityPolicy, userIdentity.authType)
      ? getClientCredentials()
      : null,
    userIdentity,
    allowUnencryptedPassword: false,
    isServerTrusted: () => true,
    onConnectionLost: () => {},
    ...overrides,
  };
}

export async function readValue(
  client: OpcUaClient,
  nodeId: string = NodeIds.Server_ServerStatus_State,
) {
  const [dataValue] = await client.read([{ nodeId, attributeId: AttributeId.Value }]);
  return dataValue;
}
