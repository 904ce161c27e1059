import { pages, type BodyOf } from '../../contract/calls';
import type { Queries } from '../database/database';
import { MINUTE } from '../durations';
import { passwordChanged, resetLink } from '../mail/messages';
import { wasRefusedForGood } from '../mail/transport';
import { Refusal } from '../refusal';
import { readEmail, requireStrongPassword } from './input';
import { notify } from './notices';
import {
  findAccount,
  ifCredentialsUnchanged,
  replacePassword,
  withLockedAccount,
} from './rows';
import { createSecret, digestOf } from './secrets';
import type { Context, Services } from './services';

const LINK_MINUTES = 30;

/** Gives nothing for an unknown email, or for one that is past its limit. */
async function createLink(
  { database, limits, publicOrigin }: Services,
  email: string,
): Promise<string | undefined> {
  const account = await findAccount(database.queries, 'email', email);
  if (!account || !(await limits.resetMails.allows(email))) {
    return undefined;
  }
  const token = createSecret();
  return ifCredentialsUnchanged(database, account, async transaction => {
    await transaction
      .insertInto('reset_links')
      .values({
        token_hash: digestOf(token),
        account_id: account.id,
        expires_at: Date.now() + LINK_MINUTES * MINUTE,
      })
      .execute();
    return `${publicOrigin()}${pages.resetPassword}?token=${token}`;
  });
}

/** Even the lookup waits until the answer is out, so its time tells nothing. */
export function requestReset(
  services: Services,
  typed: BodyOf<'requestReset'>,
): undefined {
  const email = readEmail(typed.email);
  if (!email) {
    return;
  }
  services.outbox.later(async send => {
    const link = await createLink(services, email);
    if (!link) {
      return;
    }
    try {
      await send(resetLink(email, link, LINK_MINUTES));
    } catch (error) {
      // Tries during an outage must not bar the owner once it is over.
      if (!wasRefusedForGood(error)) {
        await services.limits.resetMails.refund(email);
      }
      throw error;
    }
  });
}

/** The id of the account that a usable link is for. Asking uses nothing up. */
export async function accountIdOfLink(
  queries: Queries,
  token: string,
): Promise<string | undefined> {
  const link = await queries
    .selectFrom('reset_links')
    .select('account_id')
    .where('token_hash', '=', digestOf(token))
    .where('expires_at', '>', Date.now())
    .executeTakeFirst();
  return link?.account_id;
}

export async function confirmReset(
  context: Context,
  { token, password }: BodyOf<'confirmReset'>,
): Promise<undefined> {
  const { database, hasher, limits, client } = context;
  const accountId = await accountIdOfLink(database.queries, token);
  if (!accountId) {
    throw new Refusal('invalid_token');
  }
  requireStrongPassword(password);
  const passwordHash = await hasher.hash(password);

  const email = await withLockedAccount(
    database,
    accountId,
    async (transaction, account) => {
      if (!(await accountIdOfLink(transaction, token))) {
        return undefined;
      }
      await replacePassword(transaction, accountId, passwordHash);
      return account.email;
    },
  );
  if (!email) {
    throw new Refusal('invalid_token');
  }
  notify(context, passwordChanged(email));
  await limits.guesses.spare(email, client);
}
