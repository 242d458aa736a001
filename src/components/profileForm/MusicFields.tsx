import type { ReactElement } from 'react';
import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isBusinessType, SKILL_LEVELS } from '@domain/catalog';
import type { ProfileFormValues } from '@domain/profileSchema';
import CatalogSelectField from '@/components/ui/CatalogSelectField';
import OptionalChoiceField from '@/components/ui/OptionalChoiceField';

/** The fields that the map's main filters search. */
export default function MusicFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileFormValues>();
  const isBusiness = isBusinessType(useWatch({ control, name: 'type' }));
  const levelOptions = SKILL_LEVELS.map((value) => ({
    value,
    label: t(`catalog.skillLevel.${value}`),
  }));
  return (
    <>
      <Controller
        control={control}
        name="instruments"
        render={({ field }) => (
          <CatalogSelectField catalog="instrument" values={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="genres"
        render={({ field }) => (
          <CatalogSelectField catalog="genre" values={field.value} onChange={field.onChange} />
        )}
      />
      {!isBusiness && (
        <Controller
          control={control}
          name="level"
          render={({ field }) => (
            <OptionalChoiceField
              label={t('profileForm.level')}
              options={levelOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </>
  );
}
