import { createOpcUaClient } from '@/opcua/createOpcUaClient';
import { StatusCodes } from '@/opcua/generated/StatusCodes';
import { TcpError, type TcpSocket } from '@/platform/tcp';

import { nodeCrypto } from '../../../dev/node/nodeCrypto';
import {
  connectClient,
  getConnectFailure,
  getFailureDetails,
  startScriptedServer,
} from '../../support/clientFixtures';
import { startLoopbackListener } from '../../support/loopbackListener';
import type { Exchange } from '../../support/scriptedServer/ServerScript';
import { createConnectOptions, SIGNED } from '../../support/testClient';

const NETWORK_INTERFACE = {
  name: 'eth0',
  type: 'ethernet' as const,
  addresses: [],
  isDefaultRoute: false,
};

function createClientWithTcpError(error: TcpError) {
  const tcp = { connect: jest.fn().mockRejectedValue(error) };
  return { tcp, client: createOpcUaClient({ tcp, crypto: nodeCrypto }) };
}

async function refuseSecuredChannel(refuse: (exchange: Exchange<'OpenSecureChannel'>) => void) {
  const server = await startScriptedServer(SIGNED);
  server.script.handlers.OpenSecureChannel = (exchange) =>
    exchange.channel === server.channels[0] ? exchange.sendResponse() : refuse(exchange);
  return getConnectFailure(server, SIGNED);
}

it.each([
  ['hostNotFound', 'network', 'hostNotFound'],
  ['unreachable', 'network', 'hostUnreachable'],
  ['refused', 'tcp', 'portRefused'],
  ['timeout', 'tcp', 'timeout'],
  ['reset', 'tcp', 'connectionClosed'],
] as const)('reports TCP error %s at stage %s as %s', async (tcpReason, stage, reason) => {
  const { client } = createClientWithTcpError(new TcpError(tcpReason, tcpReason));
  const options = createConnectOptions('plc.invalid');

  expect(await getFailureDetails(client.connect(options))).toMatchObject({ stage, reason });
  expect(await getFailureDetails(client.getEndpoints(options))).toMatchObject({ stage, reason });
});

it('opens the socket on the given interface with a timeout of 10 s', async () => {
  const { client, tcp } = createClientWithTcpError(new TcpError('timeout', 'timeout'));
  const networkInterface = NETWORK_INTERFACE;

  await getFailureDetails(
    client.connect(createConnectOptions('plc.invalid', { networkInterface })),
  );

  expect(tcp.connect.mock.calls[0][0]).toMatchObject({
    host: 'plc.invalid',
    port: 4840,
    networkInterface,
    timeoutMs: 10_000,
  });
});

it('fails 10 s after the start when a host accepts the socket late and stays silent', async () => {
  jest.useFakeTimers();
  const socket = {
    localAddress: null,
    peerCertificateDer: null,
    write() {},
    close() {},
    abort() {},
  };
  const tcp = {
    connect: () => new Promise<TcpSocket>((resolve) => setTimeout(resolve, 7_000, socket)),
  };
  const client = createOpcUaClient({ tcp, crypto: nodeCrypto });
  const onFailure = jest.fn();
  client.connect(createConnectOptions('plc.invalid')).catch(onFailure);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(onFailure.mock.calls).toMatchObject([[{ details: { reason: 'timeout' } }]]);
});

it('reports a port that speaks another protocol', async () => {
  const listener = await startLoopbackListener((socket) =>
    socket.once('data', () => socket.write('HTTP/1.1 400 Bad Request\r\n\r\n')),
  );

  const failure = await getConnectFailure({ endpointUrl: `127.0.0.1:${listener.port}` });
  await listener.stop();

  expect(failure).toMatchObject({ stage: 'endpoint', reason: 'protocolViolation' });
});

it.each([
  ['BadSecurityChecksFailed', 'clientCertificateRejected'],
  ['BadCertificateUntrusted', 'clientCertificateRejected'],
  ['BadCertificateUseNotAllowed', 'clientCertificateRejected'],
  ['BadCertificateTimeInvalid', 'certificateTimeInvalid'],
  ['BadTcpServerTooBusy', 'tooManySessions'],
  ['BadInternalError', 'serviceRefused'],
] as const)('reports a secured channel refused with %s as %s', async (statusName, reason) => {
  const statusCode = StatusCodes[statusName];

  const failure = await refuseSecuredChannel(({ channel }) => channel.sendError(statusCode));

  expect(failure).toMatchObject({ reason, statusCode });
});

it('reports a socket closed in answer to the client certificate as its rejection', async () => {
  const failure = await refuseSecuredChannel(({ channel }) => channel.socket.end());

  expect(failure).toMatchObject({
    stage: 'certificate',
    reason: 'clientCertificateRejected',
    statusCode: undefined,
  });
});

it.each([
  ['is missing', null],
  ['is not X.509', Uint8Array.of(0x30, 0x82, 0x00, 0x02, 0x05, 0x00)],
])('reports a secured endpoint whose certificate %s', async (_, serverCertificate) => {
  const server = await startScriptedServer({ ...SIGNED, endpoint: { serverCertificate } });

  expect(await getConnectFailure(server, SIGNED)).toMatchObject({
    stage: 'certificate',
    reason: 'serverCertificateInvalid',
  });
});

it('asks for trust also when the server has no certificate', async () => {
  const server = await startScriptedServer({ endpoint: { serverCertificate: null } });

  const failure = await getConnectFailure(server, { isServerTrusted: Boolean });

  expect(failure).toMatchObject({ reason: 'serverCertificateUntrusted', serverCertificate: null });
});

it('discovers with the entered URL and logs in with the advertised path', async () => {
  const endpoint = { endpointUrl: 'opc.tcp://plc.invalid:4840/UA/Server' };
  const server = await startScriptedServer({ endpoint });

  await connectClient({ endpointUrl: `${server.endpointUrl}/discovery` });

  expect({
    discoveryUrl: server.getExchanges('GetEndpoints')[0].request.endpointUrl,
    sessionUrl: server.getExchanges('CreateSession')[0].request.endpointUrl,
  }).toEqual({
    discoveryUrl: `${server.endpointUrl}/discovery`,
    sessionUrl: `${server.endpointUrl}/UA/Server`,
  });
});
