import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MomentPickerProps } from './momentPickerProps';

// The browser's own input lies unseen over the control and takes its taps.
const overlay: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

export function MomentPicker({
  mode,
  label,
  value,
  latest,
  onChange,
  style,
  children,
}: MomentPickerProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[style, focused && styles.focused]}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={latest ?? (mode === 'date' ? '9999-12-31' : undefined)}
        style={overlay}
        onClick={event => event.currentTarget.showPicker()}
        onChange={event => onChange(event.currentTarget.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  focused: { outlineWidth: 2, outlineStyle: 'solid' },
});
