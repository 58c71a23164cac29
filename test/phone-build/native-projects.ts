import assert from 'node:assert/strict';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { LANGUAGES } from '@neeljyot/domain/language';

import { APP, expo, ROOT, SCRATCH } from './expo';

const MAP_KEY = 'a-made-up-map-key';

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const IOS_REASONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const allOf = (pattern: RegExp, text: string) =>
  [...text.matchAll(pattern)].map(([, found]) => found).sort();
const reasonsIn = (text: string) => allOf(/(NS\w+UsageDescription)/g, text);

type Read = (path: string) => string;

/** In a copy, since prebuild rewrites package.json. */
function prebuild(isFullySet: boolean): Read {
  const project = join(SCRATCH, isFullySet ? 'full' : 'bare');
  for (const part of ['app.config.ts', 'package.json', 'assets', 'locales/permissions.json'])
    cpSync(join(APP, part), join(project, part), { recursive: true });
  if (isFullySet) {
    writeFileSync(join(project, 'google-services.json'), '{}');
    writeFileSync(join(project, 'GoogleService-Info.plist'), '<plist><dict></dict></plist>');
  }
  expo(project, ['prebuild', '--no-install'], { GOOGLE_MAPS_API_KEY: isFullySet ? MAP_KEY : '' });
  return (path) => readFileSync(join(project, path), 'utf8');
}

function checkAndroid(read: Read, isFullySet: boolean) {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = allOf(/"android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g, manifest);
  assert.deepEqual(asked, ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:scheme="neeljyot"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.equal(manifest.includes(MAP_KEY), isFullySet);
  assert.equal(read('android/app/build.gradle').includes('firebase.crashlytics'), isFullySet);
}

function checkIos(read: Read, isFullySet: boolean) {
  const info = read('ios/Neeljyot/Info.plist');
  assert.deepEqual(reasonsIn(info), IOS_REASONS);
  assert.doesNotMatch(info, /NSAllows\w+<\/key>\s*<true/);
  for (const language of LANGUAGES) {
    const words = read(`ios/Neeljyot/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(reasonsIn(words), IOS_REASONS);
  }
  const start = read('ios/Neeljyot/AppDelegate.swift');
  assert.equal(start.includes(MAP_KEY), isFullySet);
  assert.equal(start.includes('FirebaseApp.configure'), isFullySet);
}

export function checkNativeProjects(): void {
  for (const isFullySet of [false, true]) {
    const read = prebuild(isFullySet);
    checkAndroid(read, isFullySet);
    checkIos(read, isFullySet);
  }
  const dev = expo(join(ROOT, 'dev/phone'), ['config', '--json'], { EXPO_PUBLIC_API_URL: '' });
  assert.equal(JSON.parse(dev).extra.apiUrl, 'http://localhost:4000');
}
