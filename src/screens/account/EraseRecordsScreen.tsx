import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { ConfirmationScreen } from './ConfirmationScreen';

export function EraseRecordsScreen({
  navigation,
  route,
}: ScreenProps<'EraseRecords'>): ReactElement {
  const account = useAccount();
  const { accountId, maskedEmail, gone } = route.params;
  const onServer = gone
    ? 'That account no longer exists on our server.'
    : 'The account remains on our server; sign in to delete it.';
  return (
    <ConfirmationScreen
      title="Erase records"
      erase={async typed => {
        await account.eraseLeftRecords(accountId, typed);
        navigation.popToTop();
      }}
    >
      <Notice
        message={`Only the records of ${maskedEmail} on this phone are erased. ${onServer}`}
      />
    </ConfirmationScreen>
  );
}
