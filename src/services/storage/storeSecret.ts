import type { Platform } from '@/platform/Platform';

/** Stores `secret` under a new reference, and returns the reference for a record to hold. */
export async function storeSecret(
  { crypto, secrets }: Pick<Platform, 'crypto' | 'secrets'>,
  secret: string,
): Promise<string> {
  const secretRef = crypto.createUuid();
  await secrets.setSecret(secretRef, secret);
  return secretRef;
}
