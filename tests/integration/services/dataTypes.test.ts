import { BuiltInType } from '@/opcua/builtInTypes';
import { DataTypeCatalog } from '@/opcua/dataTypes/DataTypeCatalog';
import { NodeIds } from '@/opcua/generated/NodeIds';

import { LineNodeIds, LineTypeIds, NamespaceUris } from '../../../dev/simulator/model/nodeIds';
import { setUpConnectedSimulator } from '../../support/setUpConnectedSimulator';
import { simplifyFieldTree } from '../../support/simplifyFieldTree';
import { readValue } from '../../support/testClient';

const { client } = setUpConnectedSimulator({ hasCompanionMachines: true });

async function readFieldTree(nodeId) {
  const catalog = new DataTypeCatalog(client);
  return simplifyFieldTree(await catalog.decodeValue(await readValue(client, nodeId)));
}

async function findNodeId(startingNodeId, namespaceUri, ...names) {
  const namespaceIndex = Object.values(NamespaceUris).indexOf(namespaceUri);
  const browseNames = names.map((name) => ({ namespaceIndex, name }));
  const [{ targetIds }] = await client.translateBrowsePaths([{ startingNodeId, browseNames }]);
  return targetIds[0];
}

it('resolves a vendor type to its built-in type', async () => {
  const info = await new DataTypeCatalog(client).resolveDataType(LineTypeIds.vendorString);

  expect(info).toMatchObject({ name: 'STRING', builtInType: BuiltInType.String, enumValues: null });
});

it('resolves an enumeration to Int32 and its names', async () => {
  const info = await new DataTypeCatalog(client).resolveDataType(LineTypeIds.fillMode);

  expect(info).toMatchObject({
    builtInType: BuiltInType.Int32,
    enumValues: ['Off', 'Automatic', 'Manual', 'Cleaning'].map((name, value) => ({ name, value })),
  });
});

it('decodes a structure with an enumeration, a nested structure and arrays', async () => {
  expect(await readFieldTree(LineNodeIds.activeRecipe)).toEqual({
    Name: 'Still 500',
    Mode: 'Automatic',
    Bottle: { Material: 'PET', Volume: 0.5 },
    Steps: [
      { FlowRate: 18.5, DurationMs: 1400 },
      { FlowRate: 6.25, DurationMs: 650 },
    ],
    EnabledNozzles: [1, 2, 3, 5, 6],
  });
});

it('decodes a structure with optional fields', async () => {
  expect(await readFieldTree(LineNodeIds.lastInspection)).toEqual({ Passed: true, Torque: 1.82 });
});

it('decodes a union', async () => {
  expect(await readFieldTree(LineNodeIds.rejectCause)).toEqual({ Text: 'Cap missing' });
});

it('decodes PackML counters, which embed EUInformation', async () => {
  const nodeId = await findNodeId(
    LineNodeIds.filler,
    NamespaceUris.packMl,
    'Admin',
    'ProdProcessedCount',
  );

  expect(await readFieldTree(nodeId)).toMatchObject([
    { ID: 1, Name: 'Bottles', Unit: { DisplayName: { text: 'pcs' } }, Count: expect.any(Number) },
  ]);
});

it('decodes the arguments of a method', async () => {
  const nodeId = await findNodeId(LineNodeIds.testNozzle, NamespaceUris.standard, 'InputArguments');

  expect(await readFieldTree(nodeId)).toMatchObject([
    { Name: 'Nozzle', DataType: 'i=5', ValueRank: -1 },
    { Name: 'Duration', DataType: 'i=10', ValueRank: -1 },
  ]);
});

it('decodes a structure of namespace 0 from the definition on the server', async () => {
  expect(await readFieldTree(NodeIds.Server_ServerStatus)).toMatchObject({
    State: 'Running',
    BuildInfo: { ProductName: expect.any(String) },
  });
});
