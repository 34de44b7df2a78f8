import { TEST_LOGIN } from '../dev/simulator/logins';

export interface SourceMap {
  /** Paths from the repository root, each starting with `/`. */
  sources: string[];
  sourcesContent: (string | null)[];
}

export const REQUIRED_MODULE_PATHS = [
  '/src/opcua/createOpcUaClient.ts',
  '/src/pubsub/createPubSubTransport.ts',
  '/src/platform/native/createNativePlatform.ts',
];

const DEVELOPMENT_MODULE_PATTERN =
  /^\/(dev|tests|bench|scripts)\/|^\/(app|src)\/.*\.test\.tsx?$|\/node_modules\/(node-opcua|aedes)/;

/** Returns one message for each missing production module and each piece of development code. */
export function findExportFaults({ sources, sourcesContent }: SourceMap): string[] {
  const missingPaths = REQUIRED_MODULE_PATHS.filter((modulePath) => !sources.includes(modulePath));
  const developmentPaths = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  const loginPaths = sources.filter((_, index) =>
    sourcesContent[index]?.includes(TEST_LOGIN.password),
  );
  return [
    ...missingPaths.map((modulePath) => `${modulePath} is missing`),
    ...developmentPaths.map((modulePath) => `${modulePath} is development code`),
    ...loginPaths.map((modulePath) => `${modulePath} contains the test login`),
  ];
}
