import { DataTypeCatalog } from './DataTypeCatalog';
import { generateMutations } from '../../../tests/support/mutateBytes';
import { parseHex } from '../../../tests/support/parseHex';
import { defineStructure, ScriptedTypeServer } from '../../../tests/support/ScriptedTypeServer';
import { simplifyFieldTree } from '../../../tests/support/simplifyFieldTree';
import { BuiltInType } from '../builtInTypes';
import { StructureType } from '../generated/enumerations';
import { NodeIds } from '../generated/NodeIds';

const BYTE = 'i=3';
const ROOT_ENCODING_ID = 'i=200';
const POINT_ENCODING_ID = 'i=201';
const WRAPPED_POINT_HEX =
  /* typeId */ '00c9' + /* binary */ '01' + /* length */ '01000000' + /* X */ '07';
const POINT = defineStructure({ X: BYTE });
const OPTIONAL_FIELDS = defineStructure(
  { A: { dataType: BYTE, isOptional: true }, B: BYTE, C: { dataType: BYTE, isOptional: true } },
  { structureType: StructureType.StructureWithOptionalFields },
);
const UNION = defineStructure({ A: BYTE, B: BYTE }, { structureType: StructureType.Union });

function createServer(rootType, otherNodes = {}) {
  return new ScriptedTypeServer({
    's=Root': rootType,
    [ROOT_ENCODING_ID]: { encodedTypeId: 's=Root' },
    's=Point': POINT,
    [POINT_ENCODING_ID]: { encodedTypeId: 's=Point' },
    's=Shape': { ...defineStructure({}), isAbstract: true },
    ...otherNodes,
  });
}

function createRoot(bodyHex) {
  return { typeId: ROOT_ENCODING_ID, body: parseHex(bodyHex) };
}

function createVariant(value) {
  return { builtInType: BuiltInType.ExtensionObject, value };
}

function decodeRoot(server, bodyHex, declaredDataTypeId) {
  return new DataTypeCatalog(server).decodeValue(
    createVariant(createRoot(bodyHex)),
    declaredDataTypeId,
  );
}

it.each([
  [
    'an embedded structure',
    defineStructure({ A: 's=Point', B: BYTE }),
    '07 08',
    { A: { X: 7 }, B: 8 },
  ],
  [
    'an array',
    defineStructure({ A: { dataType: 's=Point', valueRank: 1 } }),
    '02000000 07 08',
    { A: [{ X: 7 }, { X: 8 }] },
  ],
  ['the optional fields in the mask', OPTIONAL_FIELDS, '02000000 07 08', { B: 7, C: 8 }],
  ['the selected field of a union', UNION, '02000000 07', { B: 7 }],
  ['a union without a field', UNION, '00000000', {}],
  ['a Variant field', defineStructure({ A: NodeIds.Number }), '03 07', { A: 7 }],
  [
    'an ExtensionObject field',
    defineStructure({ A: NodeIds.Structure }),
    WRAPPED_POINT_HEX,
    { A: { X: 7 } },
  ],
  [
    'a null ExtensionObject field',
    defineStructure({ A: NodeIds.Structure }),
    '0000 00',
    { A: null },
  ],
  [
    'a field of an abstract type',
    defineStructure({ A: 's=Shape' }),
    WRAPPED_POINT_HEX,
    { A: { X: 7 } },
  ],
  [
    'a field that allows subtypes',
    defineStructure(
      { A: { dataType: 's=Point', isOptional: true } },
      { structureType: StructureType.StructureWithSubtypedValues },
    ),
    WRAPPED_POINT_HEX,
    { A: { X: 7 } },
  ],
  [
    'a standard structure that the server does not define',
    defineStructure({ A: NodeIds.Range }),
    '0000000000000000 000000000000f03f',
    { A: { Low: 0, High: 1 } },
  ],
])('decodes %s', async (_description, rootType, bodyHex, expectedTree) => {
  expect(simplifyFieldTree(await decodeRoot(createServer(rootType), bodyHex))).toEqual(
    expectedTree,
  );
});

it('decodes a matrix field with its dimensions', async () => {
  const server = createServer(defineStructure({ A: { dataType: BYTE, valueRank: 2 } }));

  const { fields } = await decodeRoot(
    server,
    /* rank */ '02000000' + /* 1 x 2 */ '01000000 02000000' + '07 08',
  );

  expect(fields[0].node).toMatchObject({
    arrayDimensions: [1, 2],
    elements: [{ value: 7 }, { value: 8 }],
  });
});

describe('the type of a value', () => {
  const withoutHasEncoding = { [ROOT_ENCODING_ID]: {}, [POINT_ENCODING_ID]: {} };

  it('comes from HasEncoding even when another type claims the DefaultEncodingId', async () => {
    const server = createServer(POINT, {
      's=Other': defineStructure({ Y: BYTE }, { defaultEncodingId: ROOT_ENCODING_ID }),
    });

    expect((await decodeRoot(server, '07', 's=Other')).typeName).toBe('Root');
  });

  it('comes from DefaultEncodingId when the server omits HasEncoding', async () => {
    const rootType = defineStructure({ X: BYTE }, { defaultEncodingId: ROOT_ENCODING_ID });
    const catalog = new DataTypeCatalog(createServer(rootType, withoutHasEncoding));
    await catalog.resolveDataType('s=Root');

    expect(simplifyFieldTree(await catalog.decodeValue(createVariant(createRoot('07'))))).toEqual({
      X: 7,
    });
  });

  it('is the declared type when DefaultEncodingId is invalid as well', async () => {
    const node = await decodeRoot(createServer(POINT, withoutHasEncoding), '07', 's=Root');

    expect(simplifyFieldTree(node)).toEqual({ X: 7 });
  });
});

describe('a value that cannot be decoded', () => {
  it('keeps its type name and bytes on a server without DataTypeDefinition', async () => {
    expect(await decodeRoot(createServer({ supertypeId: NodeIds.Structure }), '07')).toEqual({
      kind: 'undecoded',
      typeName: 'Root',
      body: Uint8Array.of(7),
      reason: 'definitionMissing',
    });
  });

  it.each([
    ['a field of an unknown type', defineStructure({ A: 's=Missing' }), '07', 'definitionMissing'],
    ['too few bytes', POINT, '', 'bodyMismatch'],
    ['too many bytes', POINT, '07 08', 'bodyMismatch'],
    ['an undefined bit in its mask', OPTIONAL_FIELDS, '04000000 07', 'bodyMismatch'],
    ['an undefined union field', UNION, '03000000', 'bodyMismatch'],
    ['a type that contains itself', defineStructure({ A: 's=Root' }), '07', 'bodyMismatch'],
  ])('states the reason for %s', async (_description, rootType, bodyHex, reason) => {
    expect(await decodeRoot(createServer(rootType), bodyHex)).toMatchObject({
      kind: 'undecoded',
      reason,
    });
  });

  it('is refused when its definition multiplies empty structures', async () => {
    const levels = Array.from({ length: 30 }, (_, level) => {
      const childId = `s=Level${level + 1}`;
      return [`s=Level${level}`, defineStructure(level < 29 ? { A: childId, B: childId } : {})];
    });
    const server = createServer(defineStructure({ A: 's=Level0' }), Object.fromEntries(levels));

    expect((await decodeRoot(server, '')).kind).toBe('undecoded');
  });

  it('does not affect the other elements of its array', async () => {
    const catalog = new DataTypeCatalog(createServer(POINT));

    const node = await catalog.decodeValue(createVariant(['07', '', '08'].map(createRoot)));

    expect(simplifyFieldTree(node)).toEqual([{ X: 7 }, 'bodyMismatch', { X: 8 }]);
  });

  it('causes no further requests when it is decoded again', async () => {
    const server = createServer(POINT);
    const catalog = new DataTypeCatalog(server);
    const variant = createVariant(['07', ''].map(createRoot));
    await catalog.decodeValue(variant);
    server.requestCount = 0;

    await catalog.decodeValue(variant);

    expect(server.requestCount).toBe(0);
  });
});

it('reads a definition again after a download to the PLC has changed it', async () => {
  const server = createServer(POINT);
  const catalog = new DataTypeCatalog(server);
  await catalog.decodeValue(createVariant(createRoot('07')));

  server.nodes['s=Root'] = defineStructure({ X: BYTE, Y: BYTE });
  const node = await catalog.decodeValue(createVariant(createRoot('07 08')));

  expect(simplifyFieldTree(node)).toEqual({ X: 7, Y: 8 });
});

it('decodes a mutated body or leaves it undecoded', async () => {
  const fields = {
    A: { dataType: 's=Point', valueRank: 2 },
    B: NodeIds.BaseDataType,
    C: 's=Choice',
  };
  const catalog = new DataTypeCatalog(createServer(defineStructure(fields), { 's=Choice': UNION }));
  const sample = parseHex(
    /* A */ '02000000 01000000 01000000 07',
    /* B */ '16',
    WRAPPED_POINT_HEX,
    /* C */ '01000000 07',
  );
  const kinds = new Set();

  for (const { bytes } of generateMutations([sample], 2_000, 4840)) {
    kinds.add(
      (await catalog.decodeValue(createVariant({ typeId: ROOT_ENCODING_ID, body: bytes }))).kind,
    );
  }

  expect(kinds).toEqual(new Set(['structure', 'undecoded']));
});
