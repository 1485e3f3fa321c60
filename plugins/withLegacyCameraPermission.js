const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Up to Android 9 (API 28), expo-image-picker refuses to open the camera without this permission.
const PERMISSION = {
  'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
  'android:maxSdkVersion': '28',
  'tools:replace': 'android:maxSdkVersion',
};

module.exports = function withLegacyCameraPermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== PERMISSION['android:name']),
      { $: PERMISSION },
    ];
    return manifestConfig;
  });
};
