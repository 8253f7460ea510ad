/** An error that the operator can fix from its message alone. */
export class StartupError extends Error {}

/** Ends the process with `error`, omitting the stack trace of a `StartupError`. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
