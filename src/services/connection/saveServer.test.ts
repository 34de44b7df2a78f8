import type { Server } from '@/models/records/server';
import {
  createServerFormValues,
  serverFormSchema,
  type ServerFormValues,
} from '@/models/servers/serverForm';
import { createRepositories } from '@/services/storage/createRepositories';

import { saveServer } from './saveServer';
import { TEST_LOGIN } from '../../../dev/simulator/logins';
import { createServerPlatform, USERNAME_LOGIN } from '../../../tests/support/connectionFixtures';

async function openForm(server: Partial<Server> = USERNAME_LOGIN) {
  const platform = createServerPlatform(server);
  const { workspaceRepository, recordStorage } = await createRepositories(platform);
  const getServer = () => workspaceRepository.store.getState().documents[0].servers[0];

  async function submitForm(changes: Partial<ServerFormValues>) {
    const form = serverFormSchema.parse({
      ...createServerFormValues(getServer(), 1_000),
      ...changes,
    });
    await saveServer({ platform, workspaceRepository }, getServer(), form);
    await recordStorage.flushWrites();
    return getServer();
  }

  return {
    workspaceRepository,
    submitForm,
    getSecrets: () => [...platform.secrets.entries.values()],
  };
}

it('keeps the saved password when the field is empty', async () => {
  const { submitForm, getSecrets } = await openForm();

  await submitForm({ name: 'Capper' });

  expect(getSecrets()).toEqual([TEST_LOGIN.password]);
});

it('keeps the saved password for another spelling of the address', async () => {
  const { submitForm, getSecrets } = await openForm();

  await submitForm({ endpointUrl: 'OPC.TCP://192.168.0.1/' });

  expect(getSecrets()).toEqual([TEST_LOGIN.password]);
});

it('deletes the saved password when the address changes', async () => {
  const { submitForm, getSecrets } = await openForm();

  await submitForm({ endpointUrl: '192.168.0.2' });

  expect(getSecrets()).toEqual([]);
});

it('replaces the saved password, with its spaces', async () => {
  const { submitForm, getSecrets } = await openForm();

  await submitForm({ password: ' new password ' });

  expect(getSecrets()).toEqual([' new password ']);
});

it('deletes the password when the login becomes anonymous', async () => {
  const { submitForm, getSecrets } = await openForm();

  await submitForm({ authType: 'anonymous', password: 'unused' });

  expect(getSecrets()).toEqual([]);
});

it('leaves no new secret when the workspace refuses the change', async () => {
  const { workspaceRepository, submitForm, getSecrets } = await openForm();
  jest.spyOn(workspaceRepository, 'updateWorkspace').mockImplementation(() => {
    throw new Error('byteLength exceeds maxByteLength');
  });

  await expect(submitForm({ password: 'new password' })).rejects.toThrow('exceeds');

  expect(getSecrets()).toEqual([TEST_LOGIN.password]);
});

it.each([
  ['192.168.0.2', undefined],
  ['opc.tcp://192.168.0.1:4841', undefined],
  [' OPC.TCP://192.168.0.1 ', true],
])('sets the consent for the address "%s" to %s', async (endpointUrl, expectedConsent) => {
  const { submitForm } = await openForm({ ...USERNAME_LOGIN, allowUnencryptedPassword: true });

  const server = await submitForm({ endpointUrl });

  expect(server.allowUnencryptedPassword).toBe(expectedConsent);
});

it('stores mode None with policy None', async () => {
  const { submitForm } = await openForm({ securityPolicy: 'Basic256Sha256', messageMode: 'Sign' });

  expect(await submitForm({ securityPolicy: 'None' })).toMatchObject({ messageMode: 'None' });
});

it('keeps the fields that the form does not show', async () => {
  const hiddenFields = { namespaceUris: ['urn:line'], sortIndex: 4, requiresManualConnect: true };
  const { submitForm } = await openForm(hiddenFields);

  expect(await submitForm({ name: 'Capper' })).toMatchObject(hiddenFields);
});
