import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';
import { type DestinationStream, pino } from 'pino';

import type { Config } from '../config';

/**
 * Keeps the type, code and stack frames. The message and other properties are omitted, because
 * PostgreSQL and parsers quote the offending value, which can be a note, an id or a position.
 */
function serializeError(error: unknown): object {
  const { name, code, stack = '', message = '' }: Partial<NodeJS.ErrnoException> = Object(error);
  const frames = stack.replace(message, '').match(/(?<=^ +at ).+/gm);
  return { type: name, code, frames };
}

/** Writes JSON lines to `destination`, or to standard output. */
export function createLogger(config: Config, destination?: DestinationStream): FastifyBaseLogger {
  return pino(
    {
      level: config.LOG_LEVEL,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: serializeError },
      redact: { paths: ['req', 'res'], remove: true },
      hooks: {
        // Without a message argument, pino would log the error's own message.
        logMethod(logArguments, writeLog) {
          const [fields, message] = logArguments;
          const isMessageMissing = typeof fields === 'object' && message === undefined;
          writeLog.apply(this, isMessageMissing ? [fields, 'Unexpected error'] : logArguments);
        },
      },
    },
    destination
  );
}

/** Logs the route pattern, never the URL, which holds positions, report ids and station tokens. */
export async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  request.log.info(
    {
      route: `${request.method} ${request.routeOptions.url ?? '(unknown)'}`,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'Request completed'
  );
}
