import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { packaged } from '../server/paths';
import { announce, run } from './support/run';
import { withScratch } from './support/scratch';

const settings = {
  PUBLIC_URL: 'https://gifts.example',
  APP_ID: 'example.gifts.app',
  APPLE_TEAM_ID: 'ABCDE12345',
  FIREBASE_ANDROID_FILE: '',
  FIREBASE_IOS_FILE: '',
  EXPO_OFFLINE: '1',
};

const projectFiles = [
  'package.json',
  'app.config.ts',
  'firebaseFiles.js',
  'firebase.json',
  'react-native.config.js',
  'assets',
];

const dummyFirebaseFiles = {
  'google-services.json': '{ "project_info": { "project_id": "dummy" }, "client": [] }',
  'GoogleService-Info.plist': '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
};

/** A copy of the app's configuration, so that the checkout's own native folders are left alone. */
function copyProject(folder: string): string {
  const project = path.join(folder, 'mobile');
  mkdirSync(project);
  for (const name of projectFiles)
    cpSync(packaged(`mobile/${name}`), path.join(project, name), { recursive: true });
  symlinkSync(packaged('node_modules'), path.join(folder, 'node_modules'), 'junction');
  return project;
}

function checkAndroid(read: (file: string) => string, firebase: boolean): void {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = manifest.matchAll(
    /<uses-permission android:name="([^"]+)"(?![^>]*tools:node="remove")/g,
  );
  assert.deepEqual([...asked].map(([, name]) => name).sort(), [
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
  assert.match(manifest, /android:autoVerify="true"/);
  assert.match(manifest, /android:host="gifts.example" android:pathPrefix="\/app\/invite\/"/);
  assert.match(manifest, /android:allowBackup="false"/);

  const resource = (file: string): string => read(`android/app/src/main/res/${file}`);
  assert.match(resource('xml/locales_config.xml'), /"en".*"fr".*"nl"/s);
  assert.match(
    resource('mipmap-anydpi-v26/ic_launcher.xml'),
    /ic_launcher_foreground.*ic_launcher_monochrome/s,
  );
  assert.match(resource('values/styles.xml'), /splashscreen_logo/);

  const gradle = read('android/app/build.gradle');
  assert.match(gradle, /applicationId 'example.gifts.app'/);
  assert.equal(gradle.includes('com.google.firebase.crashlytics'), firebase);
}

function checkIos(read: (file: string) => string, firebase: boolean): void {
  const app = (file: string): string => read(`ios/GiftDiscovery/${file}`);
  assert.doesNotMatch(app('Info.plist'), /UsageDescription|UIBackgroundModes/);
  assert.match(app('Info.plist'), /CFBundleLocalizations.*>en<.*>fr<.*>nl</s);
  assert.match(app('GiftDiscovery.entitlements'), /applinks:gifts.example/);
  assert.doesNotMatch(app('GiftDiscovery.entitlements'), /aps-environment/);
  assert.match(app('Images.xcassets/AppIcon.appiconset/Contents.json'), /"filename"/);
  assert.match(app('SplashScreen.storyboard'), /SplashScreenLogo/);
  assert.equal(app('AppDelegate.swift').includes('FirebaseApp.configure()'), firebase);

  const project = read('ios/GiftDiscovery.xcodeproj/project.pbxproj');
  assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "?example.gifts.app/);
  assert.match(project, /DEVELOPMENT_TEAM = "?ABCDE12345/);
}

function checkLinking(project: string, firebase: boolean): void {
  for (const platform of ['android', 'ios']) {
    const linked = execFileSync(
      process.execPath,
      [
        packaged('node_modules/expo/bin/autolinking'),
        'react-native-config',
        '--json',
        '--platform',
        platform,
      ],
      { cwd: project, env: { ...process.env, ...settings }, encoding: 'utf8' },
    );
    const { dependencies } = JSON.parse(linked) as { dependencies: object };
    assert.ok('react-native-screens' in dependencies);
    assert.equal('@react-native-firebase/crashlytics' in dependencies, firebase);
  }
}

for (const firebase of [false, true]) {
  announce(`Generating both native projects ${firebase ? 'with' : 'without'} Firebase`);
  await withScratch(async (folder) => {
    const project = copyProject(folder);
    for (const [name, text] of Object.entries(firebase ? dummyFirebaseFiles : {})) {
      writeFileSync(path.join(project, name), text);
    }
    await run('npx expo prebuild --no-install', { cwd: project, env: settings });

    const read = (file: string): string => readFileSync(path.join(project, file), 'utf8');
    checkAndroid(read, firebase);
    checkIos(read, firebase);
    checkLinking(project, firebase);
    assert.equal(existsSync(path.join(project, 'android/app/google-services.json')), firebase);
  });
}
console.log('Both projects are as expected, with and without Firebase.');
