import { Command } from 'commander';

export function createBulletinCommand(): Command {
  return new Command('bulletin');
}
