import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { LANGUAGES } from '../../../domain/languages';
import { APP_SCHEME } from '../../../domain/links';
import { fonts } from '../../../src/theme';
import { infoPlistStrings, usageDescriptions } from '../infoPlistStrings';

const read = (file: string) => readFileSync(file, 'utf8');
const info = plist.parse(read('ios/WineBeerGuide/Info.plist'));
const project = read('ios/WineBeerGuide.xcodeproj/project.pbxproj');
const appDelegate = read('ios/WineBeerGuide/AppDelegate.swift');

test('starts in a scene, through a delegate that Expo has', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  expect(read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(
    `@objc(${scene.UISceneDelegateClassName})`,
  );
  expect(appDelegate).toContain('AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider');
  expect(appDelegate).not.toMatch(/UIWindow\(|startReactNative/);
  expect(read('index.js')).toContain("registerComponent('main'");
});

test('takes links by scheme and by host', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([APP_SCHEME]);
  const entitlements = plist.parse(read('ios/WineBeerGuide/WineBeerGuide.entitlements'));
  expect(entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:$(LINK_HOST)']);
  expect(project).toContain('CODE_SIGN_ENTITLEMENTS = WineBeerGuide/WineBeerGuide.entitlements');
});

test('compiles in exactly the permissions that the app asks for', () => {
  const asked = read('src/platform/permissions.ts').match(/(?<=IOS\.)\w+/g)!;
  const compiled = /setup_permissions\(%w\[(.+)\]/.exec(read('ios/Podfile'))![1]!.split(' ');
  expect(compiled.map((name) => name.toUpperCase()).sort()).toEqual(
    asked.map((name) => name.replaceAll('_', '')).sort(),
  );
});

test('explains each permission, and bundles every language', () => {
  expect(info).toMatchObject(usageDescriptions('en'));
  expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
  for (const language of LANGUAGES) {
    expect(project).toContain(`${language}.lproj/InfoPlist.strings`);
  }
});

test('the permission texts are up to date (if not: npm run permission-texts)', () => {
  const stale = infoPlistStrings().filter((file) => read(file.path) !== file.text);
  expect(stale.map((file) => file.path)).toEqual([]);
});

test('bundles a font under each name that the theme uses, and the icon fonts', () => {
  const textFonts = project.match(/node_modules\/[^"]+\.ttf/g)!;
  const iconFonts = ['ionicons/fonts/Ionicons', 'material-design-icons/fonts/MaterialDesignIcons']
    .map((font) => `node_modules/@react-native-vector-icons/${font}.ttf`)
    .filter(existsSync);
  expect(info.UIAppFonts).toEqual([...textFonts, ...iconFonts].map((file) => path.basename(file)));

  // A font holds its PostScript name in big-endian UTF-16.
  const isNamed = (name: string) => (file: string) =>
    readFileSync(file).includes(Buffer.from(name, 'utf16le').swap16());
  expect(Object.values(fonts).filter((name) => !textFonts.some(isNamed(name)))).toEqual([]);
});

test.each(['AppIcon', 'Seasonal'])('has the icon %s, opaque as the App Store demands', (name) => {
  expect(project).toMatch(new RegExp(`APPICON_NAMES? = ${name};`));
  const png = readFileSync(`ios/WineBeerGuide/Images.xcassets/${name}.appiconset/icon.png`);
  const header = { width: png.readUInt32BE(16), hasAlpha: Boolean(png.readUInt8(25) & 4) };
  expect(header).toEqual({ width: 1024, hasAlpha: false });
});

test('the icon changer is patched to be found, and to wait for the answer of iOS', () => {
  const library = 'node_modules/react-native-change-icon/ios';
  expect(read(`${library}/ChangeIcon.h`)).not.toContain('NativeChangeIconSpec');
  expect(read(`${library}/ChangeIcon.mm`)).toContain('error.localizedDescription');
});

test('checks the settings before each build', () => {
  expect(project).toContain('$SRCROOT/update-settings.sh');
});
