import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { millisecondsInMinute } from 'date-fns/constants';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { DestinationStream } from 'pino';

import { registerBulletinRoutes } from './bulletins/routes';
import { registerHealthRoute } from './http/healthRoute';
import { AnonymousLogController, createLogger } from './http/logging';
import { registerOpenApi } from './http/openApi';
import { handleError, handleUnknownRoute, HttpError } from './http/problems';
import type { ServerDependencies } from './http/routePlugin';
import { registerReportRoutes } from './reports/routes';
import { registerStationRoutes } from './stations/routes';
import { IngestionService } from './weather/ingestion.service';

declare module 'fastify' {
  interface FastifyInstance {
    ingestion: IngestionService;
  }
}

const MAX_JSON_BODY_BYTES = 16 * 1024;

/** The time to receive a whole request. The app abandons a photo upload after 60 s. */
const REQUEST_TIMEOUT_MS = 90_000;

/** Creates the HTTP app. It starts no scheduled job; see `startScheduledJobs`. */
export function createApp(
  dependencies: ServerDependencies,
  logDestination?: DestinationStream
): FastifyInstance {
  const { config } = dependencies;
  const app = Fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
    loggerInstance: createLogger(config, logDestination),
    logController: new AnonymousLogController(),
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);

  const ingestion = new IngestionService(dependencies, {
    onProviderFailure: reason => app.log.warn({ reason }, 'Weather provider failed'),
  });
  app.decorate('ingestion', ingestion);
  app.addHook('preClose', () => ingestion.stop());

  app.register(helmet);
  app.register(rateLimit, {
    max: config.MAX_REQUESTS_PER_MINUTE,
    timeWindow: millisecondsInMinute,
    // The app reads 429 as the daily report limit and stops retrying, so overload is 503.
    errorResponseBuilder: (_request, { max }) =>
      new HttpError(503, `An address may send ${max} requests a minute`),
  });
  registerOpenApi(app);
  app.register(registerBulletinRoutes, { ...dependencies, ingestion });
  app.register(registerReportRoutes, dependencies);
  app.register(registerStationRoutes, dependencies);
  app.register(registerHealthRoute, dependencies);
  return app;
}
