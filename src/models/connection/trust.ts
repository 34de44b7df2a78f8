import type { TrustedServer } from '@/models/records/certificates';
import type { Settings } from '@/models/records/settings';
import { normalizeEndpointUrl } from '@/opcua/endpointUrl';

export type TrustDecision = 'accept' | 'ask' | 'reject';

/** Returns `null` for an invalid address, which an edited workspace file can hold. */
export function getTrustKey(endpointUrl: string): string | null {
  try {
    return normalizeEndpointUrl(endpointUrl);
  } catch {
    return null;
  }
}

/** `trustKey` is the normalised URL of a server or broker. */
export function findTrustedServer(
  { trustedServers }: Pick<Settings, 'trustedServers'>,
  trustKey: string,
): TrustedServer | undefined {
  return trustedServers.find(({ endpointUrl }) => endpointUrl === trustKey);
}

/**
 * Trust on first use. `thumbprintSha1` is `null` when the server presents no certificate: an
 * unknown server then has nothing to pin, and a trusted one is rejected.
 */
export function decideTrust(
  settings: Pick<Settings, 'securityMode' | 'trustedServers'>,
  trustKey: string,
  thumbprintSha1: string | null,
): TrustDecision {
  if (settings.securityMode === 'development') return 'accept';
  const trustedServer = findTrustedServer(settings, trustKey);
  if (trustedServer) return trustedServer.thumbprintSha1 === thumbprintSha1 ? 'accept' : 'reject';
  return thumbprintSha1 === null ? 'accept' : 'ask';
}
