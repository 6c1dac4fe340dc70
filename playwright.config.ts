import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/chromium';

const PORT = 4173;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Belgrade',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `sirv dev/dist --single --quiet --port ${PORT}`, port: PORT },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'screenshots', testDir: 'dev/screenshots' },
    { name: 'bench', testDir: 'dev/bench', testMatch: '*.bench.ts' },
  ],
});
