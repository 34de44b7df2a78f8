import forge from 'node-forge';

import { UserError } from '@/lib/UserError';
import { DER_SEQUENCE_TAG, getLeafCertificate } from '@/opcua/security/certificateChain';
import type { PickedFile } from '@/platform/files';

import { decryptPemKey, decryptPkcs12, decryptPkcs8Key, PassphraseError } from './decryptContents';
import {
  type Asn1,
  encodeDer,
  getFields,
  getSignedFields,
  getStructureKind,
} from './derStructures';

const { asn1, pem, pki, util } = forge;

export const NOT_RSA_MESSAGE =
  'The key is not an RSA key. The OPC UA security policies that the app supports all need RSA.';

/** Byte fields are node-forge's binary strings. */
export interface ParsedCertificate {
  der: string;
  subjectDer: string;
  issuerDer: string;
  /** `null` for another key type, which an issuer may have. */
  rsaPublicKey: forge.pki.rsa.PublicKey | null;
}

export interface FileContents {
  certificates: ParsedCertificate[];
  privateKeys: forge.pki.rsa.PrivateKey[];
}

/** OPC UA stacks save a certificate chain as concatenated DER. */
function readDerStructures(bytes: Uint8Array): Asn1[] {
  const firstDer = getLeafCertificate(bytes) ?? bytes;
  const remainingBytes = bytes.subarray(firstDer.length);
  const structure = asn1.fromDer(util.createBuffer(new Uint8Array(firstDer).buffer));
  return [
    structure,
    ...(remainingBytes[0] === DER_SEQUENCE_TAG ? readDerStructures(remainingBytes) : []),
  ];
}

function readPemBlock(block: forge.pem.ObjectPEM, passphrase: string): Asn1 {
  if (/^(EC|DSA) /.test(block.type)) throw new UserError(NOT_RSA_MESSAGE);
  return block.dekInfo ? decryptPemKey(block, passphrase) : asn1.fromDer(block.body);
}

function readStructures(bytes: Uint8Array, passphrase: string): Asn1[] {
  const text = new TextDecoder().decode(bytes);
  const blockCount = text.split('-----BEGIN ').length - 1;
  if (blockCount === 0) return bytes[0] === DER_SEQUENCE_TAG ? readDerStructures(bytes) : [];

  const lines = text.split(/\r\n|[\r\n]/).map((line) => line.trim());
  const blocks = pem.decode(lines.join('\n'));
  if (blocks.length < blockCount)
    throw new Error(`only ${blocks.length} of ${blockCount} blocks end`);
  return blocks
    .filter(({ type }) => /(CERTIFICATE|PRIVATE KEY)$/.test(type))
    .map((block) => readPemBlock(block, passphrase));
}

function decryptStructure(structure: Asn1, passphrase: string): Asn1[] {
  switch (getStructureKind(structure)) {
    case 'pkcs12':
      return decryptPkcs12(structure, passphrase);
    case 'encryptedPkcs8Key':
      return [decryptPkcs8Key(structure, passphrase)];
    case undefined:
      return [];
    default:
      return [structure];
  }
}

function parseCertificate(structure: Asn1): ParsedCertificate {
  const [tbsCertificate] = getFields(structure) as [Asn1];
  const { subject, issuer, publicKeyInfo } = getSignedFields(tbsCertificate);
  const fields = {
    der: encodeDer(structure),
    subjectDer: encodeDer(subject),
    issuerDer: encodeDer(issuer),
  };
  try {
    return { ...fields, rsaPublicKey: pki.publicKeyFromAsn1(publicKeyInfo) };
  } catch {
    return { ...fields, rsaPublicKey: null };
  }
}

function parsePrivateKey(structure: Asn1): forge.pki.rsa.PrivateKey {
  try {
    return pki.privateKeyFromAsn1(structure);
  } catch {
    throw new UserError(NOT_RSA_MESSAGE);
  }
}

function readContents(bytes: Uint8Array, passphrase: string): FileContents {
  const structures = readStructures(bytes, passphrase).flatMap((structure) =>
    decryptStructure(structure, passphrase),
  );
  const isCertificate = (structure: Asn1): boolean => getStructureKind(structure) === 'certificate';
  return {
    certificates: structures.filter(isCertificate).map(parseCertificate),
    privateKeys: structures.filter((structure) => !isCertificate(structure)).map(parsePrivateKey),
  };
}

/** Reads PEM, DER or PKCS#12. Throws a `PassphraseError`, or a `UserError` that names the cause. */
export function readCertificateFile(
  { fileName, bytes }: PickedFile,
  passphrase: string,
): FileContents {
  let contents: FileContents;
  try {
    contents = readContents(bytes, passphrase);
  } catch (error) {
    if (error instanceof UserError || error instanceof PassphraseError) throw error;
    throw new UserError(`“${fileName}” is cut off or damaged. Export it again.`);
  }
  if (contents.certificates.length + contents.privateKeys.length === 0) {
    throw new UserError(
      `“${fileName}” holds no certificate or private key. Choose a DER or PKCS#12 file, or a PEM file in UTF-8.`,
    );
  }
  return contents;
}
