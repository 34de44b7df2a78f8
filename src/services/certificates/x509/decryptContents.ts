import forge from 'node-forge';

import { formatCount } from '@/lib/formatCount';
import { UserError } from '@/lib/UserError';

import { type Asn1, createSequence, getFields, getSignedFields } from './derStructures';

const { pem, pkcs12, pki, util } = forge;

/** Key derivation runs on the JavaScript thread. OpenSSL uses 2,048 iterations and Java 10,000. */
const MAX_ITERATION_COUNT = 10_000;
// node-forge documents this setting, but its type declarations lack it.
(forge as unknown as { pbe: { maxIterations: number } }).pbe.maxIterations = MAX_ITERATION_COUNT;

/** The content is encrypted, and the given passphrase does not decrypt it. */
export class PassphraseError extends Error {
  override readonly name = 'PassphraseError';
}

/** Returns the first result of `attempts`. node-forge tells its errors apart only by message. */
function runDecryption<Result>(attempts: (() => Result | null)[]): Result {
  for (const decrypt of attempts) {
    try {
      const result = decrypt();
      if (result) return result;
    } catch (error) {
      if (String(error).includes('maxIterations')) {
        const limit = formatCount(MAX_ITERATION_COUNT, 'iteration');
        throw new UserError(
          `The passphrase protection takes too long on a phone. Export the file again with at most ${limit}.`,
        );
      }
      if (/unsupported|not a supported/i.test(String(error))) {
        throw new UserError(
          'The file is encrypted in a way that the app cannot read. Export it again with AES or 3DES.',
        );
      }
    }
  }
  throw new PassphraseError('passphrase does not decrypt the content');
}

export function decryptPkcs8Key(structure: Asn1, passphrase: string): Asn1 {
  return runDecryption([() => pki.decryptPrivateKeyInfo(structure, util.encodeUtf8(passphrase))]);
}

/** Decrypts a PKCS#1 key in OpenSSL's traditional format, which has a `DEK-Info` header. */
export function decryptPemKey(block: forge.pem.ObjectPEM, passphrase: string): Asn1 {
  return pki.privateKeyToAsn1(
    runDecryption([() => pki.decryptRsaPrivateKey(pem.encode(block), util.encodeUtf8(passphrase))]),
  );
}

function getBagStructure({ cert, key, asn1: unparsedStructure }: forge.pkcs12.Bag): Asn1 {
  if (!cert) return key ? pki.privateKeyToAsn1(key) : unparsedStructure;
  // node-forge rebuilds the outer algorithm with parameters that an ECDSA signature must not have.
  const { signatureAlgorithm } = getSignedFields(cert.tbsCertificate);
  const signatureFields = getFields(pki.certificateToAsn1(cert)).slice(2);
  return createSequence([cert.tbsCertificate, signatureAlgorithm, ...signatureFields]);
}

/** Returns the certificates and the unencrypted keys of a PKCS#12 file. */
export function decryptPkcs12(structure: Asn1, passphrase: string): Asn1[] {
  const attempts = [() => pkcs12.pkcs12FromAsn1(structure, passphrase)];
  if (passphrase === '') {
    // RFC 7292 §B.1 encodes an empty and an absent passphrase differently, and tools use both.
    attempts.push(() => pkcs12.pkcs12FromAsn1(structure));
  }
  const utf8Passphrase = util.encodeUtf8(passphrase);
  if (utf8Passphrase !== passphrase) {
    // The MAC takes the passphrase as UTF-16 and PBES2 as UTF-8, but node-forge gives both the same.
    const structureWithoutMac = createSequence(getFields(structure).slice(0, 2));
    attempts.push(() => pkcs12.pkcs12FromAsn1(structureWithoutMac, utf8Passphrase));
  }
  return runDecryption(attempts).safeContents.flatMap(({ safeBags }) =>
    safeBags.map(getBagStructure),
  );
}
