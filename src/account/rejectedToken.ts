import { countSaves } from '../data/table';
import type { DeletionEvent } from '../domain/deletionMachine';
import { bestEffort } from '../domain/failures';
import { isApiError, type ApiError } from './apiClient';
import { currentSession, deviceAccount, type AccountContext } from './context';
import { noteDeletionEvent } from './deletionNotes';
import { finishConfirmedDeletions } from './erasure';
import { closeSession, showWelcome } from './sessionLifecycle';
import type { Departure } from './signInMachine';

export function isTokenRejection(error: unknown): error is ApiError {
  return isApiError(error, 'session_ended', 'account_gone');
}

async function deletionEventOf(
  context: AccountContext,
  { code }: ApiError,
): Promise<DeletionEvent> {
  if (code === 'session_ended') {
    return 'accountAlive';
  }
  const { accountId, records } = currentSession(context);
  const { savesAtRequest } = await deviceAccount(context, accountId);
  return (await countSaves(records)) === savesAtRequest
    ? 'accountGone'
    : 'accountGoneAfterSaves';
}

/** The end of a deletion, once its confirmed note is stored. */
export async function leaveDeletedAccount(
  context: AccountContext,
): Promise<void> {
  await closeSession(context);
  await finishConfirmedDeletions(context);
  await showWelcome(context, 'accountDeleted');
}

/** Answers a 401 for the token now in use. */
export async function leaveRejectedSession(
  context: AccountContext,
  rejection: ApiError,
  departure: Departure = 'sessionEnded',
): Promise<void> {
  // Noted before the token goes, since only that token can ask again.
  const deletion = await noteDeletionEvent(
    context,
    currentSession(context).accountId,
    await deletionEventOf(context, rejection),
  );
  if (deletion === 'confirmed') {
    return leaveDeletedAccount(context);
  }
  // A dead token that stays behind is refused again after the next launch.
  await bestEffort(context.tokenStore.clear);
  await closeSession(context);
  await showWelcome(context, deletion === 'gone' ? null : departure);
}
