import { upsertRecord } from '@/lib/records';
import { getNextSortIndex } from '@/lib/sortIndex';
import type { Server } from '@/models/records/server';
import type { WorkspaceDocument } from '@/models/records/workspace';
import {
  hasConsentForAddress,
  hasPasswordForAddress,
  type ServerFormOutput,
} from '@/models/servers/serverForm';
import { storeCertificateKey } from '@/services/certificates/storedCertificates';
import { storeSecret } from '@/services/storage/storeSecret';

import type { ConnectionContext } from './ConnectionContext';

type NewSecrets = Pick<Server, 'passwordRef' | 'userCertificate'>;

async function storeNewSecrets(
  platform: ConnectionContext['platform'],
  { authType, password, userCertificate }: ServerFormOutput,
): Promise<NewSecrets> {
  if (authType === 'username' && password !== '') {
    return { passwordRef: await storeSecret(platform, password) };
  }
  if (authType === 'certificate' && userCertificate && 'privateKeyPem' in userCertificate) {
    return { userCertificate: await storeCertificateKey(platform, userCertificate) };
  }
  return {};
}

/** Keeps only the credentials of the chosen login, so that the others' secrets are deleted. */
function getLoginFields(
  previous: Server | undefined,
  form: ServerFormOutput,
  newSecrets: NewSecrets,
): Partial<Server> {
  if (form.authType === 'username') {
    const hasConsent = hasConsentForAddress(previous, form.endpointUrl);
    const hasPassword = hasPasswordForAddress(previous, form.endpointUrl);
    return {
      username: form.username,
      passwordRef: newSecrets.passwordRef ?? (hasPassword ? previous?.passwordRef : undefined),
      allowUnencryptedPassword: (hasConsent && form.allowUnencryptedPassword) || undefined,
    };
  }
  return form.authType === 'certificate' && form.userCertificate
    ? { userCertificate: newSecrets.userCertificate ?? previous?.userCertificate }
    : {};
}

function buildServer(
  document: WorkspaceDocument,
  serverId: string,
  form: ServerFormOutput,
  newSecrets: NewSecrets,
): Server {
  const previous = document.servers.find(({ id }) => id === serverId);
  return {
    id: serverId,
    workspaceId: document.workspace.id,
    sortIndex: getNextSortIndex(document.servers),
    namespaceUris: [],
    ...previous,
    name: form.name,
    endpointUrl: form.endpointUrl,
    securityPolicy: form.securityPolicy,
    messageMode: form.securityPolicy === 'None' ? 'None' : form.messageMode,
    pollMs: form.pollMs,
    autoReconnect: form.autoReconnect,
    authType: form.authType,
    username: undefined,
    passwordRef: undefined,
    allowUnencryptedPassword: undefined,
    userCertificate: undefined,
    ...getLoginFields(previous, form, newSecrets),
  };
}

/** Adds or updates the server. When it rejects, no record or secret has changed. */
export async function saveServer(
  { platform, workspaceRepository }: Pick<ConnectionContext, 'platform' | 'workspaceRepository'>,
  { id, workspaceId }: Pick<Server, 'id' | 'workspaceId'>,
  form: ServerFormOutput,
): Promise<void> {
  const newSecrets = await storeNewSecrets(platform, form);
  try {
    workspaceRepository.updateWorkspace(workspaceId, (document) => ({
      ...document,
      servers: upsertRecord(document.servers, buildServer(document, id, form, newSecrets)),
    }));
  } catch (error) {
    const secretRef = newSecrets.passwordRef ?? newSecrets.userCertificate?.keyRef;
    if (secretRef) await platform.secrets.deleteSecret(secretRef);
    throw error;
  }
}
