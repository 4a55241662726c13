import { defineConfig, type Project } from '@playwright/test';

import { findChromiumPath } from './scripts/browser/chromium';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 640 };

function createScreenshotProject(variant: string, use: Project['use']): Project {
  return {
    name: `screenshots-${variant}`,
    testDir: '__tests__/e2e/screenshots',
    use: { ...use, deviceScaleFactor: 2 },
  };
}

export default defineConfig({
  globalSetup: './__tests__/e2e/support/globalSetup.ts',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromiumPath() },
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    timezoneId: 'Europe/Rome',
    locale: 'en-GB',
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'e2e', testDir: '__tests__/e2e', testIgnore: 'screenshots/**' },
    createScreenshotProject('light', { colorScheme: 'light' }),
    createScreenshotProject('dark', { colorScheme: 'dark', locale: 'it-IT' }),
    createScreenshotProject('narrow', { viewport: NARROW_VIEWPORT, locale: 'it-IT' }),
  ],
});
