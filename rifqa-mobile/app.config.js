import palette from './src/constants/palette.json' with { type: 'json' };

export default {
  name: 'Rifqa',
  slug: 'rifqa',
  scheme: 'rifqa',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: 'app.rifqa' },
  android: { package: 'app.rifqa' },
  web: { bundler: 'metro', output: 'single', themeColor: palette.light.primary },
  plugins: [['expo-localization', { supportsRTL: true, supportedLocales: ['ar', 'en'] }]],
};
