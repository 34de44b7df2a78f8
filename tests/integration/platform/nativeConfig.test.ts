import { existsSync, readFileSync } from 'node:fs';

import { runExpoCli } from '../../../dev/expoCli';
import { dependencies } from '../../../package.json';

const { android, ios } = JSON.parse(runExpoCli(['config', '--type=introspect', '--json']))._internal
  .modResults;
const { manifest } = android.manifest;

function readLibraryPermissions(packageDirectory) {
  const manifestPath = `${packageDirectory}/android/src/main/AndroidManifest.xml`;
  const manifestXml = existsSync(manifestPath) ? readFileSync(manifestPath, 'utf8') : '';
  return manifestXml.match(/android\.permission\.\w+/g) ?? [];
}

/** Merges the app's manifest with those of its libraries, as the Android build does. */
function resolveAndroidPermissions() {
  const packageDirectories = Object.keys(dependencies).map((name) => `node_modules/${name}`);
  const permissions = new Set(
    [...packageDirectories, 'modules/local-network'].flatMap(readLibraryPermissions),
  );
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

describe('Android', () => {
  it('requests only the permissions that the app uses', () => {
    expect(resolveAndroidPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CHANGE_WIFI_MULTICAST_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('disables backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it("raises AsyncStorage's size limit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });
});

describe('iOS', () => {
  it('asks only for local network access', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys).toEqual(['NSLocalNetworkUsageDescription']);
  });

  it('has only the multicast entitlement', () => {
    expect(ios.entitlements).toEqual({ 'com.apple.developer.networking.multicast': true });
  });
});
