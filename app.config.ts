import type { ExpoConfig } from 'expo/config';

import linkedPaths from './core/api/linked-paths.json';
import { english, locales } from './plugins/system-texts';

// Build settings: see docs/building.md.
const APP_ID = process.env.APP_ID || 'app.rime.timer';
const BUILD_NUMBER = Number(process.env.BUILD_NUMBER || 1);
const LINK_DOMAIN = process.env.LINK_DOMAIN || undefined;
const MAPS_KEY = process.env.GOOGLE_MAPS_API_KEY || undefined;

if (!/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i.test(APP_ID)) {
  throw new Error(`APP_ID must look like com.example.rime, but it is "${APP_ID}".`);
}
if (!Number.isInteger(BUILD_NUMBER) || BUILD_NUMBER < 1) {
  throw new Error(`BUILD_NUMBER must be 1, 2, 3 and so on, not "${process.env.BUILD_NUMBER}".`);
}
if (LINK_DOMAIN && !/^[a-z\d-]+(\.[a-z\d-]+)+$/.test(LINK_DOMAIN)) {
  throw new Error(`LINK_DOMAIN must look like rime.example.com, but it is "${LINK_DOMAIN}".`);
}

const BLUE = '#2563EB';
const WHITE = '#FFFFFF';

const CUE_SOUNDS = ['start', 'halfway', 'to_cold', 'to_heat', 'times_up', 'still_running'].map(
  (cue) => `./assets/sounds/cue_${cue}.wav`,
);

const INTER = ['400Regular', '600SemiBold', '700Bold'].map((face) => ({
  path: `@expo-google-fonts/inter/${face}/Inter_${face}.ttf`,
  weight: parseInt(face, 10),
}));

const config: ExpoConfig = {
  name: 'Rime',
  slug: 'rime',
  scheme: 'rime',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: WHITE,
  icon: './assets/images/icon.png',
  locales,
  extra: { linkDomain: LINK_DOMAIN, hasMapsKey: Boolean(MAPS_KEY) },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    associatedDomains: LINK_DOMAIN ? [`applinks:${LINK_DOMAIN}`] : undefined,
    // Lets a cue through Focus. expo-notifications does not add it.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    // For the session sound.
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      backgroundColor: BLUE,
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
    },
    permissions: [
      // Without it, the system may deliver a cue minutes late.
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.WRITE_EXERCISE',
    ],
    intentFilters: LINK_DOMAIN
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: linkedPaths.map((pathPrefix) => ({
              scheme: 'https',
              host: LINK_DOMAIN,
              pathPrefix,
            })),
          },
        ]
      : [],
  },
  // By default, all that two screens share is loaded at launch.
  experiments: { chunking: { mode: 'granular' } },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: BLUE,
        sounds: CUE_SOUNDS,
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-audio',
      // Only iOS plays while locked, and this option would add a foreground service to Android.
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [
          {
            name: 'Week',
            displayName: english.widgetName,
            description: english.widgetDescription,
            ios: { supportedFamilies: ['systemSmall'] },
          },
        ],
      },
    ],
    [
      // On Android, expo-widgets has no timeline, so its widget would not roll over by itself.
      'react-native-android-widget',
      {
        widgets: [
          {
            name: 'Week',
            label: '@string/widget_name',
            description: '@string/widget_description',
            minWidth: '110dp',
            minHeight: '110dp',
            targetCellWidth: 2,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            updatePeriodMillis: 30 * 60_000,
          },
        ],
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthUpdateUsageDescription: english.healthWrite,
        NSHealthShareUsageDescription: english.healthRead,
        background: false,
      },
    ],
    'react-native-health-connect',
    // Health Connect's minimum.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: english.photos, cameraPermission: false, microphonePermission: false },
    ],
    // Its backup rules would leave the log out of Android's backup.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    // iOS draws Apple's map, which needs no key.
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY }],
    [
      'expo-font',
      {
        ios: { fonts: INTER.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER }] },
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 160, backgroundColor: WHITE },
    ],
    'expo-localization',
    './plugins/with-default-strings',
    './plugins/without-unused-permissions',
  ],
};

export default config;
