import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProfileSummary } from '@domain/profile';
import ActionMenuButton from '@/components/ui/ActionMenuButton';
import type { MenuAction } from '@/components/ui/ActionMenuSheet';
import { useChatName } from '@/hooks/chat/useChatName';
import { useSafetyActions } from '@/hooks/safety/useSafetyActions';

type Props = { profileId: string; profile: ProfileSummary | null | undefined };

export default function ConversationMenu({ profileId, profile }: Props): ReactElement {
  const { t } = useTranslation();
  const name = useChatName(profile);
  const { buildReportAction, buildBlockAction } = useSafetyActions();
  const viewAction: MenuAction = {
    label: t('chat.viewProfile'),
    icon: 'person',
    onPress: () => router.navigate(`/profile/${profileId}`),
  };
  const reportAction = buildReportAction({ type: 'profile', id: profileId });
  const blockAction = buildBlockAction({ id: profileId, name });
  // A deleted profile can still be blocked, and the block applies to its whole account.
  const actions = profile === null ? [blockAction] : [viewAction, reportAction, blockAction];

  return <ActionMenuButton actions={actions} />;
}
