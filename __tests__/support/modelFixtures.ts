import type { Language } from '@rugiada/contract';
import type { RecentReport } from '@rugiada/server/bulletins/bulletinInput';
import { createBulletin } from '@rugiada/server/bulletins/createBulletin';
import { createEmptyWeatherHour, type WeatherHour } from '@rugiada/server/weather/weatherHour';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';

/**
 * Mild, dry, calm and overcast. At a constant 15 °C in 2026, Aglianico reaches budbreak on 14
 * February, leaves on 22 February, flowering on 29 May, fruit set on 9 June, veraison on 26
 * September and ripening on 2 November. Ravece reaches fruit set on 2 April, pit hardening on
 * 9 July, veraison on 22 September and ripening on 17 October.
 */
const BASELINE_WEATHER = {
  temperatureC: 15,
  relativeHumidityPct: 60,
  precipitationMm: 0,
  windSpeedKmh: 5,
  windGustKmh: 10,
  cloudCoverPct: 100,
  capeJPerKg: 0,
  weatherCode: 3,
  freezingLevelM: 4500,
  dustUgPerM3: 0,
};

export const MISSING_WEATHER = {
  temperatureC: null,
  relativeHumidityPct: null,
  precipitationMm: null,
};

/** Overrides the `hourCount` hours that follow `start`, a local time. */
export type WeatherOverride = Partial<WeatherHour> & { start: string; hourCount: number };

export interface ScenarioOptions {
  weather?: Partial<WeatherHour>;
  overrides?: WeatherOverride[];
  transformHours?: (hours: WeatherHour[]) => WeatherHour[];
  reports?: RecentReport[];
  cellId?: string;
  language?: Language;
}

/** `time` is a local date and time, or a date, which means 05:30. Jest runs in Europe/Rome. */
export function createScenarioBulletin(time: string, options: ScenarioOptions = {}) {
  const { weather, overrides = [], reports = [], cellId = '4110_1475', language = 'en' } = options;
  const currentTime = new Date(time.includes('T') ? time : `${time}T05:30`);
  const startMs = Date.UTC(currentTime.getFullYear() - 1, 10, 30);
  const endMs = currentTime.getTime() + 15 * millisecondsInDay;
  const hours = range(startMs, endMs, millisecondsInHour).map(timeMs =>
    Object.assign(createEmptyWeatherHour(timeMs), BASELINE_WEATHER, weather)
  );
  for (const { start, hourCount, ...values } of overrides) {
    const firstIndex = (Date.parse(start) - startMs) / millisecondsInHour + 1;
    hours.slice(firstIndex, firstIndex + hourCount).forEach(hour => Object.assign(hour, values));
  }
  return createBulletin({
    cellId,
    elevationM: 428,
    hours: options.transformHours?.(hours) ?? hours,
    reports,
    issuedAt: currentTime,
    currentTime,
    language,
  });
}

/** Without `variety`, returns the risk of Aglianico, of Ortolana or of the garden. */
export function findRisk(bulletin, code, variety?) {
  const varieties = variety ? [variety] : ['aglianico', 'ortolana', null];
  return bulletin.risks.find(risk => risk.code === code && varieties.includes(risk.variety));
}

export function findHazard(bulletin, type, date = bulletin.validDate) {
  return bulletin.hazards.find(hazard => hazard.type === type && hazard.date === date);
}

export function createRain(
  start: string,
  hourCount: number,
  precipitationMm: number
): WeatherOverride {
  return { start, hourCount, precipitationMm };
}

export function createDew(start: string, hourCount: number, temperatureC = 15): WeatherOverride {
  return { start, hourCount, temperatureC, relativeHumidityPct: 95 };
}

/** Sets the temperature at 04:00, 05:00 and 06:00 of `date`. */
export function createColdNight(date: string, temperatureC: number | null): WeatherOverride {
  return { start: `${date}T03:00`, hourCount: 3, temperatureC };
}
