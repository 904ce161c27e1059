import { useState, type ReactElement } from 'react';
import { Keyboard, TouchableOpacity } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {
  clocksChangeOn,
  clockTimeOf,
  dayOf,
  endOf,
  instantOf,
  shiftDay,
  type Day,
} from '../domain/days';
import type { MomentPickerProps } from './momentPickerProps';

/**
 * A day on which every time exists. It must be a near one: the engine and the
 * native picker can disagree about a zone's offset in other years.
 */
function plainDay(): Day {
  const today = dayOf(Date.now());
  return clocksChangeOn(today) ? shiftDay(today, 1) : today;
}

function shownDate({ mode, value }: MomentPickerProps): Date {
  if (!value) {
    return new Date();
  }
  return new Date(
    mode === 'date' ? instantOf(value, '12:00') : instantOf(plainDay(), value),
  );
}

export function MomentPicker(props: MomentPickerProps): ReactElement {
  const { mode, label, value, latest, dark, onChange, style, children } = props;
  const [openAt, setOpenAt] = useState<Date | null>(null);
  return (
    <>
      <TouchableOpacity
        // This component drops `role`.
        accessibilityRole="button"
        aria-label={label}
        aria-valuetext={value || 'Not set'}
        style={style}
        onPress={() => {
          Keyboard.dismiss();
          setOpenAt(shownDate(props));
        }}
      >
        {children}
      </TouchableOpacity>
      {openAt && (
        <DateTimePickerModal
          isVisible
          mode={mode}
          date={openAt}
          maximumDate={latest ? new Date(endOf(latest) - 1) : undefined}
          isDarkModeEnabled={dark}
          themeVariant={dark ? 'dark' : 'light'}
          onCancel={() => setOpenAt(null)}
          onConfirm={picked => {
            setOpenAt(null);
            onChange(mode === 'date' ? dayOf(picked) : clockTimeOf(picked));
          }}
        />
      )}
    </>
  );
}
