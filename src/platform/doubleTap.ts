import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_DISTANCE = 24;

let last = { x: 0, y: 0, at: -Infinity };

/** Whether this tap followed another at once, on the same spot. */
export function isSecondTap(press?: GestureResponderEvent): boolean {
  const { pageX: x = 0, pageY: y = 0 } = press?.nativeEvent ?? {};
  // A screen reader's or keyboard's press has no place.
  if (!x && !y) {
    return false;
  }
  const before = last;
  last = { x, y, at: Date.now() };
  return (
    Math.abs(last.at - before.at) < DOUBLE_TAP_MS &&
    Math.hypot(x - before.x, y - before.y) < DOUBLE_TAP_DISTANCE
  );
}
