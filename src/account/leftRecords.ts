import { eraseRecords, type Records } from '../data/records';
import { ExplainedError, FieldError } from '../domain/failures';
import {
  currentSession,
  deviceAccount,
  updateSession,
  type AccountContext,
} from './context';
import { requireConfirmationWord } from './deleteAccount';
import { noteDeletionEvent } from './deletionNotes';
import { eraseAndShowWelcome } from './erasure';
import {
  closeSession,
  isUnused,
  openSession,
  readClosedRecords,
} from './sessionLifecycle';

// Records that an account left on this device when it signed out or vanished.

export async function eraseLeftRecords(
  context: AccountContext,
  accountId: string,
  typed: string,
): Promise<void> {
  requireConfirmationWord(typed);
  await noteDeletionEvent(context, accountId, 'userErasedHere');
  await eraseAndShowWelcome(context, accountId, 'recordsErased');
}

/** Only for an account that no longer exists, and so can't be signed in to. */
export async function readLeftRecords<Result>(
  context: AccountContext,
  accountId: string,
  email: string,
  read: (records: Records) => Promise<Result>,
): Promise<Result> {
  const account = await deviceAccount(context, accountId);
  if (account.deletion !== 'gone') {
    throw new ExplainedError('Sign in to that account to reach its records.');
  }
  if (!(await context.device()).hasEmail(account, email)) {
    throw new FieldError('email', "That isn't the email of this account.");
  }
  return readClosedRecords(context, account, read);
}

export async function keepOfferedRecords(
  context: AccountContext,
): Promise<void> {
  const session = currentSession(context);
  if (!session.recordsOnOffer) {
    return;
  }
  if (!(await isUnused(session.records))) {
    throw new ExplainedError(
      'This account now has records of its own, which the earlier ones would replace.',
    );
  }
  const { accountId, email, token, arrival } = session;
  const own = await deviceAccount(context, accountId);
  await closeSession(context);
  await eraseRecords(context.files, own.databaseName);
  await (await context.device()).handOver(session.recordsOnOffer, accountId);
  await openSession(context, { accountId, email, token, arrival });
}

/** They stay on the device, where Welcome lists them. */
export async function declineOfferedRecords(
  context: AccountContext,
): Promise<void> {
  updateSession(context, { recordsOnOffer: null });
}
