import { createMqttSource, createUdpSource } from '../../../tests/support/pubSubFixtures';
import { findRecording } from '../../../tests/support/pubSubRecordings';
import { startFakeReceiver } from '../../../tests/support/startPubSubReceiver';

const TLS_SETTINGS = { brokerUrl: 'mqtts://127.0.0.1:8883', tls: true };
const LOGIN = { username: 'operator', passwordRef: 'password-1' };
const secrets = { 'password-1': 'secret' };

async function answerPrompt({ getPrompt }, answer) {
  getPrompt().answer(answer);
  await jest.advanceTimersByTimeAsync(0);
}

describe('passwords', () => {
  it('sends nothing to a broker without TLS when the user declines', async () => {
    const harness = await startFakeReceiver({ source: createMqttSource(LOGIN), secrets });

    await answerPrompt(harness, null);

    expect([harness.transport.openAttempts, harness.getStatus().failure.reason]).toEqual([
      [],
      'passwordUnencrypted',
    ]);
  });

  it('sends the password without TLS once the user agrees', async () => {
    const harness = await startFakeReceiver({ source: createMqttSource(LOGIN), secrets });

    await answerPrompt(harness, true);

    expect(harness.transport.openAttempts).toMatchObject([
      { username: 'operator', password: 'secret' },
    ]);
  });

  it('asks for a missing password and connects with it', async () => {
    const harness = await startFakeReceiver({
      source: createMqttSource({ ...TLS_SETTINGS, ...LOGIN }),
    });

    await answerPrompt(harness, 'entered');

    expect(harness.transport.openAttempts).toMatchObject([{ password: 'entered' }]);
    expect(harness.getStatus().state).toBe('listening');
  });

  it('never repeats a rejected login by itself', async () => {
    const { platform, transport } = await startFakeReceiver({ source: createMqttSource() });
    transport.failReceivers('loginRejected');

    platform.appState.setForeground(false);
    platform.appState.setForeground(true);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(transport.openAttempts).toHaveLength(1);
  });
});

describe('broker certificates', () => {
  const pinnedSource = createMqttSource({ ...TLS_SETTINGS, pinCertificate: true });
  const settings = { securityMode: 'development' };

  it('stays closed when the user does not trust the certificate', async () => {
    const harness = await startFakeReceiver({ source: pinnedSource });

    await answerPrompt(harness, null);

    expect(harness.getStatus()).toMatchObject({
      state: 'error',
      failure: { reason: 'brokerUntrusted' },
    });
  });

  it('accepts any certificate in development mode and records no trust', async () => {
    const { getStatus, settingsRepository } = await startFakeReceiver({
      source: pinnedSource,
      settings,
    });

    expect([getStatus().state, settingsRepository.store.getState().trustedServers]).toEqual([
      'listening',
      [],
    ]);
  });

  it('verifies an open broker after switching to secure mode', async () => {
    const { transport, settingsRepository } = await startFakeReceiver({
      source: createMqttSource(TLS_SETTINGS),
      settings,
    });

    settingsRepository.updateSettings({ securityMode: 'secure' });
    await jest.advanceTimersByTimeAsync(0);

    expect(transport.openAttempts.map(({ tls }) => tls.mode)).toEqual(['pinned', 'verified']);
  });
});

describe('security keys', () => {
  const source = createUdpSource({ securityKeysRef: 'keys-1' });

  it('decrypts messages with the keys from the secret store', async () => {
    const { securityKeys, messages } = findRecording('encrypted-aes128-ctr');
    const harness = await startFakeReceiver({
      source,
      secrets: { 'keys-1': JSON.stringify(securityKeys) },
    });

    harness.publishMessages(...messages);

    expect(harness.getLiveField('Field 1').dataValue.value).toBe(72.5);
  });

  it('does not fall back to unsigned messages when the keys are lost', async () => {
    const { getStatus, transport } = await startFakeReceiver({ source });

    expect([getStatus().failure.reason, transport.openAttempts]).toEqual(['keysMissing', []]);
  });
});
