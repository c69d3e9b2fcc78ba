import { cpSync, readdirSync, readFileSync, statSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { scratchFolder } from '../backend/tests/operations/scratch';
import { CHECKOUT, run } from './shell';

const EXPO = path.join(CHECKOUT, 'node_modules/.bin/expo');
const FIREBASE_FILES = {
  'google-services.json': '{"project_info": {"project_id": "sample"}, "client": []}',
  'GoogleService-Info.plist': '<?xml version="1.0"?><plist version="1.0"><dict></dict></plist>',
};

test('the iOS and Android bundles export, each within 5 MB of Hermes bytecode', async () => {
  const output = scratchFolder();
  // Hermes's compiler is not published for Linux on Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const flags = [
    '-p',
    'ios',
    '-p',
    'android',
    '--output-dir',
    output,
    ...(hasCompiler ? [] : ['--no-bytecode']),
  ];
  await run(CHECKOUT, EXPO, 'export', ...flags);

  const { fileMetadata } = JSON.parse(readFileSync(path.join(output, 'metadata.json'), 'utf8'));
  for (const platform of ['ios', 'android']) {
    expect(statSync(path.join(output, fileMetadata[platform].bundle)).size).toBeLessThanOrEqual(5_000_000);
  }
});

async function prebuild(extraFiles: Record<string, string>) {
  const project = scratchFolder();
  for (const name of [
    'package.json',
    'app.config.ts',
    'react-native.config.js',
    'assets',
    'domain/appLinks.json',
  ]) {
    cpSync(path.join(CHECKOUT, name), path.join(project, name), { recursive: true });
  }
  symlinkSync(path.join(CHECKOUT, 'node_modules'), path.join(project, 'node_modules'));
  for (const [name, text] of Object.entries(extraFiles)) writeFileSync(path.join(project, name), text);
  await run(project, 'env', 'EXPO_PUBLIC_API_URL=https://races.example', EXPO, 'prebuild', '--no-install');
  return project;
}

describe.each([
  ['without', {}],
  ['with', FIREBASE_FILES],
])('prebuild %s Firebase config', (which, files) => {
  test('gives the scene life cycle, our links, only our permissions, no backups, the privacy manifest and Crashlytics to match', async () => {
    const project = await prebuild(files);
    const read = (file: string) => readFileSync(path.join(project, file), 'utf8');
    const hasFirebase = which === 'with';

    const manifest = read('android/app/src/main/AndroidManifest.xml');
    const permissions = [
      ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g),
    ]
      .filter(([, , attributes]) => !attributes.includes('tools:node="remove"'))
      .map(([, name]) => name);
    expect(permissions.sort()).toEqual(['INTERNET', 'VIBRATE']);
    expect(manifest).toContain('android:scheme="raceentry"');
    expect(manifest).toMatch(/autoVerify="true"[^]*host="races.example" android:pathPrefix="\/races\/"/);
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('"firebase_messaging_auto_init_enabled" android:value="false"');
    expect(read('android/app/build.gradle').includes('com.google.firebase.crashlytics')).toBe(hasFirebase);

    const info = read('ios/RaceEntry/Info.plist');
    expect(info).toContain('<string>raceentry</string>');
    expect(info).toContain('EXExpoAppSceneDelegate');
    expect(read('ios/RaceEntry/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
    expect(info.match(/NS(?!LocalNetwork|Calendars)\w+UsageDescription/g)).toBeNull();
    expect(read('ios/RaceEntry/RaceEntry.entitlements')).toContain('applinks:races.example');
    expect(read('ios/RaceEntry/RaceEntry.entitlements')).not.toContain('aps-environment');
    const privacy = read('ios/RaceEntry/PrivacyInfo.xcprivacy');
    expect(privacy).toContain('NSPrivacyAccessedAPICategoryUserDefaults');
    expect(privacy.includes('CrashData')).toBe(hasFirebase);
    expect(read('ios/RaceEntry/AppDelegate.swift').includes('FirebaseApp.configure()')).toBe(hasFirebase);
    expect(JSON.parse(read('ios/Podfile.properties.json'))['ios.useFrameworks']).toBe(
      hasFirebase ? 'dynamic' : undefined,
    );
    expect(readdirSync(path.join(project, 'android/app')).includes('google-services.json')).toBe(hasFirebase);

    for (const platform of ['ios', 'android']) {
      const autolinking = path.join(CHECKOUT, 'node_modules/.bin/expo-modules-autolinking');
      const linked = JSON.parse(
        await run(project, autolinking, 'react-native-config', '--json', '-p', platform),
      );
      expect(linked.dependencies).toHaveProperty(['react-native-screens']);
      expect('@react-native-firebase/crashlytics' in linked.dependencies).toBe(hasFirebase);
    }
  });
});
