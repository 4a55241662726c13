import multipart from '@fastify/multipart';
import {
  nearbyQuerySchema,
  nearbyReportSchema,
  reportReceiptSchema,
  reportSubmissionSchema,
  roundPosition,
} from '@rugiada/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { RoutePlugin } from '../http/routePlugin';

import { deleteReportByServerId } from './deletion';
import { MULTIPART_OPTIONS, readMultipartBody } from './multipartBody';
import { listNearbyReports, MAX_NEARBY_REPORT_COUNT } from './nearbyReports';
import { submitReport } from './submission';

const PHOTO_DECORATOR = 'photo';

const submitRouteSchema = {
  summary: 'Submit a field report',
  description:
    'Idempotent on localId. To attach a photo, send multipart/form-data with this JSON in the ' +
    'part `report` and a JPEG, PNG or WebP image in the part `photo`.',
  body: reportSubmissionSchema,
  response: { 201: reportReceiptSchema.describe('The same for every request with this localId.') },
};

const deleteRouteSchema = {
  summary: 'Delete a field report',
  params: reportReceiptSchema,
  response: { 204: z.undefined().describe('The report is deleted, or was already.') },
};

const nearbyRouteSchema = {
  summary: 'List recent field reports near a position',
  querystring: nearbyQuerySchema,
  response: {
    200: z.array(nearbyReportSchema).describe(`Newest first, at most ${MAX_NEARBY_REPORT_COUNT}.`),
  },
};

/** Makes the `report` part the request body, so that one schema validates both content types. */
async function attachMultipartBody(request: FastifyRequest): Promise<void> {
  if (request.isMultipart()) {
    const { report, photo } = await readMultipartBody(request);
    request.body = report;
    request.setDecorator(PHOTO_DECORATOR, photo);
  }
}

export const registerReportRoutes: RoutePlugin = async (app, dependencies) => {
  const { clock, database } = dependencies;
  await app.register(multipart, MULTIPART_OPTIONS);
  app.decorateRequest(PHOTO_DECORATOR, null);

  app.post(
    '/reports',
    { schema: submitRouteSchema, preValidation: attachMultipartBody },
    async (request, reply) => {
      const photo = request.getDecorator<Buffer | null>(PHOTO_DECORATOR);
      const serverId = await submitReport(dependencies, request.body, photo);
      return reply.code(201).send({ serverId });
    }
  );

  app.delete('/reports/:serverId', { schema: deleteRouteSchema }, async (request, reply) => {
    await deleteReportByServerId(database, request.params.serverId);
    return reply.code(204).send();
  });

  app.get('/reports/nearby', { schema: nearbyRouteSchema }, ({ query }) => {
    const area = { center: roundPosition(query), radiusKm: query.radiusKm, dayCount: query.days };
    return listNearbyReports(database, area, clock.getCurrentTime());
  });
};
