import { useState, type ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { PostFormValues } from '@domain/postSchema';
import { DAY_MS, type EpochMs } from '@domain/time';
import { joinAccessibilityLabel } from '@/components/ui/accessibility';
import AppIcon from '@/components/ui/AppIcon';
import AppPressable from '@/components/ui/AppPressable';
import AppText from '@/components/ui/AppText';
import { buildFieldBoxStyle } from '@/components/ui/fieldBoxStyle';
import FieldMessage from '@/components/ui/FieldMessage';
import IconButton from '@/components/ui/IconButton';
import SectionLabel from '@/components/ui/SectionLabel';
import { useServices } from '@/contexts/ServicesContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/i18n/useFormatters';
import { useValidationMessage } from '@/i18n/useValidationMessage';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/spacing';
import { getDeviceTimeZone } from '@/utils/timeZone';

const SUGGESTED_HOUR = 20;

/** Tomorrow evening, when most gigs and rehearsals start. */
function getSuggestedEventTime(now: EpochMs): EpochMs {
  return new Date(now + DAY_MS).setHours(SUGGESTED_HOUR, 0, 0, 0);
}

type Props = { form: UseFormReturn<PostFormValues>; isRequired: boolean };

export default function EventDateField({ form, isRequired }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DateTimePicker } = useServices();
  const { formatEventDate } = useFormatters();
  const getValidationMessage = useValidationMessage();
  const now = useCurrentTime();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { control, setValue } = form;
  const timeZone = useWatch({ control, name: 'eventTimeZone' });
  const {
    field: { value: eventAt },
    fieldState: { error },
  } = useController({ control, name: 'eventAt' });
  const label = isRequired ? t('composer.eventDate.label') : t('composer.eventDate.optionalLabel');
  const text =
    eventAt === null ? t('composer.eventDate.choose') : formatEventDate(eventAt, timeZone);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function setEventAt(time: EpochMs | null): void {
    setValue('eventTimeZone', getDeviceTimeZone());
    setValue('eventAt', time, { shouldValidate: true });
  }

  return (
    <View style={styles.field}>
      <SectionLabel label={label} isHeading={false} />
      <View style={[styles.box, error && styles.invalidBox]}>
        <AppPressable
          accessibilityLabel={joinAccessibilityLabel(label, text)}
          onPress={openPicker}
          style={styles.button}
        >
          <AppIcon name="calendar" color="primary" />
          <AppText color={eventAt === null ? 'onSurfaceVariant' : 'onSurface'} style={styles.text}>
            {text}
          </AppText>
        </AppPressable>
        {eventAt !== null && !isRequired && (
          <IconButton
            variant="plain"
            icon="close"
            label={t('composer.eventDate.remove')}
            onPress={() => setEventAt(null)}
          />
        )}
      </View>
      <FieldMessage errorMessage={getValidationMessage(error?.message)} />
      <DateTimePicker
        isVisible={isPickerVisible}
        title={t('composer.eventDate.label')}
        value={eventAt ?? getSuggestedEventTime(now)}
        minValue={now}
        onChange={setEventAt}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: buildFieldBoxStyle(colors),
  invalidBox: { borderColor: colors.error },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  text: { flex: 1 },
}));
