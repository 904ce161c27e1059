import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { SectionTitle } from '../../components/Layout';
import { MenuRow } from '../../components/MenuRow';
import { Disclaimer } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { AccountRows } from './AccountRows';
import { Preferences } from './Preferences';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  return (
    <Screen title="Settings">
      <Preferences />
      <SectionTitle>Account</SectionTitle>
      <AccountRows />
      <SectionTitle>About</SectionTitle>
      <MenuRow
        icon={Lightbulb}
        label="Send feedback"
        onPress={() => navigation.navigate('Feedback')}
      />
      <MenuRow
        icon={ShieldCheck}
        label="Privacy policy"
        onPress={() => navigation.navigate('Privacy')}
      />
      <Disclaimer />
    </Screen>
  );
}
