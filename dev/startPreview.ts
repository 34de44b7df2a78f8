import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import { DEFAULT_BRIDGE_PORT } from './bridge/bridgeProtocol';
import { startBridge } from './bridge/startBridge';
import { OFFLINE_EXPO_ENV } from './expoCli';

const SIMULATOR_PORT = 4840;
const MQTT_BROKER_PORT = 1883;
const PORT_POLL_INTERVAL_MS = 250;

async function isPortListening(port: number): Promise<boolean> {
  const socket = net.connect({ host: 'localhost', port });
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function assertPortsAreFree(portsByService: Record<string, number>): Promise<void> {
  for (const [serviceName, port] of Object.entries(portsByService)) {
    if (await isPortListening(port)) {
      throw new Error(
        `The ${serviceName} needs port ${port}, which is in use. Stop the process that listens ` +
          'on it, such as another `npm run dev`.',
      );
    }
  }
}

async function printAddressesWhenReady(previewPort: number): Promise<void> {
  for (const port of [SIMULATOR_PORT, previewPort]) {
    while (!(await isPortListening(port))) await sleep(PORT_POLL_INTERVAL_MS, null, { ref: false });
  }
  console.log(`
  PanelProbe            http://localhost:${previewPort}/
  With demo workspace   http://localhost:${previewPort}/?demo
  Simulator             opc.tcp://127.0.0.1:${SIMULATOR_PORT}
  Socket bridge         ws://127.0.0.1:${DEFAULT_BRIDGE_PORT}

  The first page load builds the bundle. Ctrl-C stops everything.
`);
}

async function main(): Promise<void> {
  const { values: flags } = parseArgs({ options: { port: { type: 'string', default: '8081' } } });
  const previewPort = Number(flags.port);
  await assertPortsAreFree({
    preview: previewPort,
    simulator: SIMULATOR_PORT,
    'MQTT broker': MQTT_BROKER_PORT,
    bridge: DEFAULT_BRIDGE_PORT,
  });

  const bridge = await startBridge({
    port: DEFAULT_BRIDGE_PORT,
    allowedOrigins: ['localhost', '127.0.0.1'].map((host) => `http://${host}:${previewPort}`),
  });
  const { result } = concurrently(
    [
      {
        name: 'simulator',
        command: `tsx dev/simulator/main.ts --port ${SIMULATOR_PORT} --mqtt-port ${MQTT_BROKER_PORT}`,
      },
      {
        name: 'preview',
        command: `expo start dev --localhost --port ${previewPort}`,
        // Metro cannot serve a lazy bundle for a file outside the project root, which is dev/.
        env: { ...OFFLINE_EXPO_ENV, EXPO_NO_METRO_LAZY: '1' },
      },
    ],
    { killOthersOn: ['success', 'failure'], prefixColors: ['auto'] },
  );
  void printAddressesWhenReady(previewPort);

  // concurrently has already printed the output and exit code of a failed command.
  await result.catch(() => (process.exitCode = 1));
  await bridge.stop();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
