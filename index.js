import './src/platform/setup';
import { AppRegistry } from 'react-native';
import App from './App';
import { startCrashReports } from './src/platform/crashReports';

startCrashReports();
AppRegistry.registerComponent('main', () => App);
