import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createAppLinksRouter } from '@shoal/server/platform/http/app-links';
import express from 'express';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import { dependencies } from '../../package.json';
import { ROOT } from '../../tools/production';

const { stdout } = await promisify(execFile)('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  cwd: ROOT,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', PUBLIC_URL: 'https://shoal.example' },
});
const config = JSON.parse(stdout);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const androidManifest = config._internal.modResults.android.manifest.manifest;

/** Gradle merges each library's manifest into the app's, which introspection does not show. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

describe('permissions', () => {
  test('Android declares only the permissions that the app uses', () => {
    const declarations = androidManifest['uses-permission'].map(({ $: attributes }) => ({
      name: attributes['android:name'],
      isBlocked: attributes['tools:node'] === 'remove',
    }));
    const permissions = new Set([...declarations.map(({ name }) => name), ...listLibraryPermissions()]);
    for (const { name, isBlocked } of declarations) if (isBlocked) permissions.delete(name);

    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      // Restores the scheduled reminders after a restart.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      // expo-image-picker requires it for the camera before Android 10.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('iOS declares only the permissions that the app uses, each with its purpose', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCalendarsUsageDescription: expect.stringContaining('the events that you choose'),
      NSCameraUsageDescription: expect.stringContaining('receipts'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('events near you'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('attach a receipt'),
    });
  });
});

describe('icons', () => {
  test.each([config.icon, config.android.adaptiveIcon.foregroundImage])(
    '%s is a PNG of 1024 × 1024',
    async (path) => {
      expect(await sharp(join(ROOT, path)).metadata()).toMatchObject({
        format: 'png',
        width: 1024,
        height: 1024,
      });
    },
  );

  test('the iOS icon is opaque, as the App Store requires', async () => {
    expect(await sharp(join(ROOT, config.icon)).stats()).toMatchObject({ isOpaque: true });
  });
});

describe('links to PUBLIC_URL', () => {
  const CERT_SHA256 = Array(32).fill('AB').join(':');

  async function fetchWellKnownFile(fileName, settings) {
    const server = express().use(createAppLinksRouter(settings)).listen(0, '127.0.0.1');
    onTestFinished(() => void server.close());
    await once(server, 'listening');
    const response = await fetch(`http://127.0.0.1:${server.address().port}/.well-known/${fileName}`);
    return response.json();
  }

  test('the iOS app claims the host', () => {
    expect(entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:shoal.example']);
  });

  test('the Android app claims the host', () => {
    expect(androidManifest.application[0].activity[0]['intent-filter']).toContainEqual(
      expect.objectContaining({
        $: expect.objectContaining({ 'android:autoVerify': 'true' }),
        data: [{ $: { 'android:scheme': 'https', 'android:host': 'shoal.example' } }],
      }),
    );
  });

  test('the server authorises the iOS bundle identifier', async () => {
    const { applinks } = await fetchWellKnownFile('apple-app-site-association', {
      APPLE_TEAM_ID: 'ABCDE12345',
    });

    expect(applinks.details).toMatchObject([{ appIDs: [`ABCDE12345.${config.ios.bundleIdentifier}`] }]);
  });

  test('the server authorises the Android package', async () => {
    const statements = await fetchWellKnownFile('assetlinks.json', { ANDROID_CERT_SHA256: CERT_SHA256 });

    expect(statements).toMatchObject([
      { target: { package_name: config.android.package, sha256_cert_fingerprints: [CERT_SHA256] } },
    ]);
  });

  test('the server authorises no app without the setting', async () => {
    expect(await fetchWellKnownFile('assetlinks.json', {})).toEqual([]);
  });
});
