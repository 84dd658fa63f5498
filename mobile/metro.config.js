const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: require.resolve('./src/global.css'),
  configPath: require.resolve('./tailwind.config.ts'),
  // The native default is 14; the design tokens assume 16.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
