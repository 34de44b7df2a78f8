import { createPrivateKey, X509Certificate } from 'node:crypto';

import { concatBytes } from '@/lib/bytes';
import { UserError } from '@/lib/UserError';
import type { CertificateImport } from '@/models/certificates/CertificateImport';

import { importCertificate } from './importCertificate';
import { nodeCrypto } from '../../../../dev/node/nodeCrypto';
import {
  computeOpenSslThumbprint,
  FIXTURE_PASSPHRASE,
  readCertificateFixture,
} from '../../../../tests/support/certificateFixtures';
import { decodeCertificateChain } from '../storedCertificates';

const CLIENT_THUMBPRINT = computeOpenSslThumbprint(readCertificateFixture('client.crt'));
const ISSUER_THUMBPRINT = computeOpenSslThumbprint(readCertificateFixture('ec.crt'));
const IMPORTED_CLIENT = { status: 'complete', bundle: { thumbprint: CLIENT_THUMBPRINT } };

function readText(...fileNames: string[]) {
  return new TextDecoder().decode(concatBytes(fileNames.map(readCertificateFixture)));
}

function importFixtures(fileNames: string[], overrides: Partial<CertificateImport> = {}) {
  const files = fileNames.map((fileName) => ({
    fileName,
    bytes: readCertificateFixture(fileName),
  }));
  return importCertificate(nodeCrypto, {
    purpose: 'application',
    files,
    passphrase: '',
    ...overrides,
  });
}

function importContent(content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return importFixtures([], { files: [{ fileName: 'hmi.pem', bytes }] });
}

async function getBundle(pendingOutcome: ReturnType<typeof importCertificate>) {
  const outcome = await pendingOutcome;
  if (outcome.status !== 'complete') throw new Error(`status is ${outcome.status}`);
  return outcome.bundle;
}

describe('files that OpenSSL wrote', () => {
  it.each([
    [['client.crt', 'client.key']],
    [['client.key', 'client.der']],
    [['client.crt', 'client-pkcs1.key']],
    [['client.der', 'client-key.der']],
    [['client.der', 'client-pkcs1-key.der']],
    [['client-bag-attributes.pem']],
    [['client-no-passphrase.p12']],
  ])('imports %j without a passphrase', async (fileNames) => {
    expect(await importFixtures(fileNames)).toMatchObject(IMPORTED_CLIENT);
  });

  describe.each([
    [['client.p12'], FIXTURE_PASSPHRASE],
    [['client-legacy.p12'], FIXTURE_PASSPHRASE],
    [['client-unicode.p12'], 'Abfüllung€'],
    [['client-unicode-legacy.p12'], 'Abfüllung€'],
    [['client.crt', 'client-encrypted.key'], FIXTURE_PASSPHRASE],
    [['client.crt', 'client-pkcs1-encrypted.key'], FIXTURE_PASSPHRASE],
    [['client.der', 'client-encrypted-key.der'], FIXTURE_PASSPHRASE],
  ])('encrypted %j', (fileNames, passphrase) => {
    it('imports with its passphrase', async () => {
      expect(await importFixtures(fileNames, { passphrase })).toMatchObject(IMPORTED_CLIENT);
    });

    it.each(['', 'line-2', 'Abfüllung'])(
      'needs another passphrase than "%s"',
      async (wrongPassphrase) => {
        const outcome = await importFixtures(fileNames, { passphrase: wrongPassphrase });

        expect(outcome).toEqual({ status: 'needsPassphrase' });
      },
    );
  });

  it('returns the private key of the certificate', async () => {
    const bundle = await getBundle(
      importFixtures(['client.p12'], { passphrase: FIXTURE_PASSPHRASE }),
    );

    expect(
      new X509Certificate(bundle.certPem).checkPrivateKey(createPrivateKey(bundle.privateKeyPem)),
    ).toBe(true);
  });

  it('takes the application URI from the subjectAltName', async () => {
    const bundle = await getBundle(importFixtures(['client.crt', 'client.key']));

    expect(bundle.applicationUri).toBe('urn:example:client');
  });

  it('reads the names and addresses', async () => {
    expect(await importFixtures(['client.crt', 'client.key'])).toMatchObject({
      details: {
        subject: 'CN=Abfüllung HMI, O=Example Machines',
        issuer: 'CN=Plant CA',
        hostNames: ['hmi-1', '192.168.0.50'],
      },
    });
  });

  it('accepts a user certificate without an application URI', async () => {
    const bundle = await getBundle(importFixtures(['user.crt', 'user.key'], { purpose: 'user' }));

    expect(bundle.applicationUri).toBeNull();
  });

  it.each([
    ['client.crt', 'needsKey'],
    ['client.key', 'needsCertificate'],
  ])('reports for %s alone the status %s', async (fileName, status) => {
    expect(await importFixtures([fileName])).toEqual({ status });
  });

  it.each([
    [['client.crt', 'user.key'], 'does not belong to the certificate'],
    [['ec.crt'], 'not an RSA key'],
    [['ec.key'], 'not an RSA key'],
    [['ec-sec1.key'], 'not an RSA key'],
    [['ec-sec1-key.der'], 'not an RSA key'],
    [['ec.p12'], 'not an RSA key'],
    [['rsa-1024.pem'], 'has 1024 bits'],
    [['user.crt', 'user.key'], 'no application URI'],
    [['client-scrypt.key'], 'encrypted in a way that the app cannot read'],
    [['client-600000-iterations.p12'], 'at most 10,000 iterations'],
  ])('refuses %j with "%s"', async (fileNames, expectedMessage) => {
    await expect(importFixtures(fileNames)).rejects.toThrow(expectedMessage);
  });
});

describe('chains', () => {
  const issuerDer = new X509Certificate(readCertificateFixture('ec.crt')).raw;

  it.each([
    ['PKCS#12', readCertificateFixture('client-chain.p12')],
    ['PEM with the issuer first', readText('ec.crt', 'client.key', 'client.crt')],
    [
      'PEM with an unrelated certificate',
      readText('client.crt', 'user.crt', 'ec.crt', 'client.key'),
    ],
    [
      'concatenated DER',
      concatBytes([
        readCertificateFixture('client.der'),
        issuerDer,
        readCertificateFixture('client-key.der'),
      ]),
    ],
  ])('keeps the leaf and then its issuer from %s', async (_format, content) => {
    const { certPem } = await getBundle(importContent(content));

    expect(decodeCertificateChain(certPem).map(computeOpenSslThumbprint)).toEqual([
      CLIENT_THUMBPRINT,
      ISSUER_THUMBPRINT,
    ]);
  });
});

describe('PEM as people save it', () => {
  const pemText = readText('client.crt', 'client.key');

  it.each([
    ['a byte-order mark', `\uFEFF${pemText}`],
    ['CRLF', pemText.replaceAll('\n', '\r\n')],
    ['CR', pemText.replaceAll('\n', '\r')],
    ['indentation and trailing spaces', pemText.replaceAll('\n', ' \n\t')],
    ['no final newline', pemText.trimEnd()],
    ['text around the blocks', `Certificate for line 1:\n${pemText}\nRegards`],
  ])('imports a file with %s', async (_variant, content) => {
    expect(await importContent(content)).toMatchObject(IMPORTED_CLIENT);
  });

  it.each([
    ['an empty file', '', 'holds no certificate or private key'],
    ['a foreign file', '{"format":"panelprobe-workspace"}', 'holds no certificate or private key'],
    ['UTF-16', new Uint8Array(Buffer.from(`\uFEFF${pemText}`, 'utf16le')), 'a PEM file in UTF-8'],
    ['a truncated first block', pemText.slice(0, 300), 'cut off or damaged'],
    ['a truncated second block', pemText.slice(0, -300), 'cut off or damaged'],
  ])('names the cause for %s', async (_variant, content, expectedMessage) => {
    await expect(importContent(content)).rejects.toThrow(expectedMessage);
  });
});

it.each(['client.der', 'client-key.der', 'client.p12'])(
  'refuses %s truncated at any length',
  async (fileName) => {
    const bytes = readCertificateFixture(fileName);

    for (let byteLength = 1; byteLength < bytes.length; byteLength += 7) {
      await expect(importContent(bytes.subarray(0, byteLength))).rejects.toThrow(UserError);
    }
  },
);
