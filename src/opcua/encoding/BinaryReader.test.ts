import { BinaryReader } from './BinaryReader';
import { BinaryWriter } from './BinaryWriter';
import { MAX_DATE_TIME_MS, MIN_DATE_TIME_MS } from './dateTime';
import { DecodingError } from './DecodingError';
import { parseHex } from '../../../tests/support/parseHex';

function createReader(...fields) {
  return new BinaryReader(parseHex(...fields));
}

it('reads only inside a view of a larger buffer', () => {
  const reader = new BinaryReader(parseHex('aa', '0102', 'bb').subarray(1, 3));

  expect(reader.readUInt16()).toBe(0x0201);
  expect(() => reader.readByte()).toThrow(DecodingError);
});

it('names the length, offset and remaining bytes when a String is truncated', () => {
  const reader = createReader(/* length */ 'ffffff7f', /* text */ '41');

  expect(() => reader.readString()).toThrow(
    'byteCount 2147483647 at offset 4 does not fit remainingByteCount 1',
  );
});

it('refuses to skip backwards', () => {
  expect(() => createReader('00').skipBytes(-1)).toThrow(DecodingError);
});

it('rejects an array length above the remaining bytes before it decodes an element', () => {
  const decodeElement = jest.fn();
  const reader = createReader(/* length */ 'ffffff7f', /* elements */ '010203');

  expect(() => reader.readArray(decodeElement)).toThrow(DecodingError);
  expect(decodeElement).not.toHaveBeenCalled();
});

it('reads a null array as an empty array', () => {
  expect(createReader('ffffffff').readArray(jest.fn())).toEqual([]);
});

it('reads any non-zero byte as true', () => {
  expect(createReader('ff').readBoolean()).toBe(true);
});

it('replaces a Latin-1 byte in a String instead of failing', () => {
  expect(createReader(/* length */ '03000000', /* Tür */ '54fc72').readString()).toBe('T\ufffdr');
});

it('keeps a byte-order mark at the start of a String', () => {
  expect(createReader(/* length */ '04000000', 'efbbbf 41').readString()).toBe('\ufeffA');
});

describe('skipRepeatedString', () => {
  function readFirstString(...texts) {
    const writer = new BinaryWriter();
    texts.forEach((text) => writer.writeString(text));
    const reader = new BinaryReader(writer.toBytes());
    reader.readString();
    return reader;
  }

  it.each(['', 'A', 'Tag1', 'Füllstand'])('skips a repetition of "%s"', (text) => {
    const reader = readFirstString(text, text);

    expect(reader.skipRepeatedString(4, reader.offset - 4)).toBe(true);
    expect(reader.remainingByteCount).toBe(0);
  });

  it.each(['x12345', '0x2345', '01x345', '01234x', '01234', '0123456', null])(
    'leaves %p unread after "012345"',
    (text) => {
      const reader = readFirstString('012345', text);

      expect(reader.skipRepeatedString(4, 6)).toBe(false);
      expect(reader.readString()).toBe(text);
    },
  );
});

it.each([
  ['the Unix epoch', '00803ed5deb19d01', 0],
  ['the last tick of a millisecond', '0fa73ed5deb19d01', 0],
  ['the first tick of the next millisecond', '10a73ed5deb19d01', 1],
  ['zero', '0000000000000000', MIN_DATE_TIME_MS],
  ['a negative value', 'ffffffffffffffff', MIN_DATE_TIME_MS],
  ['the largest Int64', 'ffffffffffffff7f', MAX_DATE_TIME_MS],
])('reads the DateTime of %s', (_description, ticks, expectedTimeMs) => {
  expect(createReader(ticks).readDateTime()).toBe(expectedTimeMs);
});
