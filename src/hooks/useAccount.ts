import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Account } from '../account/account';
import type { SignInState } from '../account/signInMachine';
import type { DeviceAccount } from '../data/device';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount needs an AccountContext above it.');
  }
  return account;
}

export function useSignInState(): SignInState {
  const { subscribe, state } = useAccount();
  return useSyncExternalStore(subscribe, state);
}

/** The signed-out accounts that have records on this device. */
export function useLeftAccounts(): DeviceAccount[] {
  const state = useSignInState();
  return state.phase === 'signedOut' ? state.accounts : [];
}
