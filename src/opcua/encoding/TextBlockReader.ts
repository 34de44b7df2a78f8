import { BinaryReader } from './BinaryReader';

const READ_AHEAD_BYTE_COUNT = 2_048;
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/**
 * A reader for a message that consists mostly of short Strings. A `TextDecoder` call costs more
 * than the bytes that it decodes, so this reader decodes a block at a time and returns slices of it.
 * Byte offsets index only ASCII text, so from the first other block on it decodes each String.
 */
export class TextBlockReader extends BinaryReader {
  private blockOffset = 0;
  private blockText = '';
  private isAscii = true;

  protected override decodeText(offset: number, endOffset: number): string {
    if (this.isAscii && endOffset > this.blockOffset + this.blockText.length) {
      this.blockOffset = offset;
      this.blockText = super.decodeText(offset, endOffset + READ_AHEAD_BYTE_COUNT);
      this.isAscii = !NON_ASCII_PATTERN.test(this.blockText);
    }
    return this.isAscii
      ? this.blockText.slice(offset - this.blockOffset, endOffset - this.blockOffset)
      : super.decodeText(offset, endOffset);
  }
}
