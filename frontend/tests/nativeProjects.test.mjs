// The iOS and Android projects as `expo prebuild` makes them, in a copy of the app's configuration.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('../..', import.meta.url));
const copy = mkdtempSync(path.join(tmpdir(), 'housing-prebuild-'));
const read = (file) => readFileSync(path.join(copy, 'frontend', file), 'utf8');

before(() => {
  for (const name of ['node_modules', 'common'])
    symlinkSync(path.join(root, name), path.join(copy, name), 'junction');
  for (const name of ['app.config.js', 'package.json', 'assets', 'scripts']) {
    cpSync(path.join(root, 'frontend', name), path.join(copy, 'frontend', name), { recursive: true });
  }
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'prebuild', '--no-install'], {
    cwd: path.join(copy, 'frontend'),
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://housing.example.com',
    },
  });
});

after(() => rmSync(copy, { recursive: true }));

test('iOS starts through a scene, as Xcode 27 demands', () => {
  assert.match(read('ios/TenantHousing/Info.plist'), /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
  const delegate = read('ios/TenantHousing/AppDelegate.swift');
  assert.match(delegate, /ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /UIWindow\(frame/);
});

test('iOS asks for no more than it uses, in the reader’s language, and claims the server’s links', () => {
  assert.deepEqual(
    read('ios/TenantHousing/Info.plist')
      .match(/NS\w+(?=UsageDescription)/g)
      .sort(),
    ['NSCamera', 'NSLocalNetwork', 'NSPhotoLibrary'],
  );
  const { NSCameraUsageDescription: inPolish } = JSON.parse(read('../common/locales/pl/permissions.json'));
  assert.ok(read('ios/TenantHousing/Supporting/pl.lproj/InfoPlist.strings').includes(inPolish));
  const entitlements = read('ios/TenantHousing/TenantHousing.entitlements');
  assert.match(entitlements, /applinks:housing\.example\.com/);
  assert.doesNotMatch(entitlements, /aps-environment/);
});

test('Android makes no backup, speaks no plain HTTP, drops unused permissions and claims the server’s links', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  for (const permission of ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'c2dm.permission.RECEIVE']) {
    assert.ok(manifest.includes(`${permission}" tools:node="remove"`), permission);
  }
  assert.match(manifest, /android:host="housing\.example\.com" android:pathPrefix="\/app"/);
});
