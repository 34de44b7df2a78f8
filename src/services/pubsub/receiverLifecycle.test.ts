import { FAKE_ETHERNET_INTERFACE } from '../../../dev/fakes/FakeNetwork';
import {
  createMqttSource,
  createMulticastSource,
  createUdpSource,
  encodeDoubles,
} from '../../../tests/support/pubSubFixtures';
import { startFakeReceiver } from '../../../tests/support/startPubSubReceiver';

describe('start and stop', () => {
  it('reports receiving only while messages arrive', async () => {
    const { getStatus, publishMessages } = await startFakeReceiver();
    const states = [getStatus().state];

    publishMessages(encodeDoubles([1]));
    states.push(getStatus().state);
    jest.advanceTimersByTime(10_000);
    states.push(getStatus().state);

    expect(states).toEqual(['listening', 'receiving', 'listening']);
  });

  it('keeps a stopped source stopped when a screen requests it', async () => {
    const { receiver, getStatus } = await startFakeReceiver();
    receiver.stopSource('source-1');

    receiver.requestSources(['source-1']);

    expect(getStatus().state).toBe('stopped');
  });

  it('does not open an imported source for a screen', async () => {
    const { transport } = await startFakeReceiver({
      source: createUdpSource({ requiresManualConnect: true }),
    });

    expect(transport.openAttempts).toEqual([]);
  });

  it('opens an imported source once when the user starts it', async () => {
    const { receiver, transport, getDocument } = await startFakeReceiver({
      source: createUdpSource({ requiresManualConnect: true }),
    });

    receiver.startSource('source-1');
    await jest.advanceTimersByTimeAsync(0);

    expect([transport.openAttempts.length, getDocument().sources[0].requiresManualConnect]).toEqual(
      [1, undefined],
    );
  });

  it('closes in the background and reopens in the foreground', async () => {
    const { platform, transport } = await startFakeReceiver();

    platform.appState.setForeground(false);
    const backgroundCount = transport.openReceiverCount;
    platform.appState.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect([backgroundCount, transport.openReceiverCount]).toEqual([0, 1]);
  });

  it.each([
    [{ port: 4900 }, [4840, 4900]],
    [{ name: 'Oven' }, [4840]],
  ])('after the edit %j has opened the ports %j', async (changes, expectedPorts) => {
    const { transport, updateDocument } = await startFakeReceiver();

    updateDocument({ sources: [createUdpSource(changes)] });
    await jest.advanceTimersByTimeAsync(0);

    expect([transport.openAttempts.map(({ port }) => port), transport.openReceiverCount]).toEqual([
      expectedPorts,
      1,
    ]);
  });
});

describe.each([
  ['the source is deleted', ({ updateDocument }) => updateDocument({ sources: [] })],
  [
    'the workspace is left',
    ({ settingsRepository }) => settingsRepository.updateSettings({ activeWorkspaceId: null }),
  ],
  ['the receiver stops', ({ receiver }) => receiver.stop()],
])('when %s', (_title, removeSource) => {
  it.each(['listening', 'reconnecting'])(
    'leaves no socket or timer of a %s source',
    async (state) => {
      const harness = await startFakeReceiver();
      if (state === 'reconnecting') harness.transport.failReceivers('reset');
      harness.networkMonitor.stop();

      removeSource(harness);
      await jest.advanceTimersByTimeAsync(0);

      expect([harness.transport.openReceiverCount, jest.getTimerCount()]).toEqual([0, 0]);
    },
  );
});

describe('network faults', () => {
  it('retries an unreachable broker after 1, 2, 4, 8, 16 and then 30 s', async () => {
    const { transport, getStatus } = await startFakeReceiver({ source: createMqttSource() });
    transport.openErrorReason = 'unreachable';
    transport.failReceivers('reset');

    const delaysMs = [];
    while (delaysMs.length < 7) {
      delaysMs.push(getStatus().retryAtMs - performance.now());
      await jest.advanceTimersByTimeAsync(delaysMs.at(-1));
    }

    expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
  });

  it('reports a missing network when the adapter is unplugged', async () => {
    const { platform, getStatus } = await startFakeReceiver({ source: createMulticastSource() });

    platform.network.unplugInterface();
    await jest.advanceTimersByTimeAsync(2_000);

    expect(getStatus()).toMatchObject({ state: 'reconnecting', failure: { reason: 'noNetwork' } });
  });

  it('rejoins the group after replugging, although the interface has a new name', async () => {
    const { platform, transport } = await startFakeReceiver({ source: createMulticastSource() });
    platform.network.unplugInterface();
    await jest.advanceTimersByTimeAsync(40_000);

    platform.network.setInterfaces([{ ...FAKE_ETHERNET_INTERFACE, name: 'eth1' }]);
    await jest.advanceTimersByTimeAsync(2_000);

    expect(transport.openAttempts[1]).toMatchObject({
      multicastAddress: '239.0.0.1',
      networkInterface: { name: 'eth1' },
    });
  });

  it.each([createMulticastSource(), createMqttSource()])(
    'does not move a $transport source from Ethernet to Wi-Fi',
    async (source) => {
      const { platform, getStatus } = await startFakeReceiver({ source });

      platform.network.setInterfaces([{ ...FAKE_ETHERNET_INTERFACE, name: 'wlan0', type: 'wifi' }]);
      await jest.advanceTimersByTimeAsync(60_000);

      expect(getStatus().failure.reason).toBe('interfaceMissing');
    },
  );

  it('rejoins a multicast group once when its messages stop', async () => {
    const { transport, publishMessages } = await startFakeReceiver({
      source: createMulticastSource(),
    });
    publishMessages(encodeDoubles([1]));

    await jest.advanceTimersByTimeAsync(60_000);

    expect([transport.openAttempts.length, transport.openReceiverCount]).toEqual([2, 1]);
  });
});
