const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Build settings are inlined, so a cached file would carry one build's endpoint into the next.
config.cacheVersion = [
  process.env.EXPO_PUBLIC_CLOUD_ENDPOINT,
  process.env.EXPO_PUBLIC_CLOUD_MODEL,
].join();

config.transformer.getTransformOptions = async (_, { platform }) => ({
  transform: {
    // A module runs when it is first used, so start-up skips the lists and rules of other screens.
    inlineRequires: true,
    // Phones keep React Native's own transform of imports, whose bytecode is 0.25 MB smaller.
    experimentalImportSupport: platform === 'web',
  },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
