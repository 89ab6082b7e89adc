// Expo's preset adds the worklets plug-in, and compiles syntax in zod that React Native's cannot.
// Only Expo's command line tells it the engine, so left alone it would compile for an old Hermes.
module.exports = {
  presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
};
