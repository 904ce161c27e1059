import { useSyncExternalStore } from 'react';
import type { Account } from '../account/account';
import type { SignInState } from '../account/signInMachine';
import type { DeviceAccount } from '../data/device';
import { useServices } from './useServices';

export function useAccount(): Account {
  return useServices().account;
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
