import { useTranslation } from 'react-i18next';
import type { ProfileSummary } from '@domain/profile';

/** The title of a chat. `profile` is null when deleted, and undefined until it has loaded. */
export function useChatName(profile: ProfileSummary | null | undefined): string {
  const { t } = useTranslation();
  if (profile === undefined) return t('chat.unknownProfile');
  return profile?.name ?? t('common.deletedProfile');
}
