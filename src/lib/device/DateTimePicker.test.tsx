import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '@dev/testing/rendering';
import { renderUi } from '@dev/testing/renderUi';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

function renderPicker(props) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  renderUi(
    <DateTimePicker mode="date" title="Start" value="2027-01-14" {...callbacks} {...props} />,
  );
  return callbacks;
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.calls[0][0];
}

/** Confirms `date`, or the picker's initial value. */
async function confirmPicker(date) {
  if (isAndroid) return getDialogOptions().onValueChange({}, date ?? getDialogOptions().value);
  if (date)
    fireEvent(await screen.findByTestId('native-date-time-picker'), 'valueChange', {}, date);
  await pressButton('Done');
}

test('a late evening choice keeps its calendar date', async () => {
  const { onConfirm } = renderPicker();
  await confirmPicker(new Date(2027, 1, 28, 23, 30));
  await waitFor(() => expect(onConfirm.mock.calls).toEqual([['2027-02-28']]));
});

test('an unchanged value before the minimum is confirmed as the minimum', async () => {
  const { onConfirm } = renderPicker({ minimumDate: '2027-02-01' });
  await confirmPicker();
  await waitFor(() => expect(onConfirm.mock.calls).toEqual([['2027-02-01']]));
});

test('a minimum after the maximum leaves the picker unbounded', async () => {
  renderPicker({ minimumDate: '2027-03-01', maximumDate: '2027-02-01' });
  const { minimumDate, maximumDate } = isAndroid
    ? getDialogOptions()
    : (await screen.findByTestId('native-date-time-picker')).props;
  expect([minimumDate, maximumDate]).toEqual([undefined, undefined]);
});

test('dismissing cancels', async () => {
  const { onCancel } = renderPicker();
  if (isAndroid) getDialogOptions().onDismiss();
  else await pressButton('Close');
  await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
});

test('an unchanged time is confirmed as it was', async () => {
  const { onConfirm } = renderPicker({ mode: 'time', value: '02:30' });
  await confirmPicker();
  await waitFor(() => expect(onConfirm.mock.calls).toEqual([['02:30']]));
});
