import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { DOMParser } from '@xmldom/xmldom';
import { APP_SCHEME } from '../../../domain/links';
import { dependencies } from '../../../package.json';
import { fonts } from '../../../src/theme';

const read = (file: string) => readFileSync(file, 'utf8');
const MAIN = 'android/app/src/main';
const gradle = read('android/app/build.gradle');
const manifestText = read(`${MAIN}/AndroidManifest.xml`);
const manifest = new DOMParser().parseFromString(manifestText, 'text/xml').documentElement;

const all = (tag: string, within = manifest) => Array.from(within.getElementsByTagName(tag));
const values = (attribute: string, elements: Element[]) =>
  elements.map((element) => element.getAttribute(`android:${attribute}`));

test('asks for no permission beyond those that the app uses', () => {
  const kept = all('uses-permission').filter((each) => !each.hasAttribute('tools:node'));
  const asked = read('src/platform/permissions.ts').match(/(?<=ANDROID\.)\w+/g)!;
  expect(values('name', kept).sort()).toEqual(
    [...asked, 'INTERNET', 'POST_NOTIFICATIONS'].map((name) => `android.permission.${name}`).sort(),
  );
});

test('takes links in an activity that no icon change disables', () => {
  const activities = all('activity');
  expect(values('launchMode', activities)).toEqual(['singleTask']);
  expect(values('scheme', all('data', activities[0]))).toEqual([APP_SCHEME, 'https']);
  expect(values('autoVerify', all('intent-filter', activities[0]))).toEqual(['', 'true']);
  expect(values('name', all('category', activities[0])).join()).not.toContain('LAUNCHER');
});

test('has a launcher alias for each icon, under the id by which the library finds them', () => {
  const aliases = all('activity-alias');
  expect(values('name', aliases)).toEqual(['.MainActivityDefault', '.MainActivitySeasonal']);
  expect(values('enabled', aliases)).toEqual(['true', 'false']);
  for (const alias of aliases) {
    expect(values('name', all('category', alias))).toEqual(['android.intent.category.LAUNCHER']);
  }
  expect(gradle).toContain(`applicationId ${/namespace (".+")/.exec(gradle)![1]}`);
  expect(gradle).not.toContain('applicationIdSuffix');
});

test('the icon changer is patched to know its icon after a launch by link', () => {
  const library = 'node_modules/react-native-change-icon/android/src/main/java';
  expect(read(`${library}/com/reactnativechangeicon/ChangeIconModule.java`)).toContain(
    'getLaunchIntentForPackage',
  );
});

test('every resource that is referred to exists', () => {
  const files = readdirSync(`${MAIN}/res`, { recursive: true, encoding: 'utf8' });
  const xml = files.filter((file) => file.endsWith('.xml')).map((f) => read(`${MAIN}/res/${f}`));
  const text = [manifestText, ...xml].join('\n');
  const defined = [
    ...files.map((file) => file.replace(/^(\w+).*\/(\w+)\.\w+$/, '@$1/$2')),
    ...[...text.matchAll(/<(\w+) name="(\w+)"/g)].map(([, type, name]) => `@${type}/${name}`),
  ];
  const smallIcon = /smallIcon: '(\w+)'/.exec(read('src/platform/notifications.ts'))![1];
  // Names that start with abc_ are AppCompat's.
  const used = [...text.match(/@\w+\/(?!abc_)\w+/g)!, `@drawable/${smallIcon}`];
  expect(used.filter((resource) => !defined.includes(resource))).toEqual([]);
});

test('Gradle fills in the placeholders of the manifest', () => {
  const filled = gradle.match(/(?<=manifestPlaceholders\[")\w+/g)!;
  // React Native's plug-in allows plain HTTP in debug builds only.
  expect(manifestText.match(/(?<=\$\{)\w+/g)!.sort()).toEqual([...filled, 'usesCleartextTraffic']);
});

test('copies a font to each name that the theme uses', () => {
  const weights = read('android/app/fonts.gradle').match(/(?<=")\d{3}\w+/g)!;
  const copied = weights
    .filter((name) => existsSync(`node_modules/@expo-google-fonts/inter/${name}/Inter_${name}.ttf`))
    .map((name) => name.replace(/\d+/, 'Inter-'));
  expect(copied).toEqual(Object.values(fonts));
  expect(gradle).toContain('apply from: "fonts.gradle"');
});

test("finds Notifee's core, and needs no repository that Gradle has dropped", () => {
  const [folder] = /node_modules\/@notifee[^"]+/.exec(read('android/build.gradle'))!;
  expect(existsSync(`${folder}/app/notifee/core`)).toBe(true);
  const onJcenter = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/build.gradle`)
    .filter((file) => existsSync(file) && read(file).includes('jcenter()'));
  expect(onJcenter).toEqual([]);
});

test('checks the settings before a release build', () => {
  expect(gradle).toMatch(/"preReleaseBuild"\) task\.dependsOn\(checkReleaseSettings\)/);
});
