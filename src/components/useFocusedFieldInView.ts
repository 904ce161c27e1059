import { useRef, type RefObject } from 'react';
import {
  Platform,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { TOUCH_TARGET } from '../theme/sizes';

type ScrollProps = Pick<
  ScrollViewProps,
  'onLayout' | 'onScroll' | 'scrollEventThrottle'
> & {
  ref?: RefObject<ScrollView | null>;
};

/**
 * Props for a scroll view that the keyboard makes shorter. Android and browsers
 * then scroll to the focused field by themselves; iOS leaves it hidden.
 */
export function useFocusedFieldInView(): ScrollProps {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  if (Platform.OS !== 'ios') {
    return {};
  }
  return {
    ref,
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) =>
      (offset.current = nativeEvent.contentOffset.y),
    onLayout: () =>
      TextInput.State.currentlyFocusedInput()?.measureInWindow(
        (_x, fieldTop, _width, fieldHeight) =>
          ref.current
            ?.getNativeScrollRef()
            ?.measureInWindow((_left, top, _across, height) => {
              // The margin leaves room for the field's hint or error.
              const hidden =
                fieldTop + fieldHeight + TOUCH_TARGET - top - height;
              if (hidden > 0) {
                ref.current?.scrollTo({
                  y: offset.current + Math.min(hidden, fieldTop - top),
                });
              }
            }),
      ),
  };
}
