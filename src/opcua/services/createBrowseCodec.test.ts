import { createBrowseCodec } from './createBrowseCodec';
import { parseHex } from '../../../tests/support/parseHex';
import { BinaryReader } from '../encoding/BinaryReader';
import { DecodingError } from '../encoding/DecodingError';
import { BrowseService } from '../generated/services';

const FIELDS = {
  resultCount: '01000000',
  statusCode: '00000000',
  continuationPoint: '01000000 07',
  referenceCount: '01000000',
  referenceTypeId: '00 2f',
  isForward: '01',
  nodeId: '01 02 0500',
  browseName: '0200 01000000 41',
  displayName: '02 01000000 42',
  nodeClass: '02000000',
  typeDefinition: '00 3f',
};

function decodePage(changedFields) {
  const codec = createBrowseCodec(BrowseService, ['http://opcfoundation.org/UA/', 'u']);
  const reader = new BinaryReader(parseHex(...Object.values({ ...FIELDS, ...changedFields })));
  return codec.decodeResponse(reader).results[0];
}

it('decodes a page of references', () => {
  expect(decodePage({})).toEqual({
    statusCode: 0,
    continuationPoint: Uint8Array.of(7),
    references: [
      {
        referenceTypeId: 'i=47',
        nodeId: 'ns=2;i=5',
        browseName: { namespaceIndex: 2, name: 'A' },
        displayName: 'B',
        nodeClass: 2,
        typeDefinitionId: 'i=63',
      },
    ],
  });
});

it.each([
  ['resolves a known namespace URI', { nodeId: '80 05 01000000 75' }, { nodeId: 'ns=1;i=5' }],
  ['keeps an unknown namespace URI', { nodeId: '80 05 01000000 76' }, { nodeId: 'nsu=v;i=5' }],
  ['keeps the id of a remote node', { nodeId: '40 05 01000000' }, { nodeId: 'svr=1;i=5' }],
  ['decodes a String NodeId', { nodeId: '03 0200 03000000 41c3a4' }, { nodeId: 'ns=2;s=Aä' }],
  [
    'resolves the namespace URI of a String NodeId',
    { nodeId: '83 0000 01000000 58 01000000 75' },
    { nodeId: 'ns=1;s=X' },
  ],
  ['replaces a missing display name', { displayName: '00' }, { displayName: 'A' }],
  [
    'skips the locale of a display name',
    { displayName: '03 02000000 656e 01000000 42' },
    { displayName: 'B' },
  ],
  [
    'skips a display name that repeats the browse name',
    { displayName: '02 01000000 41' },
    { displayName: 'A', nodeClass: 2 },
  ],
  ['omits a null type definition', { typeDefinition: '00 00' }, { typeDefinitionId: null }],
])('%s', (_behaviour, changedFields, expectedFields) => {
  expect(decodePage(changedFields).references).toMatchObject([expectedFields]);
});

it('refuses a name that would shift the names of later references', () => {
  expect(() => decodePage({ browseName: '0200 04000000 411f1e42' })).toThrow(DecodingError);
});
