import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

const SIZE = 76;

/** The mark of assets/icon.svg, in the theme's colours. */
export function Logo(): ReactElement {
  const { border, stripe, figure } = useTheme().colours;
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="150 150 724 724">
        <G fill="none" strokeWidth={72} strokeLinecap="round">
          <Circle cx={512} cy={512} r={320} stroke={border} />
          <Path d="M512 192a320 320 0 1 1-300.7 210.6" stroke={stripe} />
          <Path
            d="M512 684v-92c0-34 6-54 26-82"
            stroke={figure}
            strokeWidth={36}
          />
        </G>
        <G
          fill={figure}
          stroke={figure}
          strokeWidth={14}
          strokeLinejoin="round"
        >
          <Path d="M519 540c-14-112 42-184 160-178 8 112-48 180-160 178Z" />
          <Path d="M503 590c-98 4-152-52-148-148 102-6 156 52 148 148Z" />
        </G>
      </Svg>
    </View>
  );
}
