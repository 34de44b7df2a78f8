import { BuiltInType } from '@/opcua/builtInTypes';
import { MAX_MESSAGE_BYTE_LENGTH, MAX_MQTT_BACKLOG_BYTE_LENGTH } from '@/pubsub/limits';

import { createNodeTcp } from '../../../dev/node/nodeTcp';
import { TEST_LOGIN } from '../../../dev/simulator/logins';
import { startBroker } from '../../../dev/simulator/pubsub/startBroker';
import { startPublishers } from '../../../dev/simulator/pubsub/startPublishers';
import { createTestCredentials } from '../../../dev/simulator/testCredentials';
import { createMqttSource } from '../../support/pubSubFixtures';
import { findFreeUdpPort } from '../../support/socketFixtures';
import { startSocketReceiver } from '../../support/startPubSubReceiver';
import { waitUntil } from '../../support/waitUntil';

const TOPIC = 'opcua/json/data/oven';
const LOGIN_SETTINGS = { username: TEST_LOGIN.username, passwordRef: 'password-1' };

const runningServers = [];

afterEach(() => Promise.all(runningServers.splice(0).map((server) => server.stop())));

async function startTestBroker(options) {
  const broker = await startBroker(options);
  runningServers.push(broker);
  return broker;
}

/** Resolves when the first attempt has succeeded, has failed, or waits for the user. */
async function connectSource(
  broker,
  sourceOverrides = {},
  { password = TEST_LOGIN.password, ...options } = {},
) {
  const brokerUrl = `${sourceOverrides.tls ? 'mqtts' : 'mqtt'}://127.0.0.1:${broker.port}`;
  const source = createMqttSource({ brokerUrl, ...sourceOverrides });
  const harness = await startSocketReceiver({
    source,
    secrets: { 'password-1': password },
    ...options,
  });
  await waitUntil(() => harness.getStatus().state !== 'connecting' || harness.getPrompt());
  return harness;
}

describe('messages', () => {
  it.each(['json', 'uadp'])(
    'receives %s with the retained metadata of its topic',
    async (encoding) => {
      const publishers = await startPublishers({
        host: '127.0.0.1',
        mqttPort: 0,
        udpPort: await findFreeUdpPort(),
      });
      runningServers.push(publishers);

      const { getLiveField } = await connectSource(publishers.broker, {
        encoding,
        topic: `opcua/${encoding}/data/+/Pasteurizer/#`,
      });
      await waitUntil(() => getLiveField('Pressure')?.dataValue.builtInType === BuiltInType.Float);

      expect(getLiveField('Pressure').dataValue.value).toBeCloseTo(2.46, 0);
    },
  );

  it('shows retained data as stale', async () => {
    const broker = await startTestBroker();
    await broker.publish(TOPIC, '{"Temp":85}', { retain: true });

    const { getLiveField } = await connectSource(broker);
    await waitUntil(() => getLiveField('Temp'));

    expect(getLiveField('Temp').isStale).toBe(true);
  });

  it('counts an oversized message and receives the next one', async () => {
    const broker = await startTestBroker();
    const { getLiveField, getStatistics } = await connectSource(broker);

    await broker.publish(TOPIC, new Uint8Array(MAX_MESSAGE_BYTE_LENGTH + 1));
    await broker.publish(TOPIC, '{"Temp":85}');
    await waitUntil(() => getLiveField('Temp'));

    expect(getStatistics().lastUnreadableReason).toBe('tooLarge');
  });

  it('closes the connection instead of buffering past the backlog limit', async () => {
    const broker = await startTestBroker();
    const { getStatus } = await connectSource(broker);

    void broker.publish(TOPIC, new Uint8Array(MAX_MQTT_BACKLOG_BYTE_LENGTH + 1), { retain: true });
    await waitUntil(() => getStatus().failure);

    expect(getStatus().failure.reason).toBe('backlogExceeded');
  });
});

describe('connection', () => {
  it('resumes after the broker restarts', async () => {
    const broker = await startBroker();
    const { getStatus, getLiveField } = await connectSource(broker);

    await broker.stop();
    await waitUntil(() => getStatus().state === 'reconnecting');
    const restartedBroker = await startTestBroker({ port: broker.port });
    await waitUntil(() => getStatus().state === 'listening');
    await restartedBroker.publish(TOPIC, '{"Temp":85}');
    await waitUntil(() => getLiveField('Temp'));

    expect(getLiveField('Temp')).toMatchObject({ isStale: false, dataValue: { value: 85 } });
  });

  it('closes its socket when the source stops', async () => {
    const broker = await startTestBroker();
    const { receiver } = await connectSource(broker);

    receiver.stopSource('source-1');

    await expect(waitUntil(() => broker.getConnectionCount() === 0)).resolves.toBeUndefined();
  });

  it.each([
    ['the data topic', /\/data\//, 'subscriptionRejected'],
    ['only the metadata topic', /\/metadata\//, undefined],
  ])(
    'reports the outcome when the broker refuses %s',
    async (_title, forbiddenTopicPattern, expectedReason) => {
      const { getStatus } = await connectSource(await startTestBroker({ forbiddenTopicPattern }));

      expect(getStatus().failure?.reason).toBe(expectedReason);
    },
  );
});

describe('login', () => {
  const sourceOverrides = { ...LOGIN_SETTINGS, allowUnencryptedPassword: true };

  it('connects with the right password', async () => {
    const { getStatus } = await connectSource(
      await startTestBroker({ login: TEST_LOGIN }),
      sourceOverrides,
    );

    expect(getStatus().state).toBe('listening');
  });

  it('stops retrying after a wrong password', async () => {
    const { getStatus } = await connectSource(
      await startTestBroker({ login: TEST_LOGIN }),
      sourceOverrides,
      { password: 'wrong' },
    );

    expect(getStatus()).toEqual({
      state: 'error',
      failure: { reason: 'loginRejected' },
      retryAtMs: null,
    });
  });
});

describe('TLS', () => {
  const authority = createTestCredentials({ commonName: 'Broker authority', isAuthority: true });
  const [credentials, otherHostCredentials] = ['127.0.0.1', 'broker.example'].map((hostName) =>
    createTestCredentials({ commonName: 'Broker', hostNames: [hostName], issuer: authority }),
  );
  const verifiedSettings = { ...LOGIN_SETTINGS, tls: true };
  const pinnedSettings = { ...verifiedSettings, pinCertificate: true };
  const tcp = createNodeTcp([authority.certificatePem]);

  it('connects when the chain and the host name verify', async () => {
    const { getStatus } = await connectSource(
      await startTestBroker({ credentials }),
      verifiedSettings,
      { tcp },
    );

    expect(getStatus().state).toBe('listening');
  });

  it.each([
    ['an unknown authority', credentials, {}],
    ['another host name', otherHostCredentials, { tcp }],
  ])('sends no password to a broker with %s', async (_title, brokerCredentials, options) => {
    const broker = await startTestBroker({ credentials: brokerCredentials });

    const { getStatus } = await connectSource(broker, verifiedSettings, options);

    expect([getStatus().failure.reason, broker.receivedPasswords]).toEqual([
      'tlsVerificationFailed',
      [],
    ]);
  });

  it('asks to trust a private broker before it sends the password', async () => {
    const broker = await startTestBroker({ credentials });

    const { getPrompt } = await connectSource(broker, pinnedSettings);

    expect([getPrompt().request.thumbprintSha1, broker.receivedPasswords]).toEqual([
      credentials.thumbprintSha1,
      [],
    ]);
  });

  it('lists the broker under the trusted servers once the user trusts it', async () => {
    const broker = await startTestBroker({ credentials });
    const { getPrompt, getStatus, settingsRepository } = await connectSource(
      broker,
      pinnedSettings,
    );

    getPrompt().answer(true);
    await waitUntil(() => getStatus().state === 'listening');

    expect(settingsRepository.store.getState().trustedServers).toMatchObject([
      {
        endpointUrl: `mqtts://127.0.0.1:${broker.port}`,
        thumbprintSha1: credentials.thumbprintSha1,
      },
    ]);
  });

  it('rejects a changed certificate before it sends the password', async () => {
    const broker = await startBroker({ credentials });
    const { getPrompt, getStatus } = await connectSource(broker, pinnedSettings);
    getPrompt().answer(true);
    await waitUntil(() => getStatus().state === 'listening');

    await broker.stop();
    const changedBroker = await startTestBroker({
      port: broker.port,
      credentials: otherHostCredentials,
    });
    await waitUntil(() => getStatus().state === 'error');

    expect(getStatus().failure.certificateChange).toMatchObject({
      trustedServer: { thumbprintSha1: credentials.thumbprintSha1 },
      presentedThumbprint: otherHostCredentials.thumbprintSha1,
    });
    expect(changedBroker.receivedPasswords).toEqual([]);
  });
});
