import { readAdhanRecording, stageSound } from './plugins/adhanSound.cjs';
import palette from './src/constants/palette.json' with { type: 'json' };

const APP_ID = 'app.rifqa';
const FONT_PACKAGE = '@expo-google-fonts/ibm-plex-sans-arabic';
const FONT_WEIGHTS = ['400Regular', '600SemiBold', '700Bold'];

const NATIVE_TEXTS = {
  en: {
    name: 'Rifqa',
    camera: 'Rifqa uses the camera to scan cards and to photograph invoices and store items.',
    photos: 'Rifqa opens your photos so that you can choose an invoice, a store item or a logo.',
  },
  ar: {
    name: 'رفقة',
    camera: 'يستخدم رفقة الكاميرا لمسح البطاقات وتصوير الفواتير ومنتجات المتجر.',
    photos: 'يفتح رفقة صورك لتختار فاتورة أو صورة منتج أو شعارًا.',
  },
};

// Declared by Expo's template or by libraries, for features that the app does not use.
// WRITE_EXTERNAL_STORAGE stays: expo-image-picker requires it to take a photo on Android 9 and older.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_SETTINGS',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

function toNativeLocale({ name, camera, photos }) {
  return {
    ios: {
      CFBundleDisplayName: name,
      NSCameraUsageDescription: camera,
      NSPhotoLibraryUsageDescription: photos,
    },
    android: { app_name: name },
  };
}

function listPlugins(soundPath) {
  const { camera: cameraPermission, photos: photosPermission } = NATIVE_TEXTS.en;
  const fonts = FONT_WEIGHTS.map(
    (weight) => `${FONT_PACKAGE}/${weight}/IBMPlexSansArabic_${weight}.ttf`,
  );
  return [
    // Native mods run in reverse order, so these two see the result of the libraries' plugins.
    './plugins/withExactAlarms.cjs',
    './plugins/withoutRemoteServices.cjs',
    'expo-background-task',
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    // iOS names an embedded font differently from the app's styles, so it loads them at launch.
    ['expo-font', { android: { fonts } }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-localization', { supportsRTL: true, supportedLocales: Object.keys(NATIVE_TEXTS) }],
    [
      'expo-notifications',
      { icon: './src/assets/splash.png', color: palette.light.primary, sounds: [soundPath] },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './src/assets/splash.png',
        imageWidth: 160,
        backgroundColor: palette.light.background,
        dark: { image: './src/assets/splash.png', backgroundColor: palette.dark.background },
      },
    ],
  ];
}

export default function createConfig() {
  const recording = readAdhanRecording();
  return {
    name: NATIVE_TEXTS.en.name,
    slug: 'rifqa',
    scheme: 'rifqa',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    platforms: ['ios', 'android', 'web'],
    icon: './src/assets/icon.png',
    primaryColor: palette.light.primary,
    locales: { ar: toNativeLocale(NATIVE_TEXTS.ar), en: toNativeLocale(NATIVE_TEXTS.en) },
    updates: { enabled: false },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: '1',
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: APP_ID,
      versionCode: 1,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './src/assets/adaptive-icon.png',
        backgroundColor: palette.light.primary,
      },
      permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    web: { bundler: 'metro', output: 'single', themeColor: palette.light.primary },
    plugins: listPlugins(stageSound(recording)),
    extra: recording
      ? { adhanRecording: { fileName: recording.fileName, credit: recording.credit } }
      : {},
  };
}
