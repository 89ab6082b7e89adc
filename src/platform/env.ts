import { Config } from 'react-native-config';

/** The settings in `.env`, compiled in by Gradle and Xcode. */
export const env: Record<string, unknown> = Config;
