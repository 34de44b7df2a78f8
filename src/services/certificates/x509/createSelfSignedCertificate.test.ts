import { createPrivateKey, X509Certificate } from 'node:crypto';

import forge from 'node-forge';

import type { CertificateBundle } from '@/models/certificates/CertificateBundle';

import { createSelfSignedCertificate } from './createSelfSignedCertificate';
import { nodeCrypto } from '../../../../dev/node/nodeCrypto';
import { computeOpenSslThumbprint } from '../../../../tests/support/certificateFixtures';

const CLIENT_AUTH_OID = '1.3.6.1.5.5.7.3.2';

let bundle: CertificateBundle;
let certificate: X509Certificate;

beforeAll(async () => {
  bundle = await createSelfSignedCertificate(nodeCrypto);
  certificate = new X509Certificate(bundle.certPem);
});

it('has a signature that OpenSSL verifies', () => {
  expect(certificate.verify(certificate.publicKey)).toBe(true);
});

it('belongs to the returned private key', () => {
  expect(certificate.checkPrivateKey(createPrivateKey(bundle.privateKeyPem))).toBe(true);
});

it('reports the thumbprint that OpenSSL computes', () => {
  expect(bundle.thumbprint).toBe(computeOpenSslThumbprint(bundle.certPem));
});

it('has the application URI in its subjectAltName', () => {
  expect(certificate.subjectAltName).toContain(`URI:${bundle.applicationUri},`);
});

it('has every key usage of a self-signed application instance certificate', () => {
  expect(forge.pki.certificateFromPem(bundle.certPem).getExtension('keyUsage')).toMatchObject({
    digitalSignature: true,
    nonRepudiation: true,
    keyEncipherment: true,
    dataEncipherment: true,
    keyCertSign: true,
  });
});

it('allows client authentication', () => {
  expect(certificate.keyUsage).toContain(CLIENT_AUTH_OID);
});

it('is not a certificate authority', () => {
  expect(certificate.ca).toBe(false);
});

it('is valid for a PLC whose clock says 2012', () => {
  expect(Date.parse(certificate.validFrom)).toBeLessThan(Date.UTC(2012, 0, 1));
});
