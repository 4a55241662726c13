import formBody from '@fastify/formbody';
import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';

import { formatValidationIssue, HttpError } from '../http/problems';
import type { RoutePlugin, ServerDependencies } from '../http/routePlugin';

import { findStationIdByToken } from './stationRepository';
import {
  parseUploadTimeMs,
  parseUploadValues,
  type UploadFields,
  uploadFieldsSchema,
} from './uploads/parseUpload';
import { ECOWITT_PATH_PREFIX, WUNDERGROUND_PATH } from './uploads/paths';
import { saveUpload } from './uploads/saveUpload';
import { isInFuture } from './validation';

/** Weather Underground clients look for this exact body. */
const SUCCESS_BODY = 'success';

const successResponses = {
  200: {
    description: 'The upload was accepted. Invalid sensor values are left out.',
    content: { 'text/plain': { schema: z.literal(SUCCESS_BODY) } },
  },
};

const tokenSchema = z.string().describe('The token printed by `stations add`.');

async function processUpload(
  { database, clock }: ServerDependencies,
  token: string,
  fields: UploadFields,
  logger: FastifyBaseLogger
): Promise<typeof SUCCESS_BODY> {
  const stationId = await findStationIdByToken(database, token);
  if (stationId === undefined) {
    throw new HttpError(401, 'The token does not belong to a registered station');
  }
  const currentTime = clock.getCurrentTime();
  const timeMs = parseUploadTimeMs(fields, currentTime);
  if (timeMs === undefined || isInFuture(timeMs, currentTime)) {
    const message = 'must be "now" or a past UTC time as YYYY-MM-DD HH:MM:SS';
    throw new HttpError(400, formatValidationIssue(['dateutc'], message, fields));
  }
  const { values, rejections } = parseUploadValues(fields);
  if (rejections.length > 0) {
    logger.warn({ rejections }, 'Station upload has invalid values');
  }
  if (Object.values(values).some(value => value !== null)) {
    await saveUpload(database, stationId, { timeMs, ...values });
  }
  return SUCCESS_BODY;
}

export const registerStationRoutes: RoutePlugin = async (app, dependencies) => {
  await app.register(formBody);

  app.post(
    `${ECOWITT_PATH_PREFIX}:token`,
    {
      schema: {
        summary: 'Upload a station reading in the Ecowitt protocol',
        consumes: ['application/x-www-form-urlencoded'],
        params: z.object({ token: tokenSchema }),
        body: uploadFieldsSchema,
        response: successResponses,
      },
    },
    ({ params, body, log }) => processUpload(dependencies, params.token, body, log)
  );

  app.get(
    WUNDERGROUND_PATH,
    {
      exposeHeadRoute: false,
      schema: {
        summary: 'Upload a station reading in the Weather Underground protocol',
        querystring: uploadFieldsSchema.extend({
          ID: z.string().optional().describe('Ignored: the token identifies the station.'),
          PASSWORD: tokenSchema.default(''),
        }),
        response: successResponses,
      },
    },
    ({ query, log }, reply) => {
      reply.header('cache-control', 'no-store');
      return processUpload(dependencies, query.PASSWORD, query, log);
    }
  );
};
