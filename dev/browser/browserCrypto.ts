import forge from 'node-forge';

import type {
  CryptoProvider,
  RsaEncryptionScheme,
  RsaPrivateKey,
  RsaPublicKey,
  RsaSignatureScheme,
} from '@/platform/crypto';

// node-forge represents bytes as strings with one character for each byte.
const toBytes = forge.util.binary.raw.decode;

function toBinaryString(bytes: Uint8Array): string {
  return forge.util.createBuffer(new Uint8Array(bytes).buffer).getBytes();
}

function runCipher(cipher: forge.cipher.BlockCipher, iv: Uint8Array, data: Uint8Array): Uint8Array {
  cipher.start({ iv: toBinaryString(iv) });
  // `update` processes all of `data`; `finish` would only add or remove padding.
  cipher.update(forge.util.createBuffer(toBinaryString(data)));
  return toBytes(cipher.output.getBytes());
}

function getEncryptionArguments(
  scheme: RsaEncryptionScheme,
): [forge.pki.rsa.EncryptionScheme, { md: forge.md.MessageDigest }?] {
  if (scheme === 'pkcs1') return ['RSAES-PKCS1-V1_5'];
  return ['RSA-OAEP', { md: (scheme === 'oaepSha1' ? forge.md.sha1 : forge.md.sha256).create() }];
}

function computeDigest(scheme: RsaSignatureScheme, data: Uint8Array): forge.md.MessageDigest {
  const algorithm = scheme === 'pkcs1Sha1' ? forge.md.sha1 : forge.md.sha256;
  return algorithm.create().update(toBinaryString(data));
}

function getSignaturePadding(scheme: RsaSignatureScheme): forge.pki.rsa.SignatureScheme {
  if (scheme !== 'pssSha256') return 'RSASSA-PKCS1-V1_5';
  return forge.pss.create({
    md: forge.md.sha256.create(),
    mgf: forge.mgf.mgf1.create(forge.md.sha256.create()),
    saltLength: 32,
  });
}

function importCertificatePublicKey(certificateDer: Uint8Array): RsaPublicKey {
  const asn1 = forge.asn1.fromDer(toBinaryString(certificateDer));
  const key = forge.pki.certificateFromAsn1(asn1).publicKey as forge.pki.rsa.PublicKey;
  return {
    modulusByteLength: Math.ceil(key.n.bitLength() / 8),
    encryptBlock: (scheme, plaintext) =>
      toBytes(key.encrypt(toBinaryString(plaintext), ...getEncryptionArguments(scheme))),
    verifySignature(scheme, data, signature) {
      const digest = computeDigest(scheme, data).digest().getBytes();
      try {
        return key.verify(digest, toBinaryString(signature), getSignaturePadding(scheme));
      } catch {
        // node-forge throws when the signature's padding is invalid.
        return false;
      }
    },
  };
}

function importPrivateKey(privateKeyPem: string): RsaPrivateKey {
  const key = forge.pki.privateKeyFromPem(privateKeyPem);
  return {
    modulusByteLength: Math.ceil(key.n.bitLength() / 8),
    decryptBlock: (scheme, ciphertext) =>
      toBytes(key.decrypt(toBinaryString(ciphertext), ...getEncryptionArguments(scheme))),
    createSignature: (scheme, data) =>
      toBytes(key.sign(computeDigest(scheme, data), getSignaturePadding(scheme))),
  };
}

async function generatePrivateKeyPem(modulusLength: number): Promise<string> {
  const { privateKey } = await crypto.subtle.generateKey(
    {
      name: 'RSASSA-PKCS1-v1_5',
      modulusLength,
      publicExponent: Uint8Array.of(1, 0, 1),
      hash: 'SHA-256',
    },
    true,
    ['sign'],
  );
  const pkcs8Der = new Uint8Array(await crypto.subtle.exportKey('pkcs8', privateKey));
  return forge.pem.encode({ type: 'PRIVATE KEY', body: toBinaryString(pkcs8Der) });
}

/** WebCrypto is asynchronous, so node-forge supplies the synchronous part. Not constant-time. */
export const browserCrypto: CryptoProvider = {
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  createUuid: () => crypto.randomUUID(),
  computeThumbprint: async (certificateDer) =>
    forge.md.sha1.create().update(toBinaryString(certificateDer)).digest().toHex().toUpperCase(),
  computeHmacSha256(key, data) {
    const hmac = forge.hmac.create();
    hmac.start('sha256', toBinaryString(key));
    hmac.update(toBinaryString(data));
    return toBytes(hmac.digest().getBytes());
  },
  areBytesEqual: (left, right) => toBinaryString(left) === toBinaryString(right),
  encryptAesCbc: (key, iv, plaintext) =>
    runCipher(forge.cipher.createCipher('AES-CBC', toBinaryString(key)), iv, plaintext),
  decryptAesCbc: (key, iv, ciphertext) =>
    runCipher(forge.cipher.createDecipher('AES-CBC', toBinaryString(key)), iv, ciphertext),
  decryptAesCtr: (key, counter, ciphertext) =>
    runCipher(forge.cipher.createDecipher('AES-CTR', toBinaryString(key)), counter, ciphertext),
  importCertificatePublicKey,
  importPrivateKey,
  generatePrivateKeyPem,
};
