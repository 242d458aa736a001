import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import SystemDateTimePicker from '@/services/native/SystemDateTimePicker';
import { chooseDateTime } from '@test/app/chooseDateTime';

const value = Date.parse('2027-01-16T20:00');

function openPicker() {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <SystemDateTimePicker isVisible title="Date" value={value} minValue={value} {...handlers} />,
  );
  return handlers;
}

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it('reports the date of the first dialog with the time of the second', async () => {
  const { onChange } = openPicker();
  const chosenTime = Date.parse('2027-02-05T21:30');

  await chooseDateTime(chosenTime);

  expect(onChange.mock.calls).toEqual([[chosenTime]]);
});

it('closes without a value when the time dialog is cancelled', () => {
  const { onChange, onClose } = openPicker();
  getOpenDialog().onValueChange({}, new Date('2027-02-05T20:00'));

  getOpenDialog().onDismiss();

  expect(onChange).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
});
