import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isBusinessType } from '@domain/catalog';
import { MAX_BIO_LENGTH, MAX_OPENING_HOURS_LENGTH } from '@domain/limits';
import type { ProfileFormValues } from '@domain/profileSchema';
import FormTextField from '@/components/ui/FormTextField';
import SectionLabel from '@/components/ui/SectionLabel';
import YouTubeLinksField from '@/components/videos/YouTubeLinksField';
import AvailabilityFields from './AvailabilityFields';
import FieldAnchor from './FieldAnchor';
import WhatsAppField from './WhatsAppField';

/** The optional fields, which a new profile shows only on request. */
export default function DetailFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileFormValues>();
  const { errors } = useFormState({ control, name: 'openingHours' });
  const isBusiness = isBusinessType(useWatch({ control, name: 'type' }));
  const hasVideoLinks = useWatch({ control, name: 'youtubeLinks' }).length > 0;
  return (
    <>
      <FieldAnchor name="bio">
        <FormTextField
          control={control}
          name="bio"
          label={t('profileForm.bio')}
          placeholder={
            isBusiness
              ? t('profileForm.businessBioPlaceholder')
              : t('profileForm.performerBioPlaceholder')
          }
          characterLimit={MAX_BIO_LENGTH}
          multiline
        />
      </FieldAnchor>
      <FieldAnchor name="youtubeLinks">
        {!hasVideoLinks && <SectionLabel label={t('profileForm.videos')} />}
        <YouTubeLinksField control={control} name="youtubeLinks" />
      </FieldAnchor>
      {!isBusiness && <AvailabilityFields />}
      {/* An error blocks saving, so its field stays visible after a change of type. */}
      {(isBusiness || !!errors.openingHours) && (
        <FieldAnchor name="openingHours">
          <FormTextField
            control={control}
            name="openingHours"
            label={t('profiles.openingHours')}
            placeholder={t('profileForm.openingHoursPlaceholder')}
            characterLimit={MAX_OPENING_HOURS_LENGTH}
            multiline
          />
        </FieldAnchor>
      )}
      <WhatsAppField />
    </>
  );
}
