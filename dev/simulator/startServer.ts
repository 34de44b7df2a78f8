import { createHash } from 'node:crypto';

import { LogLevel, setLogLevel } from 'node-opcua';

import { buildAddressSpace } from './addressSpace/buildAddressSpace';
import { createServer } from './createServer';
import { createSessionControls } from './sessionControls';
import type { SimulatorControls, SimulatorIdentity, SimulatorOptions } from './simulatorTypes';

interface RunningServer {
  identity: SimulatorIdentity;
  controls: SimulatorControls;
}

/** Starts the OPC UA server in this process. It runs until the process exits. */
export async function startServer(options: SimulatorOptions): Promise<RunningServer> {
  setLogLevel(LogLevel.Error);
  // The default signal handlers skip the `exit` listeners that delete temporary directories.
  process.once('SIGINT', () => process.exit());
  process.once('SIGTERM', () => process.exit());

  const host = options.host ?? '127.0.0.1';
  const server = createServer(host, options);
  await server.initialize();
  const { addressSpace } = server.engine;
  if (!addressSpace) throw new Error('server.engine.addressSpace is null after initialize');
  const lineControls = buildAddressSpace(addressSpace, options);
  const sessionControls = createSessionControls(server);
  await server.start();

  const port = Number(new URL(server.getEndpointUrl()).port);
  const thumbprint = createHash('sha1').update(server.getCertificate()).digest('hex');
  return {
    identity: {
      endpointUrl: `opc.tcp://${host}:${port}`,
      port,
      thumbprintSha1: thumbprint.toUpperCase(),
    },
    controls: { ...lineControls, ...sessionControls },
  };
}
