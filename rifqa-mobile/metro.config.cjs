const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { readAdhanRecording } = require('./plugins/adhanSound.cjs');

const config = getDefaultConfig(__dirname);
// The browser's QR decoder is served from the app's own origin.
config.resolver.assetExts.push('wasm');
// Evaluates a module when one of its exports is first used, instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// These settings are inlined into modules, and Metro's cache key does not include them.
const recording = readAdhanRecording();
config.cacheVersion += [
  recording?.fileName,
  recording?.credit,
  process.env.EXPO_PUBLIC_API_URL,
].join('');

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.cjs',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
