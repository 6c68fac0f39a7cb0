const { getDefaultConfig } = require('expo/metro-config');

const RELEASE_SETTINGS = [
  {
    name: 'EXPO_PUBLIC_API_URL',
    shape: /^https?:\/\/\S+$/i,
    meaning: "the backend's http or https address",
  },
  {
    name: 'EXPO_PUBLIC_TEAM_EMAIL',
    shape: /^[^\s@]+@[^\s@]+\.[^\s@]+$/,
    meaning: "the e-mail address that gets station owners' requests",
  },
];

function checkReleaseSettings() {
  const faults = RELEASE_SETTINGS.filter(
    ({ name, shape }) => !shape.test(process.env[name] ?? ''),
  ).map(({ name, meaning }) => `A phone release build needs ${name}, ${meaning}.`);
  if (faults.length > 0) throw new Error(faults.join('\n'));
}

const config = getDefaultConfig(__dirname);

// expo-sqlite's engine in a browser.
config.resolver.assetExts.push('wasm');

config.transformer.getTransformOptions = async (_entryFiles, { dev, platform }) => {
  if (!dev && platform !== 'web') checkReleaseSettings();
  // Inline requires run a module on first use, so a start pays only for Home.
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
};

module.exports = config;
