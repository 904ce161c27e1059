import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

export interface GraphLine {
  colour: string;
  /** Each point's height, from 0 to 1. */
  shares: number[];
}

interface Props {
  width: number;
  height: number;
  /** Each point's distance from the left edge. */
  xs: number[];
  lines: GraphLine[];
  /** The points from which no line leads on to the next. */
  breaks: number[];
}

/** Any more would run together, and each is a view of its own. */
const MOST_DOTS = 14;
/** The library cuts off a dot on its zero line, so that lies a little lower. */
const FOOTROOM = 5;
/** It keeps this much room above its highest value, */
const HEADROOM = 10;
/** and draws its lines this much too high unless given as much extra height. */
const LIFT = 11;

/** The library makes three label views for each point of its first line. */
const UNSEEN_FIRST_LINE = { data: [{ value: 0 }], hideDataPoints: true };

/** The lines and dots alone; TimeGraph draws the axes and takes the taps. */
export function GraphLines({
  width,
  height,
  xs,
  lines,
  breaks,
}: Props): ReactElement {
  const isAlone = (index: number): boolean =>
    (index === 0 || breaks.includes(index - 1)) &&
    (index === xs.length - 1 || breaks.includes(index));
  const dataSet = lines.map(({ colour, shares }) => ({
    color: colour,
    dataPointsColor: colour,
    dataPointsRadius: 3.5,
    thickness: 2,
    lineSegments: breaks.map(index => ({
      startIndex: index,
      endIndex: index + 1,
      color: 'transparent',
    })),
    data: shares.map((share, index) => ({
      value: FOOTROOM + share * height,
      // The library spaces points evenly unless each gives its own distance.
      spacing: (xs[index + 1] ?? width) - xs[index],
      hideDataPoint: xs.length > MOST_DOTS && !isAlone(index),
    })),
  }));
  return (
    <View style={styles.lines}>
      <LineChart
        // It works out its lines once, and would keep them under new dots.
        key={JSON.stringify(dataSet)}
        dataSet={[UNSEEN_FIRST_LINE, ...dataSet]}
        width={width}
        height={FOOTROOM + height}
        maxValue={FOOTROOM + height}
        initialSpacing={xs[0]}
        endSpacing={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        yAxisExtraHeight={LIFT}
        // It runs its entry animations, frame by frame, even when none shows.
        animationDuration={0}
        hideAxesAndRules
        disableScroll
      />
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {
    position: 'absolute',
    top: -HEADROOM,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
