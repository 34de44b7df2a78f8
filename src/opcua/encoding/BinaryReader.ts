import { hex } from '@scure/base';

import { MAX_DATE_TIME_MS, MIN_DATE_TIME_MS, TICKS_PER_MS } from './dateTime';
import { DecodingError } from './DecodingError';

export type Decoder<Value> = (reader: BinaryReader) => Value;

/** The depth that OPC 10000-6 §5.1.8 and §5.1.9 require decoders to support. */
const MAX_NESTING_DEPTH = 100;

// One unit of a DateTime's high word is 2^32 ticks: this many milliseconds, and this many ticks.
const HIGH_WORD_MS = Math.floor(2 ** 32 / TICKS_PER_MS);
const HIGH_WORD_REMAINDER_TICKS = 2 ** 32 % TICKS_PER_MS;

export const utf8Decoder = new TextDecoder('utf-8', { ignoreBOM: true });

/**
 * Reads the primitive types of OPC 10000-6 §5.2.2, and throws a `DecodingError` instead of reading
 * past the end, after which the reader is unusable. A returned `Uint8Array` is a view of `bytes`.
 *
 * The most frequent reads check the length themselves instead of calling `skipBytes`: an
 * interpreter does not inline, and those calls would be a tenth of the decoding time.
 */
export class BinaryReader {
  /** The index of the next byte. */
  offset = 0;
  private readonly view: DataView;
  private readonly byteLength: number;
  private nestingDepth = 0;

  constructor(private readonly bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    this.byteLength = bytes.byteLength;
  }

  get remainingByteCount(): number {
    return this.byteLength - this.offset;
  }

  /** Returns the offset of the first skipped byte. */
  skipBytes(byteCount: number): number {
    const startOffset = this.offset;
    const endOffset = startOffset + byteCount;
    if (endOffset > this.byteLength || byteCount < 0) {
      throw this.createLengthError(startOffset, byteCount);
    }
    this.offset = endOffset;
    return startOffset;
  }

  readBytes(byteCount: number): Uint8Array {
    return this.bytes.subarray(this.skipBytes(byteCount), this.offset);
  }

  readBoolean(): boolean {
    return this.readByte() !== 0;
  }

  readSByte(): number {
    return this.view.getInt8(this.skipBytes(1));
  }

  readByte(): number {
    const value = this.bytes[this.offset++];
    if (value === undefined) throw this.createLengthError(this.offset - 1, 1);
    return value;
  }

  readInt16(): number {
    return this.view.getInt16(this.skipBytes(2), true);
  }

  readUInt16(): number {
    const { offset } = this;
    if ((this.offset = offset + 2) > this.byteLength) throw this.createLengthError(offset, 2);
    return this.view.getUint16(offset, true);
  }

  readInt32(): number {
    const { offset } = this;
    if ((this.offset = offset + 4) > this.byteLength) throw this.createLengthError(offset, 4);
    return this.view.getInt32(offset, true);
  }

  readUInt32(): number {
    return this.view.getUint32(this.skipBytes(4), true);
  }

  readInt64(): bigint {
    return this.view.getBigInt64(this.skipBytes(8), true);
  }

  readUInt64(): bigint {
    return this.view.getBigUint64(this.skipBytes(8), true);
  }

  readFloat(): number {
    return this.view.getFloat32(this.skipBytes(4), true);
  }

  readDouble(): number {
    const { offset } = this;
    if ((this.offset = offset + 8) > this.byteLength) throw this.createLengthError(offset, 8);
    return this.view.getFloat64(offset, true);
  }

  /** Replaces invalid UTF-8 with U+FFFD, because PLC strings often hold Latin-1 bytes. */
  readString(): string | null {
    const byteCount = this.readInt32();
    if (byteCount < 0) return null;
    const { offset } = this;
    const endOffset = (this.offset = offset + byteCount);
    if (endOffset > this.byteLength) throw this.createLengthError(offset, byteCount);
    return utf8Decoder.decode(this.bytes.subarray(offset, endOffset));
  }

  /** Reads the prefix of a String and returns the byte count of its text, which is 0 for null. */
  readStringLength(): number {
    const byteCount = this.readInt32();
    return byteCount < 0 ? 0 : byteCount;
  }

  /** Skips the next String if its text equals the `byteCount` bytes of the text at `textOffset`. */
  skipRepeatedString(textOffset: number, byteCount: number): boolean {
    const { offset, view } = this;
    const earlierOffset = textOffset - 4;
    const endOffset = offset + 4 + byteCount;
    if (endOffset > this.byteLength || view.getInt32(offset, true) !== byteCount) return false;
    // Four bytes at a time from the end; the last comparison may overlap the equal lengths.
    for (let index = byteCount; index > 0; index -= 4) {
      if (view.getInt32(offset + index) !== view.getInt32(earlierOffset + index)) return false;
    }
    this.offset = endOffset;
    return true;
  }

  readByteString(): Uint8Array | null {
    const byteCount = this.readInt32();
    return byteCount < 0 ? null : this.readBytes(byteCount);
  }

  /** Returns whole milliseconds since the Unix epoch. */
  readDateTime(): number {
    return this.readOptionalDateTime() ?? MIN_DATE_TIME_MS;
  }

  /** Returns `null` for "no time". Exact without BigInt: every intermediate is below 2^53. */
  readOptionalDateTime(): number | null {
    const { offset, view } = this;
    if ((this.offset = offset + 8) > this.byteLength) throw this.createLengthError(offset, 8);
    const lowWord = view.getUint32(offset, true);
    const highWord = view.getInt32(offset + 4, true);
    if (highWord < 0 || (highWord === 0 && lowWord === 0)) return null;
    const ticks = highWord * HIGH_WORD_REMAINDER_TICKS + lowWord;
    const timeMs = MIN_DATE_TIME_MS + highWord * HIGH_WORD_MS + ((ticks / TICKS_PER_MS) | 0);
    return timeMs > MAX_DATE_TIME_MS ? MAX_DATE_TIME_MS : timeMs;
  }

  readGuid(): string {
    const data1 = this.readUInt32().toString(16).padStart(8, '0');
    const data2 = this.readUInt16().toString(16).padStart(4, '0');
    const data3 = this.readUInt16().toString(16).padStart(4, '0');
    const data4 = hex.encode(this.readBytes(8));
    return `${data1}-${data2}-${data3}-${data4.slice(0, 4)}-${data4.slice(4)}`;
  }

  /** Reads an array with its length prefix (OPC 10000-6 §5.2.5). A null array is empty. */
  readArray<Element>(decodeElement: Decoder<Element>): Element[] {
    return this.readElements(this.readInt32(), decodeElement);
  }

  /** The array grows with the decoded elements, so a false `elementCount` allocates nothing. */
  readElements<Element>(elementCount: number, decodeElement: Decoder<Element>): Element[] {
    if (elementCount > this.byteLength - this.offset) {
      throw this.createLengthError(this.offset, elementCount);
    }
    const elements: Element[] = [];
    for (let index = 0; index < elementCount; index++) elements[index] = decodeElement(this);
    return elements;
  }

  /** Decodes a value of a recursive type, and limits the depth of the recursion. */
  readNested<Value>(decodeValue: Decoder<Value>): Value {
    if (this.nestingDepth === MAX_NESTING_DEPTH) {
      throw new DecodingError(
        `nesting depth exceeds ${MAX_NESTING_DEPTH} at offset ${this.offset}`,
      );
    }
    this.nestingDepth++;
    const value = decodeValue(this);
    this.nestingDepth--;
    return value;
  }

  private createLengthError(offset: number, byteCount: number): DecodingError {
    const remainingByteCount = this.byteLength - offset;
    return new DecodingError(
      `byteCount ${byteCount} at offset ${offset} does not fit remainingByteCount ${remainingByteCount}`,
    );
  }
}
