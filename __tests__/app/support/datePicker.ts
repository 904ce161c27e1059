import { act, fireEvent, screen } from '@testing-library/react-native';

// Works iOS's native wheel, under the real JavaScript of both picker libraries.

const wheel = () =>
  screen.UNSAFE_root.findAll(
    node => String(node.type) === 'RNDateTimePicker',
  )[0];

export const datePicker = {
  /** What the native view was given, or undefined when it is closed. */
  view: () => wheel()?.props,
  open: (label: string) =>
    fireEvent.press(screen.getByRole('button', { name: label })),
  turnTo: (date: Date) =>
    act(() =>
      wheel().props.onChange({ nativeEvent: { timestamp: date.getTime() } }),
    ),
  confirm: () => fireEvent.press(screen.getByText('Confirm')),
  cancel: () => fireEvent.press(screen.getByText('Cancel')),

  pick(label: string, date: Date) {
    datePicker.open(label);
    datePicker.turnTo(date);
    datePicker.confirm();
  },
};

// The modal library uses `onChange`, which the picker warns of in debug builds.
const { warn } = console;
console.warn = (...words) =>
  /`onChange` is deprecated/.test(words[0]) || warn(...words);
