import fc from 'fast-check';

import { BinaryReader } from './BinaryReader';
import { BinaryWriter } from './BinaryWriter';
import { TextBlockReader } from './TextBlockReader';

function encodeStrings(byteStrings) {
  const writer = new BinaryWriter();
  writer.writeArray(byteStrings, (_, bytes) => writer.writeByteString(bytes));
  return writer.toBytes();
}

function encodeTexts(texts) {
  return encodeStrings(texts.map((text) => new TextEncoder().encode(text)));
}

function readStrings(reader) {
  return reader.readArray(() => reader.readString());
}

function createNames(nameCount) {
  return Array.from({ length: nameCount }, (_, index) => `Tag${index}`);
}

it('reads Strings that span several blocks', () => {
  const names = createNames(1_000);

  expect(readStrings(new TextBlockReader(encodeTexts(names)))).toEqual(names);
});

it('reads the Strings around multi-byte characters', () => {
  const names = [...createNames(300), 'Füllstand', '温度', '🌡', ...createNames(300)];

  expect(readStrings(new TextBlockReader(encodeTexts(names)))).toEqual(names);
});

it('reads any bytes as BinaryReader does', () => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.uint8Array())), (byteStrings) => {
      const bytes = encodeStrings(byteStrings);

      expect(readStrings(new TextBlockReader(bytes))).toEqual(readStrings(new BinaryReader(bytes)));
    }),
  );
});
