import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { readQuestionFiles } from '../../learn/questionFiles';
import { OUTPUT, outputOf, PLATFORMS, refuseAny, type Platform } from './tools';

const NOT_FOR_PHONES = [
  // opening_hours is under the LGPL, and the rest would add megabytes.
  /node_modules\/(opening_hours|cities\.json|i18n-iso-countries\/langs|@photostructure|@rapideditor)\//,
  /node_modules\/(leaflet|jsqr|react-dom|react-native-web|html2canvas|(us|world)-atlas)\//,
  /node_modules\/(firebase-admin|firebase-functions|@grpc|flexsearch|minisearch|fast-check)\//,
  /^(bench|content\/questions|e2e|functions|scripts|web)\//,
  /^(src|domain)\/.*(\.web\.|__tests__)/,
];

/** Firebase's browser builds would bundle too, and then forget the sign-in or fail to connect. */
const REQUIRED = ['@firebase/auth/dist/rn/', '@firebase/firestore/dist/index.rn.js'];

const HERMES_COMPILERS: Record<string, string | undefined> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
};

function checkContents(bundle: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const files = sources.map((file) => file.replace(process.cwd(), '').replace(/^\//, ''));
  refuseAny(
    `${bundle} holds files that are not meant for a phone`,
    files.filter((file) => NOT_FOR_PHONES.some((pattern) => pattern.test(file))),
  );
  refuseAny(
    `${bundle} lacks`,
    REQUIRED.filter((part) => !files.some((file) => file.includes(part))),
  );

  const code = readFileSync(bundle, 'utf8');
  refuseAny(
    `${bundle} holds quiz questions, whose answers must stay on the server`,
    readQuestionFiles()
      .map(({ id }) => id)
      .filter((id) => code.includes(id)),
  );
}

async function compile(bundle: string): Promise<string> {
  const compiler = HERMES_COMPILERS[`${process.platform}-${process.arch}`];
  if (!compiler) return 'bundled, but Hermes ships no compiler for this computer';
  // Optimising, as a real build does, takes ten times as long.
  const args = ['-emit-binary', '-O0', '-w', '-out', `${bundle}.hbc`, bundle];
  await outputOf(`node_modules/hermes-compiler/hermesc/${compiler}`, args);
  return 'bundled, and compiled to Hermes bytecode';
}

/** Makes the release bundle as Gradle and Xcode do, and returns its path. */
async function makeBundle(platform: Platform): Promise<string> {
  const bundle = `${OUTPUT}/${platform}.js`;
  await outputOf('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--max-workers=${Math.ceil(availableParallelism() / PLATFORMS.length)}`,
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${OUTPUT}/${platform}-assets`,
  ]);
  return bundle;
}

export async function checkBundle(platform: Platform): Promise<string> {
  const bundle = await makeBundle(platform);
  checkContents(bundle);
  return compile(bundle);
}
