import { hex } from '@scure/base';

import { GUID_PATTERN } from '../builtInTypes';
import { MAX_DATE_TIME_MS, MIN_DATE_TIME_MS, TICKS_PER_MS } from './dateTime';

export type Encoder<Value> = (writer: BinaryWriter, value: Value) => void;

const INITIAL_CAPACITY = 256;
const NULL_LENGTH = -1;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const MAX_INT64 = 0x7fff_ffff_ffff_ffffn;

const utf8Encoder = new TextEncoder();

function createValueError(value: unknown, typeName: string): RangeError {
  return new RangeError(`value ${String(value)} is not a valid ${typeName}`);
}

/**
 * Writes the primitive types of OPC 10000-6 §5.2.2 to a growing buffer. A value that its type
 * cannot hold throws a `RangeError`, where `DataView` would wrap or coerce it to another value.
 */
export class BinaryWriter {
  byteLength = 0;
  private bytes = new Uint8Array(INITIAL_CAPACITY);
  private view = new DataView(this.bytes.buffer);
  private capacity = INITIAL_CAPACITY;

  /** Returns a view of the bytes written so far. */
  toBytes(): Uint8Array {
    return this.bytes.subarray(0, this.byteLength);
  }

  /** Keeps the buffer, so later writes overwrite the views that `toBytes` has returned. */
  clearBytes(): void {
    this.byteLength = 0;
  }

  writeBytes(bytes: Uint8Array): void {
    const offset = this.reserveBytes(bytes.length);
    this.bytes.set(bytes, offset);
  }

  writeBoolean(value: boolean): void {
    if (typeof value !== 'boolean') throw createValueError(value, 'Boolean');
    this.writeByte(value ? 1 : 0);
  }

  writeSByte(value: number): void {
    if ((value << 24) >> 24 !== value) throw createValueError(value, 'SByte');
    const offset = this.reserveBytes(1);
    this.view.setInt8(offset, value);
  }

  writeByte(value: number): void {
    if ((value & 0xff) !== value) throw createValueError(value, 'Byte');
    const offset = this.reserveBytes(1);
    this.view.setUint8(offset, value);
  }

  writeInt16(value: number): void {
    if ((value << 16) >> 16 !== value) throw createValueError(value, 'Int16');
    const offset = this.reserveBytes(2);
    this.view.setInt16(offset, value, true);
  }

  writeUInt16(value: number): void {
    if ((value & 0xffff) !== value) throw createValueError(value, 'UInt16');
    const offset = this.reserveBytes(2);
    this.view.setUint16(offset, value, true);
  }

  writeInt32(value: number): void {
    if ((value | 0) !== value) throw createValueError(value, 'Int32');
    const offset = this.reserveBytes(4);
    this.view.setInt32(offset, value, true);
  }

  writeUInt32(value: number): void {
    if (value >>> 0 !== value) throw createValueError(value, 'UInt32');
    const offset = this.reserveBytes(4);
    this.view.setUint32(offset, value, true);
  }

  writeInt64(value: bigint): void {
    if (BigInt.asIntN(64, value) !== value) throw createValueError(value, 'Int64');
    const offset = this.reserveBytes(8);
    this.view.setBigInt64(offset, value, true);
  }

  writeUInt64(value: bigint): void {
    if (BigInt.asUintN(64, value) !== value) throw createValueError(value, 'UInt64');
    const offset = this.reserveBytes(8);
    this.view.setBigUint64(offset, value, true);
  }

  /** Rounds to the nearest Float, but never from a finite value to an infinite one. */
  writeFloat(value: number): void {
    const isOverflow = Number.isFinite(value) && !Number.isFinite(Math.fround(value));
    if (typeof value !== 'number' || isOverflow) throw createValueError(value, 'Float');
    const offset = this.reserveBytes(4);
    this.view.setFloat32(offset, value, true);
  }

  writeDouble(value: number): void {
    if (typeof value !== 'number') throw createValueError(value, 'Double');
    const offset = this.reserveBytes(8);
    this.view.setFloat64(offset, value, true);
  }

  writeString(value: string | null): void {
    if (value === null) return this.writeInt32(NULL_LENGTH);
    if (typeof value !== 'string') throw createValueError(value, 'String');
    const lengthOffset = this.reserveBytes(4);
    const textOffset = this.reserveBytes(value.length * MAX_UTF8_BYTES_PER_CODE_UNIT);
    const { written } = utf8Encoder.encodeInto(value, this.bytes.subarray(textOffset));
    this.view.setInt32(lengthOffset, written, true);
    this.byteLength = textOffset + written;
  }

  writeByteString(value: Uint8Array | null): void {
    if (value === null) return this.writeInt32(NULL_LENGTH);
    if (!ArrayBuffer.isView(value)) throw createValueError(value, 'ByteString');
    this.writeInt32(value.length);
    this.writeBytes(value);
  }

  writeDateTime(timeMs: number): void {
    if (!Number.isInteger(timeMs) || timeMs < MIN_DATE_TIME_MS || timeMs > MAX_DATE_TIME_MS) {
      throw createValueError(timeMs, 'DateTime');
    }
    const ticks = BigInt(timeMs - MIN_DATE_TIME_MS) * BigInt(TICKS_PER_MS);
    this.writeInt64(timeMs === MAX_DATE_TIME_MS ? MAX_INT64 : ticks);
  }

  writeGuid(guid: string): void {
    if (!GUID_PATTERN.test(guid)) throw createValueError(guid, 'Guid');
    this.writeUInt32(parseInt(guid.slice(0, 8), 16));
    this.writeUInt16(parseInt(guid.slice(9, 13), 16));
    this.writeUInt16(parseInt(guid.slice(14, 18), 16));
    this.writeBytes(hex.decode(guid.slice(19, 23) + guid.slice(24)));
  }

  writeArray<Element>(elements: readonly Element[], encodeElement: Encoder<Element>): void {
    this.writeInt32(elements.length);
    for (const element of elements) encodeElement(this, element);
  }

  /** Returns the offset of the reserved bytes. May replace `bytes` and `view`, so call it first. */
  private reserveBytes(byteCount: number): number {
    const offset = this.byteLength;
    this.byteLength = offset + byteCount;
    if (this.byteLength > this.capacity) {
      const previousBytes = this.bytes;
      this.capacity = Math.max(this.capacity * 2, this.byteLength);
      this.bytes = new Uint8Array(this.capacity);
      this.bytes.set(previousBytes);
      this.view = new DataView(this.bytes.buffer);
    }
    return offset;
  }
}
