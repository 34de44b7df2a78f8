import { getStatusName } from '@/opcua/statusCodes';

import type { ConnectionFailure } from './ConnectionFailure';
import type { DescribeFailure, FailureContext, FailureDescription } from './FailureDescription';
import { formatClockOffset, isClockOffsetLarge } from './formatClockOffset';
import { NETWORK_FAILURES } from './networkFailures';
import { AUTH_TYPE_LABELS, formatSecurity } from './securityLabels';

function describeRejectedUser({ server }: FailureContext): FailureDescription {
  const descriptions = {
    anonymous: {
      title: 'Anonymous login refused',
      remedy: 'Enter a username and password, or allow guest access in the PLC project.',
    },
    username: {
      title: 'Wrong username or password',
      remedy: `The server refused the login of “${server.username ?? ''}”. The app does not try again by itself, because that could lock the account.`,
    },
    certificate: {
      title: 'User certificate refused',
      remedy:
        'Add the certificate to the server’s trusted users. Some servers need a user certificate that differs from the app’s client certificate.',
    },
  };
  return { ...descriptions[server.authType], action: 'editServer' };
}

function describeRejectedClientCertificate({ failure }: FailureContext): FailureDescription {
  const statusName = failure.statusCode === undefined ? '' : getStatusName(failure.statusCode);
  if (/ChainIncomplete|RevocationUnknown/.test(statusName)) {
    return {
      title: 'The server does not know the certificate’s issuer',
      remedy: 'Add the certificate authority’s certificate and its revocation list to the server.',
    };
  }
  if (/Invalid|NotAllowed|PolicyCheckFailed|Revoked/.test(statusName)) {
    return {
      title: 'The server cannot accept this client certificate',
      remedy:
        'It is revoked or was not made for an OPC UA application. Regenerate it or import another, then trust it on the server.',
      action: 'openClientCertificate',
    };
  }
  const cause = statusName
    ? ''
    : 'It closed the connection when the app presented its certificate. ';
  return {
    title: 'The server does not trust this app yet',
    remedy: `${cause}Add the client certificate to the PLC’s trusted clients, or accept it in the server’s list of rejected certificates.`,
    action: 'shareClientCertificate',
  };
}

function describeInvalidTime({ failure }: FailureContext): FailureDescription {
  const { clockOffsetMs = 0 } = failure;
  return isClockOffsetLarge(clockOffsetMs)
    ? {
        title: 'The PLC’s clock is wrong',
        remedy: `Its clock is ${formatClockOffset(clockOffsetMs)}, so it takes the app’s certificate or request as out of date. Set the PLC’s date and time.`,
      }
    : {
        title: 'Certificate expired or not yet valid',
        remedy:
          'The server refused the dates of the client or user certificate. Regenerate it or import a current one, then trust it on the server.',
        action: 'openClientCertificate',
      };
}

/** The failures of a server that is reachable. */
const SERVER_FAILURES = {
  endpointNotOffered: ({ server: { securityPolicy, messageMode } }) => ({
    title: 'The server does not offer this security',
    remedy: `It has no endpoint for ${securityPolicy === 'None' ? 'policy None' : formatSecurity(securityPolicy, messageMode)}. Edit the server and tap Get endpoints to choose one that it offers.`,
    action: 'editServer',
  }),
  authTypeNotOffered: ({ server }) => ({
    title: `${AUTH_TYPE_LABELS[server.authType]} login is not offered`,
    remedy: 'Edit the server and tap Get endpoints to see which logins it accepts.',
    action: 'editServer',
  }),
  serverCertificateUntrusted: () => ({
    title: 'The server is not trusted yet',
    remedy: 'Connect again and compare its thumbprint.',
  }),
  serverCertificateChanged: () => ({
    title: 'Server certificate changed',
    remedy:
      'No credentials were sent. If the certificate was renewed on purpose, delete this server under Trusted Servers and connect again.',
    action: 'openTrustedServers',
  }),
  serverCertificateInvalid: () => ({
    title: 'The server certificate cannot be used',
    remedy:
      'It is missing or damaged, or its key is not RSA with 2048 to 4096 bits. Create a new server certificate in the PLC project.',
  }),
  serverIdentityMismatch: () => ({
    title: 'The server could not prove its identity',
    remedy:
      'Its replies do not match the certificate that it presented, so no credentials were sent. Another device may be posing as the PLC.',
  }),
  clientCertificateRejected: describeRejectedClientCertificate,
  certificateTimeInvalid: describeInvalidTime,
  passwordUnencrypted: () => ({
    title: 'The password would not be encrypted',
    remedy: 'Choose an endpoint that encrypts, or connect again and agree to send it as it is.',
    action: 'editServer',
  }),
  passwordUnconfirmed: ({ server: { username = '' } }) => ({
    title: 'The server did not confirm the login',
    remedy: `Some servers refuse a wrong password this way. Check the password of “${username}” and the cable. The app stops trying by itself, because that could lock the account.`,
    action: 'editServer',
  }),
  userRejected: describeRejectedUser,
  tooManySessions: () => ({
    title: 'The server has too many sessions',
    remedy:
      'Close another OPC UA client, wait until abandoned sessions expire, or raise the session limit in the PLC project.',
  }),
  serviceRefused: ({ failure: { statusCode } }) => ({
    title: 'The server refused the connection',
    remedy: `It answered ${statusCode === undefined ? 'with an error' : getStatusName(statusCode)}. Check that the PLC is running, and look for the cause in its diagnostics.`,
  }),
} satisfies Record<string, DescribeFailure>;

const CREDENTIAL_FAILURES = {
  passwordMissing: () => ({
    title: 'No password is saved',
    remedy: 'Connect again and enter it.',
  }),
  clientKeyMissing: () => ({
    title: 'The client certificate has lost its key',
    remedy:
      'Private keys do not survive a reinstallation or a move to another phone. Import the certificate again, or regenerate it.',
    action: 'openClientCertificate',
  }),
  userKeyMissing: () => ({
    title: 'The user certificate has lost its key',
    remedy: 'Edit the server and import the user certificate again.',
    action: 'editServer',
  }),
  credentialsUnavailable: () => ({
    title: 'Secure storage is not available',
    remedy:
      'The phone could not read or save the password or key. Free some storage, then connect again.',
  }),
} satisfies Record<string, DescribeFailure>;

const FAILURES: Record<ConnectionFailure['reason'], DescribeFailure> = {
  ...NETWORK_FAILURES,
  ...SERVER_FAILURES,
  ...CREDENTIAL_FAILURES,
};

/** Brokers show it too. */
export const CERTIFICATE_CHANGE_DESCRIPTION = SERVER_FAILURES.serverCertificateChanged();

export function describeFailure(context: FailureContext): FailureDescription {
  return FAILURES[context.failure.reason](context);
}
