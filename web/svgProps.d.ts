import type { SvgProps as PhoneSvgProps } from 'react-native-svg/lib/typescript/elements/Svg';

// The library's browser types leave out the props that the icons are typed on.
declare module 'react-native-svg' {
  export interface SvgProps extends PhoneSvgProps {}
}
