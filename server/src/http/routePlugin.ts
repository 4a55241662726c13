import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Clock } from '../clock';
import type { Config } from '../config';
import type { Database } from '../database/connection';

export interface ServerDependencies {
  config: Config;
  database: Database;
  clock: Clock;
}

export type RoutePlugin = FastifyPluginAsyncZod<ServerDependencies>;
