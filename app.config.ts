import type { ExpoConfig } from 'expo/config';

// Build settings: see docs/building.md.
const APP_ID = process.env.APP_ID || 'app.rime.timer';
const BUILD_NUMBER = Number(process.env.BUILD_NUMBER || 1);

if (!/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i.test(APP_ID)) {
  throw new Error(`APP_ID must look like com.example.rime, but it is "${APP_ID}".`);
}
if (!Number.isInteger(BUILD_NUMBER) || BUILD_NUMBER < 1) {
  throw new Error(`BUILD_NUMBER must be 1, 2, 3 and so on, not "${process.env.BUILD_NUMBER}".`);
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
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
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
    // Without it, the system may deliver a cue minutes late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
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
      { bundleIdentifier: `${APP_ID}.widgets`, groupIdentifier: `group.${APP_ID}`, widgets: [] },
    ],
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
    './plugins/without-unused-permissions',
  ],
};

export default config;
