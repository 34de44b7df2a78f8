import { BuiltInType } from '@/opcua/builtInTypes';

import { nodeTcp } from '../../../dev/node/nodeTcp';
import {
  connectClient,
  enableFakeTimeouts,
  startProxy,
  startScriptedServer,
} from '../../support/clientFixtures';

const WRITE_ITEM = { nodeId: 'ns=1;i=1', value: { builtInType: BuiltInType.Boolean, value: true } };

const connectTcp = jest.spyOn(nodeTcp, 'connect');

beforeEach(enableFakeTimeouts);

async function connectThroughProxy() {
  const proxy = await startProxy(await startScriptedServer());
  const { client } = await connectClient(proxy);
  const abortSocket = jest.spyOn(await connectTcp.mock.results.at(-1).value, 'abort');
  return { client, proxy, abortSocket };
}

it.each([
  ['a keep-alive timeout', () => {}],
  ['suspend', (client) => client.suspend()],
  ['disconnect', (client) => void client.disconnect()],
])('aborts the socket of an unanswered Write on %s', async (_cause, endConnection) => {
  const { client, proxy, abortSocket } = await connectThroughProxy();
  proxy.dropTraffic();
  client.write(WRITE_ITEM).catch(() => {});

  endConnection(client);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(abortSocket).toHaveBeenCalled();
});

it('does not abort the socket when every request is answered', async () => {
  const { client, abortSocket } = await connectThroughProxy();

  await client.disconnect();

  expect(abortSocket).not.toHaveBeenCalled();
});
