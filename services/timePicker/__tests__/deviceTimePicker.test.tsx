import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deviceTimePicker } from '../deviceTimePicker';

// On Android the library requires its native modules at import.
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('react-native').Platform.OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker'),
);

const INITIAL_TIME = new Date(2000, 0, 1, 16, 0);
const PICKED_TIME = new Date(2000, 0, 1, 5, 45);

if (Platform.OS === 'ios') {
  test('the field reports the native picker’s time', () => {
    const onChange = jest.fn();
    const { TimeField } = deviceTimePicker;
    render(<TimeField label="Time" time={INITIAL_TIME} colorScheme="dark" onChange={onChange} />);

    const [nativePicker] = screen.UNSAFE_getByType(DateTimePicker).children;
    fireEvent(nativePicker, 'change', { nativeEvent: { timestamp: PICKED_TIME.getTime() } });
    expect(onChange).toHaveBeenCalledWith(PICKED_TIME);
  });
} else {
  function pickTime(respond) {
    DateTimePickerAndroid.open.mockImplementation(respond);
    return deviceTimePicker.pickTime(INITIAL_TIME);
  }

  test('a confirmed dialog resolves with its time', async () => {
    expect(await pickTime(({ onValueChange }) => onValueChange({}, PICKED_TIME))).toBe(PICKED_TIME);
  });

  test('a dismissed dialog resolves with null', async () => {
    expect(await pickTime(({ onDismiss }) => onDismiss())).toBeNull();
  });

  test('a dialog that cannot open rejects', async () => {
    const error = new Error('E_NO_ACTIVITY');
    await expect(pickTime(({ onError }) => onError(error))).rejects.toBe(error);
  });
}
