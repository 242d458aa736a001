import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressControl } from './interactions';

/** A dialog changes only its own part of the value that it was opened with. */
function confirmAndroidDialog(target) {
  const [{ mode, value, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
  const date = new Date(value);
  if (mode === 'date') date.setFullYear(target.getFullYear(), target.getMonth(), target.getDate());
  else date.setHours(target.getHours(), target.getMinutes(), 0, 0);
  act(() => onValueChange({}, date));
}

/** Enters `time` in the open date and time picker, and waits until it has closed. */
export async function chooseDateTime(time) {
  const date = new Date(time);
  if (Platform.OS === 'android') {
    // The date dialog, then the time dialog.
    confirmAndroidDialog(date);
    confirmAndroidDialog(date);
    return;
  }
  fireEvent(await screen.findByTestId('date-time-picker'), 'valueChange', {}, date);
  await pressControl('Done');
  await waitFor(() => expect(screen.queryByTestId('date-time-picker')).not.toBeOnTheScreen());
}
