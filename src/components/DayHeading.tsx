import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDay, type Day } from '../domain/days';
import { Text } from './Text';

export function DayHeading({ day }: { day: Day }): ReactElement {
  return (
    <View>
      <Text role="heading" aria-level={2} variant="display" capped>
        {formatDay(day, 'weekday')}
      </Text>
      <Text variant="heading" tone="muted">
        {formatDay(day, 'long')}
      </Text>
    </View>
  );
}
