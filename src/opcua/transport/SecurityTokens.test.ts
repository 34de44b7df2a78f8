import { SecurityTokens } from './SecurityTokens';

const CHANNEL_ID = 7;

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

function createToken(tokenId: number, revisedLifetime = 100_000) {
  return { channelId: CHANNEL_ID, tokenId, createdAt: 0, revisedLifetime };
}

function createTokens(revisedLifetime?: number) {
  const onRenewalDue = jest.fn();
  const tokens = new SecurityTokens(onRenewalDue);
  tokens.addToken(createToken(1, revisedLifetime), null);
  return { tokens, onRenewalDue };
}

it('accepts the previous token until 25% beyond its lifetime', () => {
  const { tokens } = createTokens();
  jest.advanceTimersByTime(75_000);
  tokens.addToken(createToken(2), null);

  jest.advanceTimersByTime(49_999);
  expect(tokens.getReceivingToken(CHANNEL_ID, 1).tokenId).toBe(1);
  jest.advanceTimersByTime(1);
  expect(() => tokens.getReceivingToken(CHANNEL_ID, 1)).toThrow('tokenId 1 is unknown or expired');
});

it('refuses a token that was never issued', () => {
  expect(() => createTokens().tokens.getReceivingToken(CHANNEL_ID, 2)).toThrow('tokenId 2');
});

it('refuses a chunk of another channel', () => {
  expect(() => createTokens().tokens.getReceivingToken(8, 1)).toThrow('secureChannelId 8');
});

it('refuses a renewal that changes the channel', () => {
  const { tokens } = createTokens();

  expect(() => tokens.addToken({ ...createToken(2), channelId: 8 }, null)).toThrow(
    'secureChannelId 8',
  );
});

it.each([
  [0, 2_700_000],
  [1, 750],
  [0xffff_ffff, 2_700_000],
])('renews a token with revisedLifetime %d after %d ms', (revisedLifetime, expectedDelayMs) => {
  const { onRenewalDue } = createTokens(revisedLifetime);

  jest.advanceTimersByTime(expectedDelayMs - 1);
  expect(onRenewalDue).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(onRenewalDue).toHaveBeenCalledTimes(1);
});
