import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMMITMENTS, WEEKDAYS } from '@domain/catalog';
import type { ProfileFormValues } from '@domain/profileSchema';
import Card from '@/components/ui/Card';
import ChipGroup from '@/components/ui/ChipGroup';
import SectionLabel from '@/components/ui/SectionLabel';
import SwitchRow from '@/components/ui/SwitchRow';
import { spacing } from '@/theme/spacing';
import OptionalChoiceField from './OptionalChoiceField';

/** For musicians and bands. */
export default function AvailabilityFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileFormValues>();
  const commitmentOptions = COMMITMENTS.map((value) => ({
    value,
    label: t(`catalog.commitment.${value}`),
  }));
  const dayOptions = WEEKDAYS.map((value) => ({ value, label: t(`catalog.weekday.${value}`) }));
  return (
    <>
      <Controller
        control={control}
        name="commitment"
        render={({ field }) => (
          <OptionalChoiceField
            label={t('profileForm.commitment')}
            options={commitmentOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <View style={styles.field}>
        <SectionLabel label={t('profiles.freeDays')} />
        <Controller
          control={control}
          name="availableDays"
          render={({ field }) => (
            <ChipGroup
              isMultiple
              options={dayOptions}
              values={field.value}
              onValuesChange={field.onChange}
            />
          )}
        />
      </View>
      <Card hasPadding={false}>
        <Controller
          control={control}
          name="isSubstitute"
          render={({ field }) => (
            <SwitchRow
              title={t('profiles.substitute')}
              subtitle={t('profileForm.substituteHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
