import { createArgumentParser } from '@rugiada/server/cli/options';
import { DEFAULT_PORT } from '@rugiada/server/config';
import { Option } from 'commander';
import { z } from 'zod';

export const parsePortArgument = createArgumentParser(
  z.coerce.number({ error: 'must be an integer between 1 and 65535' }).int().min(1).max(65_535)
);

export function createPortOption(): Option {
  return new Option('--port <number>', 'port of the bulletin server')
    .argParser(parsePortArgument)
    .default(DEFAULT_PORT);
}
