/**
 * Applies and removes the security of one MessageChunk (OPC 10000-6 §6.7.2):
 *
 *     header | payload | padding | signature
 *
 * The header is the message header and the security header. The payload is the sequence header and
 * the body. The signature covers all that precedes it; encryption covers all but the header.
 */
import { ChannelError } from '../errors';
import { setMessageSize } from './connectionProtocol';
import type { ChunkCipher } from '../security/chunkCiphers';

/** ExtraPaddingSize is present when the receiver's key exceeds 2048 bits (§6.7.2.5). */
function getPaddingFieldSize(ciphertextBlockSize: number): number {
  return ciphertextBlockSize > 256 ? 2 : 1;
}

/** Returns the size of the largest payload that occupies at most `availableSize` once secured. */
export function getMaxPayloadSize(cipher: ChunkCipher | null, availableSize: number): number {
  if (!cipher) return availableSize;
  const { signatureSize, plaintextBlockSize, ciphertextBlockSize } = cipher.outgoing;
  if (!cipher.isEncrypting) return availableSize - signatureSize;
  const blockCount = Math.floor(availableSize / ciphertextBlockSize);
  return blockCount * plaintextBlockSize - getPaddingFieldSize(ciphertextBlockSize) - signatureSize;
}

function allocateChunk(chunkSize: number, parts: Uint8Array[]): Uint8Array {
  const chunk = new Uint8Array(chunkSize);
  let offset = 0;
  for (const part of parts) {
    chunk.set(part, offset);
    offset += part.length;
  }
  setMessageSize(chunk);
  return chunk;
}

/** Returns the chunk as it is sent, with its final size in the MessageSize field of `header`. */
export function secureChunk(
  cipher: ChunkCipher | null,
  header: Uint8Array,
  sequenceHeader: Uint8Array,
  body: Uint8Array,
): Uint8Array {
  const parts = [header, sequenceHeader, body];
  const payloadSize = sequenceHeader.length + body.length;
  const payloadEnd = header.length + payloadSize;
  if (!cipher) return allocateChunk(payloadEnd, parts);

  const { outgoing } = cipher;
  if (!cipher.isEncrypting) {
    const chunk = allocateChunk(payloadEnd + outgoing.signatureSize, parts);
    chunk.set(outgoing.createSignature(chunk.subarray(0, payloadEnd)), payloadEnd);
    return chunk;
  }

  const paddingFieldSize = getPaddingFieldSize(outgoing.ciphertextBlockSize);
  const unpaddedSize = payloadSize + paddingFieldSize + outgoing.signatureSize;
  const blockCount = Math.ceil(unpaddedSize / outgoing.plaintextBlockSize);
  const paddingSize = blockCount * outgoing.plaintextBlockSize - unpaddedSize;
  const signatureOffset = payloadEnd + paddingFieldSize + paddingSize;

  const chunk = allocateChunk(header.length + blockCount * outgoing.ciphertextBlockSize, parts);
  chunk.fill(paddingSize & 0xff, payloadEnd, signatureOffset);
  if (paddingFieldSize === 2) chunk[signatureOffset - 1] = paddingSize >> 8;
  chunk.set(outgoing.createSignature(chunk.subarray(0, signatureOffset)), signatureOffset);
  const plaintext = chunk.subarray(header.length, signatureOffset + outgoing.signatureSize);
  chunk.set(outgoing.encryptBlocks(plaintext), header.length);
  return chunk;
}

function decryptInPlace(
  { incoming }: ChunkCipher,
  chunk: Uint8Array,
  headerSize: number,
): Uint8Array {
  const ciphertext = chunk.subarray(headerSize);
  if (ciphertext.length % incoming.ciphertextBlockSize !== 0) {
    throw new ChannelError(
      'protocolViolation',
      `ciphertext length ${ciphertext.length} is not a multiple of ${incoming.ciphertextBlockSize}`,
    );
  }
  const plaintext = incoming.decryptBlocks(ciphertext);
  chunk.set(plaintext, headerSize);
  return chunk.subarray(0, headerSize + plaintext.length);
}

function removePadding(paddedPayload: Uint8Array, paddingFieldSize: number): Uint8Array {
  const fieldOffset = paddedPayload.length - paddingFieldSize;
  const lowByte = paddedPayload[fieldOffset] ?? 0;
  const highByte = paddedPayload[fieldOffset + 1] ?? 0;
  const paddingSize = highByte * 256 + lowByte;
  if (paddingSize > fieldOffset) {
    throw new ChannelError('protocolViolation', `paddingSize ${paddingSize} exceeds the payload`);
  }
  return paddedPayload.subarray(0, fieldOffset - paddingSize);
}

/** Returns the verified payload as a view of `chunk`, which it overwrites with the plaintext. */
export function extractPayload(
  cipher: ChunkCipher | null,
  chunk: Uint8Array,
  headerSize: number,
): Uint8Array {
  if (!cipher) return chunk.subarray(headerSize);

  const { incoming, isEncrypting } = cipher;
  const signedChunk = isEncrypting ? decryptInPlace(cipher, chunk, headerSize) : chunk;
  const signatureOffset = signedChunk.length - incoming.signatureSize;
  if (signatureOffset < headerSize) {
    throw new ChannelError('protocolViolation', `chunk of size ${chunk.length} has no signature`);
  }
  incoming.verifySignature(
    signedChunk.subarray(0, signatureOffset),
    signedChunk.subarray(signatureOffset),
  );
  const payload = signedChunk.subarray(headerSize, signatureOffset);
  return isEncrypting
    ? removePadding(payload, getPaddingFieldSize(incoming.ciphertextBlockSize))
    : payload;
}
