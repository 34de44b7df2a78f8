import { concatBytes } from '@/lib/bytes';
import { BinaryReader } from '@/opcua/encoding/BinaryReader';
import { DecodingError } from '@/opcua/encoding/DecodingError';

import { MAX_CHUNK_COUNT, MAX_PENDING_CHUNKED_MESSAGE_COUNT } from '../limits';
import { checkMessageSize, UnreadableMessageError } from '../UnreadableMessageError';

const ASSEMBLY_TIMEOUT_MS = 5_000;

interface PendingMessage {
  startedAtMs: number;
  totalSize: number;
  receivedByteCount: number;
  chunksByOffset: Map<number, Uint8Array>;
}

/** Joins the chunks of UADP payloads, which may arrive in any order (OPC 10000-14 §7.2.4.4.4). */
export class ChunkAssembler {
  /** Oldest first. */
  private readonly pendingMessages = new Map<string, PendingMessage>();

  /** Returns the whole payload after its last missing chunk, and `null` until then. */
  addChunk(writerKey: string, chunkPayload: Uint8Array, nowMs: number): Uint8Array | null {
    const reader = new BinaryReader(chunkPayload);
    const sequenceNumber = reader.readUInt16();
    const chunkOffset = reader.readUInt32();
    const totalSize = reader.readUInt32();
    const chunk = reader.readByteString();
    checkMessageSize(totalSize);
    if (!chunk?.length || chunkOffset + chunk.length > totalSize) {
      throw new DecodingError(`chunk at ${chunkOffset} is empty or exceeds totalSize ${totalSize}`);
    }

    this.removeExpiredMessages(nowMs);
    const messageKey = `${writerKey}/${sequenceNumber}/${totalSize}`;
    const message = this.pendingMessages.get(messageKey) ?? {
      startedAtMs: nowMs,
      totalSize,
      receivedByteCount: 0,
      chunksByOffset: new Map<number, Uint8Array>(),
    };
    if (message.chunksByOffset.has(chunkOffset)) return null;
    message.chunksByOffset.set(chunkOffset, chunk);
    message.receivedByteCount += chunk.length;

    if (message.receivedByteCount >= totalSize) {
      this.pendingMessages.delete(messageKey);
      return joinChunks(message);
    }
    this.pendingMessages.set(messageKey, message);
    if (message.chunksByOffset.size >= MAX_CHUNK_COUNT) this.discardMessage(messageKey);
    if (this.pendingMessages.size > MAX_PENDING_CHUNKED_MESSAGE_COUNT) {
      const [oldestKey = messageKey] = this.pendingMessages.keys();
      this.discardMessage(oldestKey);
    }
    return null;
  }

  private removeExpiredMessages(nowMs: number): void {
    for (const [messageKey, { startedAtMs }] of this.pendingMessages) {
      if (nowMs - startedAtMs > ASSEMBLY_TIMEOUT_MS) this.pendingMessages.delete(messageKey);
    }
  }

  private discardMessage(messageKey: string): never {
    this.pendingMessages.delete(messageKey);
    throw new UnreadableMessageError(
      'tooManyPendingChunks',
      `incomplete message ${messageKey} exceeds a chunk limit`,
    );
  }
}

function joinChunks({ chunksByOffset, totalSize }: PendingMessage): Uint8Array {
  const chunks: Uint8Array[] = [];
  let offset = 0;
  while (offset < totalSize) {
    const chunk = chunksByOffset.get(offset);
    if (!chunk) throw new DecodingError(`chunks overlap, and none starts at offset ${offset}`);
    chunks.push(chunk);
    offset += chunk.length;
  }
  return concatBytes(chunks);
}
