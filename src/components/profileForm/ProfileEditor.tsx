import { useIsMutating } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProfileFieldName } from '@domain/profileFormValues';
import AppIcon from '@/components/ui/AppIcon';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import FormScreen from '@/components/ui/FormScreen';
import ListRow from '@/components/ui/ListRow';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { AVATAR_UPLOAD_KEY } from '@/hooks/profileForm/useAvatarUpload';
import { useProfileForm, type ProfileFormOptions } from '@/hooks/profileForm/useProfileForm';
import { useCanWrite } from '@/hooks/session/useCanWrite';
import { useSectionScrolling } from '@/hooks/useSectionScrolling';
import { spacing } from '@/theme/spacing';
import AvatarField from './AvatarField';
import DetailFields from './DetailFields';
import { FieldAnchorContext } from './FieldAnchor';
import LocationField from './LocationField';
import MusicFields from './MusicFields';
import NameAndHandleFields from './NameAndHandleFields';
import ProfileTypeField from './ProfileTypeField';

type Props = ProfileFormOptions & { header: ScreenHeaderProps };

/** The form that creates and edits a profile. */
export default function ProfileEditor({ header, ...formOptions }: Props): ReactElement {
  const { t } = useTranslation();
  const { profileId, isNewProfile } = formOptions;
  const { scrollRef, contentRef, registerSection, scrollToSection } =
    useSectionScrolling<ProfileFieldName>();
  const { form, isSaving, saveErrorMessage, submitForm } = useProfileForm(
    formOptions,
    scrollToSection,
  );
  const canWrite = useCanWrite();
  const isUploadingAvatar = useIsMutating({ mutationKey: AVATAR_UPLOAD_KEY }) > 0;
  const [areDetailsVisible, setAreDetailsVisible] = useState(!isNewProfile);

  const footer = (
    <>
      {!!saveErrorMessage && <Banner tone="error" message={saveErrorMessage} />}
      <Button
        label={isNewProfile ? t('profileForm.create') : t('common.save')}
        isLoading={isSaving}
        isDisabled={!canWrite || isUploadingAvatar}
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <FieldAnchorContext value={registerSection}>
        <FormScreen {...header} headerVariant="compact" scrollRef={scrollRef} footer={footer}>
          <View ref={contentRef} collapsable={false} style={styles.fields}>
            <AvatarField />
            <ProfileTypeField />
            <NameAndHandleFields profileId={profileId} isNewProfile={isNewProfile} />
            <LocationField profileId={profileId} />
            <MusicFields />
            {areDetailsVisible ? (
              <DetailFields />
            ) : (
              <Card hasPadding={false}>
                <ListRow
                  title={t('profileForm.moreDetails')}
                  subtitle={t('profileForm.moreDetailsHint')}
                  trailing={<AppIcon name="chevronDown" size={20} color="outline" />}
                  onPress={() => setAreDetailsVisible(true)}
                />
              </Card>
            )}
          </View>
        </FormScreen>
      </FieldAnchorContext>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.xl, marginTop: spacing.sm } });
