import type { NetworkUrl } from '@/lib/networkUrl';

import type {
  ApplicationCredentials,
  ConnectOptions,
  MessageMode,
  ServerCertificate,
  UserIdentity,
} from '../connectionTypes';
import { parseEndpointUrl } from '../endpointUrl';
import { ChannelError } from '../errors';
import type { ConnectProgress } from './connectErrors';
import type { Discovery } from './discoverEndpoints';
import type { EndpointDescription } from '../generated/types';
import { requireServerCertificate } from '../security/certificateChain';
import type { SecuredPolicy } from '../security/securityPolicies';
import { type SelectedTokenPolicy, selectTokenPolicy } from '../security/userTokenPolicy';

export interface EndpointSecurity {
  securityPolicy: SecuredPolicy;
  messageMode: MessageMode;
  localCredentials: ApplicationCredentials;
  remoteCertificate: ServerCertificate;
}

/** An endpoint of a trusted server, with the credentials that may be sent to it. */
export interface SelectedEndpoint {
  url: NetworkUrl;
  description: EndpointDescription;
  discoveredDescriptions: EndpointDescription[];
  serverCertificate: ServerCertificate | null;
  /** `null` for policy None. */
  security: EndpointSecurity | null;
  applicationCredentials: ApplicationCredentials | null;
  userIdentity: UserIdentity;
  tokenPolicy: SelectedTokenPolicy;
}

/** The advertised host is often unresolvable or even invalid, so only the path is parsed. */
export function getAdvertisedPath({ endpointUrl }: EndpointDescription): string {
  return /^[^/]*\/\/[^/]*(.*)$/.exec(endpointUrl ?? '')?.[1] ?? '';
}

function getEndpointSecurity(
  { securityPolicy, messageMode, applicationCredentials }: ConnectOptions,
  serverCertificate: ServerCertificate | null,
): EndpointSecurity | null {
  if (securityPolicy === 'None') return null;
  if (!applicationCredentials) {
    throw new Error(`securityPolicy ${securityPolicy} requires applicationCredentials`);
  }
  return {
    securityPolicy,
    messageMode,
    localCredentials: applicationCredentials,
    remoteCertificate: requireServerCertificate(serverCertificate),
  };
}

/**
 * Returns the endpoint with exactly the requested policy and mode. Throws a `ChannelError` unless
 * the server is trusted and the user's credentials may be sent to it.
 */
export function selectEndpoint(
  { descriptions, endpoints }: Discovery,
  options: ConnectOptions,
  progress: ConnectProgress,
): SelectedEndpoint {
  const { securityPolicy, messageMode, userIdentity } = options;
  const { authType } = userIdentity;
  const candidates = endpoints.filter(
    ({ endpoint }) =>
      endpoint.securityPolicy === securityPolicy && endpoint.messageMode === messageMode,
  );
  if (candidates.length === 0) {
    throw new ChannelError(
      'endpointNotOffered',
      `no endpoint has securityPolicy ${securityPolicy} and messageMode ${messageMode}`,
    );
  }
  const selected = candidates.find(({ endpoint }) => endpoint.authTypes.includes(authType));
  const tokenPolicy = selected && selectTokenPolicy(selected.description, authType);
  if (!selected || !tokenPolicy) {
    throw new ChannelError('authTypeNotOffered', `endpoint does not offer authType ${authType}`);
  }

  // An endpoint with policy None may omit the certificate that the server's other endpoints carry.
  const serverCertificate =
    [selected, ...endpoints].map(({ endpoint }) => endpoint.serverCertificate).find(Boolean) ??
    null;
  progress.serverCertificate = serverCertificate;
  if (!options.isServerTrusted(serverCertificate)) {
    throw new ChannelError(
      'serverCertificateUntrusted',
      `serverCertificate ${serverCertificate?.thumbprintSha1 ?? null} is not trusted`,
    );
  }

  const isTokenEncrypted = tokenPolicy.suite !== null || messageMode === 'SignAndEncrypt';
  if (authType === 'username' && !isTokenEncrypted && !options.allowUnencryptedPassword) {
    throw new ChannelError(
      'passwordUnencrypted',
      `neither messageMode ${messageMode} nor policyId ${tokenPolicy.policyId} encrypts`,
    );
  }

  const enteredUrl = parseEndpointUrl(options.endpointUrl);
  return {
    url: { ...enteredUrl, path: getAdvertisedPath(selected.description) },
    description: selected.description,
    discoveredDescriptions: descriptions,
    serverCertificate,
    security: getEndpointSecurity(options, serverCertificate),
    applicationCredentials: options.applicationCredentials,
    userIdentity,
    tokenPolicy,
  };
}
