import { createQueryNumberSchema, createRangeSchema, type Position } from '@rugiada/contract';
import Table from 'cli-table3';
import { Command } from 'commander';
import { z } from 'zod';

import { systemClock } from '../clock';
import { UsageError } from '../errors';
import { formatHourlyCsv, formatImportSummary } from '../stations/csv/formatting';
import { readHourlyWeatherFile } from '../stations/csv/readHourlyWeatherFile';
import { importReadings } from '../stations/importReadings';
import {
  listServedCellIds,
  MAX_DISTANCE_KM,
  MAX_ELEVATION_DIFFERENCE_M,
} from '../stations/servedCells';
import {
  addStation,
  listStations,
  removeStation,
  rotateStationToken,
} from '../stations/stationRepository';
import type { DateOrder } from '../stations/timestamps';
import { ECOWITT_PATH_PREFIX, WUNDERGROUND_PATH } from '../stations/uploads/paths';
import { isInFuture } from '../stations/validation';

import {
  createArgumentParser,
  createDateOrderOption,
  createLatitudeOption,
  createLongitudeOption,
} from './options';
import { runWithDependencies } from './runWithDependencies';

interface AddOptions extends Position {
  name: string;
  elevation: number;
}

interface ImportOptions {
  station?: number;
  dryRun?: boolean;
  dateOrder?: DateOrder;
}

const parseName = createArgumentParser(
  z
    .string()
    .trim()
    .regex(/^\P{Cc}{1,60}$/u, { error: 'must be one line of 1 to 60 characters' })
);
const parseElevation = createArgumentParser(createQueryNumberSchema(createRangeSchema(-100, 5000)));
const parseStationId = createArgumentParser(
  z
    .string()
    .regex(/^\d{1,9}$/, { error: 'must be a numeric id shown by `stations list`' })
    .transform(Number)
);

function formatTokenInstructions(stationId: number, token: string): string {
  return `Token: ${token}
The token is shown only once. Enter it in the station's custom server settings:
  Ecowitt protocol: path ${ECOWITT_PATH_PREFIX}${token}
  Weather Underground protocol: path ${WUNDERGROUND_PATH}? with ID ${stationId} and the token as the key`;
}

function runAdd({ name, lat, lon, elevation }: AddOptions): Promise<void> {
  return runWithDependencies(async ({ database }) => {
    const site = { lat, lon, elevationM: elevation };
    const { id, token } = await addStation(database, { name, ...site });
    const cellIds =
      listServedCellIds(site).join(', ') ||
      `none is within ${MAX_DISTANCE_KM} km and ${MAX_ELEVATION_DIFFERENCE_M} m of elevation`;
    console.log(`Station id: ${id}\nDistrict cells served: ${cellIds}`);
    console.log(formatTokenInstructions(id, token));
  });
}

function runList(): Promise<void> {
  return runWithDependencies(async ({ database }) => {
    const table = new Table({
      head: ['ID', 'Name', 'Position', 'Elevation', 'Last reading', 'Cells served'],
      style: { head: [], border: [] },
    });
    for (const station of await listStations(database)) {
      table.push([
        station.id,
        station.name,
        `${station.lat}, ${station.lon}`,
        `${station.elevationM} m`,
        station.lastReadingAt?.toISOString() ?? 'never',
        listServedCellIds(station).join('\n') || 'none',
      ]);
    }
    console.log(table.length > 0 ? table.toString() : 'No stations. Run `stations add` first.');
  });
}

function runRotateToken(stationId: number): Promise<void> {
  return runWithDependencies(async ({ database }) => {
    const token = await rotateStationToken(database, stationId);
    console.log(`The previous token of station ${stationId} is no longer valid.`);
    console.log(formatTokenInstructions(stationId, token));
  });
}

function runRemove(stationId: number): Promise<void> {
  return runWithDependencies(async ({ database }) => {
    await removeStation(database, stationId);
    console.log(`Removed station ${stationId} and its readings.`);
  });
}

async function runImport(filePath: string, options: ImportOptions): Promise<void> {
  const { station: stationId, dryRun, dateOrder } = options;
  if (dryRun) {
    const weatherCsv = await readHourlyWeatherFile(filePath, { dateOrder });
    console.log(formatHourlyCsv(weatherCsv.stationHours).trimEnd());
    console.error(formatImportSummary(weatherCsv));
    if (isInFuture(weatherCsv.lastReadingMs, systemClock.getCurrentTime())) {
      console.error('warning: the file has future timestamps, which an import rejects');
    }
    return;
  }
  if (stationId === undefined) {
    throw new UsageError('either --station <id> or --dry-run is required');
  }
  await runWithDependencies(async ({ database, clock }) => {
    const currentTime = clock.getCurrentTime();
    const weatherCsv = await readHourlyWeatherFile(filePath, { dateOrder, currentTime });
    await importReadings(database, stationId, weatherCsv);
    console.log(`${formatImportSummary(weatherCsv)}\nImported into station ${stationId}.`);
  });
}

export function createStationsCommand(): Command {
  const command = new Command('stations').description('Manage local weather stations');
  command
    .command('add')
    .description('Register a station and print its upload token')
    .requiredOption('--name <name>', 'name shown by `stations list`', parseName)
    .addOption(createLatitudeOption())
    .addOption(createLongitudeOption())
    .requiredOption('--elevation <metres>', 'elevation above sea level', parseElevation)
    .action(runAdd);
  command
    .command('list')
    .description('List the stations with their last reading and the cells that they serve')
    .action(runList);
  command
    .command('rotate-token')
    .description('Replace the upload token of a station and keep its readings')
    .argument('<id>', 'station id', parseStationId)
    .action(runRotateToken);
  command
    .command('remove')
    .description('Delete a station, its token and its readings')
    .argument('<id>', 'station id', parseStationId)
    .action(runRemove);
  command
    .command('import')
    .description('Import readings from a weatherlink.com or spreadsheet CSV file')
    .argument('<file>', 'CSV file')
    .option('--station <id>', 'station that recorded the readings', parseStationId)
    .option('--dry-run', 'print the normalized hourly CSV and store nothing')
    .addOption(createDateOrderOption())
    .action(runImport);
  return command;
}
