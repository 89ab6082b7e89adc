// Run by Gradle and Xcode as `buildSettings.ts <ios|android> <Debug|Release>`. Fails on a .env that
// the app would refuse at start; otherwise prints the settings that Xcode takes from it.
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { version } from '../../package.json';
import { readConfig } from '../../src/platform/readConfig';

const [os = 'ios', configuration] = process.argv.slice(2);
// react-native-config reads the same variable.
const envFile = process.env.ENVFILE || '.env';

try {
  const env = existsSync(envFile) ? { ...parseEnv(readFileSync(envFile, 'utf8')) } : {};
  const config = readConfig(env, { os, development: configuration === 'Debug' });
  const googleScheme = config.google?.iosClientId?.split('.').reverse().join('.');
  console.log(`MARKETING_VERSION = ${version}`);
  console.log(`LINK_HOST = ${config.linkHost}`);
  // The App Store refuses an empty URL scheme.
  console.log(`GOOGLE_URL_SCHEME = ${googleScheme ?? '$(PRODUCT_BUNDLE_IDENTIFIER)'}`);
} catch (error) {
  // Xcode lists the lines that start like this.
  console.error((error as Error).message.replace(/^/gm, 'error: '));
  process.exitCode = 1;
}
