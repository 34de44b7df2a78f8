import { concatBytes } from '@/lib/bytes';
import { type BinaryReader } from '@/opcua/encoding/BinaryReader';
import { DecodingError } from '@/opcua/encoding/DecodingError';
import type { CryptoProvider } from '@/platform/crypto';

import { UnreadableMessageError } from '../UnreadableMessageError';

// SecurityFlags
const IS_SIGNED = 0x01;
const IS_ENCRYPTED = 0x02;
const HAS_FOOTER = 0x04;

const SIGNATURE_BYTE_LENGTH = 32;
const MESSAGE_NONCE_BYTE_LENGTH = 8;
const INITIAL_BLOCK_COUNTER = Uint8Array.of(0, 0, 0, 1);

/** The keys of PubSub-Aes128-CTR or PubSub-Aes256-CTR. */
export interface SecurityKeys {
  signingKey: Uint8Array;
  /** 16 or 32 bytes, or empty when the publisher only signs. */
  encryptingKey: Uint8Array;
  keyNonce: Uint8Array;
}

export interface MessageSecurity {
  crypto: CryptoProvider;
  /** When set, only messages that are signed with these keys are accepted. */
  keys: SecurityKeys | null;
}

interface SecurityHeader {
  flags: number;
  messageNonce: Uint8Array;
  footerSize: number;
}

export const NO_SECURITY_HEADER: SecurityHeader = {
  flags: 0,
  messageNonce: new Uint8Array(),
  footerSize: 0,
};

/** OPC 10000-14 §7.2.4.4.2 */
export function decodeSecurityHeader(reader: BinaryReader): SecurityHeader {
  const flags = reader.readByte();
  // There is one set of keys, so the signature check covers a different SecurityTokenId.
  reader.skipBytes(4);
  const messageNonce = reader.readBytes(reader.readByte());
  return { flags, messageNonce, footerSize: flags & HAS_FOOTER ? reader.readUInt16() : 0 };
}

/**
 * Verifies and decrypts the payload, at which `reader` stands in `messageBytes`, and returns it
 * without footer and signature (OPC 10000-14 §7.2.4.4.3).
 */
export function readPayload(
  reader: BinaryReader,
  messageBytes: Uint8Array,
  { flags, messageNonce, footerSize }: SecurityHeader,
  { crypto, keys }: MessageSecurity,
): Uint8Array {
  if (keys === null) {
    if (flags & (IS_SIGNED | IS_ENCRYPTED)) {
      throw new UnreadableMessageError('keysMissing', `SecurityFlags ${flags} require keys`);
    }
    return reader.readBytes(reader.remainingByteCount - footerSize);
  }
  if (!(flags & IS_SIGNED)) {
    throw new UnreadableMessageError('unsigned', `SecurityFlags ${flags} lack the signed bit`);
  }

  const payload = reader.readBytes(reader.remainingByteCount - footerSize - SIGNATURE_BYTE_LENGTH);
  const signedBytes = messageBytes.subarray(0, -SIGNATURE_BYTE_LENGTH);
  const signature = messageBytes.subarray(-SIGNATURE_BYTE_LENGTH);
  if (!crypto.areBytesEqual(signature, crypto.computeHmacSha256(keys.signingKey, signedBytes))) {
    throw new UnreadableMessageError('signatureInvalid', 'signature does not match signingKey');
  }
  return flags & IS_ENCRYPTED ? decryptPayload(payload, messageNonce, keys, crypto) : payload;
}

function decryptPayload(
  payload: Uint8Array,
  messageNonce: Uint8Array,
  { encryptingKey, keyNonce }: SecurityKeys,
  crypto: CryptoProvider,
): Uint8Array {
  if (encryptingKey.length === 0) {
    throw new UnreadableMessageError('keysMissing', 'encryptingKey is empty');
  }
  if (messageNonce.length !== MESSAGE_NONCE_BYTE_LENGTH) {
    throw new DecodingError(
      `NonceLength ${messageNonce.length} is not ${MESSAGE_NONCE_BYTE_LENGTH}`,
    );
  }
  const counterBlock = concatBytes([keyNonce, messageNonce, INITIAL_BLOCK_COUNTER]);
  return crypto.decryptAesCtr(encryptingKey, counterBlock, payload);
}
