import forge from 'node-forge';

import { UserError } from '@/lib/UserError';
import type { CertificateImport, ImportOutcome } from '@/models/certificates/CertificateImport';
import { MAX_KEY_BIT_LENGTH } from '@/opcua/security/rsa';
import type { CryptoProvider } from '@/platform/crypto';

import { createCertificateBundle, readCertificateDetails } from './certificateFields';
import { PassphraseError } from './decryptContents';
import {
  type FileContents,
  NOT_RSA_MESSAGE,
  type ParsedCertificate,
  readCertificateFile,
} from './readCertificateFile';

const { pki, util } = forge;

const MIN_KEY_BIT_LENGTH = 2_048;
const KEY_MISMATCH_MESSAGE =
  'The private key does not belong to the certificate. Choose the two files that were created together.';

interface KeyPair {
  leaf: ParsedCertificate;
  privateKeyPem: string;
}

function findKeyPair({ certificates, privateKeys }: FileContents): KeyPair {
  for (const privateKey of privateKeys) {
    const leaf = certificates.find(({ rsaPublicKey }) => rsaPublicKey?.n.equals(privateKey.n));
    if (leaf) {
      const privateKeyInfo = pki.wrapRsaPrivateKey(pki.privateKeyToAsn1(privateKey));
      return { leaf, privateKeyPem: pki.privateKeyInfoToPem(privateKeyInfo) };
    }
  }
  throw new UserError(KEY_MISMATCH_MESSAGE);
}

/** Returns `certificate` and its issuers in chain order, whatever their order in the files. */
function buildChain(
  certificate: ParsedCertificate,
  candidates: ParsedCertificate[],
): [string, ...string[]] {
  const others = candidates.filter(({ subjectDer }) => subjectDer !== certificate.subjectDer);
  const issuer = others.find(({ subjectDer }) => subjectDer === certificate.issuerDer);
  return [certificate.der, ...(issuer ? buildChain(issuer, others) : [])];
}

function readFiles({ files, passphrase }: CertificateImport): FileContents | null {
  try {
    const contents = files.map((file) => readCertificateFile(file, passphrase));
    return {
      certificates: contents.flatMap(({ certificates }) => certificates),
      privateKeys: contents.flatMap(({ privateKeys }) => privateKeys),
    };
  } catch (error) {
    if (error instanceof PassphraseError) return null;
    throw error;
  }
}

/** Reports what is still missing, or the usable certificate. Throws a `UserError` otherwise. */
export async function importCertificate(
  crypto: CryptoProvider,
  input: CertificateImport,
): Promise<ImportOutcome> {
  const contents = readFiles(input);
  if (!contents) return { status: 'needsPassphrase' };
  const { certificates, privateKeys } = contents;
  if (certificates.length === 0) return { status: 'needsCertificate' };
  if (!certificates.some(({ rsaPublicKey }) => rsaPublicKey)) throw new UserError(NOT_RSA_MESSAGE);
  if (privateKeys.length === 0) return { status: 'needsKey' };

  const { leaf, privateKeyPem } = findKeyPair(contents);
  const details = readCertificateDetails(util.binary.raw.decode(leaf.der));
  if (details.keyBitLength < MIN_KEY_BIT_LENGTH || details.keyBitLength > MAX_KEY_BIT_LENGTH) {
    throw new UserError(
      `The key has ${details.keyBitLength} bits. OPC UA needs ${MIN_KEY_BIT_LENGTH} to ${MAX_KEY_BIT_LENGTH}.`,
    );
  }
  if (input.purpose === 'application' && details.applicationUri === null) {
    throw new UserError(
      'The certificate has no application URI. Servers need one as a URI in its subjectAltName.',
    );
  }
  const bundle = await createCertificateBundle(
    crypto,
    buildChain(leaf, certificates),
    privateKeyPem,
  );
  return { status: 'complete', bundle, details };
}
