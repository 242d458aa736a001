import { View } from 'react-native';

/** iOS: fire 'valueChange' on this view. */
export default function DateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

export const DateTimePickerAndroid = { open: jest.fn() };
