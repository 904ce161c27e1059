/**
 * Logs what failed and the error's code, never its message: those of pg and
 * nodemailer quote email addresses.
 */
export function logFailure(during: string, error: unknown): void {
  const { code, name } = Object(error) as { code?: string; name?: string };
  console.error(
    JSON.stringify({
      time: new Date().toISOString(),
      failed: during,
      code: code ?? name,
    }),
  );
}
