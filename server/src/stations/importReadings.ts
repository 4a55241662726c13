import type { Database } from '../database/connection';

import type { WeatherCsv } from './csv/parseWeatherCsv';
import { saveStationHours } from './hourRepository';
import { selectMoreSevereValue } from './readings';
import { advanceLastReadingTime } from './stationRepository';

/** Stores a parsed file in one transaction. Importing it again changes nothing. */
export async function importReadings(
  database: Database,
  stationId: number,
  { stationHours, lastReadingMs }: WeatherCsv
): Promise<void> {
  await database.transaction().execute(async transaction => {
    await advanceLastReadingTime(transaction, stationId, lastReadingMs);
    // Two files can share part of an hour, so their partial rain amounts are not added.
    await saveStationHours(transaction, stationId, stationHours, selectMoreSevereValue);
  });
}
