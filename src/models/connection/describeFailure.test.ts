import { StatusCodes } from '@/opcua/generated/StatusCodes';
import type { NetworkInterface } from '@/platform/network';

import type { ConnectionFailure } from './ConnectionFailure';
import { describeFailure } from './describeFailure';
import { FAKE_ETHERNET_INTERFACE } from '../../../dev/fakes/FakeNetwork';
import { CELLULAR_INTERFACE } from '../../../tests/support/connectionFixtures';
import { createTestServer } from '../../../tests/support/workspaceFixtures';

const DAY_MS = 86_400_000;

function getDescription(
  changes: Partial<ConnectionFailure>,
  interfaces = [FAKE_ETHERNET_INTERFACE],
) {
  const failure: ConnectionFailure = {
    stage: 'tcp',
    reason: 'timeout',
    detail: '',
    timeMs: 0,
    ...changes,
  };
  return describeFailure({ failure, server: createTestServer(), interfaces });
}

function createAdapter(...addresses: string[]): NetworkInterface {
  return {
    ...FAKE_ETHERNET_INTERFACE,
    addresses: addresses.map((address) => ({ address, prefixLength: 24 })),
  };
}

it.each([
  ['in the subnet', createAdapter('192.168.0.50'), 'No answer from 192.168.0.1'],
  ['without an address', createAdapter(), 'The adapter has no address'],
  [
    'with self-assigned addresses',
    createAdapter('fe80::1', '169.254.3.4'),
    'The adapter has no address',
  ],
  ['in another subnet', createAdapter('192.168.1.50'), 'The adapter is on another subnet'],
])(
  'explains a TCP timeout with mobile data and an adapter %s',
  (_situation, adapter, expectedTitle) => {
    expect(getDescription({}, [CELLULAR_INTERFACE, adapter]).title).toBe(expectedTitle);
  },
);

it('suggests the adapter when the phone has only mobile data', () => {
  expect(getDescription({}, [CELLULAR_INTERFACE]).remedy).toContain('Plug the adapter');
});

it('does not blame the subnet for a timeout after the port opened', () => {
  expect(getDescription({ stage: 'login' }, [CELLULAR_INTERFACE]).title).toBe(
    'The server stopped answering',
  );
});

it("blames the PLC's clock for invalid dates when it is off", () => {
  const { remedy } = getDescription({
    reason: 'certificateTimeInvalid',
    clockOffsetMs: -3 * DAY_MS,
  });

  expect(remedy).toContain('3 days behind this phone');
});

it('blames the certificate for invalid dates when the clocks agree', () => {
  const { action } = getDescription({ reason: 'certificateTimeInvalid', clockOffsetMs: 300 });

  expect(action).toBe('openClientCertificate');
});

it.each([
  ['does not trust this app yet', undefined],
  ['does not trust this app yet', StatusCodes.BadSecurityChecksFailed],
  ['cannot accept this client certificate', StatusCodes.BadCertificateUseNotAllowed],
  ['does not know the certificate’s issuer', StatusCodes.BadCertificateRevocationUnknown],
])('says that the server %s for the status %s', (expectedText, statusCode) => {
  const { title } = getDescription({ reason: 'clientCertificateRejected', statusCode });

  expect(title).toContain(expectedText);
});
