const { getDefaultConfig } = require('expo/metro-config');

// The app has its own tab bar, so the Android bundle needs no Material Symbols font (1 MB).
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

const config = getDefaultConfig(__dirname);

// Inline requires evaluate each module at first use, which keeps forms, sheets and HTTP out of the
// launch path. Babel's import transform, React Native's default, emits less bytecode than Expo's.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
