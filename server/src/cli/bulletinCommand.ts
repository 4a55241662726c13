import { getCellId, type Language, type Position } from '@rugiada/contract';
import { Command } from 'commander';

import { loadBulletin } from '../bulletins/loadBulletin';
import { UsageError } from '../errors';
import { HttpError } from '../http/problems';
import type { ServerDependencies } from '../http/routePlugin';
import { IngestionService } from '../weather/ingestion.service';

import { formatBulletinText } from './bulletinText';
import { createLanguageOption, createLatitudeOption, createLongitudeOption } from './options';
import { runWithDependencies } from './runWithDependencies';

interface ShowOptions extends Position {
  lang: Language;
  json?: boolean;
}

async function showBulletin(dependencies: ServerDependencies, options: ShowOptions): Promise<void> {
  const ingestion = new IngestionService(dependencies, {
    onProviderFailure: message => console.error(`warning: ${message}`),
  });
  try {
    const cellId = getCellId(options);
    const bulletin = await loadBulletin({ ...dependencies, ingestion }, cellId, options.lang);
    console.log(options.json ? JSON.stringify(bulletin) : formatBulletinText(bulletin));
  } catch (error) {
    throw error instanceof HttpError ? new UsageError(error.message) : error;
  } finally {
    await ingestion.stop();
  }
}

export function createBulletinCommand(): Command {
  const command = new Command('bulletin').description('Inspect bulletins');
  command
    .command('show')
    .description("Print a position's bulletin, after fetching weather that is missing or outdated")
    .addOption(createLatitudeOption())
    .addOption(createLongitudeOption())
    .addOption(createLanguageOption())
    .option('--json', 'print the response body of GET /bulletin')
    .action((options: ShowOptions) =>
      runWithDependencies(dependencies => showBulletin(dependencies, options))
    );
  return command;
}
