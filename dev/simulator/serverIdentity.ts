import { NamespaceUris } from './model/nodeIds';
import {
  createTestCredentials,
  type TestCredentials,
  type TestCredentialsOptions,
} from './testCredentials';

export const SERVER_DESCRIPTION = {
  applicationName: 'Filler PLC',
  productName: 'Bottling line simulator',
  softwareVersion: '1.0.0',
} as const;

export function createServerCredentials(options: Partial<TestCredentialsOptions>): TestCredentials {
  return createTestCredentials({
    commonName: SERVER_DESCRIPTION.applicationName,
    applicationUri: NamespaceUris.application,
    ...options,
  });
}
