import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import appJson from '../app.json';
import manifestJson from '../package.json';

const APP = join(__dirname, '..');
const MAIN = 'android/app/src/main';
const read = file => readFileSync(join(APP, file), 'utf8');
const matches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

function expectToExist(folder, paths) {
  expect(paths.length).toBeGreaterThan(0);
  expect(paths.filter(path => !existsSync(resolve(APP, folder, path)))).toEqual(
    [],
  );
}

test('every library with native code is linked on both platforms', () => {
  const { dependencies, project } = JSON.parse(
    execFileSync(
      process.execPath,
      [require.resolve('@react-native-community/cli/build/bin.js'), 'config'],
      { cwd: APP },
    ),
  );
  const native = Object.keys(manifestJson.dependencies).filter(name =>
    existsSync(join(APP, '../node_modules', name, 'android')),
  );
  expect(native).toContain('@notifee/react-native');
  expect(
    native.filter(
      name =>
        !dependencies[name]?.platforms.android ||
        !dependencies[name]?.platforms.ios,
    ),
  ).toEqual([]);
  expect(project.android.packageName).toBe('com.schoolnoticeboard');
});

test.each(['android/settings.gradle', 'android/app/build.gradle'])(
  'each path in %s exists',
  file => {
    expectToExist(
      dirname(file),
      matches(read(file), /["'](\.\.\/[^"']+)["']/g),
    );
  },
);

test('each file of the Xcode project exists', () => {
  expectToExist(
    'ios',
    matches(
      read('ios/SchoolNoticeBoard.xcodeproj/project.pbxproj'),
      /(?:path|INFOPLIST_FILE) = "?(SchoolNoticeBoard\/[^;"]+)/g,
    ),
  );
});

test('each Android resource that is named exists', () => {
  const named = matches(
    read(`${MAIN}/AndroidManifest.xml`) + read(`${MAIN}/res/values/styles.xml`),
    /@((?:xml|drawable)\/\w+)/g,
  );
  const icons = matches(
    read('src/services/push/notifier.ts'),
    /smallIcon: '(\w+)'/g,
  ).map(name => `drawable/${name}`);
  expectToExist(
    `${MAIN}/res`,
    [...named, ...icons].map(name => `${name}.xml`),
  );
});

test('both projects start the component that the bundle registers', () => {
  expect(read(`${MAIN}/java/com/schoolnoticeboard/MainActivity.kt`)).toContain(
    `"${appJson.name}"`,
  );
  expect(read('ios/SchoolNoticeBoard/AppDelegate.swift')).toContain(
    `withModuleName: "${appJson.name}"`,
  );
});

test.each([
  /permission.POST_NOTIFICATIONS/,
  /permission.FOREGROUND_SERVICE_SPECIAL_USE/,
  /SCHEDULE_EXACT_ALARM" tools:node="remove"/,
  /app.notifee.core.ForegroundService"[^>]*foregroundServiceType="specialUse"[^>]*tools:replace="android:foregroundServiceType"/,
  /<queries>\s*<package android:name="com.kakao.talk"/,
  /action.SENDTO" \/>\s*<data android:scheme="smsto"/,
  /allowBackup="false"/,
  /usesCleartextTraffic="\$\{usesCleartextTraffic\}"/,
])('the Android manifest has %s', entry => {
  expect(read(`${MAIN}/AndroidManifest.xml`)).toMatch(entry);
});

test.each([
  ['UIBackgroundModes', '<string>fetch<'],
  ['BGTaskSchedulerPermittedIdentifiers', 'com.transistorsoft.fetch'],
  ['LSApplicationQueriesSchemes', 'kakaolink'],
  ['NSAllowsArbitraryLoads', '<false/>'],
  ['RCTAsyncStorageExcludeFromBackup', '<true/>'],
  ['NSPhotoLibraryUsageDescription', 'never reads your photos'],
  ['UIViewControllerBasedStatusBarAppearance', '<true/>'],
  ['UISceneDelegateClassName', '$(PRODUCT_MODULE_NAME).SceneDelegate<'],
  ['UIAppFonts', 'Ionicons.ttf'],
])('Info.plist sets %s', (key, value) => {
  expect(
    read('ios/SchoolNoticeBoard/Info.plist')
      .split('<key>')
      .find(entry => entry.startsWith(`${key}<`)),
  ).toContain(value);
});

test('the scene that Info.plist names has its delegate', () => {
  expect(read('ios/SchoolNoticeBoard/AppDelegate.swift')).toContain(
    'class SceneDelegate: UIResponder, UIWindowSceneDelegate',
  );
});

test.each(['ko', 'en'])('each purpose in Info.plist is in %s', language => {
  const [stated, translated] = [
    'Info.plist',
    `${language}.lproj/InfoPlist.strings`,
  ].map(file =>
    matches(read(`ios/SchoolNoticeBoard/${file}`), /(\w+UsageDescription)/g),
  );
  expect(translated).toEqual(stated);
});
