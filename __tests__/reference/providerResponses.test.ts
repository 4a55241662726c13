import { readFileSync } from 'node:fs';

import {
  getNasaPowerErrorReason,
  parseNasaPowerResponse,
} from '@rugiada/server/weather/providers/nasaPowerResponse';
import {
  getOpenMeteoErrorReason,
  parseOpenMeteoResponse,
} from '@rugiada/server/weather/providers/openMeteoResponse';

import { getReferenceDataPath } from '../support/referenceData';

function readResponse(provider, name) {
  const path = getReferenceDataPath(`provider-responses/${provider}/${name}.json`);
  return JSON.parse(readFileSync(path, 'utf8'));
}

function readOpenMeteoHours(name) {
  return parseOpenMeteoResponse(readResponse('open_meteo', name), 1).flatMap(({ hours }) => hours);
}

describe('Open-Meteo', () => {
  it.each([
    ['forecast_models_one_covering', '2026-10-03T11:00Z', { temperatureC: 19.3 }],
    ['forecast_ifs025_cape', '2026-11-14T00:00Z', { capeJPerKg: 0 }],
    ['forecast_aifs_cape_undefined', '2026-11-14T00:00Z', { capeJPerKg: null }],
    ['forecast_16_days', '2026-10-18T20:00Z', { temperatureC: null, weatherCode: null }],
    ['historical_forecast', '2023-12-31T22:00Z', { temperatureC: 7.9, weatherCode: 51 }],
    ['air_quality_dust_trailing_nulls', '2026-11-13T00:00Z', { dustUgPerM3: 4 }],
  ])('reads the first hour of %s', (name, expectedTime, expectedValues) => {
    expect(readOpenMeteoHours(name)[0]).toMatchObject({
      timeMs: Date.parse(expectedTime),
      ...expectedValues,
    });
  });

  it.each([
    ['forecast', 'temperatureC'],
    ['forecast', 'relativeHumidityPct'],
    ['forecast', 'precipitationMm'],
    ['forecast', 'windSpeedKmh'],
    ['forecast', 'windGustKmh'],
    ['forecast', 'cloudCoverPct'],
    ['forecast', 'capeJPerKg'],
    ['forecast', 'weatherCode'],
    ['forecast', 'freezingLevelM'],
    ['air_quality', 'dustUgPerM3'],
  ])('finds in %s the variable that is requested for %s', (name, variable) => {
    expect(readOpenMeteoHours(name)[0]).toHaveProperty(variable, expect.any(Number));
  });

  it('reads dust beyond the horizon as missing', () => {
    expect(readOpenMeteoHours('air_quality_dust_trailing_nulls').at(-1)?.dustUgPerM3).toBeNull();
  });

  it('reads several locations in request order', () => {
    const body = readResponse('open_meteo', 'multi_location_icon_2i');

    const locations = parseOpenMeteoResponse(body, body.length).slice(0, 3);

    expect(locations.map(({ hours }) => hours[1]?.windSpeedKmh)).toEqual([38.2, 37.1, 37.4]);
  });

  it('reads a Europe/Rome year as 8,784 consecutive hours', () => {
    const timesMs = readOpenMeteoHours('archive_zagarolo_2024_europe_rome').map(
      hour => hour.timeMs
    );

    expect(new Set(timesMs).size).toBe(8_784);
    expect([timesMs[0], timesMs.at(-1)]).toEqual([
      Date.parse('2023-12-31T22:00Z'),
      Date.parse('2024-12-31T21:00Z'),
    ]);
  });

  it('rejects no value of a real year as impossible', () => {
    const values = readOpenMeteoHours('archive_zagarolo_2024_europe_rome').flatMap(hour => [
      hour.temperatureC,
      hour.relativeHumidityPct,
      hour.precipitationMm,
      hour.windSpeedKmh,
      hour.windGustKmh,
      hour.cloudCoverPct,
    ]);

    expect(values).not.toContain(null);
  });

  it.each([
    ['error_400_no_data', 'No data is available for this location'],
    ['error_400_invalid_value', "Invalid value at 'temporal_resolution'"],
  ])('reads the reason of %s', (name, expectedReason) => {
    expect(getOpenMeteoErrorReason(readResponse('open_meteo', name))).toContain(expectedReason);
  });
});

describe('NASA POWER', () => {
  it("reads an hour with the rain of the preceding label, and the node's elevation", () => {
    const node = parseNasaPowerResponse(readResponse('nasa_power', 'hourly_point_truncated'));

    expect(node.elevationM).toBe(491.1);
    expect(node.hours.find(hour => hour.timeMs === Date.parse('2025-07-02T03:00Z'))).toMatchObject({
      temperatureC: 18.62,
      relativeHumidityPct: 83.65,
      precipitationMm: 1.6,
    });
  });

  it.each([
    ['error_408', 'processing time limit'],
    ['error_422_extent', 'shorten your requested time extent'],
    ['error_422_missing_field', 'query.community: Field required'],
  ])('reads the reason of %s', (name, expectedReason) => {
    expect(getNasaPowerErrorReason(readResponse('nasa_power', name))).toContain(expectedReason);
  });
});
