import { appLinkPaths, bibleAppSchemes } from '@notebook/model';
import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path) => readFileSync(join(project, path), 'utf8');
const schemes = bibleAppSchemes.map((scheme) => scheme.replace(':', ''));

// In a copy, because prebuild writes into the project it is given.
beforeAll(async () => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(join('apps/mobile', name), join(project, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  await promisify(execFile)(
    process.execPath,
    [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: project,
      env: {
        PATH: process.env.PATH,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_SERVER_URL: 'https://notes.example.org',
        EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123.apps.googleusercontent.com',
      },
    },
  );
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

describe('the iOS project', () => {
  const info = () => read('ios/StudyNotebook/Info.plist');
  const entitlements = () => read('ios/StudyNotebook/StudyNotebook.entitlements');

  test("may ask after every Bible app, and takes Google's answer", () => {
    for (const scheme of [...schemes, 'com.googleusercontent.apps.123']) {
      expect(info()).toContain(`<string>${scheme}</string>`);
    }
  });

  test('asks only for the camera, for photos, and for the local network that the development client uses', () => {
    const reasons = (text) => text.match(/\w+(?=UsageDescription)/g).sort();
    const forPhotos = ['NSCamera', 'NSPhotoLibrary', 'NSPhotoLibraryAdd'];
    expect(reasons(info())).toEqual([...forPhotos, 'NSLocalNetwork'].sort());
    for (const [language, word] of Object.entries({
      en: 'your note',
      pt: 'sua nota',
      es: 'tu nota',
    })) {
      const strings = read(`ios/StudyNotebook/Supporting/${language}.lproj/InfoPlist.strings`);
      expect(reasons(strings)).toEqual(forPhotos);
      expect(strings).toContain(word);
    }
    expect(read('ios/StudyNotebook/PrivacyInfo.xcprivacy')).toContain('TypePhotosorVideos');
    expect(entitlements()).not.toContain('aps-environment');
  });

  test("signs in with Apple and opens the server's links", () => {
    expect(entitlements()).toContain('com.apple.developer.applesignin');
    expect(entitlements()).toContain('applinks:notes.example.org');
  });

  test('starts in a scene, as Xcode 27 requires', () => {
    expect(info()).toMatch(/UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s);
    expect(read('ios/StudyNotebook/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('runs on tablets, declares no tracking, and is named in Portuguese', () => {
    expect(read('ios/StudyNotebook.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
    expect(read('ios/StudyNotebook/PrivacyInfo.xcprivacy')).toMatch(
      /NSPrivacyTracking<\/key>\s*<false\/>/,
    );
    expect(read('ios/StudyNotebook/Supporting/pt.lproj/InfoPlist.strings')).toContain(
      'Caderno Bíblico',
    );
  });
});

describe('the Android project', () => {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');

  test('can see every Bible app, and still the browsers', () => {
    const [queries] = /<queries>.*<\/queries>/s.exec(manifest());
    for (const scheme of [...schemes, 'https'])
      expect(queries).toContain(`android:scheme="${scheme}"`);
  });

  test('adds only the network and what the camera needs before Android 10, and has push and backup off', () => {
    const kept = manifest()
      .match(/<uses-permission[^>]*>/g)
      .filter((line) => !line.includes('tools:node="remove"'));
    expect(kept).toEqual([
      '<uses-permission android:name="android.permission.INTERNET"/>',
      expect.stringContaining('WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"'),
    ]);
    expect(manifest()).toContain('RECORD_AUDIO" tools:node="remove"');
    expect(manifest()).toContain('"firebase_messaging_auto_init_enabled" android:value="false"');
    expect(manifest()).toContain('android:allowBackup="false"');
  });

  test('opens invite and reset links, and is named in Spanish', () => {
    const claimed = manifest().match(/(?<=host="notes.example.org" android:pathPrefix=")[^"]+/g);
    expect(claimed).toEqual(appLinkPaths);
    expect(read('android/app/src/main/res/values-b+es/strings.xml')).toContain('Cuaderno Bíblico');
  });
});
