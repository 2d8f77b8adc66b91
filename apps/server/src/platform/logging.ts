/** What may be logged of an error. A database error's other fields can hold people's data. */
export function loggable(error: unknown): { error: string } {
  return {
    error:
      error instanceof Error ? (error.stack ?? error.message) : String(error),
  };
}
