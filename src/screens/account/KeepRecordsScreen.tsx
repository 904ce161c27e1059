import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';

export function KeepRecordsScreen(): ReactElement {
  const account = useAccount();
  const keep = useAction(account.keepOfferedRecords);
  const decline = useAction(account.declineOfferedRecords);
  return (
    <Screen
      title="Earlier records"
      footer={
        <>
          <SubmitButton action={keep} label="Keep the records" />
          <SubmitButton
            action={decline}
            label="Start empty"
            variant="secondary"
          />
        </>
      }
    >
      <EmptyState
        icon={ArchiveRestore}
        title="Keep your earlier records?"
        detail="This phone holds records from an account with this email that no longer exists. Your new account can carry on with them."
      />
      <Notice message="If you start empty, they stay on this phone. Sign out to export or erase them from the Welcome screen." />
    </Screen>
  );
}
