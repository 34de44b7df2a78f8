import { ChannelError } from '../errors';
import { BUFFER_SIZE, MESSAGE_HEADER_SIZE, MESSAGE_SIZE_OFFSET } from './connectionProtocol';

/** Tolerates a server that rounds the offered buffer size up to 64 KiB. */
const MAX_FRAME_SIZE = BUFFER_SIZE + 1;

function readMessageSize(header: Uint8Array): number {
  const view = new DataView(header.buffer, header.byteOffset, MESSAGE_HEADER_SIZE);
  const messageSize = view.getUint32(MESSAGE_SIZE_OFFSET, true);
  if (messageSize <= MESSAGE_HEADER_SIZE || messageSize > MAX_FRAME_SIZE) {
    throw new ChannelError(
      'protocolViolation',
      `messageSize ${messageSize} is outside ${MESSAGE_HEADER_SIZE + 1}..${MAX_FRAME_SIZE}`,
    );
  }
  return messageSize;
}

/** Splits a TCP stream into frames by their MessageSize (OPC 10000-6 §7.1.2.2). */
export class FrameReader {
  private readonly header = new Uint8Array(MESSAGE_HEADER_SIZE);
  /** The buffer that is being filled: `header` until the size is known, then the whole frame. */
  private buffer = this.header;
  private filledByteCount = 0;

  /** `onFrame` owns each frame. */
  constructor(private readonly onFrame: (frame: Uint8Array) => void) {}

  /** Throws a `ChannelError` for an invalid MessageSize, after which the stream is unusable. */
  pushBytes(bytes: Uint8Array): void {
    let offset = 0;
    while (offset < bytes.length) {
      const part = bytes.subarray(offset, offset + this.buffer.length - this.filledByteCount);
      this.buffer.set(part, this.filledByteCount);
      this.filledByteCount += part.length;
      offset += part.length;
      if (this.filledByteCount === this.buffer.length) this.completeBuffer();
    }
  }

  private completeBuffer(): void {
    const completedBuffer = this.buffer;
    if (completedBuffer === this.header) {
      this.buffer = new Uint8Array(readMessageSize(this.header));
      this.buffer.set(this.header);
    } else {
      this.buffer = this.header;
      this.filledByteCount = 0;
      this.onFrame(completedBuffer);
    }
  }
}
