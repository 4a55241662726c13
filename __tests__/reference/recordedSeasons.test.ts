import { replayBulletins } from '@rugiada/server/bulletins/replayBulletins';
import { countDaysBetween } from '@rugiada/server/calendar';
import { getFloodLevel } from '@rugiada/server/models/hazards/flood';
import { getFrostLevel } from '@rugiada/server/models/hazards/frost';
import { countDaysSincePhase } from '@rugiada/server/models/season';
import {
  listSecondaryConditions,
  listSecondaryInfectionDates,
} from '@rugiada/server/models/vine/downyMildew/secondaryInfection';
import { predictVineSeason } from '@rugiada/server/models/vine/phenology';
import { createTimeline } from '@rugiada/server/models/weather/timeline';
import { readHourlyWeatherFile } from '@rugiada/server/stations/csv/readHourlyWeatherFile';
import { uniq } from 'es-toolkit';

import { findRisk } from '../support/modelFixtures';
import {
  createThermalYearsFromRecords,
  readChanginsHours,
  readReferenceRows,
} from '../support/modelReferenceData';
import { getReferenceDataPath } from '../support/referenceData';

it.each([
  [2023, 22],
  [2022, 6],
])(
  'rates downy mildew on Aglianico in Rome as high in May-June %d on %d days',
  async (year, expectedDayCount) => {
    const { hours } = await readHourlyWeatherFile(
      getReferenceDataPath('weather/hourly/rome_2022_2025.csv')
    );

    const bulletins = replayBulletins({
      hours,
      position: { lat: 41.9, lon: 12.5 },
      fromDate: `${year}-05-01`,
      toDate: `${year}-06-30`,
      language: 'it',
    });

    expect(
      [...bulletins].filter(bulletin => findRisk(bulletin, 'downy_mildew').level >= 2).length
    ).toBe(expectedDayCount);
  }
);

it('finds 22 of the 22 secondary infection days of Plasmopy within one day, and flags 72', () => {
  const expectedDates = uniq(
    readReferenceRows('reference/plasmopy_changins_2024_expected.csv')
      .map(row => row.secondary_infection.slice(0, 10))
      .filter(date => date !== 'NA')
  );
  const timeline = createTimeline(readChanginsHours(), '2024-09-17');

  // Plasmopy's first incubation ends on 11 May.
  const dates = listSecondaryInfectionDates(listSecondaryConditions(timeline), '2024-05-11');

  const foundDates = expectedDates.filter(expectedDate =>
    dates.some(date => Math.abs(countDaysBetween(expectedDate, date)) <= 1)
  );
  expect({
    expectedCount: expectedDates.length,
    foundCount: foundDates.length,
    flaggedCount: dates.length,
  }).toEqual({ expectedCount: 22, foundCount: 22, flaggedCount: 72 });
});

describe('Benevento', () => {
  const findDay = date =>
    readReferenceRows('weather/daily/benevento.csv').find(row => row.date === date);

  it('has frost level 3 on 22 April 2017', () => {
    expect(getFrostLevel(findDay('2017-04-22').temperature_min_c, true)).toBe(3);
  });

  it('has flood level 3 on 15 October 2015', () => {
    expect(getFloodLevel(findDay('2015-10-15').precipitation_mm, 1)).toBe(3);
  });
});

it('predicts the budbreak of Aglianico at Luogosano within 7 days of 5 April 2017', () => {
  const getThermalYear = createThermalYearsFromRecords(
    readReferenceRows('weather/daily/luogosano.csv')
      .map(row => ({ date: row.date, minC: row.temperature_min_c, maxC: row.temperature_max_c }))
      .filter(({ minC, maxC }) => Number.isFinite(minC) && Number.isFinite(maxC))
  );

  const season = predictVineSeason('aglianico', 2017, getThermalYear(2017));

  expect(Math.abs(countDaysSincePhase(season, 'budbreak', '2017-04-05'))).toBeLessThanOrEqual(7);
});
