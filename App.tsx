import type { ReactElement } from 'react';
import { Text } from 'react-native';

export default function App(): ReactElement {
  return <Text>Bariatric Tracker</Text>;
}
