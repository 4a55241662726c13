import {
  type FastifyBaseLogger,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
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

function formatRoute(request: FastifyRequest): string {
  return `${request.method} ${request.routeOptions.url ?? '(unknown)'}`;
}

/** Logs the route pattern, never the URL, which holds positions, report ids and station tokens. */
export class AnonymousLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const durationMs = Math.round(reply.elapsedTime);
    const route = formatRoute(request);
    request.log.info({ route, status: reply.statusCode, durationMs }, 'Request completed');
  }

  override headersAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn({ route: formatRoute(request) }, 'Reply was already sent');
  }
}
