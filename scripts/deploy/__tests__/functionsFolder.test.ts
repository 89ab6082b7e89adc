import { execFileSync } from 'node:child_process';
import {
  copyFileSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { isBuiltin } from 'node:module';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';
import { parseEnv } from 'node:util';
import { build, stop, type Metafile } from 'esbuild';
import { FUNCTIONS_REGION } from '../../../domain/calls/region';
import manifest from '../../../functions/package.json';
import { linkSettingsSchema } from '../../../functions/src/friends/links/settings';
import { functionsBundle } from '../../stack/functionsBundle';
import { checkFunctionSettings } from '../functionSettings';

type Locked = Record<string, { version: string; dependencies?: object }>;

const folder = mkdtempSync(join(tmpdir(), 'functions-'));
const declared = Object.keys(manifest.dependencies);
let bundle: Metafile['outputs'][string];

// What a deploy uploads, away from the checkout, with links in place of an install.
beforeAll(async () => {
  const outfile = join(folder, relative('functions', functionsBundle.outfile!));
  const { metafile } = await build({ ...functionsBundle, outfile, metafile: true }).finally(stop);
  bundle = Object.values(metafile.outputs)[0]!;
  copyFileSync('functions/package.json', join(folder, 'package.json'));
  mkdirSync(join(folder, 'node_modules'));
  for (const name of declared)
    symlinkSync(resolve('node_modules', name), join(folder, 'node_modules', name), 'junction');
});

afterAll(() => rmSync(folder, { recursive: true }));

test('the bundle requires exactly the packages that its folder declares', () => {
  const packages = bundle.imports
    .filter(({ path }) => !isBuiltin(path))
    .map(({ path }) => path.split('/')[0]);
  expect(new Set(packages)).toEqual(new Set(declared));
});

test('a deploy installs only versions that the tests ran on', () => {
  const lockAt = (file: string): Locked => JSON.parse(readFileSync(file, 'utf8')).packages;
  const releasesIn = (locked: Locked) =>
    Object.entries(locked).map(
      ([path, { version }]) => `${path.replace(/.*node_modules\//, '')}@${version}`,
    );
  const { '': own, ...installed } = lockAt('functions/package-lock.json');
  const tested = releasesIn(lockAt('package-lock.json'));
  expect(own?.dependencies).toEqual(manifest.dependencies);
  // After an upgrade, see "Later releases" in docs/release.md.
  expect(releasesIn(installed).filter((release) => !tested.includes(release))).toEqual([]);
});

test('the folder loads by itself, and leaves the slow gRPC library until the first query', () => {
  const script = `
    const regions = Object.entries(require('./')).map(([name, fn]) => [name, fn.__endpoint.region]);
    const hasGrpc = Object.keys(require.cache).some((file) => file.includes('grpc-js'));
    JSON.stringify({ regions: Object.fromEntries(regions), hasGrpc })`;
  const env = { GCLOUD_PROJECT: 'demo-alone', METADATA_SERVER_DETECTION: 'none' };
  const printed = execFileSync(process.execPath, ['--print', script], { cwd: folder, env });
  const region = [FUNCTIONS_REGION];
  expect(JSON.parse(String(printed))).toEqual({
    regions: { api: region, links: region, renamed: region, sweep: region },
    hasGrpc: false,
  });
});

test('the example lists every setting, and a mistyped one stops the build', () => {
  const example = parseEnv(readFileSync('functions/.env.example', 'utf8'));
  expect(Object.keys(example).sort()).toEqual(Object.keys(linkSettingsSchema.shape).sort());
  copyFileSync('functions/.env.example', join(folder, '.env'));
  checkFunctionSettings(folder);
  writeFileSync(join(folder, '.env'), 'ANDROID_CERT_FINGERPRINTS=AB:CD');
  expect(() => checkFunctionSettings(folder)).toThrow('ANDROID_CERT_FINGERPRINTS');
});
