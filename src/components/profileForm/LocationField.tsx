import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { City } from '@domain/city';
import type { LocationChoice } from '@domain/profileLocation';
import type { ProfileFormValues } from '@domain/profileSchema';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import FieldMessage from '@/components/ui/FieldMessage';
import SectionLabel from '@/components/ui/SectionLabel';
import { useGpsLocation } from '@/hooks/profileForm/useGpsLocation';
import { useValidationMessage } from '@/i18n/useValidationMessage';
import CitySearchModal from './CitySearchModal';
import FieldAnchor from './FieldAnchor';
import LocationOptions from './LocationOptions';
import LocationPreview from './LocationPreview';

export default function LocationField({ profileId }: { profileId: string }): ReactElement {
  const { t } = useTranslation();
  const getValidationMessage = useValidationMessage();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<Partial<ProfileFormValues>, 'location'>({ name: 'location' });
  const { isLocating, failure, requestFix, resetRequest } = useGpsLocation();
  const [isCitySearchVisible, setIsCitySearchVisible] = useState(false);
  const errorMessage = failure
    ? t(`profileForm.location.failure.${failure}`)
    : getValidationMessage(error?.message);

  function moveLocation(location: LocationChoice): void {
    onChange(value?.precision === 'exact' ? { ...location, precision: 'exact' } : location);
  }

  function locateDevice(): void {
    Keyboard.dismiss();
    requestFix((fix) => moveLocation({ ...fix, precision: 'approximate' }));
  }

  function selectCity(city: City): void {
    resetRequest();
    moveLocation({ precision: 'city', point: { lat: city.lat, lng: city.lng }, city });
    setIsCitySearchVisible(false);
  }

  return (
    <>
      <FieldAnchor name="location">
        <SectionLabel label={t('profileForm.location.label')} />
        {value && <LocationPreview profileId={profileId} location={value} onChange={onChange} />}
        <ButtonRow>
          <Button
            variant="secondary"
            isCompact
            icon="locate"
            label={
              isLocating ? t('profileForm.location.locating') : t('profileForm.location.useGps')
            }
            isLoading={isLocating}
            onPress={locateDevice}
          />
          <Button
            variant="secondary"
            isCompact
            icon="search"
            label={t('profileForm.location.chooseCity')}
            onPress={() => setIsCitySearchVisible(true)}
          />
        </ButtonRow>
        <FieldMessage
          errorMessage={errorMessage}
          hint={value ? undefined : t('profileForm.location.privacy')}
        />
        <CitySearchModal
          isVisible={isCitySearchVisible}
          onClose={() => setIsCitySearchVisible(false)}
          onSelect={selectCity}
        />
      </FieldAnchor>
      {value && <LocationOptions location={value} onChange={onChange} />}
    </>
  );
}
