import { findExportFaults, REQUIRED_MODULE_PATHS } from './findExportFaults';
import { TEST_LOGIN } from '../dev/simulator/logins';

function createSourceMap(extraPath, extraContent = '') {
  return { sources: [extraPath, ...REQUIRED_MODULE_PATHS], sourcesContent: [extraContent] };
}

it('accepts a dependency with a dev directory of its own', () => {
  expect(findExportFaults(createSourceMap('/node_modules/expo/dev/index.js'))).toEqual([]);
});

it('reports a bundle without the OPC UA client', () => {
  expect(findExportFaults({ sources: [], sourcesContent: [] })).toContain(
    '/src/opcua/createOpcUaClient.ts is missing',
  );
});

it.each([
  '/dev/fakes/FakeOpcUaClient.ts',
  '/tests/support/waitUntil.ts',
  '/app/index.test.tsx',
  '/node_modules/node-opcua-types/dist/index.js',
])('reports %s as development code', (modulePath) => {
  expect(findExportFaults(createSourceMap(modulePath))).toEqual([
    `${modulePath} is development code`,
  ]);
});

it('reports a module that contains the test password', () => {
  const sourceMap = createSourceMap('/src/login.ts', `const password = '${TEST_LOGIN.password}';`);

  expect(findExportFaults(sourceMap)).toEqual(['/src/login.ts contains the test login']);
});
