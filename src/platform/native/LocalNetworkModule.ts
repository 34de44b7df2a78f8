import type { InterfaceAddress, NetworkInterfaceType } from '../network';

export interface SystemInterface {
  name: string;
  /** An IPv6 address may end in a `%` zone. */
  addresses: InterfaceAddress[];
  isDefaultRoute: boolean;
  /** Android only. `null` for a VPN and for an interface that Android has not provisioned. */
  transport?: NetworkInterfaceType | null;
}

interface DatagramBatch {
  datagrams: { payloadBase64: string; senderAddress: string }[];
  /** Datagrams discarded since the previous drain. The queue holds 2,000 datagrams or 4 MiB. */
  droppedCount: number;
  /** Empty unless receiving has failed. */
  errorMessage: string;
}

/** The native API of modules/local-network. UDP addresses are IPv4 literals. */
export interface LocalNetworkModule {
  /** Lists the non-loopback interfaces that are up. */
  listInterfaces(): Promise<SystemInterface[]>;
  /** Binds with address reuse and starts receiving. The caller chooses `socketId`. */
  openUdpSocket(socketId: number, bindAddress: string, port: number): Promise<void>;
  joinMulticastGroup(
    socketId: number,
    groupAddress: string,
    interfaceAddress: string,
  ): Promise<void>;
  /** Empties the socket's queue. Throws for a closed socket. */
  drainUdpSocket(socketId: number): DatagramBatch;
  /** Idempotent. */
  closeUdpSocket(socketId: number): void;
  /** The event is sent when a queue stops being empty, and when receiving fails. */
  addListener(
    eventName: 'onUdpReadable',
    listener: (event: { socketId: number }) => void,
  ): { remove(): void };
}
