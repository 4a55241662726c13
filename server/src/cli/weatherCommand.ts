import { Command } from 'commander';

export function createWeatherCommand(): Command {
  return new Command('weather');
}
