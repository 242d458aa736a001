import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect } from 'react';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldErrors,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { findRefusedProfileField, type ProfileFieldName } from '@domain/profileFormValues';
import { profileFieldsSchema, type ProfileFormValues } from '@domain/profileSchema';
import { useSession } from '@/contexts/SessionContext';
import { useSwitchProfile } from '@/hooks/session/useSwitchProfile';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useErrorMessage } from '@/i18n/errorMessages';
import { playSuccessHaptic } from '@/utils/haptics';
import { useSaveProfile } from './useSaveProfile';

/** The fields that can be invalid, from the top of the form to its bottom. */
const FIELD_ORDER: ProfileFieldName[] = [
  'name',
  'handle',
  'location',
  'address',
  'bio',
  'youtubeLinks',
  'openingHours',
  'whatsapp',
];

export type ProfileFormOptions = {
  profileId: string;
  isNewProfile: boolean;
  defaultValues: DefaultValues<ProfileFormValues>;
};

type ProfileForm = {
  form: UseFormReturn<ProfileFormValues>;
  isSaving: boolean;
  /** Why the last save failed, when the cause is not one field. */
  saveErrorMessage: string | undefined;
  submitForm: () => void;
};

/** `scrollToField` receives the first field that the schema or the server refused. */
export function useProfileForm(
  { profileId, isNewProfile, defaultValues }: ProfileFormOptions,
  scrollToField: (fieldName: ProfileFieldName) => void,
): ProfileForm {
  const { t } = useTranslation();
  const session = useSession();
  const switchProfile = useSwitchProfile();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, isSuccess } = useSaveProfile(profileId, isNewProfile);
  const form = useForm<ProfileFormValues>({
    defaultValues,
    resolver: zodResolver(profileFieldsSchema, undefined, { raw: true }),
    mode: 'onTouched',
    shouldFocusError: false,
  });
  const { isDirty, errors } = useFormState({ control: form.control });
  useDiscardConfirmation(isDirty && !isSuccess, {
    title: t('profileForm.discardTitle'),
    message: t('profileForm.discardMessage'),
  });

  // A new profile becomes active only when the account listener has delivered it.
  const isSavedProfileActive =
    isSuccess && session.status === 'ready' && session.activeProfile.id === profileId;
  useEffect(() => {
    if (isSavedProfileActive) router.dismissTo('/map');
  }, [isSavedProfileActive]);

  function saveValues(values: ProfileFormValues): void {
    mutate(values, {
      onSuccess() {
        playSuccessHaptic();
        switchProfile(profileId);
      },
      onError(error) {
        const fieldName = findRefusedProfileField(error, values);
        form.setError(fieldName ?? 'root', { type: 'server', message: getErrorMessage(error) });
        if (fieldName) scrollToField(fieldName);
      },
    });
  }

  function scrollToFirstError(fieldErrors: FieldErrors<ProfileFormValues>): void {
    const fieldName = FIELD_ORDER.find((name) => name in fieldErrors);
    if (fieldName) scrollToField(fieldName);
  }

  function submitForm(): void {
    Keyboard.dismiss();
    void form.handleSubmit(saveValues, scrollToFirstError)();
  }

  return {
    form,
    isSaving: isPending || isSuccess,
    saveErrorMessage: errors.root?.message,
    submitForm,
  };
}
