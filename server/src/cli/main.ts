import { Command } from 'commander';

import { exitWithError } from '../errors';
import { createBacktestCommand } from './backtestCommand';
import { createBulletinCommand } from './bulletinCommand';
import { createReportsCommand } from './reportsCommand';
import { createStationsCommand } from './stationsCommand';
import { createWeatherCommand } from './weatherCommand';

new Command('rugiada')
  .description('Operator commands of the Rugiada bulletin server')
  .addCommand(createWeatherCommand())
  .addCommand(createBulletinCommand())
  .addCommand(createBacktestCommand())
  .addCommand(createReportsCommand())
  .addCommand(createStationsCommand())
  .parseAsync()
  .catch(exitWithError);
