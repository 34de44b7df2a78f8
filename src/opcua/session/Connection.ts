import type { ConnectOptions, SessionInfo } from '../connectionTypes';
import { ChannelError, ServiceError } from '../errors';
import type { OpcUaServices } from '../OpcUaClient';
import type { ClientContext } from './ClientContext';
import { type ConnectProgress, toConnectError } from './connectErrors';
import { openTrustedChannel, type TrustedChannel } from './openTrustedChannel';
import { readServerProperties } from './readServerProperties';
import { Session } from './Session';
import { buildCreateSessionRequest } from './sessionRequests';
import { SessionRequestSender } from './SessionRequestSender';
import { verifyCreateSession } from './verifyCreateSession';
import { CreateSessionService } from '../generated/services';
import { StatusCodes } from '../generated/StatusCodes';
import { NONCE_SIZE } from '../security/securityPolicies';
import { createOpcUaServices } from '../services/createOpcUaServices';

/** BadIdentityTokenInvalid is not among them: in a reactivation, an outdated nonce causes it too. */
const PASSWORD_REFUSAL_STATUS_CODES: readonly number[] = [
  StatusCodes.BadUserAccessDenied,
  StatusCodes.BadIdentityTokenRejected,
];

/** Resolves when `promise` settles, or after `timeoutMs`. */
function waitUntilSettled(promise: Promise<unknown>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    const finishWait = (): void => {
      clearTimeout(timer);
      resolve();
    };
    promise.then(finishWait, finishWait);
  });
}

/** One call of `connect`, from the first socket until the link is lost or closed. */
export class Connection {
  /** `null` before `open` resolves and after the connection has ended. */
  services: OpcUaServices | null = null;

  private readonly progress: ConnectProgress = { stage: 'endpoint' };
  /** Ends the use of the connection. The socket stays open for CloseSession. */
  private readonly endController = new AbortController();
  private readonly socketController = new AbortController();
  private endReason: Error | null = null;
  private login: Promise<Session> | null = null;
  private channelClosure: Promise<void> | null = null;

  constructor(
    private readonly context: ClientContext,
    private readonly options: ConnectOptions,
    /** Initially the session of the previous connection. */
    private session: Session | null,
  ) {}

  async open(): Promise<SessionInfo> {
    try {
      const trustedChannel = await this.openChannel();
      this.login = this.logIn(trustedChannel);
      return await this.startServices(await this.login, trustedChannel);
    } catch (error) {
      // A refusal takes precedence, because a server may close the socket right after it.
      const isRefusal = error instanceof ServiceError || error instanceof ChannelError;
      const cause = isRefusal ? error : (this.endReason ?? error);
      void this.closeChannel();
      throw toConnectError(cause, this.progress);
    }
  }

  /** Closes the socket and leaves the session on the server. */
  suspend(): void {
    this.endUse();
    this.socketController.abort();
  }

  /** Gives up the session, and returns it if another connection can reactivate it. */
  takeSession(): Session | null {
    const { session } = this;
    this.session = null;
    return session?.isActivated ? session : null;
  }

  /** Closes the session, on a new channel if its own is gone. Never rejects. */
  async close(): Promise<void> {
    await this.closeChannel();
    const session = this.takeSession();
    if (!session || session.hasExpired()) return;
    await new Connection(this.context, this.options, session).closeDetachedSession();
  }

  private async openChannel(): Promise<TrustedChannel> {
    const { signal } = this.socketController;
    const trustedChannel = await openTrustedChannel(
      this.context,
      this.options,
      this.progress,
      signal,
    );
    this.throwIfEnded();
    trustedChannel.channel.onClose = (error) => this.handleChannelClose(error);
    this.progress.stage = 'login';
    return trustedChannel;
  }

  private async logIn(trustedChannel: TrustedChannel): Promise<Session> {
    const previousSession = await this.reactivateSession(trustedChannel);
    if (previousSession) return previousSession;
    const session = await this.createSession(trustedChannel);
    this.throwIfEnded();
    await this.activateSession(session, trustedChannel);
    return session;
  }

  private async activateSession(session: Session, trustedChannel: TrustedChannel): Promise<void> {
    this.progress.pendingAuthType = this.options.userIdentity.authType;
    await session.activate(trustedChannel);
    this.progress.pendingAuthType = undefined;
  }

  /** Returns `null` when a new session is needed (OPC 10000-4 §6.7). */
  private async reactivateSession(trustedChannel: TrustedChannel): Promise<Session | null> {
    const { session } = this;
    if (!session?.matchesEndpoint(trustedChannel.endpoint)) return null;
    try {
      await this.activateSession(session, trustedChannel);
      return session;
    } catch (error) {
      if (!(error instanceof ServiceError)) throw error;
      // Sending a rejected password again would count twice towards an account lockout.
      const hasPassword = this.options.userIdentity.authType === 'username';
      if (hasPassword && PASSWORD_REFUSAL_STATUS_CODES.includes(error.statusCode)) throw error;
      this.progress.pendingAuthType = undefined;
      return null;
    }
  }

  private async createSession(trustedChannel: TrustedChannel): Promise<Session> {
    this.throwIfEnded();
    const { channel, endpoint } = trustedChannel;
    const { crypto, connectTimeoutMs } = this.context;
    const clientNonce = crypto.getRandomBytes(NONCE_SIZE);
    const { response } = await channel.sendRequest(
      CreateSessionService,
      buildCreateSessionRequest(endpoint, clientNonce, crypto.createUuid()),
      { timeoutMs: connectTimeoutMs },
    );
    // Stored first, so that a session that fails verification is closed.
    this.session = new Session(this.context, trustedChannel, response);
    verifyCreateSession(crypto, endpoint, clientNonce, response);
    return this.session;
  }

  private async startServices(
    session: Session,
    { channel, endpoint }: TrustedChannel,
  ): Promise<SessionInfo> {
    const { context } = this;
    const { signal } = this.endController;
    this.throwIfEnded();
    const { operationLimits, ...properties } = await readServerProperties(
      session,
      context.connectTimeoutMs,
      signal,
    );
    this.throwIfEnded();
    const sender = new SessionRequestSender({
      session,
      channel,
      timeouts: context,
      operationLimits,
      namespaceUris: properties.namespaceUris,
      connectionEndedSignal: signal,
    });
    this.services = createOpcUaServices(sender);
    const { serverCertificate } = endpoint;
    return { ...properties, serverCertificate, localAddress: channel.localAddress };
  }

  private closeChannel(): Promise<void> {
    this.channelClosure ??= this.closeSessionAndSocket();
    return this.channelClosure;
  }

  private async closeSessionAndSocket(): Promise<void> {
    this.endUse();
    if (this.login) {
      // Only the response to a pending CreateSession identifies the session that must be closed.
      await waitUntilSettled(this.login, this.context.closeTimeoutMs);
      await this.session?.close();
    }
    this.socketController.abort();
  }

  private async closeDetachedSession(): Promise<void> {
    const reactivateAndClose = async (): Promise<void> => {
      const session = await this.reactivateSession(await this.openChannel());
      await session?.close();
    };
    // An unreachable server discards the session when its timeout expires.
    await waitUntilSettled(reactivateAndClose(), this.context.closeTimeoutMs);
    this.suspend();
  }

  private handleChannelClose(error: Error): void {
    const wasConnected = this.services !== null;
    this.endUse(error);
    if (wasConnected) this.options.onConnectionLost(error);
  }

  private endUse(reason: Error = new ChannelError('aborted', 'connect was aborted')): void {
    this.endReason ??= reason;
    this.services = null;
    this.endController.abort();
  }

  private throwIfEnded(): void {
    if (this.endReason) throw this.endReason;
  }
}
