import { listCellStatuses, registerCells } from '@rugiada/server/weather/cellRepository';
import { createEmptyWeatherHour } from '@rugiada/server/weather/weatherHour';
import { listWeatherHours, saveWeather } from '@rugiada/server/weather/weatherRepository';
import { range } from 'es-toolkit';

import { setUpTestDatabase } from '../../support/testDatabase';
import { DISTRICT_CELL } from '../../support/testWeatherServer';

const CURRENT_TIME = new Date('2027-01-15T06:30Z');
const DAY_START_MS = Date.parse('2027-01-11T00:00Z');

const storage = setUpTestDatabase();

beforeEach(() => registerCells(storage.database, [DISTRICT_CELL], CURRENT_TIME));

function createHour(hourIndex, values) {
  return { ...createEmptyWeatherHour(DAY_START_MS + hourIndex * 3_600_000), ...values };
}

function createCompleteDay(temperatureC) {
  const values = { temperatureC, relativeHumidityPct: 70, precipitationMm: 0 };
  return range(24).map(hourIndex => createHour(hourIndex, values));
}

function saveHours(hours, overrides = {}) {
  return saveWeather(storage.database, {
    cellId: DISTRICT_CELL.id,
    hours,
    fetchedAt: CURRENT_TIME,
    pastDayQuality: 'analysis',
    ...overrides,
  });
}

function listStoredHours() {
  return listWeatherHours(storage.database, DISTRICT_CELL.id, '2027-01-01');
}

async function getCellStatus() {
  const [status] = await listCellStatuses(storage.database, [DISTRICT_CELL.id], CURRENT_TIME);
  return status;
}

describe('saveWeather', () => {
  it('stores every variable without a rounding error', async () => {
    const hour = createHour(23, {
      source: 'ai',
      temperatureC: -0.1,
      relativeHumidityPct: 87,
      precipitationMm: 0.2,
      windSpeedKmh: 7.3,
      windGustKmh: 14.9,
      cloudCoverPct: 45,
      capeJPerKg: 1250,
      weatherCode: 96,
      freezingLevelM: 3410,
      dustUgPerM3: 120,
      numericTemperatureC: -1.7,
      numericPrecipitationMm: 0,
    });

    await saveHours([hour]);

    expect(await listStoredHours()).toContainEqual(hour);
  });

  it("replaces a value and its source with a newer run's", async () => {
    await saveHours([createHour(0, { temperatureC: 5, source: 'ai' })]);

    await saveHours([createHour(0, { temperatureC: 0, source: 'numeric' })]);

    expect((await listStoredHours())[0]).toMatchObject({ temperatureC: 0, source: 'numeric' });
  });

  it('does not overwrite a stored value or its source with null', async () => {
    await saveHours([createHour(0, { temperatureC: 5, source: 'ai' })]);

    await saveHours([createHour(0, { temperatureC: null }), createHour(1, { temperatureC: 6 })]);

    expect((await listStoredHours())[0]).toMatchObject({ temperatureC: 5, source: 'ai' });
  });

  it('loses no value when several writers save the same day', async () => {
    await Promise.all(
      range(24).map(hourIndex => saveHours([createHour(hourIndex, { temperatureC: hourIndex })]))
    );

    expect((await listStoredHours()).map(hour => hour.temperatureC)).toEqual(range(24));
  });

  it.each([
    ['fallback', 'archive', 2],
    ['archive', 'fallback', 1],
    ['analysis', 'archive', 1],
  ])('keeps the better of a %s day and a later %s day', async (first, second, expectedValue) => {
    await saveHours(createCompleteDay(1), { pastDayQuality: first });

    await saveHours(createCompleteDay(2), { pastDayQuality: second });

    expect((await listStoredHours())[0]?.temperatureC).toBe(expectedValue);
  });
});

describe('listCellStatuses', () => {
  it('reports the whole history period as missing for a new cell', async () => {
    expect(await getCellStatus()).toMatchObject({
      historyGap: { startDate: '2026-11-30', endDate: '2027-01-11' },
      missingDayCount: 43,
    });
  });

  it('counts a complete past day as history', async () => {
    await saveHours(createCompleteDay(1));

    expect(await getCellStatus()).toMatchObject({
      historyGap: { endDate: '2027-01-10' },
      missingDayCount: 42,
    });
  });

  it('does not count a day with a missing hour', async () => {
    await saveHours(createCompleteDay(1).slice(1));

    expect(await getCellStatus()).toMatchObject({ missingDayCount: 43 });
  });

  it('does not count a day that was stored as a forecast', async () => {
    await saveHours(createCompleteDay(1), { fetchedAt: new Date('2027-01-11T16:00Z') });

    expect(await getCellStatus()).toMatchObject({ missingDayCount: 43 });
  });
});
