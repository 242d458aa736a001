import { useTranslation } from 'react-i18next';

/** Returns a function that translates a zod issue message, which is a key of `validation`. */
export function useValidationMessage(): (messageKey: string | undefined) => string | undefined {
  const { t } = useTranslation();
  return (messageKey) =>
    messageKey === undefined
      ? undefined
      : t(`validation.${messageKey}`, { defaultValue: t('common.invalidValue') });
}
