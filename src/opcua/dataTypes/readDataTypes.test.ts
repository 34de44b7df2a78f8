import { DataTypeCatalog } from './DataTypeCatalog';
import { parseHex } from '../../../tests/support/parseHex';
import { ScriptedTypeServer } from '../../../tests/support/ScriptedTypeServer';
import { BuiltInType } from '../builtInTypes';
import { NodeIds } from '../generated/NodeIds';

const FAULT_ENUM_VALUE_HEX = [
  /* value */ '0a00000000000000',
  /* displayName */ '02 05000000 4661756c74',
  /* description */ '00',
];

function resolveDataType(nodes, dataTypeId) {
  return new DataTypeCatalog(new ScriptedTypeServer(nodes)).resolveDataType(dataTypeId);
}

it.each([
  ['i=11', 'Double', 'Double'],
  ['i=22', 'Structure', 'ExtensionObject'],
  ['i=24', 'BaseDataType', 'Variant'],
  ['i=26', 'Number', 'Variant'],
  ['i=290', 'Duration', 'Double'],
  ['i=887', 'EUInformation', 'ExtensionObject'],
])('resolves %s as %s without a request', async (dataTypeId, name, typeName) => {
  const server = new ScriptedTypeServer({});

  const info = await new DataTypeCatalog(server).resolveDataType(dataTypeId);

  expect(info).toEqual({ dataTypeId, name, builtInType: BuiltInType[typeName], enumValues: null });
  expect(server.requestCount).toBe(0);
});

it('follows HasSubtype through several vendor types to the built-in type', async () => {
  const nodes = { 's=S5TIME': { supertypeId: 's=WORD' }, 's=WORD': { supertypeId: 'i=5' } };

  expect(await resolveDataType(nodes, 's=S5TIME')).toMatchObject({
    name: 'S5TIME',
    builtInType: BuiltInType.UInt16,
  });
});

it.each([
  ['that the server does not have', {}],
  ['in a cyclic hierarchy', { 's=A': { supertypeId: 's=B' }, 's=B': { supertypeId: 's=A' } }],
])('guesses no built-in type for a type %s', async (_description, nodes) => {
  expect((await resolveDataType(nodes, 's=A')).builtInType).toBeNull();
});

describe('the names of an enumeration', () => {
  const definition = {
    builtInType: BuiltInType.ExtensionObject,
    value: {
      typeId: NodeIds.EnumDefinition_Encoding_DefaultBinary,
      body: parseHex(/* length */ '01000000', ...FAULT_ENUM_VALUE_HEX, /* name */ 'ffffffff'),
    },
  };

  async function getNamesFromProperty(propertyId, builtInType, value) {
    const nodes = {
      's=Mode': { supertypeId: NodeIds.Enumeration, propertyId },
      [propertyId]: { value: { builtInType, value } },
    };
    return (await resolveDataType(nodes, 's=Mode')).enumValues;
  }

  it('come from its EnumDefinition', async () => {
    const nodes = { 's=Mode': { supertypeId: NodeIds.Enumeration, definition } };

    expect(await resolveDataType(nodes, 's=Mode')).toMatchObject({
      builtInType: BuiltInType.Int32,
      enumValues: [{ value: 10, name: 'Fault' }],
    });
  });

  it('come from EnumStrings, without its gaps', async () => {
    const texts = ['Off', null, 'On'].map((text) => ({ locale: null, text }));

    expect(await getNamesFromProperty('s=EnumStrings', BuiltInType.LocalizedText, texts)).toEqual([
      { value: 0, name: 'Off' },
      { value: 2, name: 'On' },
    ]);
  });

  it('come from EnumValues', async () => {
    const entry = {
      typeId: NodeIds.EnumValueType_Encoding_DefaultBinary,
      body: parseHex(...FAULT_ENUM_VALUE_HEX),
    };

    expect(
      await getNamesFromProperty('s=EnumValues', BuiltInType.ExtensionObject, [entry]),
    ).toEqual([{ value: 10, name: 'Fault' }]);
  });

  it('do not come from the definition of an option set, which names bits', async () => {
    const nodes = { 's=Flags': { supertypeId: 'i=5', definition } };

    expect((await resolveDataType(nodes, 's=Flags')).enumValues).toBeNull();
  });
});

describe('with 500 vendor types', () => {
  const dataTypeIds = Array.from({ length: 500 }, (_, index) => `s=Type${index}`);
  let server;
  let catalog;

  beforeEach(() => {
    server = new ScriptedTypeServer(
      Object.fromEntries(dataTypeIds.map((id) => [id, { supertypeId: 'i=12' }])),
    );
    catalog = new DataTypeCatalog(server);
  });

  it('resolves all in two requests', async () => {
    const infos = await catalog.resolveDataTypes(dataTypeIds);

    expect(infos.map(({ dataTypeId }) => dataTypeId)).toEqual(dataTypeIds);
    expect(server.requestCount).toBe(2);
  });

  it('requests a type once for concurrent and later callers', async () => {
    await Promise.all([catalog.resolveDataTypes(dataTypeIds), catalog.resolveDataType('s=Type1')]);
    await catalog.resolveDataType('s=Type2');

    expect(server.requestCount).toBe(2);
  });

  it('does not cache a failed request', async () => {
    jest.spyOn(server, 'read').mockRejectedValueOnce(new Error('timeout'));
    await expect(catalog.resolveDataType('s=Type1')).rejects.toThrow('timeout');

    expect((await catalog.resolveDataType('s=Type1')).builtInType).toBe(BuiltInType.String);
  });
});
