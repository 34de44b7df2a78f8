import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Server } from '@/models/records/server';
import { getSecurityPolicyUri } from '@/opcua/security/securityPolicies';

import { computeOpenSslThumbprint, readCertificateFixture } from '../support/certificateFixtures';
import { createServerPlatform, USERNAME_LOGIN } from '../support/connectionFixtures';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import { readStoredWorkspace } from '../support/storedRecords';

/** Opens the form of a new server, or of `server-1` when its fields are given. */
async function renderForm(server?: Partial<Server>) {
  const app = await renderApp({ url: '/servers', platform: createServerPlatform(server) });
  await act(async () => router.navigate(server ? '/server/server-1/edit' : '/server/new'));
  return {
    ...app,
    getSavedServer: () => readStoredWorkspace(app.platform).servers[server ? 0 : 1],
  };
}

it('saves a new server with a completed address and encrypted defaults', async () => {
  const { getSavedServer } = await renderForm();

  await enterText('Endpoint URL', ' 192.168.0.12 ');
  await enterText('Name', 'Case packer');
  await pressControl('Save');

  expect(getSavedServer()).toMatchObject({
    name: 'Case packer',
    endpointUrl: 'opc.tcp://192.168.0.12:4840',
    securityPolicy: 'Basic256Sha256',
    messageMode: 'SignAndEncrypt',
    pollMs: 1_000,
    autoReconnect: true,
  });
});

it('connects a new server from its address alone', async () => {
  await renderForm();

  await enterText('Endpoint URL', '192.168.0.12');
  await pressControl('Get endpoints');
  await pressControl('Use endpoint');
  await pressControl('Save and connect');
  await pressControl('Trust');

  expect(screen.getByText('Connected to a trusted server')).toBeVisible();
});

it.each([
  ['Endpoint URL', 'http://192.168.0.1', 'The address must start with opc.tcp://'],
  ['Endpoint URL', 'opc.tcp://192.168.0.1:65536', 'The port must be a number from 1 to 65535.'],
  ['Name', ' ', 'Enter a name'],
  ['Poll interval', '249', 'Enter a whole number from 250 to 60000'],
])('refuses the %s "%s"', async (label, text, expectedMessage) => {
  const { getSavedServer } = await renderForm(USERNAME_LOGIN);
  const previousServer = getSavedServer();

  await enterText(label, text);
  await pressControl('Save');

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(getSavedServer()).toEqual(previousServer);
});

it('reports a missing username together with a missing address', async () => {
  await renderForm();

  await pressControl('Username', 'radio');
  await pressControl('Save');

  expect(screen.getByText('Enter a username')).toBeVisible();
  expect(screen.getByText('Enter a host name or IP address.')).toBeVisible();
});

describe('Get endpoints', () => {
  it('preselects the strongest endpoint', async () => {
    const { getSavedServer } = await renderForm({});

    await pressControl('Get endpoints');
    await pressControl('Use endpoint');
    await pressControl('Save');

    expect(getSavedServer()).toMatchObject({
      securityPolicy: 'Aes256Sha256RsaPss',
      messageMode: 'SignAndEncrypt',
    });
  });

  it('asks before a chosen endpoint is discarded', async () => {
    await renderForm({});
    await pressControl('Get endpoints');
    await pressControl('Use endpoint');

    await pressControl('Back');

    expect(screen.getByText('Discard changes?')).toBeVisible();
  });

  it('labels policy None once it is chosen', async () => {
    await renderForm({ securityPolicy: 'Basic256Sha256', messageMode: 'Sign' });

    await pressControl('Get endpoints');
    await pressControl('None', 'radio');
    await pressControl('Use endpoint');

    expect(screen.getByText('Neither encrypted nor verified')).toBeVisible();
  });

  it('explains a server that offers only a deprecated policy', async () => {
    const { opcUaServer } = await renderForm({});
    const securityPolicyUri = getSecurityPolicyUri('Basic128Rsa15');
    const endpoint = { ...opcUaServer.getEndpoints()[1], securityPolicy: null, securityPolicyUri };
    jest.spyOn(opcUaServer, 'getEndpoints').mockReturnValue([endpoint]);

    await pressControl('Get endpoints');

    expect(screen.getByText(/does not support Basic128Rsa15 \(deprecated\)/)).toBeVisible();
  });

  it('explains a failure', async () => {
    const { opcUaServer } = await renderForm({});
    opcUaServer.reachability = 'portRefused';

    await pressControl('Get endpoints');

    expect(screen.getByText('Port 4840 refused the connection')).toBeVisible();
  });

  it('ignores the answer for an address that has been edited since', async () => {
    const { opcUaServer } = await renderForm({});
    const releaseRequest = opcUaServer.holdNextRequest('getEndpoints');
    await pressControl('Get endpoints');

    await enterText('Endpoint URL', '192.168.0.2');
    await act(async () => releaseRequest());

    expect(screen.queryByText('Choose an endpoint')).toBeNull();
  });
});

describe('login', () => {
  it('saves the password in the secret store only', async () => {
    const { platform, getSavedServer } = await renderForm(USERNAME_LOGIN);

    await enterText('Password', 'new-password');
    await pressControl('Save');

    expect([...platform.secrets.entries]).toEqual([[getSavedServer().passwordRef, 'new-password']]);
    expect([...platform.storage.entries.values()].join()).not.toContain('new-password');
  });

  it('keeps the input when the password cannot be saved', async () => {
    const { platform } = await renderForm(USERNAME_LOGIN);
    platform.secrets.shouldFailWrites = true;

    await enterText('Password', 'new-password');
    await pressControl('Save');

    expect(screen.getByText(/could not be saved/)).toBeVisible();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('new-password');
  });

  it('withdraws the consent to an unencrypted password', async () => {
    const { getSavedServer } = await renderForm({
      ...USERNAME_LOGIN,
      allowUnencryptedPassword: true,
    });

    await pressControl('Allow unencrypted password', 'switch');
    await pressControl('Save');

    expect(getSavedServer().allowUnencryptedPassword).toBeUndefined();
  });

  it('saves a user certificate from two files', async () => {
    const { platform, getSavedServer } = await renderForm({ authType: 'certificate' });
    platform.files.queuePickedFile('user.crt', readCertificateFixture('user.crt'));
    platform.files.queuePickedFile('user.key', readCertificateFixture('user.key'));

    await pressControl('Import user certificate');
    await pressControl('Choose file');
    await pressControl('Choose file');
    await pressControl('Import');
    await pressControl('Save');

    expect(getSavedServer().userCertificate).toMatchObject({
      thumbprint: computeOpenSslThumbprint(readCertificateFixture('user.crt')),
      keyRef: [...platform.secrets.entries.keys()][0],
    });
    expect([...platform.storage.entries.values()].join()).not.toContain('PRIVATE KEY');
  });
});
