const { withAndroidManifest } = require('expo/config-plugins');

/** Since Android 11 an app sees only the other apps that its manifest asks about. */
module.exports = function withQueriedSchemes(config, schemes) {
  return withAndroidManifest(config, (mod) => {
    // The template has one entry already, for https.
    const { intent } = mod.modResults.manifest.queries[0];
    const declared = intent.map(({ data }) => data?.[0].$['android:scheme']);
    for (const scheme of schemes.filter((name) => !declared.includes(name))) {
      intent.push({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': scheme } }],
      });
    }
    return mod;
  });
};
