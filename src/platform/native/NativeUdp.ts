import { toByteArray } from 'react-native-quick-base64';

import { getIpv4Addresses } from '../getIpv4Addresses';
import {
  UdpError,
  type UdpErrorReason,
  type UdpOpenOptions,
  type UdpProvider,
  type UdpSocket,
  type UdpSocketListener,
} from '../udp';
import type { LocalNetworkModule } from './LocalNetworkModule';

const WILDCARD_ADDRESS = '0.0.0.0';

interface OpenSocket {
  options: UdpOpenOptions;
  listener: UdpSocketListener;
}

export class NativeUdp implements UdpProvider {
  private readonly openSockets = new Map<number, OpenSocket>();
  private nextSocketId = 1;

  constructor(private readonly localNetwork: LocalNetworkModule) {
    localNetwork.addListener('onUdpReadable', ({ socketId }) => this.drainSocket(socketId));
  }

  async open(options: UdpOpenOptions, listener: UdpSocketListener): Promise<UdpSocket> {
    const socketId = this.nextSocketId++;
    try {
      await this.openNativeSocket(socketId, options);
      this.assertNoUnicastConflict(options);
    } catch (error) {
      this.closeSocket(socketId);
      throw error;
    }
    this.openSockets.set(socketId, { options, listener });
    // An event that arrived before this point is not repeated until the queue is drained.
    this.drainSocket(socketId);
    return { close: () => this.closeSocket(socketId) };
  }

  private async openNativeSocket(socketId: number, options: UdpOpenOptions): Promise<void> {
    const { port, multicastAddress, networkInterface } = options;
    const [interfaceAddress] = networkInterface
      ? getIpv4Addresses(networkInterface)
      : [WILDCARD_ADDRESS];
    if (!interfaceAddress) {
      const reason = multicastAddress ? 'joinFailed' : 'unknown';
      throw new UdpError(reason, `networkInterface ${networkInterface?.name} has no IPv4 address`);
    }

    // A socket bound to its group receives neither unicast nor the other groups on the port.
    await this.localNetwork
      .openUdpSocket(socketId, multicastAddress ?? interfaceAddress, port)
      .catch((error) => throwUdpError('portUnavailable', error));
    if (multicastAddress) {
      await this.localNetwork
        .joinMulticastGroup(socketId, multicastAddress, interfaceAddress)
        .catch((error) => throwUdpError('joinFailed', error));
    }
  }

  /** The system accepts a second bind, and then gives each unicast datagram to only one socket. */
  private assertNoUnicastConflict(options: UdpOpenOptions): void {
    if ([...this.openSockets.values()].some((other) => isUnicastConflict(options, other.options))) {
      throw new UdpError('portUnavailable', `port ${options.port} already has a unicast socket`);
    }
  }

  private drainSocket(socketId: number): void {
    // Read again before each call, because the listener may close the socket.
    const getListener = (): UdpSocketListener | undefined =>
      this.openSockets.get(socketId)?.listener;
    if (!getListener()) return;

    const { datagrams, droppedCount, errorMessage } = this.localNetwork.drainUdpSocket(socketId);
    if (droppedCount > 0) getListener()?.onDatagramsDropped(droppedCount);
    for (const { payloadBase64, senderAddress } of datagrams) {
      getListener()?.onDatagram(toByteArray(payloadBase64), senderAddress);
    }
    if (errorMessage) {
      const listener = getListener();
      this.closeSocket(socketId);
      listener?.onError(new UdpError('unknown', errorMessage));
    }
  }

  private closeSocket(socketId: number): void {
    this.openSockets.delete(socketId);
    this.localNetwork.closeUdpSocket(socketId);
  }
}

function isUnicastConflict(left: UdpOpenOptions, right: UdpOpenOptions): boolean {
  if (left.port !== right.port || left.multicastAddress || right.multicastAddress) return false;
  if (!left.networkInterface || !right.networkInterface) return true;
  return left.networkInterface.name === right.networkInterface.name;
}

function throwUdpError(reason: UdpErrorReason, cause: unknown): never {
  throw new UdpError(reason, String(cause));
}
