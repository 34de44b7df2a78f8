import { getReconnectDelayMs } from '@/lib/backoff';
import type { ConnectionFailure } from '@/models/connection/ConnectionFailure';
import { isLoginFailure, isRetryableFailure } from '@/models/connection/retryRules';
import type { TrustDecision } from '@/models/connection/trust';
import type { Server } from '@/models/records/server';
import { needsApplicationCredentials } from '@/opcua/connectionTypes';
import type { OpcUaClient } from '@/opcua/OpcUaClient';
import type { NetworkInterface } from '@/platform/network';
import { type ConnectionState, DISCONNECTED_STATE } from '@/stores/connectionStore';

import type { ConnectionContext } from './ConnectionContext';
import { createLocalFailure } from './connectionFailures';
import {
  connectServer,
  decideServerTrust,
  hasConnectionChanges,
  toServerFailure,
} from './connectServer';
import { createServerSession } from './createServerSession';
import { FAILURE_PROMPTS, type FailurePrompt } from './failurePrompts';
import { hasLinkChanged, selectServerInterface } from './serverInterface';
import { updateServerRecord } from './updateServerRecord';

/**
 * The state machine of one server. It is always in one step (an attempt, a prompt, a retry delay,
 * a session, or idle), and starting a step aborts the previous one.
 */
export class ServerConnection {
  private readonly client: OpcUaClient;
  private current = DISCONNECTED_STATE;
  private stepController = new AbortController();
  private promptedFailure: ConnectionFailure | null = null;
  /** The interface of the last session, which reconnects keep. */
  private sessionInterface: NetworkInterface | null = null;
  private isDisconnectedByUser = false;
  /** Whether the server accepted the current credentials when they were last sent. */
  private wasLoginAccepted = false;
  private pendingDisconnect: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly context: ConnectionContext,
    private server: Server,
    private readonly onStateChange: (state: ConnectionState) => void,
  ) {
    this.client = context.createClient();
  }

  requestConnection(): void {
    const isManual = this.isDisconnectedByUser || this.server.requiresManualConnect;
    if (this.current.state === 'disconnected' && !isManual) this.connect();
  }

  connect(): void {
    const { state } = this.current;
    this.isDisconnectedByUser = false;
    if (state === 'reconnecting') {
      this.startAttempt({ attempt: 0 });
    } else if (state !== 'connected' && state !== 'connecting') {
      this.sessionInterface = null;
      this.startAttempt({ ...DISCONNECTED_STATE, state: 'connecting' });
    }
  }

  disconnect(): void {
    this.isDisconnectedByUser = true;
    this.close();
  }

  /** Unlike `disconnect`, this lets the next screen connect again. */
  close(): void {
    if (this.current.state === 'disconnected') return;
    this.closeSession();
    this.startStep(DISCONNECTED_STATE);
  }

  handleServerChange(server: Server): void {
    const { state } = this.current;
    const hasChanges = hasConnectionChanges(this.server, server);
    if (hasChanges) this.wasLoginAccepted = false;
    if (server.endpointUrl !== this.server.endpointUrl) this.sessionInterface = null;
    this.server = server;
    if (hasChanges && state !== 'disconnected') {
      this.restart();
    } else if (state === 'reconnecting' && !server.autoReconnect) {
      this.closeSession();
      this.startStep({ state: 'error' });
    }
  }

  handleClientCertificateChange(): void {
    const { securityPolicy, authType } = this.server;
    if (needsApplicationCredentials(securityPolicy, authType) && this.isActive()) this.restart();
  }

  handleTrustChange(hasModeChanged: boolean): void {
    const { state, session, lastError } = this.current;
    const { serverCertificate } = this.promptedFailure ?? session?.info ?? lastError ?? {};
    const getDecision = (): TrustDecision =>
      decideServerTrust(this.context, this.server, serverCertificate);
    if (this.promptedFailure?.reason === 'serverCertificateUntrusted') {
      if (getDecision() !== 'ask') this.startAttempt();
    } else if (state === 'rejected') {
      if (getDecision() !== 'reject') this.close();
    } else if (state === 'connected') {
      if (getDecision() === 'accept') return;
      // A user who has just deleted the trust record is not asked to create it again.
      if (hasModeChanged) this.restart();
      else this.close();
    } else if (hasModeChanged && this.isActive()) {
      this.restart();
    }
  }

  handleNetworkChange(interfaces: readonly NetworkInterface[]): void {
    const { current, server, sessionInterface } = this;
    if (!this.isActive()) return;
    if (hasLinkChanged(interfaces, current, server.endpointUrl, sessionInterface)) {
      const state = current.state === 'connecting' ? 'connecting' : 'reconnecting';
      this.startAttempt({ state, attempt: 0 });
    }
  }

  /** An open prompt stays, so that the user can fetch a password from another app. */
  handleAppStateChange(): void {
    const state = this.current.state === 'reconnecting' ? 'reconnecting' : 'connecting';
    if (this.isActive()) this.startAttempt({ state, attempt: 0 });
  }

  /** Whether a session, an attempt or a retry delay is running. */
  private isActive(): boolean {
    const isIdle = ['disconnected', 'error', 'rejected'].includes(this.current.state);
    return !isIdle && !this.promptedFailure;
  }

  private restart(): void {
    this.closeSession();
    this.startAttempt({ ...DISCONNECTED_STATE, state: 'connecting' });
  }

  private closeSession(): void {
    this.pendingDisconnect = Promise.all([this.pendingDisconnect, this.client.disconnect()]);
  }

  private setState(changes: Partial<ConnectionState>): void {
    this.current = { ...this.current, ...changes };
    this.onStateChange(this.current);
  }

  private startStep(changes: Partial<ConnectionState>): AbortSignal {
    const controller = new AbortController();
    this.stepController.abort();
    this.stepController = controller;
    this.promptedFailure = null;
    this.setState({ session: null, retryAtMs: null, ...changes });
    return controller.signal;
  }

  /** In the background this only closes the socket; the return to the foreground calls it again. */
  private startAttempt(changes: Partial<ConnectionState> = {}): void {
    this.client.suspend();
    const signal = this.startStep(changes);
    if (!this.context.platform.appState.isForeground()) return;
    this.runAttempt(signal).catch((error: unknown) => {
      if (!signal.aborted) this.handleFailure(toServerFailure(this.context, this.server, error));
    });
  }

  private async runAttempt(signal: AbortSignal): Promise<void> {
    const { context, client, server } = this;
    this.setState({ networkInterface: null });
    const networkInterface = selectServerInterface(
      context.networkMonitor,
      server.endpointUrl,
      this.sessionInterface,
    );
    this.setState({ networkInterface });
    // A PLC may allow a single session, so the previous one is closed first.
    await this.pendingDisconnect;
    const onConnectionLost = (error: Error): void =>
      this.handleFailure(createLocalFailure('connectionLost', error.message));
    const options = { client, server, networkInterface, signal, onConnectionLost };
    const info = await connectServer(context, options);
    if (signal.aborted) return;
    this.sessionInterface = networkInterface;
    this.wasLoginAccepted = true;
    this.saveManualConnect(undefined);
    const session = createServerSession(server.id, client, info, signal);
    this.setState({ state: 'connected', attempt: 0, session });
    // The trust record may have been deleted since the client checked it.
    this.handleTrustChange(false);
  }

  private handleFailure(failure: ConnectionFailure): void {
    const prompt = FAILURE_PROMPTS[failure.reason];
    const isRetryable = isRetryableFailure(failure, this.wasLoginAccepted);
    if (isLoginFailure(failure)) this.wasLoginAccepted = false;
    if (prompt) {
      void this.runPrompt(prompt, failure);
    } else if (isRetryable && this.server.autoReconnect) {
      this.startRetryDelay(failure);
    } else {
      const state = failure.reason === 'serverCertificateChanged' ? 'rejected' : 'error';
      this.startStep({ state, lastError: failure });
      if (isLoginFailure(failure)) this.saveManualConnect(true);
    }
  }

  private saveManualConnect(requiresManualConnect: true | undefined): void {
    if (requiresManualConnect === this.server.requiresManualConnect) return;
    updateServerRecord(this.context.workspaceRepository, this.server, { requiresManualConnect });
  }

  private startRetryDelay(lastError: ConnectionFailure): void {
    const delayMs = getReconnectDelayMs(this.current.attempt);
    const attempt = this.current.attempt + 1;
    const retryAtMs = performance.now() + delayMs;
    const signal = this.startStep({ state: 'reconnecting', attempt, retryAtMs, lastError });
    if (signal.aborted) return;
    const timer = setTimeout(() => this.startAttempt(), delayMs);
    signal.addEventListener('abort', () => clearTimeout(timer));
  }

  /** Saving an answer changes a record, and that change starts the next attempt. */
  private async runPrompt(prompt: FailurePrompt, failure: ConnectionFailure): Promise<void> {
    const signal = this.startStep({ state: 'connecting' });
    this.promptedFailure = failure;
    try {
      const isAnswered = await prompt(this.context, { server: this.server, failure, signal });
      if (!isAnswered && !signal.aborted) this.disconnect();
    } catch (error) {
      if (signal.aborted) return;
      this.handleFailure(createLocalFailure('credentialsUnavailable', String(error)));
    }
  }
}
