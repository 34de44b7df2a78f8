import { nativeTcp } from './nativeTcp';
import { FAKE_ETHERNET_INTERFACE as ETHERNET } from '../../../dev/fakes/FakeNetwork';
import {
  deviceEvents,
  NativeModules,
  Platform,
  sendDeviceEvent,
} from '../../../tests/support/native/reactNativeMock';
import { createTcpListener, createTcpOptions } from '../../../tests/support/socketFixtures';

jest.mock('react-native', () =>
  jest.requireActual('../../../tests/support/native/reactNativeMock'),
);

const ANDROID_PREFIX =
  'failed to connect to /192.168.0.10 (port 4840) from /:: (port 40000): connect failed:';

const nativeConnect = jest.spyOn(NativeModules.TcpSockets, 'connect');

/** Connects while the native module fails with `errorMessage`, and returns the rejection. */
function getConnectError(options, errorMessage = 'Connection refused') {
  nativeConnect.mockImplementation((id) => sendDeviceEvent('error', { id, error: errorMessage }));
  return nativeTcp.connect(createTcpOptions(options), createTcpListener()).catch((error) => error);
}

it.each([
  ['android', 'binds by interface name', ETHERNET, { interfaceName: 'eth0' }],
  ['android', 'leaves a VPN to the system', { ...ETHERNET, type: 'other' }, {}],
  ['ios', 'binds by local address', ETHERNET, { localAddress: '192.168.0.50' }],
  [
    'ios',
    'leaves an IPv6-only default route to the system',
    { ...ETHERNET, addresses: [{ address: 'fd00::50', prefixLength: 64 }], isDefaultRoute: true },
    {},
  ],
])('on %s %s', async (operatingSystem, _title, networkInterface, expectedOptions) => {
  Platform.OS = operatingSystem;

  await getConnectError({ networkInterface });

  expect(nativeConnect.mock.lastCall[3]).toEqual({
    host: '127.0.0.1',
    port: 4840,
    ...expectedOptions,
  });
});

it('does not fall back to the default route on iOS when the adapter has no address', async () => {
  Platform.OS = 'ios';

  const error = await getConnectError({ networkInterface: { ...ETHERNET, addresses: [] } });

  expect(error.reason).toBe('unreachable');
});

it('removes its event listeners after an error that no close event follows', async () => {
  await getConnectError({ tlsMode: 'verified' }, 'Interface eth0 unreachable');

  expect(deviceEvents.eventNames()).toEqual([]);
});

it.each([
  [`${ANDROID_PREFIX} EHOSTUNREACH (No route to host)`, 'unreachable'],
  [`${ANDROID_PREFIX} ENETUNREACH (Network is unreachable)`, 'unreachable'],
  [`${ANDROID_PREFIX} ETIMEDOUT (Connection timed out)`, 'timeout'],
  ['Unable to resolve host "plc.example": No address associated with hostname', 'hostNotFound'],
  ['Interface eth0 unreachable', 'unreachable'],
  ['Software caused connection abort', 'reset'],
  ['Certificate does not match host broker.example', 'tlsVerificationFailed'],
  ['Host is down', 'unreachable'],
  ['Operation timed out', 'timeout'],
  ['nodename nor servname provided, or not known', 'hostNotFound'],
  ['Socket is not connected', 'reset'],
  ['(kCFStreamErrorDomainSSL-Fehler -9843.)', 'tlsVerificationFailed'],
  ['(kCFStreamErrorDomainSSL error -9806.)', 'unknown'],
])('classifies "%s" as %s', async (errorMessage, expectedReason) => {
  const error = await getConnectError({}, errorMessage);

  expect(error.reason).toBe(expectedReason);
});
