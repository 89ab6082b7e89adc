import { z } from 'zod';
import { DEMO_PROJECT, emulatorPorts } from '../../domain/emulators';

export interface AppConfig {
  firebase: { apiKey: string; projectId: string; appId: string };
  emulators:
    { host: string; authPort: number; firestorePort: number; functionsPort: number } | undefined;
  forceLongPolling: boolean;
  linkHost: string;
  mapsKey?: string;
  google?: { webClientId: string; iosClientId: string | undefined };
  hideGoogleOnIos: boolean;
  bugsnagKey?: string;
}

interface Build {
  os: string;
  development: boolean;
}

type Backend = Pick<AppConfig, 'firebase' | 'emulators' | 'linkHost'>;

const required = z.string('is required with a Firebase project');
const flag = z.stringbool().default(false);
const host = required.regex(z.regexes.hostname, 'must be a host name, with no scheme or path');

const commonSettings = z.object({
  FIRESTORE_LONG_POLLING: flag,
  GOOGLE_MAPS_API_KEY: z.string().optional(),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().endsWith('.apps.googleusercontent.com').optional(),
  HIDE_GOOGLE_ON_IOS: flag,
  BUGSNAG_API_KEY: z.string().optional(),
  FIREBASE_PROJECT_ID: z.string().default(DEMO_PROJECT),
});
const projectSettings = z.object({
  FIREBASE_API_KEY: required,
  FIREBASE_APP_ID: required,
  LINK_HOST: host,
});
const emulatorSettings = z.object({
  EMULATOR_HOST: host.optional(),
  PORT_OFFSET: z.coerce.number().int().min(0).max(50_000).default(0),
  LINK_HOST: host.default('winebeerguide.example'),
});

function parse<T>(schema: z.ZodType<T>, env: Record<string, unknown>): T {
  const filledIn = Object.entries(env).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(filledIn));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`Check .env, then build the app again.\n${problems.join('\n')}`);
}

function deployedBackend(projectId: string, env: Record<string, unknown>): Backend {
  const settings = parse(projectSettings, env);
  return {
    firebase: { projectId, apiKey: settings.FIREBASE_API_KEY, appId: settings.FIREBASE_APP_ID },
    emulators: undefined,
    linkHost: settings.LINK_HOST,
  };
}

function emulatedBackend(projectId: string, env: Record<string, unknown>, build: Build): Backend {
  if (!build.development && build.os !== 'web') {
    throw new Error('A release build needs a Firebase project: set FIREBASE_PROJECT_ID in .env.');
  }
  const settings = parse(emulatorSettings, env);
  const ports = emulatorPorts(settings.PORT_OFFSET);
  return {
    firebase: { projectId, apiKey: 'demo-key', appId: 'demo-app' },
    emulators: {
      // Android's emulator reaches the computer that runs it at 10.0.2.2.
      host: settings.EMULATOR_HOST ?? (build.os === 'android' ? '10.0.2.2' : '127.0.0.1'),
      authPort: ports.auth,
      firestorePort: ports.firestore,
      functionsPort: ports.functions,
    },
    linkHost: settings.LINK_HOST,
  };
}

/** Throws with the name of each setting that is missing or malformed. */
export function readConfig(env: Record<string, unknown>, build: Build): AppConfig {
  const settings = parse(commonSettings, env);
  const projectId = settings.FIREBASE_PROJECT_ID;
  const webClientId = settings.GOOGLE_WEB_CLIENT_ID;
  return {
    // Firebase reserves `demo-` ids for projects that exist only on its emulators.
    ...(projectId.startsWith('demo-')
      ? emulatedBackend(projectId, env, build)
      : deployedBackend(projectId, env)),
    forceLongPolling: settings.FIRESTORE_LONG_POLLING,
    mapsKey: settings.GOOGLE_MAPS_API_KEY,
    google: webClientId ? { webClientId, iosClientId: settings.GOOGLE_IOS_CLIENT_ID } : undefined,
    hideGoogleOnIos: settings.HIDE_GOOGLE_ON_IOS,
    bugsnagKey: settings.BUGSNAG_API_KEY,
  };
}
