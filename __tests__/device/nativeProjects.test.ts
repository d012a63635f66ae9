import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { name as moduleName } from '../../app.json';
import { dependencies, version } from '../../package.json';

const XCODE_PROJECT = 'ios/Tallyline.xcodeproj/project.pbxproj';
const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const FONT_FILES = readdirSync('assets/fonts').filter(fileName => fileName.endsWith('.ttf'));

function readText(path) {
  return readFileSync(path, 'utf8');
}

function listCaptures(path, pattern) {
  return [...readText(path).matchAll(pattern)].map(match => match[1]);
}

it('has the version of package.json in the Android project', () => {
  expect(listCaptures('android/app/build.gradle', /versionName "(.+)"/g)).toEqual([version]);
});

it('has the version of package.json in both iOS configurations', () => {
  expect(listCaptures(XCODE_PROJECT, /MARKETING_VERSION = (.+);/g)).toEqual([version, version]);
});

it.each([
  ['android/app/src/main/java/app/tallyline/MainActivity.kt', /getMainComponentName.* = "(.+)"/g],
  ['ios/Tallyline/SceneDelegate.swift', /withModuleName: "(.+)"/g],
])('starts the module of app.json in %s', (path, pattern) => {
  expect(listCaptures(path, pattern)).toEqual([moduleName]);
});

it('starts the time zone task by the name under which JavaScript registers it', () => {
  const receiverPath = 'android/app/src/main/java/app/tallyline/TimeZoneReceiver.kt';
  const [taskName] = listCaptures('src/device/native/notifications.ts', /TASK_NAME = '(.+)'/g);

  expect(listCaptures(receiverPath, /TASK_NAME = "(.+)"/g)).toEqual([taskName]);
});

it.each(FONT_FILES)('copies and registers %s on iOS', fileName => {
  expect(readText(XCODE_PROJECT)).toContain(`/* ${fileName} in Resources */,`);
  expect(readText('ios/Tallyline/Info.plist')).toContain(`<string>${fileName}</string>`);
});

it('holds only the Android permissions in use after merging the library manifests', () => {
  const libraryManifests = Object.keys(dependencies)
    .map(packageName => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const removedPermissions = listCaptures(APP_MANIFEST, /permission\.(\w+)" tools:node="remove"/g);

  const permissions = [APP_MANIFEST, ...libraryManifests]
    .flatMap(path => listCaptures(path, /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g))
    .filter(permission => !removedPermissions.includes(permission));

  expect([...new Set(permissions)].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});
