import {
  alertsResponseSchema,
  bulletinQuerySchema,
  bulletinSchema,
  getCellId,
} from '@rugiada/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { runWithDatabaseTimeout } from '../database/availability';
import { sendCompressedJson } from '../http/compressedJson';

import { createBulletinCache } from './bulletinCache';
import { type BulletinDependencies, loadBulletin } from './loadBulletin';
import { createOutsideCellLimit } from './outsideCellLimit';

const ROUTES = [
  { name: 'bulletin', summary: "Get a position's bulletin", responseSchema: bulletinSchema },
  {
    name: 'alerts',
    summary: "List the hazards and risks in a position's bulletin that need action",
    responseSchema: alertsResponseSchema,
  },
] as const;

export const registerBulletinRoutes: FastifyPluginAsyncZod<BulletinDependencies> = async (
  app,
  dependencies
) => {
  const cache = createBulletinCache(dependencies.clock);
  const checkOutsideCellLimit = createOutsideCellLimit(app, dependencies.database);

  for (const { name, summary, responseSchema } of ROUTES) {
    const schema = { summary, querystring: bulletinQuerySchema, response: { 200: responseSchema } };
    app.get(`/${name}`, { schema }, async (request, reply) => {
      const cellId = getCellId(request.query);
      const language = request.query.lang;
      const responses = await cache.forceFetch(`${cellId}:${language}`, {
        context: () =>
          runWithDatabaseTimeout(async () => {
            await checkOutsideCellLimit(request, cellId);
            return loadBulletin(dependencies, cellId, language);
          }),
      });
      return sendCompressedJson(request, reply, responses[name]);
    });
  }
};
