import { randomInt } from 'node:crypto';

import { dropDatabase, listDatabaseNames } from '@rugiada/dev/server/databases';
import { prepareDevDatabase } from '@rugiada/dev/server/devDatabase';

/** Above every real port, so that no developer's database is affected. */
const PORT = randomInt(100_000, 1_000_000);
const NAME_PREFIX = `rugiada_dev_${PORT}`;

async function listNameSuffixes() {
  const names = (await listDatabaseNames()).filter(name => name.startsWith(NAME_PREFIX));
  return names.map(name => name.slice(NAME_PREFIX.length)).sort();
}

beforeEach(() => prepareDevDatabase({ port: PORT, date: '2027-05-11' }));

afterEach(async () => {
  const suffixes = await listNameSuffixes();
  await Promise.all(suffixes.map(suffix => dropDatabase(`${NAME_PREFIX}${suffix}`)));
});

it('replaces the database when the date changes', async () => {
  await prepareDevDatabase({ port: PORT, date: '2027-07-20' });

  expect(await listNameSuffixes()).toEqual(['_date_20270720']);
});

it("keeps another port's database", async () => {
  await prepareDevDatabase({ port: PORT * 10, date: '2027-07-20' });

  expect(await listNameSuffixes()).toEqual(['0_date_20270720', '_date_20270511']);
});

it('keeps live and simulated weather in separate databases', async () => {
  await prepareDevDatabase({ port: PORT });
  await prepareDevDatabase({ port: PORT, live: true });

  expect(await listNameSuffixes()).toEqual(['_date_20270511', '_live', '_simulated']);
});
