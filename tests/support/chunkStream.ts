import { concatBytes } from '@/lib/bytes';
import type { MessageMode } from '@/opcua/connectionTypes';
import { NO_SECURITY } from '@/opcua/security/ChannelSecurity';
import { createSymmetricCipher } from '@/opcua/security/chunkCiphers';
import { deriveKeys } from '@/opcua/security/keyDerivation';
import { ChunkCodec } from '@/opcua/transport/ChunkCodec';
import { FrameReader } from '@/opcua/transport/FrameReader';
import { MessageAssembler } from '@/opcua/transport/MessageAssembler';
import { SecurityTokens } from '@/opcua/transport/SecurityTokens';

import { nodeCrypto } from '../../dev/node/nodeCrypto';

/** Both directions use these keys, so that one codec decodes what another encodes. */
const KEYS = deriveKeys(nodeCrypto, Uint8Array.of(1), Uint8Array.of(2), 32);

function createCodec(messageMode: MessageMode): ChunkCodec {
  const cipher = createSymmetricCipher(nodeCrypto, KEYS, KEYS, messageMode === 'SignAndEncrypt');
  const tokens = new SecurityTokens(() => {});
  const token = { channelId: 1, tokenId: 1, createdAt: 0, revisedLifetime: 0 };
  tokens.addToken(token, messageMode === 'None' ? null : cipher);
  tokens.stopRenewal();
  return new ChunkCodec(NO_SECURITY, tokens);
}

export function encodeChunks(
  messageMode: MessageMode,
  messages: Uint8Array[],
  maxChunkSize: number,
) {
  const codec = createCodec(messageMode);
  const limits = { maxChunkSize, maxChunkCount: Infinity, maxMessageSize: Infinity };
  const chunks = messages.flatMap((message, index) =>
    codec.encodeMessage('MSG', index + 1, message, limits),
  );
  return { chunks, stream: concatBytes(chunks) };
}

/** Passes TCP segments through framing, chunk decoding and assembly, as a channel does. */
export function decodeSegments(
  messageMode: MessageMode,
  segments: Uint8Array[],
  onMessage: (message: Uint8Array) => void,
) {
  const codec = createCodec(messageMode);
  let assembler = new MessageAssembler();
  const frameReader = new FrameReader((frame) => {
    const message = assembler.addChunk(codec.decodeChunk(frame));
    if (!message) return;
    assembler = new MessageAssembler();
    onMessage(message);
  });
  segments.forEach((segment) => frameReader.pushBytes(segment));
}
