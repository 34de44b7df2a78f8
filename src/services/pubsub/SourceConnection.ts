import { shallow } from 'zustand/vanilla/shallow';

import { getReconnectDelayMs } from '@/lib/backoff';
import { selectInterface } from '@/models/connection/interfaceChoice';
import { findSourceInterface, isMulticastAddress } from '@/models/pubsub/sourceAddress';
import type { PubSubSource } from '@/models/records/pubSub';
import { getIpv4Addresses } from '@/platform/getIpv4Addresses';
import type { NetworkInterface } from '@/platform/network';
import type { ReceiveListener } from '@/pubsub/PubSubTransport';
import type { SecurityKeys } from '@/pubsub/uadp/messageSecurity';
import { type SourceStatus, STOPPED_STATUS } from '@/stores/pubSubStore';

import { getBrokerUrl, openBroker } from './openBroker';
import type { PubSubContext } from './PubSubContext';
import { getSourceFailure, isRetryable, SourceError } from './SourceError';
import { loadSecurityKeys } from './sourceSecrets';

interface SourceConnectionListener extends Omit<ReceiveListener, 'onError'> {
  /** Called before the first message of each connection. */
  onKeysLoaded(keys: SecurityKeys | null): void;
  onStatusChanged(): void;
}

/** Keeps the transport of one source open, with backoff after network faults. */
export class SourceConnection {
  /** An open transport is `listening`; this class does not know whether messages arrive. */
  status = STOPPED_STATUS;
  private abortController = new AbortController();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private attemptIndex = 0;
  private networkInterface: NetworkInterface | null = null;

  constructor(
    private readonly source: PubSubSource,
    private readonly context: PubSubContext,
    private readonly listener: SourceConnectionListener,
  ) {}

  /** Opens the transport now, and closes an open one first. The interface stays the same. */
  open(): void {
    this.attemptIndex = 0;
    void this.attemptOpen();
  }

  close(): void {
    this.releaseTransport();
    this.setStatus(STOPPED_STATUS);
  }

  /** Lets the next `open` choose the broker's interface again. */
  resetInterface(): void {
    this.networkInterface = null;
  }

  /** Retries at once, or reopens if the socket's interface is gone or has another address. */
  handleNetworkChange(interfaces: readonly NetworkInterface[]): void {
    const { state } = this.status;
    if (state === 'stopped' || state === 'error') return;
    const used = this.networkInterface;
    const isInterfaceIntact = interfaces.some(
      (current) =>
        used === null ||
        (current.name === used.name && shallow(getIpv4Addresses(current), getIpv4Addresses(used))),
    );
    if (state === 'reconnecting' || !isInterfaceIntact) this.open();
  }

  private async attemptOpen(): Promise<void> {
    this.releaseTransport();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const isRetry = this.status.state === 'reconnecting';
    this.setStatus(
      isRetry ? { ...this.status, retryAtMs: null } : { ...STOPPED_STATUS, state: 'connecting' },
    );
    try {
      this.networkInterface = this.chooseInterface();
      this.listener.onKeysLoaded(await loadSecurityKeys(this.context, this.source));
      if (!signal.aborted) await this.openTransport(signal);
      if (signal.aborted) return;
      this.attemptIndex = 0;
      this.setStatus({ ...STOPPED_STATUS, state: 'listening' });
    } catch (error) {
      if (!signal.aborted) this.handleFailure(error);
    }
  }

  private chooseInterface(): NetworkInterface | null {
    const { source } = this;
    const { interfaces } = this.context.networkMonitor.store.getState();
    if (interfaces.length === 0) throw new SourceError({ reason: 'noNetwork' });

    const networkInterface =
      source.transport === 'mqtt'
        ? selectInterface(interfaces, getBrokerUrl(source).host, this.networkInterface)
        : source.interface && findSourceInterface(interfaces, source.interface);
    if (networkInterface === null) throw new SourceError({ reason: 'interfaceMissing' });
    return networkInterface ?? null;
  }

  private openTransport(signal: AbortSignal): Promise<void> {
    const { source, context, networkInterface } = this;
    const listener: ReceiveListener = {
      ...this.listener,
      onError: (error) => this.handleFailure(error),
    };
    if (source.transport === 'mqtt') {
      return openBroker(context, source, { networkInterface, listener, signal });
    }
    const multicastAddress = isMulticastAddress(source.address) ? source.address : null;
    return context.transport.openReceiver(
      { transport: 'udp', port: source.port, multicastAddress, networkInterface },
      listener,
      signal,
    );
  }

  private handleFailure(error: unknown): void {
    this.releaseTransport();
    const failure = getSourceFailure(error);
    if (!isRetryable(failure)) {
      this.setStatus({ state: 'error', failure, retryAtMs: null });
      return;
    }
    const delayMs = getReconnectDelayMs(this.attemptIndex++);
    this.retryTimer = setTimeout(() => void this.attemptOpen(), delayMs);
    this.setStatus({ state: 'reconnecting', failure, retryAtMs: performance.now() + delayMs });
  }

  private releaseTransport(): void {
    clearTimeout(this.retryTimer);
    this.abortController.abort();
  }

  private setStatus(status: SourceStatus): void {
    this.status = status;
    this.listener.onStatusChanged();
  }
}
