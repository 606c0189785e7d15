/** Joins the messages of `error` and its causes. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}
