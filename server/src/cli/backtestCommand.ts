import { pipeline } from 'node:stream/promises';

import type { Bulletin, Language, Position } from '@rugiada/contract';
import { Command } from 'commander';

import { replayBulletins } from '../bulletins/replayBulletins';
import { getLocalDate, type LocalDate } from '../calendar';
import { UsageError } from '../errors';
import type { WeatherCsvOptions } from '../stations/csv/parseWeatherCsv';
import { readHourlyWeatherFile } from '../stations/csv/readHourlyWeatherFile';
import type { WeatherHour } from '../weather/weatherHour';

import { formatLevelTable } from './backtestTable';
import {
  createDateOrderOption,
  createLanguageOption,
  createLatitudeOption,
  createLongitudeOption,
  parseDateArgument,
} from './options';

interface BacktestOptions extends Position, WeatherCsvOptions {
  from: LocalDate;
  to: LocalDate;
  lang: Language;
  json?: boolean;
}

export function createBacktestCommand(): Command {
  return new Command('backtest')
    .description('run the models on recorded weather, as at 05:30 of each day')
    .argument('<file>', 'hourly CSV file; the rows after each day serve as its forecast')
    .addOption(createLatitudeOption())
    .addOption(createLongitudeOption())
    .requiredOption('--from <date>', 'first day, as YYYY-MM-DD', parseDateArgument)
    .requiredOption('--to <date>', 'last day, as YYYY-MM-DD', parseDateArgument)
    .option('--json', 'print one bulletin per line instead of a table of levels')
    .addOption(createLanguageOption())
    .addOption(createDateOrderOption())
    .action(runBacktest);
}

async function runBacktest(filePath: string, options: BacktestOptions): Promise<void> {
  const { lat, lon, from, to, lang, dateOrder } = options;
  if (from > to) {
    throw new UsageError(`--from must not be after --to, received ${from} and ${to}`);
  }
  const { hours, rejections } = await readHourlyWeatherFile(filePath, { dateOrder });
  assertDateInFile('--from', from, hours);
  assertDateInFile('--to', to, hours);
  const [firstRejection] = rejections;
  if (firstRejection) {
    const { lineNumber, reason } = firstRejection;
    console.warn(
      `warning: rejected values or rows: ${rejections.length}, the first on line ${lineNumber}: ${reason}`
    );
  }

  const bulletins = replayBulletins({
    hours,
    position: { lat, lon },
    fromDate: from,
    toDate: to,
    language: lang,
  });
  await writeOutput(options.json ? formatJsonLines(bulletins) : [formatLevelTable(bulletins)]);
}

function assertDateInFile(optionName: string, date: LocalDate, hours: WeatherHour[]): void {
  const firstDate = getLocalDate(hours.at(0)?.timeMs ?? 0);
  const lastDate = getLocalDate(hours.at(-1)?.timeMs ?? 0);
  if (date < firstDate || date > lastDate) {
    throw new UsageError(
      `${optionName} must be within the file's dates, ${firstDate} to ${lastDate}, received ${date}`
    );
  }
}

function* formatJsonLines(bulletins: Iterable<Bulletin>): Generator<string> {
  for (const bulletin of bulletins) yield `${JSON.stringify(bulletin)}\n`;
}

async function writeOutput(chunks: Iterable<string>): Promise<void> {
  await pipeline(chunks, process.stdout).catch((error: NodeJS.ErrnoException) => {
    // A reader such as `head` closes the pipe when it has enough.
    if (error.code !== 'EPIPE') throw error;
  });
}
