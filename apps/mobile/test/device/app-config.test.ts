import { spawnSync } from 'node:child_process';
import { dirname } from 'node:path';

function runExpoConfig(environment = {}) {
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    cwd: dirname(require.resolve('../../app.config.ts')),
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...environment },
    encoding: 'utf8',
  });
}

describe('a release build', () => {
  let infoPlist;
  let manifest;

  beforeAll(() => {
    const { stdout } = runExpoConfig({ EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: 'https://example.com' });
    const { ios, android } = JSON.parse(stdout)._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
  });

  function listPermissions(expectedNode) {
    return manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] === expectedNode)
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test('explains each iOS permission', () => {
    const usageEntries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSContactsUsageDescription: 'Choose people from your contacts to add as clients.',
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
      NSPhotoLibraryAddUsageDescription: 'Save your booking QR code to your photos.',
      NSPhotoLibraryUsageDescription: 'Save your booking QR code to your photos.',
    });
  });

  test('declares only the Android permissions that the app uses', () => {
    expect(listPermissions(undefined)).toEqual(['INTERNET', 'READ_CONTACTS', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
  });

  test("removes the libraries' unused Android permissions from the merged manifest", () => {
    expect(listPermissions('remove')).toEqual([
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_CONTACTS',
    ]);
  });

  test('keeps the offline cache out of Android backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('fails without EXPO_PUBLIC_API_URL', () => {
    const { status, stderr } = runExpoConfig({ EAS_BUILD_PROFILE: 'production' });

    expect(status).toBe(1);
    expect(stderr).toContain('EXPO_PUBLIC_API_URL must be an https URL');
  });
});
