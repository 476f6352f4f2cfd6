import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { beforeAll, expect, test } from 'vitest';

let ios, android;
beforeAll(() => {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const output = execFileSync(
    process.execPath,
    [cli, 'config', '--type', 'introspect', '--json'],
    {
      cwd: new URL('..', import.meta.url),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
    }
  );
  ({ ios, android } = JSON.parse(output)._internal.modResults);
}, 120_000);

const permissions = isBlocked =>
  android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

test('iOS asks for the camera and the local network alone, and says why', () => {
  const usages = Object.keys(ios.infoPlist).filter(key =>
    key.endsWith('UsageDescription')
  );
  expect(usages.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription'
  ]);
  expect(ios.infoPlist.NSCameraUsageDescription).toContain('barcodes');
});

test('iOS has no background mode and no entitlement, push included', () => {
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  expect(ios.entitlements).toEqual({});
});

test('Android asks only for what the app uses', () => {
  expect(permissions(false).sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE'
  ]);
});

test('Android strips the microphone, storage and push that libraries bring', () => {
  expect(permissions(true)).toEqual(
    expect.arrayContaining([
      'RECORD_AUDIO',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE'
    ])
  );
});

test('Android makes no automatic backup of the logs', () => {
  const [application] = android.manifest.manifest.application;
  expect(application.$['android:allowBackup']).toBe('false');
});

test('both phones can reach a server on the home network over plain HTTP', () => {
  const [application] = android.manifest.manifest.application;
  expect(application.$['android:usesCleartextTraffic']).toBe('true');
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsLocalNetworking: true
  });
});
