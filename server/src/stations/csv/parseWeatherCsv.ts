import { sumBy } from 'es-toolkit';

import { UsageError } from '../../errors';
import { aggregateReadings } from '../aggregation';
import type { StationHour, StationVariable } from '../readings';
import { findTemperatureSpikes, MAX_TEMPERATURE_DEVIATION_C } from '../validation';
import { parseRows, type Rejection } from './rows';
import { assertHourlyResolution, assertRainPerInterval } from './seriesChecks';
import { findHeader } from './table';
import { createTimeline, type FileReading } from './timeline';
import type { DateOrder } from '../timestamps';
import { resolveDateOrder } from './dateOrder';

export interface WeatherCsvOptions {
  dateOrder?: DateOrder;
  /** When set, later rows are rejected. */
  currentTime?: Date;
}

export interface WeatherCsv {
  /** In ascending order; never empty. */
  stationHours: StationHour[];
  lastReadingMs: number;
  columns: { variable: StationVariable; index: number; unit: string; acceptedCount: number }[];
  /** In line order. */
  rejections: Rejection[];
}

function rejectTemperatureSpikes(readings: FileReading[], rejections: Rejection[]): void {
  for (const reading of findTemperatureSpikes(readings)) {
    const reason =
      `temperature must be within ${MAX_TEMPERATURE_DEVIATION_C} °C of a neighbouring reading, ` +
      `received ${reading.temperatureC?.toFixed(1)} °C`;
    rejections.push({ lineNumber: reading.lineNumber, reason });
    reading.temperatureC = null;
  }
}

/** Throws a UsageError for a file that is ambiguous or has no valid value. */
export function parseWeatherCsv(content: Buffer, options: WeatherCsvOptions = {}): WeatherCsv {
  const rejections: Rejection[] = [];
  const header = findHeader(content);
  const rows = parseRows(content, header, rejections);
  const dateOrder = resolveDateOrder(rows, options.dateOrder ?? header.dateOrder);
  const readings = createTimeline(rows, { ...options, dateOrder, isUtc: header.isUtc }, rejections);
  assertHourlyResolution(readings);
  assertRainPerInterval(readings);
  rejectTemperatureSpikes(readings, rejections);
  rejections.sort((first, second) => first.lineNumber - second.lineNumber);

  const stationHours = aggregateReadings(readings);
  const lastReading = readings.at(-1);
  if (!lastReading || stationHours.length === 0) {
    const [rejection] = rejections;
    const cause = rejection ? `; line ${rejection.lineNumber}: ${rejection.reason}` : '';
    throw new UsageError(`no valid value below the header on line ${header.lineNumber}${cause}`);
  }
  const columns = header.valueColumns.map(({ variable, index, unit }) => ({
    variable,
    index,
    unit: unit.symbol,
    acceptedCount: sumBy(readings, reading => Number(reading[variable] !== null)),
  }));
  return { stationHours, lastReadingMs: lastReading.timeMs, columns, rejections };
}
