import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { uniqBy } from 'es-toolkit';
import { AndroidConfig, type AndroidManifest, type InfoPlist } from 'expo/config-plugins';

import mobilePackage from '../../mobile/package.json';

import { REPOSITORY_DIRECTORY, runExpo } from './expoCli';

const EXPECTED_NATIVE_CONFIG = {
  androidPermissions: [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE maxSdkVersion=28',
  ],
  androidCleartextTraffic: 'false',
  iosUsageDescriptions: [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ],
  iosBackgroundModes: ['processing'],
  iosTransportSecurity: { NSAllowsLocalNetworking: false },
  iosEntitlements: {},
};

interface ModResults {
  android: { manifest: AndroidManifest };
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
}

/** Gradle merges these into the app's manifest, but introspection does not. */
function readLibraryManifests(): Promise<AndroidManifest[]> {
  const manifestPaths = Object.keys(mobilePackage.dependencies)
    .map(name =>
      path.join(REPOSITORY_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml')
    )
    .filter(existsSync);
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

/** The first of `manifests` that names a permission decides whether it is kept. */
function listMergedPermissions(manifests: AndroidManifest[]): string[] {
  const declarations: Partial<Record<string, string>>[] = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(element => element.$);
  return uniqBy(declarations, attributes => attributes['android:name'])
    .filter(attributes => attributes['tools:node'] !== 'remove')
    .map(({ 'android:name': name, 'android:maxSdkVersion': maxSdkVersion }) =>
      maxSdkVersion ? `${name} maxSdkVersion=${maxSdkVersion}` : `${name}`
    )
    .toSorted();
}

/** Does not cover the manifests of Maven dependencies, which only a Gradle build downloads. */
export async function checkNativeConfig(): Promise<void> {
  const introspection = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
  const { android, ios }: ModResults = introspection._internal.modResults;
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);
  const nativeConfig = {
    androidPermissions: listMergedPermissions([
      android.manifest,
      ...(await readLibraryManifests()),
    ]),
    androidCleartextTraffic: application.$['android:usesCleartextTraffic'],
    iosUsageDescriptions: Object.keys(ios.infoPlist)
      .filter(key => key.endsWith('UsageDescription'))
      .toSorted(),
    iosBackgroundModes: ios.infoPlist.UIBackgroundModes,
    iosTransportSecurity: ios.infoPlist.NSAppTransportSecurity,
    iosEntitlements: ios.entitlements,
  };
  assert.deepEqual(nativeConfig, EXPECTED_NATIVE_CONFIG);
}
