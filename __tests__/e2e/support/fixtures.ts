import { test as baseTest } from '@playwright/test';
import { createInstance } from 'i18next';

import { ENGLISH_TRANSLATIONS } from '@/locales/en';
import { ITALIAN_TRANSLATIONS } from '@/locales/it';

import { createProfileFixture } from '../../support/mobile/bulletinFixtures';

import { saveScreenshot } from './screenshot';
import { createServerPool } from './serverPool';

export { expect } from '@playwright/test';

export const THREE_CROP_PROFILE = createProfileFixture({
  crops: ['vine', 'olive', 'garden'],
  grapeVarieties: ['aglianico', 'falanghina'],
  oliveCultivars: ['ravece', 'ortice'],
});

/** Runs in the page before its first load only, so that a reload acts as an app restart. */
function seedStorage(valuesByKey) {
  if (window !== window.top || sessionStorage.getItem('isSeeded')) return;
  sessionStorage.setItem('isSeeded', 'true');
  for (const [key, value] of Object.entries(valuesByKey)) {
    localStorage.setItem(`rugiada.${key}`, JSON.stringify({ formatVersion: 1, value }));
  }
}

function createAppDriver(page, serverPool, screenshotDirectory) {
  return {
    /** Opens the app against a real server on `date`, and returns that server. */
    async open({
      date = '2027-05-11',
      time = '07:30',
      profile = THREE_CROP_PROFILE,
      storedValues = {},
    } = {}) {
      const server = await serverPool.getServer(date, time);
      await page.addInitScript(seedStorage, { profile, ...storedValues });
      await page.goto(`${process.env.PREVIEW_URL}/?apiPort=${new URL(server.url).port}`);
      return server;
    },

    /** Call before `open`, for states that the simulated weather does not produce. */
    async transformBulletin(transform) {
      await page.route('**/bulletin?*', async route => {
        const response = await route.fetch();
        const headers = { 'access-control-allow-origin': '*' };
        await route.fulfill({ headers, json: transform(await response.json()) });
      });
    },

    /** `name` is the exact accessible name, or a RegExp. */
    async pressControl(role, name) {
      await page.getByRole(role, { name, exact: true }).first().click();
    },

    async saveScreenshot(name, { isFullLength = false } = {}) {
      await saveScreenshot(page, `${screenshotDirectory}/${name}.png`, { isFullLength });
    },
  };
}

export const test = baseTest.extend({
  serverPool: [
    async ({}, provide) => {
      const serverPool = createServerPool();
      await provide(serverPool);
      await serverPool.close();
    },
    { scope: 'worker' },
  ],

  app: async ({ page, serverPool }, provide, { project }) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.message));
    await provide(createAppDriver(page, serverPool, project.name.replace('-', '/')));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    baseTest.expect(pageErrors).toEqual([]);
  },

  /** Translates an app string into the project's language. */
  t: async ({ locale }, provide) => {
    const resources = {
      it: { translation: ITALIAN_TRANSLATIONS },
      en: { translation: ENGLISH_TRANSLATIONS },
    };
    await provide(
      await createInstance().init({ lng: locale, resources, interpolation: { escapeValue: false } })
    );
  },
});
