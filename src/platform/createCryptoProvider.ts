import { hex } from '@scure/base';

import type {
  CryptoProvider,
  RsaEncryptionScheme,
  RsaPrivateKey,
  RsaPublicKey,
  RsaSignatureScheme,
} from './crypto';

interface KeyObject {
  readonly asymmetricKeyType?: string;
  readonly asymmetricKeyDetails?: { modulusLength?: number };
}

interface Cipher {
  setAutoPadding(isEnabled: boolean): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

interface PaddingOptions {
  padding: number;
  oaepHash?: string;
  saltLength?: number;
}

type KeyOptions<Key> = PaddingOptions & { key: Key };

/** The subset of Node's crypto API that react-native-quick-crypto implements identically. */
interface NodeCryptoApi<Key extends KeyObject> {
  X509Certificate: new (certificateDer: Uint8Array) => { readonly publicKey: Key };
  createPrivateKey(input: { key: string; format: 'pem'; type: 'pkcs8' }): Key;
  createHmac(
    algorithm: string,
    key: Uint8Array,
  ): { update(data: Uint8Array): { digest(): Uint8Array } };
  createCipheriv(algorithm: string, key: Uint8Array, iv: Uint8Array): Cipher;
  createDecipheriv(algorithm: string, key: Uint8Array, iv: Uint8Array): Cipher;
  timingSafeEqual(left: Uint8Array, right: Uint8Array): boolean;
  publicEncrypt(key: KeyOptions<Key>, plaintext: Uint8Array): Uint8Array;
  privateDecrypt(key: KeyOptions<Key>, ciphertext: Uint8Array): Uint8Array;
  sign(hash: string, data: Uint8Array, key: KeyOptions<Key>): Uint8Array;
  verify(hash: string, data: Uint8Array, key: KeyOptions<Key>, signature: Uint8Array): boolean;
  generateKeyPair(
    type: 'rsa',
    options: {
      modulusLength: number;
      publicKeyEncoding: { type: 'spki'; format: 'pem' };
      privateKeyEncoding: { type: 'pkcs8'; format: 'pem' };
    },
    callback: (error?: Error | null, publicKey?: unknown, privateKey?: unknown) => void,
  ): void;
}

/** The operations that expo-crypto provides on the phone. */
interface SystemCryptoApi {
  /** Unlike expo-crypto's `getRandomBytes`, this never uses `Math.random` in development builds. */
  getRandomValues(bytes: Uint8Array<ArrayBuffer>): Uint8Array;
  randomUUID(): string;
  computeSha1(data: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer | Uint8Array>;
}

// The values of OpenSSL's rsa.h, which both implementations export as `constants`.
const RSA_PKCS1_PADDING = 1;
const RSA_PKCS1_OAEP_PADDING = 4;
const RSA_PKCS1_PSS_PADDING = 6;

const ENCRYPTION_OPTIONS: Record<RsaEncryptionScheme, PaddingOptions> = {
  pkcs1: { padding: RSA_PKCS1_PADDING },
  oaepSha1: { padding: RSA_PKCS1_OAEP_PADDING, oaepHash: 'sha1' },
  oaepSha256: { padding: RSA_PKCS1_OAEP_PADDING, oaepHash: 'sha256' },
};

const SIGNATURE_OPTIONS: Record<RsaSignatureScheme, PaddingOptions & { hash: string }> = {
  pkcs1Sha1: { hash: 'sha1', padding: RSA_PKCS1_PADDING },
  pkcs1Sha256: { hash: 'sha256', padding: RSA_PKCS1_PADDING },
  pssSha256: { hash: 'sha256', padding: RSA_PKCS1_PSS_PADDING, saltLength: 32 },
};

/** Returns a plain view, because a Buffer's `slice` does not copy and its `subarray` is slow. */
function toPlainBytes(buffer: Uint8Array): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}

function runCipher(cipher: Cipher, input: Uint8Array): Uint8Array {
  cipher.setAutoPadding(false);
  const output = cipher.update(input);
  // Without padding, `final` returns no bytes. It throws when the last block is incomplete.
  cipher.final();
  return toPlainBytes(output);
}

function getModulusByteLength(key: KeyObject): number {
  const modulusBitLength = key.asymmetricKeyDetails?.modulusLength;
  if (key.asymmetricKeyType !== 'rsa' || modulusBitLength === undefined) {
    throw new Error(`asymmetricKeyType ${key.asymmetricKeyType} is not rsa`);
  }
  return Math.ceil(modulusBitLength / 8);
}

function wrapPublicKey<Key extends KeyObject>(api: NodeCryptoApi<Key>, key: Key): RsaPublicKey {
  return {
    modulusByteLength: getModulusByteLength(key),
    encryptBlock: (scheme, plaintext) =>
      toPlainBytes(api.publicEncrypt({ key, ...ENCRYPTION_OPTIONS[scheme] }, plaintext)),
    verifySignature(scheme, data, signature) {
      const { hash, ...paddingOptions } = SIGNATURE_OPTIONS[scheme];
      return api.verify(hash, data, { key, ...paddingOptions }, signature);
    },
  };
}

function wrapPrivateKey<Key extends KeyObject>(api: NodeCryptoApi<Key>, key: Key): RsaPrivateKey {
  return {
    modulusByteLength: getModulusByteLength(key),
    decryptBlock: (scheme, ciphertext) =>
      toPlainBytes(api.privateDecrypt({ key, ...ENCRYPTION_OPTIONS[scheme] }, ciphertext)),
    createSignature(scheme, data) {
      const { hash, ...paddingOptions } = SIGNATURE_OPTIONS[scheme];
      return toPlainBytes(api.sign(hash, data, { key, ...paddingOptions }));
    },
  };
}

function generatePrivateKeyPem<Key extends KeyObject>(
  api: NodeCryptoApi<Key>,
  modulusBitLength: number,
): Promise<string> {
  return new Promise((resolve, reject) => {
    api.generateKeyPair(
      'rsa',
      {
        modulusLength: modulusBitLength,
        publicKeyEncoding: { type: 'spki', format: 'pem' },
        privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
      },
      (error, _publicKeyPem, privateKeyPem) =>
        error ? reject(error) : resolve(privateKeyPem as string),
    );
  });
}

/** `api` is react-native-quick-crypto on the phone and `node:crypto` elsewhere. */
export function createCryptoProvider<Key extends KeyObject>(
  api: NodeCryptoApi<Key>,
  system: SystemCryptoApi,
): CryptoProvider {
  return {
    getRandomBytes: (byteCount) => system.getRandomValues(new Uint8Array(byteCount)),
    createUuid: () => system.randomUUID(),
    async computeThumbprint(certificateDer) {
      const digest = await system.computeSha1(new Uint8Array(certificateDer));
      return hex.encode(new Uint8Array(digest)).toUpperCase();
    },
    computeHmacSha256: (key, data) =>
      toPlainBytes(api.createHmac('sha256', key).update(data).digest()),
    areBytesEqual: (left, right) =>
      left.length === right.length && api.timingSafeEqual(left, right),
    encryptAesCbc: (key, iv, plaintext) =>
      runCipher(api.createCipheriv(`aes-${key.length * 8}-cbc`, key, iv), plaintext),
    decryptAesCbc: (key, iv, ciphertext) =>
      runCipher(api.createDecipheriv(`aes-${key.length * 8}-cbc`, key, iv), ciphertext),
    decryptAesCtr: (key, counterBlock, ciphertext) =>
      runCipher(api.createDecipheriv(`aes-${key.length * 8}-ctr`, key, counterBlock), ciphertext),
    importCertificatePublicKey: (certificateDer) =>
      wrapPublicKey(api, new api.X509Certificate(certificateDer).publicKey),
    importPrivateKey: (privateKeyPem) =>
      wrapPrivateKey(
        api,
        api.createPrivateKey({ key: privateKeyPem, format: 'pem', type: 'pkcs8' }),
      ),
    generatePrivateKeyPem: (modulusBitLength) => generatePrivateKeyPem(api, modulusBitLength),
  };
}
