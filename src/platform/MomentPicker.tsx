import { useState, type ReactElement } from 'react';
import { Keyboard, TouchableOpacity } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { clockTimeOf, dayOf, endOf, instantOf } from '../domain/days';
import type { MomentPickerProps } from './momentPickerProps';

// Any day on which no zone changes its clocks, so that every time exists.
const PLAIN_DAY = '2001-01-17';

function shownDate({ mode, value }: MomentPickerProps): Date {
  if (!value) {
    return new Date();
  }
  return new Date(
    mode === 'date' ? instantOf(value, '12:00') : instantOf(PLAIN_DAY, value),
  );
}

export function MomentPicker(props: MomentPickerProps): ReactElement {
  const { mode, label, value, latest, dark, onChange, style, children } = props;
  const [openAt, setOpenAt] = useState<Date | null>(null);
  return (
    <>
      <TouchableOpacity
        role="button"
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
