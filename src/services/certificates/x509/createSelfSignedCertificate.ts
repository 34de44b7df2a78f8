import { hex } from '@scure/base';
import { addYears } from 'date-fns/addYears';
import forge from 'node-forge';

import type { CertificateBundle } from '@/models/certificates/CertificateBundle';
import type { CryptoProvider } from '@/platform/crypto';

import { AltNameType, createCertificateBundle } from './certificateFields';
import { type Asn1, encodeDer, getFields } from './derStructures';

const { pki, util } = forge;

/** Every supported policy allows this size, and small PLCs verify it fastest. */
const KEY_BIT_LENGTH = 2_048;
const VALIDITY_YEAR_COUNT = 5;
/** A PLC whose clock was never set can be decades behind. */
const VALID_FROM = new Date(Date.UTC(2000, 0, 1));
const SHA256_WITH_RSA_OID = '1.2.840.113549.1.1.11';

/** OPC 10000-6 §6.2.2. */
function createExtensions(instanceId: string): object[] {
  return [
    { name: 'basicConstraints', critical: true, cA: false },
    {
      name: 'keyUsage',
      critical: true,
      digitalSignature: true,
      nonRepudiation: true,
      keyEncipherment: true,
      dataEncipherment: true,
      keyCertSign: true,
    },
    { name: 'extKeyUsage', clientAuth: true, serverAuth: true },
    {
      name: 'subjectAltName',
      altNames: [
        { type: AltNameType.uri, value: `urn:panelprobe:${instanceId}` },
        { type: AltNameType.dns, value: `panelprobe-${instanceId}` },
      ],
    },
    { name: 'subjectKeyIdentifier' },
    { name: 'authorityKeyIdentifier', keyIdentifier: true },
  ];
}

/**
 * Creates an application instance certificate. `crypto` generates the key and signs, because RSA
 * in JavaScript would block the screen for seconds.
 */
export async function createSelfSignedCertificate(
  crypto: CryptoProvider,
): Promise<CertificateBundle> {
  const privateKeyPem = await crypto.generatePrivateKeyPem(KEY_BIT_LENGTH);
  const { n: modulus, e: exponent } = pki.privateKeyFromPem(privateKeyPem);
  // Tells the phones of one team apart in a PLC's trust list.
  const instanceId = hex.encode(crypto.getRandomBytes(4));
  const subject = [
    { name: 'commonName', value: `PanelProbe ${instanceId}` },
    { name: 'organizationName', value: 'PanelProbe' },
  ];

  const certificate = pki.createCertificate();
  certificate.publicKey = pki.setRsaPublicKey(modulus, exponent);
  // The first byte keeps the DER integer positive and minimal.
  certificate.serialNumber = `01${hex.encode(crypto.getRandomBytes(15))}`;
  certificate.validity.notBefore = VALID_FROM;
  certificate.validity.notAfter = addYears(Date.now(), VALIDITY_YEAR_COUNT);
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.setExtensions(createExtensions(instanceId));
  certificate.signatureOid = SHA256_WITH_RSA_OID;
  certificate.siginfo.algorithmOid = SHA256_WITH_RSA_OID;

  const [tbsCertificate] = getFields(pki.certificateToAsn1(certificate)) as [Asn1];
  const signedBytes = util.binary.raw.decode(encodeDer(tbsCertificate));
  certificate.signature = util.binary.raw.encode(
    crypto.importPrivateKey(privateKeyPem).createSignature('pkcs1Sha256', signedBytes),
  );
  const certificateDer = encodeDer(pki.certificateToAsn1(certificate));
  return createCertificateBundle(crypto, [certificateDer], privateKeyPem);
}
