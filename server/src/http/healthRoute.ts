import { DISTRICT_CELLS } from '@rugiada/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { z } from 'zod';

import { runWithDatabaseTimeout } from '../database/availability';
import type { Database } from '../database/connection';
import { isForecastOutdated } from '../weather/ingestionSchedule';

import type { RoutePlugin } from './routePlugin';

const healthSchema = z.object({
  status: z.enum(['ok', 'degraded']).describe('degraded when outdatedCellCount is above 0.'),
  database: z.literal('up').describe('When the database is down the response is 503.'),
  lastIngestionAt: z.iso.datetime().nullable().describe('The newest district forecast.'),
  lastIngestionAgeSeconds: z.int().nullable(),
  outdatedCellCount: z.int().describe('District cells without a forecast from the last 18 h.'),
});

async function getHealth(
  database: Database,
  currentTime: Date
): Promise<z.infer<typeof healthSchema>> {
  const districtCellIds = DISTRICT_CELLS.map(cell => cell.id);
  const cells = await database
    .selectFrom('weatherCells')
    .select('forecastIssuedAt as issuedAt')
    .where('id', 'in', districtCellIds)
    .orderBy('forecastIssuedAt', order => order.desc().nullsLast())
    .execute();
  const currentCells = cells.filter(cell => !isForecastOutdated(cell.issuedAt, currentTime));
  const outdatedCellCount = districtCellIds.length - currentCells.length;
  const lastIngestionAt = cells[0]?.issuedAt ?? null;
  return {
    status: outdatedCellCount === 0 ? 'ok' : 'degraded',
    database: 'up',
    lastIngestionAt: lastIngestionAt && lastIngestionAt.toISOString(),
    lastIngestionAgeSeconds: lastIngestionAt && differenceInSeconds(currentTime, lastIngestionAt),
    outdatedCellCount,
  };
}

export const registerHealthRoute: RoutePlugin = async (app, { clock, database }) => {
  const schema = {
    summary: 'Get the database status and the age of the last ingestion',
    response: { 200: healthSchema },
  };
  app.get('/health', { schema }, () =>
    runWithDatabaseTimeout(() => getHealth(database, clock.getCurrentTime()))
  );
};
