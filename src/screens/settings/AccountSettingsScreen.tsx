import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import LanguageRow from '@/components/settings/LanguageRow';
import LegalDocumentRow from '@/components/settings/LegalDocumentRow';
import VerifyEmailBanner from '@/components/settings/VerifyEmailBanner';
import ListRow from '@/components/ui/ListRow';
import ListSection from '@/components/ui/ListSection';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { useAccountData, useActiveProfile } from '@/contexts/SessionContext';
import { useSignOut } from '@/hooks/session/useSignOut';
import { useConfirmation } from '@/hooks/useConfirmation';
import { spacing } from '@/theme/spacing';

export default function AccountSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { account } = useAccountData();
  const { name } = useActiveProfile();
  const signOut = useSignOut();
  const confirmAction = useConfirmation();

  function confirmSignOut(): void {
    confirmAction({
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
      actionLabel: t('shell.signOut'),
      onConfirm: signOut,
    });
  }

  return (
    <ScrollScreen title={t('settings.title')} subtitle={account.email} gap={spacing.xl}>
      {account.role === 'moderator' && (
        <ListSection>
          <ListRow
            icon="moderation"
            title={t('settings.moderation')}
            onPress={() => router.navigate('/moderation')}
          />
        </ListSection>
      )}
      <ListSection title={t('settings.profileSection', { name })}>
        <ListRow
          icon="bell"
          title={t('settings.notifications')}
          onPress={() => router.navigate('/settings/notifications')}
        />
        <ListRow
          icon="block"
          title={t('settings.blockedProfiles')}
          onPress={() => router.navigate('/settings/blocked')}
        />
      </ListSection>
      <ListSection title={t('settings.accountSection')}>
        <LanguageRow />
        <ListRow
          icon="key"
          title={t('settings.password.title')}
          onPress={() => router.navigate('/settings/password')}
        />
      </ListSection>
      <ListSection title={t('settings.aboutSection')}>
        <ListRow
          icon="help"
          title={t('settings.support')}
          onPress={() => router.navigate('/support')}
        />
        <LegalDocumentRow id="terms" />
        <LegalDocumentRow id="privacy" />
        <LegalDocumentRow id="child-safety" />
        <ListRow
          icon="info"
          title={t('settings.credits.title')}
          onPress={() => router.navigate('/settings/credits')}
        />
      </ListSection>
      <ListSection>
        <ListRow
          icon="signOut"
          title={t('shell.signOut')}
          trailing={null}
          onPress={confirmSignOut}
        />
        <ListRow
          icon="delete"
          title={t('settings.deletion.title')}
          isDestructive
          onPress={() => router.navigate('/delete-account')}
        />
      </ListSection>
      <VerifyEmailBanner />
    </ScrollScreen>
  );
}
