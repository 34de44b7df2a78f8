import { formatNetworkUrl, type NetworkUrl } from '@/lib/networkUrl';
import type { NetworkInterface } from '@/platform/network';
import type { TcpProvider } from '@/platform/tcp';

import type { NodeId } from '../builtInTypes';
import { ChunkCodec, type SecureMessageType } from './ChunkCodec';
import { PROTOCOL_VERSION, type RequestLimits } from './connectionProtocol';
import { PendingRequests } from './PendingRequests';
import { REQUESTED_TOKEN_LIFETIME_MS, SecurityTokens } from './SecurityTokens';
import { getNextSequenceNumber } from './sequenceNumbers';
import { TransportConnection } from './TransportConnection';
import { BinaryWriter } from '../encoding/BinaryWriter';
import type { ServiceCodec } from '../encoding/ServiceCodec';
import { decodeResponseMessage, encodeRequestMessage } from '../encoding/serviceMessages';
import { ChannelError, NotConnectedError } from '../errors';
import { MessageSecurityMode, SecurityTokenRequestType } from '../generated/enumerations';
import { CloseSecureChannelService, OpenSecureChannelService } from '../generated/services';
import type { ResponseHeader } from '../generated/types';
import { NULL_NODE_ID } from '../nodeId';
import type { ChannelSecurity } from '../security/ChannelSecurity';

/** Longer than a slow call that blocks the server. The keep-alive detects a dead link sooner. */
const RENEWAL_TIMEOUT_MS = 30_000;

interface ChannelOptions {
  tcp: TcpProvider;
  networkInterface: NetworkInterface | null;
  /** Applies once to `connect` and once to `open`. */
  timeoutMs: number;
  /** Closes the channel in any state. */
  signal?: AbortSignal;
}

interface RequestOptions {
  timeoutMs: number;
  authenticationToken?: NodeId;
}

/** One SecureChannel on one socket (OPC 10000-4 §5.6). It cannot be reopened. */
export class SecureChannel {
  /** Called once when the channel ends for any reason, before pending requests are rejected. */
  onClose: ((error: Error) => void) | null = null;

  private readonly pendingRequests = new PendingRequests();
  private readonly tokens = new SecurityTokens(() => this.renewToken());
  private readonly codec: ChunkCodec;
  /** Reused, because a new writer allocates up to four times the size of a request as it grows. */
  private readonly requestWriter = new BinaryWriter();
  private readonly transport = new TransportConnection({
    onChunk: (chunk) => this.handleChunk(chunk),
    onClose: (error) => this.handleClose(error),
  });
  private readonly handleAbort = (): void => this.close();
  private limits: RequestLimits | null = null;
  private lastRequestId = 0;
  /** A response to the last request proves that no request is left in the send buffer. */
  private isLastRequestAnswered = true;
  private isOpen = false;

  constructor(
    private readonly security: ChannelSecurity,
    private readonly options: ChannelOptions,
  ) {
    this.codec = new ChunkCodec(security, this.tokens);
  }

  get receivedByteCount(): number {
    return this.transport.receivedByteCount;
  }

  get localAddress(): string | null {
    return this.transport.localAddress;
  }

  /** Opens the socket and exchanges Hello and Acknowledge. */
  async connect(url: NetworkUrl): Promise<void> {
    const { tcp, networkInterface, timeoutMs, signal } = this.options;
    if (signal?.aborted) throw new ChannelError('aborted', 'signal is aborted');
    signal?.addEventListener('abort', this.handleAbort);
    const { host, port } = url;
    const deadlineMs = performance.now() + timeoutMs;
    await this.transport.connect(tcp, { host, port, networkInterface, timeoutMs });
    const remainingMs = Math.max(Math.floor(deadlineMs - performance.now()), 0);
    this.limits = await this.transport.exchangeHello(formatNetworkUrl(url), remainingMs);
  }

  /** Obtains the first security token. Call it after `connect`. */
  async open(): Promise<void> {
    await this.requestToken(SecurityTokenRequestType.Issue, this.options.timeoutMs);
  }

  /** Lowers the limit from the Acknowledge. A `maxMessageSize` of 0 states no limit. */
  limitMessageSize(maxMessageSize: number): void {
    if (this.limits && maxMessageSize > 0) {
      this.limits.maxMessageSize = Math.min(this.limits.maxMessageSize, maxMessageSize);
    }
  }

  /** Sends `request` once. Rejects as `RequestSender.sendRequest` does. */
  async sendRequest<Request, Response>(
    service: ServiceCodec<Request, Response>,
    request: Request,
    options: RequestOptions,
  ): Promise<{ responseHeader: ResponseHeader; response: Response }> {
    const requestId = this.writeRequest('MSG', service, request, options);
    return this.pendingRequests.waitForResponse(
      requestId,
      service.name,
      options.timeoutMs,
      (message) => decodeResponseMessage(service, message),
    );
  }

  /**
   * Sends CloseSecureChannel, which has no response, and closes the socket. If a request may be
   * unsent, aborts the socket instead, so that a Write cannot arrive later. Idempotent.
   */
  close(error: Error = new ChannelError('aborted', 'client closed the channel')): void {
    if (!this.isLastRequestAnswered) {
      this.transport.reset(error);
      return;
    }
    if (this.isOpen) this.writeRequest('CLO', CloseSecureChannelService, {}, { timeoutMs: 0 });
    this.transport.close(error);
  }

  /** Returns the requestId. */
  private writeRequest<Request>(
    messageType: SecureMessageType,
    service: ServiceCodec<Request, unknown>,
    request: Request,
    { timeoutMs, authenticationToken = NULL_NODE_ID }: RequestOptions,
  ): number {
    const cause = this.transport.closeError;
    if (cause || !this.limits) {
      throw new NotConnectedError(`${service.name} requires an open channel`, { cause });
    }
    const requestId = getNextSequenceNumber(this.lastRequestId);
    this.lastRequestId = requestId;
    this.isLastRequestAnswered = false;
    const message = encodeRequestMessage(
      service,
      { authenticationToken, requestHandle: requestId, timeoutHint: Math.ceil(timeoutMs) },
      request,
      this.requestWriter,
    );
    for (const chunk of this.codec.encodeMessage(messageType, requestId, message, this.limits)) {
      this.transport.writeFrame(chunk);
    }
    return requestId;
  }

  private async requestToken(requestType: number, timeoutMs: number): Promise<void> {
    const service = OpenSecureChannelService;
    const clientNonce = this.security.createNonce();
    const request = {
      clientProtocolVersion: PROTOCOL_VERSION,
      requestType,
      securityMode: MessageSecurityMode[this.security.messageMode],
      clientNonce,
      requestedLifetime: REQUESTED_TOKEN_LIFETIME_MS,
    };
    const requestId = this.writeRequest('OPN', service, request, { timeoutMs });
    // The token is added synchronously, because the very next chunk may already use it.
    await this.pendingRequests.waitForResponse(requestId, service.name, timeoutMs, (message) => {
      const { securityToken, serverNonce } = decodeResponseMessage(service, message).response;
      const cipher = this.security.deriveSymmetricCipher(clientNonce, serverNonce);
      this.tokens.addToken(securityToken, cipher);
      this.isOpen = true;
    });
  }

  private renewToken(): void {
    this.requestToken(SecurityTokenRequestType.Renew, RENEWAL_TIMEOUT_MS).catch((error: Error) =>
      this.close(error),
    );
  }

  private handleChunk(bytes: Uint8Array): void {
    const chunk = this.codec.decodeChunk(bytes);
    if (chunk.requestId === this.lastRequestId) this.isLastRequestAnswered = true;
    this.pendingRequests.handleChunk(chunk);
  }

  private handleClose(error: Error): void {
    this.isOpen = false;
    this.options.signal?.removeEventListener('abort', this.handleAbort);
    this.tokens.stopRenewal();
    this.onClose?.(error);
    this.pendingRequests.rejectAll(error);
  }
}
