import { hasWriteAccess } from '@/models/nodes/variableDetails';
import { BuiltInType } from '@/opcua/builtInTypes';

import { readVariableDetails } from './readVariableDetails';
import { FakeOpcUaServer } from '../../../dev/fakes/FakeOpcUaServer';
import { LineNodeIds } from '../../../dev/simulator/model/nodeIds';
import { openFakeSession } from '../../../tests/support/fakeSession';

async function readDetails(nodeId, server = new FakeOpcUaServer()) {
  const [details] = await readVariableDetails(await openFakeSession(server), [nodeId]);
  return details;
}

it('reads the unit and the range of an analog item', async () => {
  expect(await readDetails(LineNodeIds.tankLevel)).toMatchObject({
    unit: '%',
    range: { low: 0, high: 100 },
  });
});

it('resolves a vendor type to its built-in type', async () => {
  const { dataType } = await readDetails(LineNodeIds.recipe);

  expect(dataType).toMatchObject({ name: 'STRING', builtInType: BuiltInType.String });
});

it('takes the state names of a multi-state variable from its EnumStrings', async () => {
  const server = new FakeOpcUaServer();
  const variable = server.addressSpace.getNode(LineNodeIds.bottlesFilled);
  const value = [{ locale: null, text: 'Off' }];
  server.addressSpace.addProperty(variable, 'EnumStrings', { typeName: 'LocalizedText', value });

  const { dataType } = await readDetails(variable.nodeId, server);

  expect(dataType.enumValues).toEqual([{ value: 0, name: 'Off' }]);
});

it('denies write access that AccessLevel grants and UserAccessLevel does not', async () => {
  expect(hasWriteAccess(await readDetails(LineNodeIds.torqueLimit))).toBe(false);
});

it('denies write access when the attributes cannot be read', async () => {
  expect(hasWriteAccess(await readDetails('ns=3;i=404'))).toBe(false);
});
