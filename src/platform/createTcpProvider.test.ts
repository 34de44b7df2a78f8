import { createTcpProvider } from './createTcpProvider';
import { TcpError } from './tcp';
import { createTcpListener, createTcpOptions } from '../../tests/support/socketFixtures';

function startConnect(options = {}) {
  const driverSocket = { write: jest.fn(), destroy: jest.fn() };
  const driver = jest.fn(() => driverSocket);
  const listener = createTcpListener();
  const connection = createTcpProvider(driver).connect(createTcpOptions(options), listener);
  return { connection, listener, driver, driverSocket, driverListener: driver.mock.lastCall?.[1] };
}

async function openSocket(options = {}) {
  const fixture = startConnect(options);
  fixture.driverListener.onConnect({ localAddress: '127.0.0.1', peerCertificateDer: null });
  return { ...fixture, socket: await fixture.connection };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('destroys a socket that has not connected after timeoutMs', async () => {
  const { connection, driverSocket } = startConnect({ timeoutMs: 10_000 });

  jest.advanceTimersByTime(10_000);

  await expect(connection).rejects.toMatchObject({ reason: 'timeout' });
  expect(driverSocket.destroy).toHaveBeenCalledTimes(1);
});

it('destroys a connecting socket when the signal aborts', async () => {
  const abortController = new AbortController();
  const { connection, driverSocket } = startConnect({ signal: abortController.signal });

  abortController.abort();

  await expect(connection).rejects.toMatchObject({ reason: 'aborted' });
  expect(driverSocket.destroy).toHaveBeenCalledTimes(1);
});

it('opens no socket for a signal that has already aborted', async () => {
  const { connection, driver } = startConnect({ signal: AbortSignal.abort() });

  await expect(connection).rejects.toMatchObject({ reason: 'aborted' });
  expect(driver).not.toHaveBeenCalled();
});

it('keeps an open socket after its timeout and signal', async () => {
  const abortController = new AbortController();
  const { driverSocket } = await openSocket({ signal: abortController.signal });

  abortController.abort();
  jest.runAllTimers();

  expect(driverSocket.destroy).not.toHaveBeenCalled();
});

it('reports only the first of several terminal events', async () => {
  const { listener, driverListener } = await openSocket();
  const error = new TcpError('reset', 'Connection reset');

  driverListener.onClose(error);
  driverListener.onClose(null);

  expect(listener.onClose.mock.calls).toEqual([[error]]);
});

it("ignores a write after the peer's EOF", async () => {
  const { socket, driverSocket, driverListener } = await openSocket();

  driverListener.onClose(null);
  socket.write(Uint8Array.of(1));

  expect(driverSocket.write).not.toHaveBeenCalled();
});

it('calls the listener no more after close', async () => {
  const { socket, listener, driverListener } = await openSocket();
  socket.write(Uint8Array.of(1));

  socket.close();
  driverListener.onData(Uint8Array.of(2));
  driverListener.onClose(null);

  expect(listener.onData).not.toHaveBeenCalled();
  expect(listener.onClose).not.toHaveBeenCalled();
});

it('destroys a closed socket whose write has not flushed after 1 s', async () => {
  const { socket, driverSocket } = await openSocket();
  socket.write(Uint8Array.of(1));
  socket.close();

  jest.advanceTimersByTime(999);
  expect(driverSocket.destroy).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(driverSocket.destroy).toHaveBeenCalledTimes(1);
});
