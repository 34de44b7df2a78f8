import { concatBytes } from '@/lib/bytes';
import type { CryptoProvider } from '@/platform/crypto';

export const SHA256_SIZE = 32;
export const AES_BLOCK_SIZE = 16;

export interface SymmetricKeys {
  signingKey: Uint8Array;
  encryptingKey: Uint8Array;
  initializationVector: Uint8Array;
}

/**
 * Derives the keys of one direction with P_SHA256 (OPC 10000-6 §6.7.5). `secret` is the receiver's
 * nonce and `seed` is the sender's.
 */
export function deriveKeys(
  crypto: CryptoProvider,
  secret: Uint8Array,
  seed: Uint8Array,
  aesKeySize: number,
): SymmetricKeys {
  const vectorOffset = SHA256_SIZE + aesKeySize;
  const totalSize = vectorOffset + AES_BLOCK_SIZE;
  const blocks: Uint8Array[] = [];
  let chainValue = seed;
  while (blocks.length * SHA256_SIZE < totalSize) {
    chainValue = crypto.computeHmacSha256(secret, chainValue);
    blocks.push(crypto.computeHmacSha256(secret, concatBytes([chainValue, seed])));
  }
  const keyMaterial = concatBytes(blocks);
  return {
    signingKey: keyMaterial.slice(0, SHA256_SIZE),
    encryptingKey: keyMaterial.slice(SHA256_SIZE, vectorOffset),
    initializationVector: keyMaterial.slice(vectorOffset, totalSize),
  };
}
