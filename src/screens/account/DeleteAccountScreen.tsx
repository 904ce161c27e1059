import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../hooks/useAccount';
import { useSession } from '../../hooks/useSession';
import { ConfirmationScreen } from './ConfirmationScreen';

export function DeleteAccountScreen(): ReactElement {
  const account = useAccount();
  const { email } = useSession();
  return (
    <ConfirmationScreen
      title="Delete account"
      alsoErased={[`Your account, ${email}, on our server`]}
      erase={account.deleteAccount}
    >
      <Notice message="Other phones keep their own records. Erase those in the app on each phone, or uninstall it." />
    </ConfirmationScreen>
  );
}
