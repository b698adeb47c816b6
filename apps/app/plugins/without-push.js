const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

/** expo-notifications links push services. Reminders are local, so none of them may start. */
module.exports = function withoutPush(config) {
  withEntitlementsPlist(config, (ios) => {
    delete ios.modResults['aps-environment'];
    return ios;
  });
  return withAndroidManifest(config, (android) => {
    const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } =
      AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(ensureToolsAvailable(android.modResults));
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    const name = 'com.google.firebase.provider.FirebaseInitProvider';
    application.provider = [
      ...(application.provider ?? []).filter(({ $ }) => $['android:name'] !== name),
      { $: { 'android:name': name, 'tools:node': 'remove' } },
    ];
    return android;
  });
};
