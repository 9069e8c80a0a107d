const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// expo-sqlite's browser build.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: './src/theme/tailwind.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
