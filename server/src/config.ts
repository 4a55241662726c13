import { z } from 'zod';

import { UsageError } from './errors';

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  MAX_DAILY_PHOTO_MB: z.coerce.number().positive().default(500),
});

export type Config = z.infer<typeof configSchema>;

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    throw new UsageError(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
