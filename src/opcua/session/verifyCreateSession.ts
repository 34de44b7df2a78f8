/** Checks that CreateSession was answered by the trusted server (OPC 10000-4 §5.7.2). */
import { concatBytes } from '@/lib/bytes';
import type { CryptoProvider } from '@/platform/crypto';

import { ChannelError } from '../errors';
import { isOpcTcpEndpoint } from './discoverEndpoints';
import { type EndpointSecurity, getAdvertisedPath, type SelectedEndpoint } from './selectEndpoint';
import { MessageSecurityMode } from '../generated/enumerations';
import type { CreateSessionResponse, EndpointDescription } from '../generated/types';
import { getLeafCertificate, verifyLeafCertificate } from '../security/certificateChain';
import { importServerKey } from '../security/rsa';
import { ASYMMETRIC_SUITES } from '../security/securityPolicies';

function verifyServerCertificate(
  crypto: CryptoProvider,
  { serverCertificate, security, tokenPolicy }: SelectedEndpoint,
  chainDer: Uint8Array | null,
): void {
  const isRequired = security !== null || tokenPolicy.suite !== null;
  if (serverCertificate && (isRequired || chainDer?.length)) {
    verifyLeafCertificate(crypto, chainDer, serverCertificate);
  }
}

/** The signature covers the client's leaf certificate; older servers sign the whole chain. */
function verifyServerSignature(
  crypto: CryptoProvider,
  { securityPolicy, localCredentials: { certificateDer }, remoteCertificate }: EndpointSecurity,
  clientNonce: Uint8Array,
  signature: Uint8Array | null,
): void {
  const suite = ASYMMETRIC_SUITES[securityPolicy];
  const serverKey = importServerKey(crypto, remoteCertificate, suite);
  const isSigned = (signedDer: Uint8Array | null): boolean =>
    signedDer !== null &&
    signature !== null &&
    serverKey.verifySignature(
      suite.signature.scheme,
      concatBytes([signedDer, clientNonce]),
      signature,
    );
  if (!isSigned(getLeafCertificate(certificateDer)) && !isSigned(certificateDer)) {
    throw new ChannelError('serverIdentityMismatch', 'serverSignature is invalid');
  }
}

function hasSameSecurity(left: EndpointDescription, right: EndpointDescription): boolean {
  return (
    left.securityPolicyUri === right.securityPolicyUri && left.securityMode === right.securityMode
  );
}

/** Omits host and port: the client never uses them, and servers adapt them to each request. */
function serializeVerifiedFields(description: EndpointDescription): string {
  const tokenPolicies = description.userIdentityTokens.map((policy) =>
    JSON.stringify([policy.policyId ?? '', policy.tokenType, policy.securityPolicyUri ?? '']),
  );
  const path = getAdvertisedPath(description).replace(/\/$/, '');
  return JSON.stringify([path, description.securityLevel, tokenPolicies.sort()]);
}

/** `verified` comes from CreateSession, where servers before version 1.04 omit applicationUri. */
function isSameEndpoint(discovered: EndpointDescription, verified: EndpointDescription): boolean {
  const { applicationUri } = verified.server;
  return (
    hasSameSecurity(discovered, verified) &&
    (!applicationUri || applicationUri === discovered.server.applicationUri) &&
    serializeVerifiedFields(discovered) === serializeVerifiedFields(verified)
  );
}

/**
 * Detects a GetEndpoints response, which nothing signs, in which the selected endpoint was changed
 * or a secured one was removed. The lists need not be equal: servers differ in which discovery
 * endpoints and host aliases they repeat, and some repeat none.
 */
function verifyServerEndpoints(
  { description, discoveredDescriptions }: SelectedEndpoint,
  serverEndpoints: EndpointDescription[],
): void {
  if (serverEndpoints.length === 0) return;
  const verifiedEndpoints = serverEndpoints.filter(isOpcTcpEndpoint);
  if (!verifiedEndpoints.some((verified) => isSameEndpoint(description, verified))) {
    throw new ChannelError('serverIdentityMismatch', 'serverEndpoints lacks the selected endpoint');
  }
  const removedEndpoint = verifiedEndpoints.find(
    (verified) =>
      verified.securityMode > MessageSecurityMode.None &&
      !discoveredDescriptions.some((discovered) => hasSameSecurity(discovered, verified)),
  );
  if (removedEndpoint) {
    throw new ChannelError(
      'serverIdentityMismatch',
      `GetEndpoints omitted securityPolicyUri ${removedEndpoint.securityPolicyUri}`,
    );
  }
}

/** Throws a `ChannelError` with reason `serverIdentityMismatch`. */
export function verifyCreateSession(
  crypto: CryptoProvider,
  endpoint: SelectedEndpoint,
  clientNonce: Uint8Array,
  response: CreateSessionResponse,
): void {
  verifyServerCertificate(crypto, endpoint, response.serverCertificate);
  if (endpoint.security) {
    const { signature } = response.serverSignature;
    verifyServerSignature(crypto, endpoint.security, clientNonce, signature);
  }
  verifyServerEndpoints(endpoint, response.serverEndpoints);
}
