import type { CryptoProvider } from '@/platform/crypto';

import type { ServerCertificate } from '../connectionTypes';
import { ChannelError } from '../errors';

export const DER_SEQUENCE_TAG = 0x30;
const DER_LONG_LENGTH_FLAG = 0x80;

/**
 * Returns the first certificate of concatenated DER certificates (OPC 10000-6 §6.2.6), or `null`
 * when `chainDer` does not start with a complete DER sequence.
 */
export function getLeafCertificate(chainDer: Uint8Array | null): Uint8Array | null {
  const lengthByteCount = (chainDer?.[1] ?? 0) - DER_LONG_LENGTH_FLAG;
  if (chainDer?.[0] !== DER_SEQUENCE_TAG || lengthByteCount < 1) return null;

  const contentOffset = 2 + lengthByteCount;
  const contentSize = chainDer
    .subarray(2, contentOffset)
    .reduce((size, lengthByte) => size * 256 + lengthByte, 0);
  const leafSize = contentOffset + contentSize;
  return leafSize <= chainDer.length ? chainDer.slice(0, leafSize) : null;
}

export function requireServerCertificate(certificate: ServerCertificate | null): ServerCertificate {
  if (!certificate) {
    throw new ChannelError('serverCertificateInvalid', 'serverCertificate is missing or malformed');
  }
  return certificate;
}

/** Throws a `ChannelError` unless the leaf of `chainDer` is `trustedCertificate`. */
export function verifyLeafCertificate(
  crypto: CryptoProvider,
  chainDer: Uint8Array | null,
  trustedCertificate: ServerCertificate,
): void {
  const leafDer = getLeafCertificate(chainDer);
  if (!leafDer || !crypto.areBytesEqual(leafDer, trustedCertificate.certificateDer)) {
    throw new ChannelError(
      'serverIdentityMismatch',
      `serverCertificate differs from thumbprint ${trustedCertificate.thumbprintSha1}`,
    );
  }
}
