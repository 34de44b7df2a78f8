import { concatBytes, splitBytes } from '@/lib/bytes';
import type { CryptoProvider, RsaPrivateKey, RsaPublicKey } from '@/platform/crypto';

import type { ServerCertificate } from '../connectionTypes';
import { ChannelError } from '../errors';
import type { AsymmetricSuite, RsaEncryptionAlgorithm } from './securityPolicies';

export const MAX_KEY_BIT_LENGTH = 4_096;

/** Throws a `ChannelError` unless the certificate has an RSA key of a length that `suite` allows. */
export function importServerKey(
  crypto: CryptoProvider,
  { certificateDer }: ServerCertificate,
  { minKeyBitLength }: AsymmetricSuite,
): RsaPublicKey {
  let key: RsaPublicKey;
  try {
    key = crypto.importCertificatePublicKey(certificateDer);
  } catch (error) {
    throw new ChannelError('serverCertificateInvalid', `serverCertificate is unusable: ${error}`);
  }
  const keyBitLength = key.modulusByteLength * 8;
  if (keyBitLength < minKeyBitLength || keyBitLength > MAX_KEY_BIT_LENGTH) {
    throw new ChannelError(
      'serverCertificateInvalid',
      `keyBitLength ${keyBitLength} is outside ${minKeyBitLength}..${MAX_KEY_BIT_LENGTH}`,
    );
  }
  return key;
}

export function encryptRsaBlocks(
  key: RsaPublicKey,
  { scheme, paddingSize }: RsaEncryptionAlgorithm,
  plaintext: Uint8Array,
): Uint8Array {
  const blocks = splitBytes(plaintext, key.modulusByteLength - paddingSize);
  return concatBytes(blocks.map((block) => key.encryptBlock(scheme, block)));
}

export function decryptRsaBlocks(
  key: RsaPrivateKey,
  { scheme }: RsaEncryptionAlgorithm,
  ciphertext: Uint8Array,
): Uint8Array {
  const blocks = splitBytes(ciphertext, key.modulusByteLength);
  try {
    return concatBytes(blocks.map((block) => key.decryptBlock(scheme, block)));
  } catch {
    throw new ChannelError('protocolViolation', `RSA decryption with scheme ${scheme} failed`);
  }
}
