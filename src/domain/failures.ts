/** A failure whose message was written for the person using the app. */
export class ExplainedError extends Error {}

/** A failure that belongs beside one field of a form. */
export class FieldError extends ExplainedError {
  constructor(
    readonly field: string,
    message: string,
  ) {
    super(message);
  }
}

/** Words for any failure. `attempt` says what didn't happen: "Not saved". */
export function explain(error: unknown, attempt: string): string {
  if (error instanceof ExplainedError) {
    return error.message;
  }
  const cause = error instanceof Error ? error.message : String(error);
  return `${attempt}: ${cause}`;
}

/** For work that is repeated later anyway, and must not stop what follows. */
export async function bestEffort(work: () => Promise<unknown>): Promise<void> {
  try {
    await work();
  } catch {
    // The caller has said why this is safe to miss.
  }
}
