import { setTimeout } from 'node:timers/promises';

import { HttpError } from '@rugiada/server/http/problems';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

export const FAULT_MODES = ['fail', 'slow', 'normal'] as const;
export type FaultMode = (typeof FAULT_MODES)[number];

/** Longer than the app's 15 s timeout. */
export const SLOW_RESPONSE_DELAY_MS = 20_000;

/** Adds `POST /dev/fault`, which sets how every route outside `/dev/` responds. */
export function addFaultInjection(app: FastifyInstance): void {
  let faultMode: FaultMode = 'normal';

  // preParsing follows the CORS hook, so a browser can read the injected error.
  app.addHook('preParsing', async request => {
    if (request.url.startsWith('/dev/')) {
      return;
    }
    if (faultMode === 'fail') {
      throw new HttpError(500, 'Simulated failure; run `npm run dev:simulate -- server normal`');
    }
    if (faultMode === 'slow') {
      await setTimeout(SLOW_RESPONSE_DELAY_MS, undefined, { ref: false });
    }
  });

  const schema = { hide: true, body: z.object({ mode: z.enum(FAULT_MODES) }) };
  app.withTypeProvider<ZodTypeProvider>().post('/dev/fault', { schema }, (request, reply) => {
    faultMode = request.body.mode;
    return reply.code(204).send();
  });
}
