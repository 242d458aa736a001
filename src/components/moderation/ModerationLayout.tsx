import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PostCardsSkeleton from '@/components/skeletons/PostCardsSkeleton';
import EmptyView from '@/components/ui/EmptyView';
import ErrorView from '@/components/ui/ErrorView';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { useServices } from '@/contexts/ServicesContext';
import { useAccountData } from '@/contexts/SessionContext';
import { navigateBack } from '@/utils/navigation';

/** The rules need the token's claim as well as the role, so no screen reads before it is there. */
function ModeratorStack(): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();
  const {
    data: hasClaim,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['moderatorClaim'],
    queryFn: () => auth.ensureModeratorClaim().then(() => true),
    gcTime: 0,
  });

  if (hasClaim) return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <ScrollScreen title={t('safety.moderation.title')}>
      {isPending ? <PostCardsSkeleton /> : <ErrorView onRetry={refetch} />}
    </ScrollScreen>
  );
}

/** Guards every moderation route. */
export default function ModerationLayout(): ReactElement {
  const { t } = useTranslation();
  const { role, status } = useAccountData().account;
  if (role === 'moderator' && status === 'active') return <ModeratorStack />;
  return (
    <ScrollScreen headerVariant="compact">
      <EmptyView
        icon="lock"
        title={t('safety.moderation.restrictedTitle')}
        message={t('safety.moderation.restrictedMessage')}
        action={{ label: t('shell.goHome'), onPress: navigateBack }}
      />
    </ScrollScreen>
  );
}
