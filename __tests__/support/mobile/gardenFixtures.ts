import { addCalendarDays } from '@/utils/dates';

import { createForecastDayFixture, FIXTURE_DATE } from './bulletinFixtures';

export function createGardenItemFixture(overrides = {}) {
  return {
    cropId: 'carrot',
    cropName: 'Carrot',
    landrace: null,
    frostClass: 'half_hardy',
    action: 'sow',
    sowingMethod: 'open_ground',
    safeFrom: null,
    month: 5,
    ...overrides,
  };
}

/** Returns 14 days from FIXTURE_DATE. The first ones have `minimaC`, and the others 12 °C. */
export function createForecastWithMinima(minimaC) {
  return [...minimaC, ...Array(14 - minimaC.length).fill(12)].map((tMin, dayOffset) =>
    createForecastDayFixture({ date: addCalendarDays(FIXTURE_DATE, dayOffset), tMin })
  );
}
