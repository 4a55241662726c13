import cors from '@fastify/cors';
import type { Clock } from '@rugiada/server/clock';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { type FastifyPluginAsyncZod, validatorCompiler } from 'fastify-type-provider-zod';

import { createNasaPowerResponse, nasaPowerRequestSchema } from './fakeNasaPower';
import { createOpenMeteoResponse } from './fakeOpenMeteo';
import { openMeteoRequestSchema } from './openMeteoRequest';
import { SIMULATED_MODELS } from './simulatedModels';

const OPEN_METEO_ROUTES = [
  { path: '/v1/forecast', defaultModel: 'best_match' },
  { path: '/v1/air-quality', defaultModel: 'cams_europe' },
] as const;

/** Serves simulated weather in the wire formats of Open-Meteo and NASA POWER. */
export const registerFakeWeatherRoutes: FastifyPluginAsyncZod<{ clock: Clock }> = async (
  app,
  { clock }
) => {
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler<FastifyError>((error, _request, reply) =>
    reply.code(error.statusCode ?? 500).send({ error: true, reason: error.message })
  );

  for (const { path, defaultModel } of OPEN_METEO_ROUTES) {
    app.get(path, { schema: { hide: true, querystring: openMeteoRequestSchema } }, ({ query }) => {
      const model = SIMULATED_MODELS[query.models ?? defaultModel];
      return createOpenMeteoResponse(query, model, clock.getCurrentTime());
    });
  }

  app.get(
    '/api/temporal/hourly/point',
    {
      schema: { hide: true, querystring: nasaPowerRequestSchema },
      errorHandler: (error, _request, reply) => reply.code(422).send({ messages: [error.message] }),
    },
    ({ query }) => createNasaPowerResponse(query, clock.getCurrentTime())
  );
};

export function createFakeWeatherApi(clock: Clock): FastifyInstance {
  const app = Fastify({ forceCloseConnections: true });
  app.register(cors);
  app.register(registerFakeWeatherRoutes, { clock });
  return app;
}
