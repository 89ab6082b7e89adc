module.exports = {
  dependencies: {
    // iOS reads QR codes by itself, and this plug-in's ML Kit does not build for its simulator.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
    // nitro-sound installs it and never imports it.
    '@react-native-community/slider': { platforms: { ios: null, android: null } },
  },
};
