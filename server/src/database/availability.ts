import { TimeoutError, withTimeout } from 'es-toolkit';

/** Longer than a request's wait for weather, and shorter than the app's 15 s timeout. */
const DATABASE_TIMEOUT_MS = 13_000;

/** System errors, and the SQLSTATE classes for connection failure, overload and shutdown. */
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|ENOENT|EAI_AGAIN|0800|53|57P)/;

/** pg gives these errors no code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** True when PostgreSQL cannot be reached or cannot serve now, so that a retry can succeed. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  const { code = '', message = '' }: Partial<NodeJS.ErrnoException> = Object(error);
  return (
    error instanceof TimeoutError ||
    UNAVAILABLE_CODE_PATTERN.test(code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(message)
  );
}

/** Rejects as unavailable when PostgreSQL keeps its connections open but does not respond. */
export function runWithDatabaseTimeout<Result>(action: () => Promise<Result>): Promise<Result> {
  return withTimeout(action, DATABASE_TIMEOUT_MS);
}
