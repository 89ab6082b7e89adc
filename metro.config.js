const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo's fetch needs ReadableStream, which only Expo's own command line would add.
const { getPolyfills } = config.serializer;
config.serializer.getPolyfills = (options) => [
  ...getPolyfills(options),
  require.resolve('expo/virtual/streams.js'),
];

// A module is run when first used, not at launch, as in React Native's own configuration.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// These hold many files, none of them part of the app.
const root = (__dirname + path.sep).replace(/\W/g, '\\$&');
config.resolver.blockList.push(new RegExp(`^${root}(\\.cache|\\.data|vendor)[/\\\\]`));

module.exports = config;
