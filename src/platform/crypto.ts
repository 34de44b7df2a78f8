export type RsaEncryptionScheme = 'pkcs1' | 'oaepSha1' | 'oaepSha256';
export type RsaSignatureScheme = 'pkcs1Sha1' | 'pkcs1Sha256' | 'pssSha256';

export interface RsaPublicKey {
  readonly modulusByteLength: number;
  encryptBlock(scheme: RsaEncryptionScheme, plaintext: Uint8Array): Uint8Array;
  verifySignature(scheme: RsaSignatureScheme, data: Uint8Array, signature: Uint8Array): boolean;
}

export interface RsaPrivateKey {
  readonly modulusByteLength: number;
  decryptBlock(scheme: RsaEncryptionScheme, ciphertext: Uint8Array): Uint8Array;
  createSignature(scheme: RsaSignatureScheme, data: Uint8Array): Uint8Array;
}

export interface CryptoProvider {
  getRandomBytes(byteCount: number): Uint8Array;
  createUuid(): string;
  /** Returns the SHA-1 digest of `certificateDer` as 40 upper-case hex digits. */
  computeThumbprint(certificateDer: Uint8Array): Promise<string>;
  computeHmacSha256(key: Uint8Array, data: Uint8Array): Uint8Array;
  /** Compares in constant time. Returns false when the lengths differ. */
  areBytesEqual(left: Uint8Array, right: Uint8Array): boolean;
  /** Adds no padding: `plaintext.length` is a multiple of 16. `key.length` is 16 or 32. */
  encryptAesCbc(key: Uint8Array, iv: Uint8Array, plaintext: Uint8Array): Uint8Array;
  decryptAesCbc(key: Uint8Array, iv: Uint8Array, ciphertext: Uint8Array): Uint8Array;
  decryptAesCtr(key: Uint8Array, counterBlock: Uint8Array, ciphertext: Uint8Array): Uint8Array;
  /** Throws when `certificateDer` is malformed or its key is not an RSA key. */
  importCertificatePublicKey(certificateDer: Uint8Array): RsaPublicKey;
  /** `privateKeyPem` is an unencrypted PKCS#8 RSA key. */
  importPrivateKey(privateKeyPem: string): RsaPrivateKey;
  /** Generates a key off the JavaScript thread and returns it as unencrypted PKCS#8 PEM. */
  generatePrivateKeyPem(modulusBitLength: number): Promise<string>;
}
