import { Platform } from 'react-native';
import { env } from './env';
import { readConfig } from './readConfig';

export const config = readConfig(env, { os: Platform.OS, development: __DEV__ });
