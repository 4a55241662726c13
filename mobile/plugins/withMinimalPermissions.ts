import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

const UNUSED_ANDROID_PERMISSIONS = [
  // Expo's template. The system photo picker needs no storage permission.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-network, for getIpAddressAsync only.
  'android.permission.ACCESS_WIFI_STATE',
  // WorkManager, for foreground workers, which expo-background-task does not start.
  'android.permission.FOREGROUND_SERVICE',
  // Firebase Cloud Messaging and the Play install referrer, both through expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, through expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const ANDROID_9_API_LEVEL = '28';

/** Up to Android 9, expo-image-picker opens the camera only with WRITE_EXTERNAL_STORAGE. */
function withLegacyStorageLimit(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, modConfig => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
        Object.assign(attributes, { 'android:maxSdkVersion': ANDROID_9_API_LEVEL });
      }
    }
    return modConfig;
  });
}

/** expo-notifications adds the entitlement, which local notifications do not need. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, modConfig => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** expo-task-manager adds the `fetch` mode, but expo-background-task uses only `processing`. */
function withoutBackgroundFetch(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, modConfig => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter(mode => mode !== 'fetch');
    return modConfig;
  });
}

/** Must be first in `plugins`: mods run in reverse order, so it then sees what the others add. */
export default function withMinimalPermissions(config: ExpoConfig): ExpoConfig {
  return withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_ANDROID_PERMISSIONS],
    withLegacyStorageLimit,
    withoutPushEntitlement,
    withoutBackgroundFetch,
  ]);
}
