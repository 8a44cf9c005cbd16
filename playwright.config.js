const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./e2e/support/findChromium');

const PORT = 8090;
// PREVIEW_URL names a preview that is already running; otherwise one is built and served.
const PREVIEW_URL = process.env.PREVIEW_URL;

module.exports = defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.js' },
  ],
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `expo export --platform web --output-dir dist dev && serve --single --no-request-logging --listen tcp://localhost:${PORT} dev/dist`,
        port: PORT,
        timeout: 600_000,
        env: { NO_UPDATE_CHECK: '1' },
      },
});
