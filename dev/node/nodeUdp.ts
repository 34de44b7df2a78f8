import dgram from 'node:dgram';
import { once } from 'node:events';
import os from 'node:os';

import { getIpv4Addresses } from '@/platform/getIpv4Addresses';
import { UdpError, type UdpOpenOptions, type UdpProvider } from '@/platform/udp';

/** IPv4 UDP receive on Node. */
export const nodeUdp: UdpProvider = {
  async open(options, listener) {
    const sockets: dgram.Socket[] = [];
    const close = (): void => sockets.splice(0).forEach((socket) => socket.close());

    try {
      for (const bindAddress of getBindAddresses(options)) {
        const reuseAddr = options.multicastAddress !== null;
        const socket = dgram.createSocket({ type: 'udp4', reuseAddr });
        sockets.push(socket);
        await bindSocket(socket, bindAddress, options.port);
        joinGroup(socket, options);
      }
    } catch (error) {
      close();
      throw error;
    }

    for (const socket of sockets) {
      socket.on('message', (message, sender) => {
        listener.onDatagram(new Uint8Array(message), sender.address);
      });
      socket.on('error', (error) => {
        close();
        listener.onError(new UdpError('unknown', error.message));
      });
    }
    return { close };
  },
};

/**
 * Never the wildcard address: on Linux it also receives every group that another socket has
 * joined, and Node cannot clear IP_MULTICAST_ALL.
 */
function getBindAddresses({ multicastAddress, networkInterface }: UdpOpenOptions): string[] {
  if (multicastAddress !== null) return [multicastAddress];
  if (networkInterface) return getIpv4Addresses(networkInterface);
  return Object.values(os.networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
}

async function bindSocket(socket: dgram.Socket, address: string, port: number): Promise<void> {
  try {
    await once(socket.bind({ address, port }), 'listening');
  } catch (error) {
    throw new UdpError('portUnavailable', String(error));
  }
}

function joinGroup(socket: dgram.Socket, options: UdpOpenOptions): void {
  const { multicastAddress, networkInterface } = options;
  if (multicastAddress === null) return;
  const interfaceAddress = networkInterface && getIpv4Addresses(networkInterface)[0];
  if (!interfaceAddress) {
    throw new UdpError('joinFailed', 'networkInterface is null or has no IPv4 address');
  }
  try {
    socket.addMembership(multicastAddress, interfaceAddress);
  } catch (error) {
    throw new UdpError('joinFailed', String(error));
  }
}
