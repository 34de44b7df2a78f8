import fc from 'fast-check';

import { createBrowseCodec } from './createBrowseCodec';
import { BinaryReader } from '../encoding/BinaryReader';
import { BinaryWriter } from '../encoding/BinaryWriter';
import { encodeNodeId } from '../encoding/nodeIdCodec';
import { BrowseService } from '../generated/services';

const STRING_FORMAT = 3;
const HAS_TEXT = 2;

/** Null, valid UTF-8 and invalid UTF-8, with either half of the terminator of a `StringBatch`. */
const stringBytesArbitrary = fc
  .option(
    fc.oneof(
      fc.string({ unit: 'binary' }).map((text) => new TextEncoder().encode(text)),
      fc.uint8Array(),
      fc.array(fc.constantFrom(0x1e, 0x1f, 0xc3, 0xa4)).map((bytes) => Uint8Array.from(bytes)),
    ),
  )
  .filter((bytes) => !bytes || !Buffer.from(bytes).includes('\x1f\x1e'));

const pageArbitrary = fc.record({
  continuationPoint: fc.option(fc.uint8Array()),
  references: fc.array(
    fc.record({
      identifier: fc.oneof(fc.nat(300), stringBytesArbitrary),
      name: stringBytesArbitrary,
      displayName: fc.option(stringBytesArbitrary, { nil: 'name', freq: 2 }),
    }),
  ),
});

function encodeReference(writer, { identifier, name, displayName }) {
  encodeNodeId(writer, 'i=47');
  writer.writeBoolean(true);
  if (typeof identifier === 'number') {
    encodeNodeId(writer, `i=${identifier}`);
  } else {
    writer.writeByte(STRING_FORMAT);
    writer.writeUInt16(2);
    writer.writeByteString(identifier);
  }
  writer.writeUInt16(2);
  writer.writeByteString(name);
  writer.writeByte(HAS_TEXT);
  writer.writeByteString(displayName === 'name' ? name : displayName);
  writer.writeInt32(2);
  encodeNodeId(writer, 'i=63');
}

function encodeResponse(pages) {
  const writer = new BinaryWriter();
  writer.writeArray(pages, (_, { continuationPoint, references }) => {
    writer.writeUInt32(0);
    writer.writeByteString(continuationPoint);
    writer.writeArray(references, encodeReference);
  });
  writer.writeInt32(0); // diagnosticInfos
  return writer.toBytes();
}

function getComparedFields({ continuationPoint, references }) {
  return {
    continuationPoint,
    references: references.map(({ nodeId, browseName, displayName }) => ({
      nodeId,
      browseName,
      displayName:
        typeof displayName === 'string' ? displayName : displayName.text || browseName.name,
    })),
  };
}

it('decodes the NodeIds, names and continuation points that the generated codec decodes', () => {
  const codec = createBrowseCodec(BrowseService, []);

  fc.assert(
    fc.property(fc.array(pageArbitrary), (pages) => {
      const expected = BrowseService.decodeResponse(new BinaryReader(encodeResponse(pages)));

      const { results } = codec.decodeResponse(new BinaryReader(encodeResponse(pages)));

      expect(results.map(getComparedFields)).toEqual(expected.results.map(getComparedFields));
    }),
    { numRuns: 500 },
  );
});
