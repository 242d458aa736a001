import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionMenuButton from '@/components/ui/ActionMenuButton';
import type { MenuAction } from '@/components/ui/ActionMenuSheet';
import { useAccountData } from '@/contexts/SessionContext';
import { useSignOut } from '@/hooks/session/useSignOut';

/** The account's actions for a user without a profile, who cannot open Settings. */
export default function AccountMenuButton(): ReactElement {
  const { t } = useTranslation();
  const { account } = useAccountData();
  const signOut = useSignOut();
  const actions: MenuAction[] = [
    { label: t('shell.signOut'), icon: 'signOut', onPress: signOut },
    {
      label: t('profileForm.deleteAccount'),
      icon: 'delete',
      isDestructive: true,
      onPress: () => router.navigate('/delete-account'),
    },
  ];
  return <ActionMenuButton title={account.email} actions={actions} />;
}
