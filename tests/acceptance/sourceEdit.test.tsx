import { screen } from '@testing-library/react-native';

import { createSeededPlatform } from '../support/createSeededPlatform';
import { createMqttSource } from '../support/pubSubFixtures';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import { createTestWorkspace } from '../support/workspaceFixtures';

describe('a new source', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({
      url: '/sources',
      platform: createSeededPlatform([createTestWorkspace()]),
    });
    await pressControl('Add source');
    await enterText('Name', 'Oven');
  });

  it('needs an interface for multicast', async () => {
    await enterText('Multicast address', '239.0.0.1');
    await pressControl('Save and start');

    expect(screen.getByText(/Choose the network on which to join/)).toBeOnTheScreen();
  });

  it('joins the group on the chosen interface after saving', async () => {
    await enterText('Multicast address', '239.0.0.1');
    await pressControl(/Network interface/);
    await pressControl(/Ethernet/, 'radio');
    await pressControl('Save and start');
    await screen.findByText('No fields yet');

    expect(app.pubSubTransport.openAttempts).toMatchObject([
      { multicastAddress: '239.0.0.1', port: 4840, networkInterface: { name: 'eth0' } },
    ]);
  });

  it('keeps the password of a broker in the secret store only', async () => {
    await pressControl('MQTT', 'radio');
    await enterText('Broker URL', 'mqtts://broker');
    await enterText('Topic', 'opcua/#');
    await enterText('Username', 'operator');
    await enterText('Password', 'typed-password');
    await pressControl('Save and start');
    await screen.findByText('No fields yet');

    expect([...app.platform.secrets.entries.values()]).toEqual(['typed-password']);
    expect([...app.platform.storage.entries.values()].join()).not.toContain('typed-password');
  });
});

describe('an existing source with a password', () => {
  let app;

  beforeEach(async () => {
    const source = createMqttSource({
      username: 'operator',
      passwordRef: 'password-1',
      allowUnencryptedPassword: true,
    });
    const platform = createSeededPlatform([createTestWorkspace({ sources: [source] })]);
    platform.secrets.entries.set('password-1', 'stored-password');
    app = await renderApp({ url: '/sources', platform });
    await pressControl('Menu for Plant broker');
    await pressControl('Edit source');
  });

  it('keeps the password when another setting changes', async () => {
    await enterText('Topic', 'oven/#');
    await pressControl('Save');

    expect(app.pubSubTransport.openAttempts.at(-1)).toMatchObject({
      topicFilter: 'oven/#',
      password: 'stored-password',
    });
  });

  it('offers to keep the password only for the stored broker URL', async () => {
    expect(screen.getByText(/keep the saved password/)).toBeVisible();

    await enterText('Broker URL', '192.168.0.6');

    expect(screen.queryByText(/keep the saved password/)).toBeNull();
  });

  it('asks again before it sends the password unencrypted to another address', async () => {
    await enterText('Broker URL', '192.168.0.6');
    await enterText('Password', 'new-password');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Send unencrypted' })).toBeOnTheScreen();
    expect(app.pubSubTransport.openAttempts.map(({ host }) => host)).toEqual(['127.0.0.1']);
  });
});
