import { KeepAlive } from './KeepAlive';

const PENDING_RESPONSE = new Promise(() => {});

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

function startKeepAlive() {
  const link = { receivedByteCount: 0 };
  const sendProbe = jest.fn();
  const onTimeout = jest.fn();
  const keepAlive = new KeepAlive({
    timeoutMs: 10_000,
    getReceivedByteCount: () => link.receivedByteCount,
    sendProbe,
    onTimeout,
  });
  return { keepAlive, link, sendProbe, onTimeout };
}

it('sends no probe while bytes keep arriving', () => {
  const { link, sendProbe } = startKeepAlive();
  setInterval(() => link.receivedByteCount++, 1_000);

  jest.advanceTimersByTime(60_000);

  expect(sendProbe).not.toHaveBeenCalled();
});

it('probes an idle link every 3 s', () => {
  const { link, sendProbe, onTimeout } = startKeepAlive();
  sendProbe.mockImplementation(() => link.receivedByteCount++);

  jest.advanceTimersByTime(60_000);

  expect(sendProbe).toHaveBeenCalledTimes(20);
  expect(onTimeout).not.toHaveBeenCalled();
});

it('times out after 10 s without bytes', () => {
  const { onTimeout } = startKeepAlive();

  jest.advanceTimersByTime(9_999);
  expect(onTimeout).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(onTimeout).toHaveBeenCalled();
});

it('postpones the timeout until a slow request has failed', async () => {
  const { keepAlive, onTimeout } = startKeepAlive();
  keepAlive.allowSlowResponse(new Promise((_, reject) => setTimeout(reject, 15_000)));

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onTimeout).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1_001);
  expect(onTimeout).toHaveBeenCalled();
});

it('does not postpone the timeout for a request that follows an unanswered probe', () => {
  const { keepAlive, onTimeout } = startKeepAlive();

  jest.advanceTimersByTime(3_000);
  keepAlive.allowSlowResponse(PENDING_RESPONSE);
  jest.advanceTimersByTime(7_000);

  expect(onTimeout).toHaveBeenCalled();
});
