import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Layout';
import type { DeviceAccount } from '../../data/device';
import { useAccount } from '../../hooks/useAccount';

/** What can be done with a signed-out account's records. */
export function LeftAccountActions({
  leftAccount: { id: accountId, maskedEmail, deletion },
}: {
  leftAccount: DeviceAccount;
}): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  if (deletion === 'confirmed') {
    return (
      <Button variant="secondary" label="Retry" onPress={account.resume} />
    );
  }
  const gone = deletion === 'gone';
  return (
    <Columns>
      {gone && (
        <Button
          variant="secondary"
          label="Export"
          spokenLabel={`Export records of ${maskedEmail}`}
          onPress={() =>
            navigation.navigate('Export', { accountId, maskedEmail })
          }
        />
      )}
      <Button
        variant="secondary"
        label="Erase records"
        spokenLabel={`Erase records of ${maskedEmail}`}
        onPress={() =>
          navigation.navigate('EraseRecords', { accountId, maskedEmail, gone })
        }
      />
    </Columns>
  );
}
