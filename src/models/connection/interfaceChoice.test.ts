import type { NetworkInterface } from '@/platform/network';

import { selectInterface } from './interfaceChoice';
import { FAKE_ETHERNET_INTERFACE as ETHERNET } from '../../../dev/fakes/FakeNetwork';
import { CELLULAR_INTERFACE, WIFI_INTERFACE } from '../../../tests/support/connectionFixtures';

const HOST = '192.168.0.1';

function createEthernet(address: string, prefixLength: number): NetworkInterface {
  return { ...ETHERNET, addresses: [{ address, prefixLength }] };
}

it('prefers Ethernet when two subnets hold the host', () => {
  expect(selectInterface([WIFI_INTERFACE, ETHERNET], HOST)).toBe(ETHERNET);
});

it('prefers the subnet that holds the host to Ethernet and to the default route', () => {
  const wifi = { ...WIFI_INTERFACE, isDefaultRoute: false };

  expect(selectInterface([CELLULAR_INTERFACE, createEthernet('10.0.0.5', 24), wifi], HOST)).toBe(
    wifi,
  );
});

it.each(['172.16.0.1', 'filler.plant'])('uses the default route for %s', (host) => {
  expect(selectInterface([ETHERNET, WIFI_INTERFACE], host)).toBe(WIFI_INTERFACE);
});

it('uses Ethernet without a default route', () => {
  expect(selectInterface([{ ...WIFI_INTERFACE, isDefaultRoute: false }, ETHERNET], 'filler')).toBe(
    ETHERNET,
  );
});

it.each([
  ['fd00::50', 'fd00::1'],
  ['fe80::50%eth0', 'fe80::1'],
])('matches the IPv6 address %s with the host %s', (address, host) => {
  const ethernet = createEthernet(address, 64);

  expect(selectInterface([WIFI_INTERFACE, ethernet], host)).toBe(ethernet);
});

it('ignores a system interface that has no route', () => {
  expect(selectInterface([{ ...createEthernet('fe80::1', 64), type: 'other' }], HOST)).toBeNull();
});

it('selects nothing while the previous interface is down', () => {
  expect(selectInterface([WIFI_INTERFACE], HOST, ETHERNET)).toBeNull();
});

it('follows an adapter whose name changed when it was plugged in again', () => {
  const renamed = { ...ETHERNET, name: 'eth1' };

  expect(selectInterface([WIFI_INTERFACE, renamed], HOST, ETHERNET)).toBe(renamed);
});
