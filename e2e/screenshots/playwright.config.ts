import { resolve } from 'node:path';

import { defineConfig } from '@playwright/test';

import browserTests from '../../playwright.config';

const root = resolve(__dirname, '../..');

/** Runs the `*.shots.ts` files beside whichever configuration exports it. */
export default defineConfig({
  ...browserTests,
  testDir: '.',
  testMatch: '*.shots.ts',
  outputDir: resolve(root, 'test-results'),
  webServer: { ...browserTests.webServer, cwd: root } as typeof browserTests.webServer,
});
