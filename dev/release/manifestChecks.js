import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { CHIME_PATH, readAdhanRecording } from '../../rifqa-mobile/plugins/adhanSound.cjs';
import { MOBILE_DIRECTORY, runExpo } from '../../rifqa-mobile/scripts/runExpo.js';

// Prebuild recreates ios/ and android/, so it runs on a copy and leaves a prepared release intact.
const PROJECT_COPY_DIRECTORY = join(MOBILE_DIRECTORY, 'dist-native', 'project');
const PREBUILD_INPUTS = [
  'app.config.js',
  'package.json',
  'plugins',
  'public',
  'src/assets',
  'src/constants',
];

const EXPECTED_ANDROID_PERMISSIONS = [
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
const ANDROID_PERMISSION_PATTERN =
  /<uses-permission android:name="[\w.]*\.(\w+)"(?![^>]*tools:node="remove")/g;
const IOS_PERMISSION_PATTERN = /(NS\w+UsageDescription)/g;

const readProjectFile = (path) => readFileSync(join(PROJECT_COPY_DIRECTORY, path), 'utf8');
const hasProjectFile = (path) => existsSync(join(PROJECT_COPY_DIRECTORY, path));

function checkPermissions(path, pattern, expectedNames) {
  const names = [...readProjectFile(path).matchAll(pattern)].map(([, name]) => name).sort();
  return {
    [`${path}: only the permissions in use (found ${names.join(', ')})`]:
      names.join() === expectedNames.join(),
  };
}

function checkAndroidProject(soundFileName) {
  const mainDirectory = 'android/app/src/main';
  const manifestPath = `${mainDirectory}/AndroidManifest.xml`;
  const manifest = readProjectFile(manifestPath);
  const arabicStrings = readProjectFile(`${mainDirectory}/res/values-b+ar/strings.xml`);
  return {
    ...checkPermissions(manifestPath, ANDROID_PERMISSION_PATTERN, EXPECTED_ANDROID_PERMISSIONS),
    [`android: bundles ${soundFileName}`]: hasProjectFile(
      `${mainDirectory}/res/raw/${soundFileName}`,
    ),
    'android: Arabic app name': arabicStrings.includes('رفقة'),
    'android: backup is off': manifest.includes('android:allowBackup="false"'),
    'android: Firebase auto-init is off': manifest.includes(
      '"firebase_messaging_auto_init_enabled" android:value="false"',
    ),
    "android: ML Kit's log transport is removed": manifest.includes(
      'TransportBackendDiscovery" tools:node="remove"',
    ),
  };
}

function checkIosProject(soundFileName) {
  const infoPath = 'ios/Rifqa/Info.plist';
  const arabicStringsPath = 'ios/Rifqa/Supporting/ar.lproj/InfoPlist.strings';
  const entitlements = readProjectFile('ios/Rifqa/Rifqa.entitlements');
  const xcodeProject = readProjectFile('ios/Rifqa.xcodeproj/project.pbxproj');
  return {
    ...checkPermissions(infoPath, IOS_PERMISSION_PATTERN, EXPECTED_IOS_PERMISSIONS),
    ...checkPermissions(arabicStringsPath, IOS_PERMISSION_PATTERN, EXPECTED_IOS_PERMISSIONS),
    [`ios: bundles ${soundFileName}`]:
      hasProjectFile(`ios/Rifqa/${soundFileName}`) &&
      xcodeProject.includes(`${soundFileName} in Resources`),
    'ios: Arabic app name': /CFBundleDisplayName"? = "رفقة"/.test(
      readProjectFile(arabicStringsPath),
    ),
    'ios: background refresh is declared': readProjectFile(infoPath).includes(
      'BGTaskSchedulerPermittedIdentifiers',
    ),
    'ios: no push entitlement': !entitlements.includes('aps-environment'),
  };
}

/** Runs `expo prebuild` and returns `{ [description]: isPassed }` for the generated projects. */
export async function checkManifests() {
  const recording = readAdhanRecording();
  const soundFileName = recording?.fileName ?? basename(CHIME_PATH);
  try {
    for (const path of PREBUILD_INPUTS) {
      cpSync(join(MOBILE_DIRECTORY, path), join(PROJECT_COPY_DIRECTORY, path), { recursive: true });
    }
    await runExpo(['prebuild', '--no-install'], {
      cwd: PROJECT_COPY_DIRECTORY,
      env: { ADHAN_SOUND: recording?.sourcePath, EXPO_NO_GIT_STATUS: '1' },
    });
    return { ...checkAndroidProject(soundFileName), ...checkIosProject(soundFileName) };
  } finally {
    rmSync(PROJECT_COPY_DIRECTORY, { recursive: true, force: true });
  }
}
