const { AndroidConfig, withInfoPlist } = require('expo/config-plugins');

/** Android permissions that Expo's template or a library's own manifest would add. */
const UNUSED_ANDROID_PERMISSIONS = [
  // The template. A debug build gets the overlay permission back from its own manifest.
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The template, expo-file-system and expo-image-picker. The app keeps its files in its own
  // folder, and the system's photo picker needs no permission.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-network, for the phone's IP address. The app asks only whether it is online.
  'android.permission.ACCESS_WIFI_STATE',
  // expo-notifications, through Firebase. Every notification here is local.
  'com.google.android.c2dm.permission.RECEIVE',
  // expo-notifications, through ShortcutBadger. The app puts no count on its icon.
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

/** expo-task-manager asks for this on iOS, but the app's only task is Android's. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (mod) => {
    const info = mod.modResults;
    info.UIBackgroundModes = info.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });
}

module.exports = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(
    withoutBackgroundFetch(config),
    UNUSED_ANDROID_PERMISSIONS,
  );
