const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite's engine in a browser.
config.resolver.assetExts.push('wasm');

config.transformer.getTransformOptions = async (_entryFiles, { dev, platform }) => {
  if (!dev && platform !== 'web' && !process.env.EXPO_PUBLIC_API_URL) {
    throw new Error("A phone release build needs EXPO_PUBLIC_API_URL, the backend's address.");
  }
  // Inline requires run a module on first use, so a start pays only for Home.
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
};

module.exports = config;
