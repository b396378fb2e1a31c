/** What to log of an error. Its other fields can hold a request, and so a home's coordinates. */
export const fault = (error: unknown): { reason: string } => ({
  reason: error instanceof Error && error.cause ? `${error} (${error.cause})` : String(error),
});
