import { randomUUID } from 'node:crypto';
import type { AnswerOf, BodyOf } from '../../contract/calls';
import { Refusal } from '../refusal';
import { requireEmail, requireStrongPassword } from './input';
import type { Context } from './services';
import { startSession } from './sessions';

export async function signUp(
  { database, hasher, limits, client }: Context,
  typed: BodyOf<'signUp'>,
): Promise<AnswerOf<'signUp'>> {
  const email = requireEmail(typed.email);
  requireStrongPassword(typed.password);
  await limits.emailClaims.spend(client);
  const passwordHash = await hasher.hash(typed.password);

  const session = await database.queries
    .transaction()
    .execute(async transaction => {
      await database.lock(transaction, email);
      const account = await transaction
        .insertInto('accounts')
        .values({
          id: randomUUID(),
          email,
          password_hash: passwordHash,
          created_at: new Date().toISOString(),
        })
        .onConflict(conflict => conflict.column('email').doNothing())
        .returningAll()
        .executeTakeFirst();
      return account && startSession(transaction, account);
    });
  if (!session) {
    throw new Refusal('email_taken');
  }
  return session;
}
