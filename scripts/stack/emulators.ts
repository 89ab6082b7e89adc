import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  createWriteStream,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { context } from 'esbuild';
import { DEMO_PROJECT } from '../../domain/emulators';
import firebaseJson from '../../firebase.json';
import { functionsBundle } from './functionsBundle';
import { LOOPBACK, portsAt, requireFreePort } from './ports';
import { findOnPath, requireJava } from './programs';

const PINNED_CLI = 'firebase-tools@14.27.0';

export interface Emulators {
  stop(): Promise<void>;
  /** Settles when the emulators have ended, for whatever reason. */
  ended: Promise<unknown>;
}

/** The CLI wants its configuration beside the rules and functions, so this goes in the root. */
function writeConfig(offset: number): string {
  const ports = portsAt(offset);
  const at = (port: number) => ({ host: LOOPBACK, port });
  const emulators = {
    ...firebaseJson.emulators,
    auth: at(ports.auth),
    firestore: { ...at(ports.firestore), websocketPort: ports.firestoreSocket },
    functions: at(ports.functions),
    hub: at(ports.hub),
    logging: at(ports.logging),
    eventarc: at(ports.eventarc),
    tasks: at(ports.tasks),
  };
  const file = `.firebase-${offset}.json`;
  writeFileSync(file, JSON.stringify({ ...firebaseJson, emulators }));
  return file;
}

/** Keeps the CLI on loopback, and apart from the developer's own login and other suites. */
function isolatedEnv(scratch: string): NodeJS.ProcessEnv {
  mkdirSync(path.join(scratch, 'configstore'));
  writeFileSync(
    path.join(scratch, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    JAVA_TOOL_OPTIONS: '-Xms128m -Xmx3g -XX:+UseSerialGC',
    ...process.env,
    XDG_CONFIG_HOME: scratch,
    TMPDIR: scratch,
    NO_UPDATE_NOTIFIER: '1',
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}

/** Starts Auth, Firestore and Functions. With a data folder, what they hold survives a restart. */
export async function startEmulators(offset: number, dataFolder?: string): Promise<Emulators> {
  requireJava();
  const { auth, firestore, functions } = portsAt(offset);
  await Promise.all([auth, firestore, functions].map(requireFreePort));

  const bundler = await context(functionsBundle);
  await bundler.rebuild();
  await bundler.watch();

  const config = writeConfig(offset);
  const args = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    DEMO_PROJECT,
    '--config',
    config,
  ];
  if (dataFolder) {
    mkdirSync(path.dirname(dataFolder), { recursive: true });
    args.push('--export-on-exit', dataFolder);
    if (existsSync(dataFolder)) args.push('--import', dataFolder);
  }

  const scratch = mkdtempSync(path.join(tmpdir(), 'wbg-'));
  const installed = findOnPath('firebase');
  // Detached, so that Ctrl-C reaches it once, from here: a second one would cut its export short.
  const cli = spawn(installed ?? 'npx', installed ? args : ['--yes', PINNED_CLI, ...args], {
    env: isolatedEnv(scratch),
    detached: true,
  });

  mkdirSync('.cache', { recursive: true });
  const logFile = `.cache/emulators-${offset}.log`;
  const log = createWriteStream(logFile);
  cli.stdout.pipe(log, { end: false });
  cli.stderr.pipe(log, { end: false });

  const ended = once(cli, 'close').then(async () => {
    await bundler.dispose().catch(() => undefined);
    rmSync(config, { force: true });
    rmSync(scratch, { recursive: true, force: true });
  });
  let stopping = false;
  const stop = () => {
    if (!stopping && cli.exitCode === null && cli.signalCode === null && cli.pid)
      process.kill(-cli.pid, 'SIGINT');
    stopping = true;
    return ended;
  };
  process.on('exit', stop);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => stop().then(() => process.exit(130)));

  await new Promise<void>((resolve, reject) => {
    cli.stdout.on('data', (text: Buffer) => text.includes('All emulators ready') && resolve());
    ended.then(
      () => reject(new Error(`The emulators did not start:\n${readFileSync(logFile, 'utf8')}`)),
      reject,
    );
  });
  return { stop, ended };
}
