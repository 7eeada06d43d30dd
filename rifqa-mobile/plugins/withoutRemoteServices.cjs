const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

// ML Kit, which expo-camera depends on, uploads usage logs through these components.
const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const TRANSPORT_COMPONENTS = [
  ['service', `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`],
  ['service', `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`],
  [
    'receiver',
    `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
  ],
];
// expo-notifications depends on firebase-messaging.
const DISABLED_FIREBASE_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

function disableUsageReporting(modConfig) {
  const application = getMainApplicationOrThrow(ensureToolsAvailable(modConfig.modResults));
  for (const flag of DISABLED_FIREBASE_FLAGS) {
    addMetaDataItemToMainApplication(application, flag, 'false');
  }
  for (const [tagName, name] of TRANSPORT_COMPONENTS) {
    application[tagName] = [
      ...(application[tagName] ?? []).filter(({ $ }) => $['android:name'] !== name),
      { $: { 'android:name': name, 'tools:node': 'remove' } },
    ];
  }
  return modConfig;
}

function removePushEntitlement(modConfig) {
  delete modConfig.modResults['aps-environment'];
  return modConfig;
}

/** Switches off remote push and the usage reporting of the Google libraries that Expo links. */
module.exports = function withoutRemoteServices(config) {
  return withEntitlementsPlist(
    withAndroidManifest(config, disableUsageReporting),
    removePushEntitlement,
  );
};
