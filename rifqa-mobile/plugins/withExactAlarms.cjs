const { withAndroidManifest } = require('expo/config-plugins');

// Android 12 knows only SCHEDULE_EXACT_ALARM, and Android 14 denies it by default.
// USE_EXACT_ALARM (Android 13 and later) is granted at install.
const ALARM_PERMISSIONS = [
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
];

/** Without these permissions, expo-notifications silently falls back to inexact alarms. */
module.exports = function withExactAlarms(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => !$['android:name'].endsWith('_EXACT_ALARM')),
      ...ALARM_PERMISSIONS.map((attributes) => ({ $: attributes })),
    ];
    return modConfig;
  });
};
