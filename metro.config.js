const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Build settings are inlined, so a cached file would carry one build's endpoint into the next.
config.cacheVersion = [
  process.env.EXPO_PUBLIC_CLOUD_ENDPOINT,
  process.env.EXPO_PUBLIC_CLOUD_MODEL,
].join();

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
