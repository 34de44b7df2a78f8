import { once } from 'node:events';
import net from 'node:net';

export interface LoopbackListener {
  port: number;
  /** The accepted sockets that are still open. */
  sockets: Set<net.Socket>;
  stop(): Promise<void>;
}

/** Accepts TCP connections on an ephemeral loopback port. */
export async function startLoopbackListener(
  onSocket: (socket: net.Socket) => void,
): Promise<LoopbackListener> {
  const sockets = new Set<net.Socket>();
  const server = net.createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    // A reset is an expected event here, and `close` follows it.
    socket.on('error', () => {});
    onSocket(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (server.address() as net.AddressInfo).port,
    sockets,
    stop() {
      sockets.forEach((socket) => socket.destroy());
      return new Promise((resolve) => server.close(() => resolve()));
    },
  };
}
