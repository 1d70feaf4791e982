// A server needs no Expo or React Native, but `expo prebuild` insists on them in `dependencies`.
// So the tarball gets a package.json of its own, which is in place only while npm packs.
const { copyFileSync, existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');

const MANIFEST = 'package.json';
const ORIGINAL = 'dist/original-package.json';

/** These load WebAssembly or native code from their own folders, so they cannot be bundled. */
const SERVER_PACKAGES = ['@electric-sql/pglite', 'sharp'];

function trimManifest() {
  const manifest = JSON.parse(readFileSync(MANIFEST, 'utf8'));
  const { dependencies, devDependencies } = manifest;
  const listed = Object.entries(dependencies);
  const those = (isNeeded) =>
    Object.fromEntries(listed.filter(([name]) => SERVER_PACKAGES.includes(name) === isNeeded));
  // The rest are moved and not dropped, so a checkout still works if packing is cut short.
  manifest.dependencies = those(true);
  manifest.devDependencies = { ...those(false), ...devDependencies };
  // The tarball is built already, and npm warns of any script that an install might run.
  delete manifest.scripts.prepare;
  copyFileSync(MANIFEST, ORIGINAL);
  writeFileSync(MANIFEST, `${JSON.stringify(manifest, null, 2)}\n`);
}

function restoreManifest() {
  if (existsSync(ORIGINAL)) renameSync(ORIGINAL, MANIFEST);
}

module.exports = { SERVER_PACKAGES, trimManifest, restoreManifest };
