import { Linking } from 'react-native';
import { config } from './config';
import { reportError } from './crashReports';

export const linkOrigin = `https://${config.linkHost}`;

/** Whether React Navigation takes the links that the app hands it. */
export const navigationTakesLinks = true;

/** Reports the link that launched the app, however late it is known, and each one after it. */
export function watchLinks(listener: (url: string) => void): () => void {
  Linking.getInitialURL().then((url) => url && listener(url), reportError);
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}
