import { writeFile } from 'node:fs/promises';

import { createApp } from '@rugiada/server/app';
import { systemClock } from '@rugiada/server/clock';
import { parseConfig } from '@rugiada/server/config';
import { connectDatabase } from '@rugiada/server/database/connection';
import { exitWithError } from '@rugiada/server/errors';

const OUTPUT_PATH = 'docs/openapi.json';

async function generateOpenApi(): Promise<void> {
  // The pool connects on its first query, and describing the routes runs none.
  const config = parseConfig({ DATABASE_URL: 'postgres://localhost/unused' });
  const database = connectDatabase(config.DATABASE_URL);
  const app = createApp({ config, database, clock: systemClock });
  await app.ready();
  await writeFile(OUTPUT_PATH, `${JSON.stringify(app.swagger(), null, 2)}\n`);
  await app.close();
  console.log(`Wrote ${OUTPUT_PATH}`);
}

generateOpenApi().catch(exitWithError);
