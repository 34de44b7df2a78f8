import type { RsaEncryptionScheme, RsaSignatureScheme } from '@/platform/crypto';

import type { SecurityPolicy } from '../connectionTypes';

export type SecuredPolicy = Exclude<SecurityPolicy, 'None'>;

export interface RsaEncryptionAlgorithm {
  scheme: RsaEncryptionScheme;
  uri: string;
  /** The number of bytes by which a plaintext block is shorter than the modulus. */
  paddingSize: number;
}

/** The asymmetric algorithms of a SecurityPolicy (OPC 10000-7). */
export interface AsymmetricSuite {
  encryption: RsaEncryptionAlgorithm;
  signature: { scheme: RsaSignatureScheme; uri: string };
  minKeyBitLength: number;
}

const RSA_PKCS1 = {
  scheme: 'pkcs1',
  uri: 'http://www.w3.org/2001/04/xmlenc#rsa-1_5',
  paddingSize: 11,
} as const;
const RSA_OAEP_SHA1 = {
  scheme: 'oaepSha1',
  uri: 'http://www.w3.org/2001/04/xmlenc#rsa-oaep',
  paddingSize: 42,
} as const;
const RSA_OAEP_SHA256 = {
  scheme: 'oaepSha256',
  uri: 'http://opcfoundation.org/UA/security/rsa-oaep-sha2-256',
  paddingSize: 66,
} as const;

const RSA_SHA1 = {
  scheme: 'pkcs1Sha1',
  uri: 'http://www.w3.org/2000/09/xmldsig#rsa-sha1',
} as const;
const RSA_SHA256 = {
  scheme: 'pkcs1Sha256',
  uri: 'http://www.w3.org/2001/04/xmldsig-more#rsa-sha256',
} as const;
const RSA_PSS_SHA256 = {
  scheme: 'pssSha256',
  uri: 'http://opcfoundation.org/UA/security/rsa-pss-sha2-256',
} as const;

/** Strongest first. The deprecated Basic256 and Basic128Rsa15 protect user tokens only. */
export const ASYMMETRIC_SUITES = {
  Aes256Sha256RsaPss: {
    encryption: RSA_OAEP_SHA256,
    signature: RSA_PSS_SHA256,
    minKeyBitLength: 2048,
  },
  Aes128Sha256RsaOaep: { encryption: RSA_OAEP_SHA1, signature: RSA_SHA256, minKeyBitLength: 2048 },
  Basic256Sha256: { encryption: RSA_OAEP_SHA1, signature: RSA_SHA256, minKeyBitLength: 2048 },
  Basic256: { encryption: RSA_OAEP_SHA1, signature: RSA_SHA1, minKeyBitLength: 1024 },
  Basic128Rsa15: { encryption: RSA_PKCS1, signature: RSA_SHA1, minKeyBitLength: 1024 },
} satisfies Record<string, AsymmetricSuite>;

/** The three policies otherwise share their symmetric algorithms: AES-CBC and HMAC-SHA256. */
export const AES_KEY_SIZES: Record<SecuredPolicy, number> = {
  Basic256Sha256: 32,
  Aes128Sha256RsaOaep: 16,
  Aes256Sha256RsaPss: 32,
};

/** The length of a channel nonce, and the minimum length of a session nonce. */
export const NONCE_SIZE = 32;

const URI_FRAGMENTS: Record<string, string> = {
  Aes128Sha256RsaOaep: 'Aes128_Sha256_RsaOaep',
  Aes256Sha256RsaPss: 'Aes256_Sha256_RsaPss',
};

export function getSecurityPolicyUri(policyName: string): string {
  return `http://opcfoundation.org/UA/SecurityPolicy#${URI_FRAGMENTS[policyName] ?? policyName}`;
}
