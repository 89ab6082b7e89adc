module.exports = {
  dependencies: {
    // iOS reads QR codes by itself, and this plug-in's ML Kit does not build for its simulator.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
