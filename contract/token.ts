import { userSchema } from './calls';

const SEPARATOR = '.';

/** A token is the account's id, a dot, and 256 random bits in base64url. */
export function composeToken(accountId: string, secret: string): string {
  return accountId + SEPARATOR + secret;
}

/** The account that a token names, or null when it isn't one of our tokens. */
export function accountIdOf(token: string): string | null {
  const [accountId, secret] = token.split(SEPARATOR, 2);
  return secret && userSchema.shape.id.safeParse(accountId).success
    ? accountId
    : null;
}
