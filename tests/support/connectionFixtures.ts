import type { TrustedServer } from '@/models/records/certificates';
import type { Server } from '@/models/records/server';
import type { Settings } from '@/models/records/settings';
import type { NetworkInterface } from '@/platform/network';

import { readCertificateFixture } from './certificateFixtures';
import { createSeededPlatform } from './createSeededPlatform';
import { createTestServer, createTestTag, createTestTree } from './workspaceFixtures';
import { nodeCrypto } from '../../dev/node/nodeCrypto';
import { TEST_LOGIN } from '../../dev/simulator/logins';

/** On the same subnet as the fake Ethernet adapter and the test server. */
export const WIFI_INTERFACE: NetworkInterface = {
  name: 'wlan0',
  type: 'wifi',
  addresses: [{ address: '192.168.0.77', prefixLength: 24 }],
  isDefaultRoute: true,
};

export const CELLULAR_INTERFACE: NetworkInterface = {
  name: 'rmnet0',
  type: 'cellular',
  addresses: [{ address: '10.64.1.2', prefixLength: 30 }],
  isDefaultRoute: true,
};

export const USERNAME_LOGIN = {
  authType: 'username',
  username: TEST_LOGIN.username,
  passwordRef: 'password-1',
} as const;

export function createTestTrustedServer(overrides: Partial<TrustedServer> = {}): TrustedServer {
  return {
    endpointUrl: createTestServer().endpointUrl,
    applicationUri: 'urn:example:filler',
    thumbprintSha1: '3F9A11C47B02E8D56A4091BE2C77D0135F68A4E9',
    firstSeen: '2026-11-12T12:00:00.000Z',
    ...overrides,
  };
}

/**
 * Returns a phone that holds `server-1` with one table, and the password of `USERNAME_LOGIN`. It
 * generates keys from a fixture, because real generation does not finish under fake timers.
 */
export function createServerPlatform(
  server: Partial<Server> = {},
  settings: Partial<Settings> = {},
) {
  const privateKeyPem = new TextDecoder().decode(readCertificateFixture('client.key'));
  const platform = createSeededPlatform(
    [createTestTree({ servers: [createTestServer(server)], tags: [createTestTag()] })],
    settings,
    { crypto: { ...nodeCrypto, generatePrivateKeyPem: async () => privateKeyPem } },
  );
  if (server.passwordRef) platform.secrets.entries.set(server.passwordRef, TEST_LOGIN.password);
  return platform;
}
