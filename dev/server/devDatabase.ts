import { createDatabase, dropDatabase, getDatabaseUrl, listDatabaseNames } from './databases';

interface DevDatabaseOptions {
  port: number;
  date?: string;
  live?: boolean;
}

/**
 * Returns the URL of the database for these options, and creates it if necessary. Each port has
 * its own databases: one for live weather, one for the real date, and one for the latest `date`.
 */
export async function prepareDevDatabase({
  port,
  date,
  live,
}: DevDatabaseOptions): Promise<string> {
  const existingNames = await listDatabaseNames();
  const datedNamePrefix = `rugiada_dev_${port}_date_`;
  const databaseName = date
    ? `${datedNamePrefix}${date.replaceAll('-', '')}`
    : `rugiada_dev_${port}_${live ? 'live' : 'simulated'}`;
  if (existingNames.includes(databaseName)) {
    return getDatabaseUrl(databaseName);
  }
  if (date) {
    const obsoleteNames = existingNames.filter(name => name.startsWith(datedNamePrefix));
    await Promise.all(obsoleteNames.map(dropDatabase));
  }
  return createDatabase(databaseName);
}
