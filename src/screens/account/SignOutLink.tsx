import type { ReactElement } from 'react';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';

/** The way out of the steps that come before the tabs. */
export function SignOutLink(): ReactElement {
  const signOut = useAction(useAccount().signOut, 'Not signed out');
  return <SubmitButton action={signOut} label="Sign out" variant="link" />;
}
