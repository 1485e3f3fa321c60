const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./dev/stack/prerequisites');

// The seed schedules its open houses in the process's zone, which must be the browser's.
process.env.TZ = 'America/Chicago';

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: process.env.TZ,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.js' },
    { name: 'screenshots', testMatch: '**/*.capture.js' },
  ],
});
