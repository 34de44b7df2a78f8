import { execFileSync } from 'node:child_process';

/** Stops the CLI from contacting Expo's servers, downloading DevTools and advertising on mDNS. */
export const OFFLINE_EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs the Expo CLI offline and returns its standard output. Throws when it fails. */
export function runExpoCli(cliArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    env: { ...process.env, ...OFFLINE_EXPO_ENV },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
