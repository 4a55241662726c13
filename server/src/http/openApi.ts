import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { problemSchema } from '@rugiada/contract';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { version } from '../../package.json';

const PROBLEM_RESPONSE = {
  description: 'An error. A 429 or 503 has a Retry-After header.',
  content: {
    'application/problem+json': {
      schema: z.toJSONSchema(problemSchema, { target: 'openapi-3.0' }),
    },
  },
};

const transformRoute: SwaggerTransform = route => {
  const { schema, url } = jsonSchemaTransform(route);
  const response = { ...Object(schema?.response), default: PROBLEM_RESPONSE };
  return { schema: { ...schema, response }, url };
};

/** Serves `/openapi.json`, which describes the routes that are registered after this call. */
export function registerOpenApi(app: FastifyInstance): void {
  app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Rugiada bulletin server', version } },
    transform: transformRoute,
  });
  app.register(async scope => {
    scope.get('/openapi.json', { schema: { hide: true } }, () => scope.swagger());
  });
}
