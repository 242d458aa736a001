import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import { useCanWrite } from '@/hooks/session/useCanWrite';

/** Opens the form for the active profile. */
export default function EditProfileButton({ isCompact }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const canWrite = useCanWrite();
  return (
    <Button
      variant="secondary"
      icon="edit"
      label={t('profiles.edit')}
      isCompact={isCompact}
      isDisabled={!canWrite}
      onPress={() => router.navigate('/profile/edit')}
    />
  );
}
