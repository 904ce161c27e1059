import { render } from '@testing-library/react-native';
import { MomentPicker } from '../../../src/platform/MomentPicker';
import type { MomentPickerProps } from '../../../src/platform/momentPickerProps';
import { datePicker } from '../support/datePicker';
import { setTimeZone } from '../support/timeZone';

beforeEach(() => jest.useFakeTimers());

function openPicker(props: Partial<MomentPickerProps>) {
  const onChange = jest.fn();
  render(
    <MomentPicker
      mode="date"
      label="When"
      value=""
      dark={false}
      onChange={onChange}
      {...props}
    >
      {null}
    </MomentPicker>,
  );
  datePicker.open('When');
  return onChange;
}

it.each(['America/Edmonton', 'America/Regina', 'Pacific/Auckland'])(
  'shows and gives calendar dates in %s',
  zone => {
    setTimeZone(zone);
    const onChange = openPicker({ value: '2025-03-05', latest: '2025-03-09' });
    expect(datePicker.view()).toMatchObject({
      mode: 'date',
      date: new Date(2025, 2, 5, 12).getTime(),
      maximumDate: new Date(2025, 2, 10).getTime() - 1,
    });
    datePicker.turnTo(new Date(2025, 2, 8, 23, 59));
    datePicker.confirm();
    expect(onChange.mock.calls).toEqual([['2025-03-08']]);
    expect(datePicker.view()).toBeUndefined();
  },
);

it('changes nothing when cancelled', () => {
  const onChange = openPicker({ value: '2025-03-05' });
  datePicker.turnTo(new Date(2025, 2, 1));
  datePicker.cancel();
  expect(onChange).not.toHaveBeenCalled();
  expect(datePicker.view()).toBeUndefined();
});

it('starts an empty field on today, in the theme of the app', () => {
  jest.setSystemTime(new Date(2025, 5, 1, 8));
  const onChange = openPicker({ dark: true });
  expect(datePicker.view()?.themeVariant).toBe('dark');
  datePicker.confirm();
  expect(onChange).toHaveBeenCalledWith('2025-06-01');
});

it.each([
  ['an ordinary day', 8, 8],
  ['the day that skips 02:30', 9, 10],
])('shows 02:30 under the offset now in force, on %s', (_, today, shownOn) => {
  setTimeZone('America/Edmonton');
  jest.setSystemTime(new Date(2025, 2, today, 12));
  const onChange = openPicker({ mode: 'time', value: '02:30' });
  expect(datePicker.view()?.date).toBe(+new Date(2025, 2, shownOn, 2, 30));
  datePicker.confirm();
  expect(onChange).toHaveBeenCalledWith('02:30');
});
