import { languageSchema, levelSchema } from '@rugiada/contract';
import type { Clock } from '@rugiada/server/clock';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { DevPush, DevSession } from '../protocol';
import { registerFakeWeatherRoutes } from '../weather/fakeWeatherRoutes';

import { createFrostAlert } from './simulatedAlerts';

const FAKE_WEATHER_PREFIX = '/dev/weather';

const pushQuerySchema = z.object({ after: z.coerce.number().default(0) });
const pushBodySchema = z.object({ level: levelSchema, lang: languageSchema });

interface DevRouteOptions {
  clock: Clock;
  /** Replaces the fake as the app's fallback provider. */
  liveForecastApiUrl?: string;
}

/** The routes that the app's dev entry and `npm run dev:simulate` call. */
export const registerDevRoutes: FastifyPluginAsyncZod<DevRouteOptions> = async (
  app,
  { clock, liveForecastApiUrl }
) => {
  const pushes: DevPush[] = [];
  // A running app keeps its last sequence, so sequences must also increase across server restarts.
  const firstSequence = Date.now();

  app.register(registerFakeWeatherRoutes, { clock, prefix: FAKE_WEATHER_PREFIX });

  app.get('/dev/session', { schema: { hide: true } }, (request): DevSession => ({
    currentTime: clock.getCurrentTime().toISOString(),
    forecastApiUrl: liveForecastApiUrl ?? `http://${request.host}${FAKE_WEATHER_PREFIX}`,
  }));

  app.get('/dev/pushes', { schema: { hide: true, querystring: pushQuerySchema } }, ({ query }) => ({
    pushes: pushes.filter(push => push.sequence > query.after),
  }));

  app.post('/dev/pushes', { schema: { hide: true, body: pushBodySchema } }, ({ body }, reply) => {
    const alert = createFrostAlert(body.level, body.lang, clock.getCurrentTime());
    pushes.push({ sequence: firstSequence + pushes.length, alert });
    return reply.code(204).send();
  });
};
