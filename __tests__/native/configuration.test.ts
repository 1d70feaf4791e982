import fs from 'node:fs';
import path from 'node:path';

import { accents, FONT_FAMILY, typography } from '@/constants/theme';

import { generatedProject, ROOT } from './native-project';

const project = generatedProject();
const info = () => project.plist('ios/Rime/Info.plist');
const RES = 'android/app/src/main/res';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const CUE_FILES = fs.readdirSync(path.join(ROOT, 'assets/sounds')).filter((n) => /^cue_/.test(n));

describe('iOS', () => {
  test('asks for Health, location in use and photos, and for nothing else', () => {
    expect(
      Object.keys(info())
        .filter((key) => key.includes('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      // The development client's; a build phase strips it from a release.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(project.text('ios/Rime.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  test('is entitled to time-sensitive cues, Health and the app group, and not to push', () => {
    expect(project.plist('ios/Rime/Rime.entitlements')).toEqual({
      'com.apple.developer.healthkit': true,
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': ['group.app.rime.timer'],
    });
  });

  test('runs in the background only to play the session sound', () => {
    expect(info().UIBackgroundModes).toEqual(['audio']);
  });

  test('has a Live Activity extension, which shares the app group', () => {
    const entitlements = project.plist('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements');
    expect(info().NSSupportsLiveActivities).toBe(true);
    expect(project.text('ios/ExpoWidgetsTarget/index.swift')).toContain('WidgetLiveActivity()');
    expect(entitlements['com.apple.security.application-groups']).toEqual([
      info().ExpoWidgetsAppGroupIdentifier,
    ]);
  });

  test('is light only, and opens rime:// links', () => {
    expect(info().UIUserInterfaceStyle).toBe('Light');
    expect(info().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('rime');
  });

  test('bundles Inter', () => {
    expect(info().UIAppFonts).toHaveLength(3);
    expect(project.iosResources()).toEqual(expect.arrayContaining(info().UIAppFonts));
  });

  test('has an icon without transparency, which the App Store would refuse', () => {
    const icon = 'ios/Rime/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png';
    const [COLOUR_TYPE_OFFSET, RGB] = [25, 2];
    expect(fs.readFileSync(project.file(icon))[COLOUR_TYPE_OFFSET]).toBe(RGB);
  });
});

describe('Android', () => {
  test('asks for what it uses, and for no microphone, camera, storage or health reading', async () => {
    expect(await project.androidPermissions()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'health.WRITE_EXERCISE',
    ]);
  });

  test('declares no foreground service', async () => {
    const { manifest } = await project.manifest();
    expect(manifest.application[0].service.map(({ $ }) => $['android:name'])).toEqual([
      'com.reactnativeandroidwidget.RNWidgetCollectionService',
    ]);
  });

  test('meets the requirements of Health Connect', () => {
    expect(project.text('android/gradle.properties')).toContain('android.minSdkVersion=26');
    expect(project.text(MANIFEST)).toContain('ACTION_SHOW_PERMISSIONS_RATIONALE');
    expect(project.text(MANIFEST)).toContain('VIEW_PERMISSION_USAGE');
  });

  test('claims no web links, has no maps key and narrows no backup by default', () => {
    expect(project.text(MANIFEST)).not.toMatch(/autoVerify|API_KEY|fullBackupContent/);
  });

  test('marks notifications with its own icon in the accent colour', async () => {
    const { manifest } = await project.manifest();
    expect(manifest.application[0]['meta-data'].map(({ $ }) => $)).toContainEqual({
      'android:name': 'expo.modules.notifications.default_notification_icon',
      'android:resource': '@drawable/notification_icon',
    });
    expect(project.text(`${RES}/values/colors.xml`)).toContain(
      `"notification_icon_color">${accents.blue.solid}<`,
    );
  });

  test('registers a face of the font for each weight in the theme', () => {
    const application = 'android/app/src/main/java/app/rime/timer/MainApplication.kt';
    expect(project.text(application)).toContain(`addCustomFont(this, "${FONT_FAMILY}"`);
    for (const { fontWeight } of Object.values(typography)) {
      expect(project.text(`${RES}/font/xml_inter.xml`)).toContain(`fontWeight="${fontWeight}"`);
    }
  });
});

test('the watch library is compiled for iOS alone', () => {
  expect(project.linkedLibraries('ios')).toContain('react-native-watch-connectivity');
  const android = project.linkedLibraries('android');
  expect(android).toContain('react-native-android-widget');
  expect(android).not.toContain('react-native-watch-connectivity');
});

test.each(CUE_FILES)('both apps carry %s as a notification sound', (name) => {
  const source = fs.readFileSync(path.join(ROOT, 'assets/sounds', name));
  expect(project.iosResources()).toContain(name);
  for (const copy of [`ios/Rime/${name}`, `${RES}/raw/${name}`]) {
    expect(fs.readFileSync(project.file(copy)).equals(source)).toBe(true);
  }
});
