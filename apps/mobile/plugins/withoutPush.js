const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/**
 * expo-notifications sets up push on both platforms, and Firebase would register at launch.
 * With `untilAsked` the app keeps the right to register, for a user who turns notifications on.
 */
module.exports = function withoutPush(config, { untilAsked }) {
  withEntitlementsPlist(config, (mod) => {
    if (!untilAsked) delete mod.modResults['aps-environment'];
    return mod;
  });
  return withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    for (const name of [
      'firebase_messaging_auto_init_enabled',
      'firebase_analytics_collection_enabled',
    ]) {
      addMetaDataItemToMainApplication(application, name, 'false');
    }
    return mod;
  });
};
