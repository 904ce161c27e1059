import type { GestureResponderEvent } from 'react-native';

/** The browser counts the clicks itself. */
export function isSecondTap({ nativeEvent }: GestureResponderEvent): boolean {
  return (nativeEvent as unknown as UIEvent).detail > 1;
}
