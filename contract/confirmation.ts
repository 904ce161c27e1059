export const CONFIRMATION_WORD = 'DELETE';

/** Nothing is erased, in the app or on the server's page, without this word. */
export function isConfirmationWord(typed: string): boolean {
  return typed.trim() === CONFIRMATION_WORD;
}
