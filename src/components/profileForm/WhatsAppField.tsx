import { formatIncompletePhoneNumber } from 'libphonenumber-js/max';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseWhatsAppNumber } from '@domain/phoneNumber';
import type { LocationChoice } from '@domain/profileLocation';
import type { ProfileFormValues } from '@domain/profileSchema';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import FormTextField from '@/components/ui/FormTextField';
import { useOpenWhatsApp } from '@/hooks/useOpenWhatsApp';
import { spacing } from '@/theme/spacing';
import FieldAnchor from './FieldAnchor';

export default function WhatsAppField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileFormValues>();
  const text = useWatch({ control, name: 'whatsapp' });
  const location: LocationChoice | undefined = useWatch({ control, name: 'location' });
  const openWhatsApp = useOpenWhatsApp();
  const phoneNumber = parseWhatsAppNumber(text, location?.city.countryCode ?? '');
  return (
    <FieldAnchor name="whatsapp">
      <FormTextField
        control={control}
        name="whatsapp"
        label={t('profileForm.whatsApp.label')}
        placeholder={t('profileForm.whatsApp.placeholder')}
        hint={t('profileForm.whatsApp.privacy')}
        keyboardType="phone-pad"
        autoComplete="tel"
        returnKeyType="done"
      />
      {!!phoneNumber && (
        <View style={styles.reading}>
          <AppText variant="subheadBold">
            {t('profileForm.whatsApp.readAs', {
              phoneNumber: formatIncompletePhoneNumber(phoneNumber),
            })}
          </AppText>
          <Button
            variant="secondary"
            isCompact
            icon="whatsApp"
            label={t('profileForm.whatsApp.test')}
            onPress={() => openWhatsApp(phoneNumber)}
          />
        </View>
      )}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
