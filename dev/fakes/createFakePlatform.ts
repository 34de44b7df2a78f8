import { createElement, type ReactElement } from 'react';

import type { DateTimeInputProps } from '@/platform/device';
import type { Platform } from '@/platform/Platform';
import { TcpError } from '@/platform/tcp';
import { UdpError } from '@/platform/udp';

import { FakeAppState } from './FakeAppState';
import { FakeDevice } from './FakeDevice';
import { FakeFiles } from './FakeFiles';
import { FakeNetwork } from './FakeNetwork';
import { FakeSecretStore, FakeStorage } from './FakeStorage';
import { nodeCrypto } from '../node/nodeCrypto';

export interface FakePlatform extends Platform {
  network: FakeNetwork;
  storage: FakeStorage;
  secrets: FakeSecretStore;
  files: FakeFiles;
  appState: FakeAppState;
  device: FakeDevice;
}

/**
 * An in-memory phone. Starting the app again with the same platform simulates a restart. It opens
 * no sockets unless `overrides` supplies `nodeTcp` or `nodeUdp`.
 */
export function createFakePlatform(overrides: Partial<FakePlatform> = {}): FakePlatform {
  return {
    tcp: { connect: () => Promise.reject(new TcpError('unreachable', 'tcp is not overridden')) },
    udp: { open: () => Promise.reject(new UdpError('unknown', 'udp is not overridden')) },
    network: new FakeNetwork(),
    crypto: nodeCrypto,
    storage: new FakeStorage(),
    secrets: new FakeSecretStore(),
    files: new FakeFiles(),
    appState: new FakeAppState(),
    device: new FakeDevice(),
    DateTimeInput: FakeDateTimeInput,
    ...overrides,
  };
}

/**
 * A text input that holds an ISO 8601 timestamp. It names the host component instead of importing
 * `TextInput`, so that service tests can load this module without React Native.
 */
function FakeDateTimeInput({
  accessibilityLabel,
  valueMs,
  onChange,
}: DateTimeInputProps): ReactElement {
  return createElement('TextInput', {
    accessibilityLabel,
    value: new Date(valueMs).toISOString(),
    onChangeText: (text: string) => onChange(Date.parse(text)),
  });
}
