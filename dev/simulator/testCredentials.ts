import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { isIP } from 'node:net';
import path from 'node:path';

import forge from 'node-forge';

import type { ApplicationCredentials } from '@/opcua/connectionTypes';

const KEY_DIRECTORY = path.join(__dirname, '.keys');

/** GeneralName tags (RFC 5280 §4.2.1.6). */
const AltNameType = { dns: 2, uri: 6, ip: 7 } as const;

export interface TestCredentialsOptions {
  /** Also selects the cached private key, together with `keySize`. */
  commonName: string;
  applicationUri?: string;
  keySize?: 2048 | 4096;
  hostNames?: string[];
  /** From 1 to 127. Another serial number gives another thumbprint for the same key. */
  serialNumber?: number;
  validFromMs?: number;
  validToMs?: number;
  isAuthority?: boolean;
  /** The certificate is self-signed without one. */
  issuer?: TestCredentials;
}

export interface TestCredentials extends ApplicationCredentials {
  certificatePem: string;
  thumbprintSha1: string;
}

function getKeyPath(commonName: string, keySize: number): string {
  return path.join(KEY_DIRECTORY, `${commonName.replaceAll(/\W/g, '-')}-${keySize}.pem`);
}

function loadPrivateKeyPem(commonName: string, keySize: number): string {
  const keyPath = getKeyPath(commonName, keySize);
  if (!existsSync(keyPath)) {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: keySize });
    const temporaryPath = `${keyPath}.${randomUUID()}`;
    mkdirSync(KEY_DIRECTORY, { recursive: true });
    writeFileSync(temporaryPath, privateKey.export({ type: 'pkcs8', format: 'pem' }), {
      mode: 0o600,
    });
    try {
      // A link is atomic and never overwrites, so concurrent processes agree on one key.
      linkSync(temporaryPath, keyPath);
    } catch (error) {
      if (!existsSync(keyPath)) throw error;
    } finally {
      rmSync(temporaryPath);
    }
  }
  return readFileSync(keyPath, 'utf8');
}

/** Makes the next `createTestCredentials` for `commonName` generate a new key. */
export function deleteCachedKey(commonName: string, keySize = 2048): void {
  rmSync(getKeyPath(commonName, keySize), { force: true });
}

/** The extensions of an application instance certificate (OPC 10000-6 §6.2.2). */
function createExtensions(options: TestCredentialsOptions, applicationUri: string): object[] {
  const { hostNames = [], isAuthority = false, issuer } = options;
  const hostAltNames = hostNames.map((hostName) =>
    isIP(hostName)
      ? { type: AltNameType.ip, ip: hostName }
      : { type: AltNameType.dns, value: hostName },
  );
  return [
    { name: 'basicConstraints', cA: isAuthority },
    {
      name: 'keyUsage',
      digitalSignature: true,
      nonRepudiation: true,
      keyEncipherment: true,
      dataEncipherment: true,
      keyCertSign: !issuer,
    },
    { name: 'extKeyUsage', serverAuth: true, clientAuth: true },
    {
      name: 'subjectAltName',
      altNames: [{ type: AltNameType.uri, value: applicationUri }, ...hostAltNames],
    },
    { name: 'subjectKeyIdentifier' },
  ];
}

/** Keys are cached on disk, so equal `options` give the same certificate in every run. */
export function createTestCredentials(options: TestCredentialsOptions): TestCredentials {
  const { commonName, applicationUri = 'urn:panelprobe:test', keySize = 2048, issuer } = options;
  const { pki } = forge;
  const privateKeyPem = loadPrivateKeyPem(commonName, keySize);
  const { n: modulus, e: exponent } = pki.privateKeyFromPem(privateKeyPem);

  const certificate = pki.createCertificate();
  certificate.publicKey = pki.setRsaPublicKey(modulus, exponent);
  certificate.serialNumber = (options.serialNumber ?? 1).toString(16).padStart(2, '0');
  certificate.validity.notBefore = new Date(options.validFromMs ?? Date.UTC(2024, 0, 1));
  certificate.validity.notAfter = new Date(options.validToMs ?? Date.UTC(2044, 0, 1));
  certificate.setSubject([
    { name: 'commonName', value: commonName },
    { name: 'organizationName', value: 'Example Machines GmbH' },
  ]);

  const issuerCertificate = issuer ? pki.certificateFromPem(issuer.certificatePem) : certificate;
  const keyIdentifier = pki.getPublicKeyFingerprint(issuerCertificate.publicKey).getBytes();
  certificate.setIssuer(issuerCertificate.subject.attributes);
  certificate.setExtensions([
    ...createExtensions(options, applicationUri),
    { name: 'authorityKeyIdentifier', keyIdentifier },
  ]);
  const signingKey = pki.privateKeyFromPem(issuer?.privateKeyPem ?? privateKeyPem);
  certificate.sign(signingKey, forge.md.sha256.create());

  const der = Buffer.from(forge.asn1.toDer(pki.certificateToAsn1(certificate)).toHex(), 'hex');
  return {
    applicationUri,
    privateKeyPem,
    certificateDer: new Uint8Array(der),
    certificatePem: pki.certificateToPem(certificate),
    thumbprintSha1: createHash('sha1').update(der).digest('hex').toUpperCase(),
  };
}
