import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { documentIdSchema, getPairId } from '@domain/ids';
import ConversationView from '@/components/chat/ConversationView';
import UnavailableConversation from '@/components/chat/UnavailableConversation';
import { useAccountData, useActiveProfile } from '@/contexts/SessionContext';
import { useIsProfileVisible } from '@/hooks/session/useIsProfileVisible';

export default function ConversationScreen(): ReactElement {
  const params = useLocalSearchParams();
  const { account, blockList } = useAccountData();
  const profileId = useActiveProfile().id;
  const isProfileVisible = useIsProfileVisible();
  const otherProfileId = documentIdSchema.safeParse(params.profileId).data;

  if (!otherProfileId) return <UnavailableConversation reason="invalidLink" />;
  if (account.profileIds.includes(otherProfileId)) {
    return <UnavailableConversation reason="ownProfile" />;
  }
  if (!isProfileVisible(otherProfileId)) {
    const isBlockedByUser = blockList.blockedIdsByProfileId[profileId]?.includes(otherProfileId);
    return <UnavailableConversation reason={isBlockedByUser ? 'blockedByUser' : 'unavailable'} />;
  }
  return (
    <ConversationView
      key={getPairId(profileId, otherProfileId)}
      otherProfileId={otherProfileId}
      linkedPostId={documentIdSchema.safeParse(params.postId).data ?? null}
    />
  );
}
