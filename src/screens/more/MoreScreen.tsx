import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { MenuRow } from '../../components/MenuRow';
import { Screen } from '../../components/Screen';

export function MoreScreen(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Screen title="More">
      <MenuRow
        icon={Settings}
        label="Settings"
        onPress={() => navigate('Settings')}
      />
    </Screen>
  );
}
