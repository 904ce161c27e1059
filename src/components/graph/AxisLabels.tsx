import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Axis } from '../../domain/graph';
import { useTheme } from '../../theme/ThemeProvider';
import { Text, type Tone } from '../Text';

/** The figures beside a graph, each level with its rule. */
export function AxisLabels({
  axis,
  tone,
}: {
  axis: Axis;
  tone: Tone;
}): ReactElement {
  const marginVertical = -useTheme().barType.tab.lineHeight / 2;
  return (
    <View aria-hidden style={[styles.labels, { marginVertical }]}>
      {axis.ticks.map(tick => (
        <Text key={tick} variant="tab" tone={tone} capped>
          {tick}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
});
