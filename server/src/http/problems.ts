import { STATUS_CODES } from 'node:http';

import type { Problem } from '@rugiada/contract';
import get from 'es-toolkit/compat/get';
import truncate from 'es-toolkit/compat/truncate';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailableError } from '../database/availability';

const MAX_ECHOED_VALUE_LENGTH = 60;
const DATABASE_RETRY_AFTER_SECONDS = 10;
const BODY_MEDIA_TYPES = [
  'application/json',
  'multipart/form-data',
  'application/x-www-form-urlencoded',
];

/** zod's default message ends with the received type, which the received value replaces. */
const RECEIVED_TYPE_PATTERN = /, received \w+$/;

/** An error whose message is safe to send to the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly retryAfterSeconds?: number
  ) {
    super(message);
  }
}

/** Formats one validation issue, such as `lat: must be a decimal number, received "abc"`. */
export function formatValidationIssue(
  path: PropertyKey[],
  message: string,
  input: unknown
): string {
  const value: unknown = path.length > 0 ? get(input, path) : input;
  const received = truncate(JSON.stringify(value) ?? 'nothing', {
    length: MAX_ECHOED_VALUE_LENGTH,
  });
  const requirement = message.replace(RECEIVED_TYPE_PATTERN, '');
  return `${path.join('.') || 'body'}: ${requirement}, received ${received}`;
}

function formatMediaTypeError({ headers, server }: FastifyRequest): string {
  const acceptedTypes = BODY_MEDIA_TYPES.filter(type => server.hasContentTypeParser(type));
  return formatValidationIssue(['content-type'], `must be ${acceptedTypes.join(' or ')}`, headers);
}

function formatClientError(error: FastifyError, request: FastifyRequest): string {
  if (error.code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') {
    return formatMediaTypeError(request);
  }
  if (!error.validation || !error.validationContext) {
    return error.message;
  }
  const { body, headers, params, query: querystring } = request;
  const input = { body, headers, params, querystring }[error.validationContext];
  return error.validation
    .map(({ instancePath, message = 'is invalid' }) =>
      formatValidationIssue(instancePath.split('/').filter(Boolean), message, input)
    )
    .join('; ');
}

function sendProblem(reply: FastifyReply, status: number, detail: string): FastifyReply {
  const problem: Problem = { title: STATUS_CODES[status] ?? 'Error', status, detail };
  return reply.code(status).type('application/problem+json').send(JSON.stringify(problem));
}

export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply
): FastifyReply {
  if (error instanceof HttpError) {
    if (error.retryAfterSeconds !== undefined) {
      reply.header('retry-after', error.retryAfterSeconds);
    }
    return sendProblem(reply, error.statusCode, error.message);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return sendProblem(reply, error.statusCode, formatClientError(error, request));
  }
  if (isDatabaseUnavailableError(error)) {
    request.log.warn({ code: error.code }, 'PostgreSQL is unavailable');
    reply.header('retry-after', DATABASE_RETRY_AFTER_SECONDS);
    return sendProblem(reply, 503, 'The database is unavailable');
  }
  request.log.error({ err: error }, 'Request failed');
  return sendProblem(reply, 500, 'The server failed to process the request');
}

export function handleUnknownRoute(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return sendProblem(reply, 404, `No ${request.method} route matches this path; see /openapi.json`);
}
