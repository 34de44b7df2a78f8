import type { Server } from '@/models/records/server';
import {
  type ApplicationCredentials,
  type ConnectOptions,
  needsApplicationCredentials,
  type UserIdentity,
} from '@/opcua/connectionTypes';
import { loadCertificateCredentials } from '@/services/certificates/storedCertificates';

import type { ConnectionContext } from './ConnectionContext';
import { LocalConnectError } from './connectionFailures';

async function loadApplicationCredentials({
  clientCertificateManager,
}: ConnectionContext): Promise<ApplicationCredentials> {
  const credentials = await clientCertificateManager.loadCredentials();
  if (!credentials) {
    throw new LocalConnectError('clientKeyMissing', 'clientCertificate.keyRef has no secret');
  }
  return credentials;
}

async function loadUserIdentity(context: ConnectionContext, server: Server): Promise<UserIdentity> {
  const { secrets } = context.platform;
  const { authType, username = '', passwordRef, userCertificate } = server;
  switch (authType) {
    case 'anonymous':
      return { authType };
    case 'username': {
      const password = passwordRef === undefined ? null : await secrets.getSecret(passwordRef);
      if (password === null) {
        throw new LocalConnectError('passwordMissing', 'passwordRef has no secret');
      }
      return { authType, username, password };
    }
    case 'certificate': {
      const credentials = userCertificate
        ? await loadCertificateCredentials(secrets, userCertificate)
        : await loadApplicationCredentials(context);
      if (!credentials) {
        throw new LocalConnectError('userKeyMissing', 'userCertificate.keyRef has no secret');
      }
      return { authType, ...credentials };
    }
  }
}

/** Reads the secrets for one attempt, and generates the client certificate on first need. */
export async function loadCredentials(
  context: ConnectionContext,
  server: Server,
): Promise<Pick<ConnectOptions, 'applicationCredentials' | 'userIdentity'>> {
  const userIdentity = await loadUserIdentity(context, server);
  const applicationCredentials = needsApplicationCredentials(server.securityPolicy, server.authType)
    ? await loadApplicationCredentials(context)
    : null;
  return { userIdentity, applicationCredentials };
}
