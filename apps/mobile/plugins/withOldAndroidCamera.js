const { withAndroidManifest } = require('expo/config-plugins');

const storage = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** Up to Android 9 the picker opens the camera only with this permission. Later ones never see it. */
module.exports = function withOldAndroidCamera(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const limited = { 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' };
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== storage),
      { $: { 'android:name': storage, ...limited } },
    ];
    return mod;
  });
};
