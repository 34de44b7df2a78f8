import forge from 'node-forge';

import type { CertificateBundle } from '@/models/certificates/CertificateBundle';
import type { CertificateDetails } from '@/models/certificates/CertificateDetails';
import type { CryptoProvider } from '@/platform/crypto';

const { asn1, pem, pki, util } = forge;

/** GeneralName tags (RFC 5280 §4.2.1.6). */
export const AltNameType = { dns: 2, uri: 6, ip: 7 } as const;

interface SubjectAltName {
  altNames: { type: number; value: string; ip?: string }[];
}

function formatName({ attributes }: forge.pki.Certificate['subject']): string {
  return attributes
    .map(({ shortName, name, type, value, valueTagClass }) => {
      // node-forge leaves a UTF8String undecoded.
      const isUtf8 = Number(valueTagClass) === asn1.Type.UTF8;
      const text = isUtf8 ? new TextDecoder().decode(util.binary.raw.decode(String(value))) : value;
      return `${shortName ?? name ?? type}=${text}`;
    })
    .join(', ');
}

/** Throws when `certificateDer` is malformed or its key is not an RSA key. */
export function readCertificateDetails(certificateDer: Uint8Array): CertificateDetails {
  const certificate = pki.certificateFromAsn1(asn1.fromDer(util.binary.raw.encode(certificateDer)));
  const { subject, issuer, validity, publicKey } = certificate;
  const altNames = (certificate.getExtension('subjectAltName') as SubjectAltName | null)?.altNames;
  return {
    subject: formatName(subject),
    issuer: issuer.hash === subject.hash ? null : formatName(issuer),
    applicationUri: altNames?.find(({ type }) => type === AltNameType.uri)?.value ?? null,
    hostNames: (altNames ?? [])
      .filter(({ type }) => type === AltNameType.dns || type === AltNameType.ip)
      .map(({ ip, value }) => ip ?? value),
    validFromMs: validity.notBefore.getTime(),
    validToMs: validity.notAfter.getTime(),
    keyBitLength: (publicKey as forge.pki.rsa.PublicKey).n.bitLength(),
  };
}

/** `chain` holds DER certificates as node-forge's binary strings, the leaf first. */
export async function createCertificateBundle(
  crypto: CryptoProvider,
  chain: [string, ...string[]],
  privateKeyPem: string,
): Promise<CertificateBundle> {
  const leafDer = util.binary.raw.decode(chain[0]);
  const { applicationUri, validToMs } = readCertificateDetails(leafDer);
  return {
    certPem: chain.map((body) => pem.encode({ type: 'CERTIFICATE', body })).join(''),
    thumbprint: await crypto.computeThumbprint(leafDer),
    validTo: new Date(validToMs).toISOString(),
    applicationUri,
    privateKeyPem,
  };
}
