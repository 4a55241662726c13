import { Command } from 'commander';

import { exitWithError } from '../errors';

const COMMAND_LOADERS = new Map<string | undefined, () => Promise<Command>>([
  ['weather', async () => (await import('./weatherCommand')).createWeatherCommand()],
  ['bulletin', async () => (await import('./bulletinCommand')).createBulletinCommand()],
  ['backtest', async () => (await import('./backtestCommand')).createBacktestCommand()],
  ['reports', async () => (await import('./reportsCommand')).createReportsCommand()],
  ['stations', async () => (await import('./stationsCommand')).createStationsCommand()],
]);

/** Loading modules is most of a command's run time, so only help and errors load all commands. */
function loadCommands(commandName: string | undefined): Promise<Command[]> {
  const namedLoader = COMMAND_LOADERS.get(commandName);
  const loaders = namedLoader ? [namedLoader] : [...COMMAND_LOADERS.values()];
  return Promise.all(loaders.map(loadCommand => loadCommand()));
}

async function runCli(): Promise<void> {
  const [commandName] = process.argv.slice(2);
  const program = new Command('rugiada').description(
    'Operator commands of the Rugiada bulletin server'
  );
  for (const command of await loadCommands(commandName)) {
    program.addCommand(command);
  }
  await program.parseAsync();
}

runCli().catch(exitWithError);
