import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface Point {
  x: number;
  y: number;
}

interface Props extends ViewProps {
  colors: string[];
  locations?: number[];
  start?: Point;
  end?: Point;
}

/**
 * react-native-linear-gradient as a CSS gradient. `start` and `end` give only
 * the direction: the colours always span the whole view.
 */
export function LinearGradient({
  colors,
  locations,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  ...viewProps
}: Props): ReactElement {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const stops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  const gradient = {
    backgroundImage: `linear-gradient(${angle}rad, ${stops.join(', ')})`,
  } as ViewStyle;
  return <View {...viewProps} style={[style, gradient]} />;
}

export default LinearGradient;
