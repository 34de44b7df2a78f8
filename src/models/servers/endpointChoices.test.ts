import type { Endpoint } from '@/opcua/connectionTypes';

import { applyEndpoint, listEndpointChoices } from './endpointChoices';
import { createServerFormValues } from './serverForm';

const EMPTY_FORM = createServerFormValues(undefined, 1_000);

function createEndpoint(overrides: Partial<Endpoint> = {}): Endpoint {
  const { securityPolicy = 'Basic256Sha256' } = overrides;
  return {
    securityPolicy,
    securityPolicyUri: `http://opcfoundation.org/UA/SecurityPolicy#${securityPolicy ?? 'Basic256'}`,
    messageMode: 'SignAndEncrypt',
    authTypes: ['anonymous'],
    applicationName: 'S7-1500',
    serverCertificate: null,
    ...overrides,
  };
}

it('orders endpoints by mode and then by policy', () => {
  const expectedOrder = [
    createEndpoint({ securityPolicy: 'Aes256Sha256RsaPss' }),
    createEndpoint(),
    createEndpoint({ securityPolicy: 'Aes256Sha256RsaPss', messageMode: 'Sign' }),
    createEndpoint({ securityPolicy: 'None', messageMode: 'None' }),
  ];

  expect(listEndpointChoices(expectedOrder.toReversed())).toEqual(expectedOrder);
});

it('offers no unsupported policy', () => {
  expect(listEndpointChoices([createEndpoint({ securityPolicy: null })])).toEqual([]);
});

it('merges the logins of repeated endpoints', () => {
  const choices = listEndpointChoices([
    createEndpoint({ authTypes: ['username'] }),
    createEndpoint(),
  ]);

  expect(choices).toMatchObject([{ authTypes: ['anonymous', 'username'] }]);
});

it.each([
  ['', 'S7-1500'],
  ['Filler PLC', 'Filler PLC'],
])('turns the name "%s" into "%s"', (name, expectedName) => {
  expect(applyEndpoint({ ...EMPTY_FORM, name }, createEndpoint()).name).toBe(expectedName);
});

it('changes to a login that the endpoint offers', () => {
  const endpoint = createEndpoint({ authTypes: ['username', 'certificate'] });

  expect(applyEndpoint(EMPTY_FORM, endpoint).authType).toBe('username');
});
