import { DISTRICT_CELLS } from '@rugiada/contract';
import { Command } from 'commander';

import { UsageError } from '../errors';
import type { ServerDependencies } from '../http/routePlugin';
import { IngestionService } from '../weather/ingestion.service';

import { runWithDependencies } from './runWithDependencies';

async function ingestDistrict(dependencies: ServerDependencies): Promise<void> {
  console.log(
    `Fetching what is due for ${DISTRICT_CELLS.length} cells. ` +
      "Requests pause for up to a minute to stay within Open-Meteo's quota."
  );
  const ingestion = new IngestionService(dependencies, {
    onProgress: (stepName, completedCellCount, dueCellCount) =>
      console.log(`${stepName}: ${completedCellCount}/${dueCellCount} cells`),
    onProviderFailure: message => console.error(`warning: ${message}`),
  });
  const result = await ingestion.ingestCells(DISTRICT_CELLS);
  if (result === 'locked') {
    throw new UsageError('A server or another command is already ingesting into this database.');
  }
  if (result === 'incomplete') {
    throw new UsageError('Some weather is still due. Run this command again to resume.');
  }
  console.log('All cells are up to date.');
}

export function createWeatherCommand(): Command {
  const command = new Command('weather').description('Manage stored weather');
  command
    .command('ingest')
    .description("Fetch the district's overdue forecasts and missing history")
    .action(() => runWithDependencies(ingestDistrict));
  return command;
}
