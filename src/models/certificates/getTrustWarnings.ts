import ipaddr from 'ipaddr.js';

import { formatDate, formatDateTime } from '@/lib/formatTime';
import { NO_SECURITY_DESCRIPTION } from '@/models/connection/securityLabels';
import type { SecurityPolicy } from '@/opcua/connectionTypes';

import type { CertificateDetails } from './CertificateDetails';

/** What an OPC UA server has said about itself before the user trusts it. */
export interface PresentedIdentity {
  /** `null` when the certificate cannot be parsed. */
  certificate: CertificateDetails | null;
  applicationUri: string;
  /** The host that the user entered. */
  host: string;
  securityPolicy: SecurityPolicy;
  clockOffsetMs: number | undefined;
}

function normalizeHost(host: string): string {
  return ipaddr.IPv6.isValid(host) ? ipaddr.parse(host).toString() : host.toLowerCase();
}

function getValidityWarning(
  { validFromMs, validToMs }: CertificateDetails,
  clockOffsetMs: number | undefined,
  nowMs: number,
): string | null {
  if (validFromMs <= nowMs && nowMs <= validToMs) return null;
  const problem =
    nowMs > validToMs
      ? `Expired on ${formatDate(validToMs)}`
      : `Not valid before ${formatDateTime(validFromMs)}`;
  const serverClock =
    clockOffsetMs === undefined ? '' : `, the server’s ${formatDateTime(nowMs + clockOffsetMs)}`;
  return `${problem}. This phone’s clock says ${formatDateTime(nowMs)}${serverClock}.`;
}

function getHostWarning({ hostNames }: CertificateDetails, host: string): string | null {
  if (hostNames.map(normalizeHost).includes(normalizeHost(host))) return null;
  return hostNames.length === 0
    ? `Not issued for ${host} or any other address.`
    : `Issued for ${hostNames.join(', ')}, not for ${host}.`;
}

/** Lists the reasons to look twice. None of them prevents trust, which pins the thumbprint. */
export function getTrustWarnings(identity: PresentedIdentity, nowMs: number): string[] {
  const { certificate, applicationUri, host, securityPolicy, clockOffsetMs } = identity;
  const certificateWarnings = certificate
    ? [
        getValidityWarning(certificate, clockOffsetMs, nowMs),
        getHostWarning(certificate, host),
        certificate.applicationUri === applicationUri
          ? null
          : 'Not issued for the application URI that the server reports.',
      ]
    : ['The details of this certificate cannot be read.'];
  const policyWarning =
    securityPolicy === 'None'
      ? `${NO_SECURITY_DESCRIPTION}: with policy None, the server does not prove that this certificate is its own.`
      : null;
  return [...certificateWarnings, policyWarning].filter((warning) => warning !== null);
}
