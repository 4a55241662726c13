import { exitWithError } from '@rugiada/server/errors';

import {
  createServerCommand,
  runDevServer,
  type ServerCommandOptions,
  waitForStopSignal,
} from './serverCommand';

createServerCommand('dev:server')
  .description('Start the bulletin server with simulated weather and sample reports')
  .action(async (options: ServerCommandOptions) => {
    const server = await runDevServer(options);
    await waitForStopSignal();
    await server.close();
  })
  .parseAsync()
  .catch(exitWithError);
