import { execSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { defineConfig } from '@playwright/test';

const port = process.env.PORT ?? '8099';
const chromium = process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim();

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Oslo',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromium },
  },
  webServer: {
    command: 'npm run serve',
    port: Number(port),
    env: { PORT: port, DATA_DIR: mkdtempSync(join(tmpdir(), 'rime-')), ADDRESS_LIMIT: '100000' },
    timeout: 120_000,
  },
});
