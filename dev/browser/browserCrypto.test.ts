import { constants, privateDecrypt } from 'node:crypto';

import { browserCrypto } from './browserCrypto';
import { nodeCrypto } from '../node/nodeCrypto';
import { createTestCredentials } from '../simulator/testCredentials';

const { certificateDer, privateKeyPem } = createTestCredentials({ commonName: 'Browser crypto' });
const { getRandomBytes } = nodeCrypto;
const data = getRandomBytes(100);
const iv = getRandomBytes(16);

it.each([
  ['computeThumbprint', [certificateDer]],
  ['computeHmacSha256', [getRandomBytes(32), data.subarray(3)]],
  ['areBytesEqual', [data, data.slice()]],
  ['areBytesEqual', [data, data.subarray(1)]],
  ['encryptAesCbc', [getRandomBytes(16), iv, getRandomBytes(256 * 1024)]],
  ['decryptAesCbc', [getRandomBytes(32), iv, getRandomBytes(64)]],
  ['decryptAesCtr', [getRandomBytes(32), iv, getRandomBytes(37)]],
])('%s returns the same as node:crypto', async (methodName, parameters) => {
  const expected = await nodeCrypto[methodName](...parameters);

  expect(String(await browserCrypto[methodName](...parameters))).toBe(String(expected));
});

describe.each([
  ['the browser to Node', browserCrypto, nodeCrypto],
  ['Node to the browser', nodeCrypto, browserCrypto],
])('from %s', (_direction, sender, receiver) => {
  it.each(['oaepSha1', 'oaepSha256'])('a %s block decrypts', (scheme) => {
    const block = sender.importCertificatePublicKey(certificateDer).encryptBlock(scheme, data);

    expect(receiver.importPrivateKey(privateKeyPem).decryptBlock(scheme, block)).toEqual(data);
  });

  it.each(['pkcs1Sha1', 'pkcs1Sha256', 'pssSha256'])(
    'a %s signature verifies only its data',
    (scheme) => {
      const signature = sender.importPrivateKey(privateKeyPem).createSignature(scheme, data);
      const publicKey = receiver.importCertificatePublicKey(certificateDer);

      expect(publicKey.verifySignature(scheme, data, signature)).toBe(true);
      expect(publicKey.verifySignature(scheme, data.subarray(1), signature)).toBe(false);
    },
  );
});

it('pads a pkcs1 block as block type 2', () => {
  const block = browserCrypto
    .importCertificatePublicKey(certificateDer)
    .encryptBlock('pkcs1', data);

  // Node refuses to remove PKCS#1 v1.5 padding.
  const padded = privateDecrypt({ key: privateKeyPem, padding: constants.RSA_NO_PADDING }, block);

  expect([...padded.subarray(0, 2), ...padded.subarray(-data.length - 1)]).toEqual([
    0,
    2,
    0,
    ...data,
  ]);
});

it('returns false for a signature with invalid padding', () => {
  const publicKey = browserCrypto.importCertificatePublicKey(certificateDer);

  expect(publicKey.verifySignature('pkcs1Sha256', data, new Uint8Array(256).fill(1))).toBe(false);
});

it('generates a private key that node:crypto imports', async () => {
  const generatedPem = await browserCrypto.generatePrivateKeyPem(2048);

  expect(nodeCrypto.importPrivateKey(generatedPem).modulusByteLength).toBe(256);
});
