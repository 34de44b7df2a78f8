import { createNativeNetwork } from './createNativeNetwork';
import { Platform } from '../../../tests/support/native/reactNativeMock';

jest.mock('react-native', () =>
  jest.requireActual('../../../tests/support/native/reactNativeMock'),
);

const IPV4 = { address: '192.168.0.50', prefixLength: 24 };
const IPV6 = { address: 'fd00::50%eth0', prefixLength: 64 };
const LINK_LOCAL = { address: 'fe80::1%eth0', prefixLength: 64 };

function createNetwork(operatingSystem, systemInterface) {
  Platform.OS = operatingSystem;
  return createNativeNetwork({
    listInterfaces: async () => [{ addresses: [IPV4], isDefaultRoute: false, ...systemInterface }],
  });
}

it.each([
  ['ios', { name: 'en0' }, 'wifi'],
  ['ios', { name: 'en3' }, 'ethernet'],
  ['ios', { name: 'pdp_ip0', addresses: [IPV6], isDefaultRoute: true }, 'cellular'],
  ['ios', { name: 'utun4' }, 'other'],
  ['android', { name: 'usb0', transport: 'ethernet' }, 'ethernet'],
  ['android', { name: 'eth0', transport: null, addresses: [LINK_LOCAL] }, 'ethernet'],
  ['android', { name: 'eth1', transport: null }, 'other'],
])('on %s classifies %j as %s', async (operatingSystem, systemInterface, expectedType) => {
  const interfaces = await createNetwork(operatingSystem, systemInterface).listInterfaces();

  expect(interfaces).toMatchObject([{ type: expectedType }]);
});

it.each([
  ['ios', { name: 'awdl0', addresses: [LINK_LOCAL] }],
  ['ios', { name: 'ipsec0', addresses: [IPV6] }],
  ['android', { name: 'rmnet_data1', transport: 'cellular', addresses: [IPV6] }],
])('on %s omits the internal interface %j', async (operatingSystem, systemInterface) => {
  expect(await createNetwork(operatingSystem, systemInterface).listInterfaces()).toEqual([]);
});

it('removes IPv6 link-local addresses and zones', async () => {
  const network = createNetwork('ios', { name: 'en3', addresses: [LINK_LOCAL, IPV6, IPV4] });

  const [{ addresses }] = await network.listInterfaces();

  expect(addresses).toEqual([{ address: 'fd00::50', prefixLength: 64 }, IPV4]);
});

it('notifies a subscriber without sending a reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('mocked fetch'));

  await new Promise((resolve) => createNetwork('ios', { name: 'en0' }).subscribeToChanges(resolve));

  expect(fetchSpy).not.toHaveBeenCalled();
});
