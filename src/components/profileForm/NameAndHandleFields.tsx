import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { normalizeHandle, suggestHandle } from '@domain/handle';
import { NAME_LENGTH } from '@domain/limits';
import type { ProfileFormValues } from '@domain/profileSchema';
import AppIcon from '@/components/ui/AppIcon';
import FormTextField from '@/components/ui/FormTextField';
import { useHandleStatus } from '@/hooks/profileForm/useHandleStatus';
import FieldAnchor from './FieldAnchor';

const STATUS_INDICATORS = {
  unknown: null,
  checking: <ActivityIndicator aria-hidden />,
  available: <AppIcon name="checkCircle" color="success" />,
  taken: <AppIcon name="error" color="error" />,
};

type Props = { profileId: string; isNewProfile: boolean };

export default function NameAndHandleFields({ profileId, isNewProfile }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue, setFocus, clearErrors } =
    useFormContext<ProfileFormValues>();
  const handle = useWatch({ control, name: 'handle' });
  const handleStatus = useHandleStatus(profileId, handle);
  const statusMessage =
    handleStatus === 'taken'
      ? { errorMessage: t('errors.HANDLE_TAKEN') }
      : { hint: t(`profileForm.handle.${handleStatus}`, { handle: normalizeHandle(handle) }) };

  /** A new profile's handle follows its name until the user types another one. */
  function updateSuggestedHandle(name: string, previousName: string): void {
    if (!isNewProfile || getValues('handle') !== suggestHandle(previousName)) return;
    setValue('handle', suggestHandle(name));
    clearErrors('handle');
  }

  return (
    <>
      <FieldAnchor name="name">
        <FormTextField
          control={control}
          name="name"
          label={t('profileForm.name')}
          characterLimit={NAME_LENGTH.max}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('handle')}
          onValueChange={updateSuggestedHandle}
        />
      </FieldAnchor>
      <FieldAnchor name="handle">
        <FormTextField
          control={control}
          name="handle"
          label={t('profileForm.handle.label')}
          prefix="@"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="ascii-capable"
          returnKeyType="done"
          trailing={STATUS_INDICATORS[handleStatus]}
          {...statusMessage}
        />
      </FieldAnchor>
    </>
  );
}
