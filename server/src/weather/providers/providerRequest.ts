import { attempt } from 'es-toolkit';
import get from 'es-toolkit/compat/get';
import type { Options as RetryOptions } from 'p-retry';
import type { z } from 'zod';

import type { Config } from '../../config';

import { isRetryableError, ProviderError } from './providerErrors';

const MAX_RETRY_COUNT = 3;
const MAX_REASON_LENGTH = 200;
const RETRYABLE_CLIENT_ERROR_STATUSES = [408, 429];

export interface ProviderResponse {
  status: number;
  headers: Headers;
  /** Null when the body is not JSON, as when it is truncated. */
  body: unknown;
}

/** Resolves on any HTTP status. Rejects with ProviderError on a timeout or network failure. */
export async function sendProviderRequest(
  url: string,
  timeoutMs: number,
  signal: AbortSignal
): Promise<ProviderResponse> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, { signal: AbortSignal.any([signal, timeoutSignal]) });
    const text = await response.text();
    const [, body] = attempt((): unknown => JSON.parse(text));
    return { status: response.status, headers: response.headers, body };
  } catch (error) {
    signal.throwIfAborted();
    const message = timeoutSignal.aborted
      ? `no response within ${timeoutMs} ms`
      : `connection failed (${get(error, 'cause.code', 'no error code')})`;
    throw new ProviderError(message, true);
  }
}

export function createStatusError(status: number, reason: string): ProviderError {
  // A provider can quote the request's coordinates in its reason.
  const redactedReason = reason.replaceAll(/-?\d+\.\d+/g, '#').slice(0, MAX_REASON_LENGTH);
  const isRetryable = status >= 500 || RETRYABLE_CLIENT_ERROR_STATUSES.includes(status);
  return new ProviderError(`HTTP ${status} ${redactedReason}`.trim(), isRetryable);
}

export function parseProviderBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new ProviderError('response body is truncated or has an unexpected format', true);
  }
  return result.data;
}

export function createRetryOptions(config: Config, signal: AbortSignal): RetryOptions {
  return {
    retries: MAX_RETRY_COUNT,
    minTimeout: config.WEATHER_RETRY_DELAY_MS,
    randomize: true,
    shouldRetry: ({ error }) => isRetryableError(error),
    signal,
  };
}
