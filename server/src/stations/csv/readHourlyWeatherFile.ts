import { readFile, stat } from 'node:fs/promises';

import { pick } from 'es-toolkit';

import { UsageError } from '../../errors';
import { createEmptyWeatherHour, type WeatherHour } from '../../weather/weatherHour';
import { STATION_VARIABLES } from '../readings';

import { parseWeatherCsv, type WeatherCsv, type WeatherCsvOptions } from './parseWeatherCsv';

const BYTES_PER_MB = 1_000_000;
const MAX_FILE_SIZE_MB = 100;

async function readTextWithinLimit(filePath: string): Promise<string> {
  const throwReadError = (error: Error): never => {
    throw new UsageError(`cannot read ${filePath}: ${error.message}`);
  };
  const stats = await stat(filePath).catch(throwReadError);
  if (!stats.isFile()) {
    throw new UsageError(`${filePath} must be a regular file`);
  }
  if (stats.size > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new UsageError(
      `${filePath} must be at most ${MAX_FILE_SIZE_MB} MB, received ` +
        `${Math.ceil(stats.size / BYTES_PER_MB)} MB; split it into shorter periods`
    );
  }
  return new TextDecoder().decode(await readFile(filePath).catch(throwReadError));
}

/** Reads a station export or a spreadsheet. `hours` is ascending and never empty. */
export async function readHourlyWeatherFile(
  filePath: string,
  options: WeatherCsvOptions = {}
): Promise<WeatherCsv & { hours: WeatherHour[] }> {
  const weatherCsv = parseWeatherCsv(await readTextWithinLimit(filePath), options);
  const hours = weatherCsv.stationHours.map<WeatherHour>(stationHour => ({
    ...createEmptyWeatherHour(stationHour.timeMs),
    ...pick(stationHour, STATION_VARIABLES),
    source: 'observed',
  }));
  return { ...weatherCsv, hours };
}
