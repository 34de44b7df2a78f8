import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';

interface BrokerOptions {
  host?: string;
  /** Ephemeral by default. */
  port?: number;
  /** When set, the only accepted login. */
  login?: { username: string; password: string };
  /** When set, the broker speaks TLS. */
  credentials?: { certificatePem: string; privateKeyPem: string };
  /** Subscriptions to a matching topic filter are refused. */
  forbiddenTopicPattern?: RegExp;
}

export interface Broker {
  port: number;
  /** The password of every CONNECT packet so far, or `null` for one without. */
  receivedPasswords: (string | null)[];
  getConnectionCount(): number;
  publish(
    topic: string,
    payload: string | Uint8Array,
    options?: { retain: boolean },
  ): Promise<void>;
  stop(): Promise<void>;
}

/** Starts an aedes MQTT broker. */
export async function startBroker(options: BrokerOptions = {}): Promise<Broker> {
  const { host = '127.0.0.1', port = 0, login, credentials, forbiddenTopicPattern } = options;
  const receivedPasswords: (string | null)[] = [];
  // aedes is an ES module, and this file runs as CommonJS.
  const { Aedes } = await import('aedes');
  const aedes = await Aedes.createBroker({
    authenticate(_client, username, passwordBytes, respond) {
      const password = passwordBytes?.toString() ?? null;
      receivedPasswords.push(password);
      respond(null, !login || (username === login.username && password === login.password));
    },
    authorizeSubscribe(_client, subscription, respond) {
      respond(null, forbiddenTopicPattern?.test(subscription.topic) ? null : subscription);
    },
  });

  const server = credentials
    ? tls.createServer(
        { cert: credentials.certificatePem, key: credentials.privateKeyPem },
        aedes.handle,
      )
    : net.createServer(aedes.handle);
  const sockets = new Set<net.Socket>();
  server.on('connection', (socket: net.Socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as net.AddressInfo).port,
    receivedPasswords,
    getConnectionCount: () => sockets.size,
    publish: (topic, payload, { retain } = { retain: false }) =>
      new Promise((resolve, reject) => {
        aedes.publish(
          { cmd: 'publish', topic, payload: Buffer.from(payload), retain, qos: 0, dup: false },
          (error) => (error ? reject(error) : resolve()),
        );
      }),
    async stop() {
      const serverClosed = new Promise((resolve) => server.close(resolve));
      sockets.forEach((socket) => socket.destroy());
      await Promise.all([serverClosed, new Promise<void>((resolve) => aedes.close(resolve))]);
    },
  };
}
