const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: require.resolve('../mobile/src/global.css'),
  configPath: require.resolve('./tailwind.config.ts'),
  disableTypeScriptGeneration: true,
});
