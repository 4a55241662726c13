import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { DestinationStream } from 'pino';

import { createLogger, logResponse } from './http/logging';
import { handleError } from './http/problems';
import type { ServerDependencies } from './http/routePlugin';
import { registerReportRoutes } from './reports/routes';
import { registerStationRoutes } from './stations/routes';

const MAX_JSON_BODY_BYTES = 16 * 1024;

export function createApp(
  dependencies: ServerDependencies,
  logDestination?: DestinationStream
): FastifyInstance {
  const app = Fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    loggerInstance: createLogger(dependencies.config, logDestination),
    disableRequestLogging: true,
  });
  app.addHook('onResponse', logResponse);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.register(helmet);
  app.register(registerReportRoutes, dependencies);
  app.register(registerStationRoutes, dependencies);
  return app;
}
