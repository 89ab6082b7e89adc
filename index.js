import './src/platform/setup';
import { AppRegistry } from 'react-native';
import App from './App';
import { startCrashReports } from './src/platform/crashReports';
import { startNotifications } from './src/platform/notifications';

startCrashReports();
startNotifications();
AppRegistry.registerComponent('main', () => App);
