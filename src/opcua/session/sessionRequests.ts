import { formatNetworkUrl } from '@/lib/networkUrl';
import type { CryptoProvider } from '@/platform/crypto';

import type { SelectedEndpoint } from './selectEndpoint';
import { ApplicationType } from '../generated/enumerations';
import type { ActivateSessionRequest, CreateSessionRequest } from '../generated/types';
import { ASYMMETRIC_SUITES } from '../security/securityPolicies';
import { createUserIdentityToken, signChallenge } from '../security/userIdentityToken';
import { MAX_MESSAGE_SIZE } from '../transport/connectionProtocol';

const APPLICATION_NAME = 'PanelProbe';
const PRODUCT_URI = 'urn:panelprobe';
const NO_SIGNATURE = { algorithm: null, signature: null };

/** Short, because a PLC may allow only a few sessions and keeps abandoned ones this long. */
export const REQUESTED_SESSION_TIMEOUT_MS = 30_000;

/** OPC 10000-4 §5.7.2.2. */
export function buildCreateSessionRequest(
  { url, applicationCredentials }: SelectedEndpoint,
  clientNonce: Uint8Array,
  sessionUuid: string,
): CreateSessionRequest {
  return {
    clientDescription: {
      applicationUri: applicationCredentials?.applicationUri ?? PRODUCT_URI,
      productUri: PRODUCT_URI,
      applicationName: { locale: null, text: APPLICATION_NAME },
      applicationType: ApplicationType.Client,
      gatewayServerUri: null,
      discoveryProfileUri: null,
      discoveryUrls: [],
    },
    serverUri: null,
    endpointUrl: formatNetworkUrl(url),
    sessionName: `${APPLICATION_NAME} ${sessionUuid}`,
    clientNonce,
    clientCertificate: applicationCredentials?.certificateDer ?? null,
    requestedSessionTimeout: REQUESTED_SESSION_TIMEOUT_MS,
    maxResponseMessageSize: MAX_MESSAGE_SIZE,
  };
}

/** OPC 10000-4 §5.7.3.2. `serverNonce` is the latest one that the session received. */
export function buildActivateSessionRequest(
  crypto: CryptoProvider,
  { serverCertificate, security, userIdentity, tokenPolicy }: SelectedEndpoint,
  serverNonce: Uint8Array | null,
): ActivateSessionRequest {
  const challenge = { serverCertificate, serverNonce };
  return {
    clientSignature: security
      ? signChallenge(
          crypto,
          security.localCredentials.privateKeyPem,
          ASYMMETRIC_SUITES[security.securityPolicy],
          challenge,
        )
      : NO_SIGNATURE,
    clientSoftwareCertificates: [],
    localeIds: [],
    userIdentityToken: createUserIdentityToken(crypto, userIdentity, tokenPolicy, challenge),
    userTokenSignature:
      userIdentity.authType === 'certificate' && tokenPolicy.suite
        ? signChallenge(crypto, userIdentity.privateKeyPem, tokenPolicy.suite, challenge)
        : NO_SIGNATURE,
  };
}
