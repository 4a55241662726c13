import { sumBy } from 'es-toolkit';

import { UsageError } from '../../errors';
import { aggregateReadings } from '../aggregation';
import type { StationHour, StationVariable } from '../readings';
import type { DateOrder } from '../timestamps';
import { findTemperatureSpikes, MAX_TEMPERATURE_DEVIATION_C } from '../validation';

import { assertUnambiguousDates, resolveDateOrder } from './dateOrder';
import { findHeader, type TableHeader } from './header';
import { type FileReading, type Rejection, type Row, visitRows } from './rows';
import { assertHourlyResolution, assertRainPerInterval } from './seriesChecks';
import { Timeline } from './timeline';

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

/** Reads the file in one pass. Only the rows before the first proof of the date order are held. */
function parseReadings(
  text: string,
  header: TableHeader,
  options: WeatherCsvOptions,
  rejections: Rejection[]
): FileReading[] {
  const timeline = new Timeline(header, rejections, options.currentTime);
  const deferredRows: Row[] = [];
  let fileDateOrder = options.dateOrder ?? header.dateOrder;
  visitRows(text, header, rejections, row => {
    fileDateOrder = resolveDateOrder(row, fileDateOrder);
    const dateOrder = row.timestamp.fixedOrder ?? fileDateOrder;
    if (dateOrder) {
      timeline.addRow(row, dateOrder);
    } else {
      // Retaining the parser's own objects would make V8 allocate all later rows in its old space.
      deferredRows.push(structuredClone(row));
    }
  });
  if (!fileDateOrder) {
    assertUnambiguousDates(deferredRows);
  }
  deferredRows.forEach(row => timeline.addRow(row, fileDateOrder ?? 'dmy'));
  return timeline.finalizeReadings();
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
export function parseWeatherCsv(content: string, options: WeatherCsvOptions = {}): WeatherCsv {
  const rejections: Rejection[] = [];
  // Excel's Macintosh CSV ends its lines with CR alone.
  const text = content.replace(/\r(?!\n)/g, '\n');
  const header = findHeader(text);
  const readings = parseReadings(text, header, options, rejections);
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
