import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyView from '@/components/ui/EmptyView';
import ScrollScreen from '@/components/ui/ScrollScreen';

/** 'unavailable' also covers a profile that has blocked the user, which must look the same. */
type Props = { reason: 'invalidLink' | 'ownProfile' | 'blockedByUser' | 'unavailable' };

export default function UnavailableConversation({ reason }: Props): ReactElement {
  const { t } = useTranslation();
  const isInvalidLink = reason === 'invalidLink';
  const action =
    reason === 'blockedByUser'
      ? {
          label: t('chat.showBlockedProfiles'),
          onPress: () => router.navigate('/settings/blocked'),
        }
      : { label: t('chat.showChats'), onPress: () => router.dismissTo('/chats') };
  return (
    <ScrollScreen headerVariant="compact">
      <EmptyView
        icon={isInvalidLink ? 'link' : 'block'}
        title={isInvalidLink ? t('chat.notFoundTitle') : t('errors.CANNOT_MESSAGE')}
        message={t(`chat.unavailableReasons.${reason}`)}
        action={action}
      />
    </ScrollScreen>
  );
}
