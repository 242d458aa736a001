import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProfileFormValues } from '@domain/profileSchema';
import Avatar from '@/components/ui/Avatar';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import FieldMessage from '@/components/ui/FieldMessage';
import IconButton from '@/components/ui/IconButton';
import ProfileTypeBadge from '@/components/ui/ProfileTypeBadge';
import { useAvatarUpload } from '@/hooks/profileForm/useAvatarUpload';
import { useCanWrite } from '@/hooks/session/useCanWrite';
import { useErrorMessage } from '@/i18n/errorMessages';
import { spacing } from '@/theme/spacing';
import FieldAnchor from './FieldAnchor';

export default function AvatarField(): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const canWrite = useCanWrite();
  const { control } = useFormContext<ProfileFormValues>();
  const [name, type] = useWatch({ control, name: ['name', 'type'] });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'avatarUrl' });
  const { pendingUri, error, pickPhoto, retryUpload } = useAvatarUpload(onChange);
  const avatarUrl = pendingUri ?? value;

  return (
    <FieldAnchor name="avatarUrl">
      <View style={styles.row}>
        {avatarUrl || name ? (
          <Avatar profile={{ name, type, avatarUrl }} size="hero" />
        ) : (
          <ProfileTypeBadge type={type} size={88} />
        )}
        <Button
          variant="secondary"
          isCompact
          icon={value ? undefined : 'camera'}
          label={value ? t('profileForm.photo.change') : t('profileForm.photo.add')}
          isLoading={!!pendingUri}
          isDisabled={!canWrite}
          onPress={pickPhoto}
          style={styles.button}
        />
        {!!value && !pendingUri && (
          <IconButton
            variant="plain"
            icon="delete"
            label={t('profileForm.photo.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {!!error && (
        <Banner
          tone="error"
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: retryUpload }}
        />
      )}
      <FieldMessage errorMessage={fieldState.error?.message} />
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flexShrink: 1, marginLeft: spacing.lg },
});
