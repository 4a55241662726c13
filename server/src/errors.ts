/** An error that the operator can correct. Commands print its message without a stack trace. */
export class UsageError extends Error {}

/** Prints the error that ended a command, and exits with code 1. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof UsageError ? `error: ${error.message}` : error);
  process.exit(1);
}
