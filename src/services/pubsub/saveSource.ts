import { upsertRecord } from '@/lib/records';
import type { SourceFormResult } from '@/models/pubsub/sourceForm';
import type { MqttSource, PubSubSource } from '@/models/records/pubSub';
import { storeSecret } from '@/services/storage/storeSecret';

import type { PubSubContext } from './PubSubContext';

type SaveContext = Pick<PubSubContext, 'platform' | 'workspaceRepository'>;

async function storeSecurityKeys(
  { platform }: SaveContext,
  { securityKeys }: SourceFormResult['messages'],
  storedSource: PubSubSource | undefined,
): Promise<string | undefined> {
  if (securityKeys === 'unchanged') return storedSource?.securityKeysRef;
  return securityKeys ? storeSecret(platform, JSON.stringify(securityKeys)) : undefined;
}

/**
 * An empty password keeps the stored one, which is never sent to another broker. For a new login it
 * is stored too, because a missing one makes the app ask for it.
 */
async function storeLogin(
  { platform }: SaveContext,
  { connection, password }: SourceFormResult,
  storedSource: PubSubSource | undefined,
): Promise<Pick<MqttSource, 'passwordRef' | 'allowUnencryptedPassword'>> {
  if (connection.transport !== 'mqtt' || connection.username === undefined) return {};
  const stored = storedSource?.transport === 'mqtt' ? storedSource : undefined;
  const sameBroker = stored?.brokerUrl === connection.brokerUrl ? stored : undefined;
  const isPasswordKept = password === '' && stored?.username !== undefined;
  return {
    passwordRef: isPasswordKept ? sameBroker?.passwordRef : await storeSecret(platform, password),
    allowUnencryptedPassword: sameBroker?.allowUnencryptedPassword,
  };
}

/** Stores the secrets of `form`, then creates or replaces the source. Resolves to its id. */
export async function saveSource(
  context: SaveContext,
  workspaceId: string,
  storedSource: PubSubSource | undefined,
  form: SourceFormResult,
): Promise<string> {
  const source: PubSubSource = {
    id: storedSource?.id ?? context.platform.crypto.createUuid(),
    workspaceId,
    name: form.name,
    encoding: form.messages.encoding,
    layouts: storedSource?.layouts,
    requiresManualConnect: storedSource?.requiresManualConnect,
    securityKeysRef: await storeSecurityKeys(context, form.messages, storedSource),
    ...form.connection,
    ...(await storeLogin(context, form, storedSource)),
  };
  context.workspaceRepository.updateWorkspace(workspaceId, (document) => ({
    ...document,
    sources: upsertRecord(document.sources, source),
  }));
  return source.id;
}
