import { UserTokenType } from '@/opcua/generated/enumerations';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import {
  connectClient,
  enableFakeTimeouts,
  getConnectFailure,
  getFailureDetails,
  startScriptedServer,
} from '../../support/clientFixtures';
import type { Exchange, ServerScript } from '../../support/scriptedServer/ServerScript';
import { SIGNED } from '../../support/testClient';
import { waitUntil } from '../../support/waitUntil';

const LOGIN = {
  ...SIGNED,
  userIdentity: { authType: 'username', username: 'operator', password: 'password' },
} as const;

beforeEach(enableFakeTimeouts);

function startServer(handlers: ServerScript['handlers'] = {}) {
  const userTokenPolicies = [
    { policyId: 'username', tokenType: UserTokenType.UserName, securityPolicyUri: null },
  ];
  return startScriptedServer({ ...SIGNED, userTokenPolicies, handlers });
}

function createFaultHandler(statusCode: number) {
  return ({ sendFault }: Exchange) => sendFault(statusCode);
}

function closeSocket({ channel }: Exchange) {
  channel.socket.end();
}

describe.each<[string, string, (exchange: Exchange) => void]>([
  ['BadUserAccessDenied', 'userRejected', createFaultHandler(StatusCodes.BadUserAccessDenied)],
  [
    'BadIdentityTokenRejected',
    'userRejected',
    createFaultHandler(StatusCodes.BadIdentityTokenRejected),
  ],
  [
    'a fault and an Error message in one TCP segment',
    'userRejected',
    ({ channel, sendFault }) => {
      channel.socket.cork();
      sendFault(StatusCodes.BadUserAccessDenied);
      channel.sendError(StatusCodes.BadSecureChannelClosed);
    },
  ],
  [
    'an Error message',
    'passwordUnconfirmed',
    ({ channel }) => channel.sendError(StatusCodes.BadSecureChannelClosed),
  ],
  ['a closed socket', 'passwordUnconfirmed', closeSocket],
])('a password that is answered with %s', (_, reason, refusePassword) => {
  it(`is reported as ${reason}`, async () => {
    const server = await startServer({ ActivateSession: refusePassword });

    expect(await getConnectFailure(server, LOGIN)).toMatchObject({ stage: 'login', reason });
  });

  it('during a reactivation is not sent again in a new session', async () => {
    const server = await startServer();
    const { connect } = await connectClient(server, LOGIN);
    server.script.handlers.ActivateSession = jest.fn(refusePassword);

    expect(await getFailureDetails(connect())).toMatchObject({ reason });
    expect(server.script.handlers.ActivateSession).toHaveBeenCalledTimes(1);
  });
});

it('reports a password as unconfirmed after a status that names no credential', async () => {
  const server = await startServer({ ActivateSession: createFaultHandler(StatusCodes.BadLocked) });

  expect(await getConnectFailure(server, LOGIN)).toMatchObject({
    reason: 'passwordUnconfirmed',
    statusCode: StatusCodes.BadLocked,
  });
});

it('reports a password as unconfirmed when ActivateSession times out', async () => {
  const server = await startServer({ ActivateSession: () => {} });
  const failure = getConnectFailure(server, LOGIN);
  await waitUntil(() => server.getExchanges('ActivateSession').length === 1);

  jest.advanceTimersByTime(10_000);

  expect(await failure).toMatchObject({ reason: 'passwordUnconfirmed' });
});

describe.each(['CreateSession', 'Read'])('the password is not the cause when %s', (serviceName) => {
  it('is refused', async () => {
    const server = await startServer({
      [serviceName]: createFaultHandler(StatusCodes.BadServerHalted),
    });

    expect(await getConnectFailure(server, LOGIN)).toMatchObject({ reason: 'serviceRefused' });
  });

  it('is answered with a closed socket', async () => {
    const server = await startServer({ [serviceName]: closeSocket });

    expect(await getConnectFailure(server, LOGIN)).toMatchObject({ reason: 'connectionClosed' });
  });
});
