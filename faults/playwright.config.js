const { defineConfig } = require('@playwright/test');

module.exports = defineConfig({
  testDir: '.',
  outputDir: '../test-results/faults',
  globalSetup: './support/globalSetup.js',
  fullyParallel: true,
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  // Recovery can take a delivery's lease, followed by a device's longest backoff.
  expect: { timeout: 90_000 },
});
