import { concatBytes } from '@/lib/bytes';
import type { CryptoProvider } from '@/platform/crypto';

import type { ServerCertificate, UserIdentity } from '../connectionTypes';
import { requireServerCertificate } from './certificateChain';
import { encryptRsaBlocks, importServerKey } from './rsa';
import { type AsymmetricSuite, NONCE_SIZE } from './securityPolicies';
import type { SelectedTokenPolicy } from './userTokenPolicy';
import type { ExtensionObject } from '../builtInTypes';
import { BinaryWriter } from '../encoding/BinaryWriter';
import { packExtensionObject } from '../encoding/extensionObject';
import { ChannelError } from '../errors';
import {
  encodeAnonymousIdentityToken,
  encodeUserNameIdentityToken,
  encodeX509IdentityToken,
} from '../generated/encoders';
import { NodeIds } from '../generated/NodeIds';
import type { SignatureData } from '../generated/types';

/** The values that bind a signature or an encrypted password to one server and one activation. */
interface ServerChallenge {
  serverCertificate: ServerCertificate | null;
  serverNonce: Uint8Array | null;
}

function requireServerNonce({ serverNonce }: ServerChallenge): Uint8Array {
  if (!serverNonce || serverNonce.length < NONCE_SIZE) {
    throw new ChannelError(
      'protocolViolation',
      `serverNonce length ${serverNonce?.length ?? 0} is less than ${NONCE_SIZE}`,
    );
  }
  return serverNonce;
}

/** Proves possession of an application's or a user's private key (OPC 10000-4 §5.7.3.2). */
export function signChallenge(
  crypto: CryptoProvider,
  privateKeyPem: string,
  { signature: { scheme, uri } }: AsymmetricSuite,
  challenge: ServerChallenge,
): SignatureData {
  const { certificateDer } = requireServerCertificate(challenge.serverCertificate);
  const data = concatBytes([certificateDer, requireServerNonce(challenge)]);
  return {
    algorithm: uri,
    signature: crypto.importPrivateKey(privateKeyPem).createSignature(scheme, data),
  };
}

/** Returns the Legacy Encrypted Token Secret (OPC 10000-4 §7.41.2.2). */
function encryptPassword(
  crypto: CryptoProvider,
  password: Uint8Array,
  suite: AsymmetricSuite,
  challenge: ServerChallenge,
): Uint8Array {
  const serverCertificate = requireServerCertificate(challenge.serverCertificate);
  const writer = new BinaryWriter();
  writer.writeByteString(concatBytes([password, requireServerNonce(challenge)]));
  const serverKey = importServerKey(crypto, serverCertificate, suite);
  return encryptRsaBlocks(serverKey, suite.encryption, writer.toBytes());
}

export function createUserIdentityToken(
  crypto: CryptoProvider,
  identity: UserIdentity,
  { policyId, suite }: SelectedTokenPolicy,
  challenge: ServerChallenge,
): ExtensionObject {
  switch (identity.authType) {
    case 'anonymous':
      return packExtensionObject(
        NodeIds.AnonymousIdentityToken_Encoding_DefaultBinary,
        encodeAnonymousIdentityToken,
        { policyId },
      );
    case 'certificate':
      return packExtensionObject(
        NodeIds.X509IdentityToken_Encoding_DefaultBinary,
        encodeX509IdentityToken,
        { policyId, certificateData: identity.certificateDer },
      );
    case 'username': {
      const password = new TextEncoder().encode(identity.password);
      return packExtensionObject(
        NodeIds.UserNameIdentityToken_Encoding_DefaultBinary,
        encodeUserNameIdentityToken,
        {
          policyId,
          userName: identity.username,
          password: suite ? encryptPassword(crypto, password, suite, challenge) : password,
          encryptionAlgorithm: suite?.encryption.uri ?? null,
        },
      );
    }
  }
}
