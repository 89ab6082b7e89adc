require('./seedPropertyTests');
require('./removeApisHermesLacks');
require('react-native-gesture-handler/jestSetup');
