import { decideTrust } from './trust';
import { createTestTrustedServer } from '../../../tests/support/connectionFixtures';

const trustedServer = createTestTrustedServer();
const { endpointUrl: TRUSTED_URL, thumbprintSha1: TRUSTED_THUMBPRINT } = trustedServer;
const OTHER_URL = 'opc.tcp://192.168.0.2:4840';
const OTHER_THUMBPRINT = 'B'.repeat(40);

describe.each([
  ['the trusted certificate', TRUSTED_URL, TRUSTED_THUMBPRINT, 'accept'],
  ['a changed certificate', TRUSTED_URL, OTHER_THUMBPRINT, 'reject'],
  ['a trusted server without a certificate', TRUSTED_URL, null, 'reject'],
  ['an unknown server', OTHER_URL, OTHER_THUMBPRINT, 'ask'],
  ['the trusted certificate at another address', OTHER_URL, TRUSTED_THUMBPRINT, 'ask'],
  ['an unknown server without a certificate', OTHER_URL, null, 'accept'],
])('%s', (_situation, trustKey, thumbprint, expectedDecision) => {
  const trustedServers = [trustedServer];

  it(`gives ${expectedDecision} in secure mode`, () => {
    expect(decideTrust({ securityMode: 'secure', trustedServers }, trustKey, thumbprint)).toBe(
      expectedDecision,
    );
  });

  it('gives accept in development mode', () => {
    expect(decideTrust({ securityMode: 'development', trustedServers }, trustKey, thumbprint)).toBe(
      'accept',
    );
  });
});
