import { accountIdOf } from '../../contract/token';
import type { DeviceAccount } from '../data/device';
import { eraseRecords } from '../data/records';
import { bestEffort } from '../domain/failures';
import type { AccountContext } from './context';
import { sessionOf } from './signInMachine';

/** Alerts, export files and the keychain all belong to whoever is signed in. */
async function isAnotherSignedIn(
  context: AccountContext,
  { id }: DeviceAccount,
): Promise<boolean> {
  const signIn =
    sessionOf(context.state()) ?? (await context.tokenStore.read());
  return signIn !== null && accountIdOf(signIn.token) !== id;
}

/** Each step can be repeated. The note goes last, so a relaunch resumes here. */
export async function eraseFromDevice(
  context: AccountContext,
  account: DeviceAccount,
): Promise<void> {
  // A signed-out launch clears traces again; they must not hold up the records.
  await bestEffort(async () => {
    if (!(await isAnotherSignedIn(context, account))) {
      await context.traces.clear();
    }
  });
  await eraseRecords(context.files, account.databaseName);
  if (!(await isAnotherSignedIn(context, account))) {
    await context.tokenStore.clear();
  }
  await (await context.device()).forget(account.id);
}

/** One that fails keeps its note, so Welcome shows it and it is tried again. */
export async function finishConfirmedDeletions(
  context: AccountContext,
): Promise<void> {
  for (const account of await (await context.device()).accounts()) {
    if (account.deletion === 'confirmed') {
      await bestEffort(() => eraseFromDevice(context, account));
    }
  }
}
