// Goes as far toward a phone build as is possible without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const { resolve } = createRequire(import.meta.url);

const APP = path.dirname(import.meta.dirname);
// Prebuild rewrites package.json and any android/ or ios/ folder, so it runs on a copy.
const SCRATCH = path.join(APP, '.expo/check-native');
const CONFIGURATION = [
  'app.config.ts',
  'firebase-files.js',
  'package.json',
  'assets',
  'locales/system.json',
  'theme/palette.json',
];
const HERMES_MAGIC = 'c61fbc03c103191f';
const INVENTED_FIREBASE_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
};

function expo(cwd, ...args) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [resolve('expo/bin/cli'), ...args], {
    cwd,
    env,
    stdio: 'inherit',
  });
}

/** Generates both native projects, and returns a reader of their files. */
function prebuild(name, extraFiles = {}) {
  const root = path.join(SCRATCH, name);
  for (const file of CONFIGURATION)
    fs.cpSync(path.join(APP, file), path.join(root, file), { recursive: true });
  for (const [file, text] of Object.entries(extraFiles))
    fs.writeFileSync(path.join(root, file), text);
  expo(root, 'prebuild', '--no-install', '--template', resolve('expo/template.tgz'));
  return (file) => fs.readFileSync(path.join(root, file), 'utf8');
}

function checkAndroid(read) {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = [...manifest.matchAll(/<uses-permission [^>]*permission\.(\w+)[^>]*>/g)]
    .filter(([tag]) => !tag.includes('tools:node="remove"'))
    .map(([, permission]) => permission);
  assert.deepEqual(asked.sort(), ['CAMERA', 'INTERNET', 'READ_CONTACTS']);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/secure_store/);
  assert.match(manifest, /android:usesCleartextTraffic="false"/);
  assert.match(read('android/app/src/main/res/values-b+ko/strings.xml'), /쌈지/);
  assert.match(read('android/app/src/main/res/font/xml_pretendard.xml'), /fontWeight="700"/);
}

function checkIos(read) {
  const info = read('ios/Ssamji/Info.plist');
  const prompts = info.match(/NS\w+UsageDescription/g).sort();
  assert.deepEqual(prompts, ['NSCameraUsageDescription', 'NSContactsUsageDescription']);
  assert.match(info, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(info, /<key>UIUserInterfaceStyle<\/key>\s*<string>Light</);
  assert.match(info, /Pretendard-Bold\.otf/);
  for (const language of ['ko', 'en']) {
    const texts = read(`ios/Ssamji/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(texts.match(/NS\w+UsageDescription/g).sort(), prompts);
  }
}

const firebaseIn = (read) => ({
  android: read('android/app/build.gradle').includes('crashlytics'),
  ios: read('ios/Ssamji/AppDelegate.swift').includes('FirebaseApp.configure'),
});

function checkBundles() {
  const output = path.join(SCRATCH, 'bundles');
  expo(APP, 'export', '--platform', 'ios', '--platform', 'android', '--output-dir', output);
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(output, 'metadata.json'), 'utf8'));
  for (const platform of ['ios', 'android']) {
    const bundle = fs.readFileSync(path.join(output, fileMetadata[platform].bundle));
    assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC, `${platform} is not Hermes bytecode`);
  }
}

fs.rmSync(SCRATCH, { recursive: true, force: true });
const plain = prebuild('plain');
checkAndroid(plain);
checkIos(plain);
assert.deepEqual(firebaseIn(plain), { android: false, ios: false });
assert.deepEqual(firebaseIn(prebuild('firebase', INVENTED_FIREBASE_FILES)), {
  android: true,
  ios: true,
});
checkBundles();
fs.rmSync(SCRATCH, { recursive: true });
console.log('Both native projects have the right settings, and both Hermes bundles build.');
