import { defineConfig, type Project } from '@playwright/test';

import { getChromiumLaunchOptions } from './test/browser/chromium';

const PREVIEW_PORT = 8090;

const VIEWPORTS = {
  tablet: { width: 1194, height: 834 },
  portrait: { width: 834, height: 1194 },
  phone: { width: 393, height: 852 },
};

const screenshotProjects = Object.entries(VIEWPORTS).map(([size, viewport]): Project => ({
  name: `screenshots-${size}`,
  testDir: 'test/screenshots',
  metadata: { outputDirectory: `screenshots/${size}` },
  use: { viewport, deviceScaleFactor: 1.25 },
}));

/** The URL of a preview that is already running. Without it, the tests build and serve one. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: previewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 30_000,
    hasTouch: true,
    locale: 'en-US',
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tablet', testDir: 'test/e2e', use: { viewport: VIEWPORTS.tablet } },
    { name: 'phone', testDir: 'test/e2e', use: { viewport: VIEWPORTS.phone } },
    ...screenshotProjects,
    {
      name: 'bench',
      testDir: 'bench/screens',
      workers: 1,
      timeout: 900_000,
      use: { viewport: VIEWPORTS.phone },
    },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `expo export --output-dir build --platform web dev && serve dev/build --single --no-clipboard --no-request-logging --listen tcp://localhost:${PREVIEW_PORT}`,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
        port: PREVIEW_PORT,
        timeout: 900_000,
      },
});
