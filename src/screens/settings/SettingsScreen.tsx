import type { ReactElement } from 'react';
import { SectionTitle } from '../../components/Layout';
import { Disclaimer } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { AccountRows } from './AccountRows';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <SectionTitle>Account</SectionTitle>
      <AccountRows />
      <Disclaimer />
    </Screen>
  );
}
