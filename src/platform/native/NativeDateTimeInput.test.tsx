import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ThemeColorsProvider } from '@/styles/themeColors';

import { NativeDateTimeInput } from './NativeDateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'RNDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date(2027, 0, 9, 8, 0, 45);

function renderInput(operatingSystem) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  const onChange = jest.fn();
  render(
    <NativeDateTimeInput
      accessibilityLabel="Start"
      valueMs={INITIAL_DATE.getTime()}
      onChange={onChange}
    />,
    { wrapper: ThemeColorsProvider },
  );
  return onChange;
}

/** A dialog changes only its own fields of the date that it was opened with. */
function confirmAndroidDialog(expectedMode, changeDate) {
  const { mode, value, onValueChange } = DateTimePickerAndroid.open.mock.lastCall[0];
  expect(mode).toBe(expectedMode);
  onValueChange({}, new Date(changeDate(new Date(value))));
}

it('reports a whole minute on iOS', () => {
  const onChange = renderInput('ios');

  fireEvent(screen.getByLabelText('Start'), 'valueChange', {}, new Date(2027, 0, 7, 14, 30, 45));

  expect(onChange.mock.calls).toEqual([[new Date(2027, 0, 7, 14, 30).getTime()]]);
});

it('reports one change after both the date and the time dialog on Android', () => {
  const onChange = renderInput('android');

  fireEvent.press(screen.getByText('9 Jan 2027, 08:00'));
  confirmAndroidDialog('date', (date) => date.setDate(7));
  confirmAndroidDialog('time', (date) => date.setHours(14, 30));

  expect(onChange.mock.calls).toEqual([[new Date(2027, 0, 7, 14, 30).getTime()]]);
});
