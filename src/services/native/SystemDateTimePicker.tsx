import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import DateTimeSheet from '@/components/ui/DateTimeSheet';
import { useThemeColors } from '@/theme/useThemeColors';
import type { DateTimePickerProps } from '../dateTimePicker';

function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { i18n } = useTranslation();
  const colors = useThemeColors();
  return (
    <DateTimeSheet {...props}>
      <NativePicker
        mode="datetime"
        display="inline"
        locale={i18n.language}
        accentColor={colors.primary}
        value={new Date(props.value)}
        minimumDate={new Date(props.minValue)}
        onValueChange={(_event, date) => props.onChange(date.getTime())}
        style={styles.picker}
      />
    </DateTimeSheet>
  );
}

/** Android has no combined picker, so the time dialog follows the date dialog. */
function AndroidDateTimePicker({
  isVisible,
  value,
  minValue,
  onChange,
  onClose,
}: DateTimePickerProps): null {
  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      onDismiss: onClose,
      onValueChange(_event, dateTime) {
        onChange(dateTime.getTime());
        onClose();
      },
    });
  }

  const openDateDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(value),
      minimumDate: new Date(minValue),
      onDismiss: onClose,
      onValueChange: (_event, date) => openTimeDialog(date),
    });
  });

  useEffect(() => {
    if (isVisible) openDateDialog();
  }, [isVisible]);

  return null;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

export default Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
