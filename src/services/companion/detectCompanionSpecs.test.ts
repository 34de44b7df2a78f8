import { NodeIds } from '@/opcua/generated/NodeIds';
import { NodeClass } from '@/opcua/serviceTypes';

import { detectCompanionSpecs } from './detectCompanionSpecs';
import { FakeOpcUaServer } from '../../../dev/fakes/FakeOpcUaServer';
import { LineNodeIds, LineTypeIds } from '../../../dev/simulator/model/nodeIds';
import { countRequests, openFakeSession } from '../../../tests/support/fakeSession';

const MACHINES_FOLDER_ID = 'ns=6;i=1001';
const MACHINE_IDENTIFICATION_TYPE_ID = 'ns=6;i=1012';
const IDENTIFICATION_NAME = { namespaceIndex: 4, name: 'Identification' };

let server;
let session;

beforeEach(async () => {
  server = new FakeOpcUaServer();
  session = await openFakeSession(server);
});

function addObject(options = {}) {
  return server.addressSpace.addObject({
    parentId: LineNodeIds.line,
    browseName: 'Mixer',
    ...options,
  });
}

function addObjectType(nodeId, parentId, browseName = 'VendorType') {
  return server.addressSpace.addType(NodeClass.ObjectType, { nodeId, parentId, browseName }).nodeId;
}

async function detectSpecs(object) {
  return (await detectCompanionSpecs(session, [object])).get(object.nodeId);
}

it('detects a subtype of a vendor subtype', async () => {
  const typeDefinitionId = addObjectType('ns=3;i=9001', LineTypeIds.fillerType);

  expect(await detectSpecs(addObject({ typeDefinitionId }))).toEqual(['packml']);
});

it('ignores a type with the standard name and number in another namespace', async () => {
  const typeDefinitionId = addObjectType(
    'ns=3;i=6',
    NodeIds.BaseObjectType,
    'PackMLBaseObjectType',
  );

  expect(await detectSpecs(addObject({ typeDefinitionId }))).toBeUndefined();
});

it('detects an object in the Machines folder', async () => {
  const machine = addObject({ parentId: MACHINES_FOLDER_ID });

  expect(await detectSpecs(machine)).toEqual(['machinery']);
});

it('detects an object with a Machinery identification', async () => {
  const machine = addObject();
  addObject({
    parentId: machine.nodeId,
    browseName: IDENTIFICATION_NAME,
    typeDefinitionId: MACHINE_IDENTIFICATION_TYPE_ID,
  });

  expect(await detectSpecs(machine)).toEqual(['machinery']);
});

it('ignores a device whose identification has another type', async () => {
  const device = addObject();
  addObject({ parentId: device.nodeId, browseName: IDENTIFICATION_NAME });

  expect(await detectSpecs(device)).toBeUndefined();
});

it('ends in a cyclic type hierarchy', async () => {
  const typeDefinitionId = addObjectType('ns=3;i=9001', null);
  server.addressSpace.addReference(typeDefinitionId, NodeIds.HasSubtype, typeDefinitionId);

  expect(await detectSpecs(addObject({ typeDefinitionId }))).toBeUndefined();
});

it('needs three requests for 500 objects of a vendor subtype', async () => {
  const objects = Array.from({ length: 500 }, (_, index) =>
    addObject({ browseName: `Filler${index}`, typeDefinitionId: LineTypeIds.fillerType }),
  );

  expect((await detectCompanionSpecs(session, objects)).size).toBe(500);
  expect(countRequests(server)).toBe(3);
});

it('sends no request to a server without the namespaces', async () => {
  session.info.namespaceUris = session.info.namespaceUris.slice(0, 4);
  await detectSpecs(addObject({ typeDefinitionId: LineTypeIds.fillerType }));

  expect(countRequests(server)).toBe(0);
});
