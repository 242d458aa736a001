import type { ReactElement } from 'react';
import { MINUTE_MS, type EpochMs } from '@domain/time';
import DateTimeSheet from '@/components/ui/DateTimeSheet';
import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import { inputTypography } from '@/theme/typography';
import { useThemeColors } from '@/theme/useThemeColors';

/** "2027-01-15T21:00", in the browser's time zone. */
function formatInputValue(time: EpochMs): string {
  const offsetMs = new Date(time).getTimezoneOffset() * MINUTE_MS;
  return new Date(time - offsetMs).toISOString().slice(0, 'YYYY-MM-DDThh:mm'.length);
}

/** The browser's own date and time control, in the sheet that holds the picker on iOS. */
export default function PreviewDateTimePicker(props: DateTimePickerProps): ReactElement {
  const colors = useThemeColors();
  return (
    <DateTimeSheet {...props}>
      <input
        type="datetime-local"
        aria-label={props.title}
        defaultValue={formatInputValue(props.value)}
        min={formatInputValue(props.minValue)}
        onChange={({ target }) => target.value && props.onChange(new Date(target.value).getTime())}
        style={{
          ...inputTypography,
          padding: spacing.lg,
          border: `1px solid ${colors.outline}`,
          borderRadius: radii.field,
          background: colors.surface,
          color: colors.onSurface,
        }}
      />
    </DateTimeSheet>
  );
}
