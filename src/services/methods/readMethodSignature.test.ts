import { getCallRestriction } from '@/models/methods/methodSignature';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { locateNodeChoice } from '@/services/nodes/nodeChoices';

import { readMethodSignature } from './readMethodSignature';
import { FakeOpcUaServer } from '../../../dev/fakes/FakeOpcUaServer';
import { getLineNodeId, LineNodeIds } from '../../../dev/simulator/model/nodeIds';
import { openFakeSession } from '../../../tests/support/fakeSession';

const INPUT_ARGUMENTS_ID = getLineNodeId('Filler', 'TestNozzle', 'InputArguments');

async function readSignature(prepareServer = (_server: FakeOpcUaServer) => {}) {
  const server = new FakeOpcUaServer();
  const session = await openFakeSession(server);
  const method = await locateNodeChoice(session, LineNodeIds.testNozzle);
  prepareServer(server);
  return readMethodSignature(session, method);
}

it('reads the object and the arguments with their types', async () => {
  expect(await readSignature()).toMatchObject({
    objectId: LineNodeIds.filler,
    inputArguments: [
      { name: 'Nozzle', dataType: { name: 'UInt16' } },
      { name: 'Duration', dataType: { name: 'Float' }, description: 'Opening time in seconds' },
    ],
    outputArguments: [{ name: 'Volume' }, { name: 'Result' }],
  });
});

it('rejects when the properties cannot be browsed', async () => {
  const signature = readSignature((server) =>
    server.refuseNextRequest('browse', StatusCodes.BadUserAccessDenied),
  );

  await expect(signature).rejects.toThrow('BadUserAccessDenied');
});

it('rejects when InputArguments has a Bad status', async () => {
  const signature = readSignature((server) =>
    server.setValue(INPUT_ARGUMENTS_ID, null, StatusCodes.BadNotReadable),
  );

  await expect(signature).rejects.toThrow('BadNotReadable');
});

it('rejects when InputArguments holds another structure', async () => {
  const signature = readSignature((server) =>
    server.setValue(INPUT_ARGUMENTS_ID, [{ typeId: 'i=886', body: new Uint8Array(16) }]),
  );

  await expect(signature).rejects.toThrow('BadDecodingError');
});

it.each([
  [{ isExecutable: false }, 'The server does not allow this method at the moment.'],
  [{ isUserExecutable: false }, 'This user may not call this method.'],
])('restricts a method with %j', async (attributes, expectedText) => {
  expect(getCallRestriction({ ...(await readSignature()), ...attributes })).toBe(expectedText);
});

it('restricts a method with an array argument', async () => {
  const signature = await readSignature();
  const inputArguments = [{ ...signature.inputArguments[0], valueRank: 1 }];

  expect(getCallRestriction({ ...signature, inputArguments })).toMatch(/cannot enter/);
});
