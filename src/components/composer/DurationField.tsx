import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { POST_DURATIONS_DAYS } from '@domain/limits';
import { calculateExpiry } from '@domain/postDuration';
import SectionLabel from '@/components/ui/SectionLabel';
import SegmentedControl from '@/components/ui/SegmentedControl';
import type { PostFormControl } from '@/hooks/composer/useDraftForm';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/i18n/useFormatters';

export default function DurationField({ control }: { control: PostFormControl }): ReactElement {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormatters();
  const { value, onChange } = useController({ control, name: 'durationDays' }).field;
  const date = formatLocalDate(calculateExpiry(value, useCurrentTime()));
  const options = POST_DURATIONS_DAYS.map((days) => ({
    value: days,
    label: t('composer.duration.days', { days }),
  }));
  return (
    <View style={styles.field}>
      <SectionLabel
        label={t('composer.duration.label')}
        detail={t('composer.duration.until', { date })}
      />
      <SegmentedControl role="radio" options={options} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
