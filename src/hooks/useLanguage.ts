import { useLocales } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Account } from '@domain/account';
import { LANGUAGES, type Language } from '@domain/catalog';
import { useServices } from '@/contexts/ServicesContext';
import { updateAccount } from '@/database/accounts';
import { useLocalValue } from '@/hooks/storage/useLocalValue';
import { getLocaleLanguage } from '@/i18n';
import type { LocalEntry } from '@/services/localStore';

/** Null follows the device. */
export const selectedLanguageEntry: LocalEntry<Language | null> = {
  key: 'language',
  schema: z.enum(LANGUAGES).nullable(),
  defaultValue: null,
};

export function useLanguage(): Language {
  const [selectedLanguage] = useLocalValue(selectedLanguageEntry);
  const [deviceLocale] = useLocales();
  return selectedLanguage ?? getLocaleLanguage(deviceLocale);
}

/** Applies the language to the translations and records it on the account. Mount it once. */
export function useLanguageSync(account: Account | null): void {
  const { i18n } = useTranslation();
  const { firestore, reportError } = useServices();
  const language = useLanguage();

  // It does not react to `account.language`, or two devices would overwrite each other forever.
  const applyLanguage = useEffectEvent(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    if (account && account.language !== language) {
      updateAccount(firestore, account.id, { language }).catch(reportError);
    }
  });
  useEffect(() => applyLanguage(), [language, account?.id]);
}
