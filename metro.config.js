const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Build settings are inlined, so a cached file would carry one build's endpoint into the next.
config.cacheVersion = [
  process.env.EXPO_PUBLIC_CLOUD_ENDPOINT,
  process.env.EXPO_PUBLIC_CLOUD_MODEL,
].join();

// A module runs when it is first used, so start-up skips the lists, gestures and rules of other screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
