const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

/** Debug builds need both for Metro, so `android.blockedPermissions` cannot list them. */
const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': DEBUG_ONLY_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'tools:node': 'remove' },
    })),
  },
};

/** Writes the manifest of the release build type, which overrides the app's and every library's. */
module.exports = function withOfflineAndroidRelease(config) {
  return withDangerousMod(config, ['android', writeReleaseManifest]);
};

async function writeReleaseManifest(modConfig) {
  const { platformProjectRoot } = modConfig.modRequest;
  const manifestPath = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, RELEASE_MANIFEST);
  return modConfig;
}
