import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { COMMITMENTS, WEEKDAYS } from '@domain/catalog';
import type { ProfileFormValues } from '@domain/profileSchema';
import Card from '@/components/ui/Card';
import MultipleChoiceField from '@/components/ui/MultipleChoiceField';
import OptionalChoiceField from '@/components/ui/OptionalChoiceField';
import SwitchRow from '@/components/ui/SwitchRow';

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
      <Controller
        control={control}
        name="availableDays"
        render={({ field }) => (
          <MultipleChoiceField
            label={t('profiles.freeDays')}
            options={dayOptions}
            values={field.value}
            onChange={field.onChange}
          />
        )}
      />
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
