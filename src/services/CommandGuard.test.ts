import { CommandGuard } from './CommandGuard';

let guard: CommandGuard<string>;
let sendCommand: jest.Mock;

beforeEach(() => {
  guard = new CommandGuard();
  sendCommand = jest.fn(async () => 'result');
});

it('ignores a second command while the first is pending', async () => {
  const results = await Promise.all([guard.sendOnce(sendCommand), guard.sendOnce(sendCommand)]);

  expect(results).toEqual(['result', null]);
  expect(sendCommand).toHaveBeenCalledTimes(1);
});

it('ignores a second command after the first has finished', async () => {
  await guard.sendOnce(sendCommand);

  await guard.sendOnce(sendCommand);

  expect(sendCommand).toHaveBeenCalledTimes(1);
});

it('ignores a reset while a command is pending', () => {
  void guard.sendOnce(sendCommand);

  guard.reset();

  expect(guard.store.getState()).toEqual({ phase: 'pending' });
});

it('accepts another command after a reset', async () => {
  await guard.sendOnce(sendCommand);
  guard.reset();

  expect(await guard.sendOnce(sendCommand)).toBe('result');
});
