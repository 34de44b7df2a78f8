import { hex } from '@scure/base';

import type { CryptoProvider } from '@/platform/crypto';

import type { CertificateCredentials, MessageMode, ServerCertificate } from '../connectionTypes';
import { verifyLeafCertificate } from './certificateChain';
import { type ChunkCipher, createAsymmetricCipher, createSymmetricCipher } from './chunkCiphers';
import { deriveKeys } from './keyDerivation';
import { importServerKey } from './rsa';
import {
  AES_KEY_SIZES,
  ASYMMETRIC_SUITES,
  getSecurityPolicyUri,
  NONCE_SIZE,
  type SecuredPolicy,
} from './securityPolicies';
import { ChannelError } from '../errors';

/** The security header of an OpenSecureChannel chunk (OPC 10000-6 §6.7.2.3). */
interface AsymmetricSecurityHeader {
  securityPolicyUri: string | null;
  senderCertificate: Uint8Array | null;
  receiverCertificateThumbprint: Uint8Array | null;
}

/** What a SecureChannel needs from its policy, its mode and the two certificates. */
export interface ChannelSecurity {
  messageMode: MessageMode;
  asymmetricHeader: AsymmetricSecurityHeader;
  asymmetricCipher: ChunkCipher | null;
  /** Throws a `ChannelError` unless the leaf of `chainDer` is the trusted certificate. */
  verifySenderCertificate(chainDer: Uint8Array | null): void;
  createNonce(): Uint8Array;
  /** Throws a `ChannelError` when `remoteNonce` has the wrong length or repeats `localNonce`. */
  deriveSymmetricCipher(localNonce: Uint8Array, remoteNonce: Uint8Array | null): ChunkCipher | null;
}

export const NO_SECURITY: ChannelSecurity = {
  messageMode: 'None',
  asymmetricHeader: {
    securityPolicyUri: getSecurityPolicyUri('None'),
    senderCertificate: null,
    receiverCertificateThumbprint: null,
  },
  asymmetricCipher: null,
  verifySenderCertificate: () => {},
  createNonce: () => new Uint8Array(0),
  deriveSymmetricCipher: () => null,
};

interface ChannelSecurityOptions {
  securityPolicy: SecuredPolicy;
  messageMode: MessageMode;
  localCredentials: CertificateCredentials;
  remoteCertificate: ServerCertificate;
}

export function createChannelSecurity(
  crypto: CryptoProvider,
  { securityPolicy, messageMode, localCredentials, remoteCertificate }: ChannelSecurityOptions,
): ChannelSecurity {
  const suite = ASYMMETRIC_SUITES[securityPolicy];
  const aesKeySize = AES_KEY_SIZES[securityPolicy];
  return {
    messageMode,
    asymmetricHeader: {
      securityPolicyUri: getSecurityPolicyUri(securityPolicy),
      senderCertificate: localCredentials.certificateDer,
      receiverCertificateThumbprint: hex.decode(remoteCertificate.thumbprintSha1),
    },
    asymmetricCipher: createAsymmetricCipher(
      suite,
      crypto.importPrivateKey(localCredentials.privateKeyPem),
      importServerKey(crypto, remoteCertificate, suite),
    ),
    verifySenderCertificate: (chainDer) =>
      verifyLeafCertificate(crypto, chainDer, remoteCertificate),
    createNonce: () => crypto.getRandomBytes(NONCE_SIZE),
    deriveSymmetricCipher(localNonce, remoteNonce) {
      // Equal nonces would give both directions the same keys.
      if (remoteNonce?.length !== NONCE_SIZE || crypto.areBytesEqual(localNonce, remoteNonce)) {
        throw new ChannelError(
          'protocolViolation',
          `serverNonce of length ${remoteNonce?.length ?? 0} is not ${NONCE_SIZE} new bytes`,
        );
      }
      return createSymmetricCipher(
        crypto,
        deriveKeys(crypto, remoteNonce, localNonce, aesKeySize),
        deriveKeys(crypto, localNonce, remoteNonce, aesKeySize),
        messageMode === 'SignAndEncrypt',
      );
    },
  };
}
