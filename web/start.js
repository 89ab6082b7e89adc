import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../App';
import { i18next } from '../src/i18n';
import { inspector } from './inspector';

export function start(rootTag) {
  // Hides the tabs that are not on show, as on a phone.
  enableScreens();
  i18next.on('languageChanged', (language) => (document.documentElement.lang = language));
  window.inspector = inspector;
  AppRegistry.registerComponent('main', () => App);
  AppRegistry.runApplication('main', { rootTag });
}
