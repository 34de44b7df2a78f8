import { generateKeyPairSync } from 'node:crypto';

import { hex } from '@scure/base';

import { nodeCrypto } from '../../dev/node/nodeCrypto';

// The first block of NIST SP 800-38A, examples F.2.1 and F.5.1.
const AES_KEY = hex.decode('2b7e151628aed2a6abf7158809cf4f3c');
const AES_PLAINTEXT = hex.decode('6bc1bee22e409f96e93d7e117393172a');
const CBC_IV = hex.decode('000102030405060708090a0b0c0d0e0f');
const CBC_CIPHERTEXT = hex.decode('7649abac8119b246cee98e9b12e9197d');
const CTR_COUNTER_BLOCK = hex.decode('f0f1f2f3f4f5f6f7f8f9fafbfcfdfeff');
const CTR_CIPHERTEXT = hex.decode('874d6191b620e3261bef6864990db6ce');

it('encrypts and decrypts AES-CBC without padding', () => {
  expect(nodeCrypto.encryptAesCbc(AES_KEY, CBC_IV, AES_PLAINTEXT)).toEqual(CBC_CIPHERTEXT);
  expect(nodeCrypto.decryptAesCbc(AES_KEY, CBC_IV, CBC_CIPHERTEXT)).toEqual(AES_PLAINTEXT);
});

it('refuses an incomplete AES-CBC block', () => {
  expect(() => nodeCrypto.encryptAesCbc(AES_KEY, CBC_IV, new Uint8Array(17))).toThrow();
});

it('decrypts a partial AES-CTR block', () => {
  const plaintext = nodeCrypto.decryptAesCtr(
    AES_KEY,
    CTR_COUNTER_BLOCK,
    CTR_CIPHERTEXT.slice(0, 5),
  );

  expect(plaintext).toEqual(AES_PLAINTEXT.slice(0, 5));
});

it('computes the thumbprint of a view as upper-case hex', async () => {
  const view = new TextEncoder().encode('-abc-').subarray(1, 4);

  expect(await nodeCrypto.computeThumbprint(view)).toBe('A9993E364706816ABA3E25717850C26C9CD0D89D');
});

it('treats byte arrays of different lengths as unequal', () => {
  expect(nodeCrypto.areBytesEqual(new Uint8Array(1), new Uint8Array(2))).toBe(false);
});

it('imports the private key that it generated', async () => {
  const privateKeyPem = await nodeCrypto.generatePrivateKeyPem(2048);

  expect(nodeCrypto.importPrivateKey(privateKeyPem).modulusByteLength).toBe(256);
});

it('refuses a key that is not an RSA key', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const privateKeyPem = privateKey.export({ type: 'pkcs8', format: 'pem' }) as string;

  expect(() => nodeCrypto.importPrivateKey(privateKeyPem)).toThrow('ec is not rsa');
});
