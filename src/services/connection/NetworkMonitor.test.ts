import type { NetworkInterface } from '@/platform/network';

import { NetworkMonitor } from './NetworkMonitor';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { FAKE_ETHERNET_INTERFACE } from '../../../dev/fakes/FakeNetwork';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startMonitor() {
  const platform = createFakePlatform();
  const monitor = new NetworkMonitor({ platform });
  await monitor.start();
  const listInterfaces = jest.spyOn(platform.network, 'listInterfaces');
  return { platform, listInterfaces, getInterfaces: () => monitor.store.getState().interfaces };
}

it('finds an unreported change within 2 s', async () => {
  const { listInterfaces, getInterfaces } = await startMonitor();

  listInterfaces.mockResolvedValue([]);
  await jest.advanceTimersByTimeAsync(2_000);

  expect(getInterfaces()).toEqual([]);
});

it('keeps the same array while nothing changes', async () => {
  const { getInterfaces } = await startMonitor();
  const interfaces = getInterfaces();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(getInterfaces()).toBe(interfaces);
});

it('does not poll in the background', async () => {
  const { platform, listInterfaces } = await startMonitor();

  platform.appState.setForeground(false);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listInterfaces).not.toHaveBeenCalled();
});

it('keeps the list when a read fails', async () => {
  const { listInterfaces, getInterfaces } = await startMonitor();

  listInterfaces.mockRejectedValue(new Error('getifaddrs failed'));
  await jest.advanceTimersByTimeAsync(2_000);

  expect(getInterfaces()).toEqual([FAKE_ETHERNET_INTERFACE]);
});

it('ignores a read that finishes after a later one', async () => {
  const { listInterfaces, getInterfaces } = await startMonitor();
  const readSlowly = () =>
    new Promise<NetworkInterface[]>((resolve) => setTimeout(resolve, 3_000, []));

  listInterfaces.mockImplementationOnce(readSlowly);
  await jest.advanceTimersByTimeAsync(5_000);

  expect(getInterfaces()).toEqual([FAKE_ETHERNET_INTERFACE]);
});
