import { utf8Decoder } from './BinaryReader';
import { DecodingError } from './DecodingError';

// Two control characters, which NodeIds and names may not contain (OPC 10000-6 §5.1.12).
const UNIT_SEPARATOR = 0x1f;
const RECORD_SEPARATOR = 0x1e;
const TERMINATOR = String.fromCharCode(UNIT_SEPARATOR, RECORD_SEPARATOR);

/**
 * Decodes the identifiers and names of one message in one `TextDecoder` call, because a call costs
 * more than the bytes of a name. It moves them to the start of `message`, over bytes that the caller
 * has already read: a terminator is shorter than the length prefix of a String.
 */
export class StringBatch {
  private byteCount = 0;
  private stringCount = 0;

  constructor(private readonly message: Uint8Array) {}

  /** Add the Strings in the order of `message`. Overwrites bytes before `offset + byteCount`. */
  addString(offset: number, byteCount: number): void {
    const { message } = this;
    const terminatorOffset = this.byteCount + byteCount;
    message.copyWithin(this.byteCount, offset, offset + byteCount);
    message[terminatorOffset] = UNIT_SEPARATOR;
    message[terminatorOffset + 1] = RECORD_SEPARATOR;
    this.byteCount = terminatorOffset + 2;
    this.stringCount++;
  }

  /** The caller must have read at least two bytes since the previous String. */
  addEmptyString(): void {
    this.addString(0, 0);
  }

  /** Returns the Strings in order. Throws a `DecodingError` if one contains the terminator. */
  decodeStrings(): string[] {
    const strings = utf8Decoder.decode(this.message.subarray(0, this.byteCount)).split(TERMINATOR);
    strings.pop();
    if (strings.length !== this.stringCount) {
      throw new DecodingError(
        `decoded ${strings.length} Strings for stringCount ${this.stringCount}: one contains U+001F U+001E`,
      );
    }
    return strings;
  }
}
