import type { CryptoProvider, RsaPrivateKey, RsaPublicKey } from '@/platform/crypto';

import { ChannelError } from '../errors';
import { AES_BLOCK_SIZE, SHA256_SIZE, type SymmetricKeys } from './keyDerivation';
import { decryptRsaBlocks, encryptRsaBlocks } from './rsa';
import type { AsymmetricSuite } from './securityPolicies';

/** The algorithms and keys that secure chunks. A channel with policy None has no cipher. */
export interface ChunkCipher {
  /** False when chunks are only signed. */
  isEncrypting: boolean;
  outgoing: {
    signatureSize: number;
    plaintextBlockSize: number;
    ciphertextBlockSize: number;
    createSignature(data: Uint8Array): Uint8Array;
    encryptBlocks(plaintext: Uint8Array): Uint8Array;
  };
  incoming: {
    signatureSize: number;
    ciphertextBlockSize: number;
    /** Throws a `ChannelError` when `signature` is invalid. */
    verifySignature(data: Uint8Array, signature: Uint8Array): void;
    decryptBlocks(ciphertext: Uint8Array): Uint8Array;
  };
}

/** OpenSecureChannel messages are encrypted in mode Sign too (OPC 10000-6 §6.7.4). */
export function createAsymmetricCipher(
  suite: AsymmetricSuite,
  localKey: RsaPrivateKey,
  remoteKey: RsaPublicKey,
): ChunkCipher {
  return {
    isEncrypting: true,
    outgoing: {
      signatureSize: localKey.modulusByteLength,
      plaintextBlockSize: remoteKey.modulusByteLength - suite.encryption.paddingSize,
      ciphertextBlockSize: remoteKey.modulusByteLength,
      createSignature: (data) => localKey.createSignature(suite.signature.scheme, data),
      encryptBlocks: (plaintext) => encryptRsaBlocks(remoteKey, suite.encryption, plaintext),
    },
    incoming: {
      signatureSize: remoteKey.modulusByteLength,
      ciphertextBlockSize: localKey.modulusByteLength,
      verifySignature(data, signature) {
        if (!remoteKey.verifySignature(suite.signature.scheme, data, signature)) {
          throw new ChannelError(
            'serverIdentityMismatch',
            'OpenSecureChannel signature does not match serverCertificate',
          );
        }
      },
      decryptBlocks: (ciphertext) => decryptRsaBlocks(localKey, suite.encryption, ciphertext),
    },
  };
}

export function createSymmetricCipher(
  crypto: CryptoProvider,
  localKeys: SymmetricKeys,
  remoteKeys: SymmetricKeys,
  isEncrypting: boolean,
): ChunkCipher {
  return {
    isEncrypting,
    outgoing: {
      signatureSize: SHA256_SIZE,
      plaintextBlockSize: AES_BLOCK_SIZE,
      ciphertextBlockSize: AES_BLOCK_SIZE,
      createSignature: (data) => crypto.computeHmacSha256(localKeys.signingKey, data),
      encryptBlocks: (plaintext) =>
        crypto.encryptAesCbc(localKeys.encryptingKey, localKeys.initializationVector, plaintext),
    },
    incoming: {
      signatureSize: SHA256_SIZE,
      ciphertextBlockSize: AES_BLOCK_SIZE,
      verifySignature(data, signature) {
        const expectedSignature = crypto.computeHmacSha256(remoteKeys.signingKey, data);
        if (!crypto.areBytesEqual(signature, expectedSignature)) {
          throw new ChannelError('protocolViolation', 'chunk signature is invalid');
        }
      },
      decryptBlocks: (ciphertext) =>
        crypto.decryptAesCbc(remoteKeys.encryptingKey, remoteKeys.initializationVector, ciphertext),
    },
  };
}
