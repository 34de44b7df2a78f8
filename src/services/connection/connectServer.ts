import type { ConnectionFailure } from '@/models/connection/ConnectionFailure';
import { decideTrust, findTrustedServer, type TrustDecision } from '@/models/connection/trust';
import type { Server } from '@/models/records/server';
import type { ServerCertificate, SessionInfo } from '@/opcua/connectionTypes';
import { normalizeEndpointUrl } from '@/opcua/endpointUrl';
import { ConnectError } from '@/opcua/errors';
import type { OpcUaClient } from '@/opcua/OpcUaClient';
import type { NetworkInterface } from '@/platform/network';

import type { ConnectionContext } from './ConnectionContext';
import { toConnectionFailure } from './connectionFailures';
import { loadCredentials } from './loadCredentials';

interface AttemptOptions {
  client: OpcUaClient;
  server: Server;
  networkInterface: NetworkInterface;
  signal: AbortSignal;
  onConnectionLost(error: Error): void;
}

/** Whether a session that was opened with `previous` is no longer what `next` asks for. */
export function hasConnectionChanges(previous: Server, next: Server): boolean {
  const serializeSettings = (server: Server): string =>
    JSON.stringify([
      server.endpointUrl,
      server.securityPolicy,
      server.messageMode,
      server.authType,
      server.username,
      server.passwordRef,
      server.userCertificate?.keyRef,
      server.allowUnencryptedPassword ?? false,
    ]);
  return serializeSettings(previous) !== serializeSettings(next);
}

export function decideServerTrust(
  { settingsRepository }: ConnectionContext,
  { endpointUrl }: Server,
  certificate: ServerCertificate | null | undefined,
): TrustDecision {
  const settings = settingsRepository.store.getState();
  const thumbprintSha1 = certificate?.thumbprintSha1 ?? null;
  return decideTrust(settings, normalizeEndpointUrl(endpointUrl), thumbprintSha1);
}

/** Loads the credentials and connects once. */
export async function connectServer(
  context: ConnectionContext,
  { client, server, networkInterface, signal, onConnectionLost }: AttemptOptions,
): Promise<SessionInfo> {
  const { endpointUrl, securityPolicy, messageMode, allowUnencryptedPassword = false } = server;
  const credentials = await loadCredentials(context, server);
  if (signal.aborted) {
    throw new ConnectError({ stage: 'network', reason: 'aborted' }, 'signal is aborted');
  }
  return client.connect({
    ...credentials,
    endpointUrl,
    networkInterface,
    securityPolicy,
    messageMode,
    allowUnencryptedPassword,
    isServerTrusted: (certificate) => decideServerTrust(context, server, certificate) === 'accept',
    onConnectionLost,
  });
}

/** Like `toConnectionFailure`, but tells a changed certificate from one that is new. */
export function toServerFailure(
  { settingsRepository }: ConnectionContext,
  { endpointUrl }: Server,
  error: unknown,
): ConnectionFailure {
  const failure = toConnectionFailure(error);
  const trustedServer =
    failure.reason === 'serverCertificateUntrusted' &&
    findTrustedServer(settingsRepository.store.getState(), normalizeEndpointUrl(endpointUrl));
  return trustedServer
    ? { ...failure, reason: 'serverCertificateChanged', trustedServer }
    : failure;
}
