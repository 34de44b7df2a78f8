import { formatNetworkUrl } from '@/lib/networkUrl';
import type { CryptoProvider } from '@/platform/crypto';

import {
  AUTH_TYPES,
  type Endpoint,
  MESSAGE_MODES,
  SECURITY_POLICIES,
  type ServerAddress,
  type ServerCertificate,
} from '../connectionTypes';
import type { ClientContext } from './ClientContext';
import { MIN_DATE_TIME_MS } from '../encoding/dateTime';
import { parseEndpointUrl } from '../endpointUrl';
import { MessageSecurityMode } from '../generated/enumerations';
import { GetEndpointsService } from '../generated/services';
import type { EndpointDescription } from '../generated/types';
import { getLeafCertificate } from '../security/certificateChain';
import { NO_SECURITY } from '../security/ChannelSecurity';
import { getSecurityPolicyUri } from '../security/securityPolicies';
import { selectTokenPolicy } from '../security/userTokenPolicy';
import { SecureChannel } from '../transport/SecureChannel';

const TRANSPORT_PROFILE_URI = 'http://opcfoundation.org/UA-Profile/Transport/uatcp-uasc-uabinary';

interface DiscoveredEndpoint {
  description: EndpointDescription;
  endpoint: Endpoint;
}

export interface Discovery {
  /** As the server listed them, including the invalid ones that `endpoints` omits. */
  descriptions: EndpointDescription[];
  endpoints: DiscoveredEndpoint[];
  clockOffsetMs: number | undefined;
}

/** Some servers leave the transportProfileUri empty. */
export function isOpcTcpEndpoint({
  transportProfileUri,
  endpointUrl,
}: EndpointDescription): boolean {
  return transportProfileUri === TRANSPORT_PROFILE_URI || /^opc\.tcp:/i.test(endpointUrl ?? '');
}

async function describeCertificate(
  crypto: CryptoProvider,
  description: EndpointDescription,
): Promise<ServerCertificate | null> {
  const certificateDer = getLeafCertificate(description.serverCertificate);
  if (!certificateDer) return null;
  return {
    certificateDer,
    thumbprintSha1: await crypto.computeThumbprint(certificateDer),
    applicationUri: description.server.applicationUri ?? '',
  };
}

/** Returns `null` for an invalid mode, and for a policy and a mode of which only one is None. */
async function describeEndpoint(
  crypto: CryptoProvider,
  description: EndpointDescription,
): Promise<DiscoveredEndpoint | null> {
  const securityPolicyUri = description.securityPolicyUri ?? '';
  const securityPolicy =
    SECURITY_POLICIES.find((policy) => getSecurityPolicyUri(policy) === securityPolicyUri) ?? null;
  const messageMode = MESSAGE_MODES.find(
    (mode) => MessageSecurityMode[mode] === description.securityMode,
  );
  if (!messageMode || (messageMode === 'None') !== (securityPolicy === 'None')) return null;
  const endpoint = {
    securityPolicy,
    securityPolicyUri,
    messageMode,
    authTypes: AUTH_TYPES.filter((authType) => selectTokenPolicy(description, authType)),
    applicationName: description.server.applicationName.text ?? '',
    serverCertificate: await describeCertificate(crypto, description),
  };
  return { description, endpoint };
}

/** Calls GetEndpoints on a temporary channel without security (OPC 10000-4 §5.5.4). */
export async function discoverEndpoints(
  { tcp, crypto, connectTimeoutMs: timeoutMs }: ClientContext,
  { endpointUrl, networkInterface }: ServerAddress,
  signal?: AbortSignal,
): Promise<Discovery> {
  const url = parseEndpointUrl(endpointUrl);
  const channel = new SecureChannel(NO_SECURITY, { tcp, networkInterface, timeoutMs, signal });
  try {
    await channel.connect(url);
    await channel.open();
    const { responseHeader, response } = await channel.sendRequest(
      GetEndpointsService,
      { endpointUrl: formatNetworkUrl(url), localeIds: [], profileUris: [] },
      { timeoutMs },
    );
    const { timestamp } = responseHeader;
    const clockOffsetMs = timestamp > MIN_DATE_TIME_MS ? timestamp - Date.now() : undefined;
    const descriptions = response.endpoints.filter(isOpcTcpEndpoint);
    const endpoints = await Promise.all(
      descriptions.map((description) => describeEndpoint(crypto, description)),
    );
    return {
      descriptions,
      endpoints: endpoints.filter((endpoint) => endpoint !== null),
      clockOffsetMs,
    };
  } finally {
    channel.close();
  }
}
