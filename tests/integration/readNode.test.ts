import { execFile } from 'node:child_process';
import path from 'node:path';

import { TEST_LOGIN } from '../../dev/simulator/logins';
import { LineNodeIds } from '../../dev/simulator/model/nodeIds';
import { type Simulator, startSimulator } from '../support/startSimulator';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const LOGIN_FLAGS = ['--username', TEST_LOGIN.username, '--password'];

let simulator: Simulator;

beforeAll(async () => {
  simulator = await startSimulator();
});

afterAll(() => simulator.stop());

function runReadNode(...parameters: string[]) {
  const command = ['--require', 'tsx/cjs', 'dev/readNode.ts', simulator.endpointUrl, ...parameters];
  return new Promise<{ exitCode: unknown; lines: string[]; stderr: string }>((resolve) => {
    execFile(process.execPath, command, { cwd: ROOT_DIRECTORY }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, lines: stdout.trimEnd().split('\n'), stderr }),
    );
  });
}

it("prints the server's thumbprint, then the value and its status", async () => {
  expect(await runReadNode(LineNodeIds.fillVolume)).toMatchObject({
    exitCode: 0,
    lines: [`Server thumbprint: ${simulator.thumbprintSha1}`, '{"value": 500.1, "status": "Good"}'],
  });
});

it('reads with a policy, a mode and a login', async () => {
  const flags = ['--policy', 'Aes256Sha256RsaPss', '--mode', 'Sign', ...LOGIN_FLAGS];

  const { lines } = await runReadNode(LineNodeIds.encoderPulses, ...flags, TEST_LOGIN.password);

  expect(lines.at(-1)).toBe('{"value": "9007199254740993", "status": "Good"}');
});

it('prints a structure as an object with its field names', async () => {
  const { lines } = await runReadNode(LineNodeIds.activeRecipe);

  expect(JSON.parse(lines.at(-1)!).value).toMatchObject({ Name: expect.any(String) });
});

it.each([
  [['ns=3;s=Missing'], 'BadNodeIdUnknown'],
  [[LineNodeIds.fillVolume, ...LOGIN_FLAGS, 'wrong'], 'BadUserAccessDenied'],
  [[LineNodeIds.fillVolume, '--mode', 'Sign'], '--mode Sign cannot be used with --policy None'],
])('exits 1 with the cause for %j', async (parameters, expectedCause) => {
  expect(await runReadNode(...parameters)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(expectedCause),
  });
});
