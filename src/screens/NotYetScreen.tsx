import { useRoute } from '@react-navigation/native';
import Hammer from 'lucide-react-native/icons/hammer';
import type { ReactElement } from 'react';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

export function NotYetScreen(): ReactElement {
  const { name } = useRoute();
  return (
    <Screen title={name}>
      <EmptyState icon={Hammer} title={`${name} isn't here yet`} />
    </Screen>
  );
}
