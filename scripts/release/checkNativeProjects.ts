import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { runProcess } from '@dev/server/processes';

const PROJECT_DIRECTORY = path.resolve('build/prebuild');

/** Prebuild rewrites package.json, ios/ and android/, so it runs in a copy of the project. */
function copyProject(): void {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(PROJECT_DIRECTORY, { recursive: true });
  for (const name of ['package.json', 'app.config.ts']) {
    cpSync(name, path.join(PROJECT_DIRECTORY, name));
  }
  for (const name of ['assets', 'config', 'domain', 'node_modules', 'src']) {
    symlinkSync(path.resolve(name), path.join(PROJECT_DIRECTORY, name));
  }
}

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

function findCaptures(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map(([, capture]) => capture).sort();
}

function checkAndroidProject(): void {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const requestedPermissions = findCaptures(
    manifest,
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g,
  );
  assert.deepEqual(requestedPermissions, [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
  ]);
  assert.match(manifest, /<data android:scheme="earshot"\/>/);
  assert.match(
    manifest,
    RegExp(`geo.API_KEY" android:value="${process.env.GOOGLE_MAPS_ANDROID_KEY}`),
  );
  assert.match(readProjectFile('android/gradle.properties'), /extraMavenRepos.*@notifee/);
  const iconPath = 'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png';
  assert.ok(existsSync(path.join(PROJECT_DIRECTORY, iconPath)), `${iconPath} is missing`);
}

function checkIosProject(): void {
  const infoPlist = readProjectFile('ios/Earshot/Info.plist');
  // The dev client adds a local network purpose, and a build phase that removes it from releases.
  assert.match(
    readProjectFile('ios/Earshot.xcodeproj/project.pbxproj'),
    /Strip Local Network Keys/,
  );
  const purposeKeyPattern = /(NS(?!LocalNetwork)\w+UsageDescription)/g;
  const expectedPurposeKeys = [
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ];
  assert.deepEqual(findCaptures(infoPlist, purposeKeyPattern), expectedPurposeKeys);
  const translations = readProjectFile('ios/Earshot/Supporting/pt-BR.lproj/InfoPlist.strings');
  assert.deepEqual(findCaptures(translations, purposeKeyPattern), expectedPurposeKeys);
  assert.match(infoPlist, /<string>earshot<\/string>/);
  assert.match(
    readProjectFile('ios/Earshot/AppDelegate.swift'),
    RegExp(`provideAPIKey\\("${process.env.GOOGLE_MAPS_IOS_KEY}`),
  );
  assert.match(readProjectFile('ios/Podfile'), /react-native-maps\/Google/);
}

export async function checkNativeProjects(): Promise<void> {
  copyProject();
  await runProcess('expo', ['prebuild', '--no-install'], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  checkAndroidProject();
  checkIosProject();
  rmSync(PROJECT_DIRECTORY, { recursive: true });
  console.log('Native projects: permissions, purpose strings, links and keys are as expected.');
}
