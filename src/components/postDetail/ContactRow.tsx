import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@domain/profile';
import AvatarRow from '@/components/ui/AvatarRow';
import IconButton from '@/components/ui/IconButton';
import { cacheProfile } from '@/hooks/profiles/profileQueries';
import { useIsSuspended } from '@/hooks/session/useIsSuspended';

type Props = { profile: Profile; subtitle: string; postId: string };

/** A profile that the post's author can open, or message about the post. */
export default function ContactRow({ profile, subtitle, postId }: Props): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isSuspended = useIsSuspended();

  function openRoute(path: string): void {
    cacheProfile(queryClient, profile);
    router.navigate(path);
  }

  return (
    <AvatarRow
      profile={profile}
      subtitle={subtitle}
      subtitleLineCount={4}
      onPress={() => openRoute(`/profile/${profile.id}`)}
      actions={
        <IconButton
          variant="tonal"
          icon="chat"
          label={t('posts.messageProfile', { name: profile.name })}
          isDisabled={isSuspended}
          onPress={() => openRoute(`/chat/${profile.id}?postId=${postId}`)}
        />
      }
    />
  );
}
