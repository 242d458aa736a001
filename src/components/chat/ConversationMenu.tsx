import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { ProfileSummary } from '@domain/profile';
import ActionMenuSheet, { type MenuAction } from '@/components/ui/ActionMenuSheet';
import IconButton from '@/components/ui/IconButton';
import { useSafetyActions } from '@/hooks/safety/useSafetyActions';
import { useChatName } from './useChatName';

type Props = { profileId: string; profile: ProfileSummary | null | undefined };

export default function ConversationMenu({ profileId, profile }: Props): ReactElement {
  const { t } = useTranslation();
  const name = useChatName(profile);
  const { buildReportAction, buildBlockAction } = useSafetyActions();
  const [isVisible, setIsVisible] = useState(false);
  const viewAction: MenuAction = {
    label: t('chat.viewProfile'),
    icon: 'person',
    onPress: () => router.navigate(`/profile/${profileId}`),
  };
  const reportAction = buildReportAction({ type: 'profile', id: profileId });
  const blockAction = buildBlockAction({ id: profileId, name });
  // A deleted profile can still be blocked, which also keeps away its account's other profiles.
  const actions = profile === null ? [blockAction] : [viewAction, reportAction, blockAction];

  function openMenu(): void {
    Keyboard.dismiss();
    setIsVisible(true);
  }

  return (
    <>
      <IconButton icon="more" label={t('common.moreOptions')} onPress={openMenu} />
      <ActionMenuSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        actions={actions}
      />
    </>
  );
}
