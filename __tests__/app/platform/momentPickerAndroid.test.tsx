import { act, render } from '@testing-library/react-native';
import { MomentPicker } from '../../../src/platform/MomentPicker';
import { datePicker } from '../support/datePicker';

// Jest resolves iOS's files, so Android's are named here, over its dialog.
const mockDialog = { open: jest.fn(), dismiss: jest.fn() };
jest.mock('react-native-modal-datetime-picker', () =>
  require('react-native-modal-datetime-picker/src/DateTimePickerModal.android'),
);
jest.mock('@react-native-community/datetimepicker', () =>
  require('@react-native-community/datetimepicker/src/datetimepicker.android'),
);
jest.mock(
  '@react-native-community/datetimepicker/src/DateTimePickerAndroid',
  () =>
    require('@react-native-community/datetimepicker/src/DateTimePickerAndroid.android'),
);
jest.mock('@react-native-community/datetimepicker/src/picker', () => ({
  get date() {
    return mockDialog;
  },
}));

const onChange = jest.fn();
const field = () => (
  <MomentPicker
    mode="date"
    label="When"
    value="2025-03-05"
    latest="2025-03-09"
    dark={false}
    onChange={onChange}
  >
    {null}
  </MomentPicker>
);

beforeEach(() => jest.clearAllMocks());

it('opens one dialog however often the form is drawn, and gives its date', async () => {
  let choose = (_: object) => {};
  mockDialog.open.mockReturnValue(new Promise(resolve => (choose = resolve)));
  const { rerender } = render(field());
  datePicker.open('When');
  rerender(field());
  const timestamp = new Date(2025, 2, 8, 12).getTime();
  await act(async () => choose({ action: 'dateSetAction', timestamp }));
  expect(mockDialog.open).toHaveBeenCalledTimes(1);
  expect(onChange.mock.calls).toEqual([['2025-03-08']]);
});

it('changes nothing when dismissed, and opens again', async () => {
  mockDialog.open.mockResolvedValue({ action: 'dismissedAction' });
  render(field());
  for (const opened of [1, 2]) {
    datePicker.open('When');
    await act(async () => {});
    expect(mockDialog.open).toHaveBeenCalledTimes(opened);
  }
  expect(onChange).not.toHaveBeenCalled();
});
