import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@domain/post';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import IconButton from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useInterestToggle } from '@/hooks/postDetail/useInterestToggle';
import { useCanWrite } from '@/hooks/session/useCanWrite';
import { useIsSuspended } from '@/hooks/session/useIsSuspended';
import { useOpenWhatsApp } from '@/hooks/useOpenWhatsApp';

type Props = { post: Post; isActive: boolean };

export default function ViewerActions({ post, isActive }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const profileId = useActiveProfile().id;
  const isSuspended = useIsSuspended();
  const canWrite = useCanWrite();
  const openWhatsApp = useOpenWhatsApp();
  const { isInterested, toggleInterest } = useInterestToggle(post.id);
  const numberLookup = useMutation({
    mutationFn: () => api.getWhatsAppNumber({ profileId, postId: post.id }),
  });

  function contactOnWhatsApp(): void {
    const greeting = t('posts.whatsApp.greeting', { title: post.title });
    numberLookup.mutate(undefined, {
      onSuccess: ({ whatsapp }) => openWhatsApp(whatsapp, greeting),
    });
  }

  const whatsAppButton = isActive && post.showWhatsapp && (
    <IconButton
      variant="success"
      icon="whatsApp"
      label={t('posts.whatsApp.open')}
      isLoading={numberLookup.isPending}
      isDisabled={!canWrite}
      onPress={contactOnWhatsApp}
    />
  );
  return (
    <ButtonRow>
      {/* An interest can still be withdrawn after the post has ended. */}
      {(isActive || isInterested) && (
        <Button
          isCompact
          variant="secondary"
          icon={isInterested ? 'starFilled' : 'star'}
          label={t('posts.interest.toggle')}
          aria-selected={isInterested}
          isDisabled={!canWrite}
          onPress={toggleInterest}
        />
      )}
      {/* One cell, so that the WhatsApp button never wraps onto a row of its own. */}
      <ButtonRow trailing={whatsAppButton}>
        <Button
          isCompact
          icon="chat"
          label={t('posts.message')}
          isDisabled={isSuspended}
          onPress={() => router.navigate(`/chat/${post.profileId}?postId=${post.id}`)}
        />
      </ButtonRow>
    </ButtonRow>
  );
}
