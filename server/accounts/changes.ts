import type { AnswerOf, BodyOf } from '../../contract/calls';
import type { AccountRow, Queries } from '../database/database';
import { emailChanged, passwordChanged } from '../mail/messages';
import { Refusal } from '../refusal';
import { requireEmail, requireStrongPassword } from './input';
import { notify } from './notices';
import {
  findAccount,
  ifCredentialsUnchanged,
  replacePassword,
  toUser,
  voidResetLinks,
} from './rows';
import type { Context } from './services';
import { authenticate, startSession } from './sessions';

async function requirePassword(
  { hasher, limits, client }: Context,
  account: AccountRow,
  typed: string,
): Promise<void> {
  const matched = await limits.guesses.attempt(account.email, client, () =>
    hasher.matches(typed, account.password_hash),
  );
  if (!matched) {
    throw new Refusal('wrong_password');
  }
}

/** Another change came first. Either it ended this session, or a retry works. */
async function refuseOvertaken(
  queries: Queries,
  token: string,
): Promise<never> {
  await authenticate(queries, token);
  throw new Refusal('unavailable');
}

export async function acceptDisclaimer(
  queries: Queries,
  token: string,
): Promise<AnswerOf<'acceptDisclaimer'>> {
  const { id } = await authenticate(queries, token);
  await queries
    .updateTable('accounts')
    .set({ disclaimer_accepted_at: new Date().toISOString() })
    .where('id', '=', id)
    .where('disclaimer_accepted_at', 'is', null)
    .execute();
  return { user: toUser(await authenticate(queries, token)) };
}

export async function changePassword(
  context: Context,
  token: string,
  typed: BodyOf<'changePassword'>,
): Promise<AnswerOf<'changePassword'>> {
  const { database, hasher } = context;
  const account = await authenticate(database.queries, token);
  requireStrongPassword(typed.newPassword);
  await requirePassword(context, account, typed.currentPassword);
  const passwordHash = await hasher.hash(typed.newPassword);

  const session = await ifCredentialsUnchanged(
    database,
    account,
    async (transaction, now) => {
      await replacePassword(transaction, now.id, passwordHash);
      return startSession(transaction, now);
    },
  );
  if (!session) {
    return refuseOvertaken(database.queries, token);
  }
  notify(context, passwordChanged(account.email));
  return session;
}

export async function changeEmail(
  context: Context,
  token: string,
  typed: BodyOf<'changeEmail'>,
): Promise<AnswerOf<'changeEmail'>> {
  const { database, limits, client } = context;
  const account = await authenticate(database.queries, token);
  const email = requireEmail(typed.email);
  await requirePassword(context, account, typed.password);
  if (email === account.email) {
    return { user: toUser(account) };
  }
  await limits.emailClaims.spend(client);

  const changed = await ifCredentialsUnchanged(
    database,
    account,
    async (transaction, now) => {
      // UPDATE has no ON CONFLICT, and PostgreSQL would log the clashing email.
      await database.lock(transaction, email);
      if (await findAccount(transaction, 'email', email)) {
        return 'taken';
      }
      await transaction
        .updateTable('accounts')
        .set({ email })
        .where('id', '=', now.id)
        .execute();
      await voidResetLinks(transaction, now.id);
      return { ...now, email };
    },
  );
  if (!changed) {
    return refuseOvertaken(database.queries, token);
  }
  if (changed === 'taken') {
    throw new Refusal('email_taken');
  }
  notify(context, emailChanged(account.email));
  return { user: toUser(changed) };
}
