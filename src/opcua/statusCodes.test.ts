import { getStatusName, isBadStatus, isGoodStatus } from './statusCodes';

it.each([
  [0x0000_0000, 'Good'],
  [0x4090_0000, 'UncertainLastUsableValue'],
  [0x801f_0000, 'BadUserAccessDenied'],
])('names the status %d %s', (statusCode, expectedName) => {
  expect(getStatusName(statusCode)).toBe(expectedName);
});

it('ignores the flag bits when it names a status', () => {
  expect(getStatusName(0x808c_0480)).toBe('BadSensorFailure');
});

it('shows the severity and value of a status that the standard does not define', () => {
  expect([0x0fff_0000, 0x4fff_0000, 0x8fff_0000].map(getStatusName)).toEqual([
    'Good (0x0FFF0000)',
    'Uncertain (0x4FFF0000)',
    'Bad (0x8FFF0000)',
  ]);
});

it('classifies a status by its two severity bits', () => {
  const statusCodes = [0x0030_0000, 0x4000_0000, 0x8000_0000, 0xc000_0000];

  expect(statusCodes.map(isGoodStatus)).toEqual([true, false, false, false]);
  expect(statusCodes.map(isBadStatus)).toEqual([false, false, true, true]);
});
