import { ExplainedError } from '../domain/failures';

export async function openSystemSettings(): Promise<void> {
  throw new ExplainedError(
    "A page can't open the browser's settings. Choose the icon beside the address, give the permission there, then try again.",
  );
}
