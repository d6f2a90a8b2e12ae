import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, compileModsAsync } from 'expo/config-plugins';

import withOfflineAndroidRelease from '../../plugins/withOfflineAndroidRelease';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

/** Returns the configuration with the native files that its plugins generate. Needs no native SDK. */
function introspectConfig(): ExpoConfig {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return JSON.parse(output);
}

function listRemovedPermissions({ manifest }: AndroidManifest) {
  return manifest['uses-permission']
    ?.filter((permission) => permission.$['tools:node'] === 'remove')
    .map((permission) => permission.$['android:name']);
}

const config = introspectConfig();
const { ios, android } = config._internal?.modResults;

describe('iOS', () => {
  it('has no entitlement, such as push or iCloud', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('has no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('prompts only for the camera and the photo library, with its own text', () => {
    const prompts = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(prompts)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('photograph your maps'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('into your vault'),
    });
  });

  it('declares no tracking and no collected data', () => {
    expect(config.ios?.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('disables over-the-air updates', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });
});

describe('Android', () => {
  it('disables the backup to Google Drive', () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);

    expect(application.$['android:allowBackup']).toBe('false');
  });

  it.each([
    'android.permission.RECORD_AUDIO',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('removes %s from every build', (permission) => {
    expect(listRemovedPermissions(android.manifest)).toContain(permission);
  });

  it('disables over-the-air updates', () => {
    const value = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      android.manifest,
      'expo.modules.updates.ENABLED',
    );

    expect(value).toBe('false');
  });

  it('keeps INTERNET in debug builds, which load from Metro', () => {
    expect(listRemovedPermissions(android.manifest)).not.toContain('android.permission.INTERNET');
  });
});

// Introspection skips the plugins that write files, so this one runs on a temporary directory.
describe('Android release manifest', () => {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'platemark-'));
  afterAll(() => rmSync(projectRoot, { recursive: true }));

  it('has its plugin in the configuration', () => {
    expect(config.plugins).toContain('./plugins/withOfflineAndroidRelease');
  });

  it('removes INTERNET and SYSTEM_ALERT_WINDOW', async () => {
    const pluginConfig = withOfflineAndroidRelease({ name: config.name, slug: config.slug });
    await compileModsAsync(pluginConfig, { projectRoot, platforms: ['android'] });

    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(projectRoot, 'android/app/src/release/AndroidManifest.xml'),
    );
    expect(listRemovedPermissions(manifest)).toEqual([
      'android.permission.INTERNET',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ]);
  });
});
