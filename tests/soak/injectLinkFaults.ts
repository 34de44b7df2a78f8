import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { BuiltInType } from '@/opcua/builtInTypes';
import type { ConnectOptions } from '@/opcua/connectionTypes';
import { ConnectError, NotConnectedError, ResponseMissingError } from '@/opcua/errors';

import { LineNodeIds } from '../../dev/simulator/model/nodeIds';
import { FaultProxy, type FrameInterceptor } from '../support/FaultProxy';
import { type Simulator, startSimulator } from '../support/startSimulator';
import { createConnectOptions, createTestClient, readValue, SIGNED } from '../support/testClient';
import { waitUntil } from '../support/waitUntil';

const TIMEOUTS = { connectTimeoutMs: 5_000, requestTimeoutMs: 450, keepAliveTimeoutMs: 300 };
/** Far above `TIMEOUTS`, so that only a fault that is never detected exceeds it. */
const DETECTION_TIMEOUT_MS = 10_000;
const NODE_ID = LineNodeIds.recipe;

function interceptResponses(proxy: FaultProxy, interceptResponse: FrameInterceptor) {
  proxy.interceptFrame = (frame, forward) =>
    frame.sender === 'server' ? interceptResponse(frame, forward) : forward();
}

/** Each of these must end the connection. */
const FAULTS: Record<string, (proxy: FaultProxy) => void> = {
  reset: (proxy) => proxy.resetConnections(),
  silentDrop: (proxy) => proxy.dropTraffic(),
  halfOpen: (proxy) => proxy.makeConnectionsHalfOpen(),
  lostResponses: (proxy) => interceptResponses(proxy, () => {}),
  truncatedResponses: (proxy) =>
    interceptResponses(proxy, ({ bytes }, forward) => forward(bytes.subarray(0, -5))),
  changedByte: (proxy) =>
    interceptResponses(proxy, ({ bytes }, forward) => forward(bytes.with(40, bytes[40]! ^ 1))),
  replayedResponses: (proxy) =>
    interceptResponses(proxy, ({ bytes }, forward) => forward(Buffer.concat([bytes, bytes]))),
};

/** Polls and writes one String tag. Each write has a larger number, so a repeated one shows. */
class LinkFaultRun {
  private readonly violations: string[] = [];
  private readonly client = createTestClient(TIMEOUTS);
  private readonly options: ConnectOptions;
  private isConnected = false;
  private isRunning = true;
  private lastWriteNumber = 0;
  private lastConfirmedNumber = 0;
  private lastReadNumber = 0;

  constructor(
    private readonly simulator: Simulator,
    private readonly proxy: FaultProxy,
  ) {
    this.options = createConnectOptions(proxy.endpointUrl, {
      ...SIGNED,
      onConnectionLost: () => {
        if (!this.isConnected) this.violations.push('onConnectionLost was called twice');
        this.isConnected = false;
      },
    });
  }

  async injectFaults(faultCount: number, seed: number): Promise<string[]> {
    const stepArbitrary = fc.record({
      faultName: fc.constantFrom(...Object.keys(FAULTS)),
      delayMs: fc.nat(20),
      hasSingleBytes: fc.boolean(),
    });
    const steps = fc.sample(stepArbitrary, { seed, numRuns: faultCount, unbiased: true });
    await this.simulator.setValue(NODE_ID, '0');
    const loops = [() => this.pollTag(), () => this.writeTag()].map((sendRequest) =>
      this.repeatRequest(sendRequest),
    );
    for (const { faultName, delayMs, hasSingleBytes } of steps) {
      await this.restoreTraffic();
      this.proxy.isForwardingSingleBytes = hasSingleBytes;
      await sleep(delayMs);
      FAULTS[faultName]!(this.proxy);
      await this.expectCondition(`${faultName} was not detected`, () => !this.isConnected);
    }
    await this.restoreTraffic();
    this.isRunning = false;
    await Promise.all(loops);
    await this.client.disconnect();
    await this.verifyFinalState();
    return this.violations;
  }

  /** Reconnects until a write succeeds. */
  private async restoreTraffic() {
    const previousWriteNumber = this.lastWriteNumber;
    this.proxy.clearFaults();
    await waitUntil(async () => {
      if (!this.isConnected) await this.connect();
      return this.lastConfirmedNumber > previousWriteNumber;
    });
  }

  private async connect() {
    try {
      await this.client.connect(this.options);
      this.isConnected = true;
    } catch (error) {
      if (!(error instanceof ConnectError)) throw error;
      this.violations.push(`connect failed without a fault: ${error.message}`);
    }
  }

  private async repeatRequest(sendRequest: () => Promise<void>) {
    while (this.isRunning) {
      await sendRequest().catch((error) => {
        if (error instanceof NotConnectedError || error instanceof ResponseMissingError) return;
        this.violations.push(`request failed with ${error}`);
      });
      await sleep(1);
    }
  }

  private async pollTag() {
    const minNumber = Math.max(this.lastConfirmedNumber, this.lastReadNumber);
    const { value } = await readValue(this.client, NODE_ID);
    this.lastReadNumber = parseInt(String(value), 10);
    if (!(this.lastReadNumber >= minNumber && this.lastReadNumber <= this.lastWriteNumber)) {
      throw new Error(`value ${value} is outside ${minNumber}..${this.lastWriteNumber}`);
    }
  }

  private async writeTag() {
    const writeNumber = ++this.lastWriteNumber;
    const value = { builtInType: BuiltInType.String, value: `${writeNumber} (soak)` };
    const statusCode = await this.client.write({ nodeId: NODE_ID, value });
    if (statusCode !== 0) throw new Error(`write returned statusCode ${statusCode}`);
    this.lastConfirmedNumber = writeNumber;
  }

  private async verifyFinalState() {
    const sentValues = this.proxy
      .getRequests('Write')
      .map(({ bytes }) => /\d+ \(soak\)/.exec(Buffer.from(bytes).toString('latin1'))?.[0]);
    const repeatCount = sentValues.length - new Set(sentValues).size;
    if (repeatCount > 0) this.violations.push(`${repeatCount} writes were sent twice`);

    const sessionCount = await this.simulator.getSessionCount();
    if (sessionCount > 0) this.violations.push(`sessionCount is ${sessionCount} after disconnect`);
    await this.expectCondition('a socket stayed open', () => this.proxy.clientSocketCount === 0);
    await this.expectCondition(
      'a timer stayed active',
      () => !process.getActiveResourcesInfo().includes('Timeout'),
    );
  }

  private async expectCondition(violation: string, predicate: () => boolean) {
    await waitUntil(predicate, DETECTION_TIMEOUT_MS).catch(() => this.violations.push(violation));
  }
}

/** Returns the violations during `faultCount` link faults between the client and the simulator. */
export async function injectLinkFaults(faultCount: number, seed: number): Promise<string[]> {
  const simulator = await startSimulator();
  const proxy = await FaultProxy.start(simulator.port);
  try {
    return await new LinkFaultRun(simulator, proxy).injectFaults(faultCount, seed);
  } finally {
    await proxy.stop();
    await simulator.stop();
  }
}
