import type { CertificateDetails } from './CertificateDetails';
import { getTrustWarnings, type PresentedIdentity } from './getTrustWarnings';

const NOW_MS = new Date(2027, 0, 9, 12).getTime();

function getWarnings(
  details: Partial<CertificateDetails>,
  identity: Partial<PresentedIdentity> = {},
) {
  const applicationUri = 'urn:example:filler';
  const certificate = {
    subject: 'CN=Filler',
    issuer: null,
    applicationUri,
    hostNames: ['Filler', '192.168.0.1', 'fd00:0:0:0:0:0:0:1'],
    validFromMs: new Date(2024, 0, 1).getTime(),
    validToMs: new Date(2034, 0, 1).getTime(),
    keyBitLength: 2_048,
    ...details,
  };
  return getTrustWarnings(
    {
      certificate,
      applicationUri,
      host: '192.168.0.1',
      securityPolicy: 'Basic256Sha256',
      clockOffsetMs: 0,
      ...identity,
    },
    NOW_MS,
  );
}

it.each(['192.168.0.1', 'FILLER', 'fd00::1'])(
  'has no warning for a valid certificate at %s',
  (host) => {
    expect(getWarnings({}, { host })).toEqual([]);
  },
);

it('shows both clocks for an expired certificate', () => {
  expect(
    getWarnings({ validToMs: new Date(2025, 5, 1).getTime() }, { clockOffsetMs: -3_600_000 }),
  ).toEqual([
    'Expired on 1 Jun 2025. This phone’s clock says 9 Jan 2027, 12:00:00, the server’s 9 Jan 2027, 11:00:00.',
  ]);
});

it.each<[string, Partial<CertificateDetails>, Partial<PresentedIdentity>]>([
  ['Not valid before 1 Jan 2030', { validFromMs: new Date(2030, 0, 1).getTime() }, {}],
  ['Issued for capper, not for 192.168.0.1', { hostNames: ['capper'] }, {}],
  ['Not issued for the application URI', { applicationUri: 'urn:example:capper' }, {}],
  ['Neither encrypted nor verified', {}, { securityPolicy: 'None' }],
  ['cannot be read', {}, { certificate: null }],
])('warns "%s"', (expectedText, details, identity) => {
  expect(getWarnings(details, identity)).toEqual([expect.stringContaining(expectedText)]);
});
