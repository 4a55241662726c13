import { tzOffset } from '@date-fns/tz';
import { findDistrictCell, getCellId } from '@rugiada/contract';
import { addCalendarDays, DISTRICT_TIME_ZONE } from '@rugiada/server/calendar';
import { HttpError } from '@rugiada/server/http/problems';
import { getUtcDate } from '@rugiada/server/weather/historyPeriod';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { chunk, isNotNil, mean, range, round, sum, uniq, zip } from 'es-toolkit';

import type { SimulatedHour, Site } from './hourlyWeather';
import type { OpenMeteoRequest } from './openMeteoRequest';
import type { SimulatedModel } from './simulatedModels';

const OUTSIDE_ELEVATION_M = 120;
const GRID_STEP_DEGREES = 0.02;

const HOURLY_VARIABLES: Record<string, { key: keyof SimulatedHour; decimalCount: number }> = {
  temperature_2m: { key: 'temperatureC', decimalCount: 1 },
  relative_humidity_2m: { key: 'relativeHumidityPct', decimalCount: 0 },
  precipitation: { key: 'precipitationMm', decimalCount: 1 },
  wind_speed_10m: { key: 'windSpeedKmh', decimalCount: 1 },
  wind_gusts_10m: { key: 'windGustKmh', decimalCount: 1 },
  cloud_cover: { key: 'cloudCoverPct', decimalCount: 0 },
  cape: { key: 'capeJPerKg', decimalCount: 0 },
  weather_code: { key: 'weatherCode', decimalCount: 0 },
  freezing_level_height: { key: 'freezingLevelM', decimalCount: 0 },
  dust: { key: 'dustUgPerM3', decimalCount: 0 },
};

const DAILY_VARIABLES: Record<string, { hourlyName: string; aggregate(values: number[]): number }> =
  {
    temperature_2m_max: { hourlyName: 'temperature_2m', aggregate: values => Math.max(...values) },
    temperature_2m_min: { hourlyName: 'temperature_2m', aggregate: values => Math.min(...values) },
    precipitation_sum: { hourlyName: 'precipitation', aggregate: sum },
    wind_gusts_10m_max: { hourlyName: 'wind_gusts_10m', aggregate: values => Math.max(...values) },
    relative_humidity_2m_mean: {
      hourlyName: 'relative_humidity_2m',
      aggregate: values => Math.round(mean(values)),
    },
  };

/** A variable that the model lacks is null at every hour. */
function getHourlyValues(hours: Partial<SimulatedHour>[], name: string): (number | null)[] {
  const variable = HOURLY_VARIABLES[name];
  if (!variable) {
    throw new HttpError(400, `Invalid value at 'hourly': ${name}`);
  }
  return hours.map(hour => {
    const value = hour[variable.key];
    return value === undefined ? null : round(value, variable.decimalCount);
  });
}

function getDailyValues(hours: Partial<SimulatedHour>[], name: string): (number | null)[] {
  const variable = DAILY_VARIABLES[name];
  if (!variable) {
    throw new HttpError(400, `Invalid value at 'daily': ${name}`);
  }
  return chunk(getHourlyValues(hours, variable.hourlyName), 24).map(values =>
    values.every(isNotNil) ? round(variable.aggregate(values), 1) : null
  );
}

function listSites({ latitude, longitude, elevation }: OpenMeteoRequest): Site[] {
  return zip(latitude, longitude).map(([lat, lon], siteIndex) => {
    const cell = findDistrictCell(getCellId({ lat, lon }));
    return {
      lat,
      lon,
      elevationM: elevation?.[siteIndex] ?? cell?.elevationM ?? OUTSIDE_ELEVATION_M,
    };
  });
}

/** Returns Unix times shifted by the response's UTC offset, as `currentLocalTimeMs` is. */
function listLocalTimesMs(request: OpenMeteoRequest, currentLocalTimeMs: number): number[] {
  const today = getUtcDate(currentLocalTimeMs);
  const startDate = request.start_date ?? addCalendarDays(today, -request.past_days);
  const endDate = request.end_date ?? addCalendarDays(today, request.forecast_days - 1);
  return range(Date.parse(startDate), Date.parse(endDate) + millisecondsInDay, millisecondsInHour);
}

function createLocationResponse(
  request: OpenMeteoRequest,
  model: SimulatedModel,
  site: Site,
  currentTime: Date
): object {
  // Like Open-Meteo, applies the current UTC offset to the whole series.
  const timezone = request.timezone === 'GMT' ? 'GMT' : DISTRICT_TIME_ZONE;
  const utcOffsetMs = tzOffset(timezone, currentTime) * millisecondsInMinute;
  const localTimesMs = listLocalTimesMs(request, currentTime.getTime() + utcOffsetMs);
  const timesMs = localTimesMs.map(localTimeMs => localTimeMs - utcOffsetMs);
  const horizonMs = currentTime.getTime() + model.horizonHours * millisecondsInHour;
  const hours = timesMs.map(timeMs => (timeMs <= horizonMs ? model.getHour(site, timeMs) : {}));
  return {
    latitude: Math.round(site.lat / GRID_STEP_DEGREES) * GRID_STEP_DEGREES,
    longitude: Math.round(site.lon / GRID_STEP_DEGREES) * GRID_STEP_DEGREES,
    elevation: site.elevationM,
    timezone,
    utc_offset_seconds: utcOffsetMs / 1000,
    hourly: request.hourly && {
      time:
        request.timeformat === 'unixtime'
          ? timesMs.map(timeMs => timeMs / 1000)
          : localTimesMs.map(localTimeMs => new Date(localTimeMs).toISOString().slice(0, 16)),
      ...Object.fromEntries(request.hourly.map(name => [name, getHourlyValues(hours, name)])),
    },
    daily: request.daily && {
      time: uniq(localTimesMs.map(getUtcDate)),
      ...Object.fromEntries(request.daily.map(name => [name, getDailyValues(hours, name)])),
    },
  };
}

/** Returns an object for one location, and an array in request order for several. */
export function createOpenMeteoResponse(
  request: OpenMeteoRequest,
  model: SimulatedModel,
  currentTime: Date
): unknown {
  const sites = listSites(request);
  if (!sites.every(model.coversSite)) {
    throw new HttpError(400, 'No data is available for this location');
  }
  const locations = sites.map(site => createLocationResponse(request, model, site, currentTime));
  return locations.length === 1 ? locations[0] : locations;
}
