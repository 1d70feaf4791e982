import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

export const ROOT = path.resolve(__dirname, '../..');

/** All that `expo prebuild` reads, besides node_modules. */
const INPUTS = [
  'package.json',
  'app.config.ts',
  'react-native.config.js',
  'assets',
  'core/api/linked-paths.json',
  'locales',
  'plugins',
];
const DEFAULT_SETTINGS = {
  APP_ID: '',
  BUILD_NUMBER: '',
  APPLE_TEAM_ID: '',
  LINK_DOMAIN: '',
  GOOGLE_MAPS_API_KEY: '',
};
const MAIN_MANIFEST = 'src/main/AndroidManifest.xml';

function expo(folder, args, settings = {}) {
  return execFileSync(process.execPath, [path.join(ROOT, 'node_modules/expo/bin/cli'), ...args], {
    cwd: folder,
    env: { ...process.env, ...DEFAULT_SETTINGS, ...settings, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
}

/** The manifests that Gradle merges into the app's: those of the installed packages. */
function libraryManifests() {
  const { packages } = JSON.parse(fs.readFileSync(path.join(ROOT, 'package-lock.json'), 'utf8'));
  return Object.keys(packages)
    .filter((folder) => folder.startsWith('node_modules/'))
    .map((folder) => path.join(ROOT, folder, 'android', MAIN_MANIFEST))
    .filter((file) => fs.existsSync(file));
}

/**
 * Generates the real iOS and Android projects in a temporary folder, once for the test file or
 * `describe` block that calls it. `settings` are the build's environment variables, and
 * `extraFiles` are added to the copy by path.
 */
export function generatedProject(settings = {}, extraFiles = {}) {
  let folder;
  const file = (name) => path.join(folder, name);
  const text = (name) => fs.readFileSync(file(name), 'utf8');
  const { readAndroidManifestAsync } = AndroidConfig.Manifest;

  beforeAll(() => {
    folder = fs.mkdtempSync(path.join(os.tmpdir(), 'rime-native-'));
    for (const input of INPUTS) fs.cpSync(path.join(ROOT, input), file(input), { recursive: true });
    for (const [name, content] of Object.entries(extraFiles)) {
      fs.mkdirSync(path.dirname(file(name)), { recursive: true });
      fs.writeFileSync(file(name), content);
    }
    fs.symlinkSync(path.join(ROOT, 'node_modules'), file('node_modules'), 'junction');
    expo(folder, ['prebuild', '--no-install'], settings);
  }, 180_000);
  afterAll(() => fs.rmSync(folder, { recursive: true, force: true }));

  return {
    file,
    text,
    plist: (name) => plist.parse(text(name)),
    manifest: () => readAndroidManifestAsync(file(`android/app/${MAIN_MANIFEST}`)),

    /** The files that Xcode copies into the iOS app, or into one of its extensions. */
    iosResources(targetName = 'Rime') {
      const xcode = IOSConfig.XcodeUtils.getPbxproj(folder);
      const { buildPhases } = xcode.pbxTargetByName(targetName);
      const phases = xcode.hash.project.objects.PBXResourcesBuildPhase;
      const files = buildPhases.flatMap(({ value }) => phases[value]?.files ?? []);
      return files.map(({ comment }) => comment.replace(' in Resources', ''));
    },

    /** The React Native libraries that a platform's build compiles. */
    linkedLibraries(platform) {
      const command = ['react-native-config', '--json', '--platform', platform];
      const cli = path.join(ROOT, 'node_modules/expo/bin/autolinking');
      const output = execFileSync(process.execPath, [cli, ...command], { cwd: folder });
      return Object.keys(JSON.parse(String(output)).dependencies);
    },

    /** What the app and the packages ask for, less what the app removes. Maven's are not seen. */
    async androidPermissions() {
      const manifests = [file(`android/app/${MAIN_MANIFEST}`), ...libraryManifests()];
      const entries = (await Promise.all(manifests.map(readAndroidManifestAsync)))
        .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
        .map(({ $ }) => ({ name: $['android:name'], removed: $['tools:node'] === 'remove' }));
      const names = new Set(entries.map(({ name }) => name));
      for (const { name, removed } of entries) if (removed) names.delete(name);
      return [...names].map((name) => name.replace('android.permission.', '')).sort();
    },
  };
}
