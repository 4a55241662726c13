import { stringify } from 'csv-stringify/sync';
import { snakeCase } from 'es-toolkit';

import { STATION_VARIABLES, type StationHour } from '../readings';

import type { WeatherCsv } from './parseWeatherCsv';
import type { Rejection } from './rows';

/** A sensor that has failed for a year gives 100,000 rejections. */
const MAX_LISTED_REJECTION_COUNT = 1_000;

function formatUtcTime(timeMs: number): string {
  return new Date(timeMs).toISOString().replace('.000Z', 'Z');
}

export function formatHourlyCsv(hours: StationHour[]): string {
  return stringify([
    ['time_utc', ...STATION_VARIABLES.map(snakeCase)],
    ...hours.map(hour => [
      formatUtcTime(hour.timeMs),
      ...STATION_VARIABLES.map(variable => hour[variable]),
    ]),
  ]);
}

function formatRejections(rejections: Rejection[]): string[] {
  const lines = rejections
    .slice(0, MAX_LISTED_REJECTION_COUNT)
    .map(({ lineNumber, reason }) => `line ${lineNumber}: ${reason}`);
  const omittedCount = rejections.length - lines.length;
  return omittedCount > 0 ? [...lines, `further rejections not listed: ${omittedCount}`] : lines;
}

/** The totals come last, where a terminal still shows them after many rejections. */
export function formatImportSummary({ stationHours, columns, rejections }: WeatherCsv): string {
  const columnLines = STATION_VARIABLES.map(variable => {
    const column = columns.find(candidate => candidate.variable === variable);
    const result = column
      ? `${column.acceptedCount} accepted from column ${column.index + 1}, read as ${column.unit}`
      : 'no recognized column';
    return `${snakeCase(variable)}: ${result}`;
  });
  const period = [stationHours.at(0), stationHours.at(-1)]
    .map(hour => hour && formatUtcTime(hour.timeMs))
    .join(' to ');
  const partialHourCount = stationHours.filter(hour => hour.partialVariables.length > 0).length;
  return [
    ...formatRejections(rejections),
    ...columnLines,
    `rejected values and rows: ${rejections.length}`,
    `hours: ${stationHours.length} (${partialHourCount} partly covered), ${period}`,
  ].join('\n');
}
