import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PROFILE_TYPES } from '@domain/catalog';
import type { ProfileFormValues } from '@domain/profileSchema';
import ActionMenuSheet from '@/components/ui/ActionMenuSheet';
import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';

export default function ProfileTypeField(): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController<ProfileFormValues, 'type'>({ name: 'type' }).field;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Card hasPadding={false}>
      <ListRow
        title={t('profileForm.type.label')}
        value={t(`catalog.profileType.${value}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionMenuSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('profileForm.type.label')}
        actions={PROFILE_TYPES.map((type) => ({
          label: t(`catalog.profileType.${type}`),
          isSelected: type === value,
          onPress: () => onChange(type),
        }))}
      />
    </Card>
  );
}
