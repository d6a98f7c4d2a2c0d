const { getDefaultConfig } = require('expo/metro-config');

// The app has its own tab bar, so the Android bundle needs no Material Symbols font (1 MB).
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

const config = getDefaultConfig(__dirname);

// Evaluates each module at first use, which keeps forms, sheets and HTTP out of the launch path.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
