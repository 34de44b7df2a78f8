import {
  type ConnectOptions,
  needsApplicationCredentials,
  type SessionInfo,
} from '@/opcua/connectionTypes';
import { ChannelError, ServiceError } from '@/opcua/errors';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { DEFAULT_TIMEOUTS } from '@/opcua/session/ClientContext';
import type { ConnectProgress } from '@/opcua/session/connectErrors';
import { TcpError } from '@/platform/tcp';

import type { FakeLink } from './FakeLink';
import { isTestLogin } from '../../simulator/logins';
import { SERVER_DESCRIPTION } from '../../simulator/serverIdentity';
import type { FakeOpcUaServer, RequestFault } from '../FakeOpcUaServer';

const TCP_ERROR_REASONS = {
  portRefused: 'refused',
  hostUnreachable: 'unreachable',
  timeout: 'timeout',
} as const;

/** Applies the server's `reachability` and `fault`. Resolves early if the client closes `link`. */
export async function openChannel(
  server: FakeOpcUaServer,
  link: FakeLink,
  { released, error, statusCode }: RequestFault,
): Promise<void> {
  const { connectTimeoutMs } = DEFAULT_TIMEOUTS;
  if (released) await link.waitUntilReleased(released, connectTimeoutMs);
  const { reachability } = server;
  if (reachability === 'timeout' && link.isOpen) {
    const neverReleased = new Promise<void>(() => {});
    await Promise.allSettled([link.waitUntilReleased(neverReleased, connectTimeoutMs)]);
  }
  if (!link.isOpen) return;
  if (error) throw error;
  if (reachability !== 'reachable') {
    throw new TcpError(TCP_ERROR_REASONS[reachability], `reachability is ${reachability}`);
  }
  if (statusCode) throw new ServiceError(statusCode, `refused with statusCode ${statusCode}`);
}

function checkEndpoint(
  server: FakeOpcUaServer,
  options: ConnectOptions,
  progress: ConnectProgress,
): void {
  const { securityPolicy, messageMode, userIdentity } = options;
  progress.offeredEndpoints = server.getEndpoints();
  progress.clockOffsetMs = server.clockOffsetMs;
  const endpoint = progress.offeredEndpoints.find(
    (offered) => offered.securityPolicy === securityPolicy && offered.messageMode === messageMode,
  );
  if (!endpoint) {
    const message = `no endpoint has securityPolicy ${securityPolicy} and messageMode ${messageMode}`;
    throw new ChannelError('endpointNotOffered', message);
  }
  if (!endpoint.authTypes.includes(userIdentity.authType)) {
    const message = `endpoint does not offer authType ${userIdentity.authType}`;
    throw new ChannelError('authTypeNotOffered', message);
  }
  progress.serverCertificate = server.certificate;
  if (!options.isServerTrusted(server.certificate)) {
    throw new ChannelError('serverCertificateUntrusted', 'isServerTrusted returned false');
  }
}

function checkCredentials(
  server: FakeOpcUaServer,
  options: ConnectOptions,
  progress: ConnectProgress,
): void {
  const { securityPolicy, messageMode, userIdentity } = options;
  const { authType } = userIdentity;
  const hasPassword = authType === 'username';
  const isEncrypted = server.encryptsPasswords || messageMode === 'SignAndEncrypt';
  if (hasPassword && !isEncrypted && !options.allowUnencryptedPassword) {
    throw new ChannelError('passwordUnencrypted', `messageMode ${messageMode} does not encrypt`);
  }
  if (needsApplicationCredentials(securityPolicy, authType) && !options.applicationCredentials) {
    throw new Error(`applicationCredentials is null for ${securityPolicy} and ${authType}`);
  }
  progress.hasSentClientCertificate = securityPolicy !== 'None';
  if (progress.hasSentClientCertificate && server.rejectsClientCertificates) {
    throw new ServiceError(StatusCodes.BadSecurityChecksFailed, 'client certificate is untrusted');
  }
  progress.stage = 'login';
  if (hasPassword && !isTestLogin(userIdentity.username, userIdentity.password)) {
    const message = `username ${userIdentity.username} or its password is wrong`;
    throw new ServiceError(StatusCodes.BadUserAccessDenied, message);
  }
}

/** Makes the real client's checks in its order, and throws the errors that it would meet. */
export function activateSession(
  server: FakeOpcUaServer,
  options: ConnectOptions,
  progress: ConnectProgress,
): SessionInfo {
  checkEndpoint(server, options, progress);
  checkCredentials(server, options, progress);
  return {
    namespaceUris: [...server.addressSpace.namespaces.uris],
    serverCertificate: server.certificate,
    localAddress: options.networkInterface?.addresses[0]?.address ?? '127.0.0.1',
    productName: SERVER_DESCRIPTION.productName,
    softwareVersion: SERVER_DESCRIPTION.softwareVersion,
    clockOffsetMs: server.clockOffsetMs,
  };
}
