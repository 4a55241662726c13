import { readFileSync } from 'node:fs';

import { getDayOfYear } from '@rugiada/server/calendar';
import { findThresholdDate } from '@rugiada/server/models/degreeDays';
import { calculateEvapotranspirationMm } from '@rugiada/server/models/hazards/drought';
import {
  calculateBuildupIndex,
  calculateFireWeatherIndex,
  calculateInitialSpreadIndex,
  INITIAL_MOISTURE_CODES,
  updateMoistureCodes,
} from '@rugiada/server/models/hazards/fireWeatherIndex';
import { calculateBroomeLogit } from '@rugiada/server/models/vine/botrytis';
import { calculateExtraterrestrialRadiation } from '@rugiada/server/models/weather/solar';
import { isWetHour, trackWetnessEvents } from '@rugiada/server/models/weather/wetness';

import {
  createThermalYearsFromRecords,
  readChanginsHours,
  readReferenceRows,
} from '../support/modelReferenceData';
import { getReferenceDataPath } from '../support/referenceData';

function getFireWeather(row) {
  return {
    month: row.month,
    temperatureC: row.temperature_c,
    humidityPct: row.humidity_pct,
    windSpeedKmh: row.wind_kmh ?? 0,
    rainMm: row.rain_mm,
  };
}

const findMaxError = errors => Math.max(...errors.map(Math.abs));

describe('Fire Weather Index', () => {
  it('matches all six outputs of Van Wagner and Pickett 1985 within 1e-6', () => {
    let codes = INITIAL_MOISTURE_CODES;
    const errors = readReferenceRows('reference/fwi_van_wagner_pickett_1985.csv').flatMap(row => {
      codes = updateMoistureCodes(codes, getFireWeather(row));
      const spreadIndex = calculateInitialSpreadIndex(codes, row.wind_kmh);
      const buildupIndex = calculateBuildupIndex(codes);
      return [
        codes.fineFuelCode - row.ffmc,
        codes.duffCode - row.dmc,
        codes.droughtCode - row.dc,
        spreadIndex - row.isi,
        buildupIndex - row.bui,
        calculateFireWeatherIndex(spreadIndex, buildupIndex) - row.fwi,
      ];
    });

    expect(errors).toHaveLength(48 * 6);
    expect(findMaxError(errors)).toBeLessThan(1e-6);
  });

  it('matches the duff moisture codes above 65 of cffdrs within 0.01', () => {
    const errors = readReferenceRows('reference/fwi_cffdrs_dmc_above_65.csv').map(row => {
      const previousCodes = { ...INITIAL_MOISTURE_CODES, duffCode: row.previous_dmc };
      return updateMoistureCodes(previousCodes, getFireWeather(row)).duffCode - row.dmc;
    });

    expect(errors).toHaveLength(192);
    expect(findMaxError(errors)).toBeLessThan(0.01);
  });

  it('matches the final index of cffdrs within 0.01', () => {
    const errors = readReferenceRows('reference/fwi_cffdrs_isi_bui.csv').map(
      row => calculateFireWeatherIndex(row.isi, row.bui) - row.fwi
    );

    expect(errors).toHaveLength(134);
    expect(findMaxError(errors)).toBeLessThan(0.01);
  });
});

describe('FAO-56', () => {
  const findExample = name =>
    JSON.parse(readFileSync(getReferenceDataPath('reference/fao56_examples.json'), 'utf8')).find(
      example => example.name === name
    );

  it('matches the extraterrestrial radiation of example 8', () => {
    const { input, expected } = findExample('examples_8_9_extraterrestrial_radiation');

    expect(calculateExtraterrestrialRadiation(input.latitude_deg, input.day_of_year)).toBeCloseTo(
      expected.radiation_mj_m2,
      1
    );
  });

  it('matches the Hargreaves evapotranspiration at Lyon', () => {
    const { input, expected } = findExample('lyon_hargreaves');
    const temperature = { minC: input.t_min_c, maxC: input.t_max_c };

    expect(
      calculateEvapotranspirationMm(temperature, input.latitude_deg, input.day_of_year)
    ).toBeCloseTo(expected.hargreaves_mm, 1);
  });
});

it('matches the Broome probabilities of pyplants at Changins within 1e-5', () => {
  const rows = readReferenceRows('reference/pyplants_changins_2024_expected.csv').filter(row =>
    Number.isFinite(row.broome_infection)
  );
  const hours = readChanginsHours();
  const events = trackWetnessEvents(hours, isWetHour);
  const eventsByTime = new Map(hours.map((hour, index) => [hour.timeMs, events[index]]));

  const errors = rows.map(row => {
    const event = eventsByTime.get(Date.parse(`${row.time}+02:00`));
    const logit = event
      ? calculateBroomeLogit(event.wetHourCount, event.meanTemperatureC)
      : -Infinity;
    return 1 / (1 + Math.exp(-logit)) - row.broome_infection;
  });

  expect(errors).toHaveLength(2487);
  expect(findMaxError(errors)).toBeLessThan(1e-5);
});

it('matches the 55 degree-day dates of fruclimadapt at Tudela', () => {
  const getThermalYear = createThermalYearsFromRecords(
    readReferenceRows('reference/fruclimadapt_tudela_input.csv').map(row => ({
      date: new Date(Date.UTC(row.Year, row.Month - 1, row.Day)).toISOString().slice(0, 10),
      minC: row.Tmin,
      maxC: row.Tmax,
    }))
  );
  const rows = readReferenceRows('reference/fruclimadapt_tudela_expected.csv');

  const daysOfYear = rows.map(row => {
    const variable = row.base_c === 10 ? 'degreeDaysBase10' : 'degreeDaysBase0';
    const date = findThresholdDate(
      getThermalYear(row.year),
      { variable, startDayOfYear: row.start_day },
      row.threshold
    );
    return date && getDayOfYear(date);
  });

  expect(daysOfYear).toHaveLength(55);
  expect(daysOfYear).toEqual(rows.map(row => row.expected_day));
});
