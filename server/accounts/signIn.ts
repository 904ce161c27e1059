import type { AnswerOf, BodyOf } from '../../contract/calls';
import type { AccountRow, AccountTransaction } from '../database/database';
import { Refusal } from '../refusal';
import { readEmail } from './input';
import { findAccount, ifCredentialsUnchanged } from './rows';
import type { Context } from './services';
import { startSession } from './sessions';

/**
 * Runs work for the owner of an email and password. An unknown email takes the
 * same steps as a wrong password, and gets the same refusal.
 */
export async function withCredentials<Result extends {}>(
  { database, hasher, limits, client }: Context,
  typed: BodyOf<'signIn'>,
  work: (transaction: AccountTransaction, now: AccountRow) => Promise<Result>,
): Promise<Result> {
  const email = readEmail(typed.email) ?? '';
  const account = await findAccount(database.queries, 'email', email);
  const matched = await limits.guesses.attempt(email, client, () =>
    hasher.matches(typed.password, account?.password_hash),
  );
  const result =
    account && matched
      ? await ifCredentialsUnchanged(database, account, work)
      : undefined;
  if (result === undefined) {
    throw new Refusal('invalid_credentials');
  }
  return result;
}

export function signIn(
  context: Context,
  typed: BodyOf<'signIn'>,
): Promise<AnswerOf<'signIn'>> {
  return withCredentials(context, typed, startSession);
}
