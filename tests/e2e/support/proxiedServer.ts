import { test as baseTest } from './fixtures';
import { seedServer } from './seedRecords';
import { FaultProxy } from '../../support/FaultProxy';

/** After the message headers, the encoding id, the timestamp and the request handle. */
const SERVICE_RESULT_OFFSET = 24 + 4 + 8 + 4;
/** The offset of the first result's StatusCode in an unencrypted response without diagnostics. */
const FIRST_RESULT_OFFSET = 56;

interface ProxiedServerFixtures {
  /** In front of the simulator. */
  faultProxy: FaultProxy;
  /** Opens `url` with one server, whose address is `faultProxy`. */
  openServerScreen(url: string): Promise<void>;
}

export const test = baseTest.extend<ProxiedServerFixtures>({
  async faultProxy({ simulator }, provide) {
    const faultProxy = await FaultProxy.start(simulator.port);
    await provide(faultProxy);
    await faultProxy.stop();
    await simulator.deleteSessions();
  },

  openServerScreen: ({ page, preview, faultProxy }, provide) =>
    provide(async (url) => {
      await seedServer(
        preview,
        { endpointUrl: faultProxy.endpointUrl },
        { securityMode: 'development' },
      );
      await page.goto(url);
    }),
});

function replaceStatus(
  faultProxy: FaultProxy,
  serviceName: string,
  statusCode: number,
  byteOffset: number,
) {
  faultProxy.interceptFrame = (frame, forward) => {
    const bytes = Buffer.from(frame.bytes);
    if (frame.sender === 'server' && frame.name === serviceName) {
      bytes.writeUInt32LE(statusCode, byteOffset);
    }
    forward(bytes);
  };
}

/** Replaces the ServiceResult in each response of the service with `serviceName`. */
export function replaceServiceResult(
  faultProxy: FaultProxy,
  serviceName: string,
  statusCode: number,
) {
  replaceStatus(faultProxy, serviceName, statusCode, SERVICE_RESULT_OFFSET);
}

/** Replaces the status of the first result in each response of the service with `serviceName`. */
export function replaceResultStatus(
  faultProxy: FaultProxy,
  serviceName: string,
  statusCode: number,
) {
  replaceStatus(faultProxy, serviceName, statusCode, FIRST_RESULT_OFFSET);
}
