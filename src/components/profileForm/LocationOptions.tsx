import type { ReactElement } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isBusinessType } from '@domain/catalog';
import { MAX_ADDRESS_LENGTH } from '@domain/limits';
import { setLocationExact, type LocationChoice } from '@domain/profileLocation';
import type { ProfileFormValues } from '@domain/profileSchema';
import FormTextField from '@/components/ui/FormTextField';
import ListSection from '@/components/ui/ListSection';
import SwitchRow from '@/components/ui/SwitchRow';
import FieldAnchor from './FieldAnchor';

type Props = { location: LocationChoice; onChange: (location: LocationChoice) => void };

/** How much of `location` others see. */
export default function LocationOptions({ location, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileFormValues>();
  const { errors } = useFormState({ control, name: 'address' });
  const { value: isMapVisible, onChange: setIsMapVisible } = useController({
    control,
    name: 'isMapVisible',
  }).field;
  const canBeExact = isBusinessType(useWatch({ control, name: 'type' })) && isMapVisible;
  const isExact = canBeExact && location.precision === 'exact';
  return (
    <>
      <ListSection>
        <SwitchRow
          title={t('profileForm.location.hide')}
          subtitle={t('profileForm.location.hideHint')}
          value={!isMapVisible}
          onChange={(isHidden) => setIsMapVisible(!isHidden)}
        />
        {canBeExact && (
          <SwitchRow
            title={t('profileForm.location.exact')}
            subtitle={t('profileForm.location.exactHint')}
            value={isExact}
            onChange={(isEnabled) => onChange(setLocationExact(location, isEnabled))}
          />
        )}
      </ListSection>
      {/* An error blocks saving, so its field stays visible without the exact location. */}
      {(isExact || !!errors.address) && (
        <FieldAnchor name="address">
          <FormTextField
            control={control}
            name="address"
            label={t('profileForm.location.address')}
            placeholder={t('profileForm.location.addressPlaceholder')}
            characterLimit={MAX_ADDRESS_LENGTH}
            autoComplete="street-address"
            returnKeyType="done"
          />
        </FieldAnchor>
      )}
    </>
  );
}
