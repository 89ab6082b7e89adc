// Expo's preset adds the worklets plug-in, and compiles syntax in zod that React Native's cannot.
module.exports = { presets: ['babel-preset-expo'] };
