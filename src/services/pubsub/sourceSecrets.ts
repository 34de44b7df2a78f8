import { updateRecord } from '@/lib/records';
import { parseSecurityKeys } from '@/models/pubsub/securityKeys';
import type { MqttSource, PubSubSource } from '@/models/records/pubSub';
import type { SecurityKeys } from '@/pubsub/uadp/messageSecurity';
import { storeSecret } from '@/services/storage/storeSecret';

import type { PubSubContext } from './PubSubContext';
import { SourceError } from './SourceError';

/** Fails when the keys are lost, because running without them would accept unsigned messages. */
export async function loadSecurityKeys(
  { platform }: PubSubContext,
  { securityKeysRef }: PubSubSource,
): Promise<SecurityKeys | null> {
  if (securityKeysRef === undefined) return null;
  const secret = await platform.secrets.getSecret(securityKeysRef);
  if (secret === null) throw new SourceError({ reason: 'keysMissing' });
  return parseSecurityKeys(secret);
}

/**
 * Returns the password if it may be sent. Otherwise asks the user for it or for consent, and throws.
 * An answer is saved in the record of `source`, and that change starts a new connection.
 */
export async function loadBrokerPassword(
  context: PubSubContext,
  source: MqttSource,
  isEncrypted: boolean,
  signal: AbortSignal,
): Promise<string | undefined> {
  const { platform, promptQueue } = context;
  const { name, brokerUrl, username, passwordRef } = source;
  if (!username) return undefined;
  const request = { name, endpointUrl: brokerUrl, username };

  const password = passwordRef === undefined ? null : await platform.secrets.getSecret(passwordRef);
  if (password === null) {
    const enteredPassword = await promptQueue.askPassword(request, signal);
    if (enteredPassword !== null) {
      updateSource(context, source, { passwordRef: await storeSecret(platform, enteredPassword) });
    }
    throw new SourceError({ reason: 'passwordMissing' });
  }
  if (password === '') return undefined;
  if (isEncrypted || source.allowUnencryptedPassword) return password;

  if (await promptQueue.askUnencryptedPassword(request, signal)) {
    updateSource(context, source, { allowUnencryptedPassword: true });
  }
  throw new SourceError({ reason: 'passwordUnencrypted' });
}

export function updateSource(
  { workspaceRepository }: PubSubContext,
  source: PubSubSource,
  changes: Partial<PubSubSource>,
): void {
  workspaceRepository.updateWorkspace(source.workspaceId, (document) => ({
    ...document,
    sources: updateRecord(document.sources, source.id, changes),
  }));
}
