import { formatNetworkUrl } from '@/lib/networkUrl';

import type { NodeId } from '../builtInTypes';
import type { ClientContext } from './ClientContext';
import type { TrustedChannel } from './openTrustedChannel';
import type { SelectedEndpoint } from './selectEndpoint';
import { buildActivateSessionRequest, REQUESTED_SESSION_TIMEOUT_MS } from './sessionRequests';
import type { ServiceCodec } from '../encoding/ServiceCodec';
import { ServiceError } from '../errors';
import { ActivateSessionService, CloseSessionService } from '../generated/services';
import { StatusCodes } from '../generated/StatusCodes';
import type { CreateSessionResponse } from '../generated/types';
import type { SecureChannel } from '../transport/SecureChannel';

const MIN_SESSION_TIMEOUT_MS = 1_000;

/** After one of these results, no request of the session can succeed on its channel. */
const SESSION_LOST_STATUS_CODES: readonly number[] = [
  StatusCodes.BadSessionIdInvalid,
  StatusCodes.BadSessionClosed,
  StatusCodes.BadSessionNotActivated,
  StatusCodes.BadSecureChannelIdInvalid,
  StatusCodes.BadSecureChannelClosed,
  StatusCodes.BadServerHalted,
  StatusCodes.BadShutdown,
];

export function isSessionLostError(error: unknown): error is ServiceError {
  return error instanceof ServiceError && SESSION_LOST_STATUS_CODES.includes(error.statusCode);
}

/** A session moves only to a channel with the same server, security, application and user. */
function serializeSessionBinding(endpoint: SelectedEndpoint): string {
  const { url, serverCertificate, security, userIdentity } = endpoint;
  return JSON.stringify([
    formatNetworkUrl(url),
    serverCertificate?.thumbprintSha1,
    security?.securityPolicy,
    security?.messageMode,
    security?.localCredentials.certificateDer.join(),
    userIdentity.authType === 'username' && userIdentity.username,
    userIdentity.authType === 'certificate' && userIdentity.certificateDer.join(),
  ]);
}

/** A session on the server, which can outlive its channel (OPC 10000-4 §5.7). */
export class Session {
  readonly timeoutMs: number;
  /** False before the first activation, after closing, and while `serverNonce` may be outdated. */
  isActivated = false;

  private readonly authenticationToken: NodeId;
  private readonly binding: string;
  private readonly maxRequestMessageSize: number;
  private channel: SecureChannel;
  private serverNonce: Uint8Array | null;
  private lastResponseTimeMs = performance.now();

  constructor(
    private readonly context: ClientContext,
    { channel, endpoint }: TrustedChannel,
    response: CreateSessionResponse,
  ) {
    this.timeoutMs = Math.max(
      response.revisedSessionTimeout || REQUESTED_SESSION_TIMEOUT_MS,
      MIN_SESSION_TIMEOUT_MS,
    );
    this.maxRequestMessageSize = response.maxRequestMessageSize;
    this.authenticationToken = response.authenticationToken;
    this.binding = serializeSessionBinding(endpoint);
    this.channel = channel;
    this.serverNonce = response.serverNonce;
  }

  hasExpired(): boolean {
    return performance.now() - this.lastResponseTimeMs > this.timeoutMs;
  }

  matchesEndpoint(endpoint: SelectedEndpoint): boolean {
    return this.binding === serializeSessionBinding(endpoint);
  }

  /** Activates the session on `channel`, which later requests then use. */
  async activate({ channel, endpoint }: TrustedChannel): Promise<void> {
    const { crypto, connectTimeoutMs } = this.context;
    this.channel = channel;
    this.isActivated = false;
    channel.limitMessageSize(this.maxRequestMessageSize);
    const request = buildActivateSessionRequest(crypto, endpoint, this.serverNonce);
    const response = await this.sendRequest(ActivateSessionService, request, connectTimeoutMs);
    this.serverNonce = response.serverNonce;
    this.isActivated = true;
  }

  async sendRequest<Request, Response>(
    service: ServiceCodec<Request, Response>,
    request: Request,
    timeoutMs: number,
  ): Promise<Response> {
    const options = { authenticationToken: this.authenticationToken, timeoutMs };
    const { response } = await this.channel.sendRequest(service, request, options);
    this.lastResponseTimeMs = performance.now();
    return response;
  }

  /** Never rejects. If the server does not answer, the session can still be reactivated. */
  async close(): Promise<void> {
    try {
      const request = { deleteSubscriptions: true };
      await this.sendRequest(CloseSessionService, request, this.context.closeTimeoutMs);
    } catch (error) {
      if (!(error instanceof ServiceError)) return;
    }
    this.isActivated = false;
  }
}
