import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { dayOf, formatDay } from '../../domain/days';
import { useLeftAccounts } from '../../hooks/useAccount';
import { LeftAccountActions } from './LeftAccountActions';

export function LeftRecordsScreen(): ReactElement {
  const leftAccounts = useLeftAccounts();
  return (
    <Screen title="Records on this phone">
      {leftAccounts.length === 0 ? (
        <EmptyState icon={Smartphone} title="No account has records here" />
      ) : (
        <Text tone="muted">
          These accounts are signed out, and their records are still here.
          Erasing the records leaves the account on our server.
        </Text>
      )}
      {leftAccounts.map(each => (
        <Card key={each.id} stripe>
          <Text variant="heading">{each.maskedEmail}</Text>
          <Text variant="caption" tone="muted">
            Last used {formatDay(dayOf(each.lastUsedAt))}
          </Text>
          <LeftAccountActions leftAccount={each} />
        </Card>
      ))}
    </Screen>
  );
}
