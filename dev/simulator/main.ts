import { parseArgs } from 'node:util';

import { TEST_LOGIN } from './logins';
import { startPublishers } from './pubsub/startPublishers';
import { runScenario } from './runScenario';
import { startServer } from './startServer';
import { deleteCachedKey } from './testCredentials';

/** Differs from the name in tests, so that `--replace-certificate` does not affect their key. */
const COMMON_NAME = 'Filler PLC simulator';

async function main(): Promise<void> {
  const { values: flags } = parseArgs({
    options: {
      host: { type: 'string', default: '127.0.0.1' },
      port: { type: 'string', default: '4840' },
      'mqtt-port': { type: 'string', default: '1883' },
      'udp-address': { type: 'string' },
      'replace-certificate': { type: 'boolean', default: false },
    },
  });
  if (flags['replace-certificate']) deleteCachedKey(COMMON_NAME);

  const { identity, controls } = await startServer({
    host: flags.host,
    port: Number(flags.port),
    certificate: { commonName: COMMON_NAME },
    hasCompanionMachines: true,
  });
  runScenario(controls);
  const publishers = await startPublishers({
    host: flags.host,
    mqttPort: Number(flags['mqtt-port']),
    udpAddress: flags['udp-address'],
  });

  console.log(`OPC UA server: ${identity.endpointUrl}`);
  console.log(`  Thumbprint:  ${identity.thumbprintSha1}`);
  console.log(`  Login:       anonymous, or ${TEST_LOGIN.username} / ${TEST_LOGIN.password}`);
  console.log(publishers.summaryLines.join('\n'));
}

main().catch((error: unknown) => {
  console.error(`The simulator failed to start: ${error}`);
  process.exit(1);
});
