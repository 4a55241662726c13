/** A failed provider request. Its message holds no coordinate, so it can be logged. */
export class ProviderError extends Error {
  constructor(
    message: string,
    readonly isRetryable: boolean
  ) {
    super(message);
  }
}

export class QuotaExceededError extends ProviderError {
  constructor(
    counterName: string,
    readonly resetsAt: Date
  ) {
    super(`quota ${counterName} is exhausted until ${resetsAt.toISOString()}`, true);
  }
}

export function isRetryableError(error: unknown): boolean {
  return error instanceof ProviderError && error.isRetryable;
}
