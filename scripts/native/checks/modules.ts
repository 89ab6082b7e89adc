import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dependencies } from '../../../package.json';
import { OUTPUT, outputOf, refuseAny, type Platform } from './tools';

const ANDROID_ONLY = ['react-native-vision-camera-barcode-scanner'];

function hasNativeCode(name: string, platform: Platform): boolean {
  if (platform === 'ios' && ANDROID_ONLY.includes(name)) return false;
  const buildFile = platform === 'ios' ? /\.podspec$/ : /^(build\.gradle|CMakeLists)/;
  return [`node_modules/${name}`, `node_modules/${name}/${platform}`]
    .filter(existsSync)
    .some((folder) => readdirSync(folder).some((file) => buildFile.test(file)));
}

const nativeLibraries = (platform: Platform) =>
  Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && hasNativeCode(name, platform),
  );

async function autolinking<Answer>(command: string, platform: string): Promise<Answer> {
  const args = [command, '--json', `--platform=${platform}`];
  return JSON.parse(await outputOf('expo-modules-autolinking', args));
}

/** Asks what the Podfile and settings.gradle ask. */
export async function checkAutolinking(platform: Platform): Promise<string> {
  const [reactNative, expo] = await Promise.all([
    autolinking<{ dependencies: object }>('react-native-config', platform),
    autolinking<{ modules: { packageName: string }[] }>(
      'resolve',
      platform === 'ios' ? 'apple' : platform,
    ),
  ]);
  const wanted = nativeLibraries(platform);
  const libraries = Object.keys(reactNative.dependencies);
  const linked = new Set([...libraries, ...expo.modules.map(({ packageName }) => packageName)]);
  refuseAny(
    `Not linked on ${platform}`,
    wanted.filter((name) => !linked.has(name)),
  );
  refuseAny(
    `Linked on ${platform} unasked. Add to package.json, or leave out in react-native.config.js`,
    libraries.filter((name) => !wanted.includes(name)),
  );
  return `${linked.size} libraries linked`;
}

function specOf(library: string): string | undefined {
  const { codegenConfig } = JSON.parse(
    readFileSync(`node_modules/${library}/package.json`, 'utf8'),
  );
  return codegenConfig?.includesGeneratedCode ? undefined : codegenConfig?.name;
}

export async function checkCodegen(): Promise<string> {
  const folder = `${OUTPUT}/codegen`;
  await outputOf('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${folder}`,
    '--forceOutputPath',
  ]);
  const generated = readdirSync(folder, { recursive: true }).join('\n');
  const specs = nativeLibraries('ios').flatMap((library) => specOf(library) ?? []);
  refuseAny(
    'Codegen made nothing for',
    specs.filter((spec) => !generated.includes(spec)),
  );
  return `${specs.length} specs generated`;
}
