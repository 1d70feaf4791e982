import { resolve } from 'node:path';

import { defineConfig } from '@playwright/test';

import browserTests from '../../playwright.config';

const root = resolve(__dirname, '../..');

/** Builds the web app, and runs the `*.shots.ts` beside whichever configuration exports this. */
export default defineConfig({
  ...browserTests,
  testDir: '.',
  testMatch: '*.shots.ts',
  outputDir: resolve(root, 'test-results'),
  webServer: {
    ...browserTests.webServer,
    command: 'npm start',
    cwd: root,
  } as typeof browserTests.webServer,
});
