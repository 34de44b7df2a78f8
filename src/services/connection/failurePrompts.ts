import type { ConnectionFailure } from '@/models/connection/ConnectionFailure';
import type { Server } from '@/models/records/server';
import { normalizeEndpointUrl, parseEndpointUrl } from '@/opcua/endpointUrl';
import { loadCertificateDetails } from '@/services/certificates/loadCertificateDetails';
import { storeSecret } from '@/services/storage/storeSecret';
import type { LoginRequest } from '@/stores/promptStore';

import type { ConnectionContext } from './ConnectionContext';
import { saveTrust } from './saveTrust';
import { updateServerRecord } from './updateServerRecord';

interface PromptOptions {
  server: Server;
  failure: ConnectionFailure;
  signal: AbortSignal;
}

/** Asks the user and saves the answer. Resolves to false when the user cancels. */
export type FailurePrompt = (
  context: ConnectionContext,
  options: PromptOptions,
) => Promise<boolean>;

function getLoginRequest({ name, endpointUrl, username = '' }: Server): LoginRequest {
  return { name, endpointUrl, username };
}

async function promptForTrust(
  { promptQueue, settingsRepository }: ConnectionContext,
  { server, failure: { serverCertificate, clockOffsetMs }, signal }: PromptOptions,
): Promise<boolean> {
  if (!serverCertificate) return false;
  const { name, endpointUrl, securityPolicy } = server;
  const { thumbprintSha1, applicationUri, certificateDer } = serverCertificate;
  const { host } = parseEndpointUrl(endpointUrl);
  const certificate = await loadCertificateDetails(certificateDer);
  const presentedIdentity = { certificate, applicationUri, host, securityPolicy, clockOffsetMs };
  const request = { name, endpointUrl, thumbprintSha1, presentedIdentity };
  if (!(await promptQueue.askTrust(request, signal))) return false;
  const trustKey = normalizeEndpointUrl(endpointUrl);
  saveTrust(settingsRepository, { endpointUrl: trustKey, applicationUri, thumbprintSha1 });
  return true;
}

async function promptForPassword(
  { promptQueue, workspaceRepository, platform }: ConnectionContext,
  { server, signal }: PromptOptions,
): Promise<boolean> {
  const password = await promptQueue.askPassword(getLoginRequest(server), signal);
  if (password === null) return false;
  const passwordRef = await storeSecret(platform, password);
  updateServerRecord(workspaceRepository, server, { passwordRef });
  return true;
}

async function promptForConsent(
  { promptQueue, workspaceRepository }: ConnectionContext,
  { server, signal }: PromptOptions,
): Promise<boolean> {
  if (!(await promptQueue.askUnencryptedPassword(getLoginRequest(server), signal))) return false;
  updateServerRecord(workspaceRepository, server, { allowUnencryptedPassword: true });
  return true;
}

/** The failures that one answer from the user resolves. */
export const FAILURE_PROMPTS: Partial<Record<ConnectionFailure['reason'], FailurePrompt>> = {
  serverCertificateUntrusted: promptForTrust,
  passwordMissing: promptForPassword,
  passwordUnencrypted: promptForConsent,
};
